import { DateTime } from 'luxon';

/** A schedule issues each charge this many days before it is due. */
export const leadDays = 20;

/** The month of a calendar date, as `2027-01`. */
export function periodOf(date: string): string {
  return date.slice(0, 7);
}

/** The due date in the month after `date`. It keeps the first one's day, or a shorter month's last. */
export function dueDateAfter(date: string, firstDueDate: string): string {
  const month = DateTime.utc(Number(date.slice(0, 4)), Number(date.slice(5, 7))).plus({ months: 1 });
  const day = Math.min(Number(firstDueDate.slice(8)), month.daysInMonth ?? 28);
  return month.set({ day }).toFormat('yyyy-MM-dd');
}

export interface DatedAmount {
  startsOn: string;
  amountCents: number;
}

/** The rent in force on a due date. `amounts` are in date order. */
export function amountOn(date: string, amounts: DatedAmount[]): number {
  return amounts.reduce((found, { startsOn, amountCents }) => (startsOn <= date ? amountCents : found), 0);
}
