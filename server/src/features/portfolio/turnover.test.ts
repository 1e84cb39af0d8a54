import { filesApi } from '@resident/domain/core/files';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { amenitiesApi } from '@resident/domain/features/amenities/contract';
import { documentsApi, mostOnShelf } from '@resident/domain/features/documents/contract';
import { homeApi } from '@resident/domain/features/home/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { packagesApi } from '@resident/domain/features/packages/contract';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { portfolioApi as api } from '@resident/domain/features/portfolio/contract';
import { rentApi } from '@resident/domain/features/rent/contract';
import { updatesApi } from '@resident/domain/features/updates/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { addAmenity, timeAhead } from '../../testing/amenities';
import { pdf } from '../../testing/images';
import { advance, report } from '../../testing/maintenance';
import { sentTo } from '../../testing/notifications';
import { deliver } from '../../testing/packages';
import { addAdminPerson, addBuilding, addPerson } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { startWorld } from '../../testing/world';
import { runMoveOuts } from './jobs';

const world = await startWorld();
afterAll(world.close);
beforeEach(() => world.travel('2027-03-20T20:00:00Z'));

async function passTo(moment: string) {
  world.travel(moment);
  await runMoveOuts.run(world.services, {});
}

/** A building of its own, in which Maya has had 4B since 2026 and pays 1,500.00 on the first, from March. */
async function home(timezone = 'America/Los_Angeles') {
  const building = await addBuilding(world, { timezone });
  const manager = await building.staff('manager');
  const maya = await building.resident('4B', { name: 'Maya Chen', startsOn: '2026-01-01' });
  const params = { tenancyId: maya.tenancyId };
  const rent = { description: 'Rent', amountCents: 150_000, firstDueDate: '2027-03-01' };
  await manager.call(rentApi.startSchedule, { params, body: rent });
  const charges = world.db
    .selectFrom('charges')
    .select(['id', 'period'])
    .where('tenancyId', '=', maya.tenancyId)
    .where('status', '<>', 'void')
    .orderBy('period');
  return {
    building,
    manager,
    maya,
    params,
    leave: (lastDay: string) => manager.call(api.setMoveOut, { params, body: { lastDay } }),
    charges: () => charges.execute(),
    months: async () => (await charges.execute()).map(({ period }) => period.slice(5)),
    homes: async () =>
      (await maya.call(accountsApi.me)).memberships
        .map(({ unit, status }) => `${unit?.label} ${status}`)
        .sort(),
    audited: async () =>
      (
        await world.db
          .selectFrom('audit_entries')
          .select(['action', 'userId'])
          .where('subjectId', '=', maya.tenancyId)
          .orderBy('id')
          .execute()
      ).map(({ action, userId }) => `${action} by ${userId === manager.userId ? 'manager' : userId}`),
  };
}

