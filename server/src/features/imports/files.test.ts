import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importsApi as api } from '@resident/domain/features/imports/contract';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { formWith } from '../../testing/client';
import { jpeg } from '../../testing/images';
import { addBuilding } from '../../testing/people';
import { draft } from '../../testing/imports';
import { startWorld } from '../../testing/world';
import cases from './fixtures/expected.json';

const world = await startWorld();
afterAll(world.close);
const building = await addBuilding(world, { name: 'Alder House' });
await addBuilding(world, { name: 'Birch Court' });
const manager = await building.staff('manager');
for (const label of ['4B', '5A', '12C']) await building.resident(label, { startsOn: '2026-01-01' });
await building.unit('20A');

const due = '2027-03-01';
const preview = async (file, options = {}) => manager.call(api.preview, await draft(manager, file, options));
const brief = ({ rows }) =>
  rows.map(({ unit, description, amountCents }) => `${unit} ${description} ${amountCents}`);
const refusal = async (bytes) =>
  (await manager.refused(api.upload, { body: formWith(Buffer.from(bytes)) })).code;

test.each(cases)('$file $args', async ({ file, kind, args: [flag, value], rows, refused }) => {
  const options = {
    kind,
    ...(flag === '--due' && { due: value }),
    answers: flag === '--dates' ? [{ key: 'dates', value }] : [],
  };
  const seen = await preview(readFileSync(join(import.meta.dirname, 'fixtures', file)), options);
  const obstacles = [...seen.problems, ...seen.questions.filter(({ answer }) => answer === null)];
  if (refused) expect(obstacles.map(({ message }) => message)).toEqual([expect.stringMatching(refused)]);
  else expect({ obstacles, rows: seen.rows }).toMatchObject({ obstacles: [], rows });
});

const clean =
  'unit,description,amount,due_date\n4B,Café “dues”,1500.00,2027-03-01\n5A,Rent,1024.10,2027-03-01\n';
const dated = { value: new Date(due), format: 'mm/dd/yyyy' };
const grid = [
  [],
  [null, 'March'],
  [null, 'Unit', 'Description', 'Amount', 'Due'],
  [null, '4B', 'Café “dues”', 1500, dated],
  [null, '5A', 'Rent', 1024.1, dated],
];
const workbook = await writeXlsxFile([
  { sheet: 'Notes', data: [['Read me']] },
  { sheet: 'March', data: grid },
]).toBuffer();

test.each([
  ['tabs in UTF-16', Buffer.from(`\ufeff${clean.replaceAll(',', '\t')}`, 'utf16le')],
  ['Windows-1252', Buffer.from(clean.replace('“', '\x93').replace('”', '\x94'), 'latin1')],
  ['old Mac line ends and decomposed accents', clean.replaceAll('\n', '\r').normalize('NFD')],
  ['a separator line and a title with commas', `sep=;\nRent, fees, and so on\n${clean.replaceAll(',', ';')}`],
  ['quotes after spaces', clean.replace(',1500.00', ', "1,500.00" ')],
  [
    'headings repeated on each page',
    clean.replace('5A', '\nUNIT,DESCRIPTION,AMOUNT,DUE_DATE\n5A') + ',Grand total,2524.10',
  ],
  ['a workbook with real dates and numbers', workbook],
  ['headings that go on in the row below', clean.replace('due_date', 'due\n,,due,date')],
  ['headings that begin in the row above', `,charge,,due\n${clean.replace('due_date', 'date')}`],
])('%s reads like a clean file', async (_, file) => {
  const { rows, problems, questions } = await preview(file);
  expect([...problems, ...questions]).toEqual([]);
  expect(rows).toMatchObject([
    { unit: '4B', description: 'Café “dues”', amountCents: 150000, dueDate: due, period: '2027-03' },
    { unit: '5A', description: 'Rent', amountCents: 102410, dueDate: due },
  ]);
});

