import { DAY } from '@resident/domain/core/calendar';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { communityApi as api } from '@resident/domain/features/community/contract';
import { officeApi } from '@resident/domain/features/office/contract';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { tellFeatures } from '../../core/lifecycle';
import { inTransaction } from '../../core/work';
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
import { addBuilding, type Member } from '../../testing/people';
import { tally } from '../../testing/races';
import { tablesHolding } from '../../testing/stored';
import { startWorld } from '../../testing/world';
import { personalDataFile } from '../accounts/download';
import { lockRooms } from './conversations';
import { tellAbsent } from './notices';
import { changeMessages } from './states';

const world = await startWorld();
afterAll(world.close);

async function house() {
  const building = await addBuilding(world);
  const [maya, omar] = [
    await addNeighbour(building, '4B', 'Maya Chen'),
    await addNeighbour(building, '7D', 'Omar Aziz'),
  ];
  const three = [maya, await addNeighbour(building, '1A'), await addNeighbour(building, '2A')];
  const manager = await building.staff('manager');
  for (const person of [maya, omar]) await addDevice(world, person);
  /** The oldest open review. */
  const next = async () => ({ params: { reviewId: (await manager.call(api.reviews)).items[0]?.id } });
  return { building, maya, omar, three, manager, next };
}

const report = (by: Member, message: { id: string } | undefined) =>
  by.call(api.reportMessage, { params: { messageId: message?.id }, body: { reason: 'Rude' } });
const deleteAccount = ({ userId }: Member) =>
  inTransaction(world.services, (work) => tellFeatures(work, 'accountDeleted', { userId }));
const removal = { body: { reason: 'No insults, please.' } };

