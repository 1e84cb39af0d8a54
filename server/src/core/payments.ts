import type { IncomingHttpHeaders } from 'node:http';
import { API } from '@resident/domain/core/endpoint';
import type { Session } from '@resident/domain/features/rent/payment-rules';

export const webhookPath = `${API}/payments/webhook`;

export interface NewSession {
  /** Ours. Asking again with the same one gives the same page. */
  attemptId: string;
  chargeId: string;
  amountCents: number;
  currency: string;
  /** What the page says is being paid. */
  title: string;
  returnUrl: string;
  expiresAt: Date;
}

/** Only says that something has happened to a page, or to the payment made on it. */
export interface PaymentEvent {
  id: string;
  type: string;
  sessionId: string | null;
  paymentId: string | null;
}

/** A service that takes payments on its own pages. Every call may throw, and none may run in a transaction. */
export interface PaymentProvider {
  /** The smallest step in which it takes a currency, in cents. */
  stepOf: (currency: string) => number;
  createSession: (session: NewSession) => Promise<{ sessionId: string; url: string }>;
  lookUp: (sessionId: string) => Promise<Session>;
  /** Makes a page unpayable, unless it is too late, and says how it ended. */
  close: (sessionId: string) => Promise<Session>;
  sessionOfPayment: (paymentId: string) => Promise<string | null>;
  /** Null for an event of no interest. */
  readWebhook: (
    body: Buffer,
    headers: IncomingHttpHeaders,
    now: Date,
  ) => Promise<PaymentEvent | null | 'forged'>;
}
