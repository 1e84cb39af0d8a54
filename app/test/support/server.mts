// Runs the real server in a process of its own, with a second port on which tests arrange and observe.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { storesApi } from '@resident/domain/features/stores/contract';
import { addAmenity, dayAhead } from '@resident/server/testing/amenities';
import { addDevice, sentTo } from '@resident/server/testing/notifications';
import { addAdminPerson, addBuilding } from '@resident/server/testing/people';
import { addBill } from '@resident/server/testing/rent';
import prepareDatabase from '@resident/server/testing/setup-embedded';
import { startWorld } from '@resident/server/testing/world';

const removeSnapshot = await prepareDatabase();
const world = await startWorld({ phones: { MIN_PHONE_BUILD: 1, ANDROID_APP_ID: 'com.example.resident' } });
const admin = await addAdminPerson(world);
await admin.call(storesApi.savePages, { body: { privacy: 'We keep little.', terms: '', contact: '' } });

export interface BuildingOptions {
  /** Gives both residents a phone that takes pushes. */
  devices?: boolean;
  /** Adds one, and then sets the building's switch like this. */
  hasAmenities?: boolean;
}

const actions: Record<string, (given: BuildingOptions & { email: string }) => unknown> = {
  async building({ devices, hasAmenities }) {
    const building = await addBuilding(world);
    const manager = await building.staff('manager', 'Dana Reyes');
    const resident = await building.resident('4B', { name: 'Sam Okafor' });
    const neighbour = await building.resident('5A');
    if (devices) for (const person of [resident, neighbour]) await addDevice(world, person);
    if (hasAmenities !== undefined) {
      await addAmenity(manager);
      await world.db.updateTable('buildings').set({ hasAmenities }).where('id', '=', building.id).execute();
    }
    const desk = await building.staff('desk');
    return { name: building.name, inAWeek: dayAhead(building, 7), manager, desk, resident, neighbour };
  },
  bill: async () => (await addBill(world)).resident,
  jobs: () => world.runJobs(),
  mail: ({ email }) => world.outbox.mail.filter(({ to }) => to === email),
  pushes: async (person) => (await sentTo(world, person)).push,
  devices: ({ email }) =>
    world.db
      .selectFrom('devices')
      .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['platform', 'token'])
      .where('email', '=', email)
      .execute(),
};

const backstage = createServer((request, response) => {
  json(request)
    .then((given) => actions[request.url.slice(1)](given))
    .then(
      (answer) => response.end(JSON.stringify(answer ?? null)),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
}).listen(0, '127.0.0.1');
await once(backstage, 'listening');

const { port } = backstage.address() as AddressInfo;
process.send?.({ TEST_SERVER_URL: world.url, TEST_BACKSTAGE_URL: `http://127.0.0.1:${port}` });

// Also when jest is killed, so that no server is left behind.
await once(process, 'disconnect');
backstage.close().closeAllConnections();
await world.close();
await removeSnapshot();
