import { addDays } from '@resident/domain/core/calendar';
import type { Page, PageQuery } from '@resident/domain/core/page';
import { found } from '@resident/domain/core/refusal';
import type {
  Collection,
  Debtor,
  DebtorOptions,
  Household,
  LedgerLine,
} from '@resident/domain/features/rent/books-contract';
import { ageLimits, ages } from '@resident/domain/features/rent/rules';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from '../../core/database/database';
import { hasWords, inOrder, numeric, type Order } from '../../core/database/listing';
import { toPage } from '../../core/database/paging';
import { anyOf } from '../../core/database/sql';
import type { Tables } from '../../schema/tables';

type Households<Row> = SelectQueryBuilder<
  Tables & { t: Tables['tenancies']; u: Tables['units'] },
  't' | 'u',
  Row
>;

/** A value, or in a statement, an expression for it. */
type Given = string | Expression<string>;

/** The people of the tenancy `t`. Once their accounts are gone, it is known by who paid. */
export const namesOfTenancy = sql<string[]>`coalesce(
  (select array_agg(coalesce(p.name, m."inviteName") order by m."createdAt", m.id)
    from memberships m left join users p on p.id = m."userId"
    where m."tenancyId" = t.id and m.status <> 'ended' and coalesce(p.name, m."inviteName") <> ''),
  (select array_agg(distinct "payerName") from ledger_entries where "tenancyId" = t.id and "payerName" is not null),
  '{}')`;

export const balanceOfTenancy = sql<number>`(
  (select coalesce(sum("openCents"), 0) from charges where "tenancyId" = t.id and "openCents" > 0) -
  (select coalesce(sum("excessCents"), 0) from charges where "tenancyId" = t.id and "excessCents" > 0))::bigint`;

export function households(db: Db, buildingId: string): Households<Household> {
  return db
    .selectFrom('tenancies as t')
    .innerJoin('units as u', 'u.id', 't.unitId')
    .select(['t.id', 'u.label as unitLabel', namesOfTenancy.as('names')])
    .select(sql<boolean>`t."movedOutOn" is not null`.as('movedOut'))
    .where('u.buildingId', '=', buildingId)
    .whereRef('t.buildingId', '=', 'u.buildingId');
}

/** A tenancy of the building, whether or not it has ended. */
export async function requireTenancy(
  db: Db,
  { buildingId }: { buildingId: string },
  tenancyId: string,
): Promise<Household> {
  return found(
    await households(db, buildingId).where('t.id', '=', tenancyId).executeTakeFirst(),
    'tenancyId',
  );
}

/** A tenancy's ledger, newest first, from the line before `before`. A void cancels its charge on that one's date. */
export async function ledgerLines(
  db: Db,
  tenancyId: string,
  { before = Number.MAX_SAFE_INTEGER, rows = null }: { before?: number; rows?: number | null } = {},
): Promise<(LedgerLine & { cursor: number })[]> {
  const { rows: lines } = await sql<LedgerLine & { cursor: number }>`
    with own as (select * from charges where "tenancyId" = ${tenancyId}), lines as (
      select id::text, id as "chargeId", "dueDate" as "on", 0::bigint as rank, 'charge' as kind, description,
        null as method, null as "payerName", null as note, "amountCents" as "changeCents" from own
      union all
      select id || '-void', id, "dueDate", 1, 'void', description, null, null, "voidReason",
        "creditedCents" - "amountCents" from own where status = 'void'
      union all
      select e.id::text, e."chargeId", e."on", e.number, e.kind, own.description, e.method, e."payerName", e.note,
        -e."amountCents" from ledger_entries e join own on own.id = e."chargeId" where e."tenancyId" = ${tenancyId}
    )
    select * from (
      select id, "chargeId", "on", kind, description, method, "payerName", note, "changeCents",
        (sum("changeCents") over earlier)::bigint as "balanceCents", row_number() over earlier as cursor
      from lines window earlier as (order by "on", rank, id)
    ) running where cursor < ${before} order by cursor desc limit ${rows}`.execute(db);
  return lines;
}

