import { randomUUID } from 'node:crypto';
import { HOUR, later, MINUTE } from '@resident/domain/core/calendar';
import fastify from 'fastify';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { type NewSession, type PaymentProvider, webhookPath } from '../../core/payments';
import { type Step, testPayments } from '../../demo/test-payments';
import { startStripe } from '../../testing/stripe-server';
import { stripeProvider } from './stripe';

let now = new Date('2027-03-01T12:00:00Z');
const clock = () => now;

let received: Parameters<PaymentProvider['readWebhook']>;
const inbox = fastify();
inbox.removeAllContentTypeParsers();
inbox.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
  done(null, body);
});
inbox.post<{ Body: Buffer }>(webhookPath, ({ body, headers }) => ((received = [body, headers, now]), {}));
const publicUrl = await inbox.listen({ host: '127.0.0.1', port: 0 });

const demo = testPayments({ publicUrl, clock });
const stripe = await startStripe(clock);
const adapter = stripeProvider(stripe.settings);
afterAll(async () => {
  stripe.close();
  await inbox.close();
});

function asking(changes: Partial<NewSession> = {}): NewSession {
  const ids = { attemptId: randomUUID(), chargeId: randomUUID() };
  const page = { title: 'Rent · 4B', returnUrl: publicUrl, expiresAt: later(now, HOUR) };
  return { ...ids, ...page, amountCents: 150_000, currency: 'USD', ...changes };
}

describe.each([
  {
    name: "The demo's test page",
    provider: demo.provider,
    act: (id: string, step: Step) => demo.act(id, step)?.(),
  },
  {
    name: 'Stripe',
    provider: adapter,
    act: (id: string, step: Step) => stripe.deliver(publicUrl, stripe.account[step](id)),
  },
])('$name', ({ provider, act }) => {
  let id: string;
  beforeEach(async () => {
    id = (await provider.createSession(asking())).sessionId;
  });

  test('makes one page for each attempt, however often it is asked', async () => {
    const asked = asking();
    const page = await provider.createSession(asked);
    expect(await provider.createSession(asked)).toEqual(page);
    expect(page.sessionId).not.toBe(id);
    expect(await provider.lookUp(page.sessionId)).toEqual({ state: 'open' });
  });

  test.each(['USD', 'JPY', 'ISK', 'KWD'])(
    'reports a card payment of exactly what was asked, in %s',
    async (currency) => {
      const { sessionId } = await provider.createSession(asking({ currency, amountCents: 85_010 }));
      await act(sessionId, 'pay');
      expect(await provider.lookUp(sessionId)).toEqual({
        ...{ state: 'paid', method: 'card', amountCents: 85_010, currency, submittedAt: now },
        ...{ payerName: null, refundedCents: 0, disputedCents: 0 },
      });
    },
  );

  test.each([
    ['clear', { state: 'paid', method: 'bank_debit' }],
    ['bounce', { state: 'failed' }],
  ] as const)('a bank debit is not money until it can %s no more', async (step, outcome) => {
    await act(id, 'debit');
    const submittedAt = now;
    now = later(now, 72 * HOUR);
    expect(await provider.close(id)).toMatchObject({ state: 'debiting', submittedAt });
    await act(id, step);
    expect(await provider.lookUp(id)).toMatchObject(outcome);
  });

  test('closes an open page, again without complaint, but not one that was paid', async () => {
    expect([await provider.close(id), await provider.close(id)]).toEqual([
      { state: 'expired' },
      { state: 'expired' },
    ]);
    const { sessionId } = await provider.createSession(asking());
    await act(sessionId, 'pay');
    expect(await provider.close(sessionId)).toMatchObject({ state: 'paid' });
  });

  test('a page expires by itself', async () => {
    now = later(now, HOUR);
    expect(await provider.lookUp(id)).toEqual({ state: 'expired' });
  });

  test('believes its own webhook, but not with one byte more or with no signature', async () => {
    await act(id, 'expire');
    const [body, headers] = received;
    expect(await provider.readWebhook(...received)).toMatchObject({ sessionId: id, paymentId: null });
    expect(await provider.readWebhook(Buffer.concat([body, Buffer.from(' ')]), headers, now)).toBe('forged');
    expect(await provider.readWebhook(body, {}, now)).toBe('forged');
  });
});

describe('Stripe alone', () => {
  test.each([
    ['USD', 85_010],
    ['JPY', 85_010],
    ['ISK', 8_501_000],
  ])('is sent 85,010 of the smallest unit of %s as %i', async (currency, amount_total) => {
    const { url } = await adapter.createSession(asking({ currency, amountCents: 85_010 }));
    expect(stripe.account.session(url)).toMatchObject({ amount_total, currency: currency.toLowerCase() });
  });

  test('a webhook is good for five minutes, and a refund leads back to its page', async () => {
    const { sessionId } = await adapter.createSession(asking());
    stripe.account.pay(sessionId);
    await stripe.deliver(publicUrl, stripe.account.refund(sessionId, 100));
    const paymentId = stripe.account.paymentOf(sessionId)?.id ?? '';
    expect(await adapter.readWebhook(...received)).toMatchObject({ sessionId: null, paymentId });
    expect(await adapter.readWebhook(received[0], received[1], later(now, 6 * MINUTE))).toBe('forged');
    expect(await adapter.sessionOfPayment(paymentId)).toBe(sessionId);
  });

  test("another account's page is unknown, and a wrong key is an error", async () => {
    expect(await adapter.close('cs_elsewhere')).toEqual({ state: 'unknown' });
    await expect(
      stripeProvider({ ...stripe.settings, secretKey: 'sk_wrong' }).lookUp('cs_elsewhere'),
    ).rejects.toThrow('API key');
  });
});
