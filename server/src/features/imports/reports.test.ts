import { importsApi as api } from '@resident/domain/features/imports/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { draft } from '../../testing/imports';
import { addBuilding } from '../../testing/people';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);
const building = await addBuilding(world, { name: 'Alder House' });
await addBuilding(world, { name: 'Birch Court' });
const manager = await building.staff('manager');
for (const label of ['4B', '5A']) await building.resident(label, { startsOn: '2026-01-01' });

async function read(file, options = {}) {
  const seen = await manager.call(api.preview, await draft(manager, file, { due: '2027-03-01', ...options }));
  return {
    rows: seen.rows.map((row) =>
      'name' in row ? `${row.unit} ${row.name}` : `${row.unit} ${row.description} ${row.amountCents}`,
    ),
    skipped: seen.skipped.map(({ reason }) => reason),
    problems: seen.problems.map(({ message }) => message),
    asked: seen.questions.filter(({ answer }) => answer === null).map(({ key }) => key),
  };
}
const settled = { problems: [], asked: [] };

describe('a rent roll', () => {
  test.each(['Parking discount', 'Fee waived', 'Utility allowance', 'Water reading', 'Electric (kWh)'])(
    'does not charge the column %s unasked',
    async (heading) => {
      expect(await read(`Unit,Rent,Pet Rent,Water & Sewer ($),${heading}\n4B,1500,25,40,312`)).toMatchObject({
        rows: ['4B Rent 150000', '4B Pet Rent 2500', '4B Water & Sewer ($) 4000'],
        asked: [`column:${heading}`],
      });
    },
  );

  test('does not take the number of a space for its price', async () => {
    const rows = ['4B Rent 150000'];
    expect(await read('Unit,Rent,Parking #\n4B,1500,17')).toMatchObject({ rows, ...settled });
    expect(await read('Unit,Rent,Parking,Total\n4B,1500,17,1500')).toMatchObject({
      rows,
      asked: ['column:Parking'],
    });
  });

  test.each([
    ['Unit,Rent,Previous balance,Amount Due\n4B,1500,75,1575', 'Rent', ['4B Rent 150000']],
    ['Unit,Water,Electric,Total\n4B,40,60,100', 'Water', ['4B Water 4000', '4B Electric 6000']],
  ])('with a sum beside its parts needs a choice: %j', async (file, column, rows) => {
    expect((await read(file)).problems).toEqual([expect.stringMatching('could both be Amount')]);
    expect(await read(file, { columns: [{ field: 'amount', column }] })).toMatchObject({ rows, ...settled });
  });

  test('is asked about its rent when another kind of charge is chosen as the amount', async () => {
    const columns = [{ field: 'amount', column: 'Water' }];
    expect((await read('Unit,Rent,Water\n4B,1500,40', { columns })).asked).toEqual(['column:Rent']);
  });

  test.each([
    ['Rent (annual)', 'No column was recognized as Amount'],
    ['Rent ($/sq ft)', 'No column was recognized as Amount'],
    ['Amount (cents)', 'No column was recognized as Amount'],
    ['Amount (EUR)', 'another currency'],
    ['Rent £', 'another currency'],
  ])('does not read %s as dollars a month', async (heading, problem) => {
    expect((await read(`Unit,${heading}\n4B,1500`)).problems).toEqual([expect.stringContaining(problem)]);
  });

  test.each([
    ['Amount Paid', '100', '0.00'],
    ['Paid?', 'Yes', 'No'],
    ['Date paid', '2027-02-27', ''],
  ])('asks before charging what its column %s shows as paid', async (heading, paid, unpaid) => {
    const file = `Unit,Memo,Amount,${heading}\n4B,Water,100,${paid}\n5A,Water,90,${unpaid}`;
    const answered = (value) => read(file, { answers: [{ key: 'paid', value }] });
    expect((await read(file)).asked).toEqual(['paid']);
    expect(await answered('skip')).toEqual({
      rows: ['5A Water 9000'],
      skipped: ['It shows a payment'],
      ...settled,
    });
    expect((await answered('charge')).rows).toEqual(['4B Water 10000', '5A Water 9000']);
  });

  test.each([
    ['Unit,Contract Rent,Tenant Rent\n4B,1500,400', { rows: ['4B Rent 40000'], ...settled }],
    ['Unit,Name,Status,Rent\n4B,Next Tenant,Pending resident,1700', { rows: [], ...settled }],
    ['Unit,Rent\nPrevious tenants left a sofa\n4B,1500', { rows: ['4B Rent 150000'], ...settled }],
    ['Unit,Item,Amount,VAT,Total\n4B,Parking,100,20,120', { asked: ['column:VAT'] }],
    ['Unit,Item,Qty,Price\n4B,Key,3,15', { problems: [expect.stringContaining('recognized as Amount')] }],
  ])('charges what the household owes, or stops: %j', async (file, expected) => {
    expect(await read(file)).toMatchObject(expected);
  });

  test.each(['Payment - thank you', 'ACH Payment', 'Rent received', 'Credit'])(
    'asks before charging a row that is called %s',
    async (words) => {
      const file = `Unit,Memo,Amount\n4B,Rent payment,1500\n4B,Credit check,30\n4B,${words},900`;
      expect((await read(file)).asked).toEqual(['receipts']);
      expect(await read(file, { answers: [{ key: 'receipts', value: 'skip' }] })).toMatchObject({
        rows: ['4B Rent payment 150000', '4B Credit check 3000'],
        ...settled,
      });
    },
  );

  test('may repeat two rows of headings on each page', async () => {
    const page = (row) => `Unit,Name,Market,Actual\n,,Rent,Rent\n${row}\n`;
    expect(await read(page('4B,A,1600,1500') + page('5A,B,1200,1000'))).toMatchObject({
      rows: ['4B Rent 150000', '5A Rent 100000'],
      ...settled,
    });
  });

  test("does not read a second table by the first one's headings", async () => {
    const { problems } = await read('Unit,Rent\n4B,1500\n\nUnit,Deposit held\n5A,700');
    expect(problems).toEqual([expect.stringMatching('A second table starts here.+line 1')]);
  });

  test("does not charge a household the next one's rent", async () => {
    const file = `Unit,Name,Actual Rent
      Current/Notice/Vacant Residents
      4B,A,1500
      Future Residents/Applicants
      5A,Next Tenant,1650`;
    const { rows, skipped } = await read(file);
    expect(rows).toEqual(['4B Rent 150000']);
    expect(skipped).toContain('Its status is “Future Residents/Applicants”');
  });
});

