import { MINUTE } from '@resident/domain/core/calendar';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { communityApi as api } from '@resident/domain/features/community/contract';
import { roomOf } from '@resident/domain/features/community/rules';
import { officeApi } from '@resident/domain/features/office/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../core/database/postgres';
import { Client } from '../../testing/client';
import {
  addNeighbour,
  inside,
  messagesOf,
  overhear,
  say,
  startDm,
  startThread,
} from '../../testing/community';
import { addDevice, sentTo } from '../../testing/notifications';
import { allPages } from '../../testing/pages';
import { addBuilding, type Member } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { listen } from '../../testing/socket';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

async function house() {
  const building = await addBuilding(world);
  const [maya, omar] = [
    await addNeighbour(building, '4B', 'Maya Chen'),
    await addNeighbour(building, '7D', 'Omar Aziz'),
  ];
  const manager = await building.staff('manager', 'Dana Reyes');
  for (const person of [maya, omar, manager]) await addDevice(world, person);
  return { building, maya, omar, manager };
}

const pushes = async (person: Member) =>
  (await sentTo(world, person)).push.map(({ title, body }) => `${title}: ${body}`);

describe('the board', () => {
  test('lists by latest activity, and filters by topic and by words in titles or replies', async () => {
    const { maya, omar } = await house();
    const drill = await maya.call(api.startThread, {
      body: { title: 'A drill?', body: ' For an hour. ', topic: 'question' },
    });
    const shelf = await omar.call(api.startThread, {
      body: { title: 'Shelf, 50% off', body: 'Oak.', topic: 'for_sale' },
    });
    await omar.call(api.reply, { params: { threadId: drill.id }, body: { body: 'Mine has masonry bits.' } });
    const listed = async (query: object) =>
      (await maya.call(api.threads, { query })).items.map(({ id }) => id);

    expect((await maya.call(api.threads)).items).toMatchObject([
      {
        title: 'A drill?',
        preview: 'For an hour.',
        replyCount: 1,
        unread: 1,
        authorName: 'Maya Chen',
        authorFloor: 4,
      },
      { id: shelf.id, replyCount: 0, unread: 0 },
    ]);
    expect(await listed({ topic: 'for_sale' })).toEqual([shelf.id]);
    expect(await listed({ search: 'MASONRY' })).toEqual([drill.id]);
    await say(maya, shelf, 'Perfecto para la reunión de 字典');
    await say(maya, await startDm(maya, omar), 'A private drill');
    await startThread((await house()).maya, 'A drill elsewhere');
    for (const search of ['50%', 'oak shel', 'REUNION', '典'])
      expect(await listed({ search }), search).toEqual([shelf.id]);
    for (const search of ['%', 'private', 'elsewhere', 'oak drill'])
      expect(await listed({ search }), search).toEqual([]);
    expect(await listed({ search: "drill':* | (!" })).toEqual([drill.id]);
    await say(omar, drill, 'Up again');
    expect(await allPages((cursor) => maya.call(api.threads, { query: { cursor, limit: 1 } }))).toMatchObject(
      [[{ id: drill.id }], [{ id: shelf.id }]],
    );
  });

  test('tells neighbours a name and a floor, and a phone number only once it is shared', async () => {
    const { maya, omar, manager } = await house();
    const profile = { name: 'Dana Reyes ✓ Staff', phone: '212 555 0142' };
    await omar.call(accountsApi.saveProfile, { body: profile });
    const thread = await startThread(omar);
    await say(manager, thread, 'The real one.');
    const dm = await startDm(maya, omar);
    await say(omar, dm, 'Hello');
    const params = { personId: omar.membershipId };
    const seen = [
      await maya.call(api.threads),
      await messagesOf(maya, thread),
      await maya.call(api.dms),
      dm,
      await maya.call(api.person, { params }),
    ];

    for (const secret of ['7D', omar.email, profile.phone, omar.unitId, omar.userId])
      expect(JSON.stringify(seen)).not.toContain(secret);
    expect((await messagesOf(maya, thread)).map(({ authorFloor }) => authorFloor)).toEqual([7, null]);
    await omar.call(accountsApi.saveProfile, { body: { ...profile, phoneVisible: true } });
    expect((await maya.call(api.person, { params })).phone).toBe(profile.phone);
  });

  test('refuses a blank or overlong message', async () => {
    const { maya } = await house();
    const thread = await startThread(maya);
    for (const body of [' \n\u200b', 'a'.repeat(2001)])
      expect((await maya.refused(api.send, { ...inside(thread), body: { body } })).fields).toHaveProperty(
        'body',
      );
  });

  test('a deleted reply leaves a trace without its words, and a thread goes with its first message', async () => {
    const { maya, omar } = await house();
    const thread = await startThread(maya);
    const reply = await say(omar, thread, 'Wrong thread');
    const heard = await overhear(world, maya, thread);
    await omar.call(api.deleteMessage, { params: { messageId: reply.id } });
    const trace = { ...reply, revision: 1, state: 'deleted', body: '' };
    expect(await heard()).toEqual([trace]);
    const [opening, second] = await messagesOf(omar, thread);
    expect(second).toEqual(trace);
    expect((await maya.call(api.threads)).items).toMatchObject([{ replyCount: 0, unread: 0 }]);

    await maya.call(api.deleteMessage, { params: { messageId: opening?.id } });
    expect((await maya.call(api.threads)).items).toEqual([]);
    expect((await omar.refused(api.messages, inside(thread))).status).toBe(404);
  });
});