describe('reports', () => {
  test('three people hide a message, one person counts once, and a restored message stays', async () => {
    const { maya, omar, three, manager, next } = await house();
    const thread = await startThread(maya, 'Bikes', 'Whose are they?');
    const rude = await say(omar, thread, 'Mind your own business');
    for (let again = 0; again < 3; again++) await report(maya, rude);
    expect((await messagesOf(maya, thread))[1]).toMatchObject({ state: 'visible' });
    expect(
      (await omar.refused(api.reportMessage, { params: { messageId: rude.id }, body: { reason: 'Me' } }))
        .code,
    ).toBe('cannot_report');

    const heard = await overhear(world, maya, thread);
    await Promise.all(three.map((by) => report(by, rude)));
    expect(await heard()).toMatchObject([{ id: rude.id, state: 'hidden', body: '' }]);
    expect((await messagesOf(maya, thread))[1]).toMatchObject({ state: 'hidden', body: '' });
    expect((await messagesOf(omar, thread))[1]).toMatchObject({ state: 'hidden', body: rude.body });
    expect((await maya.call(api.threads)).items).toMatchObject([{ unread: 0, replyCount: 0 }]);
    expect((await maya.call(api.threads, { query: { search: 'business' } })).items).toEqual([]);
    expect((await sentTo(world, maya)).push).toEqual([]);
    expect(await manager.call(api.review, await next())).toMatchObject({
      hidden: true,
      reportCount: 3,
      evidence: [{ body: rude.body }],
      context: [{ body: 'Whose are they?' }],
    });

    await manager.call(api.restore, await next());
    await Promise.all(three.map((by) => report(by, rude)));
    expect(await heard()).toMatchObject([{ state: 'visible', body: rude.body }]);
    expect(await manager.call(api.reviewCount)).toEqual({ open: 0 });
  });

  test('a reported thread leaves the board, and only its author sees why it was removed', async () => {
    const { maya, omar, three, manager, next } = await house();
    const thread = await startThread(omar);
    const [opening] = await messagesOf(maya, thread);
    for (const by of three) await report(by, opening);
    expect((await maya.call(api.threads)).items).toEqual([]);
    expect((await maya.refused(api.send, { ...inside(thread), body: { body: 'Hello?' } })).status).toBe(404);

    const review = await next();
    const decisions = await Promise.all(
      [1, 2].map(() => manager.send(api.remove, { ...review, ...removal })),
    );
    expect(tally(decisions)[200]).toBe(1);
    expect((await omar.call(api.threads)).items).toMatchObject([{ state: 'removed' }]);
    expect(await messagesOf(omar, thread)).toMatchObject([
      { state: 'removed', removalReason: removal.body.reason },
    ]);
    expect((await sentTo(world, omar)).push).toMatchObject([
      { title: 'A manager removed your message', body: removal.body.reason },
    ]);
    const audited = await world.db
      .selectFrom('audit_entries')
      .select(['action', 'userId'])
      .where('subjectId', '=', opening?.id ?? '')
      .execute();
    expect(audited).toEqual([{ action: 'review.removed', userId: manager.userId }]);
  });

  test('staff see only the reported part of a direct conversation, even after it is deleted', async () => {
    const { maya, omar, manager, next } = await house();
    const dm = await startDm(maya, omar);
    await say(maya, dm, 'Private: my own words');
    const sent = [];
    for (let count = 1; count <= 6; count++) sent.push(await say(omar, dm, `Nasty ${count}`));
    await report(maya, sent[2]);
    await omar.call(api.deleteMessage, { params: { messageId: sent[2]?.id } });
    expect(await manager.call(api.review, await next())).toMatchObject({
      subject: 'dm',
      evidence: [{ body: 'Nasty 3' }],
      context: [],
    });
    expect((await manager.refused(api.messages, inside(dm))).status).toBe(404);
    await manager.call(api.restore, await next());
    expect((await messagesOf(maya, dm))[3]).toMatchObject({ state: 'deleted' });

    const reportAll = () => maya.call(api.reportDm, { ...inside(dm), body: { reason: 'All of it' } });
    await reportAll();
    await say(omar, dm, 'Nasty 7');
    await reportAll();
    const { evidence, reportCount } = await manager.call(api.review, await next());
    expect([evidence.map(({ body }) => body.slice(-1)).join(''), reportCount]).toEqual(['124567', 1]);
  });

  test('a report about a person can end in a suspension, which spares the office and runs out', async () => {
    const { maya, omar, manager, next } = await house();
    const params = { personId: omar.membershipId };
    const [dm, body] = [await startDm(omar, maya), { body: 'Hello' }];
    await maya.call(api.reportPerson, { params, body: { reason: 'Follows me' } });
    expect((await manager.refused(api.remove, { ...(await next()), ...removal })).code).toBe(
      'nothing_to_remove',
    );
    const suspend = () => manager.call(api.suspend, { params, body: { days: 7, reason: 'Harassment' } });
    await suspend();
    expect(await omar.call(api.standing)).toMatchObject({ suspensionReason: 'Harassment' });
    expect((await manager.call(api.settings)).suspended).toMatchObject([{ person: { name: 'Omar Aziz' } }]);
    expect((await omar.refused(api.send, { ...inside(dm), body })).code).toBe('suspended');
    expect((await omar.refused(api.startThread, { body: { title: 'Hi', ...body } })).code).toBe('suspended');
    await say(omar, await omar.call(officeApi.open, { body: {} }), 'I would like to appeal.');

    await manager.call(api.liftSuspension, { params });
    await startThread(omar);
    await suspend();
    world.travel(7 * DAY);
    await startThread(omar);
  });
});

test('a manager removes a post that nobody reported, or closes its review, but never a private message', async () => {
  const { maya, omar, manager } = await house();
  const thread = await startThread(maya);
  const [plain, reported] = [await say(omar, thread, 'One'), await say(omar, thread, 'Two')];
  const about = ({ id }) => ({ params: { messageId: id }, ...removal });
  await report(maya, reported);
  for (const message of [plain, reported, plain]) await manager.call(api.removeMessage, about(message));
  const gone = { state: 'removed', body: '' };
  expect(await messagesOf(maya, thread)).toMatchObject([{ state: 'visible' }, gone, gone]);
  expect(await manager.call(api.reviewCount)).toEqual({ open: 0 });
  const told = { title: 'A manager removed your message', body: removal.body.reason };
  expect((await sentTo(world, omar)).push).toMatchObject([told, told]);
  const whisper = await say(omar, await startDm(omar, maya), 'Three');
  expect((await manager.refused(api.removeMessage, about(whisper))).status).toBe(404);
});

