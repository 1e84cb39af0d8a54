import { addDays, DAY, dateIn, HOUR, later } from '@resident/domain/core/calendar';
import type { BodyInput } from '@resident/domain/core/endpoint';
import { filesApi } from '@resident/domain/core/files';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { homeApi } from '@resident/domain/features/home/contract';
import { notificationsApi } from '@resident/domain/features/notifications/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { updatesApi as api } from '@resident/domain/features/updates/contract';
import { afterAll, expect, test } from 'vitest';
import { Client } from '../../testing/client';
import { takeFrames } from '../../testing/hints';
import { addAdminPerson, addBuilding } from '../../testing/people';
import { listen } from '../../testing/socket';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

type Fields = Partial<BodyInput<typeof api.create>>;
const content = { category: 'notice', title: 'Water off', body: 'From nine.\nSorry!' } as const;
const pdf = Buffer.from('%PDF-1.4\n%%EOF\n');
const inHours = (hours: number) => later(world.now(), hours * HOUR).toISOString();

async function setUp() {
  const building = await addBuilding(world);
  const manager = await building.staff('manager');
  async function post(fields: Fields = {}) {
    const created = await manager.call(api.create, { body: { ...content, audience: 'building', ...fields } });
    return { id: created.id, params: { postId: created.id } };
  }
  return { building, manager, post, resident: await building.resident('4B') };
}

async function titles(reader: Client) {
  return (await reader.call(api.list)).items.map(({ title }) => title);
}

async function mailTo({ email }: { email: string }) {
  await world.runJobs();
  return world.outbox.mail.filter(({ to }) => to === email);
}

test('a notice belongs to the households that live there when it goes out', async () => {
  const { building, manager, post, resident } = await setUp();
  const today = dateIn(building.timezone, world.now());
  const next = await building.resident('4B', { startsOn: addDays(today, -1) });
  const [sameFloor, upstairs] = [await building.resident('4C'), await building.resident('5A')];
  await building.unit('6A');
  expect((await manager.call(api.reach)).floors).toEqual([
    { floor: 4, homes: 2 },
    { floor: 5, homes: 1 },
    { floor: 6, homes: 0 },
  ]);

  await post({ title: 'All' });
  const floor = await post({ title: 'Floor', audience: 'floors', floors: [4] });
  await post({ title: 'Unit', audience: 'units', unitIds: [resident.unitId] });
  await post({ title: 'Later', audience: 'units', unitIds: [resident.unitId], publishAt: inHours(1) });
  expect(await titles(resident)).toEqual(['Unit', 'Floor', 'All']);
  expect(await titles(await building.roommate(resident))).toEqual(['Unit', 'Floor', 'All']);
  expect(await titles(sameFloor)).toEqual(['Floor', 'All']);
  for (const reader of [upstairs, next, await building.staff('desk')])
    expect(await titles(reader)).toEqual(['All']);
  expect(await sameFloor.call(api.get, floor)).toMatchObject({ body: content.body, floors: [], units: [] });

  await manager.call(portfolioApi.endTenancy, { params: { tenancyId: resident.tenancyId } });
  world.travel(2 * HOUR);
  await world.runJobs();
  expect(await titles(next)).toEqual(['Later', 'All']);
});

test.each([
  [{ audience: 'units' }, 'unitIds'],
  [{ audience: 'units', unitIds: [] }, 'unitIds'],
  [{ audience: 'floors', floors: [] }, 'floors'],
  [{ audience: 'floors', floors: [4, 99] }, 'floors'],
  [{ audience: 'building', floors: [4] }, 'floors'],
  [{}, 'audience'],
])('%o reaches nobody', async (selection, field) => {
  const { manager, resident } = await setUp();
  const { fields } = await manager.refused(api.create, { body: { ...content, ...selection } as never });
  expect(Object.keys(fields ?? {})).toEqual([field]);
  expect(await titles(resident)).toEqual([]);
});

test('a hint to a whole building is spread over time, and one to a home is not', async () => {
  const { building, post, resident } = await setUp();
  const own = { userId: resident.userId, live: await listen(resident) };
  for (let door = 1; door < 25; door++) await listen(await building.resident(`1-${door}`));
  const wide = await post();
  const narrow = await post({ audience: 'units', unitIds: [resident.unitId] });
  const [frames = []] = await takeFrames(world, [own]);
  expect(frames.filter((frame) => frame.type === 'hint')).toEqual([
    { type: 'hint', topic: 'posts', id: wide.id, withinMs: 250 },
    { type: 'hint', topic: 'posts', id: narrow.id },
  ]);
});

