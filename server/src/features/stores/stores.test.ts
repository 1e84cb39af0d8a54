import { DAY } from '@resident/domain/core/calendar';
import { M } from '@resident/domain/core/endpoint';
import { endpoints } from '@resident/domain/endpoints';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { communityApi } from '@resident/domain/features/community/contract';
import { homeApi } from '@resident/domain/features/home/contract';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { rentApi } from '@resident/domain/features/rent/contract';
import { storesApi } from '@resident/domain/features/stores/contract';
import { reviewerEmail as email } from '@resident/domain/features/stores/rules';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../core/config';
import { phoneSettings } from '../../core/phone-settings';
import { inTransaction } from '../../core/work';
import { Client } from '../../testing/client';
import { addAdminPerson, addBuilding } from '../../testing/people';
import { startWorld } from '../../testing/world';
import { addAdmin } from '../portfolio/admins';
import { closeReview } from './reviewer';

const code = '4417902355810046';
const fingerprint = Array(32).fill('A1').join(':');
const phones = readSettings(phoneSettings, {
  IOS_APP_ID: 'A1B2C3D4E5.com.acme.homes',
  ANDROID_APP_ID: 'com.acme.homes',
  ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
  MIN_PHONE_BUILD: '7',
  REVIEWER_CODE: code,
});
const world = await startWorld({ phones });
afterAll(world.close);
const { anonymous } = world;
const admin = await addAdminPerson(world);
const get = (path: string) => fetch(world.url + path, { redirect: 'manual' });

test('both association files and the oldest build follow the settings', async () => {
  const apple = await get('/.well-known/apple-app-site-association');
  expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
  expect(await apple.json()).toEqual({
    applinks: {
      details: [{ appIDs: ['A1B2C3D4E5.com.acme.homes'], components: [{ '/': '/m/*' }, { '/': '/join*' }] }],
    },
  });
  expect(await (await get('/.well-known/assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'com.acme.homes', sha256_cert_fingerprints: [fingerprint] } },
  ]);
  expect(await anonymous.call(storesApi.phoneBuilds)).toEqual({
    minimum: 7,
    storeUrls: { ios: null, android: 'https://play.google.com/store/apps/details?id=com.acme.homes' },
  });
});

test.each([
  ['REVIEWER_CODE', '123456'],
  ['IOS_APP_ID', 'com.acme.homes'],
  ['ANDROID_CERT_SHA256', 'A1:B2'],
  ['MIN_PHONE_BUILD', '1.2.0'],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings(phoneSettings, { [name]: value })).toThrow(`${name} must be`);
});

