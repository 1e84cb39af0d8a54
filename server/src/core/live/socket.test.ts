import { once } from 'node:events';
import { livePath } from '@resident/domain/core/live';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { Client } from '../../testing/client';
import { takeFrames } from '../../testing/hints';
import { addBuilding, type Resident } from '../../testing/people';
import { listen } from '../../testing/socket';
import { startWorld } from '../../testing/world';
import { openPostgres } from '../database/postgres';
import { liveChannel } from './events';

const world = await startWorld();
afterAll(world.close);
const building = await addBuilding(world);
const [maya, manager] = [await building.resident('4B'), await building.staff('manager')];
const base = world.url.replace('http', 'ws');

const body = {
  category: 'other',
  location: 'Hall',
  description: 'The door sticks.',
  entryPermitted: true,
} as const;

async function reportFor({ tenancyId }: Resident) {
  const { id } = await manager.call(maintenanceApi.create, { body: { ...body, tenancyId } });
  return { type: 'hint', topic: 'requests', id };
}

async function expectHints(client: Client) {
  const live = await listen(client);
  const hint = await reportFor(maya);
  await expect.poll(() => live.frames).toContainEqual(hint);
}

test.each([
  ['not JSON', '{'],
  ['null', 'null'],
  ['bytes', Buffer.from([0xff, 0x00])],
  ['an unknown type', '{"type":"hint","topic":"me"}'],
  ['a malformed id', '{"type":"join","membershipId":"4B"}'],
  ['a second sign-in', JSON.stringify({ type: 'auth', token: manager.accessToken })],
])('%s closes the socket as a bad frame', async (_, frame) => {
  const live = await listen(maya);
  live.socket.send(frame);
  expect(await live.closed).toBe(4400);
});

test.each([
  ['a join before signing in', {}, { type: 'join', membershipId: maya.membershipId }],
  ['another site', { origin: 'https://example.com' }, { type: 'auth', token: maya.accessToken }],
])('%s is turned away', async (_, options, frame) => {
  const socket = new WebSocket(base + livePath, options);
  socket.on('open', () => {
    socket.send(JSON.stringify(frame));
  });
  expect((await once(socket, 'close'))[0]).toBe(4400);
});

test('an upgrade of any other route is refused', async () => {
  await expect(once(new WebSocket(`${base}/healthz`), 'open')).rejects.toThrow('400');
});

test('a frame may be 64 KB and no more', async () => {
  const live = await listen(maya);
  live.socket.send('{"type":"ping"}'.padEnd(64 * 1024));
  await expect.poll(() => live.frames).toContainEqual({ type: 'pong' });
  live.socket.send('{"type":"ping"}'.padEnd(64 * 1024 + 1));
  expect(await live.closed).toBe(1009);
});

test('a flood of frames cuts that socket off, and no other', async () => {
  const [flooding, calm] = [await listen(maya), await listen(maya)];
  const join = JSON.stringify({ type: 'join', membershipId: maya.membershipId });
  for (let sent = 0; sent < 1000; sent++) flooding.socket.send(join);
  expect(await flooding.closed).toBe(1006);
  expect(await calm.ask({ type: 'ping' })).toEqual({ type: 'pong' });
});

test.each([false, true])('signing out closes the socket (everywhere: %s)', async (everywhere) => {
  const roommate = await building.roommate(maya);
  const [leaving, staying] = [await listen(roommate), await listen(maya)];
  await roommate.call(accountsApi.signOut, { body: { everywhere } });
  expect(await leaving.closed).toBe(4401);
  expect(await staying.ask({ type: 'ping' })).toEqual({ type: 'pong' });
});

test.each([
  [
    'removal',
    'refused',
    (who: Resident) => manager.call(portfolioApi.removeMember, { params: { memberId: who.membershipId } }),
  ],
  [
    'move-out',
    'joined',
    (who: Resident) => manager.call(portfolioApi.endTenancy, { params: { tenancyId: who.tenancyId } }),
  ],
])("after %s an open socket hears nothing of the household's requests", async (label, rejoining, end) => {
  const leaver = await building.resident(label);
  const { id: requestId } = await reportFor(leaver);
  const { userId, membershipId } = leaver;
  const live = await listen(leaver);
  const commentAndHear = async () => {
    await manager.call(maintenanceApi.comment, { params: { requestId }, body: { text: 'On our way.' } });
    return JSON.stringify(await takeFrames(world, [{ userId, live }])).includes(requestId);
  };
  expect(await commentAndHear()).toBe(true);
  await end(leaver);
  expect(await commentAndHear()).toBe(false);
  expect(await live.ask({ type: 'join', membershipId })).toMatchObject({ type: rejoining });
  expect(await commentAndHear()).toBe(false);
});

test('an unreadable event makes clients start afresh, and hints go on', async () => {
  const live = await listen(maya);
  await sql`select pg_notify(${liveChannel}, 'not an event')`.execute(world.db);
  expect(await live.closed).toBe(4409);
  await expectHints(maya);
});

describe.runIf(world.databaseUrl)('on PostgreSQL', () => {
  test('a cut listener makes clients start afresh, and hints go on', async () => {
    const live = await listen(maya);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and (query like 'listen %' or query = 'select 1')`.execute(world.db);
    expect(await live.closed).toBe(4409);
    await expectHints(maya);
  });

  test('hints and sign-outs reach the sockets of a second server', async () => {
    const second = await startWorld({ database: openPostgres(world.databaseUrl ?? '', world.services.log) });
    onTestFinished(second.close);
    const roommate = await building.roommate(maya);
    const there = new Client(second.url, roommate.accessToken, roommate.membershipId);
    await expectHints(there);
    const live = await listen(there);
    await roommate.call(accountsApi.signOut, { body: {} });
    expect(await live.closed).toBe(4401);
  });
});
