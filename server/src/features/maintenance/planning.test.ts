import { DAY } from '@resident/domain/core/calendar';
import { maintenanceApi as api } from '@resident/domain/features/maintenance/contract';
import { afterAll, expect, test } from 'vitest';
import { watchHints } from '../../testing/hints';
import { advance, report } from '../../testing/maintenance';
import { addBuilding } from '../../testing/people';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);
world.travel('2027-11-05T16:00:00Z');

const building = await addBuilding(world);
const [maya, manager] = [await building.resident('4B'), await building.staff('manager')];
const assign = (params, assigneeId: string | null) =>
  manager.call(api.assign, { params, body: { assigneeId } });
const visit = (params, date: string, time: string) =>
  manager.call(api.scheduleVisit, { params, body: { date, time } });

test("only this building's managers and maintenance staff can be assigned", async () => {
  const params = await report(maya);
  const sam = await building.staff('maintenance');
  expect((await manager.call(api.assignees)).items).toMatchObject([
    { id: sam.membershipId },
    { id: manager.membershipId },
  ]);
  for (const { membershipId } of [
    maya,
    await building.staff('desk'),
    await (await addBuilding(world)).staff('manager'),
  ]) {
    const refusal = await manager.refused(api.assign, { params, body: { assigneeId: membershipId } });
    expect(refusal.fields).toHaveProperty('assigneeId');
  }
});

test('assigning and unassigning show on the timeline, and a repeat adds nothing', async () => {
  const params = await report(maya);
  const { membershipId } = await building.staff('maintenance', 'Sam @ Ortiz Plumbing');
  for (const assigneeId of [membershipId, membershipId, null, null]) await assign(params, assigneeId);
  expect((await maya.call(api.get, { params })).events.slice(1)).toMatchObject([
    { type: 'assignment', text: 'Sam @ Ortiz Plumbing' },
    { type: 'assignment', text: null },
  ]);
});

test('staff with no name yet are offered by email, which the household never sees', async () => {
  const params = await report(maya);
  const { membershipId, email } = await building.staff('maintenance', '');
  expect((await manager.call(api.assignees)).items).toContainEqual({
    id: membershipId,
    name: email,
    role: 'maintenance',
  });
  await assign(params, membershipId);
  expect(JSON.stringify([await maya.call(api.get, { params }), await maya.call(api.list)])).not.toContain(
    email,
  );
});

test("a visit is set on the building's clock, across a clock change, and never in the past", async () => {
  const params = await report(maya);
  expect((await visit(params, '2027-11-06', '09:00')).visitAt).toBe('2027-11-06T13:00:00.000Z');
  expect((await visit(params, '2027-11-07', '09:00')).visitAt).toBe('2027-11-07T14:00:00.000Z');
  const body = { date: '2027-11-05', time: '11:59' };
  expect((await manager.refused(api.scheduleVisit, { params, body })).code).toBe('visit_in_past');
});

test('setting and calling off a visit show on the timeline, and a repeat adds nothing', async () => {
  const params = await report(maya);
  for (let repeat = 0; repeat < 2; repeat++) await visit(params, '2027-12-01', '10:00');
  for (let repeat = 0; repeat < 2; repeat++) await manager.call(api.cancelVisit, { params });
  expect((await maya.call(api.get, { params })).events.slice(1)).toMatchObject([
    { type: 'visit', visitAt: '2027-12-01T15:00:00.000Z' },
    { type: 'visit', visitAt: null },
  ]);
});

test('closing a request drops a visit that is still to come, and keeps one that has passed', async () => {
  const [cancelled, early, visited, waiting] = [
    await report(maya),
    await report(maya),
    await report(maya),
    await report(maya),
  ];
  for (const params of [cancelled, early, waiting]) await visit(params, '2027-12-01', '10:00');
  await visit(visited, '2027-11-06', '09:00');
  world.travel(2 * DAY);
  await maya.call(api.cancel, { params: cancelled });
  for (const params of [early, visited]) await advance(manager, params, 'resolved');
  await advance(manager, waiting, 'on_hold');

  const seen = await Promise.all(
    [cancelled, early, visited, waiting].map((params) => maya.call(api.get, { params })),
  );
  expect(seen.map(({ visitAt }) => visitAt)).toEqual([
    null,
    null,
    '2027-11-06T13:00:00.000Z',
    '2027-12-01T15:00:00.000Z',
  ]);
});

test('a closed request takes no assignee and no visit', async () => {
  const params = await report(maya);
  await advance(manager, params, 'resolved');
  const body = { assigneeId: manager.membershipId, date: '2030-01-01', time: '10:00' };
  for (const endpoint of [api.assign, api.scheduleVisit])
    expect((await manager.refused(endpoint, { params, body })).code).toBe('request_closed');
});

test('each change is hinted to the household and to those who work on repairs, and to nobody else', async () => {
  const hear = [await building.roommate(maya), await building.staff('maintenance')];
  const deaf = [
    await building.resident('5A'),
    await building.staff('desk'),
    await (await addBuilding(world)).staff('manager'),
  ];
  const watchers = await Promise.all([...hear, ...deaf].map((person) => watchHints(world, person)));
  await Promise.all(watchers.map((hints) => hints()));

  const params = await report(maya);
  await assign(params, manager.membershipId);
  await visit(params, '2030-01-01', '10:00');
  await maya.call(api.comment, { params, body: { text: 'Ring twice' } });
  await advance(manager, params, 'resolved');
  await maya.call(api.rate, { params, body: { rating: 5 } });

  const seven = Array(7).fill({ topic: 'requests', id: params.requestId });
  expect(await Promise.all(watchers.map((hints) => hints()))).toEqual([seven, seven, [], [], []]);
});
