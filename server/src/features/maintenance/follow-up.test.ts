import { maintenanceApi as api } from '@resident/domain/features/maintenance/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { afterAll, expect, test } from 'vitest';
import { addBuilding, type Resident } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { advance, leak, report } from '../../testing/maintenance';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

const building = await addBuilding(world);
const [manager, maya] = [await building.staff('manager'), await building.resident('4B')];

async function notFixed(resident: Resident, status = 'resolved') {
  const params = await report(resident);
  await advance(manager, params, status);
  return { params, body: { ...leak, followsId: params.requestId } };
}

test('"Not fixed?" opens a new request, linked both ways, and the first stays resolved', async () => {
  const { params, body } = await notFixed(maya);
  const next = await maya.call(api.create, { body });
  const first = await maya.call(api.get, { params });
  expect(next).toMatchObject({ status: 'submitted', follows: { id: first.id, number: first.number } });
  expect(first).toMatchObject({ status: 'resolved', followUp: { id: next.id, number: next.number } });
});

test.each(['submitted', 'in_progress', 'on_hold', 'cancelled'])(
  'a request that is %s has no follow-up',
  async (status) => {
    const { body } = await notFixed(maya, status);
    expect((await maya.refused(api.create, { body })).code).toBe('cannot_follow_up');
  },
);

test('six taps at once open one follow-up; cancelling it allows another', async () => {
  const { params, body } = await notFixed(maya);
  expect(tally(await atOnce(6, () => maya.send(api.create, { body })))).toEqual({ 200: 1, 409: 5 });
  await maya.call(api.cancel, { params: { requestId: (await maya.call(api.get, { params })).followUp!.id } });
  await maya.call(api.create, { body });
});

test('staff can follow up for a household; a neighbour cannot', async () => {
  const { body } = await notFixed(maya);
  expect((await (await building.resident('5A')).refused(api.create, { body })).status).toBe(404);
  const { id } = await manager.call(api.create, { body });
  expect((await maya.call(api.get, { params: { requestId: id } })).unitLabel).toBe('4B');
});

test('after a move-out, a follow-up belongs to the unit and to neither household', async () => {
  const gone = await building.resident('6A');
  const { body } = await notFixed(gone);
  await manager.call(portfolioApi.endTenancy, { params: { tenancyId: gone.tenancyId } });
  const next = await building.resident('6A');

  const { id, unitLabel } = await manager.call(api.create, { body });
  expect(unitLabel).toBe('6A');
  expect(await world.db.selectFrom('requests').select('tenancyId').where('id', '=', id).execute()).toEqual([
    { tenancyId: null },
  ]);
  expect((await next.call(api.list)).items).toEqual([]);
});
