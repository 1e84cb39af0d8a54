import { DAY } from '@resident/domain/core/calendar';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { notificationsApi as api } from '@resident/domain/features/notifications/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { inTransaction } from '../../core/work';
import { addDevice, sentTo, tell } from '../../testing/notifications';
import { addAdminPerson, addBuilding, type Member } from '../../testing/people';
import { advance, report } from '../../testing/maintenance';
import { startWorld } from '../../testing/world';
import { forgetOldNotifications } from './jobs';
import { isReachable, notify, withdrawNotifications } from './surface';

const world = await startWorld();
afterAll(world.close);

const saying = (title: string) => ({ say: () => ({ title, body: '' }) });

async function inbox(member: Member) {
  await world.runJobs();
  return (await member.call(api.list)).items.map(({ title }) => title).toReversed();
}

async function ways(member: { email: string }) {
  const { push, mail } = await sentTo(world, member);
  return { push: push.length, mail: mail.length };
}

test('each kind of audience reaches its people and nobody else', async () => {
  const [building, other] = [await addBuilding(world), await addBuilding(world)];
  const [maya, neighbour, stranger] = [
    await building.resident('4B'),
    await building.resident('5A'),
    await other.resident('4B'),
  ];
  const [roommate, desk, fixer] = [
    await building.roommate(maya),
    await building.staff('desk'),
    await building.staff('maintenance'),
  ];

  await tell(building, saying('all'));
  await tell(building, {
    ...saying('home'),
    to: { tenancyIds: [maya.tenancyId, stranger.tenancyId] },
    except: maya.userId,
  });
  await tell(building, {
    ...saying('named'),
    to: { membershipIds: [neighbour.membershipId, stranger.membershipId] },
  });
  await tell(building, { ...saying('staff'), to: { permission: 'packages.read' } });
  await tell(building, { ...saying('nobody'), to: { tenancyIds: [] } });

  const inboxes = [];
  for (const member of [maya, roommate, neighbour, desk, fixer, stranger]) inboxes.push(await inbox(member));
  expect(inboxes).toEqual([['all'], ['all', 'home'], ['all', 'named'], ['staff'], [], []]);
});

test('a rolled-back, repeated or withdrawn notification is not sent', async () => {
  const building = await addBuilding(world);
  const maya = await building.resident('4B');
  const withdraw = (id: string) =>
    inTransaction(world.services, (work) => withdrawNotifications(work, { type: 'post', id }));
  const failing = inTransaction(world.services, async (work) => {
    const item = { category: 'updates', type: 'post', id: 'x', path: 'home' } as const;
    await notify(work, { buildingId: building.id, to: 'residents', ...item, ...saying('rolled back') });
    throw new Error('The action failed');
  });
  await expect(failing).rejects.toThrow('The action failed');
  for (const title of ['first', 'second'])
    await tell(building, { ...saying(title), id: 'late', once: building.id });
  await tell(building, { ...saying('withdrawn'), id: 'early' });
  await withdraw('early');
  expect(await inbox(maya)).toEqual(['first']);

  await withdraw('late');
  await tell(building, { ...saying('third'), once: building.id });
  expect(await inbox(maya)).toEqual([]);
  expect(await ways(maya)).toEqual({ push: 0, mail: 1 });
});

test('the inbox pages, counts what is unread and marks an item or everything as read', async () => {
  const building = await addBuilding(world);
  const [maya, neighbour] = [await building.resident('4B'), await building.resident('5A')];
  for (const id of ['a', 'b', 'a'])
    await tell(building, { id, say: () => ({ title: id, body: 'cut \ud83c', mailOnly: 'K7M4QX' }) });
  await world.runJobs();

  await maya.call(api.markRead, { body: { subjectId: 'a' } });
  const first = await maya.call(api.list, { query: { limit: 2 } });
  const rest = await maya.call(api.list, { query: { cursor: first.nextCursor ?? '' } });
  expect([...first.items, ...rest.items].map(({ title, read }) => [title, read])).toEqual([
    ['a', true],
    ['b', false],
    ['a', true],
  ]);
  expect(JSON.stringify(first)).not.toContain('K7M4QX');
  expect(await maya.call(api.unread)).toEqual({ count: 1, subjectIds: ['b'] });
  await maya.call(api.markRead, { body: {} });
  expect([await maya.call(api.unread), await neighbour.call(api.unread)]).toEqual([
    { count: 0, subjectIds: [] },
    { count: 3, subjectIds: ['a', 'b'] },
  ]);
});

