import { translator } from '../../core/text';
import { longestDescription } from '../rent/rules';
import { periodOf } from '../rent/schedule-rules';
import { amountReader, checkCurrency } from './amounts';
import { chargeColumns, paidRows } from './charge-columns';
import type { Field } from './columns';
import type { ChargeRow } from './contract';
import { dateReader } from './dates';
import { awaitingAnswer, Unreadable } from './findings';
import { describeHousehold, householdsNamed, payerOf } from './households';
import { type DataRow, dataRows, type Portfolio } from './records';
import { isBlank, quoted } from './sheet';
import { hasColumns, type Reading, type Table } from './table';
import { type KnownUnit, unitFinder } from './units';

export interface PlannedCharge extends ChargeRow {
  tenancyId: string;
}

type Charged = Pick<ChargeRow, 'description' | 'amountCents'>;

function tenancyFor(
  unit: KnownUnit,
  { line, dueDate, name }: { line: number; dueDate: string; name: string },
  reading: Reading,
): { tenancyId: string; turnover: boolean } | Unreadable {
  const { payer, candidates, turnover } = payerOf(unit.households, dueDate, name);
  if (candidates.length === 0) return new Unreadable('nobodyThere', { unit: unit.label });
  const tenancyId =
    payer?.id ??
    reading.findings.ask(`line:${line}`, line, 'payer', { unit: unit.label }, () =>
      candidates.map((each) => ({ value: each.id, label: describeHousehold(each, reading) })),
    );
  return tenancyId === null ? awaitingAnswer : { tenancyId, turnover };
}

/** The charges in a table, in its order. A row that gives none is skipped, asked about or a problem. */
export function readCharges(table: Table, portfolio: Portfolio, reading: Reading): PlannedCharge[] {
  const { options, findings, building } = reading;
  const needs: [Field][] = options.due ? [['unit'], ['amount']] : [['unit'], ['amount'], ['dueDate']];
  if (!hasColumns(table, reading, needs)) return [];

  const rows = dataRows(table, unitFinder(portfolio.units, building.locale), portfolio, reading);
  const columns = chargeColumns(table, rows, reading);
  for (const { index } of columns) checkCurrency(table, index, reading);
  const amounts = table.body.flatMap(({ cells }) => columns.map(({ index }) => cells[index] ?? ''));
  const readAmount = amountReader(amounts, reading);
  const isCharge = (row: DataRow): boolean => {
    const cents = readAmount(table.cell(row, 'amount'), row.line);
    return typeof cents === 'number' && cents > 0;
  };
  const paid = paidRows(table, rows, isCharge, reading);
  const dates = dateReader(table, reading);
  // A repeat is known by its description, so that must not depend on who imports.
  const rent = translator(building.locale)('imports.rent');

  function chargedIn(row: DataRow): Charged[] | Unreadable {
    const currency = table.text(row, 'currency');
    if (/^[a-z]{3}$/i.test(currency) && currency.toUpperCase() !== building.currency) {
      return new Unreadable('currency', { cell: currency, currency: building.currency });
    }
    const charged: Charged[] = [];
    for (const [position, column] of columns.entries()) {
      const cell = row.cells[column.index] ?? '';
      if (cell === '' && position === 0) continue;
      const amountCents = position > 0 && isBlank(cell) ? 0 : readAmount(cell, row.line);
      const description = (position === 0 && table.text(row, 'description')) || (column.description ?? rent);
      if (amountCents instanceof Unreadable) return amountCents;
      if (amountCents < 0) return new Unreadable('negative', { cell: quoted(cell) });
      if (description.length > longestDescription) {
        return new Unreadable('tooLong', { cell: quoted(description), limit: longestDescription });
      }
      if (amountCents > 0) charged.push({ description, amountCents });
    }
    return charged;
  }

  function plan(row: DataRow, lead: DataRow, unit: KnownUnit): PlannedCharge[] | Unreadable {
    const { line } = row;
    const charged = chargedIn(row);
    if (charged instanceof Unreadable) return charged;
    if (charged.length === 0) {
      const isLet = unit.households.some(({ movedOutOn }) => movedOutOn === null);
      if (isLet && table.cell(row, 'amount') === '') return new Unreadable('noAmount', { unit: unit.label });
      findings.skip(line, isLet ? 'nothingDue' : 'vacant', { unit: unit.label });
      return [];
    }

    const dueCell = table.cell(lead, 'dueDate');
    const dueDate = dueCell === '' ? (options.due ?? new Unreadable('noDue')) : dates.date(dueCell, line);
    if (dueDate instanceof Unreadable) return dueDate;
    const periodCell = table.cell(row, 'period') || table.cell(lead, 'period');
    const period = periodCell === '' ? periodOf(dueDate) : dates.period(periodCell, line);
    if (period instanceof Unreadable) return period;
    const payer = tenancyFor(unit, { line: lead.line, dueDate, name: table.text(lead, 'name') }, reading);
    if (payer instanceof Unreadable) return payer;

    const flag = row === lead ? (payer.turnover ? 'turnover' : null) : 'unitAbove';
    const { tenancyId } = payer;
    return charged.map((charge) => ({ line, unit: unit.label, ...charge, period, dueDate, flag, tenancyId }));
  }

  /** Someone who has left or has yet to come is charged only if they are known by name. */
  function isOwed(row: DataRow): boolean {
    const { status, unit } = row;
    if (status !== 'past' && status !== 'future') return status === undefined;
    const households = unit instanceof Unreadable ? undefined : unit?.households;
    return householdsNamed(households ?? [], table.text(row, 'name')).length > 0;
  }

  // Some reports give a unit's further charges, by kind, on the rows straight under it.
  const continues = (row: DataRow, above: DataRow | undefined): boolean =>
    above?.line === row.line - 1 &&
    table.cell(row, 'description') !== '' &&
    (['unit', 'name', 'dueDate'] as const).every((field) => table.cell(row, field) === '');

  let lead: DataRow | undefined;
  return rows.flatMap((row, index) => {
    lead = lead && continues(row, rows[index - 1]) ? lead : row;
    const label = table.cell(lead, 'unit');
    const unit =
      lead.unit ??
      new Unreadable(label === '' ? 'noUnit' : 'unknownUnit', {
        cell: quoted(label || row.cells.filter(Boolean).join(', ')),
        building: building.name,
      });
    const next = rows[index + 1];
    const onlyNamesUnit = next && continues(next, row) && table.cell(row, 'amount') === '';
    if (!isOwed(lead)) {
      if (lead.status === 'vacant') findings.skip(row.line, 'vacant', { unit: quoted(label) });
      else findings.skip(row.line, 'status', { status: lead.statusText });
      return [];
    }
    if (paid.has(row)) {
      findings.skip(row.line, 'paid');
      return [];
    }
    if (onlyNamesUnit && row === lead && columns.length === 1) return [];

    const planned = unit instanceof Unreadable ? unit : plan(row, lead, unit);
    if (!(planned instanceof Unreadable)) return planned;
    findings.report(row.line, planned);
    return [];
  });
}
