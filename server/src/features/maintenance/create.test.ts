import { filesApi } from '@resident/domain/core/files';
import { maintenanceApi as api } from '@resident/domain/features/maintenance/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import type { Client } from '../../testing/client';
import { jpeg, pdf } from '../../testing/images';
import { addBuilding } from '../../testing/people';
import { atOnce } from '../../testing/races';
import { advance, leak, report } from '../../testing/maintenance';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

const building = await addBuilding(world);
const [manager, desk] = [await building.staff('manager'), await building.staff('desk')];
const create = (client: Client, fields = {}) => client.call(api.create, { body: { ...leak, ...fields } });
const refused = (client: Client, fields: object) =>
  client.refused(api.create, { body: { ...leak, ...fields } });
const idsSeenBy = async (client: Client) => (await client.call(api.list)).items.map(({ id }) => id);

test('a description takes 10 to 1000 characters, and everything typed is kept as text', async () => {
  const maya = await building.resident('1A');
  for (const description of ['Leaks', `  Leaks${' '.repeat(9)}`])
    expect((await refused(maya, { description })).fields).toEqual({
      description: 'Enter at least 10 characters',
    });
  expect((await refused(maya, { description: 'x'.repeat(1001) })).fields).toHaveProperty('description');
  expect(await idsSeenBy(maya)).toEqual([]);

  const typed = {
    description: '<b>"Drip"</b> \\ {{name}}\n💧 \'; --',
    preferredTime: 'After 5',
    entryPermitted: false,
    urgent: true,
  };
  expect(await create(maya, typed)).toMatchObject({ ...typed, status: 'submitted', unitLabel: '1A' });
});

test('the answer to a new request is the request as it is read afterwards', async () => {
  const maya = await building.resident('1B');
  const earlier = await report(maya);
  await advance(manager, earlier, 'resolved');
  const photoKeys = [(await maya.upload(await jpeg())).key];
  for (const [author, fields] of [
    [maya, { photoKeys, urgent: true, preferredTime: 'After "5" \\ 💧' }],
    [maya, { followsId: earlier.requestId }],
    [manager, { unitId: maya.unitId }],
    [manager, {}],
  ] as const) {
    const created = await create(author, fields);
    expect(await author.call(api.get, { params: { requestId: created.id } })).toEqual(created);
  }
});

test('a household and the desk can report for one home at the same moment', async () => {
  const maya = await building.resident('1C');
  await atOnce(16, (index) => create(index % 2 ? maya : desk, { unitId: maya.unitId }));
  expect(await idsSeenBy(maya)).toHaveLength(16);
});

test.runIf(process.env.TEST_CLUSTER_URL)(
  "a caller who is refused does not queue for the building's next number",
  async () => {
    const removed = await building.roommate(await building.resident('1Z'));
    await manager.call(portfolioApi.removeMember, { params: { memberId: removed.membershipId } });
    await world.services.db.transaction().execute(async (holder) => {
      await sql`select next_request_number(${building.id})`.execute(holder);
      expect(await refused(removed, {})).toMatchObject({ status: 404, code: 'no_access' });
    });
  },
);

test('each building numbers its requests from 1001, with no gap or repeat under a rush', async () => {
  for (const fresh of [await addBuilding(world), await addBuilding(world)]) {
    const residents = await atOnce(4, (index) => fresh.resident(`${index}A`));
    const made = await atOnce(24, (index) => create(residents[index % 4]!));
    expect(made.map(({ number }) => number).sort()).toEqual(made.map((_, index) => 1001 + index));
    await refused(residents[0]!, { photoKeys: [fresh.id] });
    expect((await create(residents[0]!)).number).toBe(1025);
  }
});

test('a form sent five times with one key makes one request', async () => {
  const maya = await building.resident('2A');
  const made = await atOnce(5, () =>
    maya.call(api.create, { body: leak, headers: { 'idempotency-key': 'form-1' } }),
  );
  expect(await idsSeenBy(maya)).toEqual([...new Set(made.map(({ id }) => id))]);
  expect(await idsSeenBy(maya)).toHaveLength(1);
});

test("up to five of one's own unused photos attach, in order, for the whole household", async () => {
  const maya = await building.resident('3A');
  const leo = await building.roommate(maya);
  const keys = await atOnce(6, async () => (await maya.upload(await jpeg())).key);
  const unfit = [
    keys,
    [(await maya.upload(pdf)).key],
    [(await leo.upload(await jpeg())).key],
    [keys[0], keys[0]],
  ];
  for (const photoKeys of unfit)
    expect((await refused(maya, { photoKeys })).fields).toHaveProperty('photoKeys');
  expect(await idsSeenBy(maya)).toEqual([]);

  const photoKeys = keys.slice(1);
  expect((await leo.call(api.get, { params: await report(maya, { photoKeys }) })).photoKeys).toEqual(
    photoKeys,
  );
  expect((await leo.send(filesApi.download, { params: { fileKey: keys[1] } })).status).toBe(200);
  expect((await refused(maya, { photoKeys })).code).toBe('file_gone');
});

test('a resident may name their own home, and no other', async () => {
  const [maya, neighbour] = [await building.resident('4A'), await building.resident('4B')];
  expect((await refused(maya, { unitId: neighbour.unitId })).fields).toHaveProperty('unitId');
  expect((await refused(maya, { tenancyId: neighbour.tenancyId })).fields).toHaveProperty('tenancyId');
  const { id } = await create(maya, { unitId: maya.unitId, tenancyId: maya.tenancyId });
  expect([await idsSeenBy(maya), await idsSeenBy(neighbour)]).toEqual([[id], []]);
});

test('the desk logs a repair for a resident, who follows it from there', async () => {
  const maya = await building.resident('5A');
  const params = await report(desk, { unitId: maya.unitId });
  expect((await maya.call(api.get, { params })).events).toMatchObject([
    { authorName: desk.name, authorRole: 'desk' },
  ]);
  expect((await desk.refused(api.get, { params })).status).toBe(403);
  await maya.call(api.cancel, { params });
});

test('a repair in a common area or a vacant unit stays with the staff', async () => {
  const [common, vacant] = [await create(desk), await create(desk, { unitId: await building.unit('6A') })];
  expect([common.unitLabel, vacant.unitLabel]).toEqual([null, '6A']);
  expect(await idsSeenBy(manager)).toEqual(expect.arrayContaining([common.id, vacant.id]));
  expect(await idsSeenBy(await building.resident('6A'))).toEqual([]);
});

test('around a turnover staff must say which household they mean', async () => {
  const [outgoing, incoming] = [
    await building.resident('7A'),
    await building.resident('7A', { startsOn: '2190-01-01' }),
  ];
  expect((await refused(manager, { unitId: outgoing.unitId })).code).toBe('household_unclear');
  expect(
    (await refused(manager, { unitId: await building.unit('7B'), tenancyId: incoming.tenancyId })).status,
  ).toBe(404);
  const { id } = await create(manager, { tenancyId: incoming.tenancyId });
  expect([await idsSeenBy(outgoing), await idsSeenBy(incoming)]).toEqual([[], [id]]);

  await manager.call(portfolioApi.endTenancy, { params: { tenancyId: outgoing.tenancyId } });
  expect((await refused(manager, { tenancyId: outgoing.tenancyId })).code).toBe('tenancy_ended');
});
