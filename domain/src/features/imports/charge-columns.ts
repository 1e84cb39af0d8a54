import { looksLikeAmount } from './amounts';
import { holdsCharges, isPaidHeading, isRentHeading, isTotalHeading, isUsualHeading } from './columns';
import { type Asked, Unreadable } from './findings';
import type { DataRow } from './records';
import { type Cell, fold, isBlank, quoted } from './sheet';
import { readsAsReceipt } from './statuses';
import type { Reading, Table } from './table';

export interface ChargeColumn {
  index: number;
  /** What its charges are called, in a file with a column for each kind. */
  description?: string;
}

function isNothing(cell: Cell = ''): boolean {
  return isBlank(cell) || /^(0*|no?|false|unpaid)$/.test(fold(cell).replaceAll(' ', ''));
}

/** Beside "Rent", an "Amount due" may hold arrears, and beside "Water" a "Total" is no rent. A person chooses. */
function reportRival(table: Table, rows: DataRow[], { findings, t }: Reading): void {
  const heading = table.heading('amount');
  if (table.chosen.has('amount') || table.columns.has('description') || isRentHeading(heading)) return;
  const rival = table.headings.find(
    (other, index) =>
      (isRentHeading(other) || (isTotalHeading(heading) && holdsCharges(other) === 'yes')) &&
      rows.some((row) => !isNothing(row.cells[index]) && row.cells[index] !== table.cell(row, 'amount')),
  );
  if (rival === undefined) return;
  const values = { field: t('imports.field.amount'), first: rival, second: heading };
  findings.report(table.header.line, new Unreadable('twoColumns', values));
}

function paidChoices(t: Reading['t']): Asked['choices'] {
  return [
    { value: 'skip', label: t('imports.choice.skip') },
    { value: 'charge', label: t('imports.choice.inFull') },
  ];
}

function shownAsPaid(table: Table, rows: DataRow[], { findings, t }: Reading): DataRow[] {
  const index = table.headings.findIndex(
    (heading, position) => isPaidHeading(heading) && position !== table.columns.get('amount'),
  );
  const paid = rows.filter(({ cells, status }) => status === undefined && !isNothing(cells[index]));
  const answer =
    paid[0] &&
    findings.ask('paid', paid[0].line, 'paid', { column: table.headings[index] ?? '' }, () => paidChoices(t));
  return answer === 'skip' ? paid : [];
}

function describedAsPaid(
  table: Table,
  rows: DataRow[],
  isCharge: (row: DataRow) => boolean,
  { findings, t }: Reading,
): DataRow[] {
  const receipts = rows.filter(
    (row) => !row.status && readsAsReceipt(table.text(row, 'description')) && isCharge(row),
  );
  if (!receipts[0]) return [];
  const cell = quoted(table.cell(receipts[0], 'description'));
  const answer = findings.ask('receipts', receipts[0].line, 'receipts', { cell }, () => paidChoices(t));
  return answer === 'charge' ? [] : receipts;
}

/** Payments are not imported, so whether to charge a row that shows one is asked. Gives the rows to leave out. */
export function paidRows(
  table: Table,
  rows: DataRow[],
  isCharge: (row: DataRow) => boolean,
  reading: Reading,
): Set<DataRow> {
  return new Set([...shownAsPaid(table, rows, reading), ...describedAsPaid(table, rows, isCharge, reading)]);
}

/** The amount column, then any others that hold charges. Numbers that might be are asked about, never dropped. */
export function chargeColumns(table: Table, rows: DataRow[], reading: Reading): ChargeColumn[] {
  const { findings, t } = reading;
  const heading = table.heading('amount');
  const main = table.columns.get('amount') ?? 0;
  const isKind = holdsCharges(heading) === 'yes';
  const perKind = isKind || isRentHeading(heading);
  const taken = [...table.columns.values()];
  const total = table.headings.findIndex(isTotalHeading);
  reportRival(table, rows, reading);

  const others = table.headings.flatMap((description, index) => {
    const verdict = holdsCharges(description);
    const hasOtherUse = isUsualHeading(description) && !(isKind && isRentHeading(description));
    if (taken.includes(index) || verdict === 'no' || hasOtherUse) return [];
    if (verdict === 'unclear' && !perKind) return [];
    const filled = rows.filter(({ cells }) => !isNothing(cells[index]));
    if (!filled.some(({ cells }) => looksLikeAmount(cells[index] ?? ''))) return [];

    // "Parking" that the row's total leaves out is the number of a space.
    const isInTotal = filled.every(({ cells }) => !cells[total] || cells[total] !== cells[main]);
    const isSure = verdict === 'yes' && perKind && isInTotal && !findings.isAnswered(`column:${description}`);
    const answer = isSure
      ? 'charge'
      : findings.ask(`column:${description}`, table.header.line, 'column', { column: description }, () => [
          { value: 'charge', label: t('imports.choice.charge') },
          { value: 'ignore', label: t('imports.choice.ignore') },
        ]);
    return answer === 'charge' ? [{ index, description }] : [];
  });
  return [{ index: main, ...(isKind && { description: heading }) }, ...others];
}