test('every line that is not a charge is listed with its reason', async () => {
  const file =
    'Rent roll\n\nUnit,Name,Rent\n4B,A,1500\n20A,VACANT,0\n5A,B,0\nBirch Court\n12C,C,900\nTotal,,2400';
  expect((await preview(file, { due })).skipped).toEqual([
    { line: 1, reason: 'A title or note' },
    { line: 5, reason: 'Unit 20A is vacant' },
    { line: 6, reason: 'Unit 5A has nothing to pay' },
    { line: 7, reason: 'A title or note' },
    { line: 8, reason: 'This row is for Birch Court' },
    { line: 9, reason: 'A total' },
  ]);
});

test("a unit's subtotal is no charge, whichever column says so", async () => {
  const file = 'Amount,Charge,Unit\n1500,Rent,4B\n75,Parking,4B\n1575,Total,4B\n900,Total,5A\n2475,Total,';
  expect(brief(await preview(file, { due }))).toEqual([
    '4B Rent 150000',
    '4B Parking 7500',
    '5A Total 90000',
  ]);
});

test('what is paid or void, and the rent of applicants and strangers who left or are to come, is not charged', async () => {
  const rows = ['Past due', 'Paid', 'Void', 'Applicant', 'Past', 'Future'].map(
    (status, n) => `4B,Stranger,${status},${n + 1}`,
  );
  const seen = await preview(['Unit,Tenant,Status,Rent', ...rows].join('\n'), { due });
  expect(brief(seen)).toEqual(['4B Rent 100']);
  expect(seen.skipped).toHaveLength(5);
  expect(seen.skipped[0]).toEqual({ line: 3, reason: 'Its status is “Paid”' });
});

test('a column for each kind of charge gives each, and an unknown one is asked about', async () => {
  const file =
    'Unit,Type,Market Rent,Rent,Parking,Gym,Deposit,Total\n4B,1BR,1600,1500,75,20,1500,1595\n5A,2BR,1200,1000,n/a,,1000,1000';
  expect((await preview(file, { due })).questions).toMatchObject([{ key: 'column:Gym', answer: null }]);
  const answered = await preview(file, { due, answers: [{ key: 'column:Gym', value: 'charge' }] });
  expect(brief(answered)).toEqual(['4B Rent 150000', '4B Parking 7500', '4B Gym 2000', '5A Rent 100000']);
});

test.each([
  'Unit,Unit,Name,Market,Actual\n,Sq Ft,,Rent,Rent\n4B,640,A,1600,1500',
  'Unit,Rent (Market),In-Place Rent\n4B,1600,1500',
  'Unit,Rent (Market),Rent (Actual)\n4B,1600,1500',
])('market rent is not the rent in %j', async (file) => {
  expect(await preview(file, { due })).toMatchObject({
    rows: [{ unit: '4B', amountCents: 150000 }],
    problems: [],
    questions: [],
  });
});

test("a ledger's payments are not charged", async () => {
  const seen = await preview('Unit,Type,Memo,Amount\n4B,Charge,Water,40\n4B,Payment,Check 1042,40', { due });
  expect(brief(seen)).toEqual(['4B Water 4000']);
  expect(seen.skipped).toEqual([{ line: 3, reason: 'Its type is “Payment”' }]);
});

test("a unit's further charges may follow on rows with no unit", async () => {
  const file = 'Unit,Name,Charge Code,Amount\n4B,A,rent,1500\n,,parking,75\n,,Total,1575\n5A,B,,\n,,rent,900';
  const seen = await preview(file, { due });
  expect(brief(seen)).toEqual(['4B rent 150000', '4B parking 7500', '5A rent 90000']);
  expect(seen.problems).toEqual([]);
});