test('pins lead the feed across pages until they lapse, and Home shows the latest three', async () => {
  const { post, resident } = await setUp();
  const own: Fields = { audience: 'units', unitIds: [resident.unitId] };
  await post({ title: '1', ...own, pinned: true, pinnedUntil: inHours(1) });
  await post({ title: '2', pinned: true });
  for (const title of ['3', '4', '5']) await post({ title, ...(title === '4' && own) });

  const paged: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await resident.call(api.list, { query: { limit: 1, cursor } });
    paged.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(paged).toEqual(['2', '1', '5', '4', '3']);
  expect((await resident.call(homeApi.get)).posts.map(({ title }) => title)).toEqual(['5', '4', '3']);

  world.travel(2 * HOUR);
  await world.runJobs();
  expect(await titles(resident)).toEqual(['2', '5', '4', '3', '1']);
  world.travel(7 * DAY);
  await world.runJobs();
  expect(await titles(resident)).toEqual(['5', '4', '3', '2', '1']);
});

test('a scheduled post goes out once, at its latest time, unless it is withdrawn', async () => {
  const { manager, post, resident } = await setUp();
  const moved = await post({ publishAt: inHours(1) });
  const dropped = await post({ title: 'Dropped', publishAt: inHours(1) });
  await manager.call(api.edit, {
    ...moved,
    body: { ...content, audience: 'building', publishAt: inHours(5) },
  });
  await manager.call(api.edit, { ...moved, body: { ...content, title: 'Moved' } });
  await manager.call(api.withdraw, dropped);
  world.travel(2 * HOUR);
  expect(await mailTo(resident)).toEqual([]);

  await post({ title: 'Meanwhile' });
  world.travel(4 * HOUR);
  await Promise.all([world.runJobs(), world.runJobs()]);
  expect((await mailTo(resident)).filter(({ subject }) => subject.includes('Moved'))).toHaveLength(1);
  expect(await titles(resident)).toEqual(['Moved', 'Meanwhile']);
  const retarget = { ...moved, body: { ...content, audience: 'floors' as const, floors: [4] } };
  expect(await manager.refused(api.edit, retarget)).toMatchObject({ code: 'already_published' });
});

test('an edit is quiet unless asked, and a withdrawal stops what is unsent', async () => {
  const { manager, post, resident } = await setUp();
  const notice = await post();
  await resident.call(api.markRead, notice);
  await manager.call(api.edit, { ...notice, body: { ...content, body: 'From ten.' } });
  expect(await resident.call(api.get, notice)).toMatchObject({ body: 'From ten.', read: true });
  expect(await mailTo(resident)).toHaveLength(1);

  await manager.call(api.edit, { ...notice, body: { ...content, tellAgain: true } });
  expect(await resident.call(api.get, notice)).toMatchObject({ read: false });
  expect((await mailTo(resident))[1]?.subject).toContain('Updated: Water off');

  const mistake = await post({ title: 'Mistake' });
  await manager.call(api.withdraw, mistake);
  expect(await mailTo(resident)).toHaveLength(2);
  expect(await resident.refused(api.get, mistake)).toMatchObject({ status: 404 });
  expect(await manager.refused(api.edit, { ...mistake, body: content })).toMatchObject({ code: 'withdrawn' });
  expect((await manager.call(api.list, { query: { status: 'withdrawn' } })).items).toMatchObject([
    { title: 'Mistake' },
  ]);
});

test('a quiet edit corrects the inbox, and any email that has not gone yet', async () => {
  const { manager, post, resident } = await setUp();
  const correct = (notice, body) => manager.call(api.edit, { ...notice, body: { ...content, body } });
  const notice = await post({ body: 'On Tuesday.', audience: 'units', unitIds: [resident.unitId] });
  await correct(notice, 'On Wednesday.');
  expect(await mailTo(resident)).toMatchObject([
    { text: expect.stringMatching(/^Water off\s+On Wednesday/) },
  ]);

  const own = { userId: resident.userId, live: await listen(resident) };
  await correct(notice, 'On Thursday.');
  expect((await takeFrames(world, [own]))[0]).toContainEqual({ type: 'hint', topic: 'notifications' });
  expect((await resident.call(notificationsApi.list)).items).toMatchObject([{ body: 'On Thursday.' }]);
  expect(await mailTo(resident)).toHaveLength(1);
});

test('an email has the whole of a long post, once', async () => {
  const { post, resident } = await setUp();
  const body = `Dear neighbours, ${'the valve is old. '.repeat(50)}Thank you.`;
  await post({ body });
  const [{ text = '' } = {}] = await mailTo(resident);
  expect([text.includes(body), text.match(/Dear neighbours/g)?.length]).toEqual([true, 1]);
});

