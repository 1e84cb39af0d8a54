import { looksLikeAmount } from './amounts';
import { Unreadable } from './findings';
import { fold, quoted, type SheetRow } from './sheet';
import { isOtherType, type RowStatus, sectionOf, statusOf } from './statuses';
import type { Reading, Table } from './table';
import type { FindUnit, KnownUnit } from './units';

/** What the database knows that bears on a file. */
export interface Portfolio {
  units: KnownUnit[];
  otherBuildings: string[];
}

export interface DataRow extends SheetRow {
  unit: ReturnType<FindUnit>;
  status: RowStatus | undefined;
  /** Its status as the file words it, in its own cell or the title above it. */
  statusText: string;
  /** What it holds in columns such as Type. */
  types: string[];
}

const total =
  /^((grand|sub) ?)?(totals?|totaux|totales|sum|summe|gesamt)\b|\btotals?$|^\d+ (units|residents|rows)$/;
const bareTotal = /^(grand |sub ?|unit |resident |tenant )?totals?$/;
const rowType =
  /^((transaction|trans|txn|entry|tenant|resident|occupant|contact) )?(type|role|relationship)$/;

/** A title or note has text in one place alone, and no more like a label than "Floor 2" is. */
function isHeading(table: Table, row: SheetRow): boolean {
  const [only = '', ...others] = row.cells.filter((cell) => cell !== '');
  if (others.length > 0) return row.cells.every((cell) => fold(cell) === '');
  if (only === table.cell(row, 'unit')) return !/^((apt|unit) )?\S*\d\S*( \S)?$|^\S{1,3}$/.test(fold(only));
  return !looksLikeAmount(only) && only !== table.cell(row, 'name') && only !== table.cell(row, 'email');
}

/** Whether a row is the headings again, or one of their two rows, as on each page of a printed report. */
function repeatsHeadings({ header }: Table, { cells }: SheetRow): boolean {
  return cells.every(
    (cell, index) => cell === '' || ` ${fold(header.cells[index] ?? '')} `.includes(` ${fold(cell)} `),
  );
}

/** The rows that are about this building's units. Each of the others is listed as skipped, with its reason. */
export function dataRows(
  table: Table,
  findUnit: FindUnit,
  portfolio: Portfolio,
  reading: Reading,
): DataRow[] {
  const { findings, building } = reading;
  const buildings = [building.name, ...portfolio.otherBuildings]
    .map((name) => ({ name, words: ` ${fold(name)} ` }))
    .sort((a, b) => b.words.length - a.words.length);
  const buildingIn = (text: string): string | undefined => {
    const words = ` ${fold(text)} `;
    return buildings.find((each) => words.includes(each.words))?.name;
  };

  const written = new Set(table.body.map((row) => table.text(row, 'building')).filter(Boolean));
  const named = new Map([...written].map((text) => [text, buildingIn(text)]));
  const namesOurs = [...named.values()].includes(building.name);
  if (written.size > 1 && !namesOurs) {
    const values = { column: table.heading('building'), building: building.name };
    findings.report(table.header.line, new Unreadable('manyBuildings', values));
  }

  // A report on several buildings names each in a title above its units.
  let under = table.titles.map(({ cells }) => buildingIn(cells.join(' '))).findLast(Boolean) ?? building.name;
  let inSummary = false;
  const unitHeading = fold(table.cell(table.header, 'unit'));
  const typeColumns = table.headings.flatMap((heading, index) =>
    rowType.test(fold(heading)) ? [index] : [],
  );

  let unitAbove: DataRow['unit'];
  let section: Pick<DataRow, 'status' | 'statusText'> | undefined;
  const enterSection = ({ cells }: SheetRow): void => {
    const title = cells.filter(Boolean).join(' ');
    const { status } = sectionOf(title) ?? (buildingIn(title) ? {} : (section ?? {}));
    if (status !== section?.status) section = status && { status, statusText: quoted(title) };
  };
  table.titles.slice(-1).forEach(enterSection);

  /** Some systems write a unit as "Alder House - 4B". */
  function splitLabel(row: SheetRow): { row: SheetRow; prefix?: string } {
    const [, before = '', label = ''] = /^(.+) [-–:>] (.+)$/.exec(table.text(row, 'unit')) ?? [];
    const prefix = before && buildings.find(({ words }) => words === ` ${fold(before)} `)?.name;
    if (!prefix || findUnit(table.cell(row, 'unit'))) return { row };
    const cells = row.cells.map((cell, index) => (index === table.columns.get('unit') ? label : cell));
    return isHeading(table, row) ? { row } : { row: { ...row, cells }, prefix };
  }

  return table.body.map(splitLabel).flatMap(({ row, prefix }) => {
    const { line, cells } = row;
    const label = table.cell(row, 'unit');
    const unit = findUnit(label);
    const skip: (...reason: Parameters<typeof findings.skip>) => [] = (...reason) => {
      findings.skip(...reason);
      return [];
    };

    // A unit's subtotal may repeat its label, and would be charged on top of its parts.
    const addsUp = label === '' || (unit !== undefined && unit === unitAbove);
    if (addsUp && cells.some((cell) => bareTotal.test(fold(cell)))) return skip(line, 'total');
    unitAbove = unit ?? unitAbove;

    if (unit) inSummary = false;
    else {
      const first = fold(cells.find((cell) => cell !== '') ?? '');
      inSummary ||= /^summary\b/.test(first);
      if (repeatsHeadings(table, row)) return skip(line, 'title');
      if (inSummary || total.test(first) || total.test(fold(label))) return skip(line, 'total');
      if (isHeading(table, row)) {
        under = buildingIn(cells.join(' ')) ?? under;
        enterSection(row);
        return skip(line, 'title');
      }
      if (label !== '' && fold(label) === unitHeading) {
        findings.report(line, new Unreadable('secondTable', { other: table.header.line }));
        return [];
      }
    }
    const own = table.text(row, 'building');
    const place = prefix ?? named.get(own) ?? (own && namesOurs ? own : under);
    if (place !== building.name) return skip(line, 'elsewhere', { building: quoted(place) });
    const types = typeColumns.map((index) => quoted(cells[index] ?? ''));
    const type = types.find(isOtherType);
    if (type !== undefined) return skip(line, 'type', { type });
    // An unquoted 1,500.00 is two cells, and would be charged as 1.00.
    if (cells.findLastIndex((cell) => cell !== '') >= table.header.written) {
      findings.report(line, new Unreadable('spilled', { cell: quoted(cells.at(-1) ?? '') }));
      return [];
    }
    const statusText = quoted(table.cell(row, 'status'));
    const status = statusOf(table.cell(row, 'name')) === 'vacant' ? 'vacant' : statusOf(statusText);
    return [{ ...row, unit, status, statusText, types, ...(!status && statusText === '' && section) }];
  });
}