describe('a move-out', () => {
  test('does what its preview said, once the last day is over', async () => {
    const { building, manager, maya, params, leave, months, homes, audited } = await home();
    await building.roommate(maya);
    const { inviteCode } = await manager.call(api.invite, { params, body: {} });
    const parcel = await deliver(manager, maya);
    const { id: amenityId } = await addAmenity(manager);
    for (const days of [2, 3])
      await maya.call(amenitiesApi.book, {
        body: { amenityId, startsAt: timeAhead(building, days, '09:00') },
      });
    await manager.call(api.startTenancy, { body: { unitId: maya.unitId, startsOn: '2027-04-01' } });

    expect(await manager.call(api.previewMoveOut, { params, query: { lastDay: '2027-03-22' } })).toEqual({
      people: 2,
      invites: 1,
      bookings: 1,
      parcels: 1,
      schedules: 1,
      voidedCharges: 1,
      balanceCents: 150_000,
      nextStartsOn: '2027-04-01',
    });
    expect(await months()).toEqual(['03', '04']);
    await leave('2027-03-22');
    expect(await months()).toEqual(['03']);
    expect((await maya.call(rentApi.account)).schedules).toEqual([]);
    expect((await sentTo(world, maya)).mail.map(({ subject }) => subject).join()).toContain(
      'Your last day in this home is Mar 22, 2027',
    );
    expect(await homes()).toEqual(['4B active']);

    await passTo('2027-03-23T07:00:00Z');
    expect(await homes()).toEqual(['4B former']);
    const bookings = world.db.selectFrom('bookings').select('status').where('tenancyId', '=', maya.tenancyId);
    expect(await bookings.orderBy('startsAt').execute()).toEqual([
      { status: 'confirmed' },
      { status: 'cancelled' },
    ]);
    expect((await manager.call(packagesApi.list)).items).toMatchObject([{ id: parcel.id, flag: 'movedOut' }]);
    expect((await (await addPerson(world)).refused(api.redeemInvite, { body: { inviteCode } })).status).toBe(
      404,
    );
    expect((await manager.call(rentApi.ledger, { params })).balanceCents).toBe(150_000);
    expect((await maya.call(rentApi.list)).items).toMatchObject([{ status: 'void' }, { openCents: 150_000 }]);
    for (const endpoint of [homeApi.get, packagesApi.list, documentsApi.list])
      expect((await maya.refused(endpoint)).status).toBe(403);
    expect(await audited()).toEqual(['move_out.scheduled by manager', 'tenancy.ended by null']);
  });

  test.each([
    ['Pacific/Kiritimati', '2027-03-28T10:00:00Z'],
    ['Asia/Kathmandu', '2027-03-28T18:15:00Z'],
    // The clocks go forward on this day.
    ['Europe/London', '2027-03-28T23:00:00Z'],
    ['Pacific/Pago_Pago', '2027-03-29T11:00:00Z'],
  ])('in %s happens at %s', async (timezone, midnight) => {
    const { leave, homes } = await home(timezone);
    await leave('2027-03-28');
    await passTo(new Date(Date.parse(midnight) - 60_000).toISOString());
    expect(await homes()).toEqual(['4B active']);
    await passTo(midnight);
    expect(await homes()).toEqual(['4B former']);
  });

  test('that runs months late, on several servers, charges up to the last day and happens once', async () => {
    const { leave, months, audited } = await home();
    await leave('2027-05-01');
    await atOnce(3, () => passTo('2027-08-15T20:00:00Z'));
    expect(await months()).toEqual(['03', '04', '05']);
    expect(await audited()).toEqual(['move_out.scheduled by manager', 'tenancy.ended by null']);
  });

  test('that has not run yet lets nothing meant for the next household reach the leaver', async () => {
    const { building, manager, maya, leave } = await home();
    const next = await building.resident('4B', { startsOn: '2027-03-23' });
    await leave('2027-03-22');
    world.travel('2027-03-23T18:00:00Z');

    const notice = { category: 'notice', title: 'Your new door code', body: '4821' } as const;
    await manager.call(updatesApi.create, { body: { ...notice, audience: 'units', unitIds: [maya.unitId] } });
    expect((await maya.call(updatesApi.list)).items).toEqual([]);
    expect((await next.call(updatesApi.list)).items).toMatchObject([{ title: notice.title }]);
    const parcel = { unitId: maya.unitId, carrier: 'UPS', location: 'Shelf 1' };
    expect((await manager.refused(packagesApi.log, { body: parcel })).code).toBe('household_unclear');
  });

  test('can be corrected either way or taken back, and each month is then charged once', async () => {
    const { manager, maya, params, leave, months, homes } = await home();
    const steps = [
      ['2027-03-31', '4B active', ['03']],
      ['2027-04-01', '4B active', ['03', '04']],
      ['2027-02-28', '4B former', []],
      ['2027-03-10', '4B former', ['03']],
      ['2027-03-20', '4B active', ['03']],
      ['2027-03-19', '4B former', ['03']],
    ] as const;
    for (const [lastDay, standing, charged] of steps) {
      await leave(lastDay);
      expect([await homes(), await months()], lastDay).toEqual([[standing], charged]);
    }
    await manager.call(api.cancelMoveOut, { params });
    await passTo('2027-03-25T20:00:00Z');
    expect([await homes(), await months()]).toEqual([['4B active'], ['03', '04']]);
    expect((await manager.call(rentApi.ledger, { params })).schedules).toMatchObject([
      { nextDueDate: '2027-05-01' },
    ]);
    await maya.call(homeApi.get);
  });

  test('that is taken back charges the voided month again, and not the one that was paid ahead', async () => {
    const { manager, params, leave, charges, months } = await home();
    await manager.call(rentApi.record, {
      params: { chargeId: (await charges())[1]!.id },
      body: { method: 'cash', amountCents: 150_000, paidOn: '2027-03-20', payerName: 'Maya Chen' },
    });
    await leave('2027-02-28');
    expect(await months()).toEqual(['04']);
    await manager.call(api.cancelMoveOut, { params });
    expect(await months()).toEqual(['03', '04']);
  });

  test('cannot come before the start, nor be taken back once the next household is in', async () => {
    const { building, manager, params, leave, homes } = await home();
    const refusal = async (lastDay: string) =>
      (await manager.refused(api.setMoveOut, { params, body: { lastDay } })).code;
    expect(await refusal('2025-12-31')).toBe('leaves_early');
    await leave('2027-03-01');
    await building.resident('4B', { startsOn: '2027-03-05' });
    expect(await refusal('2027-04-30')).toBe('unit_relet');
    expect((await manager.refused(api.cancelMoveOut, { params })).code).toBe('unit_relet');
    expect(await homes()).toEqual(['4B former']);
  });
});

