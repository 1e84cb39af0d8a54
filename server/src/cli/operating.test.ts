import { accountsApi } from '@resident/domain/features/accounts/contract';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { pino } from 'pino';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { Client } from '../testing/client';
import { cleanUpCommands, newFolder, resident, signInAt } from '../testing/command';
import { pdf } from '../testing/images';
import { startMailServer } from '../testing/mail-server';
import { addBuilding } from '../testing/people';
import { freePort } from '../testing/ports';
import { startApnsServer } from '../testing/push/apns-server';
import { startFcmServer } from '../testing/push/fcm-server';
import { rowsOf, serveSettings } from '../testing/serving';
import { startStripe } from '../testing/stripe-server';
import { startWorld } from '../testing/world';
import { openFileStore } from './data-folder';
import { connectPostgres } from './databases';

vi.setConfig({ testTimeout: 180_000 });
afterEach(cleanUpCommands);

describe.runIf(process.env.TEST_CLUSTER_URL)('on PostgreSQL', () => {
  test('a worker does the jobs of a server that runs none; metrics stay off the public port; logs hold no secret', async () => {
    const settings = await serveSettings();
    const mail = await startMailServer(Number(new URL(settings.SMTP_URL).port));
    onTestFinished(mail.close);
    const METRICS_PORT = String(await freePort());
    // They race to migrate the empty database.
    const server = resident(['serve'], { ...settings, METRICS_PORT, RUN_JOBS: 'no', LOG_LEVEL: 'debug' });
    expect((await resident(['admin', 'add', 'dana@example.com'], settings).ended).code).toBe(0);
    const url = await server.ready();

    const dana = await signInAt(url, 'dana@example.com', async () => mail.received[0].mail.text);
    const [code] = /\d{6}/.exec(mail.received[0].mail.text);
    const building = await dana.call(adminApi.createBuilding, {
      body: { name: 'Quince Yard', timezone: 'UTC' },
    });
    const body = { email: 'luis@example.com', role: 'desk' };
    await dana.call(adminApi.addStaff, { params: { buildingId: building.id }, body });
    const requestId = (await dana.send(accountsApi.me)).headers.get('x-request-id');

    const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
    expect(metrics).toContain('resident_jobs{job="send-mail",state="due"} 1');
    expect(metrics).toContain(
      'resident_request_seconds_count{method="GET",route="/api/v1/me",status="200"} 2',
    );
    expect((await fetch(`${url}/metrics`)).status).toBe(404);
    expect((await fetch(`${url}/livez`)).status).toBe(200);
    expect(mail.received).toHaveLength(1);

    const worker = resident(['worker'], settings);
    await expect.poll(() => mail.received[1]?.recipients, { timeout: 90_000 }).toEqual(['luis@example.com']);
    expect((await worker.stop()).code).toBe(0);

    const { stdout } = await server.stop();
    const lines = stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines).toContainEqual(
      expect.objectContaining({ reqId: requestId, route: '/api/v1/me', status: 200 }),
    );
    for (const secret of [dana.accessToken, settings.SECRET, 'example.com', 'Quince'])
      expect(stdout).not.toContain(secret);
    expect(stdout).not.toMatch(new RegExp(`\\b${code}\\b(?!,"hostname)`));
  });

  test('a request that is under way at SIGTERM is answered, and new ones are not taken', async () => {
    const settings = await serveSettings();
    const held = [];
    const mail = await startMailServer(Number(new URL(settings.SMTP_URL).port), {
      onRcptTo: (_address, _session, accept) => held.push(accept),
    });
    onTestFinished(mail.close);
    const server = resident(['serve'], settings);
    const url = await server.ready();
    const asking = new Client(url).send(accountsApi.requestCode, { body: { email: 'dana@example.com' } });
    await expect.poll(() => held, { timeout: 30_000 }).toHaveLength(1);

    const stopped = server.stop();
    const isReady = () =>
      fetch(`${url}/healthz`).then(
        ({ ok }) => ok,
        () => false,
      );
    await expect.poll(isReady, { timeout: 30_000 }).toBe(false);
    held[0]();
    expect((await asking).status).toBe(200);
    expect((await stopped).code).toBe(0);
  });

  test('a database in another encoding, or of another owner, is refused with what to do', async () => {
    const settings = await serveSettings();
    const silent = pino({ level: 'silent' });
    const url = new URL(settings.DATABASE_URL);
    await rowsOf(settings, 'create role lodger login');
    await expect(
      connectPostgres(Object.assign(new URL(url), { username: 'lodger' }).href, silent),
    ).rejects.toThrow('Make it the owner of its database');
    await rowsOf(settings, "create database ascii template template0 encoding 'SQL_ASCII' locale 'C'");
    await expect(connectPostgres(new URL('ascii', url).href, silent)).rejects.toThrow('is in SQL_ASCII');
  });

  test("a folder without the portfolio's uploads is refused, but a store that is down is not", async () => {
    const DATA_DIR = newFolder();
    const world = await startWorld({ fileStore: openFileStore(DATA_DIR) });
    onTestFinished(world.close);
    await (await (await addBuilding(world)).resident('4B')).upload(pdf);
    const settings = { ...(await serveSettings()), DATABASE_URL: world.databaseUrl, PORT: '0' };

    const refusals = ['serve', 'worker', 'doctor'].map((command) => resident([command], settings).ended);
    for (const { code, stdout, stderr } of await Promise.all(refusals)) {
      expect(code).toBe(1);
      expect(stdout + stderr).toMatch(/uploads are not in .+Point DATA_DIR at them/);
    }
    const bucketDown = {
      S3_URL: `http://127.0.0.1:${await freePort()}`,
      S3_ACCESS_KEY_ID: 'key',
      S3_SECRET_ACCESS_KEY: 'secret',
    };
    const accepted = [{ DATA_DIR }, { ALLOW_MISSING_FILES: 'yes' }, bucketDown];
    await Promise.all(accepted.map((given) => resident(['serve'], { ...settings, ...given }).ready()));
  });

  test('the doctor finds a mail server that will not relay, and a proxy that is not trusted', async () => {
    const settings = { ...(await serveSettings()), PUBLIC_URL: 'https://residents.example.com' };
    const denied = Object.assign(new Error('Relay access denied'), { responseCode: 554 });
    const mail = await startMailServer(Number(new URL(settings.SMTP_URL).port), {
      onRcptTo: (_address, { user }, done) => done(user ? undefined : denied),
    });
    onTestFinished(mail.close);
    const examine = (given) =>
      resident(['doctor', '--mail-to', 'dana@example.com'], { ...settings, ...given }).ended;

    expect((await examine({})).stdout).toMatch(
      /^FAILED +Mail.+Relay access denied\nFAILED +Proxy +Set TRUST_PROXY/m,
    );
    const SMTP_URL = settings.SMTP_URL.replace('//', '//office:secret@');
    expect((await examine({ SMTP_URL, TRUST_PROXY: 'loopback' })).code).toBe(0);
    expect(mail.received.map(({ recipients }) => recipients)).toEqual([['dana@example.com']]);
  });

  test('the doctor names what is wrong and changes nothing; a newer database is refused', async () => {
    const settings = await serveSettings();
    const ill = await resident(['doctor'], settings).ended;
    expect(ill.code).toBe(1);
    expect(ill.stdout).toMatch(/^ok +Database +Ready, and the next start will migrate it\nok +Files/);
    expect(ill.stdout).toMatch(/^FAILED +Mail +.*ECONNREFUSED/m);
    expect(await rowsOf(settings, "select from pg_tables where schemaname = 'public'")).toEqual([]);

    const mail = await startMailServer(Number(new URL(settings.SMTP_URL).port));
    onTestFinished(mail.close);
    expect((await resident(['doctor'], settings).ended).code).toBe(0);
    expect(mail.received).toEqual([]);

    const [apns, fcm, stripe] = await Promise.all([startApnsServer(), startFcmServer(), startStripe()]);
    onTestFinished(() => Promise.all([apns.close(), fcm.close(), stripe.close()]));
    const { secretKey, webhookSecret, apiUrl } = stripe.settings;
    const paying = {
      STRIPE_SECRET_KEY: secretKey,
      STRIPE_WEBHOOK_SECRET: webhookSecret,
      STRIPE_API_URL: apiUrl,
    };
    const full = { ...settings, ...apns.settings, ...fcm.settings, ...paying };
    const verdicts = async (given) =>
      (await resident(['doctor'], given).ended).stdout.match(/^(ok|off|FAILED)/gm).slice(4);
    expect(await verdicts(full)).toEqual(['ok', 'ok', 'off', 'ok']);
    const FCM_SERVICE_ACCOUNT = full.FCM_SERVICE_ACCOUNT.replace('push@', 'other@');
    const wrong = {
      ...full,
      APNS_TEAM_ID: 'WRONG12345',
      FCM_SERVICE_ACCOUNT,
      STRIPE_SECRET_KEY: 'sk_test_old',
    };
    expect(await verdicts(wrong)).toEqual(['FAILED', 'FAILED', 'off', 'FAILED']);

    await rowsOf(settings, "create table kysely_migration as select '999-tomorrow' as name");
    const { code, stderr } = await resident(['serve'], settings).ended;
    expect(code).toBe(1);
    expect(stderr).toMatch(/^The database was migrated by a newer release of Resident \(999-tomorrow\)/);
  });
});