test('a page is public once written, stays text, keeps its date until it changes, and can be taken down', async () => {
  expect((await get('/privacy')).status).toBe(404);
  const body = { privacy: '# What we keep\n<script>x</script> & more', terms: 'Be kind.', contact: ' ' };
  world.travel('2031-03-04T12:00Z');
  await admin.call(storesApi.savePages, { body });
  expect(await anonymous.call(storesApi.published)).toEqual({ names: ['privacy', 'terms'] });

  world.travel(DAY);
  await admin.call(storesApi.savePages, { body: { ...body, terms: '', contact: 'Call 212 555 0100' } });
  const privacy = await (await get('/privacy')).text();
  expect(privacy).toMatch(/<h2>What we keep<\/h2>.*&#60;script&#62;x.*Last updated Mar 4, 2031/s);
  expect(await (await get('/contact')).text()).toMatch(/212 555 0100.*Mar 5, 2031/s);
  expect((await get('/terms')).status).toBe(404);
});

test('web and email addresses on a page can be followed, and no other kind', async () => {
  const contact =
    'Write to office@example.com, or see www.example.com/?a=1&b=2. Not file:///etc or javascript:go()';
  await admin.call(storesApi.savePages, { body: { privacy: '', terms: '', contact } });
  expect((await (await get('/contact')).text()).match(/(?<=href=")[^"]+/g)).toEqual([
    '/',
    'mailto:office@example.com',
    'https://www.example.com/?a=1&#38;b=2',
  ]);
});

describe("the reviewer's sign-in", () => {
  async function signIn() {
    await anonymous.call(accountsApi.requestCode, { body: { email } });
    const { accessToken } = await anonymous.call(accountsApi.signIn, { body: { email, code } });
    const client = new Client(world.url, accessToken);
    const me = await client.call(accountsApi.me);
    return Object.assign(client, { me, membershipId: me.memberships[0]?.id });
  }
  const confined = { status: 403, code: 'reviewer_confined' };

  test('works again and again, with no mail, and opens a furnished sample building', async () => {
    for (let time = 0; time < 12; time++) await anonymous.call(accountsApi.requestCode, { body: { email } });
    await signIn();
    const reviewer = await signIn();
    expect(reviewer.me).toMatchObject({
      isAdmin: false,
      memberships: [{ role: 'resident', building: { isSample: true }, hasActiveAmenity: true }],
    });
    expect(JSON.stringify(await reviewer.call(homeApi.get))).toContain('Welcome to Sample House');
    expect((await reviewer.call(communityApi.threads)).items).toHaveLength(1);
    const chargeId = (await reviewer.call(rentApi.list)).items[0]?.id;
    expect(await reviewer.refused(rentApi.pay, { params: { chargeId } })).toMatchObject({ status: 409 });
    expect(world.outbox.mail.filter(({ to }) => to === email)).toEqual([]);
  });

  test('its code opens no other account, and no other code opens it', async () => {
    for (const body of [
      { email: admin.email, code },
      { email, code: '0'.repeat(16) },
    ]) {
      await anonymous.call(accountsApi.requestCode, { body });
      expect(await anonymous.refused(accountsApi.signIn, { body })).toMatchObject({ status: 401 });
    }
  });

  test('reaches no other building, and cannot be given a way into one', async () => {
    const reviewer = await signIn();
    const building = await addBuilding(world);
    const [manager, resident] = [await building.staff('manager'), await building.resident('4B')];
    const lists = [...endpoints.values()].filter(
      ({ method, path, access }) =>
        method === 'GET' && (access === 'admin' || path.startsWith(M)) && !path.replace(M, '').includes('{'),
    );
    expect(lists.length).toBeGreaterThan(20);
    for (const list of lists) {
      for (const { membershipId } of [manager, resident])
        expect((await reviewer.send(list, { params: { membershipId } })).ok, list.path).toBe(false);
    }

    const { inviteCode } = await manager.call(portfolioApi.invite, {
      params: { tenancyId: resident.tenancyId },
      body: {},
    });
    expect(await reviewer.refused(portfolioApi.redeemInvite, { body: { inviteCode } })).toMatchObject(
      confined,
    );
    expect(
      await admin.refused(adminApi.addStaff, {
        params: { buildingId: building.id },
        body: { email, role: 'desk' },
      }),
    ).toMatchObject(confined);
    await expect(inTransaction(world.services, (work) => addAdmin(work, email))).rejects.toMatchObject({
      status: 403,
    });
    expect(await reviewer.call(accountsApi.me)).toEqual(reviewer.me);
  });

  test('keeps its address, which nobody else can take', async () => {
    const reviewer = await signIn();
    for (const [who, to] of [
      [reviewer, 'mine@example.com'],
      [admin, email],
    ] as const) {
      expect(await who.refused(accountsApi.requestEmailChange, { body: { email: to } })).toMatchObject(
        confined,
      );
      expect(await who.refused(accountsApi.changeEmail, { body: { email: to, code } })).toMatchObject({
        code: 'wrong_code',
      });
    }
  });

  test('can be deleted, as reviewers try, and then starts afresh', async () => {
    const before = await signIn();
    await anonymous.call(accountsApi.requestDeletion, { body: { email } });
    await anonymous.call(accountsApi.deleteAccount, { body: { email, code } });
    expect(await before.refused(accountsApi.me)).toMatchObject({ status: 401 });
    const { me } = await signIn();
    expect(me.id).not.toBe(before.me.id);
    expect(me.memberships).toMatchObject([{ building: { id: before.me.memberships[0]?.building.id } }]);
  });

  test('without its setting it is shut, also to someone who was signed in or half way there', async () => {
    const reviewer = await signIn();
    await anonymous.call(accountsApi.requestCode, { body: { email } });
    await closeReview(world.services);
    await reviewer.call(accountsApi.me);

    world.services.phones = readSettings(phoneSettings, {});
    onTestFinished(() => void (world.services.phones = phones));
    await closeReview(world.services);
    expect(await reviewer.refused(accountsApi.me)).toMatchObject({ status: 401 });
    await anonymous.call(accountsApi.requestCode, { body: { email } });
    await anonymous.refused(accountsApi.signIn, { body: { email, code } });
  });
});
