import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import type { Db } from '../core/database/database';
import { diskStore } from '../core/files/store';
import type { Environment, Services } from '../core/services';
import { emptyOutbox, type Outbox, outboxMailer, outboxPush } from '../demo/outbox';
import { testPage } from '../demo/test-page';
import { testPayments } from '../demo/test-payments';
import { closeServices, createServer, openServices } from '../server';
import { Client } from './client';
import { freshDatabase } from './databases';
import { reservePort } from './ports';

/** The real server on a database of its own, with a clock that a test can move. */
export interface World {
  url: string;
  /** Absent when the database is embedded. */
  databaseUrl: string | undefined;
  app: FastifyInstance;
  services: Services;
  db: Db;
  filesFolder: string;
  outbox: Outbox;
  anonymous: Client;
  now: () => Date;
  /** Moves the clock to a moment, or on by some milliseconds. It keeps running from there. */
  travel: (to: string | Date | number) => void;
  /** Runs every queued job. Unless the world has `workers`, nothing else does. */
  runJobs: () => Promise<void>;
  close: () => Promise<void>;
}

interface Options extends Partial<Environment> {
  webRoot?: string;
  workers?: boolean;
}

export async function startWorld({ webRoot, workers, ...overrides }: Options = {}): Promise<World> {
  const log = pino({ level: process.env.TEST_LOG ?? 'error' });
  const { database, url: databaseUrl } = overrides.database
    ? { database: overrides.database }
    : await freshDatabase(log);
  const folder = await mkdtemp(join(tmpdir(), 'resident-files-'));
  const { port, release } = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const outbox = emptyOutbox();
  let offset = 0;
  const now = (): Date => new Date(Date.now() + offset);
  const payments = testPayments({ publicUrl: url, clock: now });

  const services = await openServices({
    database,
    clock: now,
    log,
    secret: 'a secret that only tests use, long enough',
    publicUrl: url,
    mailer: outboxMailer(outbox, log),
    push: outboxPush(outbox),
    payments: payments.provider,
    fileStore: diskStore(folder),
    sampleAccounts: [],
    ...overrides,
  });
  const app = await createServer(services, { webRoot });
  await app.register(testPage(payments));
  await app.ready();
  await release();
  await app.listen({ host: '127.0.0.1', port });
  if (workers) await services.queue.work(services);

  return {
    url,
    databaseUrl,
    app,
    services,
    db: services.db,
    filesFolder: folder,
    outbox,
    anonymous: new Client(url),
    now,
    travel(to) {
      offset = typeof to === 'number' ? offset + to : new Date(to).getTime() - Date.now();
    },
    runJobs: () => services.queue.drain(services),
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await closeServices(services);
      await rm(folder, { recursive: true });
    },
  };
}
