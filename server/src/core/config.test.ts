import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { demoSettings, readSettings, serveSettings } from './config';

const valid = {
  DATABASE_URL: 'postgres://resident@db/resident',
  PUBLIC_URL: 'https://Residents.example.com/',
  SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://office:p%40ss@mail.example.com:587',
  MAIL_FROM: 'office@example.com',
};

test('by default the server is local and believes no proxy', () => {
  const settings = readSettings(serveSettings, { ...valid, PORT: '', TRUST_PROXY: ' ' });
  expect(settings).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    PUBLIC_URL: 'https://residents.example.com',
  });
  expect(settings.TRUST_PROXY).toBeUndefined();
});

test('a line end that came with a pasted value is dropped', () => {
  expect(readSettings(demoSettings, { PORT: '8080\r', LOG_LEVEL: ' warn\n' })).toMatchObject({
    PORT: 8080,
    LOG_LEVEL: 'warn',
  });
});

test("the demo needs no setting, and ignores serve's", () => {
  expect(Object.keys(readSettings(demoSettings, { SECRET: 'short' }))).toEqual([
    'DATA_DIR',
    'PORT',
    'LOG_LEVEL',
  ]);
});

test("real uploads are kept apart from the demo's, wherever the command is run", () => {
  expect(readSettings(serveSettings, valid).DATA_DIR).toBe(join(homedir(), '.local/share/resident'));
  expect(readSettings(demoSettings, {}).DATA_DIR).toBe(resolve('.data'));
});

test('a wrong setting and a missing one of its group are each reported once, beside other problems', () => {
  const given = {
    ...valid,
    PORT: 'eighty',
    APNS_KEY: '/etc/key.p8',
    APNS_KEY_ID: 'ABCDE12345',
    APNS_TOPIC: 'a.b',
  };
  expect(() => readSettings(serveSettings, given)).toThrow(
    /^PORT must.+\nAPNS_KEY must.+\nAPNS_TEAM_ID is not set\. It goes with APNS_KEY\.$/,
  );
});

test.each([
  ['DATABASE_URL', 'postgresql://resident@/resident?host=/run/postgresql'],
  ['MAIL_FROM', 'Alder House <office@example.com>'],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8,fd00::/64'],
])('%s may be %s', (name, value) => {
  expect(readSettings(serveSettings, { ...valid, [name]: value })[name]).toBe(value);
});

test.each([
  ['DATABASE_URL', 'mysql://db/resident'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['PUBLIC_URL', 'residents.example.com'],
  ['PUBLIC_URL', 'http://residents.example.com'],
  ['PUBLIC_URL', 'https://example.com/residents'],
  ['SMTP_URL', 'smtp://office:100%@mail.example.com'],
  ['MAIL_FROM', 'The office'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['LOG_LEVEL', 'loud'],
])('%s may not be %s', (name, value) => {
  expect(() => readSettings(serveSettings, { ...valid, [name]: value })).toThrow(
    new RegExp(`^${name} must be [^\\n]+$`),
  );
});
