import { accountsApi as api } from '@resident/domain/features/accounts/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { afterAll, expect, test } from 'vitest';
import { watchHints } from '../../testing/watch-hints';
import { addBuilding, addPerson } from '../../testing/people';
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
