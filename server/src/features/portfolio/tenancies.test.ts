import { filesApi } from '@resident/domain/core/files';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { homeApi } from '@resident/domain/features/home/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { portfolioApi as api } from '@resident/domain/features/portfolio/contract';
import { afterAll, expect, test } from 'vitest';
import { watchHints } from '../../testing/hints';
import { jpeg } from '../../testing/images';
import { report } from '../../testing/maintenance';
import { addBuilding, addPerson } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);
world.travel('2027-03-01T20:00:00Z');

const building = await addBuilding(world, { timezone: 'America/Los_Angeles' });
const manager = await building.staff('manager');
const start = (unitId: string, startsOn: string, leaseEndsOn?: string) =>
  manager.send(api.startTenancy, { body: { unitId, startsOn, leaseEndsOn } });
const end = ({ tenancyId }: { tenancyId: string }) => manager.send(api.endTenancy, { params: { tenancyId } });
const tenanciesOf = async (unitId: string) =>
  (await manager.call(api.getUnit, { params: { unitId } })).tenancies;
const phasesOf = async (unitId: string) => (await tenanciesOf(unitId)).map(({ phase }) => phase);

test("a tenancy starts at the building's midnight, and its move-out bears the building's date", async () => {
  const unitId = await building.unit('1A');
  await start(unitId, '2027-03-02');
  world.travel('2027-03-02T07:30:00Z');
  expect(await phasesOf(unitId)).toEqual(['upcoming']);
  world.travel('2027-03-02T08:00:00Z');
  expect(await phasesOf(unitId)).toEqual(['current']);
  world.travel('2027-03-05T02:00:00Z');
  const tenancyId = (await tenanciesOf(unitId))[0]!.id;
  expect(tally(await atOnce(3, () => end({ tenancyId })))).toEqual({ 200: 1, 409: 2 });
  expect(await tenanciesOf(unitId)).toMatchObject([{ phase: 'ended', movedOutOn: '2027-03-04' }]);
});

test('a lease that has run out ends nothing: the next household waits for the move-out', async () => {
  const unitId = await building.unit('2A');
  const { id } = await (await start(unitId, '2025-01-01', '2025-12-31')).json();
  await start(unitId, '2026-01-01');
  expect(await phasesOf(unitId)).toEqual(['current', 'upcoming']);
  await end({ tenancyId: id });
  expect(await phasesOf(unitId)).toEqual(['current', 'ended']);
});

test('a unit holds one household and one more that starts later', async () => {
  const { unitId } = await building.resident('3A', { startsOn: '2026-06-01' });
  expect(await (await start(unitId, '2026-06-01')).json()).toMatchObject({ code: 'starts_too_early' });
  expect(await (await start(unitId, '2027-06-01', '2027-05-31')).json()).toMatchObject({
    code: 'lease_ends_early',
  });
  expect(tally(await atOnce(8, (day) => start(unitId, `2027-06-1${day}`)))).toEqual({ 200: 1, 409: 7 });
});

test("A leaves 4B and B moves in: neither sees the other's requests, photos or hints", async () => {
  const households = [
    await building.resident('4B'),
    await building.resident('4B', { startsOn: '2027-01-01' }),
  ];
  const [a, b] = await Promise.all(
    households.map(async (client) => {
      const { key } = await client.upload(await jpeg());
      const request = await report(client, { photoKeys: [key] });
      return { client, params: { ...request, fileKey: key } };
    }),
  );
  async function expectApart(viewer, other) {
    const own = [{ id: viewer.params.requestId }];
    expect((await viewer.client.call(maintenanceApi.list)).items).toMatchObject(own);
    expect((await viewer.client.call(homeApi.get)).requests).toMatchObject(own);
    for (const endpoint of [maintenanceApi.get, maintenanceApi.cancel, filesApi.download])
      expect((await viewer.client.refused(endpoint, { params: other.params })).status).toBe(404);
  }
  await expectApart(a, b);
  await expectApart(b, a);

  await end(a.client);
  const [hintsOfA, hintsOfB] = [await watchHints(world, a.client), await watchHints(world, b.client)];
  await expectApart(b, a);
  for (const { params } of [a, b])
    await manager.call(maintenanceApi.comment, { params, body: { text: 'Noted' } });
  expect(await hintsOfA()).toEqual([]);
  expect(await hintsOfB()).toEqual([{ topic: 'requests', id: b.params.requestId }]);

  expect((await a.client.call(accountsApi.me)).memberships).toMatchObject([{ status: 'former' }]);
  for (const endpoint of [homeApi.get, maintenanceApi.list, maintenanceApi.get, filesApi.download])
    expect((await a.client.refused(endpoint, { params: a.params })).status).toBe(403);
});

test('a move-out leaves no live invite and no active member, whatever it races with', async () => {
  for (let round = 0; round < 8; round++) {
    const { tenancyId } = await building.resident(`5-${round}`);
    const given = { params: { tenancyId }, body: {} };
    const [{ inviteCode }, person] = [await manager.call(api.invite, given), await addPerson(world)];
    const answers = await Promise.all([
      person.send(api.redeemInvite, { body: { inviteCode } }),
      manager.send(api.invite, given),
      end({ tenancyId }),
      manager.send(api.invite, given),
    ]);
    for (const { status } of answers) expect(status).toBeLessThan(500);
    const members = await world.db
      .selectFrom('memberships')
      .select('status')
      .where('tenancyId', '=', tenancyId)
      .execute();
    for (const { status } of members) expect(status).toBeOneOf(['former', 'ended']);
    expect((await manager.refused(api.invite, given)).code).toBe('tenancy_ended');
  }
});

test('a removed member loses everything at once; the household keeps what they reported', async () => {
  const maya = await building.resident('6A');
  const leo = await building.roommate(maya);
  const params = await report(leo);
  await manager.call(api.removeMember, { params: { memberId: leo.membershipId } });
  const hints = await watchHints(world, leo);
  await maya.call(maintenanceApi.comment, { params, body: { text: 'Still dripping' } });

  expect(await hints()).toEqual([]);
  expect((await leo.call(accountsApi.me)).memberships).toEqual([]);
  expect((await leo.refused(maintenanceApi.get, { params })).code).toBe('no_access');
  expect((await tenanciesOf(maya.unitId))[0]?.members).toMatchObject([{ id: maya.membershipId }]);
});

test('a manager cannot remove staff as if they were members', async () => {
  const memberId = (await building.staff('desk')).membershipId;
  expect((await manager.refused(api.removeMember, { params: { memberId } })).status).toBe(404);
});

test('each step of a tenancy is audited, with who took it', async () => {
  const other = await addBuilding(world);
  const [dana, person] = [await other.staff('manager'), await addPerson(world)];
  const body = { unitId: await other.unit('1A'), startsOn: '2027-01-01' };
  const params = { tenancyId: (await dana.call(api.startTenancy, { body })).id };
  const { id, inviteCode } = await dana.call(api.invite, { params, body: {} });
  await person.call(api.redeemInvite, { body: { inviteCode } });
  await dana.call(api.removeMember, { params: { memberId: id } });
  await dana.call(api.endTenancy, { params });
  const entries = await world.db
    .selectFrom('audit_entries')
    .selectAll()
    .where('buildingId', '=', other.id)
    .orderBy('id')
    .execute();
  expect(entries.map(({ action, userId }) => [action, userId])).toEqual([
    ['tenancy.started', dana.userId],
    ['invite.created', dana.userId],
    ['invite.redeemed', person.userId],
    ['member.removed', dana.userId],
    ['tenancy.ended', dana.userId],
  ]);
});
