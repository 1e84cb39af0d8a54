import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { MINUTE } from '@resident/domain/core/calendar';
import { createSigner } from 'fast-jwt';
import * as z from 'zod';
import type { Push, PushOutcome, PushTransport } from './sender';
import { answerWithinMs, fitted, heldForSeconds } from './wire';

export interface ApnsAccount {
  url: string;
  /** The .p8 file's text. */
  key: string;
  keyId: string;
  teamId: string;
  /** The app's bundle id. */
  topic: string;
}

// Apple refuses a token that is renewed within 20 minutes, or is older than 60.
const renewAfter = 40 * MINUTE;
const refusal = z.object({ reason: z.string(), timestamp: z.number().optional() });

function bodyOf({ payload, urgent, collapseId }: Push): string {
  return fitted(payload, 4096, (fits) => ({
    aps: {
      alert: { title: fits.title, body: fits.body },
      sound: 'default',
      'interruption-level': urgent ? 'time-sensitive' : 'active',
    },
    ...fits,
    // The app's messaging library reports arrivals and taps only for pushes that have this key.
    'gcm.message_id': collapseId,
  }));
}

function outcomeOf(status: number, { reason, timestamp }: z.infer<typeof refusal>): PushOutcome {
  if (status === 410)
    return { result: 'gone', since: timestamp === undefined ? undefined : new Date(timestamp) };
  if (status === 429) return { result: 'retry', reason, afterMs: MINUTE };
  if (status >= 500) return { result: 'retry', reason, afterMs: 15 * MINUTE };
  return { result: ['ExpiredProviderToken', 'IdleTimeout'].includes(reason) ? 'retry' : 'refused', reason };
}

export function apnsTransport(
  { url, key, keyId, teamId, topic }: ApnsAccount,
  clock: () => Date,
): PushTransport {
  const sign = createSigner({ key, algorithm: 'ES256', kid: keyId, iss: teamId });
  let bearer: { token: string; madeAt: number } | undefined;
  let session: ClientHttp2Session | undefined;

  async function post(
    headers: OutgoingHttpHeaders,
    body: string,
  ): Promise<{ status: number; answer: string }> {
    // A connection that fails also fails its streams, which report it.
    if (!session || session.closed || session.destroyed) session = connect(url).on('error', () => undefined);
    const used = session;
    used.unref();
    const signal = AbortSignal.timeout(answerWithinMs);
    try {
      const stream = used.request({ ':method': 'POST', ...headers }, { signal }).end(body);
      let status = 0;
      const answer = await text(stream.once('response', (response) => (status = response[':status'] ?? 0)));
      if (status === 0) throw new Error('APNs hung up without an answer');
      return { status, answer };
    } catch (error) {
      // It may have died silently, so the next push opens another.
      used.close();
      throw error;
    }
  }

  return async (push) => {
    const now = +clock();
    const seconds = Math.floor(now / 1000);
    if (!bearer || now - bearer.madeAt > renewAfter) bearer = { token: sign({ iat: seconds }), madeAt: now };
    const used = bearer;
    const headers = {
      ':path': `/3/device/${push.token}`,
      authorization: `bearer ${used.token}`,
      'apns-topic': topic,
      'apns-push-type': 'alert',
      'apns-priority': 10,
      'apns-expiration': seconds + heldForSeconds,
      'apns-collapse-id': push.collapseId,
    };
    const { status, answer } = await post(headers, bodyOf(push));
    if (status === 200) return { result: 'sent' };
    const refused = refusal.parse(JSON.parse(answer));
    if (refused.reason === 'ExpiredProviderToken' && bearer === used) bearer = undefined;
    return outcomeOf(status, refused);
  };
}
