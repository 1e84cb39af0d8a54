import { addDays, dateIn, DAY } from '@resident/domain/core/calendar';
import { filesApi } from '@resident/domain/core/files';
import { homeApi } from '@resident/domain/features/home/contract';
import { moveInApi as api } from '@resident/domain/features/move-in/contract';
import { mostSteps } from '@resident/domain/features/move-in/rules';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { jpeg, pdf } from '../../testing/images';
import { addSlot, addStep, stepOf, submitStep } from '../../testing/move-in';
import { addDevice, sentTo } from '../../testing/notifications';
import { addBuilding } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { startWorld } from '../../testing/world';
import { eraseMoveInDocuments } from './jobs';

const world = await startWorld();
afterAll(world.close);

async function arrange() {
  const building = await addBuilding(world);
  return { building, manager: await building.staff('manager'), resident: await building.resident('4B') };
}
const isComplete = async (resident) => (await resident.call(api.checklist)).moveInComplete;
const pushes = async (person) =>
  (await sentTo(world, person)).push.map(({ title, body }) => `${title} | ${body}`);
const opens = async (person, fileKey) => (await person.send(filesApi.download, { params: { fileKey } })).ok;

describe('the checklist', () => {
  test('steps go in order, come back with a reason, and the last approval finishes the move-in', async () => {
    const { manager, resident } = await arrange();
    for (const person of [manager, resident]) await addDevice(world, person);
    const first = await addStep(manager, 'info', { title: 'Contact' });
    const second = await addStep(manager, 'info', { title: 'Parking' });
    const early = { params: second, body: { value: 'Bay 4' } };
    expect(await resident.refused(api.submit, early)).toMatchObject({ message: 'First submit “Contact”.' });

    const stale = await submitStep(resident, first);
    expect((await resident.refused(api.submit, { ...early, params: first })).code).toBe('step_closed');
    await manager.call(api.reject, { params: stale, body: { reason: 'Add a number.' } });
    expect(await stepOf(resident, first)).toMatchObject({
      status: 'rejected',
      rejectReason: 'Add a number.',
    });
    expect((await resident.refused(api.submit, early)).code).toBe('step_blocked');

    const reviews = [await submitStep(resident, first), await submitStep(resident, second)];
    expect((await manager.refused(api.approve, { params: stale })).status).toBe(404);
    expect((await manager.call(api.list)).items).toMatchObject([
      { unitLabel: '4B', toReview: 2, done: 0, total: 2 },
    ]);
    expect((await resident.call(homeApi.get)).moveIn).toHaveLength(2);
    await Promise.all(reviews.map((params) => manager.call(api.approve, { params })));

    expect(await isComplete(resident)).toBe(true);
    expect((await resident.call(homeApi.get)).moveIn).toEqual([]);
    expect(await manager.call(api.counts)).toEqual({ review: 0 });
    expect((await manager.refused(api.reject, { params: reviews[0], body: { reason: 'No' } })).status).toBe(
      409,
    );
    expect(await pushes(manager)).toContain('Move-in step to review | 4B: Parking');
    expect(await pushes(resident)).toEqual(
      expect.arrayContaining([
        'A move-in step needs another look | Contact: Add a number.',
        "You're all moved in | Every step is done. Welcome home.",
      ]),
    );
  });

  test('an acknowledgement is of the words that were read, and keeps them', async () => {
    const { manager, resident } = await arrange();
    const params = await addStep(manager, 'acknowledge', { body: 'No dogs.' });
    const reword = (body) =>
      manager.call(api.editStep, { params, body: { title: 'Rules', body, required: true } });
    await reword('No cats.');
    expect((await resident.refused(api.submit, { params, body: { version: 1 } })).code).toBe('step_reworded');
    await submitStep(resident, params, { version: 2 });
    await reword('No pets.');
    await manager.call(api.removeStep, { params });
    const { steps } = await manager.call(api.get, { params: { memberId: resident.membershipId } });
    expect(steps).toMatchObject([{ title: 'Rules', body: 'No cats.' }]);
  });

  test('each kind of step takes its own kind of answer', async () => {
    const { manager, resident } = await arrange();
    const params = await addStep(manager, 'upload');
    const { key: fileKey } = await resident.upload(pdf);
    expect((await resident.refused(api.submit, { params, body: { value: 'Later' } })).fields).toHaveProperty(
      'fileKey',
    );
    expect((await resident.refused(api.submit, { params, body: { fileKey, value: 'x' } })).code).toBe(
      'wrong_step_type',
    );
  });

  test('edits can finish a move-in, and never reopen one', async () => {
    const { building, manager, resident } = await arrange();
    const first = await addStep(manager, 'info');
    const second = await addStep(manager, 'upload');
    await manager.call(api.moveStep, { params: second, body: { direction: 'earlier' } });
    expect((await manager.call(api.steps)).items.map(({ type }) => type)).toEqual(['upload', 'info']);
    await manager.call(api.waive, { params: { ...first, memberId: resident.membershipId } });
    expect(await isComplete(resident)).toBe(false);
    await manager.call(api.removeStep, { params: second });
    await addStep(manager, 'acknowledge');
    expect(await resident.call(api.checklist)).toMatchObject({
      moveInComplete: true,
      steps: [{ status: 'waived' }],
    });
    expect((await (await building.resident('5A')).call(homeApi.get)).moveIn).toHaveLength(2);
  });

  test('nobody is asked to redo a step that was removed', async () => {
    const { manager, resident } = await arrange();
    const step = await addStep(manager, 'info');
    const params = await submitStep(resident, step);
    await manager.call(api.removeStep, { params: step });
    expect((await manager.refused(api.reject, { params, body: { reason: 'No' } })).code).toBe('step_removed');
    await manager.call(api.approve, { params });
    expect(await manager.call(api.counts)).toEqual({ review: 0 });
  });

  test('those who already live there can be marked together, and the lists page by unit', async () => {
    const { building, manager, resident } = await arrange();
    await building.resident('10A');
    await building.resident('9C');
    const newcomer = await building.resident('5A', { startsOn: '2190-01-01' });
    await manager.call(api.addStarterSteps);
    expect((await manager.refused(api.addStarterSteps)).code).toBe('has_steps');
    await manager.call(portfolioApi.invite, { params: { tenancyId: resident.tenancyId }, body: {} });
    expect(await manager.call(api.markAllMovedIn, { body: { startedBy: '2100-01-01' } })).toEqual({
      count: 4,
    });

    const query = { status: 'finished', limit: 2 } as const;
    const page = await manager.call(api.list, { query });
    const rest = await manager.call(api.list, { query: { ...query, cursor: page.nextCursor } });
    expect([...page.items, ...rest.items].map(({ unitLabel }) => unitLabel)).toEqual(['4B', '9C', '10A']);
    expect(await isComplete(newcomer)).toBe(false);
    await manager.call(api.markMovedIn, { params: { memberId: newcomer.membershipId } });
    expect((await manager.call(api.list, { query: { status: 'open' } })).items).toEqual([]);
  });
});

