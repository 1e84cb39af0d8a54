import { generateKeyPairSync } from 'node:crypto';
import { createServer, type Http2ServerRequest } from 'node:http2';
import { text } from 'node:stream/consumers';
import { verifiedClaims } from './jwt';
import { accept, type Answer, listenAsPushService, type PushService } from './service';

type Settings = Record<'APNS_URL' | 'APNS_KEY' | 'APNS_KEY_ID' | 'APNS_TEAM_ID' | 'APNS_TOPIC', string>;

export function apnsRefusal(status: number, reason: string, timestamp?: number): Answer {
  return { status, body: { reason, timestamp } };
}

/** Apple's service over HTTP/2, with the settings that point the product at it. */
export async function startApnsServer(
  clock = (): Date => new Date(),
): Promise<PushService & { settings: Settings }> {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  const account = {
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_TOPIC: 'com.example.resident',
  };
  const issuedAt = new Map<string, number>();

  function checkBearer(bearer: string): Answer | undefined {
    if (!issuedAt.has(bearer)) {
      const { alg, kid, iss, iat } = verifiedClaims(bearer, publicKey) ?? {};
      if (alg !== 'ES256' || kid !== account.APNS_KEY_ID || iss !== account.APNS_TEAM_ID)
        return apnsRefusal(403, 'InvalidProviderToken');
      issuedAt.set(bearer, Number(iat));
    }
    const age = +clock() / 1000 - (issuedAt.get(bearer) ?? 0);
    if (!(age > -60 && age < 3600)) return apnsRefusal(403, 'ExpiredProviderToken');
    service.credentials.add(bearer);
    return undefined;
  }

  function answer({ method, url, headers }: Http2ServerRequest, body: string): Answer {
    const token = /^\/3\/device\/([\da-f]{64,})$/i.exec(url)?.[1];
    const collapseId = String(headers['apns-collapse-id']);
    const unauthorised = checkBearer(headers.authorization?.replace(/^bearer /, '') ?? '');
    if (unauthorised) return unauthorised;
    if (method !== 'POST') return apnsRefusal(405, 'MethodNotAllowed');
    if (!token) return apnsRefusal(400, 'BadDeviceToken');
    if (headers['apns-topic'] !== account.APNS_TOPIC) return apnsRefusal(400, 'DeviceTokenNotForTopic');
    if (headers['apns-push-type'] !== 'alert') return apnsRefusal(400, 'InvalidPushType');
    if (Buffer.byteLength(collapseId) > 64) return apnsRefusal(400, 'BadCollapseId');
    if (Buffer.byteLength(body) > 4096) return apnsRefusal(413, 'PayloadTooLarge');
    const message = JSON.parse(body) as Record<string, unknown>;
    return accept(service, { token, collapseId, headers, message }, { status: 200 });
  }

  const service = await listenAsPushService(
    createServer((request, response) => {
      text(request).then(
        (body) => {
          const { status, body: refusal } = answer(request, body);
          response.writeHead(status).end(refusal ? JSON.stringify(refusal) : '');
        },
        () => request.destroy(),
      );
    }),
  );
  const APNS_KEY = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return Object.assign(service, { settings: { ...account, APNS_KEY, APNS_URL: service.url } });
}
