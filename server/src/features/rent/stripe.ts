import { decimalsOf } from '@resident/domain/core/money';
import type { PaidSession, Session } from '@resident/domain/features/rent/payment-rules';
import type { PaymentMethod } from '@resident/domain/features/rent/rules';
import Stripe from 'stripe';
import type { PaymentEvent, PaymentProvider } from '../../core/payments';

/** These have no fractions, but Stripe counts them in hundredths all the same. */
function scaleOf(currency: string): number {
  return ['ISK', 'UGX'].includes(currency) ? 100 : 1;
}

function methodOf({ latest_charge: charge }: Stripe.PaymentIntent): PaymentMethod {
  const type = typeof charge === 'object' ? (charge?.payment_method_details?.type ?? '') : '';
  if (type === 'card') return type;
  return type === 'us_bank_account' || type.endsWith('_debit') ? 'bank_debit' : 'online';
}

/** An inquiry, whose status starts with `warning`, moves no money. */
function withdrawsFunds({ status }: Stripe.Dispute): boolean {
  return !status.startsWith('warning') && status !== 'won' && status !== 'prevented';
}

function eventOf({ id, type, data: { object } }: Stripe.Event): PaymentEvent | null {
  if (!('object' in object)) return null;
  if (object.object === 'checkout.session') return { id, type, sessionId: object.id, paymentId: null };
  const reversible = object.object === 'charge' || object.object === 'refund' || object.object === 'dispute';
  return reversible && typeof object.payment_intent === 'string'
    ? { id, type, sessionId: null, paymentId: object.payment_intent }
    : null;
}

function connectionTo(apiUrl: string): Stripe.StripeConfig {
  const { hostname: host, port, protocol } = new URL(apiUrl);
  return protocol === 'http:' ? { host, port: port || 80, protocol: 'http' } : { host, port: port || 443 };
}

/** Stripe Checkout. */
export function stripeProvider(keys: {
  secretKey: string;
  webhookSecret: string;
  apiUrl: string;
}): PaymentProvider {
  // Someone is waiting behind most calls, and the jobs retry the rest.
  const patience = { timeout: 8000, maxNetworkRetries: 1 };
  const stripe = new Stripe(keys.secretKey, { ...patience, ...connectionTo(keys.apiUrl), telemetry: false });

  async function reversalsOf(
    payment: Stripe.PaymentIntent,
    scale: number,
  ): Promise<Pick<PaidSession, 'refundedCents' | 'disputedCents'>> {
    const query = { payment_intent: payment.id, limit: 100 };
    const [refunds, disputes] = await Promise.all([
      stripe.refunds.list(query).autoPagingToArray({ limit: 10_000 }),
      stripe.disputes.list(query).autoPagingToArray({ limit: 10_000 }),
    ]);
    const total = (items: { amount: number }[]): number =>
      Math.round(items.reduce((sum, { amount }) => sum + amount, 0) / scale);
    return {
      refundedCents: total(refunds.filter(({ status }) => status !== 'failed' && status !== 'canceled')),
      disputedCents: total(disputes.filter(withdrawsFunds)),
    };
  }

  async function lookUp(sessionId: string): Promise<Session> {
    const session = await stripe.checkout.sessions
      .retrieve(sessionId, { expand: ['payment_intent.latest_charge'] })
      .catch((error: unknown) => {
        if (error instanceof Stripe.errors.StripeError && error.code === 'resource_missing') return null;
        throw error;
      });
    if (!session) return { state: 'unknown' };
    if (session.status !== 'complete') return { state: session.status === 'expired' ? 'expired' : 'open' };

    const payment = session.payment_intent;
    if (!payment || typeof payment === 'string')
      throw new Error(`${sessionId} is complete without a payment`);
    // After a debit fails, the session looks just as it did while the debit was under way.
    if (payment.status === 'requires_payment_method' || payment.status === 'canceled')
      return { state: 'failed' };
    const currency = payment.currency.toUpperCase();
    const scale = scaleOf(currency);
    const submitted = { currency, submittedAt: new Date(payment.created * 1000) };
    if (payment.status !== 'succeeded')
      return { ...submitted, state: 'debiting', amountCents: payment.amount / scale };
    return {
      ...submitted,
      ...(await reversalsOf(payment, scale)),
      state: 'paid',
      amountCents: payment.amount_received / scale,
      method: methodOf(payment),
      payerName: session.customer_details?.name ?? null,
    };
  }

  return {
    lookUp,
    // Stripe counts dinars in thousandths, but the last digit must be 0.
    stepOf: (currency) => (decimalsOf(currency) === 3 ? 10 : 1),
    async createSession({ attemptId, chargeId, amountCents, currency, title, returnUrl, expiresAt }) {
      const price = { currency: currency.toLowerCase(), unit_amount: amountCents * scaleOf(currency) };
      const { id, url } = await stripe.checkout.sessions.create(
        {
          mode: 'payment',
          line_items: [{ quantity: 1, price_data: { ...price, product_data: { name: title } } }],
          client_reference_id: attemptId,
          payment_intent_data: { description: title, metadata: { chargeId } },
          // Otherwise the dashboard decides whether the payer may be charged in another currency.
          adaptive_pricing: { enabled: false },
          expires_at: Math.floor(expiresAt.getTime() / 1000),
          success_url: returnUrl,
          cancel_url: returnUrl,
        },
        { idempotencyKey: attemptId },
      );
      if (url === null) throw new Error(`${id} has no page`);
      return { sessionId: id, url };
    },
    async close(sessionId) {
      try {
        await stripe.checkout.sessions.expire(sessionId);
        return { state: 'expired' };
      } catch (error) {
        // Stripe refuses to expire a page that is no longer open.
        const session = await lookUp(sessionId);
        if (session.state === 'open') throw error;
        return session;
      }
    },
    async sessionOfPayment(paymentId) {
      const { data } = await stripe.checkout.sessions.list({ payment_intent: paymentId, limit: 1 });
      return data[0]?.id ?? null;
    },
    readWebhook(body, { 'stripe-signature': signature = '' }, now) {
      return stripe.webhooks
        .constructEventAsync(body, signature, keys.webhookSecret, undefined, undefined, now.getTime())
        .then(eventOf, () => 'forged' as const);
    },
  };
}
