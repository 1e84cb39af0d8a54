import { dateIn } from '@resident/domain/core/calendar';
import { plainMoney } from '@resident/domain/core/money';
import type { Translate } from '@resident/domain/core/text';
import {
  debtorOptions,
  type DebtorOptions,
  type exportKinds,
} from '@resident/domain/features/rent/books-contract';
import type { rentMessages } from '@resident/domain/features/rent/messages';
import { ages } from '@resident/domain/features/rent/rules';
import { lineName } from '@resident/domain/features/rent/describe';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/actor';
import { allOf, type Cell, csvFile, whole } from '../../core/csv';
import type { Db } from '../../core/database/database';
import type { FileAnswer } from '../../core/http/handler';
import { arrears, households, ledgerLines, requireTenancy } from './reports';

interface Exporting {
  db: Db;
  actor: Actor;
  now: Date;
  t: Translate;
}
type Column = keyof (typeof rentMessages)['column'];
/** A number is an amount in cents. */
interface Sheet {
  columns: Column[];
  rows: (string | number | null)[][];
}

async function download(
  { db, actor, t }: Exporting,
  title: string,
  { columns, rows }: Sheet,
): Promise<FileAnswer> {
  const { name, currency } = await db
    .selectFrom('buildings')
    .select(['name', 'currency'])
    .where('id', '=', actor.buildingId)
    .executeTakeFirstOrThrow();
  const cellOf = (value: string | number | null): Cell =>
    typeof value === 'number' ? { figure: plainMoney(value, currency) } : value;
  return csvFile(
    `${name} ${title}.csv`,
    [...columns, 'currency' as const].map((column) => t(`rent.column.${column}`)),
    rows.map((row) => [...row.map(cellOf), currency]),
  );
}

async function charges({ db, actor, t }: Exporting, period: string): Promise<Sheet> {
  const rows = await households(db, actor.buildingId)
    .innerJoin('charges as c', 'c.tenancyId', 't.id')
    .select([
      'c.description',
      'c.dueDate',
      'c.status',
      'c.amountCents',
      'c.creditedCents',
      'c.paidCents',
      'c.openCents',
    ])
    .where('c.buildingId', '=', actor.buildingId)
    .where('c.period', '=', period)
    .orderBy('u.floor')
    .orderBy('u.sortLabel')
    .orderBy('c.dueDate')
    .execute();
  return {
    columns: [
      'unit',
      'household',
      'description',
      'period',
      'dueDate',
      'status',
      'amount',
      'credited',
      'paid',
      'open',
    ],
    rows: rows.map((row) => [
      ...[
        row.unitLabel,
        row.names.join(', '),
        row.description,
        period,
        row.dueDate,
        t(`rent.status.${row.status}`),
      ],
      ...[row.amountCents, row.creditedCents, row.paidCents, row.openCents],
    ]),
  };
}

/** Money that came in or went back during the month. Credits move none, and are left out. */
async function payments({ db, actor, t }: Exporting, period: string): Promise<Sheet> {
  const first = sql<string>`${`${period}-01`}::date`;
  const rows = await households(db, actor.buildingId)
    .innerJoin('ledger_entries as e', 'e.tenancyId', 't.id')
    .innerJoin('charges as c', 'c.id', 'e.chargeId')
    .select([
      'e.on',
      'e.number',
      'e.kind',
      'e.method',
      'e.payerName',
      'e.note',
      'e.amountCents',
      'c.description',
    ])
    .where('e.buildingId', '=', actor.buildingId)
    .where('e.on', '>=', first)
    .where('e.on', '<', sql<string>`(${first} + interval '1 month')::date`)
    .where('e.method', 'is not', null)
    .orderBy('e.on')
    .orderBy('e.number')
    .execute();
  return {
    columns: ['date', 'number', 'unit', 'description', 'entry', 'payer', 'note', 'amount'],
    rows: rows.map((row) => [
      ...[row.on, String(row.number), row.unitLabel, row.description, lineName(row, t)],
      ...[row.payerName, row.note, row.amountCents],
    ]),
  };
}

async function debts(
  { db, actor }: Exporting,
  today: string,
  options = debtorOptions.parse({}),
): Promise<Sheet> {
  const rows = allOf(await arrears(db, { ...actor, today }, { ...options, ...whole }));
  return {
    columns: ['unit', 'household', 'since', ...ages, 'late'],
    rows: rows.map(({ unitLabel, names, since, byAge, lateCents }) => [
      ...[unitLabel, names.join(', '), since],
      ...ages.map((age) => byAge[age]),
      lateCents,
    ]),
  };
}

export async function exportBooks(
  call: Exporting,
  { kind, period }: { kind: (typeof exportKinds)[number]; period: string },
): Promise<FileAnswer> {
  const when = kind === 'arrears' ? dateIn(call.actor.timezone, call.now) : period;
  const sheet = await { charges, payments, arrears: debts }[kind](call, when);
  return download(call, `${call.t(`rent.exports.${kind}`)} ${when}`, sheet);
}

export async function exportArrears(call: Exporting, options: DebtorOptions): Promise<FileAnswer> {
  const today = dateIn(call.actor.timezone, call.now);
  return download(call, `${call.t('rent.exports.arrears')} ${today}`, await debts(call, today, options));
}

export async function exportLedger(call: Exporting, tenancyId: string): Promise<FileAnswer> {
  const { db, actor, t } = call;
  const { unitLabel } = await requireTenancy(db, actor, tenancyId);
  const lines = (await ledgerLines(db, tenancyId)).reverse();
  return download(call, `${unitLabel} ${t('rent.ledger.title')}`, {
    columns: ['date', 'description', 'entry', 'payer', 'note', 'amount', 'balance'],
    rows: lines.map((line) => [
      ...[line.on, line.description, lineName(line, t), line.payerName, line.note],
      ...[line.changeCents, line.balanceCents],
    ]),
  });
}
