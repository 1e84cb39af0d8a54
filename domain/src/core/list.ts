import { calendarDate, line } from './fields';

/** Words that every row must contain, in any order, whatever their case and accents. */
export const searchWords = line(0, 80).optional();

/** Days on the building's calendar, both included. */
export const dateRange = { from: calendarDate.optional(), until: calendarDate.optional() };
export interface DateRange {
  from?: string;
  until?: string;
}
