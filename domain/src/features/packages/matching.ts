import type { Recipient } from './contract';

export interface Match {
  household: Recipient;
  /** The member whose name was typed. */
  addressee: string | null;
}

export interface Matches {
  /** Likeliest first. */
  all: Match[];
  /** Set when the words can mean only one household, so that nobody has to choose. */
  sure: Match | undefined;
}

const unitWords = new Set(['apt', 'apto', 'apartment', 'apartamento', 'unit', 'unidad', 'flat']);

// Letters that have no accent to take off, as a desk's keyboard spells them.
const spellings: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Without the "Apt" of "Apt 4B". */
function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’ʼ]/g, '')
    .replace(/[^ -~]/g, (letter) => spellings[letter] ?? letter);
  const words: string[] = plain.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.length > 1 ? words.filter((word) => !unitWords.has(word)) : words;
}

/** What is left of "4B Chen" or "Chen, 4B" without that unit. */
function besides(unit: string, words: string[]): string[] {
  for (let length = 1; length < words.length; length++) {
    if (words.slice(0, length).join('') === unit) return words.slice(length);
    if (words.slice(-length).join('') === unit) return words.slice(0, -length);
  }
  return words;
}

function answersTo(name: string, typed: string[]): boolean {
  const parts = wordsOf(name);
  return typed.every((word) => parts.some((part) => part.startsWith(word)));
}

/** The households that a unit, a name or both on a label may mean. Part of a unit's label is never sure. */
export function matchHouseholds(typed: string, households: readonly Recipient[]): Matches {
  const words = wordsOf(typed);
  if (words.length === 0) return { all: [], sure: undefined };
  const label = words.join('');
  const byUnit: Match[] = [];
  const byName: Match[] = [];
  const byPartOfUnit: Match[] = [];

  for (const household of households) {
    const unit = wordsOf(household.unitLabel).join('');
    const person = besides(unit, words);
    const [name, namesake] = household.names.filter((each) => answersTo(each, person));
    if (unit === label) byUnit.push({ household, addressee: null });
    else if (name !== undefined) byName.push({ household, addressee: namesake === undefined ? name : null });
    else if (unit.startsWith(label)) byPartOfUnit.push({ household, addressee: null });
  }

  const all = [...byUnit, ...byName, ...byPartOfUnit];
  const isSure = byUnit.length === 1 || (byName.length === 1 && all.length === 1);
  return { all, sure: isSure ? all[0] : undefined };
}
