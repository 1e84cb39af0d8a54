import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  hkdfSync,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { startHttpService } from './http-service';
import { verifiedClaims } from './jwt';
import { accept, type PushService } from './service';

interface Subscription {
  keys: { p256dh: string; auth: string };
  decrypt: (body: Buffer) => string;
}

/** A browser's keys, and its side of RFC 8291. */
export function browserSubscription(): Subscription {
  const pair = createECDH('prime256v1');
  const [publicKey, auth] = [pair.generateKeys(), randomBytes(16)];
  const derive = (secret: Buffer, salt: Buffer, info: Buffer | string, bytes: number): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, salt, info, bytes));

  return {
    keys: { p256dh: publicKey.toString('base64url'), auth: auth.toString('base64url') },
    decrypt(body) {
      const [salt, senderKey] = [body.subarray(0, 16), body.subarray(21, 86)];
      const info = Buffer.concat([Buffer.from('WebPush: info\0'), publicKey, senderKey]);
      const secret = derive(pair.computeSecret(senderKey), auth, info, 32);
      const key = derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16);
      const decipher = createDecipheriv(
        'aes-128-gcm',
        key,
        derive(secret, salt, 'Content-Encoding: nonce\0', 12),
      );
      decipher.setAuthTag(body.subarray(-16));
      const padded = Buffer.concat([decipher.update(body.subarray(86, -16)), decipher.final()]);
      return padded.subarray(0, padded.lastIndexOf(2)).toString();
    },
  };
}

function isSignedBy(authorization: string, applicationKey: string, origin: string): boolean {
  const [, token = '', key] = /^vapid t=(\S+), ?k=(\S+)$/.exec(authorization) ?? [];
  const point = Buffer.from(applicationKey, 'base64url');
  const [x, y] = [point.subarray(1, 33).toString('base64url'), point.subarray(33).toString('base64url')];
  const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const { aud, sub, exp } = verifiedClaims(token, publicKey) ?? {};
  const left = Number(exp) - Date.now() / 1000;
  return (
    key === applicationKey &&
    aud === origin &&
    /^(mailto|https):/.test(String(sub)) &&
    left > 0 &&
    left <= 86_400
  );
}

/** A browser maker's push service, which takes pushes only from the holder of `applicationKey`. */
export async function startWebPushServer(
  applicationKey: string,
): Promise<PushService & { subscribe: () => { token: string; keys: Subscription['keys'] } }> {
  const subscriptions = new Map<string, Subscription>();
  const service: PushService = await startHttpService(({ url = '', headers }, body) => {
    const { authorization = '', ttl, topic = '' } = headers;
    const token = service.url + url;
    const subscription = subscriptions.get(token);
    if (!subscription) return { status: 404 };
    if (!isSignedBy(authorization, applicationKey, service.url)) return { status: 403 };
    service.credentials.add(authorization);
    if (!ttl || headers['content-encoding'] !== 'aes128gcm' || !/^[\w-]{0,32}$/.test(String(topic)))
      return { status: 400 };
    if (body.length > 4096) return { status: 413 };
    const message = JSON.parse(subscription.decrypt(body)) as Record<string, unknown>;
    return accept(service, { token, collapseId: String(message.tag), headers, message }, { status: 201 });
  });

  return Object.assign(service, {
    subscribe() {
      const [token, subscription] = [`${service.url}/${randomUUID()}`, browserSubscription()];
      subscriptions.set(token, subscription);
      return { token, keys: subscription.keys };
    },
  });
}
