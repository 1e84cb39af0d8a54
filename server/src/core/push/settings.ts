import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';
import { isLoopback } from '../http/origin';
import { setting } from '../setting';
import { apnsTransport } from './apns';
import { fcmTransport, type ServiceAccount, serviceAccount } from './fcm';
import type { PushSender } from './sender';
import { publicKeyOf, webPushTransport } from './web';

function holds(check: (value: string) => unknown): (value: string) => boolean {
  return (value) => {
    try {
      return Boolean(check(value));
    } catch {
      return false;
    }
  };
}

// Many ways of setting a variable cannot hold a line break.
const withLineBreaks = (key: string): string => key.replaceAll('\\n', '\n');
const readAccount = (json: string): ServiceAccount => serviceAccount.parse(JSON.parse(json));

const address = setting(
  'an https address with no path',
  holds((value) => {
    const { origin, protocol, hostname } = new URL(value);
    return value === origin && (protocol === 'https:' || isLoopback(hostname));
  }),
);
const appleId = setting('10 letters and digits', (value) => /^[A-Z\d]{10}$/.test(value)).optional();

export const pushSettings = z.object({
  APNS_KEY: setting(
    "the text of Apple's .p8 key file",
    holds((key) => createPrivateKey(withLineBreaks(key)).asymmetricKeyDetails?.namedCurve === 'prime256v1'),
  )
    .optional()
    .describe("Turns on push to iPhones: the text of Apple's `.p8` key file"),
  APNS_KEY_ID: appleId.describe("That key's id"),
  APNS_TEAM_ID: appleId.describe("Your Apple developer team's id"),
  APNS_TOPIC: setting("the app's bundle id", (value) => /^[\w.-]+$/.test(value))
    .optional()
    .describe("The iOS app's bundle id"),
  APNS_URL: address
    .default('https://api.push.apple.com')
    .describe('For development builds, `https://api.sandbox.push.apple.com`'),
  FCM_SERVICE_ACCOUNT: setting(
    "the text of the service account's JSON key file",
    holds((json) => createPrivateKey(readAccount(json).private_key).asymmetricKeyType === 'rsa'),
  )
    .optional()
    .describe("Turns on push to Android: the text of a Firebase service account's JSON key file"),
  FCM_URL: address
    .default('https://fcm.googleapis.com')
    .describe('Where Firebase Cloud Messaging is reached'),
  WEB_PUSH_PRIVATE_KEY: setting(
    'the private key from `npx web-push generate-vapid-keys`',
    holds((key) => /^[\w-]{43}$/.test(key) && publicKeyOf(key)),
  )
    .optional()
    .describe('Turns on push to browsers: the private key from `npx web-push generate-vapid-keys`'),
  WEB_PUSH_CONTACT: setting('like mailto:office@example.com', (value) => /^mailto:\S+@\S+$/.test(value))
    .optional()
    .describe("A `mailto:` address at which browsers' push services can reach you"),
});

/** Each platform is on once its settings are given. */
export function pushSenderFor(settings: z.infer<typeof pushSettings>, clock: () => Date): PushSender {
  const {
    APNS_KEY: key,
    APNS_KEY_ID: keyId = '',
    APNS_TEAM_ID: teamId = '',
    APNS_TOPIC: topic = '',
  } = settings;
  const {
    FCM_SERVICE_ACCOUNT: account,
    WEB_PUSH_PRIVATE_KEY: privateKey,
    WEB_PUSH_CONTACT: contact = '',
  } = settings;
  return {
    transports: {
      ...(key && {
        ios: apnsTransport({ url: settings.APNS_URL, key: withLineBreaks(key), keyId, teamId, topic }, clock),
      }),
      ...(account && { android: fcmTransport(settings.FCM_URL, readAccount(account), clock) }),
      ...(privateKey && { web: webPushTransport({ privateKey, contact }, clock) }),
    },
    webPushKey: privateKey && publicKeyOf(privateKey),
  };
}
