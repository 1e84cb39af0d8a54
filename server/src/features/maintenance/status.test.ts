import { maintenanceApi as api } from '@resident/domain/features/maintenance/contract';
import { requestStatuses } from '@resident/domain/features/maintenance/rules';
import { afterAll, expect, test } from 'vitest';
import { addBuilding } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { advance, report } from '../../testing/maintenance';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

const building = await addBuilding(world);
const [maya, manager, sam] = [
  await building.resident('4B'),
  await building.staff('manager'),
  await building.staff('maintenance'),
];

async function requestThatIs(status) {
  const params = await report(maya);
  await advance(manager, params, status);
  return params;
}

test.each([
  ['submitted', ['in_progress', 'cancelled']],
  ['in_progress', ['on_hold', 'resolved']],
  ['on_hold', ['in_progress', 'resolved']],
  ['resolved', []],
  ['cancelled', []],
])('staff can take a request from %s to exactly %j', async (from, allowed) => {
  for (const status of requestStatuses) {
    const params = await requestThatIs(from);
    const before = await maya.call(api.get, { params });
    const answer = await sam.send(api.setStatus, { params, body: { status, text: 'Because' } });
    const after = await maya.call(api.get, { params });
    if (allowed.includes(status)) {
      expect(after.status).toBe(status);
      expect(after.events.slice(before.events.length)).toMatchObject([
        { type: 'status', fromStatus: from, toStatus: status, text: 'Because', authorName: sam.name },
      ]);
    } else {
      expect([answer.status, after]).toEqual([409, before]);
    }
  }
});

test.each(requestStatuses)('what a resident can do with a request that is %s', async (status) => {
  const params = await requestThatIs(status);
  expect((await maya.send(api.rate, { params, body: { rating: 4 } })).status).toBe(
    status === 'resolved' ? 200 : 409,
  );
  expect((await maya.send(api.cancel, { params })).status).toBe(status === 'submitted' ? 200 : 409);
  await maya.call(api.comment, { params, body: { text: 'Thank you' } });
});

test('a rating is a whole number from 1 to 5, given once for the household', async () => {
  const params = await requestThatIs('resolved');
  for (const rating of [0, 6, 2.5])
    expect((await maya.refused(api.rate, { params, body: { rating } })).fields).toHaveProperty('rating');
  const answers = await atOnce(5, (index) => maya.send(api.rate, { params, body: { rating: index + 1 } }));
  expect(tally(answers)).toEqual({ 200: 1, 409: 4 });
  expect((await sam.call(api.get, { params })).rating).toBe(answers.findIndex(({ ok }) => ok) + 1);
});

test('of a cancellation and a start at once, one wins', async () => {
  for (let round = 0; round < 10; round++) {
    const params = await report(maya);
    const answers = await Promise.all([
      maya.send(api.cancel, { params }),
      sam.send(api.setStatus, { params, body: { status: 'in_progress' } }),
    ]);
    expect(tally(answers)).toEqual({ 200: 1, 409: 1 });
    const { events } = await maya.call(api.get, { params });
    expect(events.map(({ toStatus }) => toStatus)).toEqual([
      'submitted',
      answers[0].ok ? 'cancelled' : 'in_progress',
    ]);
  }
});

test('many changes at once leave an unbroken timeline', async () => {
  const params = await requestThatIs('in_progress');
  const wishes = ['on_hold', 'in_progress', 'on_hold', 'in_progress', 'resolved'];
  const answers = await atOnce(20, (index) =>
    sam.send(api.setStatus, { params, body: { status: wishes[index % 5] } }),
  );
  const { status, events } = await maya.call(api.get, { params });
  expect(status).toBe('resolved');
  expect(tally(answers)).toEqual({ 200: events.length - 2, 409: 22 - events.length });
  expect(events.slice(1).map(({ fromStatus }) => fromStatus)).toEqual(
    events.slice(0, -1).map(({ toStatus }) => toStatus),
  );
});

test('every change of status is audited, by resident and staff alike', async () => {
  const [cancelled, started] = [await report(maya), await report(maya)];
  await maya.call(api.cancel, { params: cancelled });
  await advance(sam, started, 'in_progress');
  const entries = await world.db
    .selectFrom('audit_entries')
    .select(['action', 'userId', 'details'])
    .where('subjectId', 'in', [cancelled.requestId, started.requestId])
    .orderBy('id')
    .execute();
  expect(entries).toEqual([
    {
      action: 'request.status_changed',
      userId: maya.userId,
      details: { from: 'submitted', to: 'cancelled' },
    },
    {
      action: 'request.status_changed',
      userId: sam.userId,
      details: { from: 'submitted', to: 'in_progress' },
    },
  ]);
});
