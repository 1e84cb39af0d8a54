import { accountsApi } from '@resident/domain/features/accounts/contract';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { cleanUpCommands, resident, signInAt } from '../testing/command';
import { startMailServer } from '../testing/mail-server';
import { rowsOf, serveSettings } from '../testing/serving';

vi.setConfig({ testTimeout: 180_000 });
afterEach(cleanUpCommands);

const cluster = process.env.TEST_CLUSTER_URL;

test('serve names every missing or wrong setting at once', async () => {
  const { code, stderr } = await resident(['serve'], { PORT: 'eighty', SECRET: 'hunter2' }).ended;
  expect(code).toBe(1);
  expect(stderr.match(/^\w+/gm)).toEqual([
    'DATABASE_URL',
    'PORT',
    'PUBLIC_URL',
    'SECRET',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
  expect(stderr).not.toContain('hunter2');
});

test('admin add refuses what is not an address', async () => {
  expect(await resident(['admin', 'add', 'dana']).ended).toMatchObject({
    code: 1,
    stderr: '"dana" is not an email address.\n',
  });
});

describe.runIf(cluster)('on PostgreSQL', () => {
  test('the first admin signs in by mail to an empty portfolio, with nothing of the demo', async () => {
    const settings = await serveSettings();
    const mail = await startMailServer(Number(new URL(settings.SMTP_URL).port));
    onTestFinished(mail.close);
    const { DATABASE_URL } = settings;
    expect((await resident(['admin', 'add', ' Dana@Example.com'], { DATABASE_URL }).ended).code).toBe(0);

    const server = resident(['serve'], settings);
    const url = await server.ready();
    const dana = await signInAt(url, 'dana@example.com', async () => mail.received[0].mail.text);
    expect(mail.received[0].recipients).toEqual(['dana@example.com']);
    expect(await dana.call(accountsApi.me)).toMatchObject({ isAdmin: true, memberships: [] });
    expect(await dana.call(accountsApi.signInOptions)).toEqual({ sampleAccounts: [] });
    expect((await fetch(`${url}/local/outbox`)).status).toBe(404);
    expect(await rowsOf(settings, 'select email from users')).toEqual([{ email: 'dana@example.com' }]);

    const { code, stdout, stderr } = await server.stop();
    expect(code).toBe(0);
    expect(stdout + stderr).not.toContain('sign-in code');
  });

  test('two demos that start together make one sample, and the real commands refuse it', async () => {
    const settings = await serveSettings();
    const { DATABASE_URL } = settings;
    await Promise.all([1, 2].map(() => resident(['demo'], { DATABASE_URL }).ready()));
    expect(await rowsOf(settings, 'select count(*)::int from units')).toEqual([{ count: 224 }]);

    for (const args of [['serve'], ['admin', 'add', 'dana@example.com']]) {
      const { code, stderr } = await resident(args, settings).ended;
      expect(code).toBe(1);
      expect(stderr).toMatch(/^DATABASE_URL holds the demo.+\n$/);
    }
  });

  test('the demo refuses a real database without migrating it', async () => {
    const settings = await serveSettings();
    await rowsOf(settings, "create table installation as select 'serve' as mode");
    const { code, stderr } = await resident(['demo'], settings).ended;
    expect(code).toBe(1);
    expect(stderr).toMatch(/^DATABASE_URL holds a real portfolio.+\n$/);
    expect(await rowsOf(settings, "select tablename from pg_tables where schemaname = 'public'")).toEqual([
      { tablename: 'installation' },
    ]);
  });
});