/** Late charges, as `c`. An open page excuses nothing; a debit that began on time does. */
function late(buildingId: Given, today: Given): RawBuilder<SqlBool> {
  return sql`c."buildingId" = ${buildingId} and c."openCents" > 0 and c."dueDate" < ${today}
    and c.pending is distinct from 'debit'`;
}

function sumByAge(today: Given): RawBuilder<Debtor['byAge']> {
  const sums = ages.map((age, index) => {
    const [least, most] = [ageLimits[index - 1] ?? 0, ageLimits[index]];
    const days = sql`${today}::date - c."dueDate"`;
    const within = most === undefined ? sql`true` : sql`${days} <= ${sql.lit(most)}`;
    return sql`${sql.lit(age)}, coalesce(sum(c."openCents") filter (where ${days} > ${sql.lit(least)} and ${within}), 0)`;
  });
  return sql`json_build_object(${sql.join(sums)})`;
}

const debtorOrders: Record<DebtorOptions['sort'], Order> = {
  oldest: { by: [sql`to_char(since, 'YYYYMMDD')`, sql`t.id`] },
  amount: { by: [numeric(sql`"lateCents"`), sql`t.id`], descending: true },
  unit: { by: [numeric(sql`u.floor`), sql`u."sortLabel"`, sql`t.id`] },
};

/** Households that are late. */
export async function arrears(
  db: Db,
  { buildingId, today }: { buildingId: string; today: string },
  { age, sort, search, ...paging }: PageQuery & DebtorOptions,
): Promise<Page<Debtor>> {
  const debts = sql<Pick<Debtor, 'since' | 'lateCents' | 'byAge'> & { tenancyId: string }>`(
    select c."tenancyId", min(c."dueDate") as since, sum(c."openCents")::bigint as "lateCents", ${sumByAge(today)} as "byAge"
    from charges c where ${late(buildingId, today)} group by c."tenancyId")`;
  const debtors = households(db, buildingId)
    .innerJoin(debts.as('debt'), (join) => join.onRef('debt.tenancyId', '=', 't.id'))
    .select(['debt.since', 'debt.lateCents', 'debt.byAge'])
    .where('debt.since', '<', addDays(today, -(ageLimits[ages.indexOf(age) - 1] ?? 0)))
    .where(hasWords(search, sql`u.label`, sql`array_to_string(${namesOfTenancy}, ' ')`));
  return toPage(await inOrder(debtors, debtorOrders[sort], paging).execute(), paging.limit);
}

const charged = sql<number>`coalesce(sum("amountCents" - "creditedCents"), 0)::bigint`;
const collected = sql<number>`coalesce(sum("paidCents" - "excessCents"), 0)::bigint`;

/** A period with no charges is left out. */
export function collectedByPeriod(
  db: Db,
  buildingId: string,
  periods: string[],
): Promise<{ period: string; chargedCents: number; collectedCents: number }[]> {
  return db
    .selectFrom('charges')
    .select(['period', charged.as('chargedCents'), collected.as('collectedCents')])
    .where('buildingId', '=', buildingId)
    .where('period', '=', anyOf(periods))
    .where('status', '<>', 'void')
    .groupBy('period')
    .execute();
}

/** How much of a period's charges has come in, and what is late today. It is one value, to ride in any select. */
export function collectionOf(buildingId: Given, period: Given, today: Given): RawBuilder<Collection> {
  return sql`(select to_json(figures) from (
    select *, (select count(*) from charges where "buildingId" = ${buildingId} and "excessCents" > 0) as "overpaidCharges"
    from (
      select ${charged} as "chargedCents",
        ${collected} as "collectedCents",
        coalesce(sum("openCents") filter (where pending in ('debit', 'late_debit')), 0) as "debitingCents",
        coalesce(sum("openCents") filter (where pending is null or pending = 'page'), 0) as "unpaidCents"
      from charges where "buildingId" = ${buildingId} and period = ${period} and status <> 'void'
    ) month, (
      select ${sumByAge(today)} as "lateByAge", count(*) as "lateCharges" from charges c where ${late(buildingId, today)}
    ) debt) figures)`;
}
