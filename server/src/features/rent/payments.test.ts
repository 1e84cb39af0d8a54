import { DAY, HOUR, MINUTE } from '@resident/domain/core/calendar';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { rentApi as api } from '@resident/domain/features/rent/contract';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { webhookPath } from '../../core/payments';
import { watchHints } from '../../testing/hints';
import { atOnce } from '../../testing/races';
import { addBill, type Bill, startStripeWorld } from '../../testing/rent';
import { reconcile } from './payment-jobs';
import { processEvent } from './webhooks';

const world = await startStripeWorld();
afterAll(world.close);
const { stripe, deliver } = world;
const { account } = stripe;
afterEach(() => Object.assign(stripe, { down: false, beforeAnswer: undefined }));

const status = async ({ show }: Bill) => (await show()).status;
const amounts = async ({ show }: Bill) =>
  (await show()).entries.map(({ kind, amountCents }) => [kind, amountCents]);
const cheque = ({ manager, params, today }: Bill, amountCents: number) =>
  manager.call(api.record, {
    params,
    body: { amountCents, method: 'cheque', paidOn: today, payerName: 'Maya' },
  });

/** Holds back Stripe's next answer to a matching call, which it has already made. */
function holdAnswer(call: RegExp) {
  let release = () => {};
  const reached = new Promise<void>((arrive) => {
    stripe.beforeAnswer = (made) => {
      if (!call.test(made)) return;
      stripe.beforeAnswer = undefined;
      arrive();
      return new Promise<void>((resolve) => (release = resolve));
    };
  });
  return {
    reached,
    release: () => {
      release();
    },
  };
}

