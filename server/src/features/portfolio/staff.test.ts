import { accountsApi } from '@resident/domain/features/accounts/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { adminApi as api } from '@resident/domain/features/portfolio/admin-contract';
import { afterAll, expect, test } from 'vitest';
import { addAdminPerson, addBuilding } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { advance, report } from '../../testing/maintenance';
import { newEmail, signIn } from '../../testing/sign-in';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

const [building, elsewhere] = [await addBuilding(world), await addBuilding(world)];
const [admin, manager, maya] = [
  await addAdminPerson(world),
  await building.staff('manager'),
  await building.resident('4B'),
];
const params = { buildingId: building.id };
const remove = (staffId: string) => admin.send(api.removeStaff, { params: { ...params, staffId } });

test('new staff are told by email, and find their role when they first sign in', async () => {
  const email = newEmail();
  const answers = await atOnce(4, () =>
    admin.send(api.addStaff, { params, body: { email: email.toUpperCase(), role: 'desk' } }),
  );
  expect(tally(answers)).toEqual({ 200: 1, 409: 3 });
  await world.runJobs();
  expect(world.outbox.mail.filter(({ to }) => to === email)).toMatchObject([
    { subject: `You now have access to ${building.name}`, text: expect.stringContaining('Front desk') },
  ]);
  const { memberships } = await (await signIn(world, email)).call(accountsApi.me);
  expect(memberships).toMatchObject([{ role: 'desk', building: { id: building.id } }]);
});

test('a resident who joins and leaves the staff keeps their home, and can be taken on again', async () => {
  const body = { email: maya.email, role: 'maintenance' };
  const roles = async () => (await maya.call(accountsApi.me)).memberships.map(({ role }) => role);
  const { id } = await admin.call(api.addStaff, { params, body });
  expect(await roles()).toEqual(['resident', 'maintenance']);
  await remove(id);
  expect(await roles()).toEqual(['resident']);
  expect((await maya.refused(maintenanceApi.list, { params: { membershipId: id } })).code).toBe('no_access');
  expect((await admin.call(api.addStaff, { params, body })).id).not.toBe(id);
});

test("removal reaches neither an admin, a resident nor another building's staff", async () => {
  const seat = (await admin.call(api.getBuilding, { params })).staff.find(({ isAdmin }) => isAdmin)!;
  expect((await remove(seat.id)).status).toBe(409);
  expect((await admin.call(api.getBuilding, { params })).staff).toContainEqual(seat);
  expect((await remove(maya.membershipId)).status).toBe(404);
  expect((await remove((await elsewhere.staff('desk')).membershipId)).status).toBe(404);
});

test('removal frees open assignments, says so on their timelines, and leaves finished work credited', async () => {
  const sam = await building.staff('maintenance', 'Sam Ortiz');
  const [open, finished] = [await report(maya), await report(maya)];
  for (const request of [open, finished])
    await manager.call(maintenanceApi.assign, { params: request, body: { assigneeId: sam.membershipId } });
  await advance(sam, finished, 'resolved');
  await remove(sam.membershipId);

  const freed = await maya.call(maintenanceApi.get, { params: open });
  expect(freed.assigneeId).toBeNull();
  expect(freed.events.at(-1)).toMatchObject({
    type: 'assignment',
    text: null,
    authorName: admin.name,
    at: freed.updatedAt,
  });
  expect((await maya.call(maintenanceApi.get, { params: finished })).assigneeName).toBe('Sam Ortiz');
});

test('an assignment made during a removal does not stay with the person removed', async () => {
  for (let round = 0; round < 10; round++) {
    const { membershipId: assigneeId } = await building.staff('maintenance');
    const requests = await atOnce(4, () => report(maya));
    const assigning = requests.map((request) =>
      manager.send(maintenanceApi.assign, { params: request, body: { assigneeId } }),
    );
    expect((await remove(assigneeId)).status).toBe(200);
    for (const { status } of await Promise.all(assigning)) expect(status).toBeOneOf([200, 404]);
    expect(
      await world.db.selectFrom('requests').select('number').where('assigneeId', '=', assigneeId).execute(),
    ).toEqual([]);
  }
});

test('of two admins who remove each other at once one stays, and the last cannot be removed', async () => {
  const email = newEmail();
  await admin.call(api.addAdmin, { body: { email } });
  const second = await signIn(world, email);
  const { items } = await second.call(api.listAdmins);
  expect(items).toHaveLength(2);
  const pair = [
    { client: admin, userId: admin.userId },
    { client: second, userId: items.find((each) => each.email === email)!.id },
  ];
  const answers = await Promise.all(
    pair.map(({ client }, index) =>
      client.send(api.removeAdmin, { params: { userId: pair[1 - index]!.userId } }),
    ),
  );
  expect(answers.filter(({ ok }) => ok)).toHaveLength(1);
  const [kept, gone] = answers[0]!.ok ? pair : pair.toReversed();
  expect(await gone.client.call(accountsApi.me)).toMatchObject({ isAdmin: false, memberships: [] });
  expect((await kept.client.refused(api.removeAdmin, { params: { userId: kept.userId } })).code).toBe(
    'last_admin',
  );
});
