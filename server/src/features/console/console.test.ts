import { HOUR } from '@resident/domain/core/calendar';
import { translator } from '@resident/domain/core/text';
import { amenitiesApi } from '@resident/domain/features/amenities/contract';
import { communityApi } from '@resident/domain/features/community/contract';
import { actionName } from '@resident/domain/features/console/audit';
import { consoleApi as api } from '@resident/domain/features/console/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { packagesApi } from '@resident/domain/features/packages/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { rentApi } from '@resident/domain/features/rent/contract';
import { parse } from 'csv-parse/sync';
import { afterAll, describe, expect, test } from 'vitest';
import { allPages } from '../../testing/pages';
import { deliver } from '../../testing/packages';
import { addBuilding } from '../../testing/people';
import { advance, report } from '../../testing/maintenance';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

// Sunday evening in New York, and already Monday and February in UTC.
const sundayEvening = '2027-02-01T02:00:00Z';
world.travel('2027-01-04T15:00:00Z');

const building = await addBuilding(world, { name: 'Alder' });
const manager = await building.staff('manager', 'Dana Reyes');
const [desk, luis] = [await building.staff('desk', 'Sam Desk'), await building.staff('maintenance', 'Luis')];
const jose = await building.resident('4B', { name: 'José Núñez-O’Brien' });
const anna = await building.resident('14B', { name: '=Anna Søren' });
const zoe = await building.resident('5A', { name: 'Zoe Groß', startsOn: '2027-01-31' });
const leaver = await building.resident('6C', { name: 'Peter Gone' });
await manager.call(portfolioApi.endTenancy, { params: { tenancyId: leaver.tenancyId } });
await world.db.updateTable('users').set({ phone: '(212) 555-0147' }).where('id', '=', jose.userId).execute();

const other = await addBuilding(world, { name: 'Birch', timezone: 'Europe/Berlin', currency: 'EUR' });
const stranger = await other.resident('4B', { name: 'José Elsewhere' });
await report(stranger, { urgent: true });
await deliver(await other.staff('desk'), stranger, { trackingRef: '1Z999AA10123456784' });

async function fix(by, hours, rating?) {
  const params = await report(by);
  world.travel(hours * HOUR);
  await advance(luis, params, 'resolved');
  if (rating) await by.call(maintenanceApi.rate, { params, body: { rating } });
}
async function charge({ tenancyId }, dueDate, amountCents) {
  const body = { tenancyId, description: 'Rent', amountCents, dueDate };
  return { chargeId: (await manager.call(rentApi.create, { body })).id };
}

await fix(jose, 2, 5);
await fix(jose, 10, 2);
await fix(anna, 30);
const stale = await deliver(desk, anna, { carrier: 'USPS', trackingRef: '9400111899223197428490' });
await charge(jose, '2026-11-01', 50_000);
const january = await charge(anna, '2027-01-01', 200_000);
const cheque = { amountCents: 80_000, method: 'cheque', paidOn: '2027-01-05', payerName: 'Anna' } as const;
await manager.call(rentApi.record, { params: january, body: cheque });
await manager.call(rentApi.void, {
  params: await charge(jose, '2027-01-02', 999),
  body: { reason: 'Twice' },
});

world.travel(sundayEvening);
world.travel(-4 * HOUR);
await fix(anna, 4, 4);
const noHeat = await report(anna, { urgent: true, description: 'No heat, 100% cold.' });
const cafe = await report(jose, { description: 'The café door sticks.' });
await manager.call(maintenanceApi.assign, { params: cafe, body: { assigneeId: luis.membershipId } });
await luis.call(maintenanceApi.scheduleVisit, { params: cafe, body: { date: '2027-01-31', time: '23:00' } });
await deliver(desk, jose, { carrier: 'UPS', trackingRef: '1Z999AA10123456784' });
const released = await deliver(desk, zoe, { carrier: 'DHL' });
await desk.call(packagesApi.release, {
  params: released.params,
  body: { name: 'Her aunt', reason: 'Showed ID' },
});
const hours = { openTime: '08:00', closeTime: '23:00', slotMinutes: 60, capacity: 2, maxActivePerUnit: 3 };
const amenity = async (name) => (await manager.call(amenitiesApi.create, { body: { name, ...hours } })).id;
await anna.call(amenitiesApi.book, {
  body: { amenityId: await amenity('Lounge'), startsAt: '2027-01-31T22:00:00-05:00' },
});
await jose.call(amenitiesApi.book, {
  body: { amenityId: await amenity('Gym'), startsAt: '2027-02-01T09:00:00-05:00' },
});
await manager.call(communityApi.suspend, {
  params: { personId: zoe.membershipId },
  body: { days: 7, reason: 'Spam' },
});

