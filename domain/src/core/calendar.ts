import { DateTime } from 'luxon';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function later(moment: Date, milliseconds: number): Date {
  return new Date(moment.getTime() + milliseconds);
}

/** The calendar date at `moment` in a building's time zone. */
export function dateIn(timezone: string, moment: Date): string {
  return DateTime.fromJSDate(moment, { zone: timezone }).toFormat('yyyy-MM-dd');
}

/** What the building's clock shows at `moment`, as `14:30`. */
export function timeIn(timezone: string, moment: Date): string {
  return DateTime.fromJSDate(moment, { zone: timezone }).toFormat('HH:mm');
}

export function addDays(date: string, days: number): string {
  return later(new Date(date), days * DAY)
    .toISOString()
    .slice(0, 10);
}

/** When the building's clock shows `time` on `date`. A time that a clock change skips moves forward. */
export function momentAt(timezone: string, date: string, time: string): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone: timezone }).toJSDate();
}
