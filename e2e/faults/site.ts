import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { openPostgres } from '@resident/server/core/database/postgres';
import { startCluster } from '@resident/server/testing/cluster';
import { built, cleanUpCommands, newFolder, resident } from '@resident/server/testing/command';
import { startMailServer } from '@resident/server/testing/mail-server';
import { freePort } from '@resident/server/testing/ports';
import { startProxy } from '@resident/server/testing/proxy';
import { startFcmServer } from '@resident/server/testing/push/fcm-server';
import { rowsOf, serveSettings } from '@resident/server/testing/serving';
import { startStripe } from '@resident/server/testing/stripe-server';
import { startWorld } from '@resident/server/testing/world';
import { pino } from 'pino';
import { expect, vi } from 'vitest';

const outageMs = 3000;
const beyondPatienceMs = 7000;

async function startServer(settings) {
  let running = resident(['serve'], settings, built);
  const logs = [];
  await running.ready();
  return {
    url: `http://127.0.0.1:${settings.PORT}`,
    logs,
    async crash() {
      const { code, stdout, stderr } = await running.stop('SIGKILL');
      if (code !== null) throw new Error(`A server had ended by itself: ${stderr}`);
      logs.push(stdout);
      running = resident(['serve'], settings, built);
      await running.ready();
    },
    stop: () => running.stop(),
  };
}

/** Two real servers on a PostgreSQL of their own, each outside service, and a way to break every one. */
export async function startSite() {
  const cluster = await startCluster();
  const required = await serveSettings(cluster.url);
  const [proxy, push, stripe] = await Promise.all([
    startProxy(required.DATABASE_URL),
    startFcmServer(),
    startStripe(),
  ]);
  const mailPort = Number(new URL(required.SMTP_URL).port);
  const mailServers = [await startMailServer(mailPort, { hideSTARTTLS: true })];
  const files = join(newFolder(), 'files');
  const settings = {
    ...required,
    ...push.settings,
    DATABASE_URL: proxy.url,
    DATA_DIR: join(files, '..'),
    STRIPE_SECRET_KEY: stripe.settings.secretKey,
    STRIPE_WEBHOOK_SECRET: stripe.settings.webhookSecret,
    STRIPE_API_URL: stripe.settings.apiUrl,
  };
  // Together, on a database that is still empty.
  const servers = await Promise.all(
    [settings, { ...settings, PORT: String(await freePort()) }].map(startServer),
  );

  // It only sets the scene: it runs no jobs, and nobody calls it.
  const database = openPostgres(required.DATABASE_URL, pino({ level: 'silent' }));
  const backstage = await startWorld({ database, secret: required.SECRET, log: pino({ level: 'silent' }) });
  const rows = (text) => rowsOf(required, text);

  /** An outage lasts until it has been felt. */
  async function untilMore(count) {
    const before = await count();
    await sleep(outageMs);
    await vi.waitFor(async () => expect(await count()).toBeGreaterThan(before), {
      timeout: 120_000,
      interval: 250,
    });
  }
  const latestFailure = (channel) => async () =>
    (
      await rows(
        `select coalesce(max(id), 0)::int as id from deliveries where channel = '${channel}' and "lastError" is not null`,
      )
    )[0].id;

  /** Each is given the count of calls that have been answered with a 503. */
  const faults = {
    'the database crashes': () => cluster.crash(),
    async 'the database stalls'(refusals) {
      proxy.freeze();
      await Promise.all([sleep(beyondPatienceMs), untilMore(refusals)]);
      proxy.thaw();
    },
    async 'the listeners are cut'() {
      const listeners = "from pg_stat_activity where application_name = 'resident-listener'";
      while ((await rows(`select ${listeners}`)).length < servers.length + 1) await sleep(100);
      await rows(`select pg_terminate_backend(pid) ${listeners}`);
    },
    async 'the file store refuses'(refusals) {
      // Permissions would not stop a test that runs as root.
      renameSync(files, `${files}.aside`);
      writeFileSync(files, '');
      await untilMore(refusals);
      rmSync(files);
      renameSync(`${files}.aside`, files);
    },
    async 'mail is down'() {
      await mailServers.at(-1).close();
      await untilMore(latestFailure('email'));
      mailServers.push(await startMailServer(mailPort, { hideSTARTTLS: true }));
    },
    async 'push is down'() {
      await push.close();
      await untilMore(latestFailure('android'));
      await push.resume();
    },
    async 'payments are down'(refusals) {
      stripe.down = true;
      await untilMore(refusals);
      stripe.down = false;
    },
  };

  return {
    servers,
    backstage,
    push,
    stripe,
    faults,
    rows,
    mail: () =>
      mailServers
        .flatMap(({ received }) => received)
        .map(({ recipients: [to], mail: { text } }) => ({ to, text })),
    async close() {
      await cleanUpCommands();
      await backstage.close();
      await Promise.all([mailServers.at(-1).close(), push.close()]);
      stripe.close();
      proxy.close();
      cluster.stop();
    },
  };
}
