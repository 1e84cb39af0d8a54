import { randomBytes } from 'node:crypto';
import { DAY, MINUTE } from '@resident/domain/core/calendar';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { notificationsApi as api } from '@resident/domain/features/notifications/contract';
import { operationsApi } from '@resident/domain/features/operations/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { updatesApi } from '@resident/domain/features/updates/contract';
import { afterAll, expect, test, vi } from 'vitest';
import { smtpMailer } from '../../core/mail/smtp';
import { pushSenderFor, pushSettings } from '../../core/push/settings';
import { inTransaction } from '../../core/work';
import { Client } from '../../testing/client';
import { startMailServer } from '../../testing/mail-server';
import { tell } from '../../testing/notifications';
import { addAdminPerson, addBuilding, type Person } from '../../testing/people';
import { freePort } from '../../testing/ports';
import { apnsRefusal, startApnsServer } from '../../testing/push/apns-server';
import { fcmRefusal, startFcmServer } from '../../testing/push/fcm-server';
import { advance, report } from '../../testing/maintenance';
import { startWorld } from '../../testing/world';
import { startSession } from '../accounts/sessions';
import { deliverySweeps } from './deliver';
import { claimDeliveries } from './deliveries';
import { handOut } from './hand-out';
import { forgetOldNotifications } from './jobs';

const clock = (): Date => world.now();
const smtpPort = await freePort();
const [apns, fcm] = [await startApnsServer(clock), await startFcmServer(clock)];
let smtp = await startMailServer(smtpPort);
const world = await startWorld({
  push: pushSenderFor(pushSettings.parse({ ...apns.settings, ...fcm.settings }), clock),
  mailer: smtpMailer(`smtp://127.0.0.1:${smtpPort}`, 'office@example.com'),
});
afterAll(() => Promise.all([world.close(), apns.close(), fcm.close(), smtp.close()]));

/** Registers a phone under a sign-in of its own. */
async function addPhone(
  { userId }: Person,
  platform: 'ios' | 'android' = 'ios',
  token = randomBytes(32).toString('hex'),
) {
  const { accessToken } = await inTransaction(world.services, (work) => startSession(work, userId));
  const client = new Client(world.url, accessToken);
  await client.call(api.registerDevice, { body: { platform, token } });
  return { client, token };
}

async function household() {
  const building = await addBuilding(world);
  return { building, maya: await building.resident('4B') };
}

/** Does what is due after so long, and nothing sooner, as a worker would. */
async function after(milliseconds = 0) {
  world.travel(milliseconds);
  for (const sweep of [handOut, ...deliverySweeps]) while (await sweep.run(world.services, false));
}

const pushes = ({ token }: { token: string }) =>
  [...apns.received, ...fcm.received].filter((push) => push.token === token);
const mails = ({ email }: Person) => smtp.received.filter(({ recipients }) => recipients.includes(email));
const isRegistered = async ({ token }: { token: string }) =>
  (await world.db.selectFrom('devices').select('id').where('token', '=', token).execute()).length > 0;

test('one notice to a good, an unregistered and a once-failing device', async () => {
  const { building, maya } = await household();
  const [good, dead, flaky] = [
    await addPhone(maya),
    await addPhone(maya, 'android'),
    await addPhone(maya, 'android'),
  ];
  fcm.script.set(dead.token, [fcmRefusal(404, 'UNREGISTERED')]);
  fcm.script.set(flaky.token, [fcmRefusal(503, 'UNAVAILABLE', { 'retry-after': '300' })]);
  const counts = () => [good, dead, flaky].map((phone) => pushes(phone).length);

  await tell(building);
  await after();
  await after(4 * MINUTE);
  expect(counts()).toEqual([1, 0, 0]);
  await after(MINUTE);
  await after(DAY);
  expect(counts()).toEqual([1, 0, 1]);
  expect([await isRegistered(dead), await isRegistered(flaky), mails(maya)]).toEqual([false, true, []]);
  expect(pushes(good)[0]?.message).toMatchObject({ type: 'post', path: `/m/${maya.membershipId}/home` });
});