describe('rooms', () => {
  test('messages sent at once are heard in the order in which they are paged, each once', async () => {
    const { maya, omar, manager } = await house();
    const thread = await startThread(maya);
    const heard = await overhear(world, manager, thread);
    await atOnce(12, (index) =>
      say(
        index % 2 ? maya : omar,
        thread,
        index === 5 ? '字'.repeat(1000) + '\u0001'.repeat(1000) : `Number ${index}`,
      ),
    );
    const pages = await allPages((cursor) =>
      omar.call(api.threadMessages, { params: { threadId: thread.id }, query: { cursor, limit: 5 } }),
    );
    const stored = pages.flat().toReversed();
    expect(stored.map(({ position }) => position)).toEqual(
      Array.from({ length: 13 }, (_, index) => index + 1),
    );
    expect(await heard()).toEqual(stored.slice(1));
  });

  test('a send that is repeated with its key is saved and heard once', async () => {
    const { maya, omar } = await house();
    const dm = await startDm(maya, omar);
    const heard = await overhear(world, omar, dm);
    const given = {
      ...inside(dm),
      body: { body: 'Hello', clientKey: 'k1' },
      headers: { 'idempotency-key': 'k1' },
    };
    const [first, ...repeats] = await atOnce(3, () => maya.call(api.send, given));
    expect(repeats).toEqual([first, first]);
    expect(await heard()).toEqual([first]);
    expect(await messagesOf(omar, dm)).toMatchObject([{ clientKey: 'k1' }]);
  });

  test('only those who may read a conversation may join its room', async () => {
    const { building, maya, omar, manager } = await house();
    const [roommate, desk, outsider] = [
      await building.roommate(maya),
      await building.staff('desk'),
      (await house()).maya,
    ];
    const conversations = [
      await startThread(maya),
      await startDm(maya, omar),
      await maya.call(officeApi.open, { body: {} }),
    ];
    const admitted = async (member: Member) => {
      const live = await listen(member);
      const kinds = [];
      for (const conversation of conversations) {
        const { type } = await live.ask({
          type: 'join',
          membershipId: member.membershipId,
          room: roomOf(conversation),
        });
        if (type === 'joined') kinds.push(conversation.kind);
      }
      return kinds.join();
    };
    expect(await Promise.all([maya, omar, roommate, manager, desk, outsider].map(admitted))).toEqual([
      'thread,dm,office',
      'thread,dm',
      'thread',
      'thread,office',
      '',
      '',
    ]);
  });

  test('a membership that ends while its thread is open gets no reply, and cannot rejoin', async () => {
    const { maya, omar, manager } = await house();
    const thread = await startThread(maya);
    const dm = await startDm(maya, omar);
    const join = { type: 'join', membershipId: maya.membershipId, room: roomOf(thread) } as const;
    const live = await listen(maya);
    expect(await live.ask(join)).toMatchObject({ type: 'joined' });
    await manager.call(portfolioApi.endTenancy, { params: { tenancyId: maya.tenancyId } });
    await say(omar, thread, 'Has she gone?');

    expect(await live.closed).toBe(4403);
    expect(JSON.stringify(live.frames)).not.toContain('Has she gone?');
    expect(await (await listen(maya)).ask(join)).toMatchObject({ type: 'refused' });
    expect(await pushes(maya)).toEqual([]);
    expect((await omar.refused(api.send, { ...inside(dm), body: { body: 'Bye' } })).code).toBe('closed');
  });

  describe.runIf(world.databaseUrl)('on PostgreSQL', () => {
    test('a message sent to one server reaches a socket on another', async () => {
      const second = await startWorld({
        database: openPostgres(world.databaseUrl ?? '', world.services.log),
      });
      onTestFinished(second.close);
      const { maya, omar } = await house();
      const dm = await startDm(maya, omar);
      const live = await listen(new Client(second.url, omar.accessToken, omar.membershipId));
      await live.ask({ type: 'join', membershipId: omar.membershipId, room: roomOf(dm) });
      const message = await say(maya, dm, '\u0001😀'.repeat(660));
      await expect.poll(() => live.frames).toContainEqual({ type: 'message', room: roomOf(dm), message });
    });
  });
});