test("corrected dates keep a unit's households in order", async () => {
  const { building, manager, params, leave } = await home();
  const next = await building.resident('4B', { startsOn: '2027-06-01' });
  await leave('2027-04-30');
  const save = async ({ tenancyId }: typeof params, body: { startsOn: string; leaseEndsOn?: string }) =>
    (await manager.send(api.saveTenancy, { params: { tenancyId }, body })).json();
  expect(await save(next, { startsOn: '2025-06-01' })).toMatchObject({ code: 'starts_too_early' });
  expect(await save(params, { startsOn: '2027-05-01' })).toMatchObject({ code: 'leaves_early' });
  await save(next, { startsOn: '2027-05-01', leaseEndsOn: '2028-04-30' });
  expect((await manager.call(api.getUnit, { params: { unitId: next.unitId } })).tenancies).toMatchObject([
    { phase: 'current', startsOn: '2026-01-01', lastDay: '2027-04-30' },
    { phase: 'upcoming', startsOn: '2027-05-01', leaseEndsOn: '2028-04-30' },
  ]);
});

describe('a transfer', () => {
  test('gives the household its new home and its invites, and leaves the old ledger behind', async () => {
    const { building, manager, maya, params, homes, months } = await home();
    const invite = await manager.call(api.invite, { params, body: { name: 'Leo' } });
    const unitId = await building.unit('7C');
    const { id } = await manager.call(api.transfer, { params, body: { unitId, startsOn: '2027-04-01' } });
    expect(await homes()).toEqual(['4B active', '7C active']);
    for (const [tenancyId, hasSchedule] of [
      [maya.tenancyId, true],
      [id, false],
    ] as const)
      expect(await manager.call(api.getActivity, { params: { tenancyId } })).toMatchObject({ hasSchedule });
    expect((await manager.call(api.getUnit, { params: { unitId } })).tenancies).toMatchObject([
      { phase: 'upcoming', members: [{ name: 'Maya Chen' }], invites: [{ id: invite.id }] },
    ]);

    await passTo('2027-04-01T07:00:00Z');
    expect([await homes(), await months()]).toEqual([['4B former', '7C active'], ['03']]);
    const { memberships } = await maya.call(accountsApi.me);
    const membershipId = memberships.find(({ status }) => status === 'active')!.id;
    expect((await maya.call(rentApi.list, { params: { membershipId } })).items).toEqual([]);
  });

  test('leaves no new home to a person who is removed before the day, and lets another stay behind', async () => {
    const { building, manager, maya, params, homes } = await home();
    const [leo, sam] = [await building.roommate(maya, 'Leo'), await building.roommate(maya, 'Sam')];
    const unitId = await building.unit('7C');
    await manager.call(api.transfer, { params, body: { unitId, startsOn: '2027-04-01' } });
    const places = async (person: typeof leo) => (await person.call(accountsApi.me)).memberships;

    await manager.call(api.removeMember, { params: { memberId: leo.membershipId } });
    expect(await places(leo)).toEqual([]);
    const memberId = (await places(sam)).find(({ unit }) => unit?.id === unitId)!.id;
    await manager.call(api.removeMember, { params: { memberId } });
    expect(await places(sam)).toMatchObject([{ unit: { label: '4B' } }]);
    expect(await homes()).toEqual(['4B active', '7C active']);
  });

  test('takes along nobody who is being removed at that moment', async () => {
    for (const startsOn of ['2027-03-20', '2027-04-01', '2027-03-20', '2027-04-01']) {
      const { building, manager, maya, params } = await home();
      const unitId = await building.unit('7C');
      const leavers = await atOnce(4, () => building.roommate(maya));
      const answers = await Promise.all([
        manager.send(api.transfer, { params, body: { unitId, startsOn } }),
        ...leavers.map(({ membershipId: memberId }) =>
          manager.send(api.removeMember, { params: { memberId } }),
        ),
      ]);
      expect(tally(answers)).toEqual({ 200: 5 });
      for (const leaver of leavers) expect((await leaver.call(accountsApi.me)).memberships).toEqual([]);
    }
  });

  test.each(['2027-04-01', '2027-03-20'])(
    'for %s is undone with its move-out, invites included',
    async (startsOn) => {
      const { building, manager, maya, params, homes, months } = await home();
      const invite = await manager.call(api.invite, { params, body: { name: 'Leo' } });
      const unitId = await building.unit('7C');
      const stays = async (unitId: string) =>
        (await manager.call(api.getUnit, { params: { unitId } })).tenancies;
      await manager.call(api.transfer, { params, body: { unitId, startsOn } });
      expect(await stays(maya.unitId)).toMatchObject([{ transfersTo: { unitId, label: '7C' } }]);

      await manager.call(api.cancelMoveOut, { params });
      expect([await homes(), await months()]).toEqual([
        ['4B active', '7C former'],
        ['03', '04'],
      ]);
      expect(await stays(maya.unitId)).toMatchObject([{ transfersTo: null, invites: [{ id: invite.id }] }]);
      expect(await stays(unitId)).toMatchObject([{ phase: 'ended' }]);
    },
  );

  test('of a household that has yet to move in frees its first unit at once', async () => {
    const { building, manager } = await home();
    const noor = await building.resident('5A', { startsOn: '2027-05-01' });
    const body = { unitId: await building.unit('7C'), startsOn: '2027-05-01' };
    await manager.call(api.transfer, { params: { tenancyId: noor.tenancyId }, body });
    expect((await sentTo(world, noor)).mail.map(({ subject }) => subject)).toEqual([
      expect.stringContaining('Your new home is unit 7C'),
    ]);
    await manager.call(api.startTenancy, { body: { ...body, unitId: noor.unitId } });
  });

  test('that is refused leaves nothing behind', async () => {
    const { building, manager, maya, params, leave, homes } = await home();
    const unitId = await building.unit('7C');
    const refusal = async (body = {}) =>
      (await manager.refused(api.transfer, { params, body: { unitId, startsOn: '2027-04-01', ...body } }))
        .code;
    expect(await refusal({ unitId: maya.unitId })).toBe('same_unit');
    expect(await refusal({ startsOn: '2025-01-01' })).toBe('starts_too_early');
    await leave('2027-06-30');
    expect(await refusal()).toBe('already_leaving');
    expect(await homes()).toEqual(['4B active']);
    expect((await manager.call(api.getUnit, { params: { unitId } })).tenancies).toEqual([]);
  });

  test('lets two households swap homes at the same moment', async () => {
    const { building, manager, maya, homes } = await home();
    const omar = await building.resident('5A');
    const move = ({ tenancyId }, { unitId }) =>
      manager.send(api.transfer, { params: { tenancyId }, body: { unitId, startsOn: '2027-03-20' } });
    expect(tally(await Promise.all([move(maya, omar), move(omar, maya)]))).toEqual({ 200: 2 });
    expect(await homes()).toEqual(['4B former', '5A active']);
  });
});