test.each(['signs out', 'never reaches the server'])(
  'A %s and B signs in on that phone: it gets nothing of A',
  async (how) => {
    const { building, maya } = await household();
    const phone = await addPhone(maya);
    const forMaya = { to: { tenancyIds: [maya.tenancyId] } };
    apns.script.set(phone.token, [apnsRefusal(503, 'ServiceUnavailable')]);
    await tell(building, forMaya);
    await after();

    if (how === 'signs out') {
      await phone.client.call(accountsApi.signOut, { body: {} });
      expect(await isRegistered(phone)).toBe(false);
    }
    await addPhone(await building.resident('5A'), 'ios', phone.token);
    await tell(building, forMaya);
    await after(31 * MINUTE);
    expect([pushes(phone).length, mails(maya).length]).toEqual([0, 2]);
  },
);

test('when the only device is dead, email goes at once, with one-click headers', async () => {
  const { building, maya } = await household();
  const phone = await addPhone(maya);
  apns.script.set(phone.token, [apnsRefusal(410, 'Unregistered', +world.now() + 1)]);
  await tell(building, {
    say: () => ({ title: 'Water off\r\nBcc: eve@example.com', body: '<b>Tuesday</b>' }),
  });
  await after();

  expect(await isRegistered(phone)).toBe(false);
  expect(mails(maya)).toMatchObject([{ recipients: [maya.email], mail: { html: false } }]);
  const headers = mails(maya)[0]?.mail.headerLines.map(({ line }) => line.replace(/\s+/g, ' '));
  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  expect(headers).toContainEqual(expect.stringContaining(`List-Unsubscribe: <${world.url}/unsubscribe/`));
});

test('a token stays if it was registered after Apple gave it up, or if the fault may be ours', async () => {
  const { building, maya } = await household();
  const [renewed, refused] = [await addPhone(maya), await addPhone(maya)];
  apns.script.set(renewed.token, [apnsRefusal(410, 'Unregistered', +world.now() - MINUTE)]);
  apns.script.set(refused.token, [apnsRefusal(400, 'BadDeviceToken')]);
  await tell(building);
  await after();
  expect([await isRegistered(renewed), await isRegistered(refused), mails(maya).length]).toEqual([
    true,
    true,
    1,
  ]);

  const admin = await addAdminPerson(world);
  await world.runJobs();
  expect((await admin.call(operationsApi.listFailures)).items).toMatchObject([
    { name: 'deliver-ios', retrying: 0, givenUp: 1, lastError: 'BadDeviceToken' },
  ]);
  world.travel(4 * DAY);
  expect(await admin.call(operationsApi.retry, { body: { name: 'deliver-ios' } })).toEqual({ retried: 1 });
  await after();
  expect([pushes(refused).length, (await admin.call(operationsApi.listFailures)).items]).toEqual([1, []]);
});

test('with the mail server and the push service down, the action succeeds and delivery catches up', async () => {
  const { building, maya } = await household();
  const [roommate, manager] = [await building.roommate(maya), await building.staff('manager')];
  const phone = await addPhone(maya);
  const params = await report(maya);
  await after();
  await Promise.all([apns.close(), smtp.close()]);

  await advance(manager, params, 'in_progress');
  for (const wait of [0, MINUTE, MINUTE]) await after(wait);
  expect(await maya.call(api.unread)).toMatchObject({ count: 1 });

  const admin = await addAdminPerson(world);
  expect((await admin.call(operationsApi.listFailures)).items).toMatchObject([
    { name: 'deliver-ios', retrying: 1 },
    { name: 'deliver-email', retrying: 1, lastError: expect.stringContaining('ECONNREFUSED') as string },
  ]);

  await apns.resume();
  smtp = await startMailServer(smtpPort);
  expect(await admin.call(operationsApi.retry, { body: { name: 'deliver-email' } })).toEqual({ retried: 1 });
  await after();
  expect([pushes(phone).length, mails(roommate).length]).toEqual([0, 1]);
  await after(MINUTE);
  await after(DAY);
  expect([pushes(phone).length, mails(maya).length, mails(roommate).length]).toEqual([1, 0, 1]);
});

test('a push that keeps failing is backed by email after half an hour, and given up after three days', async () => {
  const { building, maya } = await household();
  const phone = await addPhone(maya, 'android');
  fcm.script.set(phone.token, [fcmRefusal(500), fcmRefusal(500), fcmRefusal(500)]);
  await tell(building);
  await after();
  await after(29 * MINUTE);
  expect(mails(maya)).toHaveLength(0);
  await after(MINUTE);
  await after(3 * DAY);
  expect([pushes(phone).length, mails(maya).length]).toEqual([0, 1]);
  const admin = await addAdminPerson(world);
  expect((await admin.call(operationsApi.listFailures)).items).toMatchObject([
    { name: 'deliver-android', retrying: 0, givenUp: 1, lastError: 'FCM answered 500' },
  ]);
  world.travel(7 * DAY);
  await forgetOldNotifications.run(world.services, {});
  expect(await world.db.selectFrom('deliveries').selectAll().execute()).toEqual([]);
});