const oneByOne = async (list, query?) =>
  (await allPages((cursor) => manager.call(list, { query: { ...query, cursor, limit: 1 } }))).flat();
const rowsOf = async (client, endpoint, query) =>
  parse<Record<string, string>>(await (await client.send(endpoint, { query })).text(), {
    bom: true,
    columns: true,
  });

describe('Today', () => {
  test("is the building's day, and each figure is the length of its list", async () => {
    const today = await manager.call(api.today);
    expect(today).toMatchObject({
      date: '2027-01-31',
      requests: { open: 2, urgent: 1, unassigned: 1, mine: 0 },
      packages: { waiting: 2, flagged: 1 },
      homes: { occupied: 3, notJoined: 0, vacant: 1 },
      rent: { chargedCents: 200_000, collectedCents: 80_000, lateCharges: 2 },
      urgentRequests: [{ id: noHeat.requestId }],
      visits: [{ id: cafe.requestId }],
      bookings: [{ amenityName: 'Lounge' }],
      moves: [{ unitLabel: '5A', direction: 'in' }],
    });
    for (const [status, count] of Object.entries(today.requests))
      expect((await manager.call(maintenanceApi.list, { query: { status } })).items).toHaveLength(count);
    for (const [status, count] of Object.entries(today.packages))
      expect((await manager.call(packagesApi.list, { query: { status } })).items).toHaveLength(count);
    for (const [show, count] of Object.entries(today.homes))
      expect((await manager.call(portfolioApi.listUnits, { query: { show } })).items).toHaveLength(count);
  });

  test.each([
    ['the desk', desk, ['bookings', 'date', 'homes', 'moves', 'packages']],
    ['maintenance', luis, ['date', 'requests', 'urgentRequests', 'visits']],
  ])('shows %s only its own work', async (_, member, shown) => {
    const today = await member.call(api.today);
    expect(
      Object.keys(today)
        .filter((name) => today[name] !== null)
        .sort(),
    ).toEqual(shown);
  });

  test('compares the buildings where one works, each by its own day and by the role held there', async () => {
    const seat = { userId: manager.userId, status: 'active', createdAt: world.now() } as const;
    await world.db
      .insertInto('memberships')
      .values({ ...seat, buildingId: other.id, role: 'desk' })
      .execute();
    await addBuilding(world, { name: 'Cedar' });
    expect(await oneByOne(api.compare)).toMatchObject([
      {
        name: 'Alder',
        date: '2027-01-31',
        rent: { collectedCents: 80_000 },
        repairs: { resolved: 4, rating: 3.7 },
      },
      {
        name: 'Birch',
        date: '2027-02-01',
        packages: { waiting: 1 },
        rent: null,
        requests: null,
        repairs: null,
      },
    ]);
  });
});

describe('the charts', () => {
  test("count a repair in the building's week in which it was resolved", async () => {
    const { periods, overall } = await luis.call(api.repairTrend, { query: { count: 4 } });
    expect(periods).toMatchObject([
      {
        from: '2027-01-04',
        until: '2027-01-10',
        resolved: 3,
        medianHours: expect.closeTo(10, 1),
        rating: 3.5,
        ratings: 2,
      },
      { resolved: 0, medianHours: null, rating: null },
      { resolved: 0 },
      { from: '2027-01-25', resolved: 1, rating: 4 },
    ]);
    expect(overall).toMatchObject({ resolved: 4, medianHours: expect.closeTo(7, 1), ratings: 3 });
    for (const { from, until, resolved } of periods) {
      const { items } = await luis.call(maintenanceApi.list, { query: { status: 'resolved', from, until } });
      expect(items).toHaveLength(resolved);
    }
    expect(await luis.call(api.repairTrend, { query: { by: 'month', count: 1, back: 1 } })).toMatchObject({
      periods: [{ from: '2026-12-01', until: '2026-12-31' }],
      overall: { resolved: 0 },
    });
  });

  test("show each month's rent without its voids, and a month with none", async () => {
    expect((await manager.call(api.rentTrend, { query: { count: 3 } })).periods).toMatchObject([
      { from: '2026-11-01', chargedCents: 50_000, collectedCents: 0 },
      { chargedCents: 0, collectedCents: 0 },
      { chargedCents: 200_000, collectedCents: 80_000 },
    ]);
  });
});

