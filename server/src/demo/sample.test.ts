import { timeIn } from '@resident/domain/core/calendar';
import { filesApi } from '@resident/domain/core/files';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { nextStatuses, requestStatuses } from '@resident/domain/features/maintenance/rules';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInAt } from '../testing/command';
import { startWorld } from '../testing/world';
import { ensureSample } from './sample';

let world;
beforeAll(async () => {
  world = await startWorld();
  await ensureSample(world.services);
});
afterAll(() => world.close());

const as = (account) =>
  signInAt(world.url, `${account}@example.com`, async () => world.outbox.mail.at(-1).text);

test("Maya shares 4B's requests and photos with her roommate, and has none of the last tenant's", async () => {
  const maya = await as('4b');
  expect(await maya.call(accountsApi.me)).toMatchObject({
    name: 'Maya Chen',
    memberships: [{ unit: { label: '4B' }, building: { name: 'Alder House', isSample: true } }],
  });
  const { items } = await maya.call(maintenanceApi.list);
  expect(items.map(({ location }) => location)).toEqual(['Kitchen', 'Second bedroom', 'Living room']);

  const roommate = await as('4b-roommate');
  const { photoKeys } = await roommate.call(maintenanceApi.get, { params: { requestId: items[0].id } });
  const photo = await roommate.send(filesApi.download, { params: { fileKey: photoKeys[0] } });
  expect(photo.headers.get('content-type')).toBe('image/jpeg');
  expect((await (await as('4b-former')).call(accountsApi.me)).memberships).toMatchObject([
    { status: 'former' },
  ]);
});

test('the queue starts with the urgent request, and every request in it opens', async () => {
  const manager = await as('manager');
  const { items } = await manager.call(maintenanceApi.list, { query: { limit: 100 } });
  expect(items[0].urgent).toBe(true);
  expect(new Set(items.map(({ status }) => status))).toEqual(new Set(requestStatuses));
  for (const { id } of items) await manager.call(maintenanceApi.get, { params: { requestId: id } });
});

test('its history lies in the past, by day, and keeps to the transitions', async () => {
  const events = await world.db
    .selectFrom('request_events as e')
    .innerJoin('requests as r', 'r.id', 'e.requestId')
    .innerJoin('buildings as b', 'b.id', 'r.buildingId')
    .select(['e.at', 'e.fromStatus', 'e.toStatus', 'b.timezone'])
    .execute();
  for (const event of events) {
    expect(timeIn(event.timezone, event.at)).toMatch(/^(0[89]|1\d):/);
    expect(event.at.getTime()).toBeLessThan(world.now().getTime());
    if (event.fromStatus) expect(nextStatuses(event.fromStatus, 'manager')).toContain(event.toStatus);
  }
});

test('the only vacant units are on floor 20', async () => {
  const vacant = await world.db
    .selectFrom('units as u')
    .leftJoin('tenancies as t', 't.unitId', 'u.id')
    .select('u.floor')
    .where('t.id', 'is', null)
    .execute();
  expect(vacant).toEqual(Array(10).fill({ floor: 20 }));
});
