import { type Coinage, formatMoney } from '../../core/money';
import type { Translate } from '../../core/text';
import type { Tally } from './contract';

const counted = ['charges', 'units', 'tenancies', 'invites', 'schedules'] as const;

export function addsAnything(tally: Tally): boolean {
  return counted.some((name) => tally[name] > 0);
}

/** "3 charges · $5,174.10" */
export function describeTally(tally: Tally, coinage: Coinage, t: Translate): string {
  if (!addsAnything(tally)) return t('imports.addsNothing');
  const counts = counted
    .filter((name) => tally[name] > 0)
    .map((name) => t(`imports.count.${name}`, { count: tally[name] }));
  if (tally.totalCents === 0) return counts.join(', ');
  const total = formatMoney(tally.totalCents, coinage);
  return `${counts.join(', ')} · ${tally.charges > 0 ? total : t('imports.monthly', { total })}`;
}
