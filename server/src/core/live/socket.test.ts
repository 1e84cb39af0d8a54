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
import { listen, type Listening } from '../../testing/socket';
import { startWorld } from '../../testing/world';
import { openPostgres } from '../database/postgres';
import { inTransaction } from '../work';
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
])('%s closes the socket, and a new one hears nothing of the household', async (label, rejoining, end) => {
  const leaver = await building.resident(label);
  const { id: requestId } = await reportFor(leaver);
  const { userId, membershipId } = leaver;
  const commentAndHear = async (live: Listening) => {
    await manager.call(maintenanceApi.comment, { params: { requestId }, body: { text: 'On our way.' } });
    return JSON.stringify(await takeFrames(world, [{ userId, live }])).includes(requestId);
  };
  const first = await listen(leaver);
  expect(await commentAndHear(first)).toBe(true);
  await end(leaver);
  expect(await first.closed).toBe(4403);
  const second = await listen(leaver);
  expect(await second.ask({ type: 'join', membershipId })).toMatchObject({ type: rejoining });
  expect(await commentAndHear(second)).toBe(false);
});

function publish(messages: object[]) {
  return inTransaction(world.services, async (work) => {
    for (const message of messages) work.publish(`user:${maya.userId}`, message);
  });
}

const messagesIn = ({ frames }: Listening) =>
  frames.flatMap((frame) => (frame.type === 'message' ? [frame.message] : []));

test('messages too long for one NOTIFY arrive whole and in order', async () => {
  const live = await listen(maya);
  const messages = ['😀'.repeat(2000), 'short', 'a'.repeat(40_000), '\u0001'.repeat(2000)].map((text) => ({
    text,
  }));
  await publish(messages);
  await expect.poll(() => messagesIn(live)).toEqual(messages);
});

test('a client that stops reading is cut off instead of being buffered for, and others hear everything', async () => {
  const [stalled, reading] = [await listen(maya), await listen(maya)];
  stalled.socket.pause();
  // Far more than the two ends' kernels will hold.
  const rounds = 160;
  for (let round = 0; round < rounds; round++) {
    await publish([{ round, text: 'a'.repeat(100_000) }]);
    await reading.ask({ type: 'ping' });
  }
  await expect.poll(() => messagesIn(reading).length).toBe(rounds);
  stalled.socket.resume();
  expect(await stalled.closed).toBe(1006);
  expect(messagesIn(stalled).length).toBeLessThan(rounds);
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