test('no copy of a deleted message or title is left, and repeating its call does not bring it back', async () => {
  const { maya, omar } = await house();
  const start = {
    body: { title: 'Regretted title', body: 'Regretted opening' },
    headers: { 'idempotency-key': 'a' },
  };
  const thread = await omar.call(api.startThread, start);
  await say(maya, thread, 'Oh');
  const dm = await startDm(omar, maya);
  const send = { ...inside(dm), body: { body: 'Regretted whisper' }, headers: { 'idempotency-key': 'b' } };
  const doomed = [await omar.call(api.send, send), (await messagesOf(omar, thread))[0]];
  await world.runJobs();
  expect(await tablesHolding(world, 'egretted')).toEqual([
    'conversations',
    'idempotency_keys',
    'messages',
    'notifications',
  ]);

  for (const { id } of doomed) await omar.call(api.deleteMessage, { params: { messageId: id } });
  expect(await tablesHolding(world, 'egretted')).toEqual([]);
  expect((await omar.refused(api.send, send)).code).toBe('already_done');
  expect(await messagesOf(maya, dm)).toMatchObject([{ state: 'deleted' }]);
});

test.runIf(world.databaseUrl)(
  'a notification that waited for a deletion does not quote the message',
  async () => {
    const { maya, omar } = await house();
    const dm = await startDm(omar, maya);
    const { id: messageId } = await say(omar, dm, 'Too late');
    const waiters = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    const { telling } = await inTransaction(world.services, async (work) => {
      const [room] = await lockRooms(work.db, [dm.id]);
      await changeMessages(work, room, [messageId], { state: 'deleted' });
      const telling = tellAbsent.run(world.services, { messageId });
      await expect.poll(async () => (await waiters.execute(world.db)).rows).toHaveLength(1);
      return { telling };
    });
    await telling;
    expect((await sentTo(world, maya)).push).toEqual([]);
  },
);

test('house rules come before a first post', async () => {
  const { building, manager } = await house();
  const newcomer = await building.resident('9C');
  await manager.call(api.saveSettings, { body: { houseRules: 'No drums.', heldWords: [] } });
  expect(await newcomer.call(api.standing)).toMatchObject({ houseRules: 'No drums.', rulesAccepted: false });
  expect((await newcomer.refused(api.startThread, { body: { title: 'Hi', body: 'Hi' } })).code).toBe(
    'rules_not_accepted',
  );
  await newcomer.call(api.acceptRules);
  await startThread(newcomer);
});

test('the word list holds a post on the board, unseen, until a manager lets it through', async () => {
  const { maya, omar, manager, next } = await house();
  await manager.call(api.saveSettings, { body: { heldWords: ['crypto'] } });
  const thread = await startThread(maya);
  const heard = await overhear(world, maya, thread);
  const held = await say(omar, thread, 'Buy CRYPTO');
  await say(maya, thread, 'Anyone?');
  expect(held.state).toBe('held');
  expect(await startThread(omar, 'Crypto club')).toMatchObject({ state: 'held' });
  expect(
    JSON.stringify([
      await heard(),
      await messagesOf(maya, thread),
      await maya.call(api.threads),
      await sentTo(world, maya),
    ]),
  ).not.toMatch(/crypto|Omar/i);
  expect((await say(omar, await startDm(omar, maya), 'crypto')).state).toBe('visible');

  await omar.call(api.markRead, { ...inside(thread), body: { position: 3 } });
  await manager.call(api.restore, await next());
  expect(await heard()).toMatchObject([{ id: held.id, state: 'visible', position: 4 }]);
  expect((await maya.call(api.threads)).items).toMatchObject([{ unread: 1 }]);
  const quotesTo = async (person) => (await sentTo(world, person)).push.map(({ body }) => body);
  expect(await quotesTo(maya)).toContain(held.body);
  expect(await quotesTo(omar)).not.toContain(held.body);
  await manager.call(api.restore, await next());
  expect((await maya.call(api.threads)).items).toMatchObject([
    { title: 'Crypto club', state: 'visible' },
    { id: thread.id },
  ]);

  const regretted = await say(omar, thread, 'More crypto');
  await omar.call(api.deleteMessage, { params: { messageId: regretted.id } });
  expect(await manager.call(api.reviewCount)).toEqual({ open: 0 });
  expect(await messagesOf(maya, thread)).toHaveLength(3);
});

test("a blocked person's messages are hidden and silent, and they are not told", async () => {
  const { maya, omar } = await house();
  const [dm, thread] = [await startDm(omar, maya), await startThread(maya)];
  await say(omar, dm, 'Before');
  await maya.call(api.block, { params: { personId: omar.membershipId } });
  const heard = await overhear(world, maya, dm);
  await say(omar, dm, 'After');
  await say(omar, thread, 'And here');
  expect([
    await heard(),
    await messagesOf(maya, dm),
    (await maya.call(api.dms)).items,
    (await sentTo(world, maya)).push,
  ]).toEqual([[], [], [], []]);
  expect(await omar.call(api.conversation, inside(dm))).toMatchObject({ open: true, blockId: null });
  expect((await maya.refused(api.send, { ...inside(dm), body: { body: 'Hi' } })).code).toBe('blocking');

  const { items } = await maya.call(api.blocks);
  await maya.call(api.unblock, { params: { blockId: items[0]?.id } });
  expect(await messagesOf(maya, dm)).toMatchObject([{ body: 'Before' }, { body: 'After' }]);
});

