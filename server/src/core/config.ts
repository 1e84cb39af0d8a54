import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { email } from '@resident/domain/core/fields';
import * as z from 'zod';
import { isLoopback } from './http/origin';
import { OperatorError } from './operator-error';

/** A setting with one message for every way in which it can be wrong. The value is never repeated. */
function setting(expected: string, isValid: (value: string) => boolean): z.ZodString {
  return z.string(`is not set. It must be ${expected}.`).refine(isValid, `must be ${expected}.`);
}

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

export const serveSettings = z.object({
  DATABASE_URL: setting('like postgres://user:password@host/database', (value) =>
    hasScheme(value.replace('@/', '@socket/'), 'postgres', 'postgresql'),
  ),
  DATA_DIR: z
    .string()
    .default('.data')
    .transform((folder) => resolve(folder)),
  HOST: z.string().default('127.0.0.1'),
  PORT: setting('a number from 0 to 65535', (value) => /^\d+$/.test(value) && Number(value) <= 65535)
    .transform(Number)
    .default(3000),
  PUBLIC_URL: setting(
    'an https address with no path, like https://residents.example.com',
    isPublicUrl,
  ).transform((value) => new URL(value).origin),
  SECRET: setting('at least 32 random characters (openssl rand -hex 32)', (value) => value.length >= 32),
  SMTP_URL: setting(
    'like smtp://user:password@host:587, or smtps://…',
    (value) => hasScheme(value, 'smtp', 'smtps') && !/%(?![\da-f]{2})/i.test(value),
  ),
  MAIL_FROM: setting('an address, like "Resident <office@example.com>"', isSender),
  TRUST_PROXY: setting("your proxies' addresses or ranges, like 127.0.0.1,10.0.0.0/8", (value) =>
    value.split(',').every((entry) => isProxy(entry.trim())),
  ).optional(),
  LOG_LEVEL: setting(`one of ${logLevels.join(', ')}`, (value) => logLevels.includes(value)).default('info'),
});

export const demoSettings = serveSettings
  .pick({ DATABASE_URL: true, DATA_DIR: true, PORT: true, LOG_LEVEL: true })
  .partial({ DATABASE_URL: true });

export const commandSettings = serveSettings.pick({ DATABASE_URL: true, DATA_DIR: true, LOG_LEVEL: true });

/** Reports every problem at once. A blank variable counts as not set. */
export function readSettings<Settings>(definition: z.ZodType<Settings>, env = process.env): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const result = definition.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'),
  );
}
