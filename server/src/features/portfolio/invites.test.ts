import { DAY, HOUR } from '@resident/domain/core/calendar';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { homeApi } from '@resident/domain/features/home/contract';
import { portfolioApi as api } from '@resident/domain/features/portfolio/contract';
import { afterAll, expect, test } from 'vitest';
import type { Client } from '../../testing/client';
import { addBuilding, addPerson } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { newEmail } from '../../testing/sign-in';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

const building = await addBuilding(world, { name: 'Alder {{code}} $t(appName) & <Sons>' });
const [manager, maya] = [await building.staff('manager'), await building.resident('4B')];
const params = { tenancyId: maya.tenancyId };
const invite = (body = {}) => manager.call(api.invite, { params, body });
const redeem = (person: Client, { inviteCode }: { inviteCode: string }) =>
  person.send(api.redeemInvite, { body: { inviteCode } });
const strangerGets = async (given: { inviteCode: string }) =>
  (await redeem(await addPerson(world), given)).status;

async function mailTo(email: string) {
  await world.runJobs();
  return world.outbox.mail.filter(({ to }) => to === email);
}

test('a code, typed in any case with spaces, opens Home once', async () => {
  const [{ inviteCode }, person] = [await invite(), await addPerson(world)];
  expect(inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  const typed = ` ${inviteCode.slice(0, 4).toLowerCase()} - ${inviteCode.slice(4)}\n`;
  const { membershipId } = await person.call(api.redeemInvite, { body: { inviteCode: typed } });
  expect((await person.call(accountsApi.me)).memberships).toMatchObject([
    { id: membershipId, unit: { label: '4B' } },
  ]);
  await person.call(homeApi.get, { params: { membershipId } });
  expect(await strangerGets({ inviteCode })).toBe(404);
});

test("wrong, used, revoked, expired and someone else's codes get the same answer", async () => {
  const expired = await invite();
  world.travel(14 * DAY);
  const [used, revoked, bound] = [await invite(), await invite(), await invite({ email: newEmail() })];
  await strangerGets(used);
  await manager.call(api.revokeInvite, { params: { inviteId: revoked.id } });
  const person = await addPerson(world);
  for (const { inviteCode } of [{ inviteCode: 'ZZZZZZZZ' }, used, revoked, expired, bound]) {
    expect(await person.refused(api.redeemInvite, { body: { inviteCode } })).toEqual({
      status: 404,
      code: 'invite_not_valid',
      message: 'Code not valid',
      fields: { inviteCode: 'Code not valid' },
    });
  }
});

test("an emailed invite carries its link and the building's name as typed, and admits that address alone", async () => {
  const person = await addPerson(world);
  const made = await invite({ email: ` ${person.email.toUpperCase()}`, sendEmail: true });
  const [mail] = await mailTo(person.email);
  expect(mail?.subject).toBe(`Your invite to ${building.name}`);
  expect(mail?.text).toContain(`join ${building.name}, unit 4B`);
  expect(mail?.text).toContain(`${world.url}/join?code=${made.inviteCode}`);
  expect(mail?.text).toContain(`Your invite code is ${made.inviteCode}.`);
  expect(await strangerGets(made)).toBe(404);
  world.travel(14 * DAY - HOUR);
  expect((await redeem(person, made)).status).toBe(200);
});

test('resending mails the same code and gives it 14 more days', async () => {
  const person = await addPerson(world);
  const made = await invite({ email: person.email });
  expect(await mailTo(person.email)).toEqual([]);
  world.travel(10 * DAY);
  await manager.call(api.resendInvite, { params: { inviteId: made.id } });
  expect(await mailTo(person.email)).toMatchObject([{ text: expect.stringContaining(made.inviteCode) }]);
  world.travel(10 * DAY);
  expect((await redeem(person, made)).status).toBe(200);
});

test('renewing an expired invite does not revive its old code', async () => {
  const made = await invite();
  world.travel(15 * DAY);
  const { tenancies } = await manager.call(api.getUnit, { params: { unitId: maya.unitId } });
  expect(tenancies[0]?.invites).toContainEqual({ ...made, expired: true });
  const renewed = await manager.call(api.resendInvite, { params: { inviteId: made.id } });
  expect([await strangerGets(made), await strangerGets(renewed)]).toEqual([404, 200]);
});

test('a used invite can be neither revoked nor resent', async () => {
  const made = await invite();
  await strangerGets(made);
  for (const endpoint of [api.revokeInvite, api.resendInvite])
    expect((await manager.refused(endpoint, { params: { inviteId: made.id } })).status).toBe(404);
});

test('a member is not invited again, and does not use up a code meant for someone else', async () => {
  expect((await manager.refused(api.invite, { params, body: { email: maya.email } })).code).toBe(
    'already_member',
  );
  const made = await invite();
  expect([(await redeem(maya, made)).status, await strangerGets(made)]).toEqual([409, 200]);
});

test('a person gets ten guesses an hour, however fast they come', async () => {
  const [person, made] = [await addPerson(world), await invite()];
  expect(tally(await atOnce(25, () => redeem(person, { inviteCode: 'ZZZZZZZZ' })))).toEqual({
    404: 10,
    429: 15,
  });
  expect((await redeem(person, made)).status).toBe(429);
  world.travel(HOUR);
  expect((await redeem(person, made)).status).toBe(200);
});

test('one code redeemed by twelve people at once admits one', async () => {
  const [made, people] = [await invite(), await atOnce(12, () => addPerson(world))];
  expect(tally(await Promise.all(people.map((person) => redeem(person, made))))).toEqual({ 200: 1, 404: 11 });
});

test('one person with five codes at once joins once', async () => {
  const [invites, person] = [await atOnce(5, () => invite()), await addPerson(world)];
  expect(tally(await Promise.all(invites.map((made) => redeem(person, made))))).toEqual({ 200: 1, 409: 4 });
});

test('one address invited eight times at once gets one invite', async () => {
  const body = { email: newEmail(), sendEmail: true };
  expect(tally(await atOnce(8, () => manager.send(api.invite, { params, body })))).toEqual({
    200: 1,
    409: 7,
  });
  expect(await mailTo(body.email)).toHaveLength(1);
});

test('of a revocation and a redemption at once, one wins', async () => {
  for (let round = 0; round < 8; round++) {
    const [made, person] = [await invite(), await addPerson(world)];
    const answers = await Promise.all([
      redeem(person, made),
      manager.send(api.revokeInvite, { params: { inviteId: made.id } }),
    ]);
    expect(tally(answers)).toEqual({ 200: 1, 404: 1 });
    expect((await person.call(accountsApi.me)).memberships).toHaveLength(answers[0].ok ? 1 : 0);
  }
});

test('nobody is emailed until the manager says so; then all at once, and not twice in a day', async () => {
  const own = await addBuilding(world);
  const [dana, { tenancyId }] = [await own.staff('manager'), await own.resident('1A')];
  const [slow, prompt] = [newEmail(), await addPerson(world)];
  const add = (email?: string) => dana.call(api.invite, { params: { tenancyId }, body: { email } });
  const [first, second] = [await add(slow), await add(prompt.email), await add()];
  expect(await mailTo(slow)).toEqual([]);
  expect(await dana.call(api.countInvites)).toEqual({ open: 3, emailable: 2, expired: 0, noEmail: 1 });

  const presses = await atOnce(3, () => dana.call(api.emailInvites));
  expect(presses.map(({ count }) => count).sort()).toEqual([0, 0, 2]);
  await world.runJobs();
  await redeem(prompt, second);
  world.travel(15 * DAY);
  expect(await dana.call(api.emailInvites)).toEqual({ count: 1 });
  const { items } = await dana.call(api.listInvites);
  const renewed = items.find(({ id }) => id === first.id)!;
  expect(items).toHaveLength(2);
  expect(renewed.inviteCode).not.toBe(first.inviteCode);
  expect(await mailTo(slow)).toMatchObject([
    {
      subject: `Your invite to ${own.name}`,
      text: expect.stringContaining(`/join?code=${first.inviteCode}`),
    },
    { subject: `Reminder: your invite to ${own.name}`, text: expect.stringContaining(renewed.inviteCode) },
  ]);
  expect(await mailTo(prompt.email)).toHaveLength(1);
});

test('letters go to those with no address, keep names as text and leave out what has expired', async () => {
  const own = await addBuilding(world);
  const [dana, { tenancyId }] = [await own.staff('manager'), await own.resident('1A')];
  const add = (body: object) => dana.call(api.invite, { params: { tenancyId }, body });
  const [paper, emailed] = [await add({ name: '<b>Ida</b>' }), await add({ email: newEmail() })];
  const letters = async (who?: 'everyone') => (await dana.send(api.inviteLetters, { query: { who } })).text();
  const page = await letters();
  expect(page).toContain(paper.inviteCode);
  expect(page).toContain('&#60;b&#62;Ida');
  expect(page).not.toContain(emailed.inviteCode);
  expect(await letters('everyone')).toContain(emailed.inviteCode);

  world.travel(15 * DAY);
  expect(await letters('everyone')).not.toContain('Ida');
  expect(await dana.call(api.renewInvites)).toEqual({ count: 2 });
  expect(await letters()).toContain('Ida');
  expect(await mailTo(emailed.email!)).toEqual([]);
});
