import { MINUTE } from '@resident/domain/core/calendar';
import { androidChannels } from '@resident/domain/core/push';
import { createSigner } from 'fast-jwt';
import * as z from 'zod';
import type { Push, PushTransport } from './sender';
import { answerWithinMs, fitted, heldForSeconds, retryAfterMs } from './wire';

/** What we use of the service account's JSON file. */
export const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccount>;

const grant = z.object({ access_token: z.string(), expires_in: z.number() });
const refusal = z.object({
  error: z.object({
    message: z.string().default(''),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

function bodyOf({ token, payload, urgent, collapseId }: Push): string {
  return fitted(payload, 4096, (fits) => ({
    message: {
      token,
      notification: { title: fits.title, body: fits.body },
      data: fits,
      android: {
        priority: 'high',
        ttl: `${heldForSeconds}s`,
        notification: {
          tag: collapseId,
          channel_id: urgent ? androidChannels.urgent : androidChannels.ordinary,
        },
      },
    },
  }));
}

async function requestGrant(account: ServiceAccount, now: Date): Promise<z.infer<typeof grant>> {
  const iat = Math.floor(+now / 1000);
  const assertion = createSigner({ key: account.private_key, algorithm: 'RS256' })({
    iss: account.client_email,
    aud: account.token_uri,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
    iat,
    exp: iat + 3600,
  });
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(answerWithinMs),
  });
  if (!response.ok) throw new Error(`Google refused the service account: ${await response.text()}`);
  return grant.parse(await response.json());
}

export function fcmTransport(url: string, account: ServiceAccount, clock: () => Date): PushTransport {
  // A whole batch waits for the same grant.
  let access: { token: Promise<string>; renewAt: number } | undefined;

  function renewAccess(now: Date): NonNullable<typeof access> {
    const renewed = {
      renewAt: Infinity,
      token: requestGrant(account, now).then(
        (granted): string => {
          renewed.renewAt = +now + granted.expires_in * 1000 - MINUTE;
          return granted.access_token;
        },
        (error: unknown): never => {
          renewed.renewAt = 0;
          throw error;
        },
      ),
    };
    return renewed;
  }

  return async (push) => {
    const now = clock();
    if (!access || +now >= access.renewAt) access = renewAccess(now);
    const used = access;
    const response = await fetch(`${url}/v1/projects/${account.project_id}/messages:send`, {
      method: 'POST',
      headers: { authorization: `Bearer ${await used.token}`, 'content-type': 'application/json' },
      body: bodyOf(push),
      signal: AbortSignal.timeout(answerWithinMs),
    });
    const [{ status }, answer] = [response, await response.text()];
    if (response.ok) return { result: 'sent' };
    if (status === 401) used.renewAt = 0;
    if (status === 401 || status === 429 || status >= 500) {
      const afterMs = Math.max(retryAfterMs(response, now), status === 429 ? MINUTE : 0);
      return { result: 'retry', reason: `FCM answered ${status}`, afterMs };
    }
    // A 404 alone may only mean that the project's id is wrong.
    const { message, details } = refusal.parse(JSON.parse(answer)).error;
    const gone = details.some(({ errorCode }) => errorCode === 'UNREGISTERED');
    return gone ? { result: 'gone' } : { result: 'refused', reason: message };
  };
}