test.each([
  [',Parking,75,2027-03-01', 'no unit: “Parking, 75'],
  ['41B,,,', 'no unit “41B”'],
  ['20A,Rent,900,2027-03-01', 'No household has unit 20A'],
  ['5A,Rent,,2027-03-01', 'no amount'],
  ['5A,Rent,#REF!,2027-03-01', '“#REF!” is not an amount'],
  ['5A,Refund,(25.00),2027-03-01', '“(25.00)” is negative'],
  ['5A,Rent,900,2027-02-30', '“2027-02-30” is not a date'],
  ['5A,Rent,900,', 'no due date'],
  ['5A,Rent,1,500.00,2027-03-01', 'more cells than there are headings'],
])('the row %s is a problem with its line', async (row, message) => {
  const { problems } = await preview(`unit,description,amount,due\n4B,Rent,1500,2027-03-01\n${row}`);
  expect(problems).toEqual([{ line: 3, message: expect.stringContaining(message) }]);
});

test('columns that are missing or tied are named, and can be chosen', async () => {
  const file = 'Home,Amount,Amount\n4B,1,2';
  expect((await preview(file, { due })).problems).toEqual([
    { line: 1, message: 'The columns “Amount (2)” and “Amount (3)” could both be Amount. Choose one.' },
  ]);
  expect((await preview('Home,Amount\n4B,1', { due })).problems).toEqual([
    { line: 1, message: 'No column was recognized as Unit. Choose one of: Home, Amount.' },
  ]);
  const columns = [
    { field: 'unit', column: 'home' },
    { field: 'amount', column: 'Amount (3)' },
  ];
  expect(brief(await preview(file, { due, columns }))).toEqual(['4B Rent 200']);
});

test('of two sheets with charges, neither is taken unasked', async () => {
  const file = await writeXlsxFile([
    { sheet: 'March', data: grid },
    { sheet: 'April', data: grid.slice(0, 4) },
  ]).toBuffer();
  expect(await preview(file)).toMatchObject({ rows: [], questions: [{ key: 'sheet', answer: null }] });
  expect((await preview(file, { answers: [{ key: 'sheet', value: 'April' }] })).rows).toHaveLength(1);
});

const withSheet = (xml) =>
  Buffer.from(zipSync({ ...unzipSync(workbook), 'xl/worksheets/sheet2.xml': xml }, { level: 1 }));

test("a formula's error is quoted, not taken for an empty cell", async () => {
  const xml = Buffer.from(unzipSync(workbook)['xl/worksheets/sheet2.xml']).toString();
  const broken = xml.replace(/<c r="D5".*?<\/c>/, '<c r="D5" t="e"><v>#REF!</v></c>');
  expect((await preview(withSheet(strToU8(broken)))).problems).toEqual([
    { line: 5, message: '“#REF!” is not an amount.' },
  ]);
});

test('what is no spreadsheet is refused with the cause', async () => {
  const oldExcel = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)]);
  expect(await refusal(oldExcel)).toBe('not_a_spreadsheet');
  expect(await refusal(await jpeg())).toBe('not_a_spreadsheet');
  expect(await refusal(workbook.subarray(0, 500))).toBe('workbook_damaged');
  expect(await refusal('\n,,\n')).toBe('file_empty');
  expect(await refusal('unit,amount\n4B,"1500\n5A,900')).toBe('quote_open');
  expect(await refusal('unit,description,amount\n4B,"Rent,1500\n5A,"Rent",900')).toBe('quote_open');
});

test('files past a limit are refused', async () => {
  const bomb = withSheet(new Uint8Array(50 * 1024 * 1024));
  expect(await refusal(bomb)).toBe('workbook_too_large');
  // The directory's entry gives the unpacked size 22 bytes before the name.
  bomb.writeUInt32LE(1000, bomb.lastIndexOf('xl/worksheets/sheet2.xml') - 22);
  expect(await refusal(bomb)).toBe('workbook_damaged');
  const farCell =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
  expect(await refusal(withSheet(strToU8(farCell)))).toBe('workbook_too_large');
  expect(await refusal(`unit,amount\n${'4B,1\n'.repeat(50_100)}`)).toBe('too_many_rows');
  expect(await refusal('a,'.repeat(300))).toBe('too_many_columns');
  expect(await refusal(Buffer.alloc(10 * 1024 * 1024 + 1, 'a'))).toBe('file_too_large');
});
