import { addDays, dateIn, MINUTE, momentAt } from '../../core/calendar';
import type { Span } from '../../core/slots';

/** Numbered as in ISO 8601: Monday is 1. */
export const weekdays = [1, 2, 3, 4, 5, 6, 7] as const;

export interface Hours {
  openTime: string;
  closeTime: string;
}

export interface Week extends Hours {
  /** The weekdays that differ from the usual hours. */
  weekdayHours: (Hours & { weekday: number; closed: boolean })[];
}

export interface Schedule extends Week {
  timezone: string;
  slotMinutes: number;
}

export interface ClosedDays {
  firstDay: string;
  lastDay: string;
  fromTime: string | null;
  untilTime: string | null;
}

// Converting between zones costs more than all the rest of listing a day's slots.
const moments = new Map<string, number>();
const mostMomentsKept = 10_000;

function timeAt(timezone: string, date: string, time: string): number {
  const key = `${timezone} ${date} ${time}`;
  if (moments.size >= mostMomentsKept) moments.clear();
  const moment = moments.get(key) ?? momentAt(timezone, date, time).getTime();
  moments.set(key, moment);
  return moment;
}

function spanOf(start: number, end: number): Span {
  return { startsAt: new Date(start).toISOString(), endsAt: new Date(end).toISOString() };
}

/** Null on a weekday when it stays shut. */
export function hoursOn(week: Week, weekday: number): Hours | null {
  const own = week.weekdayHours.find((hours) => hours.weekday === weekday);
  return own?.closed ? null : (own ?? week);
}

/** Equal times mean all day, and an earlier closing time is the next morning's. */
export function minutesOpen({ openTime, closeTime }: Hours): number {
  const minutes = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return (minutes(closeTime) - minutes(openTime) + 1440) % 1440 || 1440;
}

function hoursOfDate(week: Week, date: string): Hours | null {
  return hoursOn(week, new Date(date).getUTCDay() || 7);
}

/** A night that runs into the next day's opening ends there, so no moment belongs to two dates. */
function openingOf(schedule: Schedule, date: string): { opens: number; closes: number } | null {
  const { timezone } = schedule;
  const hours = hoursOfDate(schedule, date);
  if (!hours) return null;
  const opens = timeAt(timezone, date, hours.openTime);
  if (hours.closeTime > hours.openTime) return { opens, closes: timeAt(timezone, date, hours.closeTime) };

  const morrow = addDays(date, 1);
  const reopens = hoursOfDate(schedule, morrow)?.openTime ?? hours.closeTime;
  const closes = Math.min(timeAt(timezone, morrow, hours.closeTime), timeAt(timezone, morrow, reopens));
  return { opens, closes };
}

/** Steps are elapsed time, so a slot keeps its length on the night that the clocks change. */
export function slotsOn(schedule: Schedule, date: string): Span[] {
  const opening = openingOf(schedule, date);
  if (!opening) return [];
  const length = schedule.slotMinutes * MINUTE;
  const slots: Span[] = [];
  for (let start = opening.opens; start + length <= opening.closes; start += length)
    slots.push(spanOf(start, start + length));
  return slots;
}

/** Midnight, or later when the night before is still open. */
function startOfDay(schedule: Schedule, date: string): number {
  const midnight = timeAt(schedule.timezone, date, '00:00');
  return Math.max(midnight, openingOf(schedule, addDays(date, -1))?.closes ?? midnight);
}

/** The date that a moment belongs to: after midnight, the one on which the amenity opened. */
export function openingDateOf(schedule: Schedule, moment: Date): string {
  const date = dateIn(schedule.timezone, moment);
  return moment.getTime() < startOfDay(schedule, date) ? addDays(date, -1) : date;
}

export function slotStartingAt(schedule: Schedule, startsAt: string): Span | undefined {
  const date = openingDateOf(schedule, new Date(startsAt));
  return slotsOn(schedule, date).find((slot) => slot.startsAt === startsAt);
}

/** Whole opening dates, unless a time is given for either end. */
export function spanOfDays(schedule: Schedule, { firstDay, lastDay, fromTime, untilTime }: ClosedDays): Span {
  const { timezone } = schedule;
  // "Until midnight" means the one that ends the last day, however many days there are.
  const lastDayFrom = (firstDay === lastDay ? fromTime : null) ?? '00:00';
  const endsNextMorning = untilTime !== null && untilTime <= lastDayFrom;
  const morrow = addDays(lastDay, 1);
  return spanOf(
    fromTime === null ? startOfDay(schedule, firstDay) : timeAt(timezone, firstDay, fromTime),
    untilTime === null
      ? startOfDay(schedule, morrow)
      : timeAt(timezone, endsNextMorning ? morrow : lastDay, untilTime),
  );
}
