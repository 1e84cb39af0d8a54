// Runs the real server in a process of its own, with a second port on which tests arrange and observe.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { addBuilding } from '@resident/server/testing/people';
import prepareDatabase from '@resident/server/testing/setup-embedded';
import { startWorld } from '@resident/server/testing/world';

const removeSnapshot = await prepareDatabase();
const world = await startWorld();

async function building() {
  const added = await addBuilding(world);
  const { accessToken, membershipId, email } = await added.staff('manager', 'Dana Reyes');
  const resident = await added.resident('4B', { name: 'Sam Okafor' });
  return {
    manager: { accessToken, membershipId, email },
    resident: { email: resident.email, tenancyId: resident.tenancyId, membershipId: resident.membershipId },
    desk: { email: (await added.staff('desk')).email },
  };
}

async function outbox() {
  await world.runJobs();
  return world.outbox;
}

const backstage = createServer((request, response) => {
  void (request.url === '/outbox' ? outbox() : building()).then((answer) =>
    response.end(JSON.stringify(answer)),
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
