import { email as emailField } from '../../core/fields';
import { amountReader } from './amounts';
import type { Field } from './columns';
import { dateReader } from './dates';
import { Unreadable } from './findings';
import { type DataRow, dataRows, type Portfolio } from './records';
import { type Cell, fold, quoted } from './sheet';
import { hasColumns, type Reading, type Table } from './table';
import { bareLabel, floorOf, type KnownUnit, unitFinder } from './units';

const longest = { label: 20, name: 80 };
const floors = { lowest: -20, highest: 200 };

/** One row of a roster: a person in a unit, or with neither name nor email, the unit alone. */
export interface Entry {
  line: number;
  known: KnownUnit | undefined;
  label: string;
  floor: number;
  name: string | null;
  email: string | null;
  startsOn: string | null;
  leaseEndsOn: string | null;
  rentCents: number | null;
  /** The file says that they have yet to move in. */
  isFuture: boolean;
}

type Read<Value> = (cell: Cell, line: number) => Value | Unreadable;

const readEmail: Read<string> = (cell) =>
  emailField.safeParse(
    String(cell)
      .normalize('NFKC')
      .replace(/^mailto:|^.*<(?=.*>$)|[>.]$/gi, ''),
  ).data ?? new Unreadable('email', { cell: quoted(cell) });

const readFloor: Read<number> = (cell) => {
  const text = String(cell).normalize('NFKC').replace('−', '-');
  const floor = /^g(round)?$/i.test(text)
    ? 0
    : Number(/^(?:floor )?(-?\d+)(?:[.,]0+|st|nd|rd|th)?$/i.exec(text)?.[1]);
  return floor >= floors.lowest && floor <= floors.highest
    ? floor
    : new Unreadable('floor', { cell: quoted(cell) });
};

function isComplete<Parts extends object>(
  parts: Parts,
): parts is { [Name in keyof Parts]: Exclude<Parts[Name], Unreadable> } {
  return !Object.values(parts).some((part) => part instanceof Unreadable);
}

export function readEntries(table: Table, portfolio: Portfolio, reading: Reading): Entry[] {
  const { options, findings, building, today } = reading;
  const isUnitList = table.headings.length === table.columns.size;
  if (!hasColumns(table, reading, [['unit'], isUnitList ? ['unit'] : ['name', 'lastName', 'email']]))
    return [];

  const rows = dataRows(table, unitFinder(portfolio.units, building.locale), portfolio, reading);
  const dates = dateReader(table, reading);
  const readAmount = amountReader(
    table.body.map((row) => table.cell(row, 'rent')),
    reading,
  );
  const readRent: Read<number | null> = (cell, line) => {
    const cents = options.due === null ? 0 : readAmount(cell, line);
    return typeof cents === 'number' && cents < 0
      ? new Unreadable('negative', { cell: quoted(cell) })
      : cents || null;
  };
  if (options.due === null && table.columns.has('rent')) {
    findings.skip(table.header.line, 'rentUnused', { column: table.heading('rent') });
  }

  const fitting = (text: string, limit: number): string | Unreadable =>
    text.length > limit ? new Unreadable('tooLong', { cell: quoted(text), limit }) : text;

  function labelIn(row: DataRow): string | Unreadable {
    if (row.unit) return row.unit instanceof Unreadable ? row.unit : row.unit.label;
    const label = bareLabel(table.cell(row, 'unit'));
    return fold(label) === ''
      ? new Unreadable('noUnit', { cell: quoted(row.cells.filter(Boolean).join(', ')) })
      : fitting(label, longest.label);
  }

  return rows.flatMap((row) => {
    const { line, unit, status } = row;
    const vacant = status === 'vacant';
    if (status === 'past' || status === 'inactive') {
      findings.skip(line, 'status', { status: quoted(table.cell(row, 'status')) });
      return [];
    }
    const read = <Value>(field: Field, reader: Read<Value>): Value | Unreadable | null => {
      const cell = table.cell(row, field);
      const isBlank = /^(n\/a|none|[-–—])?$/i.test(String(cell));
      return isBlank || (vacant && field !== 'floor') ? null : reader(cell, line);
    };
    const inParts = `${table.text(row, 'firstName')} ${table.text(row, 'lastName')}`.trim();
    const whole = table.text(row, 'name');
    const name = table.columns.has('firstName') ? inParts || whole : `${whole} ${inParts}`.trim();
    const parts = {
      label: labelIn(row),
      floor: unit ? null : read('floor', readFloor),
      name: vacant || name === '' ? null : fitting(name, longest.name),
      email: read('email', readEmail),
      startsOn: read('startsOn', dates.date),
      leaseEndsOn: read('leaseEndsOn', (cell) =>
        /^(mtm|m2m|month to month)$/.test(fold(cell)) ? null : dates.date(cell, line),
      ),
      movesOutOn: read('movesOutOn', dates.date),
      rentCents: read('rent', readRent),
    };
    if (!isComplete(parts)) {
      for (const part of Object.values(parts)) if (part instanceof Unreadable) findings.report(line, part);
      return [];
    }
    const { movesOutOn, ...entry } = parts;
    if (movesOutOn !== null && movesOutOn < today) {
      findings.skip(line, 'left', { unit: entry.label });
      return [];
    }
    const known = unit instanceof Unreadable ? undefined : unit;
    return [
      { ...entry, line, known, floor: entry.floor ?? floorOf(entry.label), isFuture: status === 'future' },
    ];
  });
}
