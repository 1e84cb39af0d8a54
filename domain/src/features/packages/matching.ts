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

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
  return plain.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function answersTo(name: string, typed: string[]): boolean {
  const parts = wordsOf(name);
  return typed.every((word) => parts.some((part) => part.startsWith(word)));
}

/** The households that a unit or a name on a label may mean. Part of a unit's label is never sure. */
export function matchHouseholds(typed: string, households: readonly Recipient[]): Matches {
  const words = wordsOf(typed);
  if (words.length === 0) return { all: [], sure: undefined };
  const label = words.join('');
  const byUnit: Match[] = [];
  const byName: Match[] = [];
  const byPartOfUnit: Match[] = [];

  for (const household of households) {
    const unit = wordsOf(household.unitLabel).join('');
    const [name, namesake] = household.names.filter((each) => answersTo(each, words));
    if (unit === label) byUnit.push({ household, addressee: null });
    else if (name !== undefined) byName.push({ household, addressee: namesake === undefined ? name : null });
    else if (unit.startsWith(label)) byPartOfUnit.push({ household, addressee: null });
  }

  const all = [...byUnit, ...byName, ...byPartOfUnit];
  const isSure = byUnit.length === 1 || (byName.length === 1 && all.length === 1);
  return { all, sure: isSure ? all[0] : undefined };
}
