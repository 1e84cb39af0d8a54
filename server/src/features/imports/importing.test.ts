import { DAY } from '@resident/domain/core/calendar';
import { importsApi as api } from '@resident/domain/features/imports/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { booksApi } from '@resident/domain/features/rent/books-contract';
import { rentApi } from '@resident/domain/features/rent/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { addBuilding, addPerson } from '../../testing/people';
import { atOnce } from '../../testing/races';
import { draft } from '../../testing/imports';
import { startWorld } from '../../testing/world';
import { imports } from './feature';

const world = await startWorld();
afterAll(world.close);

let building, manager, maya;
beforeEach(async () => {
  world.travel('2027-02-20T15:00:00Z');
  building = await addBuilding(world);
  manager = await building.staff('manager');
  maya = await building.resident('4B', { name: 'Maya Chen' });
});

const preview = async (file, options = {}) => manager.call(api.preview, await draft(manager, file, options));
const run = async (file, options = {}) => manager.call(api.run, await draft(manager, file, options));
const refused = async (file, options = {}) => manager.refused(api.run, await draft(manager, file, options));
const answering = (key, value) => ({ answers: [{ key, value }] });
const flags = ({ rows }) => rows.map(({ flag }) => flag);
const owed = async (resident) =>
  (await resident.call(rentApi.list)).items
    .filter(({ status }) => status !== 'void')
    .map(({ amountCents }) => amountCents)
    .sort((a, b) => a - b);

describe('charges', () => {
  const twins =
    'unit,description,amount,due\n4B,Rent,1500,2027-03-01\n4B,Parking,75,2027-03-01\n4B,Parking,75,2027-03-01';

  test('a file is known again by a manager who reads Spanish', async () => {
    const file = 'unit,amount,due\n4B,1500,2027-03-01';
    await run(file);
    const given = { ...(await draft(manager, file, {})), headers: { 'accept-language': 'es' } };
    expect(flags(await manager.call(api.preview, given))).toEqual(['imported']);
  });

  test('equal rows are pointed out and both charged, and a second run adds none', async () => {
    expect(flags(await preview(twins))).toEqual([null, 'twin', 'twin']);
    expect(await owed(maya)).toEqual([]);
    expect((await run(twins)).added).toMatchObject({ charges: 3, totalCents: 165000 });

    expect(flags(await preview(twins))).toEqual(['imported', 'imported', 'imported']);
    expect(await run(twins.replaceAll(',', ';'))).toMatchObject({ id: null, added: { charges: 0 } });
    await run(`${twins}\n4B,Key,10,2027-03-01`);
    expect(await owed(maya)).toEqual([1000, 7500, 7500, 150000]);
  });

  test('one file imported several times at once is charged once', async () => {
    const given = await draft(manager, twins);
    await atOnce(4, () => manager.call(api.run, given));
    expect(await owed(maya)).toEqual([7500, 7500, 150000]);
  });

  test('one bad row stops them all', async () => {
    expect((await refused(`${twins}\n41B,Rent,900,2027-03-01`)).message).toMatch(/Line 5.*41B/);
    expect(await owed(maya)).toEqual([]);
  });

  test('rent that is scheduled already needs a word, and can be left out', async () => {
    await manager.call(booksApi.startSchedule, {
      params: { tenancyId: maya.tenancyId },
      body: { description: 'Monthly rent', amountCents: 140000, firstDueDate: '2027-06-01' },
    });
    const july = 'unit,description,amount,due\n4B,July rent,1500,2027-07-01\n4B,Pet rent,30,2027-07-01';
    expect(flags(await preview(july))).toEqual(['scheduled', null]);
    expect((await refused(july)).code).toBe('not_ready');
    expect((await run(july, answering('repeats', 'skip'))).added.totalCents).toBe(3000);
    expect((await run(july, answering('repeats', 'add'))).added.totalCents).toBe(150000);
  });

  test.each([
    ['a roommate', '4B,Jordan Ellis,1500'],
    ['a renewal', '4B,Maya Chen,1575'],
  ])('rent that a report repeats for %s needs a word', async (_, row) => {
    const [file, due] = [`Unit,Name,Rent\n4B,Maya Chen,1500\n${row}`, '2027-03-01'];
    expect(flags(await preview(file, { due }))).toEqual(['twin', 'twin']);
    expect((await refused(file, { due })).code).toBe('not_ready');
    await run(file, { due, ...answering('repeats', 'skip') });
    expect(await owed(maya)).toEqual([150000]);
  });

  test('undo voids all or nothing, and the file can then be imported again', async () => {
    const params = { importId: (await run(twins)).id };
    expect(await manager.call(api.undo, { params })).toEqual({ voided: 3 });
    expect(await owed(maya)).toEqual([]);
    expect((await manager.refused(api.undo, { params })).code).toBe('already_undone');

    const { id: importId } = await run(twins);
    const charge = (await maya.call(rentApi.list)).items.find(({ status }) => status === 'due');
    await manager.call(booksApi.record, {
      params: { chargeId: charge.id },
      body: { amountCents: 100, method: 'cash', paidOn: '2027-02-20', payerName: 'Maya Chen' },
    });
    expect((await manager.refused(api.undo, { params: { importId } })).code).toBe('has_payments');
    expect(await owed(maya)).toEqual([7500, 7500, 150000]);

    const first = await manager.call(api.list, { query: { limit: 1 } });
    const second = await manager.call(api.list, { query: { cursor: first.nextCursor } });
    expect([...first.items, ...second.items]).toMatchObject([
      { id: importId, byName: manager.name, undoneAt: null },
      { id: params.importId, undoneAt: expect.any(String) },
    ]);
  });

  test("a leaver's last bill never lands on the next tenant", async () => {
    const next = await building.resident('4B', { name: 'Sam Reyes', startsOn: '2027-02-21' });
    await manager.call(portfolioApi.endTenancy, { params: { tenancyId: maya.tenancyId } });
    await run(
      'unit,name,description,amount,due\n4B,"Chen, Maya",Cleaning,120,2027-03-01\n4B,Sam Reyes,Rent,1600,2027-03-01',
    );

    const unnamed = 'unit,description,amount,due\n4B,Water,40,2027-03-05';
    const [{ key, choices }] = (await preview(unnamed)).questions;
    expect(choices.map(({ label }) => label)).toEqual([
      'Maya Chen, moved out Feb 20, 2027',
      'Sam Reyes, from Feb 21, 2027',
    ]);
    const stranger = await building.resident('5A');
    expect((await refused(unnamed, answering(key, stranger.tenancyId))).code).toBe('not_ready');
    await run(unnamed, answering(key, maya.tenancyId));
    expect([await owed(maya), await owed(next)]).toEqual([[4000, 12000], [160000]]);
  });

  test('a bill in the name of someone long gone, or for after a planned move-out, is asked about', async () => {
    await building.resident('4B', { name: 'Sam Reyes', startsOn: '2027-02-21' });
    await manager.call(portfolioApi.endTenancy, { params: { tenancyId: maya.tenancyId } });
    const { tenancyId } = await building.resident('5A');
    await manager.call(portfolioApi.setMoveOut, { params: { tenancyId }, body: { lastDay: '2027-06-30' } });
    const { rows, questions } = await preview(
      'unit,name,status,amount,due\n4B,Maya Chen,Past,120,2027-08-01\n4B,,,1600,2027-08-01\n5A,,,900,2027-08-01',
    );
    expect(rows).toMatchObject([{ line: 3 }]);
    expect(questions).toMatchObject([{ line: 2, choices: [{ value: maya.tenancyId }, {}] }, { line: 4 }]);
  });

  test('answers and columns are remembered for the building, until a file shows otherwise', async () => {
    const columns = [{ field: 'amount', column: 'Betaling' }];
    await run('unit,Betaling,due\n4B,1500,01/03/2027', { ...answering('dates', 'dmy'), columns });
    expect((await preview('unit,Betaling,due\n4B,1500,01/04/2027')).rows).toMatchObject([
      { dueDate: '2027-04-01' },
    ]);
    expect((await preview('unit,amount,due\n4B,9,04/15/2027')).rows).toMatchObject([
      { dueDate: '2027-04-15' },
    ]);
  });

  test('an upload is dropped after a day', async () => {
    const given = await draft(manager, twins);
    world.travel(DAY + 1000);
    await imports.jobs[0].run(world.services, {});
    expect((await manager.refused(api.preview, given)).status).toBe(404);
  });
});