describe('search', () => {
  const find = async (search, by = manager) => {
    const { units, people, requests, packages } = await by.call(api.search, { query: { search } });
    return {
      units: units.map(({ label }) => label),
      people: people.map(({ unitLabel }) => unitLabel),
      requests: requests.map(({ number }) => number),
      packages: packages.map(({ carrier }) => carrier),
    };
  };
  const none = { units: [], people: [], requests: [], packages: [] };

  test.each([
    ...['jose', 'JOSÉ', 'jose\u0301', 'nunez, jose', "o'brien", 'obrien', jose.email].map((typed) => [
      typed,
      { people: ['4B'] },
    ]),
    ...['2125550147', '+1 (212) 555-0147', '555.0147', '0147'].map((typed) => [typed, { people: ['4B'] }]),
    ['soren', { people: ['14B'] }],
    ['gross', { people: ['5A'] }],
    ['peter', { people: ['6C'] }],
    ['#1005', { requests: [1005] }],
    ['Request 1005', { requests: [1005] }],
    ['CAFE door', { requests: [1006] }],
    ['no heat', { requests: [1005] }],
    ['%', { requests: [1005] }],
    ['_', {}],
    ['\\', {}],
    ['1z 999 aa1 0123 456 784', { packages: ['UPS'] }],
    ['428490', { packages: ['USPS'] }],
  ])('finds %j', async (typed, found) => {
    expect(await find(typed)).toEqual({ ...none, ...found });
  });

  test.each(['4b', 'Apt 4 B', '#4-B'])(
    'puts the unit %j before those that only contain it',
    async (typed) => {
      expect((await find(typed)).units).toEqual(['4B', '14B']);
    },
  );

  test('puts a name that begins with the letters before one that only contains them', async () => {
    expect((await find('n', desk)).people).toEqual(['4B', '14B']);
  });

  test('gives each role only what it may open', async () => {
    expect(await find('4b', luis)).toEqual({ ...none, requests: [1006, 1002, 1001, 1005, 1004, 1003] });
    expect(await find('4b', desk)).toEqual({ ...none, units: ['4B', '14B'], people: ['4B', '14B'] });
    for (const typed of ['0147', 'jose', '428490']) expect(await find(typed, luis)).toEqual(none);
    expect(await find('peter', desk)).toEqual(none);
  });
});

