import type { Formats } from '@resident/domain/core/format';
import type { PostSummary } from '@resident/domain/features/updates/contract';
import type { PostCategory } from '@resident/domain/features/updates/rules';
import type { Tone } from '../../ui/theme';

export const categoryTones: Record<PostCategory, Tone> = {
  notice: 'accent',
  maintenance: 'warning',
  event: 'info',
};

/** "Tue, Jan 12, 9:00 AM – 12:00 PM". The day is named again only if it ends on another. */
export function windowOf({ startsAt, endsAt }: PostSummary, formats: Formats, now: Date): string | undefined {
  if (startsAt === null || endsAt === null) return undefined;
  const sameDay = formats.day(startsAt, now) === formats.day(endsAt, now);
  return `${formats.dayAndTime(startsAt, now)} – ${sameDay ? formats.time(endsAt) : formats.dayAndTime(endsAt, now)}`;
}
