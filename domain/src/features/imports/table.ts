import type { Translate } from '../../core/text';
import { columnsNamed, type Field, fieldsOf, isRentHeading, isUsualHeading } from './columns';
import type { ImportOptions } from './contract';
import { type Findings, Unreadable } from './findings';
import { type Cell, fold, mostRows, quoted, type Sheet, type SheetRow, textOf, tooManyRows } from './sheet';

/** Titles come before the headings, but not this many. */
export const mostTitleRows = 40;

/** One file being read for one building. */
export interface Reading {
  options: ImportOptions;
  findings: Findings;
  t: Translate;
  building: { name: string; currency: string; locale: string; timezone: string };
  today: string;
}

export class Table {
  readonly columns = new Map<Field, number>();
  /** The fields whose column a person chose, now or for an earlier file. */
  readonly chosen = new Set<Field>();
  readonly headings: string[];

  constructor(
    readonly titles: SheetRow[],
    readonly header: SheetRow,
    readonly body: SheetRow[],
  ) {
    const width = body.reduce((most, { cells }) => Math.max(most, cells.length), header.cells.length);
    const texts = Array.from({ length: width }, (_, index) => quoted(header.cells[index] ?? ''));
    const isOwn = (text: string): boolean => text !== '' && texts.indexOf(text) === texts.lastIndexOf(text);
    this.headings = texts.map((text, index) => (isOwn(text) ? text : `${text} (${index + 1})`.trim()));
  }

  cell({ cells }: SheetRow, field: Field): Cell {
    return cells[this.columns.get(field) ?? -1] ?? '';
  }

  text(row: SheetRow, field: Field): string {
    return textOf(this.cell(row, field));
  }

  heading(field: Field): string {
    return this.headings[this.columns.get(field) ?? -1] ?? '';
  }
}

function countUsual(cells: Cell[]): number {
  return new Set(cells.filter(isUsualHeading)).size;
}

/** The row that looks most like headings: by their usual names, or else the first of the widest. */
export function findHeader(rows: SheetRow[]): { index: number; known: number; score: number } {
  const candidates = rows.slice(0, mostTitleRows).map(({ cells }, index) => {
    const known = countUsual(cells);
    const width = cells.filter((cell) => fold(cell) !== '').length;
    return { index, known, score: (known > 1 ? known * 1000 : 0) + width };
  });
  const none = { index: 0, known: 0, score: 0 };
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best), none);
}

/** Printed reports break "Actual Rent" over two rows. Gives the two as one, if that is what they are. */
function joinHeadings(upper: SheetRow | undefined, lower: SheetRow | undefined): SheetRow | undefined {
  if (!upper || lower?.line !== upper.line + 1) return undefined;
  const isWords = ({ cells }: SheetRow): boolean =>
    cells.filter(fold).length > 1 && !cells.some((cell) => /\d/.test(textOf(cell)));
  if (!isWords(upper) || !isWords(lower)) return undefined;

  const parts = Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, index) =>
    [upper, lower].map(({ cells }) => textOf(cells[index] ?? '')).filter(Boolean),
  );
  const cells = parts.map((words) => words.join(' '));
  const mendsOne = parts.some((words) => words.length > 1 && isUsualHeading(words.join(' ')));
  const spoilsNone = [upper, lower].every((row) => countUsual(row.cells) <= countUsual(cells));
  return mendsOne && spoilsNone
    ? { line: upper.line, cells, written: Math.max(upper.written, lower.written) }
    : undefined;
}

function tableIn(rows: SheetRow[]): Table | undefined {
  const { index } = findHeader(rows);
  for (const top of [index, index - 1]) {
    const header = joinHeadings(rows[top], rows[top + 1]);
    if (header) return new Table(rows.slice(0, top), header, rows.slice(top + 2));
  }
  const header = rows[index];
  return header && new Table(rows.slice(0, index), header, rows.slice(index + 1));
}

function chooseSheet(sheets: Sheet[], { findings }: Reading): Sheet | undefined {
  const likely = sheets.filter(({ rows }) => findHeader(rows).known > 1);
  const candidates = likely.length > 0 ? likely : sheets;
  if (candidates.length === 1) return candidates[0];
  const answer = findings.ask('sheet', 1, 'sheet', {}, () =>
    candidates.map(({ name }) => ({ value: name, label: name })),
  );
  return candidates.find(({ name }) => name === answer);
}

function mapColumns(table: Table, remembered: ImportOptions['columns'], reading: Reading): void {
  const { options, findings, t } = reading;
  const { header, headings, columns } = table;
  const wanted: readonly Field[] = fieldsOf[options.kind];
  const indexOf = (column: string): number =>
    headings.includes(column)
      ? headings.indexOf(column)
      : headings.findIndex((heading) => fold(heading) === fold(column));
  const chosen = new Map(
    [...remembered.filter(({ column }) => headings.includes(column)), ...options.columns]
      .filter(({ field }) => wanted.includes(field))
      .map(({ field, column }) => [field, column]),
  );

  for (const [field, column] of chosen) {
    table.chosen.add(field);
    if (column === '') continue;
    if (indexOf(column) >= 0) columns.set(field, indexOf(column));
    else
      findings.report(header.line, new Unreadable('noSuchColumn', { column, headings: headings.join(', ') }));
  }
  for (const field of wanted.filter((each) => !chosen.has(each))) {
    const taken = [...columns.values()];
    const free = header.cells.map((cell, index) => (taken.includes(index) ? '' : cell));
    const [first, second] = columnsNamed(field, free);
    if (first === undefined) continue;
    if (second === undefined) columns.set(field, first);
    else {
      const values = {
        field: t(`imports.field.${field}`),
        first: headings[first] ?? '',
        second: headings[second] ?? '',
      };
      findings.report(header.line, new Unreadable('twoColumns', values));
    }
  }
  // Beside a rent column, "Type" is the unit's and not the charge's.
  const isUnitType =
    isRentHeading(table.heading('amount')) && /^(type|category)$/i.test(table.heading('description'));
  if (isUnitType && !chosen.has('description')) columns.delete('description');
}

/** Undefined while it is unclear which sheet is meant. */
export function findTable(
  sheets: Sheet[],
  remembered: ImportOptions['columns'],
  reading: Reading,
): Table | undefined {
  const table = tableIn(chooseSheet(sheets, reading)?.rows ?? []);
  if (!table) return undefined;
  if (table.body.length > mostRows) throw tooManyRows();

  for (const { line } of table.titles) reading.findings.skip(line, 'title');
  mapColumns(table, remembered, reading);
  return table;
}

/** Reports each need that no column meets. A need is met by any one of its fields. */
export function hasColumns(table: Table, { findings, t }: Reading, needs: [Field, ...Field[]][]): boolean {
  // A column that is tied or misnamed has been reported, and is not missing as well.
  if (findings.problems.length > 0) return false;
  for (const [field] of needs.filter((need) => !need.some((each) => table.columns.has(each)))) {
    const values = { field: t(`imports.field.${field}`), headings: table.headings.join(', ') };
    findings.report(
      table.header.line,
      new Unreadable(field === 'dueDate' ? 'noDueColumn' : 'noColumn', values),
    );
  }
  return findings.problems.length === 0;
}
