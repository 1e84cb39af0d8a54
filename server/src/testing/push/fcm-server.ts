import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import * as z from 'zod';
import { startHttpService } from './http-service';
import { verifiedClaims } from './jwt';
import { accept, type Answer, type PushService } from './service';

const request = z.strictObject({
  message: z.strictObject({
    token: z.string(),
    notification: z.strictObject({ title: z.string(), body: z.string() }),
    data: z.record(z.string().regex(/^(?!from$|message_type$|gcm|google)/), z.string()),
    android: z.strictObject({
      priority: z.enum(['normal', 'high']),
      ttl: z.string().regex(/^\d+s$/),
      notification: z.strictObject({ tag: z.string(), channel_id: z.string() }),
    }),
  }),
});

export function fcmRefusal(status: number, errorCode?: string, headers?: Answer['headers']): Answer {
  const details = errorCode && [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  return { status, headers, body: { error: { code: status, message: errorCode ?? 'Refused', details } } };
}

/** Google's token service and FCM v1, with the settings that point the product at them. */
export async function startFcmServer(
  clock = (): Date => new Date(),
): Promise<PushService & { settings: Record<'FCM_URL' | 'FCM_SERVICE_ACCOUNT', string> }> {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const email = 'push@resident-test.example.com';
  const expiries = new Map<string, number>();

  function grant(form: URLSearchParams): Answer {
    const { alg, iss, aud, scope, exp } = verifiedClaims(form.get('assertion') ?? '', publicKey) ?? {};
    const left = Number(exp) - +clock() / 1000;
    const valid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      alg === 'RS256' &&
      iss === email &&
      aud === `${service.url}/token` &&
      left > 0 &&
      left <= 3600;
    if (!valid) return { status: 400, body: { error: 'invalid_grant' } };
    const token = randomUUID();
    expiries.set(`Bearer ${token}`, +clock() + 3_599_000);
    service.credentials.add(token);
    return { status: 200, body: { access_token: token, expires_in: 3599, token_type: 'Bearer' } };
  }

  function send({ url, headers }: IncomingMessage, body: Buffer): Answer {
    if ((expiries.get(headers.authorization ?? '') ?? 0) < +clock()) return fcmRefusal(401);
    if (url !== '/v1/projects/resident-test/messages:send') return fcmRefusal(404);
    const message = request.safeParse(JSON.parse(body.toString())).data?.message;
    if (!message || body.length > 4096) return fcmRefusal(400, 'INVALID_ARGUMENT');
    const push = { token: message.token, collapseId: message.android.notification.tag, headers, message };
    return accept(service, push, { status: 200, body: { name: 'projects/resident-test/messages/1' } });
  }

  const service = await startHttpService((incoming, body) =>
    incoming.url === '/token' ? grant(new URLSearchParams(body.toString())) : send(incoming, body),
  );
  const account = {
    type: 'service_account',
    project_id: 'resident-test',
    client_email: email,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${service.url}/token`,
  };
  return Object.assign(service, {
    settings: { FCM_URL: service.url, FCM_SERVICE_ACCOUNT: JSON.stringify(account) },
  });
}
