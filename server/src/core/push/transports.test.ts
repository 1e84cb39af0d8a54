import { createECDH, generateKeyPairSync } from 'node:crypto';
import { HOUR, MINUTE } from '@resident/domain/core/calendar';
import { afterAll, describe, expect, test } from 'vitest';
import { apnsRefusal, startApnsServer } from '../../testing/push/apns-server';
import { fcmRefusal, startFcmServer } from '../../testing/push/fcm-server';
import type { Answer } from '../../testing/push/service';
import { startWebPushServer } from '../../testing/push/web-push-server';
import type { Push } from './sender';
import { pushSenderFor, pushSettings } from './settings';
import { publicKeyOf, webPushTransport } from './web';

let offset = 0;
const clock = () => new Date(Date.now() + offset);
const newWebKey = () => {
  const pair = createECDH('prime256v1');
  pair.generateKeys();
  return Buffer.from(pair.getPrivateKey('hex').padStart(64, '0'), 'hex').toString('base64url');
};

const account = { privateKey: newWebKey(), contact: 'mailto:office@example.com' };
const [apns, fcm, web] = await Promise.all([
  startApnsServer(clock),
  startFcmServer(clock),
  startWebPushServer(publicKeyOf(account.privateKey)),
]);
afterAll(() => Promise.all([apns, fcm, web].map((service) => service.close())));

const transportsFor = (settings: object) => pushSenderFor(pushSettings.parse(settings), clock).transports;
const isLocal = (address: string) => address.startsWith(`${web.url}/`);
const transports = {
  ...transportsFor({ ...apns.settings, ...fcm.settings }),
  web: webPushTransport(account, clock, isLocal),
};
const services = { ios: apns, android: fcm, web };
const devices = {
  ios: { token: 'ab'.repeat(32) },
  android: { token: 'android:token' },
  web: web.subscribe(),
};
const payload = {
  type: 'package',
  id: 'p1',
  title: 'Package arrived',
  body: 'Shelf C',
  path: '/m/1/packages/p1',
};

type Platform = keyof typeof services;

function pushTo(platform: Platform, change: Partial<Push> = {}): Push {
  return {
    to: 'maya@example.com',
    keys: null,
    ...devices[platform],
    payload,
    urgent: false,
    collapseId: 'n7',
    ...change,
  };
}

const send = (platform: Platform, change?: Partial<Push>) => transports[platform]?.(pushTo(platform, change));

describe.each(['ios', 'android', 'web'] as const)('%s', (platform) => {
  const service = services[platform];
  const carried = () => {
    const { message } = service.received.at(-1) ?? {};
    return (message?.data ?? message) as typeof payload;
  };

  test('delivers the payload under its collapse id, with one credential for a whole batch', async () => {
    const outcomes = await Promise.all(Array.from({ length: 20 }, async () => send(platform)));
    expect(outcomes).toEqual(Array(20).fill({ result: 'sent' }));
    expect(carried()).toMatchObject(payload);
    expect(service.received.at(-1)?.collapseId).toBe('n7');
    expect(service.credentials.size).toBe(1);
    expect(JSON.stringify(service.received)).not.toContain('maya@example.com');
  });

  test.each(['🏠', '\u0001', '"'])('cuts a long text of %j to fit', async (letter) => {
    const long = letter.repeat(5000);
    expect(await send(platform, { payload: { ...payload, title: long, body: long } })).toEqual({
      result: 'sent',
    });
    expect(carried().body).toMatch(new RegExp(`^(${letter}){20,}…$`, 'u'));
    expect(carried().path).toBe(payload.path);
  });

  test('fails while the service is down, and works again once it is back', async () => {
    await service.close();
    await expect(send(platform)).rejects.toThrow();
    await service.resume();
    expect(await send(platform)).toEqual({ result: 'sent' });
  });
});

test('an urgent push says so in each protocol', async () => {
  for (const platform of ['ios', 'android', 'web'] as const) await send(platform, { urgent: true });
  expect(apns.received.at(-1)?.message).toMatchObject({ aps: { 'interruption-level': 'time-sensitive' } });
  expect(fcm.received.at(-1)?.message).toMatchObject({ android: { notification: { channel_id: 'urgent' } } });
  expect(web.received.at(-1)?.headers).toMatchObject({ urgency: 'high' });
});

