import { amenitiesApi as api } from '@resident/domain/features/amenities/contract';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { addAmenity, timeAhead } from '../../testing/amenities';
import { Client } from '../../testing/client';
import { cleanUpCommands, resident } from '../../testing/command';
import { addBuilding } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { serveSettings } from '../../testing/serving';
import { startWorld } from '../../testing/world';

afterEach(cleanUpCommands);

test.runIf(process.env.TEST_CLUSTER_URL)(
  '200 residents racing through two server processes fill capacities 1 and 3 exactly',
  { timeout: 180_000 },
  async () => {
    const world = await startWorld();
    onTestFinished(world.close);
    const shared = { DATABASE_URL: world.databaseUrl, SECRET: world.services.secret };
    const servers = await atOnce(2, async () =>
      resident(['serve'], { ...(await serveSettings()), ...shared }).ready(),
    );
    const building = await addBuilding(world);
    const manager = await building.staff('manager');
    const racers = await atOnce(200, async (index) => {
      const { accessToken, membershipId } = await building.resident(`${index + 1}A`);
      return new Client(servers[index % 2], accessToken, membershipId);
    });
    // With connections already open, the first racers really do arrive together.
    await Promise.all(racers.map((racer) => racer.call(api.list)));

    for (const capacity of [1, 3]) {
      const { id: amenityId } = await addAmenity(manager, { capacity });
      const body = { amenityId, startsAt: timeAhead(building, 2, '09:00') };
      const answers = await Promise.all(racers.map((racer) => racer.send(api.book, { body })));
      expect.soft(tally(answers)).toEqual({ 200: capacity, 409: 200 - capacity });
      const refusals = await Promise.all(answers.filter(({ ok }) => !ok).map((answer) => answer.json()));
      expect(new Set(refusals.map(({ message }) => message))).toEqual(new Set(['Slot just filled']));
      const stored = await world.db
        .selectFrom('bookings')
        .select('id')
        .where('amenityId', '=', amenityId)
        .execute();
      expect.soft(stored).toHaveLength(capacity);
    }
  },
);
