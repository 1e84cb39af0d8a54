import { randomUUID } from 'node:crypto';
import { rentApi as api } from '@resident/domain/features/rent/contract';
import { totalOf } from '@resident/domain/features/rent/rules';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { addBill, type Bill, startStripeWorld } from '../../testing/rent';

const world = await startStripeWorld();
afterAll(world.close);
const { stripe } = world;
const { account } = stripe;
const amount = 150_000;

/** What happened outside our books: the pages handed out, and what the office was told it had done. */
class Run {
  pages = new Set<string>();
  cheques = 0;
  credits = 0;
  voided = false;
  readonly firstEvent = account.events.length;

  constructor(readonly bill: Bill) {}

  /** Does `act` to one of the pages that `fits`, if there is one. */
  onPage(pick: number, fits: (page: string) => boolean, act: (page: string) => unknown) {
    const pages = [...this.pages].filter(fits);
    const page = pages[pick % pages.length];
    if (page) act(page);
  }

  /** What Stripe holds for us after refunds and disputes. */
  received() {
    return [...this.pages].reduce((sum, page) => sum + kept(page), 0);
  }
}

const is = (status: string) => (page: string) => account.session(page).status === status;
const paymentIs = (status: string) => (page: string) => account.paymentOf(page)?.status === status;
const of = <Item extends { payment_intent: unknown }>(items: Item[], page: string) =>
  items.filter((item) => item.payment_intent === account.paymentOf(page)?.id);
const refundsOf = (page: string) => of(account.refunds, page).filter(({ status }) => status !== 'failed');
const unrefunded = (page: string) =>
  refundsOf(page).reduce(
    (left, refund) => left - refund.amount,
    account.paymentOf(page)?.amount_received ?? 0,
  );
const kept = (page: string) =>
  of(account.disputes, page).some(({ status }) => status !== 'won') ? 0 : unrefunded(page);

/** A refusal is fine; a fault is not. */
async function accepted(sending: Promise<Response>) {
  const response = await sending;
  expect([200, 409]).toContain(response.status);
  return response.ok ? ((await response.json()) as { url: string }) : undefined;
}

const moves = {
  async pay(run: Run) {
    const answer = await accepted(run.bill.resident.send(api.pay, run.bill));
    if (answer) run.pages.add(answer.url);
  },
  cancel: (run: Run) => accepted(run.bill.resident.send(api.cancelPayment, run.bill)),
  complete: (run: Run, pick: number) => {
    run.onPage(pick, is('open'), (page) => account.pay(page));
  },
  completeLate: (run: Run, pick: number) => {
    run.onPage(pick, is('expired'), (page) => account.pay(page, { inFlight: true }));
  },
  debit: (run: Run, pick: number) => {
    run.onPage(pick, is('open'), (page) => account.debit(page));
  },
  expire: (run: Run, pick: number) => {
    run.onPage(pick, is('open'), (page) => account.expire(page));
  },
  clear: (run: Run, pick: number) => {
    run.onPage(pick, paymentIs('processing'), (page) => account.clear(page));
  },
  fail: (run: Run, pick: number) => {
    run.onPage(pick, paymentIs('processing'), (page) => account.bounce(page));
  },
  refund(run: Run, pick: number) {
    run.onPage(
      pick,
      (page) => unrefunded(page) > 0,
      (page) => account.refund(page, Math.min(unrefunded(page), pick % 2 ? 40_000 : amount)),
    );
  },
  failRefund: (run: Run, pick: number) => {
    run.onPage(
      pick,
      (page) => refundsOf(page).length > 0,
      (page) => account.failRefund(page),
    );
  },
  dispute: (run: Run, pick: number) => {
    run.onPage(pick, paymentIs('succeeded'), (page) => account.dispute(page, pick % 3 ? 'lost' : 'won'));
  },
  /** Any event so far, perhaps not for the first time, perhaps under a new id. */
  async webhook(run: Run, pick: number) {
    const events = account.events.slice(run.firstEvent);
    const event = events[pick % events.length];
    if (event) await stripe.deliver(world.url, pick % 3 ? event : { ...event, id: randomUUID() });
    await world.runJobs();
  },
  async cheque(run: Run, pick: number) {
    const { manager, params, today } = run.bill;
    const body = {
      amountCents: pick % 3 ? 50_000 : amount,
      method: 'cheque',
      paidOn: today,
      payerName: 'Maya',
    } as const;
    const headers = { 'idempotency-key': randomUUID() };
    const send = () => accepted(manager.send(api.record, { params, body, headers }));
    if ((await Promise.all([send(), send()])).some(Boolean)) run.cheques += body.amountCents;
  },
  async credit(run: Run) {
    const body = { amountCents: 10_000, reason: 'Goodwill' };
    if (await accepted(run.bill.manager.send(api.credit, { ...run.bill, body })))
      run.credits += body.amountCents;
  },
  async reverse(run: Run) {
    const cheque = (await run.bill.show()).entries.findLast(
      ({ kind, method }) => kind === 'payment' && method === 'cheque',
    );
    const given = cheque && { params: { entryId: cheque.id }, body: { reason: 'Bounced' } };
    if (given && (await accepted(run.bill.manager.send(api.reverse, given))))
      run.cheques -= cheque.amountCents;
  },
  async void(run: Run) {
    if (await accepted(run.bill.manager.send(api.void, { ...run.bill, body: { reason: 'Mistake' } })))
      run.voided = true;
  },
} satisfies Record<string, (run: Run, pick: number) => unknown>;