describe('times', () => {
  test('ten households race for the last place, and one gets it', async () => {
    const { building, manager, resident } = await arrange();
    const params = await addStep(manager, 'slot');
    const body = await addSlot(building, manager, params, { capacity: 2 });
    await resident.call(api.pickSlot, { params, body });
    const rivals = await atOnce(10, (index) => building.resident(`${index + 5}A`));
    const answers = await Promise.all(rivals.map((rival) => rival.send(api.pickSlot, { params, body })));
    expect(tally(answers)).toEqual({ 200: 1, 409: 9 });
    expect(await answers.find(({ ok }) => !ok).json()).toMatchObject({ code: 'slot_filled' });
    const [slot] = (await manager.call(api.slots, { params })).items;
    expect(slot).toMatchObject({ placesLeft: 0, unitLabels: ['4B', expect.any(String)] });
    expect((await resident.call(api.slots, { params })).items[0].unitLabels).toEqual([]);
  });

  test('a household holds one time, which completes the step for all of it, later roommates too', async () => {
    const { building, manager, resident } = await arrange();
    const roommate = await building.roommate(resident);
    const params = await addStep(manager, 'slot');
    const monday = await addSlot(building, manager, params);
    const tuesday = await addSlot(building, manager, params, { inDays: 4 });
    await Promise.all([
      resident.call(api.pickSlot, { params, body: monday }),
      roommate.call(api.pickSlot, { params, body: tuesday }),
    ]);
    const { items } = await manager.call(api.slots, { params });
    expect(items.map(({ placesLeft }) => placesLeft).sort()).toEqual([0, 1]);
    expect(await isComplete(roommate)).toBe(true);

    const latecomer = await building.roommate(resident);
    expect(await stepOf(latecomer, params)).toMatchObject({ status: 'approved' });
    await addStep(manager, 'info');
    expect((await latecomer.call(homeApi.get)).moveIn).toEqual([]);
  });

  test('a household is offered no time before its tenancy begins', async () => {
    const { building, manager } = await arrange();
    const incoming = await building.resident('5A', {
      startsOn: addDays(dateIn(building.timezone, world.now()), 5),
    });
    const params = await addStep(manager, 'slot');
    const early = await addSlot(building, manager, params, { inDays: 4 });
    const onTheDay = await addSlot(building, manager, params, { inDays: 5 });
    expect((await incoming.call(api.slots, { params })).items).toMatchObject([{ id: onTheDay.slotId }]);
    expect(await incoming.refused(api.pickSlot, { params, body: early })).toMatchObject({ status: 404 });
    expect(await incoming.call(api.pickSlot, { params, body: onTheDay })).toMatchObject({
      moveInComplete: true,
    });
  });

  test('a withdrawn time is announced and can be replaced; one that has begun cannot', async () => {
    const { building, manager, resident } = await arrange();
    await addDevice(world, resident);
    const params = await addStep(manager, 'slot');
    const slots = [];
    for (const inDays of [2, 3, 4, 20]) slots.push(await addSlot(building, manager, params, { inDays }));
    await expect(addSlot(building, manager, params)).rejects.toThrow('slots_overlap');
    await expect(addSlot(building, manager, params, { inDays: -1 })).rejects.toThrow('slot_past');

    await resident.call(api.pickSlot, { params, body: slots[0] });
    await manager.call(api.removeSlot, { params: slots[0] });
    expect(await pushes(resident)).toContainEqual(
      expect.stringMatching(/^Your booked time was canceled.*9:00/),
    );
    await resident.call(api.pickSlot, { params, body: slots[1] });
    world.travel(5 * DAY);
    expect((await resident.refused(api.pickSlot, { params, body: slots[3] })).code).toBe('slot_begun');
  });
});

