import { filesApi } from '@resident/domain/core/files';
import { homeApi } from '@resident/domain/features/home/contract';
import { maintenanceApi as api } from '@resident/domain/features/maintenance/contract';
import { afterAll, expect, test } from 'vitest';
import { jpeg } from '../../testing/images';
import { addBuilding } from '../../testing/people';
import { listen } from '../../testing/socket';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

const leak = {
  category: 'plumbing',
  location: 'Kitchen',
  description: 'The tap leaks at the base.',
  entryPermitted: true,
};

test('a resident reports a repair with a photo and watches a manager fix it', async () => {
  const building = await addBuilding(world);
  const [maya, manager] = [await building.resident('4B'), await building.staff('manager', 'Dana Ito')];
  const live = await listen(maya);
  const photo = await maya.upload(await jpeg());

  const request = await maya.call(api.create, { body: { ...leak, photoKeys: [photo.key] } });
  expect(request).toMatchObject({
    number: 1001,
    status: 'submitted',
    unitLabel: '4B',
    photoKeys: [photo.key],
  });
  expect((await maya.call(homeApi.get)).requests).toMatchObject([{ id: request.id }]);
  expect((await manager.call(api.list)).items).toMatchObject([{ id: request.id }]);
  expect((await manager.send(filesApi.download, { params: { fileKey: photo.key } })).status).toBe(200);

  const params = { requestId: request.id };
  await manager.call(api.assign, { params, body: { assigneeId: manager.membershipId } });
  await manager.call(api.setStatus, { params, body: { status: 'in_progress' } });
  expect(await manager.call(api.counts)).toMatchObject({ open: 1, in_progress: 1, mine: 1, unassigned: 0 });
  await manager.call(api.setStatus, { params, body: { status: 'resolved', text: 'New washer fitted.' } });

  const seen = await maya.call(api.get, { params });
  expect(seen.assigneeName).toBe('Dana Ito');
  expect(seen.events.map((event) => event.toStatus ?? event.type)).toEqual([
    'submitted',
    'assignment',
    'in_progress',
    'resolved',
  ]);
  await expect.poll(() => live.frames.filter(({ type }) => type === 'hint')).toHaveLength(4);
  expect((await maya.call(homeApi.get)).requests).toEqual([]);
});
