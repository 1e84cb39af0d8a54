import { looksLikeAmount } from './amounts';
import { holdsCharges, isRentHeading, isUsualHeading } from './columns';
import type { DataRow } from './records';
import { fold } from './sheet';
import type { Reading, Table } from './table';

export interface ChargeColumn {
  index: number;
  /** What its charges are called, in a file with a column for each kind. */
  description?: string;
}

/** The amount column, then any others that hold charges. Numbers that might be are asked about, never dropped. */
export function chargeColumns(table: Table, rows: DataRow[], reading: Reading): ChargeColumn[] {
  const { findings, t } = reading;
  const heading = table.heading('amount');
  const main = table.columns.get('amount') ?? 0;
  const isKind = holdsCharges(heading) === 'yes';
  const perKind = isKind || isRentHeading(heading);
  const taken = [...table.columns.values()];

  const others = table.headings.flatMap((description, index) => {
    const verdict = holdsCharges(description);
    if (taken.includes(index) || verdict === 'no' || isUsualHeading(description)) return [];
    if (verdict === 'unclear' && !perKind) return [];
    const filled = rows
      .map(({ cells }) => cells[index] ?? '')
      .filter((cell) => !/^0*$/.test(fold(cell).replaceAll(' ', '')));
    if (!filled.some(looksLikeAmount)) return [];

    const isSure = verdict === 'yes' && perKind && !findings.isAnswered(`column:${description}`);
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
