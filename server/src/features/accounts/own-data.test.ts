import { accountsApi as api } from '@resident/domain/features/accounts/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { pdf } from '../../testing/images';
import { addStep, submitStep } from '../../testing/move-in';
import { sentTo } from '../../testing/notifications';
import { addAdminPerson, addBuilding, addPerson } from '../../testing/people';
import { tally } from '../../testing/races';
import { leak, report } from '../../testing/maintenance';
import { mailedCode, newEmail, signIn } from '../../testing/sign-in';
import { tablesHolding } from '../../testing/stored';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);
const { anonymous } = world;

const lastCode = (email) => world.outbox.mail.findLast(({ to }) => to === email).text.match(/\d{6}/)[0];

async function changeCode(person, email) {
  await person.call(api.requestEmailChange, { body: { email } });
  return { body: { email, code: lastCode(email) } };
}

async function deletionCode({ email }) {
  await anonymous.call(api.requestDeletion, { body: { email } });
  return { body: { email, code: lastCode(email) } };
}

async function untilBlocked(count) {
  const blocked = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await blocked.execute(world.services.db)).rows.length).toBe(count);
}

test('a new address counts once its code is entered, and the old one is told', async () => {
  const [person, email] = [await addPerson(world), newEmail()];
  const confirmation = await changeCode(person, email);
  expect((await person.call(api.me)).email).toBe(person.email);
  expect((await (await addPerson(world)).refused(api.changeEmail, confirmation)).code).toBe('wrong_code');

  await person.call(api.changeEmail, confirmation);
  expect((await (await signIn(world, email)).call(api.me)).id).toBe(person.userId);
  expect((await sentTo(world, person)).mail).toMatchObject([{ text: expect.stringContaining(email) }]);
  expect((await (await signIn(world, person.email)).call(api.me)).id).not.toBe(person.userId);
});

test("one's own address is no new address", async () => {
  const person = await addPerson(world);
  const body = { email: person.email.toUpperCase() };
  expect((await person.refused(api.requestEmailChange, { body })).code).toBe('same_email');
});

test('that an address is taken is told only to someone with its code, who gets five tries', async () => {
  const [person, other] = [await addPerson(world), await addPerson(world)];
  const { body } = await changeCode(person, other.email);
  expect((await person.refused(api.changeEmail, { body })).code).toBe('email_taken');
  const guess = { body: { ...body, code: body.code === '000000' ? '000001' : '000000' } };
  const answers = [];
  for (let turn = 0; turn < 5; turn++) answers.push(await person.refused(api.changeEmail, guess));
  expect(tally(answers)).toEqual({ 422: 4, 429: 1 });
});

test('a code serves only the errand that it was mailed for', async () => {
  const { email } = await addPerson(world);
  const signInCode = { body: { email, code: await mailedCode(world, email) } };
  expect((await anonymous.refused(api.deleteAccount, signInCode)).code).toBe('wrong_code');
  expect((await anonymous.refused(api.signIn, await deletionCode({ email }))).code).toBe('wrong_code');
  expect((await anonymous.refused(api.deleteAccount, await deletionCode({ email: newEmail() }))).code).toBe(
    'no_account',
  );
});

test("the download gathers one's own data from the features, and none of a roommate's", async () => {
  const building = await addBuilding(world);
  const resident = await building.resident('4B', { name: 'Maya Chen' });
  const roommate = await building.roommate(resident);
  const params = await report(resident);
  await resident.call(maintenanceApi.comment, { params, body: { text: 'Mine' } });
  await roommate.call(maintenanceApi.comment, { params, body: { text: 'Theirs' } });
  await submitStep(resident, await addStep(await building.staff('manager'), 'info'), { value: 'Bay 4' });

  expect(await (await resident.send(api.downloadData)).json()).toMatchObject({
    profile: { name: 'Maya Chen', email: resident.email },
    memberships: [{ building: building.name, unit: '4B' }],
    repairRequests: [{ location: 'Kitchen' }],
    repairComments: [{ text: 'Mine' }],
    moveInSteps: [{ value: 'Bay 4' }],
  });
});