async function expectSound(run: Run) {
  const { manager, household, show } = run.bill;
  const charge = await show();
  const [newest] = (await manager.call(api.lines, { params: household })).items;
  expect(newest?.balanceCents).toBe(charge.openCents - charge.excessCents);
  expect(totalOf(charge.entries)).toBe(charge.paidCents + run.credits);
  expect([...run.pages].filter(is('open')).length).toBeLessThanOrEqual(1);
  return charge;
}

const names = Object.keys(moves) as (keyof typeof moves)[];
const often = ['pay', 'pay', 'pay', 'pay', 'complete', 'debit', 'webhook', 'webhook', 'refund'] as const;
const move = fc.tuple(fc.constantFrom(...names, ...often), fc.noBias(fc.nat(59)));

test('no order of events, with some at once, loses or doubles a payment', { timeout: 120_000 }, async () => {
  const seen = new Set<string>();
  const steps = fc.array(fc.array(fc.noBias(move), { minLength: 1, maxLength: 3 }), {
    minLength: 12,
    maxLength: 16,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (rounds) => {
      const run = new Run(await addBill(world));
      for (const together of rounds) {
        await Promise.all(together.map(async ([name, pick]) => moves[name](run, pick)));
        await expectSound(run);
      }
      await world.deliver(...account.events.slice(run.firstEvent).reverse());
      await world.runJobs();

      const charge = await expectSound(run);
      const paidCents = run.received() + run.cheques;
      const balance = (run.voided ? 0 : amount - run.credits) - paidCents;
      expect(charge).toMatchObject({
        paidCents,
        openCents: Math.max(balance, 0),
        excessCents: Math.max(-balance, 0),
      });
      const online = charge.entries.filter(({ kind, method }) => kind === 'payment' && method !== 'cheque');
      expect(online).toHaveLength([...run.pages].filter(paymentIs('succeeded')).length);
      const payable = [...run.pages].filter(is('open')).map((page) => account.session(page).amount_total);
      expect(payable).toEqual(charge.pending === 'page' ? [balance] : []);
      for (const { kind } of charge.entries) seen.add(kind);
    }),
    { seed: 5, numRuns: 16, endOnFailure: true },
  );
  // The runs went deep enough to mean something.
  expect([...seen]).toEqual(expect.arrayContaining(['payment', 'credit', 'refund', 'dispute']));
});
