import { randomUUID } from 'node:crypto';
import { later } from '@resident/domain/core/calendar';
import { Refusal } from '@resident/domain/core/refusal';
import {
  nextCheck,
  pageLifetime,
  paymentReturnQuery,
  timeToPay,
} from '@resident/domain/features/rent/payment-rules';
import { payRefusal } from '@resident/domain/features/rent/rules';
import type { ChargeDetail } from '@resident/domain/features/rent/shapes';
import { sql } from 'kysely';
import { type Db, DatabaseUnavailable } from '../../core/database/database';
import type { Acting, ActorWork } from '../../core/http/handler';
import type { Services } from '../../core/services';
import { lockCharge, restate } from './locked-charge';
import { showCharge } from './queries';
import { closePages, providerOf, settle } from './settle';

type Paying<Answer> = Acting & {
  services: Services;
  write: (run: (work: ActorWork) => Promise<Answer>) => Promise<Answer>;
};
type Page = { id: string; sessionId: string; url: string; amountCents: number; expiresAt: Date };

async function withProvider<Result>({ log }: Services, call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    if (error instanceof DatabaseUnavailable) throw error;
    log.error({ err: error }, 'The payment provider failed');
    throw new Refusal(503, 'rent.errors.payment_unavailable');
  }
}

function unclosedPages(db: Db, chargeId: string): Promise<(Page & { status: string })[]> {
  return db
    .selectFrom('payment_attempts')
    .select(['id', 'status', 'sessionId', 'url', 'amountCents', 'expiresAt'])
    .where('chargeId', '=', chargeId)
    .where('status', 'in', ['open', 'closing'])
    .execute();
}

/** Learns how the charge's pages stand, and closes one that was withdrawn or is about to expire. */
async function settlePages(services: Services, chargeId: string): Promise<void> {
  const closeBy = later(services.clock(), timeToPay);
  for (const page of await unclosedPages(services.db, chargeId))
    await withProvider(services, () => settle(services, page.id, { close: page.expiresAt <= closeBy }));
}

async function payable(paying: Acting & { services: Services }, chargeId: string): Promise<ChargeDetail> {
  const charge = await showCharge(paying, chargeId);
  refuseUnless(charge);
  return charge;
}

function refuseUnless(charge: Parameters<typeof payRefusal>[0]): void {
  const refusal = payRefusal(charge);
  if (refusal) throw new Refusal(refusal === 'payment_unavailable' ? 503 : 409, `rent.errors.${refusal}`);
}

/** Under the charge's lock: hands out its open page, or else makes `fresh` that page. */
async function choosePage(work: ActorWork, chargeId: string, fresh?: Page): Promise<string> {
  const { db, now, actor } = work;
  const charge = await lockCharge(work, chargeId);
  const hold = await db
    .selectFrom('payment_holds')
    .select('reason')
    .where('tenancyId', '=', charge.tenancyId)
    .executeTakeFirst();
  refuseUnless({ ...charge, online: hold ? 'held' : 'available' });

  const payer = {
    payerId: actor.membershipId,
    payerName: sql<string>`(select coalesce(nullif(name, ''), email) from users where id = ${actor.userId})`,
  };
  const pages = await unclosedPages(db, chargeId);
  const open = pages.find(({ status }) => status === 'open');
  if (open) {
    // Roommates share the page. Whoever opened it last is taken to be the one who pays.
    await db.updateTable('payment_attempts').set(payer).where('id', '=', open.id).execute();
    return open.url;
  }
  if (pages.length > 0 || fresh?.amountCents !== charge.openCents)
    throw new Refusal(409, 'rent.errors.changed');

  const attempt = { ...fresh, chargeId, status: 'open', createdAt: now } as const;
  await db
    .insertInto('payment_attempts')
    .values({ ...attempt, ...payer, checkAt: nextCheck(attempt, now) })
    .execute();
  const details = { sessionId: fresh.sessionId, amountCents: fresh.amountCents };
  await work.audit({
    by: actor,
    buildingId: actor.buildingId,
    action: 'attempt.open',
    subjectId: chargeId,
    details,
  });
  await restate(work, charge);
  return fresh.url;
}

/** Rounding would leave the charge open or overpaid, so the office settles the odd part. */
function refuseOddAmount(services: Services, { openCents, currency }: ChargeDetail): void {
  if (openCents % providerOf(services).stepOf(currency) !== 0)
    throw new Refusal(409, 'rent.errors.odd_amount');
}

async function createPage(
  { services, actor }: Acting & { services: Services },
  charge: ChargeDetail,
): Promise<Page> {
  refuseOddAmount(services, charge);
  const [attemptId, expiresAt] = [randomUUID(), later(services.clock(), pageLifetime)];
  const page = await withProvider(services, () =>
    providerOf(services).createSession({
      attemptId,
      chargeId: charge.id,
      amountCents: charge.openCents,
      currency: charge.currency,
      title: `${charge.description} · ${charge.unitLabel}`,
      // Straight to the screen, because that is a link which a phone hands to the app. A roommate who
      // finishes on the same page lands on their own Home.
      returnUrl: `${services.publicUrl}/m/${actor.membershipId}/rent/charges/${charge.id}${paymentReturnQuery}`,
      expiresAt,
    }),
  );
  return { ...page, id: attemptId, amountCents: charge.openCents, expiresAt };
}

/**
 * The page is made before anything is written, so a provider that fails leaves the charge as it was. Its address
 * is given to nobody until it is the charge's one page, so one that loses a race or a crash can never be paid.
 */
export async function pay(paying: Paying<{ url: string }>, chargeId: string): Promise<{ url: string }> {
  const { services } = paying;
  await payable(paying, chargeId);
  await settlePages(services, chargeId);
  const charge = await payable(paying, chargeId);
  const fresh = charge.pending === 'page' ? undefined : await createPage(paying, charge);

  let url: string | undefined;
  try {
    ({ url } = await paying.write(async (work) => ({ url: await choosePage(work, chargeId, fresh) })));
    return { url };
  } catch (error) {
    // The commit may have gone through, and a repeat of this call is then given this page.
    if (error instanceof DatabaseUnavailable) url = fresh?.url;
    throw error;
  } finally {
    // Left alone it would expire within the hour, so a failure here does no harm.
    if (fresh && fresh.url !== url)
      await providerOf(services)
        .close(fresh.sessionId)
        .catch(() => undefined);
  }
}

export async function cancelPayment(paying: Paying<ChargeDetail>, chargeId: string): Promise<ChargeDetail> {
  await paying.write(async (work) => {
    const shown = await showCharge(work, chargeId);
    const { withdrawn } = await restate(work, await lockCharge(work, chargeId), { withdrawPage: true });
    await closePages(work, withdrawn);
    return shown;
  });
  // The answer should say so if the page had just been paid. If the provider is down, the job goes on trying.
  await settlePages(paying.services, chargeId).catch(() => undefined);
  return showCharge(paying, chargeId);
}