test.each([
  { device: true, off: [], push: 1, mail: 0 },
  { device: false, off: [], push: 0, mail: 1 },
  { device: true, off: ['push'], push: 0, mail: 1 },
  { device: true, off: ['email'], push: 1, mail: 0 },
  { device: false, off: ['email'], push: 0, mail: 0 },
  { device: true, off: ['push', 'email'], push: 0, mail: 0 },
] as const)(
  'device $device, turned off $off: an urgent one ignores it',
  async ({ device, off, push, mail }) => {
    const building = await addBuilding(world);
    const maya = await building.resident('4B');
    if (device) await addDevice(world, maya);
    for (const channel of off)
      await maya.call(api.setPreference, { body: { category: 'updates', channel, on: false } });
    await maya.call(api.setPreference, { body: { category: 'rent', channel: 'push', on: false } });

    await tell(building);
    expect(await ways(maya)).toEqual({ push, mail });
    const { reachable } = await world.db
      .selectFrom('memberships as m')
      .select(({ ref }) =>
        isReachable(
          world.services,
          { id: ref('m.id'), userId: ref('m.userId') },
          { id: 'any', category: 'updates' },
        ).as('reachable'),
      )
      .where('id', '=', maya.membershipId)
      .executeTakeFirstOrThrow();
    expect(reachable).toBe(push + mail > 0);

    await tell(building, { urgent: true });
    expect(await ways(maya)).toEqual({ push: push + Number(device), mail: mail + 1 });
    expect(await inbox(maya)).toHaveLength(2);
  },
);

test('one click on the link in an email ends that category, and opening it changes nothing', async () => {
  const building = await addBuilding(world);
  const maya = await building.resident('4B');
  await tell(building, { say: () => ({ title: 'Parcel', body: 'Shelf C', mailOnly: 'Code K7M4QX' }) });
  const { text = '', unsubscribeUrl: url = '' } = (await sentTo(world, maya)).mail[0] ?? {};
  for (const part of ['Code K7M4QX', `${world.url}/m/${maya.membershipId}/home`, url])
    expect(text).toContain(part);
  const click = (address: string) =>
    fetch(address, { method: 'POST', body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }) });

  expect(await (await fetch(url)).text()).toContain('<form method="post">');
  for (const forged of [url.replace('/updates/', '/rent/'), url.slice(0, -1)])
    expect((await click(forged)).status).toBe(404);
  expect(await maya.call(api.preferences)).toEqual({ off: [] });

  expect((await click(url)).status).toBe(200);
  expect((await fetch(url, { method: 'POST', body: new FormData() })).status).toBe(200);
  expect(await maya.call(api.preferences)).toEqual({ off: [{ category: 'updates', channel: 'email' }] });
  await maya.call(api.setPreference, { body: { category: 'updates', channel: 'email', on: true } });
  expect(await maya.call(api.preferences)).toEqual({ off: [] });
});

test('a household that moves out keeps and gets only what is meant for former residents', async () => {
  const building = await addBuilding(world);
  const [maya, manager] = [await building.resident('4B'), await building.staff('manager')];
  const bill = { to: { tenancyIds: [maya.tenancyId], former: true as const } };
  await tell(building, saying('notice'));
  await tell(building, { ...bill, ...saying('bill') });
  await world.runJobs();
  await manager.call(portfolioApi.endTenancy, { params: { tenancyId: maya.tenancyId } });
  await tell(building, { to: { tenancyIds: [maya.tenancyId] }, ...saying('later notice') });
  await tell(building, { ...bill, ...saying('final bill') });
  const titles = await inbox(maya);
  expect(titles.filter((title) => /bill|notice/.test(title))).toEqual(['bill', 'final bill']);
  expect(await maya.call(api.unread)).toMatchObject({ count: titles.length });
});

