import { homeApi } from '@resident/domain/features/home/contract';
import { maintenanceApi as api } from '@resident/domain/features/maintenance/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { allPages } from '../../testing/pages';
import { addBuilding } from '../../testing/people';
import { advance, report } from '../../testing/maintenance';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

const building = await addBuilding(world);
const [maya, neighbour] = [await building.resident('4B'), await building.resident('5A')];
const [manager, sam] = [await building.staff('manager'), await building.staff('maintenance')];
const history = [
  { by: maya, status: 'on_hold', urgent: true },
  { by: maya, status: 'submitted', assignee: sam },
  { by: neighbour, status: 'in_progress', assignee: manager },
  { by: maya, status: 'resolved', urgent: true, assignee: sam },
  { by: neighbour, status: 'submitted', urgent: true },
  { by: maya, status: 'cancelled' },
  { by: maya, status: 'in_progress', assignee: sam },
  { by: maya, status: 'submitted' },
] as const;
for (const { by, status, urgent, assignee } of history) {
  const params = await report(by, { urgent });
  if (assignee) await manager.call(api.assign, { params, body: { assigneeId: assignee.membershipId } });
  await advance(manager, params, status);
}
await report(await (await addBuilding(world)).resident('4B'));

const places = (items: { number: number }[]) => items.map(({ number }) => number - 1000);

describe.each([1, 2, 100])('in pages of %i', (limit) => {
  test.each([
    ['all', [5, 1, 8, 7, 3, 2, 6, 4], [1, 8, 7, 2, 6, 4]],
    ['open', [5, 1, 8, 7, 3, 2], [1, 8, 7, 2]],
    ['submitted', [5, 8, 2], [8, 2]],
    ['in_progress', [7, 3], [7]],
    ['on_hold', [1], [1]],
    ['resolved', [4], [4]],
    ['cancelled', [6], [6]],
    ['mine', [7, 2], []],
    ['unassigned', [5, 1, 8], [1, 8]],
  ])('%s lists urgent, then open, then closed, each newest first', async (status, queue, household) => {
    for (const [client, expected] of [
      [sam, queue],
      [maya, household],
    ]) {
      const pages = await allPages((cursor) => client.call(api.list, { query: { status, cursor, limit } }));
      expect(places(pages.flat())).toEqual(expected);
      expect(pages).toHaveLength(Math.ceil(expected.length / limit) || 1);
    }
  });
});

test('the counts match the filters', async () => {
  expect(await sam.call(api.counts)).toEqual({
    open: 6,
    submitted: 3,
    in_progress: 2,
    on_hold: 1,
    mine: 2,
    unassigned: 3,
    urgent: 2,
  });
});

test("Home shows the household's first three open requests", async () => {
  expect(places((await maya.call(homeApi.get)).requests)).toEqual([1, 8, 7]);
  expect((await (await building.resident('6A')).call(homeApi.get)).requests).toEqual([]);
});

test('a request that arrives between two pages neither repeats nor hides a row', async () => {
  const leo = await (await addBuilding(world)).resident('1A');
  for (let made = 0; made < 4; made++) await report(leo);
  const first = await leo.call(api.list, { query: { limit: 2 } });
  await report(leo);
  const second = await leo.call(api.list, { query: { limit: 2, cursor: first.nextCursor! } });
  expect(places([...first.items, ...second.items])).toEqual([4, 3, 2, 1]);
});
