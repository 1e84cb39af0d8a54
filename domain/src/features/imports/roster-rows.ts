import { email as emailField } from '../../core/fields';
import { amountReader, checkCurrency } from './amounts';
import { columnsNamed, type Field, personFields } from './columns';
import { dateReader } from './dates';
import { Unreadable } from './findings';
import { type DataRow, dataRows, type Portfolio } from './records';
import { type Cell, fold, isBlank, quoted } from './sheet';
import { isDoubtfulPerson, isResiding } from './statuses';
import { hasColumns, type Reading, Table } from './table';
import { bareLabel, floorOf, type KnownUnit, unitFinder } from './units';

const longest = { label: 20, name: 80 };
const partOfBuilding = /^(block|bldg|wing|tower|stair|staircase|entrance|bloque|torre|escalera|portal)$/;
const floors = { lowest: -20, highest: 200 };

/** One row of a roster: a person in a unit, or with neither name nor email, the unit alone. */
export interface Entry {
  line: number;
  known: KnownUnit | undefined;
  label: string;
  floor: number;
  /** What the row says of where the unit is: its floor, block and so on. Blank where it does not say. */
  place: string[];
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
  ).data ?? new Unreadable(/@.*@/.test(String(cell)) ? 'emails' : 'email', { cell: quoted(cell) });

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

function fitting(text: string, limit: number): string | Unreadable {
  return text.length > limit ? new Unreadable('tooLong', { cell: quoted(text), limit }) : text;
}

function personIn(table: Table, row: DataRow): Record<'name' | 'email', string | Unreadable | null> {
  const [whole, first, last, email] = personFields.map((field) =>
    isBlank(table.cell(row, field)) ? '' : table.text(row, field),
  );
  const inParts = [table.columns.has('firstName') ? first : whole, last].join(' ').trim();
  const name = inParts || whole;
  return {
    name: name ? fitting(name, longest.name) : null,
    email: email ? readEmail(email, row.line) : null,
  };
}

/** The table as each further person sees it, where a row has "Tenant 2" and "Email 2". */
function roommateColumns({ header, columns }: Table): Table[] {
  const taken = [...columns.values()];
  return ['2', '3', '4', '5', '6'].flatMap((number) => {
    const theirs = header.cells
      .map(String)
      .map((text, index) =>
        text.includes(number) && !taken.includes(index) ? text.replace(number, '') : '',
      );
    const table = new Table([], header, []);
    for (const field of personFields) {
      const [index] = columnsNamed(field, theirs);
      if (index !== undefined) table.columns.set(field, index);
    }
    // "Email 2" alone is one person's second address.
    return table.columns.has('name') || table.columns.has('lastName') ? [table] : [];
  });
}

function listUnused(table: Table, used: number[], { findings, options }: Reading): void {
  const { header, headings } = table;
  const unused = headings.filter((_, index) => header.cells[index] && !used.includes(index));
  if (options.due === null && table.columns.has('rent'))
    findings.skip(header.line, 'rentUnused', { column: table.heading('rent') });
  if (unused.length > 0) findings.skip(header.line, 'columns', { headings: unused.join(', ') });
}

/**
 * The words for which a row is left out, if it is. An invite opens a household's ledger, so a status or type that
 * may not be a resident's is asked about.
 */
function leftOutAs(
  { line, status, statusText, types }: DataRow,
  { findings, t }: Reading,
): string | undefined {
  if (status === 'past' || status === 'inactive') return statusText;
  const doubt = status === undefined && !isResiding(statusText) ? statusText : types.find(isDoubtfulPerson);
  if (doubt === undefined) return undefined;
  const answer = findings.ask(`status:${fold(doubt)}`, line, 'status', { status: doubt }, () => [
    { value: 'add', label: t('imports.choice.residents') },
    { value: 'skip', label: t('imports.choice.skip') },
  ]);
  return answer === 'skip' ? doubt : undefined;
}

/** A schedule is monthly, so it must not take a week's or a quarter's rent for a month's. */
function checkMonthly(table: Table, rows: DataRow[], { findings }: Reading): void {
  const index = table.headings.findIndex((heading) => /\b(cycle|frequency)$/.test(fold(heading)));
  for (const { line, cells } of rows) {
    const cell = cells[index] ?? '';
    if (!isBlank(cell) && !/^(per |calendar |every )*(month(ly)?|m|pcm|mensual)$/.test(fold(cell)))
      findings.report(line, new Unreadable('notMonthly', { cell: quoted(cell) }));
  }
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
  const rentColumn = table.columns.get('rent');
  if (options.due !== null && rentColumn !== undefined) {
    checkCurrency(table, rentColumn, reading);
    checkMonthly(table, rows, reading);
  }
  const roommates = roommateColumns(table);
  const usedColumns = [table, ...roommates].flatMap(({ columns }) => [...columns.values()]);
  listUnused(table, usedColumns, reading);

  const placeColumns = table.headings.flatMap((heading, index) =>
    [table.heading('floor'), table.heading('building')].includes(heading) ||
    partOfBuilding.test(fold(heading))
      ? [index]
      : [],
  );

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
    const leftOut = leftOutAs(row, reading);
    if (leftOut !== undefined) {
      findings.skip(line, 'status', { status: leftOut });
      return [];
    }
    // A rent roll gives a unit's further charges on rows of their own.
    if (!usedColumns.some((index) => row.cells[index])) {
      findings.skip(line, 'nobody');
      return [];
    }
    const read = <Value>(field: Field, reader: Read<Value>): Value | Unreadable | null => {
      const cell = table.cell(row, field);
      return isBlank(cell) || (vacant && field !== 'floor') ? null : reader(cell, line);
    };
    const others = (vacant ? [] : roommates)
      .map((each) => personIn(each, row))
      .filter(({ name, email }) => name ?? email);
    const parts = {
      label: labelIn(row),
      floor: unit ? null : read('floor', readFloor),
      ...(vacant ? { name: null, email: null } : personIn(table, row)),
      startsOn: read('startsOn', dates.date),
      leaseEndsOn: read('leaseEndsOn', (cell) =>
        /^(mtm|m2m|month to month|at will)$/.test(fold(cell)) ? null : dates.date(cell, line),
      ),
      movesOutOn: read('movesOutOn', dates.date),
      rentCents: read('rent', readRent),
    };
    if (!isComplete(parts) || !others.every(isComplete)) {
      for (const part of [parts, ...others].flatMap(Object.values<unknown>))
        if (part instanceof Unreadable) findings.report(line, part);
      return [];
    }
    const { movesOutOn, ...entry } = parts;
    if (movesOutOn !== null && movesOutOn < today) {
      findings.skip(line, 'left', { unit: entry.label });
      return [];
    }
    const known = unit instanceof Unreadable ? undefined : unit;
    // It ends a household's access, so it is never scheduled unseen.
    if (movesOutOn !== null && !known?.households.some(({ lastDay }) => lastDay === movesOutOn))
      findings.skip(line, 'moveOut', { unit: entry.label });
    const floor = entry.floor ?? floorOf(entry.label);
    const place = placeColumns.map((index) => fold(row.cells[index] ?? ''));
    const first = { ...entry, line, known, floor, place, isFuture: status === 'future' };
    return [first, ...others.map((person) => ({ ...first, ...person }))];
  });
}
