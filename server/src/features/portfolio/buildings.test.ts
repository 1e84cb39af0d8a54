import { randomUUID } from 'node:crypto';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { adminApi as api } from '@resident/domain/features/portfolio/admin-contract';
import { unitsOfPlan } from '@resident/domain/features/portfolio/rules';
import { afterAll, expect, test } from 'vitest';
import { watchHints } from '../../testing/hints';
import { allPages } from '../../testing/pages';
import { addAdminPerson, addBuilding } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

const admin = await addAdminPerson(world);
const basics = () => ({ name: `House ${randomUUID()}`, timezone: 'America/New_York' });
const create = (fields = {}) => admin.call(api.createBuilding, { body: { ...basics(), ...fields } });

test('a new building gets defaults, and tidies what was typed', async () => {
  expect(await create()).toMatchObject({
    currency: 'USD',
    locale: 'en-US',
    hasAmenities: true,
    address: null,
  });
  expect(await create({ timezone: 'america/los angeles', currency: 'eur', locale: 'de_de' })).toMatchObject({
    timezone: 'America/Los_Angeles',
    currency: 'EUR',
    locale: 'de-DE',
  });
  const body = { ...basics(), timezone: 'EST', currency: 'ZZZ', locale: '??' };
  const { fields } = await admin.refused(api.createBuilding, { body });
  expect(Object.keys(fields!)).toEqual(['timezone', 'currency', 'locale']);
});

test('every admin manages every building, even when both are added at once', async () => {
  const [buildings, admins] = await Promise.all([
    atOnce(5, () => create()),
    atOnce(5, () => addAdminPerson(world)),
  ]);
  for (const person of [admin, ...admins]) {
    const { memberships } = await person.call(accountsApi.me);
    const managed = memberships.filter(({ role }) => role === 'manager').map(({ building }) => building.id);
    expect(managed).toEqual(expect.arrayContaining(buildings.map(({ id }) => id)));
  }
});

test('two buildings never share a name, in any letter case', async () => {
  const { name, timezone } = basics();
  const answers = await atOnce(6, (index) =>
    admin.send(api.createBuilding, { body: { timezone, name: index % 2 ? name : name.toUpperCase() } }),
  );
  expect(tally(answers)).toEqual({ 200: 1, 409: 5 });
  const params = { buildingId: (await create()).id };
  expect((await admin.refused(api.saveBuilding, { params, body: { name, timezone } })).code).toBe(
    'name_taken',
  );
});

test('saving a building keeps what is left out, and clears what is sent blank', async () => {
  const before = await create({
    currency: 'EUR',
    locale: 'de-DE',
    hasAmenities: false,
    address: 'Lindenweg 1',
    officeEmail: 'office@example.com',
    officePhone: '030 555 0100',
    emergencyPhone: '030 555 0199',
  });
  const [params, body] = [{ buildingId: before.id }, basics()];
  expect(await admin.call(api.saveBuilding, { params, body })).toEqual({ ...before, ...body });
  expect(
    await admin.call(api.saveBuilding, { params, body: { ...body, address: '', officePhone: null } }),
  ).toEqual({
    ...before,
    ...body,
    address: null,
    officePhone: null,
  });
});

test('a new emergency number reaches residents at once', async () => {
  const building = await addBuilding(world);
  const maya = await building.resident('4B');
  const hints = await watchHints(world, maya);
  const body = { ...basics(), emergencyPhone: '212 555 0123' };
  await admin.call(api.saveBuilding, { params: { buildingId: building.id }, body });
  expect(await hints()).toEqual([{ topic: 'me' }]);
  expect((await maya.call(accountsApi.me)).memberships[0]?.building.emergencyPhone).toBe('212 555 0123');
});

test("another admin's open screens hear of every change to a building", async () => {
  const hints = await watchHints(world, await addAdminPerson(world));
  const params = { buildingId: (await create()).id };
  await admin.call(api.saveBuilding, { params, body: basics() });
  await admin.call(api.addUnits, { params, body: { units: [{ label: '1A', floor: 1 }] } });
  const staff = await admin.call(api.addStaff, { params, body: { email: 'desk@example.com', role: 'desk' } });
  await admin.call(api.removeStaff, { params: { ...params, staffId: staff.id } });
  expect((await hints()).filter(({ topic }) => topic === 'buildings')).toHaveLength(5);
});

test('units come by floors and letters; labels already there are skipped and named', async () => {
  const params = { buildingId: (await create()).id };
  const add = (units) => admin.call(api.addUnits, { params, body: { units } });
  expect(await add(unitsOfPlan({ firstFloor: 1, lastFloor: 200, doors: 'A-Y' }))).toEqual({
    added: 5000,
    skipped: [],
  });
  const again = ['4b', 'Loft', 'Loft', 'LOFT'].map((label) => ({ label, floor: 4 }));
  expect(await add(again)).toEqual({ added: 1, skipped: ['4b', 'Loft', 'LOFT'] });
  expect((await admin.call(api.getBuilding, { params })).unitCount).toBe(5001);
});

test('paging gives every building once, whatever its name is written in', async () => {
  for (const name of ['İstanbul "Tower"', '楼'.repeat(80), '🏠'.repeat(40), 'ärger', 'Zed'])
    await create({ name });
  await admin.send(api.createBuilding, { body: { ...basics(), name: '🏡'.repeat(80) } });
  await create({ name: '🏢' });
  const { items } = await admin.call(api.listBuildings, { query: { limit: 100 } });
  const pages = await allPages((cursor) => admin.call(api.listBuildings, { query: { cursor, limit: 1 } }));
  expect(pages).toEqual(items.map((item) => [item]));
});
