import { DateTime } from 'luxon';

export function partOfDay(timezone: string, now: Date): 'morning' | 'afternoon' | 'evening' {
  const { hour } = DateTime.fromJSDate(now, { zone: timezone });
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}