describe('a roster', () => {
  const kind = 'roster';
  const roster = `Unit,First name,Last name,Email,Move-in,Rent
    Apt 21A,José,Núñez,jose@example.com,2027-01-15,"1,800"
    21a,Zoë,O'Neil,,,
    22B,Ming,Li,MING@example.com,2027-04-10,2000
    23C,,,,,
    4B,Maya,Chen,,,`;
  const unit = async (label) => {
    const [{ id }] = (await manager.call(portfolioApi.listUnits, { query: { search: label } })).items;
    return manager.call(portfolioApi.getUnit, { params: { unitId: id } });
  };

  test('adds units, households, rents and invites that work, sends no email, and adds nothing twice', async () => {
    await world.runJobs();
    const mailed = world.outbox.mail.length;
    const options = { kind, due: '2027-03-01' };
    const { added, id } = await run(roster, options);
    expect(added).toEqual({
      charges: 0,
      units: 3,
      tenancies: 2,
      invites: 3,
      schedules: 2,
      totalCents: 380000,
    });
    expect((await run(roster, options)).id).toBeNull();
    await world.runJobs();
    expect(world.outbox.mail).toHaveLength(mailed);
    expect((await manager.refused(api.undo, { params: { importId: id } })).code).toBe('roster_stays');

    const schedules = await world.db
      .selectFrom('rent_schedules')
      .select('firstDueDate')
      .where('buildingId', '=', building.id)
      .orderBy('firstDueDate')
      .execute();
    expect(schedules).toEqual([{ firstDueDate: '2027-03-01' }, { firstDueDate: '2027-05-01' }]);
    const { floor, tenancies } = await unit('21A');
    expect({ floor, tenancies }).toMatchObject({ floor: 21, tenancies: [{ startsOn: '2027-01-15' }] });

    const { inviteCode } = tenancies[0].invites.find(({ name }) => name === "Zoë O'Neil");
    await (await addPerson(world, 'Zo')).call(portfolioApi.redeemInvite, { body: { inviteCode } });
    expect((await run(roster, options)).id).toBeNull();
  });

  test('brings no rents unless it is given a first due date', async () => {
    const { adds, skipped } = await preview(roster, { kind });
    expect(adds.schedules).toBe(0);
    expect(skipped[0].reason).toMatch('“Rent” is not used');
  });

  test('starts no schedule that would run into a month that is charged already', async () => {
    await run('Unit,Description,Amount,Due\n4B,April rent,1500,2027-04-01');
    const { adds, skipped } = await preview('Unit,Name,Rent\n4B,Maya Chen,1500', { kind, due: '2027-03-01' });
    expect(adds.schedules).toBe(0);
    expect(skipped).toMatchObject([{ reason: 'The rent of unit 4B, which is already charged or scheduled' }]);
  });

  test('takes each person from numbered columns, but not a second address for one', async () => {
    const file = `Unit,Tenant 1,Email 1,Tenant 2,Email 2,Email 3
      9A,Al,al@example.com,Bo,bo@example.com,spare@example.com
      9B,Cy,,n/a,,`;
    expect(await preview(file, { kind })).toMatchObject({
      rows: [{ email: 'al@example.com' }, { name: 'Bo', email: 'bo@example.com' }, { name: 'Cy' }],
      skipped: [{ line: 1, reason: 'Columns that are not used: Email 3' }],
      adds: { tenancies: 2, invites: 3 },
    });
  });

  test("reads a property system's directory, and says what it leaves out", async () => {
    const file = `Unit,Tenant,Tenant Type,Move-in,Lease To,Move-out,Charge,Amount
      9A,Al,,2026-06-15,2028-01-14,--,
      9A,Bo,,2026-01-15,2028-01-14,--,
      ,,,,,,parking,75
      9A,Cy,Co-signer,,,,
      9B,Di,,2026-01-15,At-will,2027-05-31,
      9C,MODEL,,,,,`;
    const { rows, skipped } = await preview(file, { kind });
    expect(rows.map(({ name }) => name)).toEqual(['Al', 'Bo', 'Di']);
    expect(skipped.map(({ reason }) => reason)).toEqual([
      'Columns that are not used: Tenant Type, Charge, Amount',
      'It names no unit or person',
      'Its type is “Co-signer”',
      'The move-out date of unit 9B. Schedule it on the unit’s page',
      'Unit 9C is vacant',
    ]);
    await run(file, { kind });
    expect((await unit('9A')).tenancies).toMatchObject([{ startsOn: '2026-01-15' }]);
  });

  test('never puts strangers in a household unasked', async () => {
    const file = 'Unit,Name,Move in\n4B,Sam Reyes,2027-04-01';
    expect((await refused(file, { kind })).message).toMatch('Someone else already lives in unit 4B');
    expect((await preview(file, { kind, ...answering('line:2', maya.tenancyId) })).adds).toMatchObject({
      tenancies: 0,
      invites: 1,
    });
    await run(file, { kind, ...answering('line:2', 'next') });
    const { tenancies } = await unit('4B');
    expect(tenancies.find(({ phase }) => phase === 'upcoming').invites).toMatchObject([
      { name: 'Sam Reyes' },
    ]);
  });

  test('invites nobody whom the file calls gone or an applicant, and keeps the next household apart', async () => {
    const headings = 'Unit,Name,Status,Move-out';
    const file = `${headings}\n9A,Al,Past,\n9A,Bo,,2027-01-31\n9A,Cy,Applicant,\n9A,Di,Notice,2027-05-31`;
    expect((await preview(file, { kind })).rows).toMatchObject([{ name: 'Di' }]);
    expect((await refused(`${file}\n9A,Ed,Future,`, { kind })).message).toMatch(
      'one household of a unit at a time',
    );
  });

  test('does not let back in someone who has left', async () => {
    await manager.call(portfolioApi.endTenancy, { params: { tenancyId: maya.tenancyId } });
    expect((await run(`Unit,Email\n4B,${maya.email}`, { kind })).id).toBeNull();
  });

  test.each([
    ['9A,Al,al@example,,', '“al@example” is not an email address'],
    ['9A,Al,a@example.com,,\n9A,Bo,a@example.com,,', 'also on line 2'],
    ['9A,Al,,2027-01-01,\n9A,Bo,,2027-06-01,', 'differ in their dates'],
    ['9A,Al,,2027-01-01,2026-01-01', 'ends before'],
    ['2-Jan,Al,,,', 'is a date'],
  ])('refuses %j', async (rows, message) => {
    expect((await refused(`Unit,Name,Email,Move in,Lease end\n${rows}`, { kind })).message).toMatch(message);
  });
});
