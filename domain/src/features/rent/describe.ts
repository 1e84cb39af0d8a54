import type { Translate } from '../../core/text';
import type { LedgerLine } from './books-contract';

/** January 2027 */
export function periodName(period: string, locale: string): string {
  return new Date(`${period}-01`).toLocaleDateString(locale, {
    timeZone: 'UTC',
    month: 'long',
    year: 'numeric',
  });
}

/** What a line of the ledger is: "Paid by cheque", "Refund". */
export function lineName({ kind, method }: Pick<LedgerLine, 'kind' | 'method'>, t: Translate): string {
  if (kind === 'payment' && method !== null) return t(`rent.paidBy.${method}`);
  return t(kind === 'reversal' && method === null ? 'rent.kind.creditReversal' : `rent.kind.${kind}`);
}
