import type { Formats } from '@resident/domain/core/format';
import type { Parcel } from '@resident/domain/features/packages/contract';
import { t } from '../../ui/translate';

export function arrival({ arrivedAt }: Parcel, formats: Formats, now: Date): string {
  return t('packages.detail.arrived', { when: formats.dayAndTime(arrivedAt, now) });
}

/** How and when it left the desk, once it has. */
export function departure(parcel: Parcel, formats: Formats, now: Date): string | undefined {
  const leftAt = parcel.collectedAt ?? parcel.returnedAt;
  if (parcel.status === 'waiting' || leftAt === null) return undefined;
  return t(`packages.detail.${parcel.status}`, { when: formats.dayAndTime(leftAt, now) });
}

export function whoseIs({ addressee, names = [] }: Parcel): string {
  return addressee ?? names.join(', ');
}

/** A screen reader would otherwise try to say the code as a word. */
export function spokenCode(code: string): string {
  return t('packages.code.spoken', { letters: code.split('').join(' ') });
}
