import type { Formats } from '@resident/domain/core/format';
import type { Parcel } from '@resident/domain/features/packages/contract';
import { t } from '../../ui/translate';

/** The last thing that happened to it, and when. */
export function latestNews(parcel: Parcel, formats: Formats, now: Date): string {
  const when = formats.dayAndTime(parcel.collectedAt ?? parcel.returnedAt ?? parcel.arrivedAt, now);
  return t(`packages.detail.${parcel.status === 'waiting' ? 'arrived' : parcel.status}`, { when });
}

export function whoseIs({ addressee, names = [] }: Parcel): string {
  return addressee ?? names.join(', ');
}

export function joined(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** A screen reader would otherwise try to say the code as a word. */
export function spokenCode(code: string): string {
  return t('packages.code.spoken', { letters: code.split('').join(' ') });
}