test('the unit page shows each role its part, and open requests before closed ones', async () => {
  const { building, manager, maya, params } = await home();
  const open = await report(maya);
  for (let count = 0; count < 6; count++) await advance(manager, await report(maya), 'cancelled');
  const { id } = await deliver(manager, maya);
  const { balanceCents, requests, parcels } = await manager.call(api.getActivity, { params });
  expect([balanceCents, requests?.[0]?.id, parcels]).toMatchObject([300_000, open.requestId, [{ id }]]);
  expect(await (await building.staff('desk')).call(api.getActivity, { params })).toEqual({
    balanceCents: null,
    hasSchedule: null,
    requests: null,
    parcels,
  });
});

test('a renamed or retired unit keeps its history', async () => {
  const { building, manager, maya, leave, homes } = await home();
  await building.unit('5A');
  const params = { unitId: maya.unitId };
  const request = await report(maya);
  const listed = async (search?: string) =>
    (await manager.call(api.listUnits, { query: { search } })).items.map(({ label }) => label);
  expect((await manager.refused(api.saveUnit, { params, body: { label: '5a', floor: 5 } })).code).toBe(
    'label_taken',
  );
  await manager.call(api.saveUnit, { params, body: { label: '402', floor: 4 } });
  expect(await homes()).toEqual(['402 active']);

  expect((await manager.refused(api.retireUnit, { params })).code).toBe('unit_in_use');
  await leave('2027-03-01');
  await manager.call(api.retireUnit, { params });
  expect([await listed(), await listed('402')]).toEqual([['5A'], ['402']]);
  expect(await manager.call(maintenanceApi.get, { params: request })).toMatchObject({ unitLabel: '402' });
  const body = { ...params, startsOn: '2027-04-01' };
  expect((await manager.refused(api.startTenancy, { body })).code).toBe('unit_retired');
  await manager.call(api.restoreUnit, { params });
  await manager.call(api.startTenancy, { body });
});