describe('Pay', () => {
  test('asks for what is open, and only the confirmation marks it paid', async () => {
    const bill = await addBill(world);
    await cheque(bill, 50_000);
    const page = await bill.pay();
    expect(account.session(page)).toMatchObject({ amount_total: 100_000, currency: 'usd' });
    const completed = account.pay(page, { name: 'M. Chen' });

    expect(account.session(page).success_url).toBe(
      `${world.url}/m/${bill.resident.membershipId}/rent/charges/${bill.params.chargeId}?from=payment`,
    );
    expect(await status(bill)).toBe('processing');

    await deliver(completed);
    expect(await bill.show()).toMatchObject({ status: 'paid', openCents: 0, excessCents: 0 });
    expect((await bill.resident.call(api.history)).items).toMatchObject([
      { method: 'card', amountCents: 100_000, payerName: 'M. Chen', on: bill.today },
      { method: 'cheque' },
    ]);
    expect(await bill.resident.refused(api.pay, bill)).toMatchObject({ code: 'nothing_open' });
  });

  test('roommates who tap at once share one payable page', async () => {
    const bill = await addBill(world);
    const roommate = await bill.building.roommate(bill.resident, 'Sam Chen');
    const before = account.sessions.size;
    const pages = await atOnce(6, (index) => bill.pay(index % 2 ? roommate : bill.resident));
    expect(new Set(pages).size).toBe(1);
    expect(
      [...account.sessions.values()].slice(before).filter((each) => each.status === 'open'),
    ).toHaveLength(1);
    await deliver(account.pay(await bill.pay(roommate)));
    expect((await bill.show()).entries).toMatchObject([{ payerName: 'Sam Chen' }]);
  });

  test('a page is resumed, replaced when about to expire, and cancelled at once', async () => {
    const bill = await addBill(world);
    const first = await bill.pay();
    expect(await bill.pay()).toBe(first);
    world.travel(56 * MINUTE);
    const second = await bill.pay();
    expect(await bill.resident.call(api.cancelPayment, bill)).toMatchObject({ status: 'due' });
    expect([first, second].map((page) => account.session(page).status)).toEqual(['expired', 'expired']);
  });

  test('cancelling, or paying again, just after the payment finds it paid', async () => {
    const [one, other] = [await addBill(world), await addBill(world)];
    for (const bill of [one, other]) account.pay(await bill.pay());
    expect(await one.resident.call(api.cancelPayment, one)).toMatchObject({ status: 'paid' });
    expect(await other.resident.refused(api.pay, other)).toMatchObject({ code: 'nothing_open' });
  });

  test('a provider that is down, or refuses, leaves the charge unchanged', async () => {
    const [bill, tiny] = [await addBill(world), await addBill(world, { amountCents: 10 })];
    const before = await bill.show();
    const unavailable = { status: 503, message: 'Payment unavailable, try later' };
    expect(await tiny.resident.refused(api.pay, tiny)).toMatchObject(unavailable);
    stripe.down = true;
    expect(await bill.resident.refused(api.pay, bill)).toMatchObject(unavailable);
    expect(await bill.show()).toEqual(before);
  });

  test('dinars that do not end in 0 are refused with the cause, and paid once the odd part is credited', async () => {
    const bill = await addBill(world, { currency: 'KWD', amountCents: 350_125 });
    expect(await bill.resident.refused(api.pay, bill)).toMatchObject({ status: 409, code: 'odd_amount' });
    await bill.manager.call(api.credit, {
      params: bill.params,
      body: { amountCents: 5, reason: 'Rounding' },
    });
    await deliver(account.pay(await bill.pay()));
    expect(await bill.show()).toMatchObject({ status: 'paid', openCents: 0, excessCents: 0 });
  });

  test('holds no lock while Stripe thinks, and drops a page whose amount has gone stale', async () => {
    const bill = await addBill(world);
    const held = holdAnswer(/^POST \S+sessions$/);
    const paying = bill.resident.refused(api.pay, bill);
    await held.reached;
    await cheque(bill, 100);
    held.release();
    expect(await paying).toMatchObject({ code: 'changed' });
    expect([...account.sessions.values()].at(-1)).toMatchObject({ amount_total: 150_000, status: 'expired' });
  });

  test('a household that moved out pays its final bill, and sees it confirmed', async () => {
    const bill = await addBill(world, { currency: 'JPY' });
    await bill.manager.call(portfolioApi.endTenancy, { params: bill.household });
    const page = await bill.pay();
    const hints = await watchHints(world, bill.resident);
    await deliver(account.pay(page));
    expect(await hints()).toContainEqual({ topic: 'charges' });
    expect((await bill.resident.call(api.list)).items).toMatchObject([{ status: 'paid', currency: 'JPY' }]);
    expect(await bill.told(bill.resident)).toContain('Payment received');
  });

  const reason = { reason: 'Agreed' };
  test.each<[string, (bill: Bill) => Promise<unknown>]>([
    ['a cheque', (bill) => cheque(bill, 100)],
    [
      'a credit',
      ({ manager, params }) => manager.call(api.credit, { params, body: { ...reason, amountCents: 100 } }),
    ],
    ['a void', ({ manager, params }) => manager.call(api.void, { params, body: reason })],
    ['a hold', ({ manager, household }) => manager.call(api.hold, { params: household, body: reason })],
  ])('%s closes the open page, even if Stripe is down at first', async (_, change) => {
    const bill = await addBill(world);
    const page = await bill.pay();
    stripe.down = true;
    await change(bill);
    await world.runJobs();
    expect(await bill.show()).toMatchObject({ pending: null });
    stripe.down = false;
    await world.runJobs();
    expect(account.session(page).status).toBe('expired');
  });
});

