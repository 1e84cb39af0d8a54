import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import Stripe from 'stripe';
import { webhookPath } from '../core/payments';
import { StripeAccount, type StripeEvent, stripeId } from './stripe-account';

type Answer = [status: number, body: object];

/** A local server that speaks the part of Stripe's API that we use, and keeps its state. */
export interface LocalStripe {
  account: StripeAccount;
  /** For `stripeProvider`, or the three STRIPE_ settings. */
  settings: { secretKey: string; webhookSecret: string; apiUrl: string };
  /** While true, every call gets a 500. */
  down: boolean;
  /** Runs between making an answer and sending it, so that a test can hold one back. */
  beforeAnswer?: (call: string) => unknown;
  /** Sends an event, signed as of now, to the server at `url`. */
  deliver: (url: string, event: StripeEvent) => Promise<Response>;
  close: () => void;
}

const price = 'line_items[0][price_data]';
const knownParameters: `${keyof Stripe.Checkout.SessionCreateParams}${string}`[] = [
  'mode',
  'client_reference_id',
  'expires_at',
  'success_url',
  'cancel_url',
  'adaptive_pricing[enabled]',
  'line_items[0][quantity]',
  `${price}[currency]`,
  `${price}[unit_amount]`,
  `${price}[product_data][name]`,
  'payment_intent_data[description]',
  'payment_intent_data[metadata][chargeId]',
];

function refusal(status: number, message: string, code?: string): Answer {
  return [status, { error: { type: status < 500 ? 'invalid_request_error' : 'api_error', message, code } }];
}

function create(account: StripeAccount, form: URLSearchParams): Answer {
  const unknown = [...form.keys()].find((name) => !knownParameters.some((known) => known === name));
  if (unknown) return refusal(400, `Received unknown parameter: ${unknown}`, 'parameter_unknown');
  const [amount, expiresAt] = [Number(form.get(`${price}[unit_amount]`)), Number(form.get('expires_at'))];
  if (!Number.isInteger(amount) || amount < 50) return refusal(400, 'Amount too small', 'amount_too_small');
  if (/^(bhd|jod|kwd|omr|tnd)$/.test(form.get(`${price}[currency]`) ?? '') && amount % 10 !== 0)
    return refusal(400, 'The last digit of the amount must be 0');
  const minutes = (expiresAt - account.seconds()) / 60;
  if (!(minutes >= 30 && minutes <= 24 * 60)) return refusal(400, 'expires_at is out of range');

  const id = stripeId('cs_test');
  account.sessions.set(id, {
    id,
    object: 'checkout.session',
    status: 'open',
    payment_status: 'unpaid',
    url: `https://checkout.stripe.invalid/c/pay/${id}`,
    amount_total: amount,
    currency: form.get(`${price}[currency]`) ?? '',
    expires_at: expiresAt,
    client_reference_id: form.get('client_reference_id'),
    success_url: form.get('success_url'),
    payment_intent: null,
    customer_details: null,
  });
  return [200, account.session(id)];
}

function route(account: StripeAccount, call: string, form: URLSearchParams): Answer {
  const list = (all: { payment_intent: unknown }[]): Answer => [
    200,
    {
      object: 'list',
      has_more: false,
      data: all.filter((each) => each.payment_intent === form.get('payment_intent')),
    },
  ];
  if (call === 'POST /v1/checkout/sessions') return create(account, form);
  if (call === 'GET /v1/checkout/sessions') return list([...account.sessions.values()]);
  if (call === 'GET /v1/refunds') return list(account.refunds);
  if (call === 'GET /v1/disputes') return list(account.disputes);

  const [, id = '', expire] = /^\w+ \/v1\/checkout\/sessions\/(\w+)(\/expire)?$/.exec(call) ?? [];
  if (!account.sessions.has(id)) return refusal(404, `No such checkout.session: ${id}`, 'resource_missing');
  const session = account.session(id);
  if (expire && session.status !== 'open') return refusal(400, 'Only open sessions can be expired');
  if (expire) account.expire(id);
  const expanded = form.get('expand[0]') === 'payment_intent.latest_charge' && account.paymentOf(id);
  return [200, expanded ? { ...session, payment_intent: expanded } : session];
}

export async function startStripe(clock = (): Date => new Date()): Promise<LocalStripe> {
  const account = new StripeAccount(clock);
  const keys = { secretKey: 'sk_test_local', webhookSecret: 'whsec_local' };
  const replays = new Map<string, { body: string; answer: Answer }>();

  async function answer(request: IncomingMessage): Promise<[number, string]> {
    const { pathname, search } = new URL(request.url ?? '', 'http://127.0.0.1');
    const [call, body] = [`${request.method ?? ''} ${pathname}`, await text(request)];
    const key = String(request.headers['idempotency-key'] ?? stripeId('key'));
    const first = replays.get(key);

    let made: Answer;
    if (stripe.down) made = refusal(500, 'Something went wrong');
    else if (request.headers.authorization !== `Bearer ${keys.secretKey}`)
      made = refusal(401, 'Invalid API key');
    else if (first)
      made = first.body === body ? first.answer : refusal(400, 'This key was used with other parameters');
    else {
      made = structuredClone(route(account, call, new URLSearchParams(body || search)));
      replays.set(key, { body, answer: made });
    }
    await stripe.beforeAnswer?.(call);
    return [made[0], JSON.stringify(made[1])];
  }

  const server = createServer((request, response) => {
    void answer(request).then(([status, body]) =>
      response
        .writeHead(status, { 'content-type': 'application/json', 'stripe-should-retry': 'false' })
        .end(body),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const stripe: LocalStripe = {
    account,
    settings: { ...keys, apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}` },
    down: false,
    deliver(url, event) {
      const payload = JSON.stringify(event, null, 2);
      const signed = { payload, secret: keys.webhookSecret, timestamp: account.seconds() };
      const signature = Stripe.webhooks.generateTestHeaderString(signed);
      const headers = { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature };
      return fetch(url + webhookPath, { method: 'POST', headers, body: payload });
    },
    close() {
      server.close().closeAllConnections();
    },
  };
  return stripe;
}
