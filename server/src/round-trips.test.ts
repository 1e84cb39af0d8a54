import { accountsApi } from '@resident/domain/features/accounts/contract';
import { amenitiesApi } from '@resident/domain/features/amenities/contract';
import { communityApi } from '@resident/domain/features/community/contract';
import { homeApi } from '@resident/domain/features/home/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { notificationsApi } from '@resident/domain/features/notifications/contract';
import { packagesApi } from '@resident/domain/features/packages/contract';
import { rentApi } from '@resident/domain/features/rent/contract';
import { updatesApi } from '@resident/domain/features/updates/contract';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import type { Pool } from './core/database/database';
import { inTransaction } from './core/work';
import { notify, withdrawNotifications } from './features/notifications/surface';
import { freshDatabase } from './testing/databases';
import { addBuilding } from './testing/people';
import { startWorld } from './testing/world';

const statements: string[] = [];
/** The statements that waited for every earlier answer. */
const roundTrips: string[] = [];

function recording(pool: Pool): Pool {
  return {
    async connect() {
      const { query, release } = await pool.connect();
      let unanswered = 0;
      return {
        release,
        query(text, values) {
          statements.push(text);
          if (unanswered++ === 0) roundTrips.push(text);
          return query(text, values).finally(() => unanswered--);
        },
      };
    },
  };
}

const { database } = await freshDatabase(pino({ level: 'error' }));
const world = await startWorld({ database: { ...database, pool: recording(database.pool) } });
afterAll(world.close);

const building = await addBuilding(world);
const [resident, manager] = [await building.resident('4B'), await building.staff('manager')];
const body = {
  category: 'other',
  location: 'Hall',
  description: 'The door sticks shut.',
  entryPermitted: true,
} as const;
const { id } = await resident.call(maintenanceApi.create, { body });
const request = { id, unitLabel: '4B' };
const post = await manager.call(updatesApi.create, {
  body: { category: 'notice', title: 'Water off', body: 'From nine until noon.', audience: 'building' },
});
await manager.call(packagesApi.log, {
  body: { unitId: resident.unitId, carrier: 'UPS', location: 'Mailroom' },
});
await world.runJobs();
const none = { items: [] };

test.each([
  ["a resident's list", () => resident.call(maintenanceApi.list), { items: [request] }],
  ["a resident's request", () => resident.call(maintenanceApi.get, { params: { requestId: id } }), request],
  ['Home', () => resident.call(homeApi.get), { requests: [request] }],
  ["a resident's profile", () => resident.call(accountsApi.me), { id: resident.userId }],
  ['the feed', () => resident.call(updatesApi.list), { items: [{ id: post.id }] }],
  ['a post', () => resident.call(updatesApi.get, { params: { postId: post.id } }), { title: 'Water off' }],
  [
    'the inbox',
    () => resident.call(notificationsApi.list),
    { items: [{ type: 'package' }, { type: 'post' }] },
  ],
  ['the unread count', () => resident.call(notificationsApi.unread), { count: 2 }],
  ["a resident's packages", () => resident.call(packagesApi.list), { items: [{ carrier: 'UPS' }] }],
  ['the package desk', () => manager.call(packagesApi.list), { items: [{ unitLabel: '4B' }] }],
  ['the rent account', () => resident.call(rentApi.account), { openCents: 0 }],
  ['the list of charges', () => resident.call(rentApi.list), none],
  ['the list of bookings', () => resident.call(amenitiesApi.bookings), none],
  ['the board', () => resident.call(communityApi.threads), none],
  ['the staff queue', () => manager.call(maintenanceApi.list), { items: [request] }],
])('%s costs one statement, with its access check', async (_name, read, answer) => {
  statements.length = 0;
  expect(await read()).toMatchObject(answer);
  expect(statements).toHaveLength(1);
});

test('a new request costs two statements and two round trips, with its key, notifications and hint', async () => {
  const neighbour = await building.resident('5A');
  statements.length = roundTrips.length = 0;
  const created = await neighbour.call(maintenanceApi.create, {
    body,
    headers: { 'idempotency-key': 'one' },
  });
  expect(statements.slice(1, -1)).toHaveLength(2);
  expect(roundTrips).toHaveLength(2);
  expect([statements.at(0), statements.at(-1)]).toEqual(['begin', 'commit']);
  expect(created.events).toMatchObject([{ type: 'status', toStatus: 'submitted' }]);
});

test('audit entries share statements, and none is lost', async () => {
  statements.length = 0;
  await inTransaction(world.services, async ({ audit }) => {
    for (let n = 0; n < 1500; n++)
      await audit({ by: null, buildingId: null, action: 'counted', subjectId: id, details: { n } });
  });
  expect(statements).toHaveLength(4);
  const entries = await world.db
    .selectFrom('audit_entries')
    .select('details')
    .where('action', '=', 'counted')
    .orderBy('id')
    .execute();
  expect(entries).toEqual(Array.from({ length: 1500 }, (_, n) => ({ details: { n } })));
});

test('a notification that is withdrawn before its transaction ends reaches nobody', async () => {
  const item = { type: 'request', id: 'withdrawn' };
  await inTransaction(world.services, async (work) => {
    const say = () => ({ title: 'Never mind', body: '' });
    await notify(work, {
      ...item,
      buildingId: building.id,
      to: 'residents',
      category: 'requests',
      path: '',
      say,
    });
    await withdrawNotifications(work, item);
  });
  await world.runJobs();
  expect((await resident.call(notificationsApi.list)).items.map(({ title }) => title)).not.toContain(
    'Never mind',
  );
});