describe('Confirmations', () => {
  async function replaced() {
    const bill = await addBill(world);
    const a = await bill.pay();
    await bill.resident.call(api.cancelPayment, bill);
    return { bill, a, expiryOfA: account.events.slice(-1), b: await bill.pay() };
  }

  test('attempt A, replaced by B, completes after all: paid through A, and B is closed', async () => {
    const { bill, a, b } = await replaced();
    await deliver(account.pay(a, { inFlight: true }));
    expect([await status(bill), account.session(b).status]).toEqual(['paid', 'expired']);
  });

  test('if two payments settle, both are recorded and the excess is flagged until it is refunded', async () => {
    const { bill, a, b } = await replaced();
    await deliver(account.pay(b), account.pay(a, { inFlight: true }));
    expect(await bill.show()).toMatchObject({ status: 'paid', paidCents: 300_000, excessCents: 150_000 });
    expect(await bill.told(bill.manager)).toEqual(['Too much was paid']);
    expect((await bill.manager.call(api.list, { query: { show: 'overpaid' } })).items).toHaveLength(1);
    await deliver(account.refund(a, 150_000));
    expect(await bill.show()).toMatchObject({ status: 'paid', excessCents: 0 });
  });

  test("a completion that comes again and again, then an older attempt's expiry: one payment, one receipt", async () => {
    const { bill, expiryOfA, b } = await replaced();
    const completed = account.pay(b);
    await atOnce(4, (index) => stripe.deliver(world.url, { ...completed, id: `${completed.id}${index}` }));
    await deliver(completed, completed, ...expiryOfA);
    expect([await status(bill), await amounts(bill)]).toEqual(['paid', [['payment', 150_000]]]);
    expect(await bill.told(bill.resident)).toEqual(['New charge', 'Payment received']);
  });

  test('a debit begun on time is not late, and when it fails days later both sides are told', async () => {
    world.travel('2027-03-01T20:00Z');
    const bill = await addBill(world, { dueDate: '2027-03-01' });
    const page = await bill.pay();
    const completed = account.debit(page);
    world.travel(2 * DAY);
    await deliver(completed);
    expect(await bill.show()).toMatchObject({ status: 'processing', pending: 'debit', entries: [] });
    expect((await bill.manager.call(api.arrears)).items).toEqual([]);
    expect(await bill.resident.refused(api.pay, bill)).toMatchObject({ code: 'debit_under_way' });
    expect(await bill.manager.refused(api.void, { ...bill, body: { reason: 'No' } })).toMatchObject({
      code: 'cannot_void',
    });

    world.travel(DAY);
    await deliver(account.bounce(page), { ...completed, id: 'evt_again' });
    expect(await bill.show()).toMatchObject({ status: 'overdue', trouble: 'failed', entries: [] });
    expect(await bill.told(bill.resident)).toEqual(['New charge', 'Payment failed']);
    expect(await bill.told(bill.manager)).toEqual(['Payment failed']);
  });

  test('refunds and disputes reopen the charge, and a failed refund or a won dispute closes it again', async () => {
    const bill = await addBill(world);
    const page = await bill.pay();
    const completed = account.pay(page);
    await deliver(account.refund(page, 20_000), completed);
    expect(await bill.show()).toMatchObject({ status: 'due', openCents: 20_000, paidAt: null });
    await deliver(account.failRefund(page), account.dispute(page, 'warning_needs_response'));
    expect(await status(bill)).toBe('paid');
    await deliver(account.dispute(page, 'needs_response'));
    expect(await bill.show()).toMatchObject({ status: 'due', openCents: 150_000 });
    await deliver(account.dispute(page, 'won'));
    expect(await status(bill)).toBe('paid');
    const news = ['Payment refunded', 'Payment reinstated', 'Payment taken back', 'Payment reinstated'];
    expect([(await bill.told(bill.resident)).slice(2), await bill.told(bill.manager)]).toEqual([news, news]);
  });

  test('a slow answer from before a refund does not undo that refund', async () => {
    const bill = await addBill(world);
    const page = await bill.pay();
    const completed = account.pay(page);
    await deliver(completed);
    const held = holdAnswer(/refunds/);
    const slow = processEvent.run(world.services, { eventId: completed.id });
    await held.reached;
    await deliver(account.refund(page, 500));
    held.release();
    await slow;
    expect(await amounts(bill)).toEqual([
      ['payment', 150_000],
      ['refund', -500],
    ]);
  });

  test.each([{ amount: 1500 }, { currency: 'eur' }])(
    'a payment with %j does not count, and the office is told',
    async (wrong) => {
      const bill = await addBill(world);
      await deliver(account.pay(await bill.pay(), wrong));
      expect(await bill.show()).toMatchObject({ status: 'due', trouble: 'mismatched', entries: [] });
      expect(await bill.told(bill.manager)).toEqual(['Payment needs checking']);
    },
  );

  test('an unsigned webhook is refused; a signed one is kept through an outage', async () => {
    const bill = await addBill(world);
    const completed = account.pay(await bill.pay());
    expect(
      (await fetch(world.url + webhookPath, { method: 'POST', body: JSON.stringify(completed) })).status,
    ).toBe(400);
    stripe.down = true;
    await deliver(completed);
    expect(await status(bill)).toBe('processing');
    stripe.down = false;
    await world.runJobs();
    expect(await status(bill)).toBe('paid');
  });

  test('with no webhook at all, the reconciling job finds payments, expiries and refunds', async () => {
    const [paid, left] = [await addBill(world), await addBill(world)];
    const page = await paid.pay();
    account.pay(page);
    await left.pay();
    const after = async (wait: number) => {
      world.travel(wait);
      await reconcile.run(world.services, {});
      return [await status(paid), await status(left)];
    };
    expect(await after(3 * MINUTE)).toEqual(['paid', 'processing']);
    account.refund(page, 100);
    expect(await after(HOUR)).toEqual(['paid', 'due']);
    expect(await after(DAY)).toEqual(['due', 'due']);
  });
});