describe('maintenance', async () => {
  const building = await addBuilding(world);
  const maya = await building.resident('4B');
  const [roommate, manager, desk] = [
    await building.roommate(maya),
    await building.staff('manager'),
    await building.staff('desk'),
  ];
  const luis = await building.staff('maintenance', 'Luis');

  test('tells the household what it can see, and the right staff, but never the author', async () => {
    const params = await report(maya);
    await manager.call(maintenanceApi.assign, { params, body: { assigneeId: luis.membershipId } });
    await manager.call(maintenanceApi.note, { params, body: { text: 'Bring a washer' } });
    await maya.call(maintenanceApi.comment, { params, body: { text: 'It is worse' } });
    await luis.call(maintenanceApi.scheduleVisit, { params, body: { date: '2099-01-05', time: '14:00' } });
    await advance(luis, params, 'resolved');
    await maya.call(maintenanceApi.rate, { params, body: { rating: 4 } });

    const told = async (member: Member) =>
      (await inbox(member)).map((title) => title.replace('Request 1001: ', '').replace(/\s/g, ' '));
    const progress = ['Visit set for Mon, Jan 5, 2:00 PM', 'In progress', 'Resolved'];
    expect(await told(maya)).toEqual(['Assigned to Luis', ...progress]);
    expect(await told(roommate)).toEqual([
      'Submitted',
      'Assigned to Luis',
      'New comment',
      ...progress,
      'Rated 4 of 5',
    ]);
    expect(await told(luis)).toEqual([
      'Submitted',
      'Assigned to Luis',
      'New staff note',
      'New comment',
      'Rated 4 of 5',
    ]);
    expect([await told(manager), await told(desk)]).toEqual([['Submitted'], []]);
    expect((await manager.call(api.list)).items).toMatchObject([
      { path: `maintenance/${params.requestId}`, body: '4B · The tap leaks at the base.' },
    ]);
  });

  test('an urgent request reaches staff who have turned everything off', async () => {
    await addDevice(world, luis);
    for (const channel of ['push', 'email'] as const)
      await luis.call(api.setPreference, { body: { category: 'requests', channel, on: false } });
    const before = await ways(luis);
    await report(maya);
    const { requestId } = await report(maya, { urgent: true });
    const { push, mail } = await sentTo(world, luis);
    expect(push).toMatchObject([{ type: 'request', id: requestId, title: 'Urgent request 1003: Submitted' }]);
    expect(mail).toHaveLength(before.mail + 1);
  });
});

test('an admin is sent routine staff news only from a building that has no manager of its own', async () => {
  const [managed, unmanaged] = [await addBuilding(world), await addBuilding(world)];
  await managed.staff('manager');
  await unmanaged.staff('maintenance');
  const admin = await addAdminPerson(world);
  await addDevice(world, admin);
  const { memberships } = await admin.call(accountsApi.me);
  const seat = memberships.find(({ building }) => building.id === managed.id)?.id ?? '';
  const forStaff = { category: 'requests', to: { permission: 'requests.work' } } as const;
  const forSeat = { to: { membershipIds: [seat] } };

  await tell(managed, { ...forStaff, ...saying('routine') });
  await tell(managed, { ...forSeat, category: 'office', ...saying('to the office') });
  await tell(managed, { ...forSeat, category: 'requests', ...saying('assigned') });
  await tell(managed, { ...forStaff, urgent: true, ...saying('urgent') });
  await tell(unmanaged, { ...forStaff, ...saying('routine') });
  expect((await sentTo(world, admin)).push.map(({ title }) => title)).toEqual([
    `${managed.name}: assigned`,
    `${managed.name}: urgent`,
    `${unmanaged.name}: routine`,
  ]);
  expect(await admin.call(api.unread, { params: { membershipId: seat } })).toMatchObject({ count: 4 });
});

test('notifications are forgotten after 180 days', async () => {
  const building = await addBuilding(world);
  const maya = await building.resident('4B');
  for (const title of ['old', 'recent']) {
    await tell(building, saying(title));
    await world.runJobs();
    world.travel(91 * DAY);
  }
  await forgetOldNotifications.run(world.services, {});
  expect(await inbox(maya)).toEqual(['recent']);
});