test('the manager learns whose door to knock on, and an urgent post overrides preferences', async () => {
  const { building, manager, post, resident } = await setUp();
  const roommate = await building.roommate(resident);
  const [muted, silent, left] = [
    await building.resident('5A'),
    await building.resident('9A'),
    await building.resident('10A'),
  ];
  await world.db
    .insertInto('notification_mutes')
    .values({ userId: muted.userId, category: 'updates', channel: 'email' })
    .execute();
  await manager.call(portfolioApi.removeMember, { params: { memberId: left.membershipId } });
  const doors = async ({ params }: { params: { postId: string } }, filter: 'waiting' | 'unreachable') =>
    (await manager.call(api.homes, { params, query: { filter } })).items.map(({ unitLabel }) => unitLabel);

  const notice = await post();
  await roommate.call(api.markRead, notice);
  expect(await resident.call(api.get, notice)).toMatchObject({ read: false });
  expect(await resident.refused(api.acknowledge, notice)).toMatchObject({ code: 'not_urgent' });
  expect(await manager.call(api.readership, notice)).toEqual({ done: 1, waiting: 3, unreachable: 2 });
  expect(await doors(notice, 'unreachable')).toEqual(['5A', '10A']);
  const { nextCursor } = await manager.call(api.homes, { ...notice, query: { limit: 2 } });
  const rest = await manager.call(api.homes, { ...notice, query: { cursor: nextCursor ?? '' } });
  expect(rest.items).toMatchObject([{ unitLabel: '10A', people: [] }]);
  expect(await mailTo(muted)).toEqual([]);

  const urgent = await post({ urgent: true });
  await silent.call(api.markRead, urgent);
  await resident.call(api.acknowledge, urgent);
  await resident.call(api.markRead, urgent);
  expect(await doors(urgent, 'waiting')).toEqual(['5A', '9A', '10A']);
  expect(await doors(urgent, 'unreachable')).toEqual(['10A']);
  expect((await mailTo(muted))[0]?.subject).toContain('Urgent: Water off');
});

test('each of several buildings gets its own copy, on its own clock, with the shared attachment', async () => {
  const { building, manager, resident } = await setUp();
  const west = await addBuilding(world, { timezone: 'America/Los_Angeles' });
  const westerner = await west.resident('1A');
  const person = await addAdminPerson(world);
  const seat = (await person.call(accountsApi.me)).memberships.find(
    (each) => each.building.id === building.id,
  );
  const admin = new Client(world.url, person.accessToken, seat?.id);
  const { key: fileKey } = await admin.upload(pdf, 'plan.pdf');
  const window = { startsAt: '2190-01-12T09:00', endsAt: '2190-01-12T12:00' };
  const body = { ...content, ...window, audience: 'building' as const, otherBuildingIds: [west.id] };
  expect(await manager.refused(api.create, { body })).toMatchObject({ status: 404 });
  expect((await admin.call(api.reach)).otherBuildings).toContainEqual({
    id: west.id,
    name: west.name,
    homes: 1,
  });

  const east = await admin.call(api.create, { body: { ...body, attachmentKeys: [fileKey] } });
  expect(east).toMatchObject({ startsAt: '2190-01-12T14:00:00.000Z', attachments: [{ name: 'plan.pdf' }] });
  const [copy] = (await westerner.call(api.list)).items;
  const calendar = await westerner.send(api.calendar, { params: { postId: copy?.id } });
  expect(await calendar.text()).toContain('DTSTART:21900112T170000Z');
  expect((await mailTo(westerner))[0]?.text).toMatch(/Jan 12, 9:00\sAM/);

  const download = async (reader: Client) =>
    (await reader.send(filesApi.download, { params: { fileKey } })).status;
  expect([await download(resident), await download(westerner)]).toEqual([200, 200]);
  await admin.call(api.edit, { params: { postId: east.id }, body: content });
  expect([await download(resident), await download(westerner)]).toEqual([404, 200]);

  const params = { postId: east.id };
  expect([east.otherCopies, (await manager.call(api.get, { params })).otherCopies]).toEqual([1, 0]);
  await manager.call(api.withdrawEverywhere, { params });
  expect([await titles(resident), await titles(westerner)]).toEqual([[], ['Water off']]);
  const { id: postId } = await admin.call(api.create, { body: { ...body, title: 'Mistake' } });
  await admin.call(api.withdrawEverywhere, { params: { postId } });
  expect([await titles(resident), await titles(westerner)]).toEqual([[], ['Water off']]);
  expect(await mailTo(westerner)).toHaveLength(1);
});