describe('documents', () => {
  test('a roommate cannot open one, and a replaced one is erased', async () => {
    const { building, manager, resident } = await arrange();
    const params = await addStep(manager, 'upload');
    const { key } = await resident.upload(await jpeg());
    const review = await submitStep(resident, params, { fileKey: key });
    expect([await opens(manager, key), await opens(await building.roommate(resident), key)]).toEqual([
      true,
      false,
    ]);

    await manager.call(api.reject, { params: review, body: { reason: 'Blurred' } });
    await submitStep(resident, params, { fileKey: (await resident.upload(pdf)).key });
    await world.runJobs();
    await expect(world.services.fileStore.get(key)).rejects.toThrow();
  });

  test("ninety days after a move-out they are erased with the typed answers, and a neighbour's stay", async () => {
    const { building, manager, resident } = await arrange();
    const neighbour = await building.resident('5A');
    const [upload, info, time] = [
      await addStep(manager, 'upload'),
      await addStep(manager, 'info'),
      await addStep(manager, 'slot'),
    ];
    const keys = [];
    for (const person of [resident, neighbour]) {
      keys.push((await person.upload(pdf)).key);
      await submitStep(person, upload, { fileKey: keys.at(-1) });
      await submitStep(person, info);
    }
    await resident.call(api.pickSlot, { params: time, body: await addSlot(building, manager, time) });
    await manager.call(portfolioApi.endTenancy, { params: { tenancyId: resident.tenancyId } });
    expect((await manager.call(api.slots, { params: time })).items).toMatchObject([{ placesLeft: 1 }]);
    expect((await manager.call(api.list)).items).toMatchObject([{ unitLabel: '5A' }]);
    expect((await manager.call(api.list, { query: { status: 'left' } })).items).toMatchObject([
      { unitLabel: '4B' },
    ]);

    const keptAfter = async (days) => {
      world.travel(days * DAY);
      await eraseMoveInDocuments.run(world.services, {});
      await world.runJobs();
      return Promise.all(keys.map((key) => world.services.fileStore.get(key).then(Boolean, () => false)));
    };
    expect(await keptAfter(89)).toEqual([true, true]);
    expect(await keptAfter(2)).toEqual([false, true]);
    const { steps } = await manager.call(api.get, { params: { memberId: resident.membershipId } });
    expect(steps.map(({ file, value }) => file ?? value)).toEqual([null, null, null]);
  });
});

test('a full checklist takes another step only once one is removed', async () => {
  const { manager } = await arrange();
  const first = await addStep(manager, 'info');
  for (let count = 1; count < mostSteps; count++) await addStep(manager, 'info');
  const body = { title: 'One more', body: 'Tell us.', type: 'info', required: true } as const;
  expect((await manager.refused(api.addStep, { body })).code).toBe('too_many_steps');
  await manager.call(api.removeStep, { params: first });
  await manager.call(api.addStep, { body });
});