test('a home whose email is refused is one to knock at, unless a push got through', async () => {
  const { building, maya } = await household();
  const [omar, manager] = [await building.resident('5A'), await building.staff('manager')];
  await addPhone(omar);
  await smtp.close();
  smtp = await startMailServer(smtpPort, {
    onRcptTo: ({ address }, _session, done) =>
      done(Object.assign(new Error(`<${address}> is unknown`), { responseCode: 550 })),
  });
  const warn = vi.spyOn(world.services.log, 'warn');
  const body = {
    category: 'notice',
    title: 'Gas',
    body: 'Leave.',
    audience: 'building',
    urgent: true,
  } as const;
  const { id: postId } = await manager.call(updatesApi.create, { body });
  await after();
  expect(JSON.stringify(warn.mock.calls)).toContain('<[address]> is unknown');
  warn.mockRestore();
  const homes = await manager.call(updatesApi.homes, {
    params: { postId },
    query: { filter: 'unreachable' },
  });
  expect(homes.items).toMatchObject([{ id: maya.tenancyId }]);
  await smtp.close();
  smtp = await startMailServer(smtpPort);
});

test('an urgent email goes before those that were already waiting', async () => {
  const { building, maya } = await household();
  await tell(building);
  while (await handOut.run(world.services, false));
  world.travel(MINUTE);
  await tell(building, { urgent: true });
  while (await handOut.run(world.services, false));
  const first = await claimDeliveries(world.services, { channel: 'email', limit: 1, early: false });
  expect(first).toMatchObject([{ to: maya.email, urgent: true }]);
  await after(2 * MINUTE);
});

test('a worker that dies mid-batch loses nothing, and workers side by side repeat nothing', async () => {
  const { building, maya } = await household();
  const phone = await addPhone(maya);
  for (let count = 0; count < 5; count++) await tell(building);
  await Promise.all([handOut.run(world.services, false), handOut.run(world.services, false)]);
  while (await handOut.run(world.services, false));
  const claimed = await claimDeliveries(world.services, { channel: 'ios', limit: 200, early: false });
  await after();
  expect(pushes(phone)).toEqual([]);

  world.travel(2 * MINUTE);
  await Promise.all([after(), after(), after()]);
  const collapseIds = claimed.map(({ notificationId }) => `n${notificationId}`);
  expect(
    pushes(phone)
      .map(({ collapseId }) => collapseId)
      .sort(),
  ).toEqual(collapseIds.sort());
  expect(collapseIds).toHaveLength(5);
});

test('what was waiting for a retry is dropped when its person is removed', async () => {
  const { building, maya } = await household();
  const [roommate, manager] = [await building.roommate(maya), await building.staff('manager')];
  const phone = await addPhone(roommate);
  apns.script.set(phone.token, [apnsRefusal(429, 'TooManyRequests')]);
  await tell(building);
  await after();
  await manager.call(portfolioApi.removeMember, { params: { memberId: roommate.membershipId } });
  await after(DAY);
  expect([pushes(phone), mails(roommate).filter(({ mail }) => mail.subject?.includes('Water off'))]).toEqual([
    [],
    [],
  ]);
});

test('a renewed token replaces the old, and a removed device gives way to email', async () => {
  const { building, maya } = await household();
  const old = await addPhone(maya);
  const renewed = { platform: 'ios', token: randomBytes(32).toString('hex') } as const;
  await old.client.call(api.registerDevice, { body: renewed });
  await tell(building);
  await after();
  await old.client.call(api.removeDevice);
  await tell(building);
  await after();
  expect([pushes(old).length, pushes(renewed).length, mails(maya).length]).toEqual([0, 1, 1]);
});

test.each([
  { platform: 'ios', token: '../../1/device' },
  { platform: 'web', token: apns.url },
  { platform: 'web', token: 'https://web.push.apple.com/no-keys' },
] as const)('%j cannot be registered', async (body) => {
  const { maya } = await household();
  expect(await maya.refused(api.registerDevice, { body })).toMatchObject({ status: 400 });
});
