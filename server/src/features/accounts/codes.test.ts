import { DAY, MINUTE } from '@resident/domain/core/calendar';
import { accountsApi as api } from '@resident/domain/features/accounts/contract';
import { afterAll, expect, test } from 'vitest';
import { keyedHash } from '../../core/access/keys';
import { Client } from '../../testing/client';
import { addPerson } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { mailedCode, newEmail, signIn } from '../../testing/sign-in';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

const { anonymous } = world;
const tryCode = (email: string, code: string) => anonymous.send(api.signIn, { body: { email, code } });
const wrong = (code: string, by = 0) => String((Number(code) + 1 + by) % 1e6).padStart(6, '0');

test('a first sign-in makes an account with no name and no residence', async () => {
  const email = newEmail();
  const me = await (await signIn(world, email)).call(api.me);
  expect(me).toMatchObject({ email, name: '', isAdmin: false, phoneVisible: false, memberships: [] });
});

test('addresses ignore case and stray spaces, and codes the spaces of a paste', async () => {
  const { email, userId } = await addPerson(world);
  await anonymous.call(api.requestCode, { body: { email: `  ${email.toUpperCase()}\n` } });
  const mail = world.outbox.mail.at(-1)!;
  expect(mail.to).toBe(email);
  const code = mail.text.match(/\d{6}/)![0].replace(/^.../, ' $& ');
  const { accessToken } = await anonymous.call(api.signIn, {
    body: { email: `${email.toUpperCase()} `, code },
  });
  expect((await new Client(world.url, accessToken).call(api.me)).id).toBe(userId);
});

test('only a keyed hash of the code is stored', async () => {
  const email = newEmail();
  const code = await mailedCode(world, email);
  const row = await world.db.selectFrom('sign_in_codes').selectAll().where('subject', '=', email).execute();
  const hash = keyedHash(world.services.secret, 'sign-in-code', `${email} ${code}`);
  expect(row).toEqual([{ subject: email, hash, guesses: 0, expiresAt: expect.any(Date) }]);
});

test('a code works once, and only for its address', async () => {
  const email = newEmail();
  const code = await mailedCode(world, email);
  expect((await tryCode(newEmail(), code)).status).toBe(401);
  expect((await tryCode(email, code)).status).toBe(200);
  expect((await tryCode(email, code)).status).toBe(401);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [newEmail(), newEmail()];
  const [earlyCode, lateCode] = [await mailedCode(world, early), await mailedCode(world, late)];
  world.travel(9 * MINUTE);
  expect((await tryCode(early, earlyCode)).status).toBe(200);
  world.travel(MINUTE);
  expect(await anonymous.refused(api.signIn, { body: { email: late, code: lateCode } })).toMatchObject({
    status: 401,
    fields: { code: 'That code is wrong or has expired.' },
  });
});

test('a new code replaces the one before', async () => {
  const email = newEmail();
  const [first, second] = [await mailedCode(world, email), await mailedCode(world, email)];
  expect((await tryCode(email, first)).status).toBe(401);
  expect((await tryCode(email, second)).status).toBe(200);
});

test('the fifth try may be right; a sixth is refused, even after asking again', async () => {
  const [lucky, unlucky] = [newEmail(), newEmail()];
  const [luckyCode, code] = [await mailedCode(world, lucky), await mailedCode(world, unlucky)];
  await atOnce(4, () => tryCode(lucky, wrong(luckyCode)));
  expect((await tryCode(lucky, luckyCode)).status).toBe(200);

  await atOnce(5, () => tryCode(unlucky, wrong(code)));
  const body = { email: unlucky, code: await mailedCode(world, unlucky) };
  expect(await anonymous.refused(api.signIn, { body })).toMatchObject({
    status: 429,
    message: 'Too many tries. Wait 15 minutes and try again.',
  });
  world.travel(15 * MINUTE);
  await signIn(world, unlucky);
});

test('one code gets five tries even when they straddle two counting windows', async () => {
  const email = newEmail();
  await tryCode(email, '000000');
  world.travel(14 * MINUTE);
  const code = await mailedCode(world, email);
  await atOnce(4, () => tryCode(email, wrong(code)));
  world.travel(2 * MINUTE);
  await tryCode(email, wrong(code));
  expect((await tryCode(email, code)).status).toBe(401);
});

test('patient guessing stops at twenty tries a day', async () => {
  const email = newEmail();
  const answers = [];
  for (let round = 0; round < 6; round++) {
    answers.push(...(await atOnce(5, () => tryCode(email, '000000'))));
    world.travel(16 * MINUTE);
  }
  expect(tally(answers)).toEqual({ 401: 20, 429: 10 });
  world.travel(DAY);
  await signIn(world, email);
});

test("a stranger's guesses do not keep the owner out, who gets a code too long to guess", async () => {
  const email = newEmail();
  for (let round = 0; round < 4; round++) {
    await atOnce(5, () => tryCode(email, '000000'));
    world.travel(16 * MINUTE);
  }
  expect((await anonymous.refused(api.signIn, { body: { email, code: '000000' } })).code).toBe(
    'needs_long_code',
  );
  await anonymous.call(api.requestCode, { body: { email } });
  const code = world.outbox.mail.at(-1)!.text.match(/\d{4}( \d{4}){3}/)![0];
  await atOnce(10, () => tryCode(email, '000000'));
  expect(tally(await atOnce(10, () => tryCode(email, '0'.repeat(16))))).toEqual({ 401: 10 });
  expect((await tryCode(email, code)).status).toBe(200);
});

test('forty guesses at once get five verdicts', async () => {
  const email = newEmail();
  const code = await mailedCode(world, email);
  expect(tally(await atOnce(40, (index) => tryCode(email, wrong(code, index))))).toEqual({ 401: 5, 429: 35 });
});

test('the right code sent five times at once signs in once', async () => {
  const email = newEmail();
  const code = await mailedCode(world, email);
  expect(tally(await atOnce(5, () => tryCode(email, code)))).toEqual({ 200: 1, 401: 4 });
});

test('an address gets five mails in a quarter of an hour', async () => {
  const email = newEmail();
  const answers = await atOnce(12, () => anonymous.send(api.requestCode, { body: { email } }));
  expect(tally(answers)).toEqual({ 200: 5, 429: 7 });
  expect(world.outbox.mail.filter(({ to }) => to === email)).toHaveLength(5);
});

test('a known and an unknown address get the same answers and the same mail', async () => {
  async function transcript(email: string) {
    const seen = [];
    for (let round = 0; round < 6; round++) {
      const asked = await anonymous.send(api.requestCode, { body: { email } });
      const { subject, text } = world.outbox.mail.at(-1)!;
      const tried = await tryCode(email, wrong(text.match(/\d{6}/)![0]));
      seen.push(asked.status, await asked.text(), subject, text.replace(/\d{6}/, ''));
      seen.push(tried.status, await tried.text());
    }
    return seen;
  }
  const stranger = newEmail();
  expect(await transcript(stranger)).toEqual(await transcript((await addPerson(world)).email));
  expect(await world.db.selectFrom('users').select('id').where('email', '=', stranger).execute()).toEqual([]);
});
