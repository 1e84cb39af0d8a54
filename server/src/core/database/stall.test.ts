import { maintenanceApi as api } from '@resident/domain/features/maintenance/contract';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { freshDatabase } from '../../testing/databases';
import { addBuilding } from '../../testing/people';
import { startProxy } from '../../testing/proxy';
import { atOnce, tally } from '../../testing/races';
import { startWorld, type World } from '../../testing/world';
import { kyselyOn, queryOnce } from './database';
import { openPostgres } from './postgres';

const log = pino({ level: 'silent' });
const body = {
  category: 'other',
  location: 'Hall',
  description: 'The door sticks.',
  entryPermitted: true,
} as const;

/** More callers than the pool has connections, so that some stall in a query and some in the queue. */
async function expectStallAndRecovery(world: World, stall: (during: () => Promise<void>) => Promise<void>) {
  const maya = await (await addBuilding(world)).resident('4B');
  const write = { body, headers: { 'idempotency-key': 'one' } };
  await stall(async () => {
    const refusals = await atOnce(14, (index) =>
      index % 2 ? maya.refused(api.list) : maya.refused(api.create, write),
    );
    expect(tally(refusals)).toEqual({ 503: 14 });
    expect(refusals[0]?.code).toBe('unavailable');
  });
  await expect.poll(async () => (await maya.send(api.list)).status).toBe(200);
  expect((await maya.call(api.list)).items).toEqual([]);
  await maya.call(api.create, write);
  expect((await maya.call(api.list)).items).toHaveLength(1);
}

// On the embedded database the transaction also holds the only connection.
test('a held lock gives 503s that write nothing, and the server then recovers', async () => {
  const world = await startWorld({ log });
  onTestFinished(world.close);
  await expectStallAndRecovery(world, (during) =>
    kyselyOn(world.services.database.patientPool)
      .transaction()
      .execute(async (holder) => {
        await sql`lock table requests`.execute(holder);
        await during();
      }),
  );
});

test.runIf(process.env.TEST_CLUSTER_URL)('so does a PostgreSQL that stops answering', async () => {
  const { database, url = '' } = await freshDatabase(log);
  await database.close();
  const proxy = await startProxy(url);
  const world = await startWorld({ log, database: openPostgres(proxy.url, log) });
  onTestFinished(() => world.close().finally(proxy.close));

  await expectStallAndRecovery(world, async (during) => {
    proxy.freeze();
    const [health] = await Promise.all([fetch(`${world.url}/healthz`), during()]).finally(proxy.thaw);
    expect(health.status).toBe(503);
  });
});

test('a script that fails inside its own transaction does not spoil the next query', async () => {
  const { database } = await freshDatabase(log);
  onTestFinished(database.close);
  for (let round = 0; round < 30; round++) {
    await expect(queryOnce(database.patientPool, 'begin; select 1 / 0; commit')).rejects.toThrow('division');
    expect((await queryOnce(database.patientPool, 'select 1 as one')).rows).toEqual([{ one: 1 }]);
  }
});
