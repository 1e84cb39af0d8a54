import { accountsApi as api } from '@resident/domain/features/accounts/contract';
import { notificationsApi } from '@resident/domain/features/notifications/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { booksApi } from '@resident/domain/features/rent/books-contract';
import { afterAll, describe, expect, test } from 'vitest';
import { watchHints } from '../../testing/hints';
import { addDevice, sentTo } from '../../testing/notifications';
import { addBuilding, addPerson } from '../../testing/people';
import { mailedCode, newEmail } from '../../testing/sign-in';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

test('a profile keeps what is left out, and clears what is sent blank', async () => {
  const maya = await addPerson(world);
  await maya.call(api.saveProfile, {
    body: { name: ' Maya \n Okafor ', phone: '212 555 0100', phoneVisible: true },
  });
  expect((await maya.call(api.me)).name).toBe('Maya Okafor');
  await maya.call(api.saveProfile, { body: { name: 'Maya' } });
  expect(await maya.call(api.me)).toMatchObject({ name: 'Maya', phone: '212 555 0100', phoneVisible: true });
  await maya.call(api.saveProfile, { body: { name: 'Maya', phone: ' ', phoneVisible: false } });
  expect(await maya.call(api.me)).toMatchObject({ phone: null, phoneVisible: false });
});

test('a profile needs a name, and changes neither the address nor the rights', async () => {
  const maya = await addPerson(world);
  const refusal = await maya.refused(api.saveProfile, { body: { name: '  ', phone: 'call me' } });
  expect(Object.keys(refusal.fields!)).toEqual(['name', 'phone']);
  await maya.call(api.saveProfile, { body: { name: 'Maya', isAdmin: true, email: 'boss@example.com' } });
  expect(await maya.call(api.me)).toMatchObject({ isAdmin: false, email: maya.email });
});

test("a new name reaches the person's other devices and the staff's open directory", async () => {
  const building = await addBuilding(world);
  const [maya, desk] = [await building.resident('4B'), await building.staff('desk')];
  const [mayaHints, deskHints] = [await watchHints(world, maya), await watchHints(world, desk)];
  await maya.call(api.saveProfile, { body: { name: 'Maya Reyes' } });
  expect([await mayaHints(), await deskHints()]).toEqual([[{ topic: 'me' }], [{ topic: 'units' }]]);
  expect((await desk.call(portfolioApi.listUnits)).items[0]?.households[0]?.names).toEqual(['Maya Reyes']);
});

test('someone with two homes gets both, each with its emergency number', async () => {
  const birch = await addBuilding(world, { name: 'Birch', emergencyPhone: '310 555 0111' });
  const alder = await addBuilding(world, { name: 'Alder' });
  const maya = await birch.resident('2A');
  const [manager, { tenancyId }] = [await alder.staff('manager'), await alder.resident('4B')];
  const { inviteCode } = await manager.call(portfolioApi.invite, { params: { tenancyId }, body: {} });
  await maya.call(portfolioApi.redeemInvite, { body: { inviteCode } });

  expect((await maya.call(api.me)).memberships).toMatchObject([
    { role: 'resident', unit: { label: '4B' }, building: { name: 'Alder', emergencyPhone: '212 555 0199' } },
    { role: 'resident', unit: { label: '2A' }, building: { name: 'Birch', emergencyPhone: '310 555 0111' } },
  ]);
  expect((await manager.call(api.me)).memberships).toMatchObject([{ role: 'manager', unit: null }]);
});

describe('language', () => {
  const from = (locale: string) => ({ headers: { 'accept-language': locale } });
  const spanish = from('fr-CA,es-MX;q=0.8,en;q=0.5');
  const languageOf = async (email: string) =>
    (await world.db.selectFrom('users').select('language').where('email', '=', email).execute())[0]?.language;

  test('refusals, field errors, pages and the sign-in mail follow the request', async () => {
    expect(
      await world.anonymous.refused(api.requestCode, { body: { email: 'x' }, ...spanish }),
    ).toMatchObject({
      code: 'invalid',
      message: 'Hay datos que debes revisar.',
      fields: { email: 'Escribe un correo, como nombre@example.com' },
    });
    await world.anonymous.call(api.requestCode, { body: { email: newEmail() }, ...spanish });
    expect(world.outbox.mail.at(-1)?.text).toMatch(/^Tu código para iniciar sesión es \d{6}/);
    for (const path of ['/privacy', '/unsubscribe/a/b/c'])
      expect(await (await fetch(world.url + path, spanish)).text()).toMatch(
        /<html lang="es">.*<h1>(Política|Este enlace)/s,
      );
  });

  test('mail follows the device in use until the person chooses, and again once they stop', async () => {
    const email = newEmail();
    const body = { email, code: await mailedCode(world, email) };
    let tokens = await world.anonymous.call(api.signIn, { body, ...spanish });
    const open = async (given = {}) => {
      tokens = await world.anonymous.call(api.refresh, { body: tokens, ...given });
      return languageOf(email);
    };
    const choose = async (language: 'es' | null) => {
      const headers = { authorization: `Bearer ${tokens.accessToken}`, 'accept-language': 'en' };
      await world.anonymous.call(api.chooseLanguage, { body: { language }, headers });
      expect((await world.anonymous.call(api.me, { headers })).language).toBe(language);
    };
    expect([await languageOf(email), await open(), await open(from('en-GB'))]).toEqual(['es', 'es', 'en']);
    await choose('es');
    expect(await open(from('en'))).toBe('es');
    await choose(null);
    expect([await languageOf(email), await open(spanish)]).toEqual(['en', 'es']);
  });

  test('one event reaches each person in their own language, dates too', async () => {
    const building = await addBuilding(world);
    const [maya, manager] = [await building.resident('4B'), await building.staff('manager')];
    const [luz, ana] = [await building.roommate(maya), await building.roommate(maya)];
    for (const each of [luz, ana]) await each.call(api.chooseLanguage, { body: { language: 'es' } });
    await addDevice(world, ana);
    await manager.call(booksApi.create, {
      body: { tenancyId: maya.tenancyId, description: 'Key', amountCents: 150000, dueDate: '2099-01-05' },
    });

    expect((await sentTo(world, maya)).mail[0]?.text).toContain('It is due Jan 5, 2099.');
    expect((await sentTo(world, luz)).mail[0]?.text).toMatch(
      /Vence el 5 ene 2099\.\s+Key: \$1,500\.00 por pagar\.\s+Ábrelo en/,
    );
    expect((await sentTo(world, ana)).push).toMatchObject([{ title: 'Nuevo cargo' }]);
    expect((await maya.call(notificationsApi.list, spanish)).items).toMatchObject([{ title: 'Nuevo cargo' }]);
  });

  test("an invite is in its reader's language if that is known, and otherwise the building's", async () => {
    const building = await addBuilding(world);
    const [{ tenancyId }, manager] = [await building.resident('4B'), await building.staff('manager')];
    const luz = await addPerson(world);
    await luz.call(api.chooseLanguage, { body: { language: 'es' } });
    const subjectFor = async (email: string) => {
      await manager.call(portfolioApi.invite, {
        params: { tenancyId },
        body: { email, sendEmail: true },
        ...spanish,
      });
      return (await sentTo(world, { email })).mail[0]?.subject;
    };
    expect(await subjectFor(luz.email)).toMatch(/^Tu invitación/);
    expect(await subjectFor(newEmail())).toMatch(/^Your invite/);
    await world.db.updateTable('buildings').set({ locale: 'es-MX' }).where('id', '=', building.id).execute();
    expect(await subjectFor(newEmail())).toMatch(/^Tu invitación/);
  });
});
