import { afterAll, expect, test } from 'vitest';
import { inTransaction } from '../../core/work';
import { addDevice, sentTo } from '../../testing/notifications';
import { addBuilding } from '../../testing/people';
import { startWorld } from '../../testing/world';
import { notify, withdrawNotifications } from './surface';

const world = await startWorld();
afterAll(world.close);

test('a push for a phone, an email for the rest, and nothing once withdrawn', async () => {
  const building = await addBuilding(world);
  const [a, b] = [await building.resident('4B'), await building.resident('5A')];
  await addDevice(world, a);
  await inTransaction(world.services, async (work) => {
    for (const id of ['one', 'two']) {
      const say = () => ({ title: 'Water off', body: id });
      await notify(work, {
        buildingId: building.id,
        to: 'residents',
        category: 'updates',
        type: 'post',
        id,
        path: 'x',
        say,
      });
    }
    await withdrawNotifications(work, { type: 'post', id: 'two' });
  });
  expect(await sentTo(world, a)).toMatchObject({ mail: [], push: [{ id: 'one' }] });
  expect(await sentTo(world, b)).toMatchObject({
    mail: [{ subject: `${building.name}: Water off` }],
    push: [],
  });
  expect(await world.db.selectFrom('deliveries').selectAll().execute()).toEqual([]);
});
