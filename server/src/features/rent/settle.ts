import { dateIn } from '@resident/domain/core/calendar';
import {
  attemptStatusAfter,
  nextCheck,
  type PaidSession,
  type Session,
  takenBack,
} from '@resident/domain/features/rent/payment-rules';
import type { Selectable } from 'kysely';
import type { Db } from '../../core/database/database';
import type { Job } from '../../core/jobs/job';
import type { PaymentProvider } from '../../core/payments';
import type { Services } from '../../core/services';
import { inTransaction, type Work } from '../../core/work';
import type { Tables } from '../../schema/tables';
import { addEntry, lockCharge, type LockedCharge, restate } from './locked-charge';
import { type News, tell } from './notices';

type Attempt = Selectable<Tables['payment_attempts']>;

function attemptById(db: Db, id: string): Promise<Attempt> {
  return db.selectFrom('payment_attempts').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** Adds whatever the ledger lacks of what the provider holds: the payment, then the difference in what went back. */
async function enterMoney(
  work: Work,
  charge: LockedCharge,
  attempt: Attempt,
  session: PaidSession,
): Promise<[News, number][]> {
  const { id: attemptId, amountCents } = attempt;
  const common = { attemptId, method: session.method, payerName: session.payerName ?? attempt.payerName };
  const news: [News, number][] = [];
  if (attempt.status !== 'paid') {
    const on = dateIn(charge.timezone, session.submittedAt);
    await addEntry(work, charge, { ...common, kind: 'payment', amountCents, on }, null);
    news.push(['payment', amountCents]);
  }

  const totals = takenBack(session);
  const changes = [
    ['refund', attempt.refundedCents - totals.refundedCents],
    ['dispute', attempt.disputedCents - totals.disputedCents],
  ] as const;
  for (const [cause, change] of changes.filter(([, cents]) => cents !== 0)) {
    const payment = await work.db
      .selectFrom('ledger_entries')
      .select('id')
      .where((eb) => eb.and({ chargeId: charge.id, attemptId, kind: 'payment' }))
      .executeTakeFirstOrThrow();
    const kind = change > 0 ? 'reinstatement' : cause;
    const on = dateIn(charge.timezone, work.now);
    await addEntry(work, charge, { ...common, kind, amountCents: change, on, adjustsId: payment.id }, null);
    news.push([kind, Math.abs(change)]);
  }
  return news;
}

/** False if another answer was applied since `seen` was read, for then `session` may be the older of the two. */
async function apply(work: Work, seen: Attempt, session: Session): Promise<boolean> {
  const before = await lockCharge(work, seen.chargeId);
  const attempt = await attemptById(work.db, seen.id);
  if (attempt.version !== seen.version) return false;

  const status = attemptStatusAfter({ ...attempt, currency: before.currency }, session);
  const paid = status === 'paid' && session.state === 'paid';
  await work.db
    .updateTable('payment_attempts')
    .set({
      status,
      version: attempt.version + 1,
      checkAt: nextCheck({ ...attempt, status }, work.now),
      ...('submittedAt' in session && { submittedAt: session.submittedAt }),
      ...(paid && takenBack(session)),
    })
    .where('id', '=', attempt.id)
    .execute();

  const news = paid ? await enterMoney(work, before, attempt, session) : [];
  if (status !== attempt.status) {
    if (status === 'failed') news.push(['bounced', attempt.amountCents]);
    if (status === 'mismatched') news.push(['mismatched', attempt.amountCents]);
    const details = { sessionId: attempt.sessionId, ...session };
    const { buildingId, id: subjectId } = before;
    await work.audit({ by: null, buildingId, action: `attempt.${status}`, subjectId, details });
  } else if (news.length === 0) return true;

  const { charge, withdrawn } = await restate(work, before);
  if (charge.excessCents > before.excessCents) news.push(['overpaid', charge.excessCents]);
  await closePages(work, withdrawn);
  await tell(work, charge, news);
  return true;
}

export function providerOf({ payments }: Services): PaymentProvider {
  if (!payments) throw new Error('No payment provider is set up');
  return payments;
}

/**
 * Brings an attempt, and so its charge, into line with the provider. Webhooks only prompt this, which is why
 * their order and number do not matter. With `close`, a page that is still open is closed first.
 */
export async function settle(services: Services, attemptId: string, { close = false } = {}): Promise<void> {
  const provider = providerOf(services);
  for (;;) {
    const seen = await attemptById(services.db, attemptId);
    const unwanted =
      seen.status === 'open' ? close || seen.expiresAt <= services.clock() : seen.status === 'closing';
    const session = await (unwanted ? provider.close(seen.sessionId) : provider.lookUp(seen.sessionId));
    if (await inTransaction(services, (work) => apply(work, seen, session))) return;
  }
}

export const settleAttempt: Job<{ attemptId: string }> = {
  name: 'settle-payment',
  run: (services, { attemptId }) => settle(services, attemptId),
};

/** Has the provider close pages that were withdrawn in this transaction, once it commits. */
export function closePages(work: Work, attemptIds: string[]): Promise<void> {
  return work.enqueue(
    settleAttempt,
    attemptIds.map((attemptId) => ({ attemptId })),
  );
}
