import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadLanguage, translator } from '../../core/text';
import { amountReader } from './amounts';
import { columnsNamed, fields } from './columns';
import { dateReader } from './dates';
import { Findings, Unreadable } from './findings';
import { payerOf } from './households';
import type { Cell } from './sheet';
import { type Reading, Table } from './table';
import { floorOf, unitFinder } from './units';

function reading(currency = 'USD', locale = 'en-US'): Reading {
  return {
    options: { kind: 'charges', columns: [], due: null, answers: [] },
    findings: new Findings([], []),
    t: translator('en'),
    building: { name: 'Alder House', currency, locale, timezone: 'UTC' },
    today: '2027-01-06',
  };
}

const outcome = (read: unknown) => (read instanceof Unreadable ? (read.problem ?? 'asks') : read);

function amount(cells: Cell[], currency?: string, locale?: string) {
  return outcome(amountReader(cells, reading(currency, locale))(cells[0] ?? '', 2));
}

function dates(cells: Cell[], locale?: string) {
  const body = cells.map((cell, index) => ({ line: index + 2, cells: [cell], written: 1 }));
  return dateReader(new Table([], { line: 1, cells: ['due'], written: 1 }, body), reading('USD', locale));
}

test.each<[Cell[], unknown]>([
  [['1,500'], 150000],
  [['$1,024.10'], 102410],
  [['USD 1 024,10'], 102410],
  [["1'024.1"], 102410],
  [['1.500,-'], 150000],
  [['１５００'], 150000],
  [['1.50E+03'], 150000],
  [[1024.1 + 1e-10], 102410],
  [['$ -'], 0],
  [['(25.00)'], -2500],
  [['25.00-'], -2500],
  [['25.00 CR'], -2500],
  [['1.500', '1.024,10'], 150000],
  [['1.500'], 'asks'],
  [['1,500', '1.024,10'], 150],
  [['1,500', '2,50', '2.50'], 'asks'],
  [[10.005], 'fraction'],
  [['€1500'], 'currency'],
  [['1500 CAD'], 'currency'],
  [['1.5k'], 'amount'],
  [['1,50,0'], 'amount'],
  [['1500 1600'], 'amount'],
  [[new Date(0)], 'amount'],
  [[1e30], 'tooLarge'],
])('the first amount of %j is %s', (cells, expected) => {
  expect(amount(cells)).toBe(expected);
});

test("amounts follow the building's currency", () => {
  expect(amount(['¥150,000'], 'JPY', 'ja-JP')).toBe(150000);
  expect(amount(['1.500 €'], 'EUR', 'de-DE')).toBe(150000);
  expect(amount(['1,500'], 'KWD')).toBe('asks');
});

test('an amount comes back exactly, wherever in the world it was written', () => {
  const places = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_999 }), places, (cents, place) => {
      const written = (cents / 100).toLocaleString(place, { minimumFractionDigits: 2 });
      expect(amount([written]), written).toBe(cents);
    }),
    { seed: 5 },
  );
});

test.each<[Cell[], string]>([
  ...['2027-03-01', '2027/3/1', '20270301', '2027-03-01T23:00:00-05:00', '1 Mar 2027', '01-Mar-27']
    .concat('March 1st, 2027', 'Monday, March 1, 2027', '46447', '2027年3月1日')
    .map((text): [Cell[], string] => [[text], '2027-03-01']),
  [[new Date('2027-03-01')], '2027-03-01'],
  [['3/1/27 12:00:00 AM', '3/15/27'], '2027-03-01'],
  [['01.03.2027', '28.02.2027'], '2027-03-01'],
  [['03/03/2027'], '2027-03-03'],
  [['03/01/2027'], 'asks'],
  [['03/01/2027', '13/01/2027', '01/13/2027'], 'asks'],
  [['2027-02-30'], 'date'],
  [['1 March'], 'date'],
  [['Mar 2027'], 'date'],
  [[1], 'date'],
])('the first date of %j is %s', (cells, expected) => {
  expect(outcome(dates(cells).date(cells[0] ?? '', 2))).toBe(expected);
});

test.each(['Mar 2027', 'Mar-27', '2027-03', '3/2027', '202703', '2027-03-01', 'mars 2027'])(
  'the period %s is March 2027',
  (text) => expect(dates([], 'fr-FR').period(text, 2)).toBe('2027-03'),
);

test.each<[Cell, string | undefined]>([
  ['Apt. #4-b', '4B'],
  [101, '0101'],
  ['12.0', '12'],
  ['1-2', '1-2'],
  ['2-Jan', '1-2'],
  [new Date('2027-01-02'), '1-2'],
  [new Date('2027-03-04'), 'unitIsDate'],
  ['7', 'unitUnclear'],
  ['41B', undefined],
])('the unit %s is %s', (cell, expected) => {
  const labels = ['4B', '0101', '12', '1-2', '3-4', '4-3', '07', '007'];
  const found = unitFinder(
    labels.map((label) => ({ id: label, label, households: [] })),
    'en-US',
  )(cell);
  expect(found instanceof Unreadable ? found.problem : found?.label).toBe(expected);
});

test.each(['en', 'es'])("a column may be headed by its field's name in %s", async (language) => {
  await loadLanguage(language);
  // "Nombre" is read as the name, to which a surname is then added.
  const unknown = fields
    .filter((field) => field !== 'firstName')
    .filter((field) => columnsNamed(field, [translator(language)(`imports.field.${field}`)]).length === 0);
  expect(unknown).toEqual([]);
});

test('a label suggests its floor', () => {
  expect(['12C', '1204', '304', '3-2', '7', 'PH'].map(floorOf)).toEqual([12, 12, 3, 3, 1, 1]);
});

test('within 60 days of a turnover, only a name says whose a charge is', () => {
  const stay = (name: string, startsOn: string, movedOutOn: string | null) => ({
    id: name,
    startsOn,
    lastDay: movedOutOn,
    movedOutOn,
    people: [{ name, email: null, left: movedOutOn !== null }],
  });
  const households = [stay('Peter Lind', '2025-01-01', '2027-01-31'), stay('Maya Chen', '2027-02-01', null)];
  const payer = (dueDate: string, name = '') => payerOf(households, dueDate, name).payer?.id;

  expect([payer('2026-12-02'), payer('2026-12-03')]).toEqual(['Peter Lind', undefined]);
  expect([payer('2027-04-01'), payer('2027-04-02')]).toEqual([undefined, 'Maya Chen']);
  expect(payer('2027-02-15', 'LIND, Peter')).toBe('Peter Lind');
  expect(payer('2027-02-15', 'Peter Chen')).toBeUndefined();
});