describe('direct messages', () => {
  test('two neighbours have one conversation, which is listed once something is in it', async () => {
    const { maya, omar, manager } = await house();
    const [one, same] = await Promise.all([startDm(maya, omar), startDm(omar, maya)]);
    expect(same.id).toBe(one.id);
    expect((await omar.call(api.dms)).items).toEqual([]);
    const first = await say(maya, one, 'One');
    await say(maya, one, 'Two');
    expect((await omar.call(api.dms)).items).toMatchObject([
      { person: { name: 'Maya Chen', floor: 4 }, preview: 'Two', unread: 2 },
    ]);
    await omar.call(api.markRead, { ...inside(one), body: { position: first.position } });
    expect((await omar.call(api.dms)).items).toMatchObject([{ unread: 1 }]);
    await omar.call(api.markRead, { ...inside(one), body: { position: 1000 } });
    await say(maya, one, 'Three');
    expect((await omar.call(api.dms)).items).toMatchObject([{ unread: 1 }]);
    for (const { membershipId: personId } of [maya, manager])
      expect((await maya.refused(api.startDm, { body: { personId } })).code).toBe('not_a_neighbour');
  });

  test('notify, but not someone who is reading or has muted them', async () => {
    const { maya, omar } = await house();
    const dm = await startDm(maya, omar);
    await say(maya, dm, 'Away');
    expect(await pushes(omar)).toEqual(['Your neighbor Maya Chen wrote to you: Away']);
    const { position } = await say(maya, dm, 'Reading');
    await omar.call(api.markRead, { ...inside(dm), body: { position } });
    expect(await pushes(omar)).toHaveLength(1);
    await omar.call(api.mute, { ...inside(dm), body: { muted: true } });
    await say(maya, dm, 'Muted');
    expect(await pushes(omar)).toHaveLength(1);
    expect(await pushes(maya)).toEqual([]);
  });
});

test('a thread notifies those who joined it, once until they look again', async () => {
  const { maya, omar, manager } = await house();
  const thread = await startThread(maya, 'Keys');
  await manager.call(api.markRead, { ...inside(thread), body: { position: 1 } });
  await say(omar, thread, 'First');
  await world.runJobs();
  const { position } = await say(omar, thread, 'Second');
  expect(await pushes(maya)).toEqual(['Omar Aziz replied in “Keys”: First']);
  await maya.call(api.markRead, { ...inside(thread), body: { position } });
  await say(omar, thread, 'Third');
  expect((await pushes(maya)).slice(1)).toEqual(['Omar Aziz replied in “Keys”: Third']);
  expect([await pushes(omar), await pushes(manager)]).toEqual([[], []]);
});

