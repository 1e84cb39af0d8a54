import { MINUTE } from '@resident/domain/core/calendar';
import { accountsApi as api } from '@resident/domain/features/accounts/contract';
import { afterAll, expect, test } from 'vitest';
import { Client } from '../../testing/client';
import { atOnce, tally } from '../../testing/races';
import { mailedCode, newEmail } from '../../testing/sign-in';
import { startWorld } from '../../testing/world';

const origin = 'https://homes.example';
const [world, local] = await Promise.all([startWorld({ publicUrl: origin }), startWorld()]);
afterAll(() => Promise.all([world.close(), local.close()]));

const cookieOf = (response: Response) => response.headers.getSetCookie()[0]!.split(';')[0]!;
const refresh = (headers: Record<string, string>) => world.anonymous.send(api.refresh, { body: {}, headers });

async function browserSignIn(at = world, from = origin) {
  const email = newEmail();
  const body = { email, code: await mailedCode(at, email) };
  return at.anonymous.send(api.signIn, { body, headers: { origin: from } });
}

test('a browser gets its refresh token only in a locked-down cookie', async () => {
  const signedIn = await browserSignIn();
  const refreshed = await refresh({ origin, cookie: `theme=dark; ${cookieOf(signedIn)}` });
  expect(cookieOf(refreshed)).not.toBe(cookieOf(signedIn));
  for (const response of [signedIn, refreshed]) {
    expect(await response.json()).toEqual({ accessToken: expect.any(String) });
    expect(response.headers.get('cache-control')).toBe('no-store');
    const [pair, ...attributes] = response.headers.getSetCookie()[0]!.split('; ');
    expect(pair).toMatch(/^__Host-resident=./);
    expect(attributes.sort()).toEqual([
      'HttpOnly',
      'Max-Age=15552000',
      'Path=/',
      'SameSite=Strict',
      'Secure',
    ]);
  }
});

test('a phone gets no cookie', async () => {
  const email = newEmail();
  const response = await world.anonymous.send(api.signIn, {
    body: { email, code: await mailedCode(world, email) },
  });
  expect([response.status, response.headers.getSetCookie()]).toEqual([200, []]);
});

test('a local server sets a cookie that plain HTTP keeps, and refuses a page on another port', async () => {
  const cookie = (await browserSignIn(local, local.url)).headers.getSetCookie()[0];
  expect(cookie).toMatch(/^resident=.*HttpOnly/);
  expect(cookie).not.toContain('Secure');
  expect((await browserSignIn(local, 'http://127.0.0.1:1')).status).toBe(403);
});

test.each([
  'https://other.example',
  'https://homes.example.other.example',
  'https://a.homes.example',
  'http://homes.example',
  'null',
])('a page at %s can neither use the cookie nor sign the browser in', async (foreign) => {
  const cookie = cookieOf(await browserSignIn());
  const response = await refresh({ origin: foreign, cookie });
  expect([response.status, response.headers.getSetCookie()]).toEqual([403, []]);
  expect(response.headers.has('access-control-allow-origin')).toBe(false);
  expect((await refresh({ origin, cookie })).status).toBe(200);

  const email = newEmail();
  const body = { email, code: await mailedCode(world, email) };
  expect((await world.anonymous.send(api.signIn, { body, headers: { origin: foreign } })).status).toBe(403);
  await world.anonymous.call(api.signIn, { body, headers: { origin } });
});

test('the cookie alone authorises nothing but a refresh from our own page', async () => {
  const cookie = cookieOf(await browserSignIn());
  const headers = { origin, cookie };
  const answers = [
    await refresh({ cookie }),
    await world.anonymous.send(api.me, { headers }),
    await world.anonymous.send(api.signOut, { headers, body: {} }),
    await refresh({ origin, cookie: cookie.replace('__Host-', '') }),
  ];
  expect(tally(answers)).toEqual({ 401: 4 });
});

test('six calls from two tabs after the token expired leave the browser signed in', async () => {
  const cookie = cookieOf(await browserSignIn());
  world.travel(20 * MINUTE);
  const answers = await atOnce(6, () => refresh({ origin, cookie }));
  expect(tally(answers)).toEqual({ 200: 6 });
  // Any of the answers may be the last to set the cookie.
  expect(new Set(answers.map(cookieOf)).size).toBe(1);
  world.travel(20 * MINUTE);
  expect((await refresh({ origin, cookie: cookieOf(answers[0]!) })).status).toBe(200);
});

test('signing out removes the cookie, and a kept copy is dead', async () => {
  const signedIn = await browserSignIn();
  const cookie = cookieOf(signedIn);
  const tab = new Client(world.url, (await signedIn.json()).accessToken);
  const signedOut = await tab.send(api.signOut, { body: {}, headers: { origin, cookie } });
  expect(signedOut.headers.getSetCookie()[0]).toMatch(/^__Host-resident=; Max-Age=0;.*Secure/);
  expect((await refresh({ origin, cookie })).status).toBe(401);
});