test.each([
  ['charges', 'Unit,Amount\n4B,40', true],
  ['charges', 'Unit,Amount,Due\n4B,40,2027-03-01\n5A,45,', true],
  ['charges', 'Unit,Amount,Due\n4B,40,2027-03-01\nTotal,40,', false],
  ['roster', 'Unit,Name,Rent\n9A,Al,900', true],
  ['roster', 'Unit,Name\n9A,Al', false],
])('a due date is offered only where it is of use: %s %j', async (kind, file, takesDue) => {
  expect(await manager.call(api.preview, await draft(manager, file, { kind }))).toMatchObject({ takesDue });
});

describe('a roster', () => {
  const kind = 'roster';

  test('invites nobody who is listed under former residents', async () => {
    const file = `Former residents
      Unit,Name
      9A,Al
      Floor 8
      8A,Bo
      Current residents
      9A,Cy
      Applicants
      9A,Di`;
    expect(await read(file, { kind })).toMatchObject({ rows: ['9A Cy'], ...settled });
  });

  test('asks about a status that may not be a resident’s', async () => {
    const people = ['Al,Current', 'Bo,Notice-Unrented', 'Cy,Paid', 'Di,Applicant - Approved', 'Ed,Archived'];
    const file = ['Unit,Name,Status', ...people.map((person) => `9A,${person}`)].join('\n');
    expect((await read(file, { kind })).asked).toEqual(['status:archived']);
    expect(await read(file, { kind, answers: [{ key: 'status:archived', value: 'skip' }] })).toMatchObject({
      rows: ['9A Al', '9A Bo', '9A Cy'],
      ...settled,
    });
  });

  test.each([
    'Floor,Unit,Name\n1,A,Al\n2,A,Bo',
    'Block,Flat,Name\nEast,1,Al\nWest,1,Bo',
    'Building,Unit,Name\nAlder House A,101,Al\nAlder House B,101,Bo',
  ])('does not make one household of two homes with one label: %j', async (file) => {
    expect((await read(file, { kind })).problems).toEqual([expect.stringContaining('its own label')]);
  });

  test('asks before inviting a pet or an owner', async () => {
    const file = 'Unit,Name,Status,Type\n9A,Al,Current,Primary\n9A,Rex,Current,Pet\n9A,Bo,Current,Owner';
    expect((await read(file, { kind })).asked).toEqual(['status:pet', 'status:owner']);
    const answers = [
      { key: 'status:pet', value: 'skip' },
      { key: 'status:owner', value: 'add' },
    ];
    expect(await read(file, { kind, answers })).toMatchObject({ rows: ['9A Al', '9A Bo'], ...settled });
  });

  test('does not take another period’s rent for a month’s', async () => {
    const file = 'Unit,Name,Rent,Rent cycle\n9A,Al,900,Monthly\n9B,Bo,250,Weekly';
    expect((await read(file, { kind })).problems).toEqual([expect.stringContaining('“Weekly”')]);
    expect(await read(file, { kind, due: null })).toMatchObject({ rows: ['9A Al', '9B Bo'], ...settled });
  });

  test('lets a roommate leave the floor blank', async () => {
    const rows = ['A Al', 'A Bo'];
    expect(await read('Floor,Unit,Name\n2,A,Al\n,A,Bo', { kind })).toMatchObject({ rows, ...settled });
  });

  test('says which households get no rent', async () => {
    const { skipped } = await read('Unit,Name,Rent\n9A,Al,900\n9A,Bo,\n9B,Cy,n/a', { kind });
    expect(skipped).toEqual(['The rent of unit 9B, for which the file has no amount']);
  });

  test('tells a mistyped address from two in one cell', async () => {
    const file = 'Unit,Email\n9A,al@example\n9B,bo@example.com; cy@example.com';
    expect((await read(file, { kind })).problems).toEqual([
      expect.stringContaining('Correct it'),
      expect.stringContaining('Give each person a row'),
    ]);
  });

  test("does not make the building's name part of a unit's label", async () => {
    expect(await read('Unit,Name\nAlder House - 9A,Al\nBirch Court - 9B,Bo', { kind })).toEqual({
      rows: ['9A Al'],
      skipped: ['This row is for Birch Court'],
      ...settled,
    });
  });
});
