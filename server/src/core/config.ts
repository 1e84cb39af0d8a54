import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { resolve } from 'node:path';
import { email } from '@resident/domain/core/fields';
import * as z from 'zod';
import { isLoopback } from './http/origin';
import { OperatorError } from './operator-error';
import { phoneSettings } from './phone-settings';
import { pushSettings } from './push/settings';
import { setting } from './setting';

function hasScheme(value: string, ...schemes: string[]): boolean {
  return URL.canParse(value) && schemes.some((scheme) => value.startsWith(`${scheme}://`));
}

function isPublicUrl(value: string): boolean {
  if (!hasScheme(value, 'http', 'https')) return false;
  const { href, origin, protocol, hostname } = new URL(value);
  return href === `${origin}/` && (protocol === 'https:' || isLoopback(hostname));
}

function isSender(value: string): boolean {
  return email.safeParse(/^[^<>]*<(.+)>$/.exec(value)?.[1] ?? value).success;
}

function isProxy(entry: string): boolean {
  if (['loopback', 'linklocal', 'uniquelocal'].includes(entry)) return true;
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(entry) ?? [];
  return isIP(address) !== 0 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
}

const logLevels = ['debug', 'info', 'warn', 'error', 'silent'];

const port = setting(
  'a number from 0 to 65535',
  (value) => /^\d+$/.test(value) && Number(value) <= 65535,
).transform(Number);

// Neither systemd nor Compose expands a ~.
const folder = z.string().transform((path) => resolve(path.replace(/^~(?=\/|$)/, homedir)));

const yesOrNo = z.stringbool('must be yes or no.');

export const serveSettings = z.object({
  DATABASE_URL: setting(
    'like postgres://user:password@host/database, with the password percent-encoded',
    (value) => hasScheme(value.replace('@/', '@socket/'), 'postgres', 'postgresql'),
  ).describe('PostgreSQL. Connect directly: live updates use `LISTEN`, which transaction pooling breaks'),
  DATA_DIR: folder
    .prefault('~/.local/share/resident')
    .describe(
      'Uploaded files, unless they are in S3. The demo keeps its database there too, and has `.data` for its default',
    ),
  ALLOW_MISSING_FILES: yesOrNo
    .prefault('no')
    .describe("`yes` starts even though the file store lacks the database's newest uploads"),
  HOST: z.string().default('127.0.0.1').describe('The address to listen on. In a container, `0.0.0.0`'),
  PORT: port.prefault('3000').describe('`0` takes a free port'),
  PUBLIC_URL: setting('an https address with no path, like https://residents.example.com', isPublicUrl)
    .transform((value) => new URL(value).origin)
    .describe('Where people reach the app, with no path. HTTPS, unless it is on loopback'),
  SECRET: setting(
    'at least 32 random characters (openssl rand -hex 32)',
    (value) => value.length >= 32,
  ).describe('At least 32 random characters. Changing it signs everyone out'),
  SMTP_URL: setting(
    'like smtp://user:password@host:587 or smtps://…, with the user and password percent-encoded',
    (value) => hasScheme(value, 'smtp', 'smtps') && !/%(?![\da-f]{2})/i.test(value),
  ).describe(
    '`smtp://` (STARTTLS, required off loopback) or `smtps://`. Percent-encode the user and password',
  ),
  MAIL_FROM: setting('an address, like "Resident <office@example.com>"', isSender).describe(
    'The sender, with or without a name',
  ),
  TRUST_PROXY: setting("your proxies' addresses or ranges, like 127.0.0.1,10.0.0.0/8", (value) =>
    value.split(',').every((entry) => isProxy(entry.trim())),
  )
    .optional()
    .describe(
      "Your proxies: addresses, ranges, `loopback` or `uniquelocal`, separated by commas. Without it everyone behind the proxy shares one address's sign-in limits",
    ),
  LOG_LEVEL: setting(`one of ${logLevels.join(', ')}`, (value) => logLevels.includes(value))
    .default('info')
    .describe(`One of ${logLevels.join(', ')}`),
  RUN_JOBS: yesOrNo.prefault('yes').describe('`no` leaves deliveries and other jobs to `resident worker`'),
  METRICS_PORT: port.optional().describe('Serves `/metrics` and the health checks on a port of their own'),
  METRICS_HOST: z
    .string()
    .default('127.0.0.1')
    .describe('The address for that port. It asks for no password'),

  ...pushSettings.shape,
  ...phoneSettings.shape,

  S3_URL: setting("a bucket's address, like https://bucket.s3.eu-west-1.amazonaws.com", (value) =>
    hasScheme(value, 'http', 'https'),
  )
    .transform((value) => value.replace(/\/$/, ''))
    .optional()
    .describe("Keeps files in S3-compatible storage: a private bucket's address, which may end in a folder"),
  S3_REGION: z.string().default('us-east-1').describe("The bucket's region"),
  S3_ACCESS_KEY_ID: z.string().optional().describe('A key that may put, get and delete objects'),
  S3_SECRET_ACCESS_KEY: z.string().optional().describe("That key's secret"),

  STRIPE_SECRET_KEY: setting('a secret or restricted key, like sk_live_…', (value) =>
    /^[sr]k_\w+$/.test(value),
  )
    .optional()
    .describe('Turns on paying online. See [Rent](features/rent.md#setting-up-stripe)'),
  STRIPE_WEBHOOK_SECRET: setting("the endpoint's signing secret, like whsec_…", (value) =>
    /^whsec_\S+$/.test(value),
  )
    .optional()
    .describe('The signing secret of the endpoint `/api/v1/payments/webhook`'),
  STRIPE_API_URL: setting('an https address with no path', isPublicUrl)
    .default('https://api.stripe.com')
    .describe('Change it only for a proxy or a local stand-in'),
});
export type ServeSettings = z.output<typeof serveSettings>;

export const demoSettings = serveSettings
  .pick({ DATABASE_URL: true, DATA_DIR: true, PORT: true, LOG_LEVEL: true })
  .partial({ DATABASE_URL: true })
  // People delete it to start afresh, so it must never be a real portfolio's too.
  .extend({ DATA_DIR: folder.prefault('.data') });

export const commandSettings = serveSettings.pick({ DATABASE_URL: true, DATA_DIR: true, LOG_LEVEL: true });

/** Each of these is set whole or not at all. */
const groups: (keyof ServeSettings)[][] = [
  ['APNS_KEY', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'],
  ['ANDROID_APP_ID', 'ANDROID_CERT_SHA256'],
  ['WEB_PUSH_PRIVATE_KEY', 'WEB_PUSH_CONTACT'],
  ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET'],
];

function missingFromGroups(given: string[]): string[] {
  return groups.flatMap((group) => {
    const present = group.find((name) => given.includes(name));
    const missing = group.filter((name) => !given.includes(name));
    return present ? missing.map((name) => `${name} is not set. It goes with ${present}.`) : [];
  });
}

/** Reports every problem at once. Spaces and line ends around a value are dropped, and a blank one is not set. */
export function readSettings<Definition extends z.ZodObject>(
  definition: Definition,
  env = process.env,
): z.output<Definition> {
  const given = Object.keys(definition.shape).filter((name) => env[name]?.trim());
  const { data, error } = definition.safeParse(
    Object.fromEntries(given.map((name) => [name, env[name]?.trim()])),
  );
  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => `${path.join()} ${message}`),
    ...missingFromGroups(given),
  ];
  if (data && problems.length === 0) return data;
  throw new OperatorError(problems.join('\n'));
}