test('archiving moves everyone out and removes the staff; an admin still reads the history', async () => {
  const { building, manager, maya, homes, months } = await home();
  const request = await report(maya);
  const admin = await addAdminPerson(world);
  const params = { buildingId: building.id };
  const { memberships } = await admin.call(accountsApi.me);
  admin.membershipId = memberships.find((seat) => seat.building.id === building.id)?.id;

  await admin.call(adminApi.archiveBuilding, { params });
  expect([await homes(), await months()]).toEqual([['4B former'], ['03']]);
  expect((await manager.refused(api.listUnits)).code).toBe('no_access');
  await admin.call(maintenanceApi.get, { params: request });
  const body = { unitId: maya.unitId, startsOn: '2027-04-01' };
  expect((await admin.refused(api.startTenancy, { body })).code).toBe('building_archived');
  await admin.call(adminApi.restoreBuilding, { params });
  await admin.call(api.startTenancy, { body });
});

test('a lease is for its household alone, and goes out of its reach with the move-out', async () => {
  const { building, manager, maya, params, leave } = await home();
  const next = await building.resident('4B', { startsOn: '2027-04-01' });
  async function shelve(title: string, tenancyId?: string) {
    const { key: fileKey } = await manager.upload(pdf, 'paper.pdf');
    const { id: documentId } = await manager.call(documentsApi.add, { body: { title, fileKey, tenancyId } });
    return { params: { fileKey, documentId } };
  }
  const [rules, lease] = [await shelve('House rules'), await shelve('Lease', maya.tenancyId)];
  const opens = (paper: typeof lease) =>
    Promise.all(
      [maya, next, manager].map(async (person) => (await person.send(filesApi.download, paper)).status),
    );

  const forAll = { building: [{ title: 'House rules' }] };
  expect(await maya.call(documentsApi.list)).toMatchObject({ ...forAll, household: [{ title: 'Lease' }] });
  expect(await next.call(documentsApi.list)).toMatchObject({ ...forAll, household: [] });
  expect(Buffer.from(await (await maya.send(filesApi.download, lease)).arrayBuffer())).toEqual(pdf);
  expect((await sentTo(world, maya)).mail.at(-1)?.subject).toContain('A document was added');
  expect((await sentTo(world, next)).mail).toEqual([]);

  await manager.call(documentsApi.remove, rules);
  expect([await opens(rules), await opens(lease)]).toEqual([
    [404, 404, 404],
    [200, 404, 200],
  ]);
  await leave('2027-03-01');
  expect(await opens(lease)).toEqual([403, 404, 200]);
  expect((await manager.call(documentsApi.ofTenancy, { params })).items).toMatchObject([{ title: 'Lease' }]);
});

test("a full shelf takes no more, and a household's shelf is counted apart", async () => {
  const building = await addBuilding(world);
  const [manager, maya] = [await building.staff('manager'), await building.resident('4B')];
  const paper = async (tenancyId?: string) => ({
    body: { title: 'Notice', fileKey: (await manager.upload(pdf, 'paper.pdf')).key, tenancyId },
  });
  for (let count = 0; count < mostOnShelf; count++) await manager.call(documentsApi.add, await paper());

  expect((await manager.refused(documentsApi.add, await paper())).code).toBe('shelf_full');
  await manager.call(documentsApi.add, await paper(maya.tenancyId));
  const shelves = await maya.call(documentsApi.list);
  expect([shelves.building.length, shelves.household.length]).toEqual([mostOnShelf, 1]);
});
