import { createECDH, ECDH } from 'node:crypto';
import { HOUR } from '@resident/domain/core/calendar';
import { isWebPushAddress } from '@resident/domain/core/push';
import { encrypt, getVapidHeaders } from 'web-push';
import type { PushTransport } from './sender';
import { answerWithinMs, fitted, heldForSeconds, retryAfterMs } from './wire';

export interface WebPushAccount {
  /** In base64url. */
  privateKey: string;
  /** A mailto: or https: address at which a push service can reach the operator. */
  contact: string;
}

export function publicKeyOf(privateKey: string): string {
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(privateKey, 'base64url');
  return pair.getPublicKey('base64url');
}

function isPublicKey(key: string): boolean {
  try {
    ECDH.convertKey(key, 'prime256v1', 'base64url');
    return true;
  } catch {
    return false;
  }
}

export function webPushTransport(
  { privateKey, contact }: WebPushAccount,
  clock: () => Date,
  isAllowed = isWebPushAddress,
): PushTransport {
  const publicKey = publicKeyOf(privateKey);
  const signed = new Map<string, string>();
  let signedAt = 0;

  /** One token for each service. It lasts 12 hours, and Apple asks that it be renewed at most hourly. */
  function authorizationFor(origin: string, now: Date): string {
    if (+now - signedAt > 6 * HOUR) {
      signed.clear();
      signedAt = +now;
    }
    const header =
      signed.get(origin) ??
      getVapidHeaders(origin, contact, publicKey, privateKey, 'aes128gcm').Authorization;
    signed.set(origin, header);
    return header;
  }

  return async (push) => {
    const { keys } = push;
    if (!isAllowed(push.token) || !keys || !isPublicKey(keys.p256dh)) return { result: 'gone' };
    const plain = fitted(push.payload, 3993, (fits) => ({ ...fits, tag: push.collapseId }));
    const body = new Uint8Array(encrypt(keys.p256dh, keys.auth, plain, 'aes128gcm').cipherText);
    const now = clock();
    const response = await fetch(push.token, {
      method: 'POST',
      headers: {
        authorization: authorizationFor(new URL(push.token).origin, now),
        'content-type': 'application/octet-stream',
        'content-encoding': 'aes128gcm',
        ttl: String(heldForSeconds),
        urgency: push.urgent ? 'high' : 'normal',
        topic: Buffer.from(push.collapseId).toString('base64url'),
      },
      body,
      // A redirect could lead off the allowed hosts.
      redirect: 'manual',
      signal: AbortSignal.timeout(answerWithinMs),
    });
    await response.body?.cancel();
    const { ok, status } = response;
    if (ok) return { result: 'sent' };
    if (status === 404 || status === 410) return { result: 'gone' };
    const reason = `The browser's push service answered ${status}`;
    if (status !== 429 && status < 500) return { result: 'refused', reason };
    return { result: 'retry', reason, afterMs: retryAfterMs(response, now) };
  };
}