test("a block takes that person's threads and unread replies off one's board, and one's phone from them", async () => {
  const { maya, omar, three } = await house();
  const phone = '212 555 0142';
  await maya.call(accountsApi.saveProfile, { body: { name: maya.name, phone, phoneVisible: true } });
  await say(omar, await startThread(maya, 'Hers'), 'A jibe');
  await startThread(omar, 'His', 'Another jibe');
  const board = async (reader, search?) =>
    (await reader.call(api.threads, { query: { search } })).items.map(({ title, unread }) => title + unread);
  const herPhone = async (asker) =>
    (await asker.call(api.person, { params: { personId: maya.membershipId } })).phone;

  await maya.call(api.block, { params: { personId: omar.membershipId } });
  expect([await board(maya), await board(maya, 'jibe'), await herPhone(omar)]).toEqual([['Hers0'], [], null]);
  expect([await board(omar), await herPhone(three[1])]).toEqual([['His0', 'Hers0'], phone]);

  await maya.call(api.unblock, { params: { blockId: (await maya.call(api.blocks)).items[0]?.id } });
  expect([await board(maya), await herPhone(omar)]).toEqual([['His0', 'Hers1'], phone]);
});

test.each(['removed', 'deleted', 'its sender is blocked', 'its sender is deleted'])(
  'one unread direct message counts 0 once %s',
  async (fate) => {
    const { maya, omar, manager, next } = await house();
    const message = await say(omar, await startDm(omar, maya), `Unread until ${fate}`);
    const state = async () => {
      await world.runJobs();
      const told = await world.db
        .selectFrom('inbox_entries')
        .select('membershipId')
        .where('membershipId', '=', maya.membershipId)
        .execute();
      return [
        (await maya.call(api.standing)).unreadDms,
        (await maya.call(api.dms)).items.length,
        told.length,
      ];
    };
    expect(await state()).toEqual([1, 1, 1]);
    if (fate === 'removed')
      await report(maya, message).then(async () =>
        manager.call(api.remove, { ...(await next()), ...removal }),
      );
    if (fate === 'deleted') await omar.call(api.deleteMessage, { params: { messageId: message.id } });
    if (fate === 'its sender is blocked')
      await maya.call(api.block, { params: { personId: omar.membershipId } });
    if (fate === 'its sender is deleted') await deleteAccount(omar);
    expect(await state()).toEqual([0, 0, 0]);
  },
);

test("someone's words are in their download, and go with their account, but for a reported one until it is reviewed", async () => {
  const { maya, omar, manager, next } = await house();
  await startThread(omar, 'Erased title', 'Erased opening');
  const thread = await startThread(maya);
  await report(maya, await say(omar, thread, 'Erased after review'));
  const dm = await startDm(omar, maya);
  await say(maya, dm, 'Hers stays');
  await say(omar, dm, 'Erased in private');
  await say(omar, await omar.call(officeApi.open, { body: {} }), 'Erased at the office');
  expect(
    JSON.parse(await personalDataFile(world.services, omar.userId, world.services.clock())),
  ).toMatchObject({
    boardPosts: [{ thread: 'Erased title', body: 'Erased opening' }, { body: 'Erased after review' }],
    directMessages: [{ to: 'Maya Chen', body: 'Erased in private' }],
    officeMessages: [{ body: 'Erased at the office' }],
  });

  await world.runJobs();
  await deleteAccount(omar);
  const tables = ['messages', 'conversations', 'reviews', 'notifications'] as const;
  const left = async () =>
    JSON.stringify(
      await Promise.all(tables.map((table) => world.db.selectFrom(table).selectAll().execute())),
    ).match(/Erased [a-z ]+/g);
  expect(await left()).toEqual(['Erased after review']);
  await manager.call(api.restore, await next());
  expect(await left()).toBeNull();
  expect((await maya.call(api.dms)).items).toMatchObject([{ preview: 'Hers stays' }]);
});
