import { filesApi } from '@resident/domain/core/files';
import { maintenanceApi as api } from '@resident/domain/features/maintenance/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { afterAll, expect, test } from 'vitest';
import { formWith } from '../../testing/client';
import { jpeg, pdf } from '../../testing/images';
import { addBuilding } from '../../testing/people';
import { atOnce } from '../../testing/races';
import { everythingStored } from '../../testing/stored';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);
const building = await addBuilding(world);

const headers = { 'idempotency-key': 'one' };
const body = {
  category: 'other',
  location: 'Hall',
  description: 'The door sticks.',
  entryPermitted: true,
} as const;
const reused = { status: 422, code: 'key_reused' };

test('a repeat gets the first answer and writes nothing', async () => {
  const maya = await building.resident('1A');
  const first = await maya.call(api.create, { body, headers });
  const before = await everythingStored(world);
  expect(await maya.call(api.create, { body, headers })).toEqual(first);
  expect(await everythingStored(world)).toEqual(before);
});

test('twenty at once make one request', async () => {
  const maya = await building.resident('1B');
  const answers = await atOnce(20, () => maya.call(api.create, { body, headers }));
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect((await maya.call(api.list)).items).toHaveLength(1);
});

test('a key reused for another body or another action is refused', async () => {
  const maya = await building.resident('1C');
  const { id } = await maya.call(api.create, { body, headers });
  expect(await maya.refused(api.create, { body: { ...body, urgent: true }, headers })).toMatchObject(reused);
  expect(await maya.refused(api.cancel, { params: { requestId: id }, headers })).toMatchObject(reused);
});

test('an upload repeats for the same bytes only', async () => {
  const maya = await building.resident('1D');
  const first = await maya.call(filesApi.upload, { body: formWith(pdf), headers });
  expect(await maya.call(filesApi.upload, { body: formWith(pdf), headers })).toEqual(first);
  expect(await maya.refused(filesApi.upload, { body: formWith(await jpeg()), headers })).toMatchObject(
    reused,
  );
});

test('a refusal does not use the key up', async () => {
  const maya = await building.resident('1E');
  await maya.refused(api.create, { body: { ...body, followsId: maya.unitId }, headers });
  expect(await maya.call(api.create, { body, headers })).toMatchObject({ status: 'submitted' });
});

test("a key is one person's, and its answer ends with their access", async () => {
  const maya = await building.resident('1F');
  const [roommate, manager] = [await building.roommate(maya), await building.staff('manager')];
  const hers = await maya.call(api.create, { body, headers });
  expect((await roommate.call(api.create, { body, headers })).id).not.toBe(hers.id);
  await manager.call(portfolioApi.removeMember, { params: { memberId: maya.membershipId } });
  expect(await maya.refused(api.create, { body, headers })).toMatchObject({ code: 'no_access' });
});
