import { DAY, MINUTE } from '@resident/domain/core/calendar';
import { closeCodes } from '@resident/domain/core/live';
import { accountsApi as api } from '@resident/domain/features/accounts/contract';
import { afterAll, expect, test } from 'vitest';
import { accessTokens } from '../../core/access/tokens';
import { Client } from '../../testing/client';
import { atOnce } from '../../testing/races';
import { newEmail, signIn } from '../../testing/sign-in';
import { listen } from '../../testing/socket';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

async function refresh({ refreshToken }: { refreshToken?: string }) {
  const tokens = await world.anonymous.call(api.refresh, { body: { refreshToken } });
  return Object.assign(new Client(world.url, tokens.accessToken), { refreshToken: tokens.refreshToken });
}
const refreshStatus = async ({ refreshToken }: { refreshToken?: string }) =>
  (await world.anonymous.send(api.refresh, { body: { refreshToken } })).status;
const meStatus = async (client: Client) => (await client.send(api.me)).status;

test('an access token lasts fifteen minutes, and a refresh replaces both tokens', async () => {
  const phone = await signIn(world);
  world.travel(14 * MINUTE);
  expect(await meStatus(phone)).toBe(200);
  world.travel(MINUTE);
  expect(await phone.refused(api.me)).toMatchObject({ status: 401, code: 'signed_out' });
  const renewed = await refresh(phone);
  expect(renewed.refreshToken).not.toBe(phone.refreshToken);
  expect(await meStatus(renewed)).toBe(200);
});

test('a replayed refresh token ends that sign-in and its socket, and no other', async () => {
  const email = newEmail();
  const [phone, tablet] = [await signIn(world, email), await signIn(world, email)];
  const latest = await refresh(await refresh(phone));
  const live = await listen(latest);

  expect(await refreshStatus(phone)).toBe(401);
  expect([await meStatus(latest), await refreshStatus(latest)]).toEqual([401, 401]);
  expect(await live.closed).toBe(closeCodes.signedOut);
  expect(await meStatus(tablet)).toBe(200);
});

test.each([0, 5 * MINUTE, 30 * DAY])('lost replies, retried %i ms apart, sign nobody out', async (gap) => {
  const phone = await signIn(world);
  for (let lost = 0; lost < 2; lost++) {
    await refresh(phone);
    world.travel(gap);
  }
  expect(await meStatus(await refresh(await refresh(phone)))).toBe(200);
});

test('a copied token that passes for a lost reply is found out at the next refresh', async () => {
  const phone = await signIn(world);
  const owner = await refresh(phone);
  world.travel(5 * MINUTE);
  const copy = await refresh(phone);
  expect(await refreshStatus(owner)).toBe(401);
  expect(await meStatus(copy)).toBe(401);
});

test('six refreshes at once share one successor', async () => {
  let current: { refreshToken?: string } = await signIn(world);
  for (let round = 0; round < 5; round++) {
    world.travel(20 * MINUTE);
    const answers = await atOnce(6, () => refresh(current));
    expect(new Set(answers.map(({ refreshToken }) => refreshToken)).size).toBe(1);
    expect(await Promise.all(answers.map(meStatus))).toEqual(Array(6).fill(200));
    current = answers[round]!;
  }
});

test('a made-up token is refused and harms no sign-in', async () => {
  const phone = await signIn(world);
  const [id, , proof] = phone.refreshToken.split('.');
  for (const refreshToken of [
    undefined,
    '',
    'x',
    id,
    `${id}.0.${proof}`,
    `${id}.2.${proof}`,
    phone.accessToken?.slice(0, 200),
  ])
    expect(await refreshStatus({ refreshToken })).toBe(401);

  const caller = world.services.tokens.verify(phone.accessToken!, world.now());
  const foreign = accessTokens('another secret').sign(caller, world.now(), new Date('2199-01-01'));
  const unsigned = `${btoa('{"alg":"none"}').replace(/=+$/, '')}.${phone.accessToken!.split('.')[1]}.`;
  for (const token of [foreign, unsigned, phone.refreshToken])
    expect(await meStatus(new Client(world.url, token))).toBe(401);
  expect(await refreshStatus(phone)).toBe(200);
});

test('a sign-in ends after 180 days, however often it was refreshed', async () => {
  const phone = await signIn(world);
  world.travel(180 * DAY - 5 * MINUTE);
  const last = await refresh(phone);
  world.travel(5 * MINUTE);
  expect([await meStatus(last), await refreshStatus(last)]).toEqual([401, 401]);
});

test('signing out ends both tokens here at once, and leaves the other device', async () => {
  const email = newEmail();
  const [phone, tablet] = [await signIn(world, email), await signIn(world, email)];
  await phone.call(api.signOut, { body: {} });
  expect([await meStatus(phone), await refreshStatus(phone), await meStatus(tablet)]).toEqual([
    401, 401, 200,
  ]);
});

test("signing out everywhere ends every device and socket of that person, and nobody else's", async () => {
  const email = newEmail();
  const [phone, tablet, other] = [
    await signIn(world, email),
    await signIn(world, email),
    await signIn(world),
  ];
  const live = await listen(tablet);
  await phone.call(api.signOut, { body: { everywhere: true } });
  expect(await Promise.all([phone, tablet, other].map(meStatus))).toEqual([401, 401, 200]);
  expect(await refreshStatus(tablet)).toBe(401);
  expect(await live.closed).toBe(closeCodes.signedOut);
});
