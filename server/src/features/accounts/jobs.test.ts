import { DAY, MINUTE } from '@resident/domain/core/calendar';
import { closeCodes } from '@resident/domain/core/live';
import { accountsApi as api } from '@resident/domain/features/accounts/contract';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { inTransaction } from '../../core/work';
import { mailedCode, newEmail, signIn } from '../../testing/sign-in';
import { listen } from '../../testing/socket';
import { startWorld } from '../../testing/world';
import { forgetExpired } from './jobs';

const world = await startWorld();
afterAll(world.close);

async function leftAfter(milliseconds: number) {
  world.travel(milliseconds);
  await inTransaction(world.services, (work) => work.enqueue(forgetExpired, {}));
  await world.runJobs();
  const left = [];
  for (const table of ['sign_in_codes', 'attempts', 'idempotency_keys', 'sessions'] as const) {
    if (await world.db.selectFrom(table).selectAll().executeTakeFirst()) left.push(table);
  }
  return left;
}

test('codes, counts, idempotency keys and sessions are each deleted once they have expired', async () => {
  const phone = await signIn(world);
  const live = await listen(phone);
  await phone.call(api.saveProfile, { body: { name: 'Maya' }, headers: { 'idempotency-key': 'once' } });
  await mailedCode(world, newEmail());

  expect(await leftAfter(5 * MINUTE)).toEqual(['sign_in_codes', 'attempts', 'idempotency_keys', 'sessions']);
  expect(await leftAfter(6 * MINUTE)).toEqual(['attempts', 'idempotency_keys', 'sessions']);
  expect(await leftAfter(6 * DAY)).toEqual(['idempotency_keys', 'sessions']);
  expect(await leftAfter(DAY)).toEqual(['sessions']);
  expect(await leftAfter(173 * DAY)).toEqual([]);
  expect(await live.closed).toBe(closeCodes.signedOut);
});

test('a server that runs jobs schedules the clean-up', async () => {
  await world.services.queue.work(world.services);
  const { rows } = await sql`select name from pgboss.schedule`.execute(world.db);
  expect(rows).toContainEqual({ name: forgetExpired.name });
});
