import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import type Stripe from 'stripe';

type Session = Pick<
  Stripe.Checkout.Session,
  'id' | 'object' | 'status' | 'payment_status' | 'url' | 'expires_at' | 'client_reference_id' | 'success_url'
> & {
  amount_total: number;
  currency: string;
  payment_intent: string | null;
  customer_details: { name: string } | null;
};
type Payment = Pick<
  Stripe.PaymentIntent,
  'id' | 'object' | 'status' | 'amount' | 'amount_received' | 'currency' | 'created'
> & {
  latest_charge: {
    id: string;
    object: 'charge';
    payment_intent: string;
    payment_method_details: { type: string };
  };
};
type Refund = Pick<Stripe.Refund, 'id' | 'object' | 'amount' | 'status' | 'payment_intent'>;
type Dispute = Pick<Stripe.Dispute, 'id' | 'object' | 'amount' | 'status' | 'payment_intent'>;

export type StripeEvent = Pick<Stripe.Event, 'id' | 'object' | 'type' | 'created'> & {
  data: { object: object };
};

export function stripeId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

/** What a Stripe account holds, and what payers, banks and the dashboard do to it. Each act gives its event. */
export class StripeAccount {
  readonly sessions = new Map<string, Session>();
  readonly payments = new Map<string, Payment>();
  readonly refunds: Refund[] = [];
  readonly disputes: Dispute[] = [];
  /** Every event so far. None is sent unless a test delivers it. */
  readonly events: StripeEvent[] = [];

  constructor(readonly clock: () => Date) {}

  seconds(): number {
    return Math.floor(this.clock().getTime() / 1000);
  }

  /** By its id or its page's address. */
  session(idOrUrl: string): Session {
    const session = this.sessions.get(idOrUrl.slice(idOrUrl.lastIndexOf('/') + 1));
    assert(session, `No such session: ${idOrUrl}`);
    if (session.status === 'open' && session.expires_at <= this.seconds()) this.#expire(session);
    return session;
  }

  paymentOf(page: string): Payment | undefined {
    return this.payments.get(this.session(page).payment_intent ?? '');
  }

  expire(page: string): StripeEvent {
    const session = this.session(page);
    assert.equal(session.status, 'open');
    return this.#expire(session);
  }

  /** `inFlight` completes a page that has just been closed, which Stripe promises not to do. */
  pay(
    page: string,
    {
      inFlight = false,
      name = '',
      ...changes
    }: Partial<Payment> & { inFlight?: boolean; name?: string } = {},
  ): StripeEvent {
    const payment = Object.assign(this.#submit(page, 'card', inFlight), changes);
    this.session(page).customer_details = name ? { name } : null;
    return this.#succeed(page, payment, 'checkout.session.completed');
  }

  debit(page: string): StripeEvent {
    this.#submit(page, 'us_bank_account', false);
    return this.#emit('checkout.session.completed', this.session(page));
  }

  clear(page: string): StripeEvent {
    return this.#succeed(page, this.#payment(page, 'processing'), 'checkout.session.async_payment_succeeded');
  }

  bounce(page: string): StripeEvent {
    this.#payment(page, 'processing').status = 'requires_payment_method';
    return this.#emit('checkout.session.async_payment_failed', this.session(page));
  }

  refund(page: string, amount: number): StripeEvent {
    const { id, latest_charge } = this.#payment(page, 'succeeded');
    this.refunds.push({
      id: stripeId('re'),
      object: 'refund',
      amount,
      status: 'pending',
      payment_intent: id,
    });
    return this.#emit('charge.refunded', latest_charge);
  }

  failRefund(page: string): StripeEvent {
    const { id } = this.#payment(page, 'succeeded');
    const refund = this.refunds.findLast((each) => each.payment_intent === id && each.status === 'pending');
    assert(refund);
    return this.#emit('refund.failed', Object.assign(refund, { status: 'failed' }));
  }

  /** Opens the payment's dispute, or moves it on. */
  dispute(page: string, status: Dispute['status'] = 'needs_response'): StripeEvent {
    const { id, amount } = this.#payment(page, 'succeeded');
    const earlier = this.disputes.find((each) => each.payment_intent === id);
    if (earlier) return this.#emit('charge.dispute.closed', Object.assign(earlier, { status }));
    const dispute: Dispute = { id: stripeId('du'), object: 'dispute', amount, status, payment_intent: id };
    this.disputes.push(dispute);
    return this.#emit('charge.dispute.created', dispute);
  }

  #payment(page: string, status: Payment['status']): Payment {
    const payment = this.paymentOf(page);
    assert(payment?.status === status, `The payment is not ${status}`);
    return payment;
  }

  #expire(session: Session): StripeEvent {
    return this.#emit('checkout.session.expired', Object.assign(session, { status: 'expired', url: null }));
  }

  #submit(page: string, type: string, inFlight: boolean): Payment {
    const session = this.session(page);
    assert.equal(session.status, inFlight ? 'expired' : 'open');
    const id = stripeId('pi');
    const payment: Payment = {
      id,
      object: 'payment_intent',
      status: 'processing',
      amount: session.amount_total,
      amount_received: 0,
      currency: session.currency,
      created: this.seconds(),
      latest_charge: {
        id: stripeId('ch'),
        object: 'charge',
        payment_intent: id,
        payment_method_details: { type },
      },
    };
    this.payments.set(id, payment);
    Object.assign(session, { status: 'complete', url: null, payment_intent: id });
    return payment;
  }

  #succeed(page: string, payment: Payment, type: StripeEvent['type']): StripeEvent {
    Object.assign(payment, { status: 'succeeded', amount_received: payment.amount });
    return this.#emit(type, Object.assign(this.session(page), { payment_status: 'paid' }));
  }

  #emit(type: StripeEvent['type'], object: object): StripeEvent {
    const data = { object: structuredClone(object) };
    const event: StripeEvent = { id: stripeId('evt'), object: 'event', type, created: this.seconds(), data };
    this.events.push(event);
    return event;
  }
}
