import { addDays, DAY, dateIn, HOUR, MINUTE } from './calendar';
import type { Translate } from './text';

type Moment = string | Date;

/** Dates and times in words, always on the building's clock, wherever the reader is. */
export interface Formats {
  /** 9:40 AM */
  time: (moment: Moment) => string;
  /** Today, Yesterday, or Mon, Jan 4; with the year when it is another. */
  day: (moment: Moment, now: Date) => string;
  /** Today 9:40 AM */
  dayAndTime: (moment: Moment, now: Date) => string;
  /** Mon, Jan 4, 9:40 AM: for text that is read later, when "today" would be wrong. */
  moment: (moment: Moment) => string;
  /** Jan 4, 2027, from a calendar date. */
  date: (date: string) => string;
  /** 20 min ago */
  ago: (moment: Moment, now: Date) => string;
  /** 20 min, 3 h, 2 d */
  age: (moment: Moment, now: Date) => string;
}

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatWith(locale: string, options: Intl.DateTimeFormatOptions, moment: Moment): string {
  const key = locale + JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, formatter);
  return formatter.format(new Date(moment));
}

function elapsed(moment: Moment, now: Date): { unit: 'minutes' | 'hours' | 'days'; count: number } {
  const span = Math.max(0, now.getTime() - new Date(moment).getTime());
  if (span < HOUR) return { unit: 'minutes', count: Math.floor(span / MINUTE) };
  if (span < DAY) return { unit: 'hours', count: Math.floor(span / HOUR) };
  return { unit: 'days', count: Math.floor(span / DAY) };
}

/** The reader's language with the customs of the building's region: en-US read in Spanish is es-US. */
export function localeFor({ locale }: { locale: string }, { language }: Translate): string {
  return locale.replace(/^[a-z]+(-[A-Z][a-z]{3}\b)?/, language);
}

export function formatsFor(building: { timezone: string; locale: string }, t: Translate): Formats {
  const { timezone } = building;
  const locale = localeFor(building, t);
  const clock = { timeZone: timezone, hour: 'numeric', minute: '2-digit' } as const;
  const calendar = { timeZone: timezone, weekday: 'short', month: 'short', day: 'numeric' } as const;

  const time: Formats['time'] = (moment) => formatWith(locale, clock, moment);
  const day: Formats['day'] = (moment, now) => {
    const [date, today] = [dateIn(timezone, new Date(moment)), dateIn(timezone, now)];
    if (date === today) return t('time.today');
    if (date === addDays(today, -1)) return t('time.yesterday');
    if (date === addDays(today, 1)) return t('time.tomorrow');
    const thisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatWith(
      locale,
      thisYear ? calendar : { ...calendar, weekday: undefined, year: 'numeric' },
      moment,
    );
  };

  return {
    time,
    day,
    dayAndTime: (moment, now) => `${day(moment, now)}, ${time(moment)}`,
    moment: (moment) => formatWith(locale, { ...calendar, ...clock }, moment),
    date: (date) =>
      formatWith(locale, { timeZone: 'UTC', month: 'short', day: 'numeric', year: 'numeric' }, date),
    ago(moment, now) {
      const { unit, count } = elapsed(moment, now);
      return count === 0 ? t('time.justNow') : t(`time.${unit}Ago`, { count });
    },
    age(moment, now) {
      const { unit, count } = elapsed(moment, now);
      return t(`time.${unit}`, { count });
    },
  };
}
