import { portfolioApi as api } from '@resident/domain/features/portfolio/contract';
import { afterAll, expect, test } from 'vitest';
import { allPages } from '../../testing/pages';
import { addBuilding } from '../../testing/people';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

test.each([1, 3, 100])('pages of %i give every unit once, by floor and then by door', async (limit) => {
  const building = await addBuilding(world);
  const labels = ['-1A', 'Loft 2', '2B', '2Z', '2AA', '10A', '99', '100'];
  const sameInCapitals = ['101i', '101ı'];
  for (const label of [...labels, ...sameInCapitals].reverse()) await building.unit(label);
  const desk = await building.staff('desk');
  const pages = await allPages((cursor) => desk.call(api.listUnits, { query: { cursor, limit } }));
  const listed = pages.flat().map(({ label }) => label);
  expect(listed.slice(0, labels.length)).toEqual(labels);
  expect(listed.slice(labels.length).sort()).toEqual(sameInCapitals);
  expect(pages).toHaveLength(Math.ceil(10 / limit));
});

test('search finds labels, members and invited names, but nobody who has left', async () => {
  const building = await addBuilding(world);
  const manager = await building.staff('manager');
  const { tenancyId } = await building.resident('4B', { name: 'Maya Okafor' });
  const gone = await building.resident('5A', { name: 'Maya Gone' });
  await (await addBuilding(world)).resident('7C', { name: 'Maya Elsewhere' });
  await manager.call(api.endTenancy, { params: { tenancyId: gone.tenancyId } });
  await manager.call(api.invite, { params: { tenancyId }, body: { name: 'Leo Brandt' } });

  const find = async (search: string) => (await manager.call(api.listUnits, { query: { search } })).items;
  for (const search of ['4b', '4 B', 'maya', 'BRANDT']) {
    expect(await find(search)).toMatchObject([
      {
        label: '4B',
        households: [{ phase: 'current', names: ['Maya Okafor', 'Leo Brandt'], joined: 1, invited: 1 }],
      },
    ]);
  }
  for (const search of ['%', '_', 'Gone']) expect(await find(search)).toEqual([]);
  expect(await find('5A')).toMatchObject([{ households: [] }]);
});

test('the list finds by phone and email as Search does, for those who may see them', async () => {
  const building = await addBuilding(world);
  const { userId, email } = await building.resident('4B', { name: 'Maya Okafor' });
  await building.resident('5A');
  await world.db.updateTable('users').set({ phone: '(212) 555-0147' }).where('id', '=', userId).execute();
  const [desk, luis] = [await building.staff('desk'), await building.staff('maintenance')];
  const find = async (staff: typeof desk, search: string) =>
    (await staff.call(api.listUnits, { query: { search } })).items.map(({ label }) => label);

  for (const search of ['555 0147', '+1 212.555.0147', email])
    expect([await find(desk, search), await find(luis, search)], search).toEqual([['4B'], []]);
  expect(await find(luis, 'Okafor, Maya')).toEqual(['4B']);
});

test('the desk sees who lives there, but neither invite codes nor past households', async () => {
  const building = await addBuilding(world);
  const [manager, desk] = [await building.staff('manager'), await building.staff('desk')];
  const gone = await building.resident('4B', { startsOn: '2020-01-01' });
  await manager.call(api.endTenancy, { params: { tenancyId: gone.tenancyId } });
  const { unitId, tenancyId, email } = await building.resident('4B');
  const invite = await manager.call(api.invite, { params: { tenancyId }, body: {} });

  const params = { unitId };
  expect((await desk.call(api.getUnit, { params })).tenancies).toMatchObject([
    { members: [{ email }], invites: [] },
  ]);
  expect((await manager.call(api.getUnit, { params })).tenancies).toMatchObject([
    { members: [{ email }], invites: [invite] },
    { phase: 'ended', members: [{ email: gone.email }] },
  ]);
});