test('deleting takes the profile, access and move-in uploads, and leaves the repair history', async () => {
  const building = await addBuilding(world);
  const manager = await building.staff('manager');
  const resident = await building.resident('4B');
  const roommate = await building.roommate(resident);
  const profile = { name: 'Ottoline Varga', phone: '212 555 0166' };
  await resident.call(api.saveProfile, { body: profile, headers: { 'idempotency-key': 'profile' } });
  const params = await report(resident);
  const [sent, unsent] = [
    await resident.upload(pdf, 'passport.pdf'),
    await resident.upload(pdf, 'passport.pdf'),
  ];
  await submitStep(resident, await addStep(manager, 'upload'), { fileKey: sent.key });
  expect(await tablesHolding(world, profile.name)).toContain('users');

  await anonymous.call(api.deleteAccount, await deletionCode(resident));
  expect((await sentTo(world, resident)).mail.at(-1).subject).toBe('Your Resident account was deleted');
  expect((await resident.refused(api.me)).status).toBe(401);
  for (const trace of [profile.name, profile.phone, resident.email, 'passport.pdf']) {
    expect(await tablesHolding(world, trace), trace).toEqual([]);
  }
  for (const { key } of [sent, unsent]) await expect(world.services.fileStore.get(key)).rejects.toThrow();
  expect((await roommate.call(maintenanceApi.get, { params })).events).toMatchObject([
    { authorName: 'Deleted account' },
  ]);
  expect(await (await signIn(world, resident.email)).call(api.me)).toMatchObject({
    name: '',
    memberships: [],
  });
});

test("a member of staff's open requests go back to the queue, and their name leaves every copy", async () => {
  const building = await addBuilding(world);
  const [manager, worker] = [
    await building.staff('manager'),
    await building.staff('maintenance', 'Zebedee Quill'),
  ];
  const params = await report(await building.resident('4B'));
  await manager.call(maintenanceApi.assign, {
    params,
    body: { assigneeId: worker.membershipId },
    headers: { 'idempotency-key': 'assign' },
  });
  await world.runJobs();
  await anonymous.call(api.deleteAccount, await deletionCode(worker));
  expect((await manager.call(maintenanceApi.get, { params })).assigneeId).toBeNull();
  expect(await tablesHolding(world, 'Zebedee')).toEqual([]);
});

test.each([
  ['en-US', 'es', 'Deleted account'],
  ['es-US', 'en', 'Cuenta eliminada'],
])('a building in %s reads of a deleted account in its own language', async (locale, language, name) => {
  const building = await addBuilding(world, { locale });
  const [manager, worker] = [await building.staff('manager'), await building.staff('maintenance')];
  const params = await report(await building.resident('4B'));
  await manager.call(maintenanceApi.assign, { params, body: { assigneeId: worker.membershipId } });
  await worker.call(api.chooseLanguage, { body: { language } });
  await anonymous.call(api.deleteAccount, await deletionCode(worker));
  const { events } = await manager.call(maintenanceApi.get, { params });
  expect(events.filter(({ type }) => type === 'assignment')).toMatchObject([
    { text: name },
    { authorName: name },
  ]);
});

test('of the last two admins deleting at once, one stays, with everything intact', async () => {
  await addBuilding(world);
  const admins = [await addAdminPerson(world), await addAdminPerson(world)];
  const codes = await Promise.all(admins.map(deletionCode));
  const answers = await Promise.all(codes.map((given) => anonymous.send(api.deleteAccount, given)));
  expect(tally(answers)).toEqual({ 200: 1, 409: 1 });
  const { isAdmin, memberships } = await admins[answers.findIndex(({ ok }) => !ok)].call(api.me);
  expect(isAdmin && memberships.length > 0).toBe(true);
});

test.runIf(process.env.TEST_CLUSTER_URL)('writes that overlap a deletion leave nothing behind', async () => {
  const name = 'Perpetua Oyelaran';
  const resident = await (await addBuilding(world)).resident('4B', { name });
  const code = await deletionCode(resident);
  const keyed = (key, body) => ({ body, headers: { 'idempotency-key': key } });

  const answers = await world.services.db.transaction().execute(async (holder) => {
    await holder
      .selectFrom('tenancies')
      .select('id')
      .where('id', '=', resident.tenancyId)
      .forUpdate()
      .execute();
    const deletion = anonymous.send(api.deleteAccount, code);
    await untilBlocked(1);
    const writes = [
      resident.send(maintenanceApi.create, keyed('one', leak)),
      resident.send(api.saveProfile, keyed('two', { name })),
    ];
    await untilBlocked(3);
    return [deletion, ...writes];
  });
  expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([200, 401, 401]);
  expect(await tablesHolding(world, name)).toEqual([]);
});
