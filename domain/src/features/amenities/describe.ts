import { HOUR, later } from '../../core/calendar';
import type { Formats } from '../../core/format';
import type { Span } from '../../core/slots';
import type { Translate } from '../../core/text';

/** 6:00–8:00 PM. The hour that comes twice when the clocks go back says which one it is. */
export function timesOf({ startsAt, endsAt }: Span, { time }: Formats, t: Translate): string {
  const [from, until] = [time(startsAt), time(endsAt)];
  const partOfDay = /\s\D+$/.exec(until)?.[0] ?? '';
  const shared = partOfDay !== '' && from.endsWith(partOfDay);
  const times = `${shared ? from.slice(0, -partOfDay.length) : from}–${until}`;
  return time(later(new Date(startsAt), -HOUR)) === from ? t('amenities.afterClockChange', { times }) : times;
}