describe('staff lists', () => {
  const lists = {
    requests: [maintenanceApi.list, api.exportRequests, 'number', 'Number'],
    packages: [packagesApi.list, api.exportPackages, 'carrier', 'Carrier'],
    residents: [portfolioApi.listUnits, api.exportResidents, 'label', 'Unit'],
    bookings: [amenitiesApi.bookings, api.exportBookings, 'amenityName', 'Amenity'],
    arrears: [rentApi.arrears, rentApi.exportArrears, 'unitLabel', 'Unit'],
    audit: [api.audit, api.exportAudit, 'unitLabel', 'Unit'],
  };

  test.each([
    ['requests', {}, '1005 1006 1004 1003 1002 1001'],
    ['requests', { sort: 'oldest', status: 'resolved' }, '1001 1002 1003 1004'],
    ['requests', { sort: 'newest', until: '2027-01-04' }, '1003 1002 1001'],
    ['requests', { sort: 'unit' }, '1001 1002 1006 1003 1004 1005'],
    ['requests', { sort: 'assignee', status: 'open' }, '1006 1005'],
    ['requests', { search: '14b tap' }, '1004 1003'],
    ['packages', { sort: 'oldest' }, 'USPS UPS DHL'],
    ['packages', { sort: 'unit' }, 'UPS DHL USPS'],
    ['packages', { sort: 'carrier', from: '2027-01-31' }, 'DHL UPS'],
    ['packages', { search: 'nunez' }, 'UPS'],
    ['residents', {}, '4B 5A 6C 14B'],
    ['residents', { sort: 'name' }, '14B 4B 5A 6C'],
    ['residents', { sort: 'leaseEnd', show: 'occupied', search: 'SØREN' }, '14B'],
    ['bookings', {}, 'Lounge Gym'],
    ['bookings', { sort: 'amenity' }, 'Gym Lounge'],
    ['bookings', { sort: 'unit', search: 'jose', from: '2027-02-01' }, 'Gym'],
    ['arrears', {}, '4B 14B'],
    ['arrears', { sort: 'amount' }, '14B 4B'],
    ['arrears', { age: 'upTo60', sort: 'unit' }, '4B'],
    ['arrears', { search: 'anna' }, '14B'],
    ['audit', { show: 'money', sort: 'oldest' }, '4B 14B 14B 4B 4B'],
    ['audit', { from: '2027-01-31' }, '5A 5A'],
    ['audit', { search: 'aunt' }, '5A'],
  ])('%s with %j pages and exports alike', async (name, query, expected) => {
    const [list, exported, field, column] = lists[name];
    const items = await oneByOne(list, query);
    expect(items.map((item) => item[field]).join(' ')).toBe(expected);
    expect((await rowsOf(manager, exported, query)).map((row) => row[column]).join(' ')).toBe(expected);
  });

  test("an export keeps text as text and times on the building's clock, and holds no pickup code", async () => {
    const rows = await rowsOf(desk, api.exportPackages, { status: 'flagged' });
    expect(rows).toMatchObject([
      {
        Household: "'=Anna Søren",
        'Tracking number': '9400 1118 9922 3197 4284 90',
        Arrived: '2027-01-06 04:00',
      },
    ]);
    expect(JSON.stringify(rows)).not.toContain(stale.pickupCode);
  });

  test('a resident who sorts or searches still sees only their own', async () => {
    const requests = await jose.call(maintenanceApi.list, { query: { sort: 'oldest' } });
    expect(requests.items.map(({ number }) => number)).toEqual([1001, 1002, 1006]);
    expect((await jose.call(amenitiesApi.bookings, { query: { search: 'lounge' } })).items).toEqual([]);
    expect((await jose.call(packagesApi.list, { query: { search: 'anna' } })).items).toEqual([]);
  });
});

describe('the audit log', () => {
  const entries = async (show) =>
    (await manager.call(api.audit, { query: { show } })).items.map((entry) => ({
      ...entry,
      action: actionName(entry.action, translator('en')),
    }));

  test.each([
    [
      'releases',
      {
        action: 'Released a package without a code',
        byName: 'Sam Desk',
        releasedTo: 'Her aunt',
        reason: 'Showed ID',
      },
    ],
    [
      'moderation',
      { action: 'Suspended a resident’s posting', subject: 'Zoe Groß', date: '2027-02-07', reason: 'Spam' },
    ],
    ['access', { action: 'Moved a household out', byName: 'Dana Reyes', unitLabel: '6C' }],
    ['money', { action: 'Recorded a payment', subject: 'Rent', amountCents: 80_000, method: 'cheque' }],
    ['money', { action: 'Voided a charge', unitLabel: '4B', amountCents: 999, reason: 'Twice' }],
  ])('shows under %s who did what', async (show, entry) => {
    expect(await entries(show)).toContainEqual(expect.objectContaining(entry));
    expect(await entries('key')).toContainEqual(expect.objectContaining(entry));
  });

  test('keeps routine work out of the key changes', async () => {
    const routine = expect.objectContaining({ action: 'Changed a request’s status', subject: '#1004' });
    expect(await entries('all')).toContainEqual(routine);
    expect(await entries('key')).not.toContainEqual(routine);
  });
});
