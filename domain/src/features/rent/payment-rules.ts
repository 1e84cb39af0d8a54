import { DAY, HOUR, later, MINUTE } from '../../core/calendar';
import type { AttemptStatus, PaymentMethod } from './rules';

export const pageLifetime = HOUR;
/** With less time left than this, a page is replaced instead of resumed. */
export const timeToPay = 5 * MINUTE;

interface Submitted {
  amountCents: number;
  currency: string;
  /** When the payer confirmed, however much later we hear of it. */
  submittedAt: Date;
}

export interface PaidSession extends Submitted {
  state: 'paid';
  method: PaymentMethod;
  /** As typed on the page. */
  payerName: string | null;
  /** Totals as they stand: a refund that failed and a dispute that was won no longer count. */
  refundedCents: number;
  disputedCents: number;
}

/** A payment page as its provider sees it now. `unknown`: the provider has no such page. */
export type Session =
  { state: 'open' | 'expired' | 'failed' | 'unknown' } | (Submitted & { state: 'debiting' }) | PaidSession;

interface Asked {
  status: AttemptStatus;
  amountCents: number;
  currency: string;
}

/** Money counts whatever we believed before, and once counted only a refund or a dispute takes it back. */
export function attemptStatusAfter(
  { status, amountCents, currency }: Asked,
  session: Session,
): AttemptStatus {
  if (status === 'paid') return status;
  switch (session.state) {
    case 'paid':
      return session.amountCents === amountCents && session.currency === currency ? 'paid' : 'mismatched';
    case 'debiting':
    case 'failed':
      return session.state;
    case 'open':
      return status;
    case 'expired':
    case 'unknown':
      if (status === 'debiting' && session.state === 'expired') return 'failed';
      return status === 'open' || status === 'closing' ? 'expired' : status;
  }
}

/** What of a payment has gone back. A refunded payment can still be disputed, but is lost only once. */
export function takenBack(session: PaidSession): { refundedCents: number; disputedCents: number } {
  const refundedCents = Math.min(session.refundedCents, session.amountCents);
  return {
    refundedCents,
    disputedCents: Math.min(session.disputedCents, session.amountCents - refundedCents),
  };
}

/** When to ask the provider again, should no webhook come: often at first, then ever less. */
export function nextCheck(
  { status, createdAt, expiresAt }: { status: AttemptStatus; createdAt: Date; expiresAt: Date },
  now: Date,
): Date | null {
  const age = now.getTime() - createdAt.getTime();
  if (status === 'closing') return now;
  if (status === 'open')
    return new Date(Math.min(later(now, Math.max(age, 2 * MINUTE)).getTime(), expiresAt.getTime()));
  if (status === 'debiting') return later(now, Math.min(Math.max(age, 2 * MINUTE), 6 * HOUR));
  // A bank debit can be disputed for 60 days.
  return status === 'paid' && age < 90 * DAY ? later(now, Math.max(age, DAY)) : null;
}

/** Ends the address to which the provider sends the payer back. It proves nothing. */
export const paymentReturnQuery = '?from=payment';
