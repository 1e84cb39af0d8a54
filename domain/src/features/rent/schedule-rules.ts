/** A schedule issues each charge this many days before it is due. */
export const leadDays = 20;

/** The month of a calendar date, as `2027-01`. */
export function periodOf(date: string): string {
  return date.slice(0, 7);
}

function dayOfMonth(period: string, monthsLater: number, day: number): string {
  const [year, month] = [Number(period.slice(0, 4)), Number(period.slice(5, 7))];
  return new Date(Date.UTC(year, month - 1 + monthsLater, day)).toISOString().slice(0, 10);
}

export function addMonths(period: string, months: number): string {
  return periodOf(dayOfMonth(period, months, 1));
}

/** The due date in the month after `date`. It keeps the first one's day, or a shorter month's last. */
export function dueDateAfter(date: string, firstDueDate: string): string {
  const sameDay = dayOfMonth(date, 1, Number(firstDueDate.slice(8)));
  const lastDay = dayOfMonth(date, 2, 0);
  return sameDay < lastDay ? sameDay : lastDay;
}

export interface DatedAmount {
  startsOn: string;
  amountCents: number;
}

/** The rent in force on a due date. `amounts` are in date order. */
export function amountOn(date: string, amounts: DatedAmount[]): number {
  return amounts.reduce((found, { startsOn, amountCents }) => (startsOn <= date ? amountCents : found), 0);
}

/** Managers of one building may write in different languages. */
export const wordsForRent = ['rent', 'rnt', 'loyer', 'miete', 'alquiler', 'renta'];

/** The lower-case descriptions that name the same thing as this one. */
export function namesAlike(description: string): string[] {
  const name = description.toLowerCase();
  return wordsForRent.includes(name) ? wordsForRent : [name];
}