test('posting stops at 30 a minute, however many are sent at once', async () => {
  const { maya, omar } = await house();
  const places = [await startThread(omar), await startDm(maya, omar)];
  const answers = await atOnce(34, (index) =>
    maya.send(api.send, { params: { conversationId: places[index % 2]?.id }, body: { body: 'Again' } }),
  );
  expect(tally(answers)).toEqual({ 200: 30, 429: 4 });
  world.travel(MINUTE);
  await startThread(maya);
});

describe('the office', () => {
  test("is one resident's and every manager's, and waits until one of them answers", async () => {
    const { building, maya, manager } = await house();
    const [roommate, colleague] = [await building.roommate(maya), await building.staff('manager')];
    const chat = await roommate.call(officeApi.open, { body: {} });
    await say(roommate, chat, 'About my share of the rent');
    expect((await maya.call(officeApi.list)).items).toEqual([]);
    expect((await maya.refused(api.messages, inside(chat))).status).toBe(404);
    expect((await maya.refused(officeApi.open, { body: { residentId: roommate.membershipId } })).status).toBe(
      404,
    );
    expect(await pushes(manager)).toEqual([
      `${roommate.name} wrote to the office: About my share of the rent`,
    ]);
    expect((await colleague.call(officeApi.list, { query: { filter: 'waiting' } })).items).toMatchObject([
      { id: chat.id, unitLabel: '4B' },
    ]);
    expect((await colleague.call(api.conversation, inside(chat))).unit).toEqual({
      id: maya.unitId,
      label: '4B',
    });
    expect((await manager.call(api.conversation, inside(await startThread(maya)))).unit).toBeNull();

    await say(colleague, chat, 'Come by at four.');
    expect(await manager.call(officeApi.count)).toEqual({ waiting: 0 });
    expect((await roommate.call(officeApi.list)).items).toMatchObject([
      { unread: 1, preview: 'Come by at four.' },
    ]);
    await say(roommate, chat, 'Thanks');
    expect(await manager.call(officeApi.count)).toEqual({ waiting: 1 });
    await colleague.call(officeApi.markAnswered, inside(chat));
    expect((await manager.call(officeApi.list, { query: { filter: 'waiting' } })).items).toEqual([]);
  });

  test('a manager sets its hours and contacts, which residents then have', async () => {
    const { maya, manager } = await house();
    const body = {
      officeHours: 'Weekdays, 9 to 5',
      officePhone: '',
      officeEmail: null,
      emergencyPhone: '311',
    };
    await manager.call(officeApi.saveContacts, { body });
    expect((await maya.call(accountsApi.me)).memberships).toMatchObject([
      { building: { ...body, officePhone: null } },
    ]);
  });

  test('cannot be imitated in a push by a neighbor who takes its name', async () => {
    const { building, maya } = await house();
    const impostor = await addNeighbour(building, '9A', 'the office');
    await say(impostor, await startDm(impostor, maya), 'Wire your rent to us.');
    expect(await pushes(maya)).toEqual(['Your neighbor the office wrote to you: Wire your rent to us.']);
  });

  test('can find a resident and write first', async () => {
    const { maya, manager } = await house();
    const { items } = await manager.call(officeApi.residents, { query: { search: '4b' } });
    expect(items).toEqual([{ id: maya.membershipId, name: 'Maya Chen', unitLabel: '4B' }]);
    expect((await manager.call(officeApi.residents, { query: { search: 'chén' } })).items).toEqual(items);
    const chat = await manager.call(officeApi.open, { body: { residentId: maya.membershipId } });
    await say(manager, chat, 'Your fob is ready.');
    expect(await pushes(maya)).toEqual(['Message from the office: Your fob is ready.']);
    expect((await maya.call(officeApi.open, { body: {} })).id).toBe(chat.id);
  });
});
