import { dateIn } from '../../core/calendar';

export const chargeStatuses = ['due', 'processing', 'paid', 'overdue', 'void'] as const;
export type ChargeStatus = (typeof chargeStatuses)[number];

/** Why a charge is processing: a payment page is open, or a bank debit began by, or after, the due date. */
export const pendings = ['page', 'debit', 'late_debit'] as const;
export type Pending = (typeof pendings)[number];

export const officeMethods = ['cheque', 'cash', 'transfer'] as const;
export const paymentMethods = ['card', 'bank_debit', 'online', ...officeMethods] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

/** A `reinstatement` gives a payment back its worth: the refund failed, or the dispute was won. */
export const entryKinds = ['payment', 'credit', 'reversal', 'refund', 'dispute', 'reinstatement'] as const;
export type EntryKind = (typeof entryKinds)[number];

/** `closing`: we have withdrawn the page, and the provider has yet to confirm it. */
export type AttemptStatus = 'open' | 'closing' | 'expired' | 'debiting' | 'failed' | 'paid' | 'mismatched';

export const longestDescription = 120;
export const reminderDays = 3;

export function unpaidStatus(dueDate: string, today: string): 'due' | 'overdue' {
  return dueDate < today ? 'overdue' : 'due';
}

interface Facts {
  amountCents: number;
  dueDate: string;
  voidReason: string | null;
  entries: { method: PaymentMethod | null; amountCents: number }[];
  attempts: { status: AttemptStatus; submittedAt: Date | null }[];
}

export interface ChargeState {
  status: ChargeStatus;
  pending: Pending | null;
  paidCents: number;
  creditedCents: number;
}

export function totalOf(amounts: { amountCents: number }[]): number {
  return amounts.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

function pendingOf({ attempts, dueDate }: Facts, timezone: string): Pending | null {
  const debits = attempts.filter(({ status }) => status === 'debiting');
  if (debits.some(({ submittedAt }) => submittedAt && dateIn(timezone, submittedAt) <= dueDate))
    return 'debit';
  if (debits.length > 0) return 'late_debit';
  return attempts.some(({ status }) => status === 'open') ? 'page' : null;
}

/** Follows from the facts alone, so the order in which they were learnt cannot matter. */
export function stateOf(facts: Facts, timezone: string, now: Date): ChargeState {
  const sums = {
    paidCents: totalOf(facts.entries.filter(({ method }) => method !== null)),
    creditedCents: totalOf(facts.entries.filter(({ method }) => method === null)),
  };
  if (facts.voidReason !== null) return { ...sums, status: 'void', pending: null };
  if (totalOf(facts.entries) >= facts.amountCents) return { ...sums, status: 'paid', pending: null };
  const pending = pendingOf(facts, timezone);
  const status = pending ? 'processing' : unpaidStatus(facts.dueDate, dateIn(timezone, now));
  return { ...sums, status, pending };
}

export function isDebiting({ pending }: { pending: Pending | null }): boolean {
  return pending === 'debit' || pending === 'late_debit';
}

/** Money that was paid, or is on its way, must go back before a charge can be void. */
export function canVoid(charge: Pick<ChargeState, 'status' | 'pending' | 'paidCents'>): boolean {
  return charge.status !== 'void' && charge.paidCents === 0 && !isDebiting(charge);
}

/** Why a charge cannot be paid online now, if it cannot. */
export function payRefusal(charge: {
  openCents: number;
  pending: Pending | null;
  online: 'available' | 'held' | 'off';
}): 'nothing_open' | 'debit_under_way' | 'payment_held' | 'payment_unavailable' | undefined {
  if (charge.openCents === 0) return 'nothing_open';
  if (isDebiting(charge)) return 'debit_under_way';
  if (charge.online === 'available') return undefined;
  return charge.online === 'held' ? 'payment_held' : 'payment_unavailable';
}

/** What the office entered, the office can take back, once. Online money goes back through the provider. */
export function canReverse(
  { id, kind, method }: { id: string; kind: EntryKind; method: PaymentMethod | null },
  charge: { status: ChargeStatus; entries: { adjustsId: string | null }[] },
): boolean {
  const entered = kind === 'credit' || (kind === 'payment' && officeMethods.some((each) => each === method));
  return entered && charge.status !== 'void' && !charge.entries.some(({ adjustsId }) => adjustsId === id);
}

/** Arrears by how many days late they are. Each age but the last ends at its limit. */
export const ages = ['upTo30', 'upTo60', 'upTo90', 'over90'] as const;
export const ageLimits = [30, 60, 90];
