import type { Collection } from '@resident/domain/features/rent/books-contract';
import { t } from '../../ui/translate';

export const nothing = '–';

/** Rounded down, so that 100% means all of it. */
export function shareCollected({
  chargedCents,
  collectedCents,
}: Pick<Collection, 'chargedCents' | 'collectedCents'>): string {
  return chargedCents > 0 ? `${Math.floor((100 * collectedCents) / chargedCents)}%` : nothing;
}

export function lateCents({ lateByAge }: Collection): number {
  return Object.values(lateByAge).reduce((sum, cents) => sum + cents, 0);
}

export function duration(hours: number | null): string {
  if (hours === null) return nothing;
  if (hours < 1) return t('time.minutes', { count: Math.round(hours * 60) });
  return hours < 72
    ? t('time.hours', { count: Math.round(hours) })
    : t('time.days', { count: Math.round(hours / 24) });
}

export function stars(rating: number | null, locale: string): string {
  return rating?.toLocaleString(locale, { minimumFractionDigits: 1 }) ?? nothing;
}

export function dateWords(date: string, locale: string, parts: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString(locale, { timeZone: 'UTC', ...parts });
}
