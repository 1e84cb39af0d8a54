import { HOUR, later } from '@resident/domain/core/calendar';
import type { Formats } from '@resident/domain/core/format';
import type { Span } from '@resident/domain/core/slots';
import type { Amenity, Booking, Closure } from '@resident/domain/features/amenities/contract';
import { t } from '../../ui/translate';

/** 6:00–8:00 PM: what both ends share is said once. */
function range(from: string, until: string): string {
  const partOfDay = /\s\D+$/.exec(until)?.[0] ?? '';
  return `${partOfDay !== '' && from.endsWith(partOfDay) ? from.slice(0, -partOfDay.length) : from}–${until}`;
}

/** The hour that comes twice when the clocks go back says which one it is. */
export function timesOf({ startsAt, endsAt }: Span, { time }: Formats): string {
  const times = range(time(startsAt), time(endsAt));
  const repeated = time(later(new Date(startsAt), -HOUR)) === time(startsAt);
  return repeated ? t('amenities.afterClockChange', { times }) : times;
}

export function holderOf({ unitLabel, residentName }: Booking): string {
  return residentName === null ? unitLabel : `${unitLabel} · ${residentName}`;
}

/** Words for a calendar date or a clock time, which belong to no time zone. */
export function plainly(
  locale: string,
  options: Intl.DateTimeFormatOptions,
  date: string,
  time = '00:00',
): string {
  return new Date(`${date}T${time}Z`).toLocaleString(locale, { ...options, timeZone: 'UTC' });
}

export function longDate(locale: string, date: string): string {
  return plainly(locale, { weekday: 'long', month: 'long', day: 'numeric' }, date);
}

export function weekdayName(locale: string, weekday: number): string {
  // That year began on a Monday.
  return plainly(locale, { weekday: 'long' }, `2024-01-0${weekday}`);
}

export function hoursOf({ openTime, closeTime, weekdayHours }: Amenity, locale: string): string {
  if (weekdayHours.length > 0) return t('amenities.varies');
  if (openTime === closeTime) return t('amenities.allDay');
  const clock = (time: string): string => plainly(locale, { timeStyle: 'short' }, '2024-01-01', time);
  return `${clock(openTime)}–${clock(closeTime)}`;
}

export function placesOf({ capacity, slotMinutes }: Amenity): string {
  const length =
    slotMinutes % 60 === 0
      ? t('amenities.hours', { count: slotMinutes / 60 })
      : t('amenities.minutes', { count: slotMinutes });
  return `${t('amenities.capacity', { count: capacity })} · ${length}`;
}

export function closedWhen(closure: Closure, formats: Formats): string {
  const { firstDay, lastDay, fromTime, untilTime } = closure;
  if (fromTime !== null || untilTime !== null)
    return `${formats.moment(closure.startsAt)} – ${(firstDay === lastDay ? formats.time : formats.moment)(closure.endsAt)}`;
  return firstDay === lastDay
    ? formats.date(firstDay)
    : `${formats.date(firstDay)} – ${formats.date(lastDay)}`;
}
