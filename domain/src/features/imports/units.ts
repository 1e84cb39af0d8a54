import { monthNamed } from './dates';
import { Unreadable } from './findings';
import { type Cell, fold, quoted, textOf } from './sheet';

export interface Person {
  name: string | null;
  /** The name on their invite, which they may have changed since. */
  listedAs?: string | null;
  email: string | null;
  /** Removed, uninvited, or moved out with the household. */
  left: boolean;
}

export interface Household {
  id: string;
  startsOn: string;
  /** Set once a move-out is planned. */
  lastDay: string | null;
  movedOutOn: string | null;
  people: Person[];
}

export interface KnownUnit {
  id: string;
  label: string;
  households: Household[];
}

/** A label without "Apt" or "#" before it. */
export function bareLabel(cell: Cell): string {
  return textOf(cell)
    .normalize('NFKC')
    .replace(/^((apartment|apt|unit|flat|suite|ste|no)(?![a-z])\.?\s*)?#?\s*(?=.)/i, '')
    .replace(/^(\d+)\.0+$|\.$/, '$1');
}

/** 4-b is 4B, and 101 is 0101 after Excel has had it, but 1-2 is not 12. */
export function looseLabel(cell: Cell): string {
  return (fold(bareLabel(cell)).match(/\d+|[^\d\s]+/g) ?? [])
    .map((part) => part.replace(/^0+(?=\d)/, ''))
    .join(' ');
}

/** The labels that Excel may have turned into this cell, if it is a date. */
function labelsBehindDate(cell: Cell, locale: string): string[] {
  const [, month, day] =
    /^\d{4}-(\d\d)-(\d\d)$/.exec(textOf(cell)) ?? /^(\d\d?)\/(\d\d?)\/\d{4}$/.exec(textOf(cell)) ?? [];
  const short = /^(?:(\d\d?)-(\p{L}{3})|(\p{L}{3})-(\d\d?))$/u.exec(textOf(cell));
  const first = short ? monthNamed(fold(short[2] ?? short[3] ?? ''), locale) : Number(month);
  const second = Number(short ? (short[1] ?? short[4]) : day);
  return first > 0 ? [...new Set([`${first} ${second}`, `${second} ${first}`])] : [];
}

export type FindUnit = (cell: Cell) => KnownUnit | Unreadable | undefined;

/** Gives undefined for a label that the building does not have. */
export function unitFinder(units: KnownUnit[], locale: string): FindUnit {
  const exact = new Map(units.map((unit) => [unit.label.toLowerCase(), unit]));
  const loose = new Map<string, KnownUnit[]>();
  for (const unit of units) {
    const key = looseLabel(unit.label);
    loose.set(key, [...(loose.get(key) ?? []), unit]);
  }

  return (cell) => {
    const named = exact.get(textOf(cell).toLowerCase()) ?? exact.get(bareLabel(cell).toLowerCase());
    if (named || cell === '') return named;
    const dated = labelsBehindDate(cell, locale);
    const matches = [looseLabel(cell), ...dated].flatMap((key) => loose.get(key) ?? []);
    if (matches.length === 1) return matches[0];
    if (dated.length > 0) return new Unreadable('unitIsDate', { cell: quoted(cell) });
    const labels = matches.map(({ label }) => label).join(', ');
    return matches.length > 0 ? new Unreadable('unitUnclear', { cell: quoted(cell), labels }) : undefined;
  };
}

/** 12C is on floor 12 and 1204 on floor 12. A label that does not say is on the first. */
export function floorOf(label: string): number {
  const [, beforeDoor, beforeDigits] = /^(?:(\d{1,2})[-\s]?\D|(\d{1,2})\d\d(?!\d))/.exec(label) ?? [];
  return Number(beforeDoor ?? beforeDigits ?? 1);
}