test.each<[Platform, Answer, object]>([
  ['ios', apnsRefusal(410, 'Unregistered', 1000), { result: 'gone', since: new Date(1000) }],
  ['ios', apnsRefusal(410, 'ExpiredToken', 1000), { result: 'gone' }],
  ['ios', apnsRefusal(400, 'BadDeviceToken'), { result: 'refused' }],
  ['ios', apnsRefusal(403, 'Forbidden'), { result: 'refused' }],
  ['ios', apnsRefusal(429, 'TooManyRequests'), { result: 'retry', afterMs: MINUTE }],
  ['ios', apnsRefusal(503, 'ServiceUnavailable'), { result: 'retry', afterMs: 15 * MINUTE }],
  ['android', fcmRefusal(404, 'UNREGISTERED'), { result: 'gone' }],
  ['android', fcmRefusal(404), { result: 'refused' }],
  ['android', fcmRefusal(400, 'INVALID_ARGUMENT'), { result: 'refused' }],
  ['android', fcmRefusal(403, 'SENDER_ID_MISMATCH'), { result: 'refused' }],
  [
    'android',
    fcmRefusal(429, 'QUOTA_EXCEEDED', { 'retry-after': '5' }),
    { result: 'retry', afterMs: MINUTE },
  ],
  [
    'android',
    fcmRefusal(503, 'UNAVAILABLE', { 'retry-after': '120' }),
    { result: 'retry', afterMs: 2 * MINUTE },
  ],
  ['web', { status: 404 }, { result: 'gone' }],
  ['web', { status: 410 }, { result: 'gone' }],
  ['web', { status: 413 }, { result: 'refused' }],
  ['web', { status: 307, headers: { location: devices.web.token } }, { result: 'refused' }],
  ['web', { status: 429, headers: { 'retry-after': '30' } }, { result: 'retry', afterMs: 30_000 }],
  ['web', { status: 502 }, { result: 'retry', afterMs: 0 }],
])('%s answers %j', async (platform, answer, outcome) => {
  services[platform].script.set(devices[platform].token, [answer]);
  expect(await send(platform)).toMatchObject(outcome);
});

test.each<[Platform, Answer]>([
  ['ios', apnsRefusal(403, 'ExpiredProviderToken')],
  ['android', fcmRefusal(401)],
])('%s gets a new credential when told to, and before the old one expires', async (platform, expired) => {
  const { script, credentials } = services[platform];
  await send(platform);
  const before = credentials.size;
  script.set(devices[platform].token, [expired]);
  expect(await send(platform)).toMatchObject({ result: 'retry' });
  expect(await send(platform)).toEqual({ result: 'sent' });
  offset += HOUR;
  expect(await send(platform)).toEqual({ result: 'sent' });
  expect(credentials.size).toBe(before + 2);
});

test("each service refuses someone else's key", async () => {
  const pem = { type: 'pkcs8', format: 'pem' } as const;
  const { ios, android } = transportsFor({
    ...apns.settings,
    APNS_KEY: generateKeyPairSync('ec', { namedCurve: 'prime256v1' }).privateKey.export(pem),
    FCM_URL: fcm.url,
    FCM_SERVICE_ACCOUNT: JSON.stringify({
      ...(JSON.parse(fcm.settings.FCM_SERVICE_ACCOUNT) as object),
      private_key: generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export(pem),
    }),
  });
  expect(await ios?.(pushTo('ios'))).toEqual({ result: 'refused', reason: 'InvalidProviderToken' });
  await expect(android?.(pushTo('android'))).rejects.toThrow('invalid_grant');
  const stranger = webPushTransport({ ...account, privateKey: newWebKey() }, clock, isLocal);
  expect(await stranger(pushTo('web'))).toMatchObject({ result: 'refused' });
});

test('Web Push sends nothing to a host that is not allowed, or with keys that cannot work', async () => {
  const before = web.received.length;
  expect(await webPushTransport(account, clock)(pushTo('web'))).toEqual({ result: 'gone' });
  const keys = { ...devices.web.keys, p256dh: `B${'A'.repeat(86)}` };
  expect(await send('web', { keys })).toEqual({ result: 'gone' });
  expect(web.received).toHaveLength(before);
});

test('a platform is off until it is set up, and a bad key is refused at the start', () => {
  expect(transportsFor({})).toEqual({});
  const oneLine = apns.settings.APNS_KEY.replaceAll('\n', '\\n');
  expect(Object.keys(transportsFor({ ...apns.settings, APNS_KEY: oneLine }))).toEqual(['ios']);
  for (const name of [
    'APNS_KEY',
    'APNS_URL',
    'FCM_SERVICE_ACCOUNT',
    'WEB_PUSH_PRIVATE_KEY',
    'WEB_PUSH_CONTACT',
  ])
    expect(pushSettings.safeParse({ [name]: 'nonsense' }).error?.issues).toMatchObject([{ path: [name] }]);
});
