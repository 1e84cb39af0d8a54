import { found } from '@resident/domain/core/refusal';
import type { RentCard } from '@resident/domain/features/rent/contract';
import type {
  Charge,
  ChargeDetail,
  ChargeFilter,
  Entry,
  OnlinePayment,
  Schedule,
} from '@resident/domain/features/rent/shapes';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import {
  actorCan,
  type Ask,
  type Scope,
  type Scoped,
  statement,
  variants,
} from '../../core/access/statement';
import type { Db } from '../../core/database/database';
import { unitLabelOf } from '../../core/database/names';
import { iso } from '../../core/database/sql';
import type { Services } from '../../core/services';
import type { Tables } from '../../schema/tables';
import { hasNextCharge } from './schedules';

type Charges<Row> = SelectQueryBuilder<Scoped & { c: Tables['charges'] }, 'actor' | 'c', Row>;
type Entries = SelectQueryBuilder<Scoped & { e: Tables['ledger_entries'] }, 'actor' | 'e', Entry>;

const inHousehold = sql<SqlBool>`c."tenancyId" = actor."tenancyId"`;
const inBuilding = sql<SqlBool>`${actorCan('rent.manage')} and c."buildingId" = actor."buildingId"`;
export const visibleCharge = sql<SqlBool>`(${inHousehold} or ${inBuilding})`;
export const unitOfCharge = unitLabelOf(sql`c."tenancyId"`);

const chargeFilters: Record<ChargeFilter, RawBuilder<SqlBool>> = {
  all: sql`true`,
  open: sql`c."openCents" > 0`,
  overpaid: sql`c."excessCents" > 0`,
};

const chargeColumns = [
  'c.id',
  'c.description',
  'c.period',
  'c.dueDate',
  'c.amountCents',
  'c.openCents',
  'c.currency',
  'c.status',
  'c.pending',
] as const;

function charges(eb: Scope): Charges<Charge> {
  return eb.selectFrom('charges as c').select(chargeColumns);
}

export function openChargesOf(db: Db, tenancyId: string): RawBuilder<Charge[]> {
  return jsonArrayFrom(
    db
      .selectFrom('charges as c')
      .select(chargeColumns)
      .where('c.tenancyId', '=', tenancyId)
      .where(chargeFilters.open)
      .orderBy('c.dueDate')
      .orderBy('c.openCents', 'desc')
      .limit(100),
  );
}

function entries(eb: Scope): Entries {
  return eb
    .selectFrom('ledger_entries as e')
    .select(['e.id', 'e.kind', 'e.method', 'e.amountCents', 'e.on', 'e.payerName', 'e.note', 'e.adjustsId']);
}

function onlineFor(tenancyId: string, takesPayments: Expression<boolean>): RawBuilder<OnlinePayment> {
  return sql`case when not ${takesPayments} then 'off'
    when exists (select from payment_holds where "tenancyId" = ${sql.ref(tenancyId)}) then 'held'
    else 'available' end`;
}

const nextAmount = sql<number>`(select "amountCents" from rent_amounts
  where "scheduleId" = s.id and "startsOn" <= s."nextDueDate" order by "startsOn" desc limit 1)`;

export function runningSchedules(tenancyId: string): RawBuilder<Schedule[]> {
  return sql`(select coalesce(json_agg(running), '[]') from (
    select s.id, s.description, s."nextDueDate", ${nextAmount} as "amountCents", (
      select coalesce(json_agg(json_build_object('startsOn', "startsOn", 'amountCents', "amountCents")
        order by "startsOn"), '[]')
      from rent_amounts where "scheduleId" = s.id and "startsOn" > s."nextDueDate") as changes
    from rent_schedules s where s."tenancyId" = ${sql.ref(tenancyId)} and ${hasNextCharge}
    order by s."nextDueDate", "amountCents" desc) running)`;
}

export const chargeList = variants((filter: ChargeFilter) =>
  statement({ dueDate: 'date', id: 'uuid', rows: 'int8' }, (eb, { dueDate, id, rows }) => {
    const listOf = (from: Charges<Charge>): RawBuilder<(Charge & { paidAt: string | null })[]> =>
      jsonArrayFrom(
        from
          .select((row) => iso(row.ref('c.paidAt')).as('paidAt'))
          .where(chargeFilters[filter])
          .where(sql<SqlBool>`(c."dueDate", c.id) < (${dueDate}, ${id})`)
          .orderBy('c.dueDate', 'desc')
          .orderBy('c.id', 'desc')
          .limit(rows),
      );
    // Two branches, because each has an index of its own.
    return eb
      .case()
      .when(actorCan('rent.manage'))
      .then(listOf(charges(eb).select(unitOfCharge.as('unitLabel')).where(inBuilding)))
      .else(listOf(charges(eb).where(inHousehold)))
      .end();
  }),
);

const trouble = sql<ChargeDetail['trouble']>`(
  select case when status in ('failed', 'mismatched') then status end
  from payment_attempts where "chargeId" = c.id order by "createdAt" desc limit 1)`;

export const chargeDetail = statement({ chargeId: 'uuid', takesPayments: 'boolean' }, (eb, slots) =>
  jsonObjectFrom(
    charges(eb)
      .select(['c.tenancyId', 'c.paidCents', 'c.excessCents', 'c.voidReason'])
      .select((row) => [
        iso(row.ref('c.paidAt')).as('paidAt'),
        unitOfCharge.as('unitLabel'),
        trouble.as('trouble'),
        onlineFor('c.tenancyId', slots.takesPayments).as('online'),
        jsonArrayFrom(
          entries(eb)
            .where(sql<SqlBool>`e."chargeId" = c.id`)
            .orderBy('e.number'),
        ).as('entries'),
      ])
      .where('c.id', '=', slots.chargeId)
      .where(visibleCharge),
  ),
);

export async function showCharge(
  { ask, services }: { ask: Ask; services: Services },
  chargeId: string,
): Promise<ChargeDetail> {
  return found(await ask(chargeDetail, { chargeId, takesPayments: Boolean(services.payments) }), 'chargeId');
}

function openCharges(eb: Scope): Charges<Charge> {
  return charges(eb).where(inHousehold).where(chargeFilters.open);
}

export const account = statement({ takesPayments: 'boolean' }, (eb, { takesPayments }) => {
  const total = (column: string): RawBuilder<number> =>
    sql`(select coalesce(sum(${sql.ref(column)}), 0) from charges c where ${inHousehold} and ${sql.ref(column)} > 0)`;
  return jsonBuildObject({
    open: jsonArrayFrom(
      openCharges(eb).orderBy('c.dueDate').orderBy('c.openCents', 'desc').limit(sql.lit(100)),
    ),
    openCents: total('c.openCents'),
    excessCents: total('c.excessCents'),
    schedules: runningSchedules('actor.tenancyId'),
    online: onlineFor('actor.tenancyId', takesPayments),
  });
});

export function rentCard(eb: Scope, takesPayments: Expression<boolean>): RawBuilder<RentCard> {
  return jsonBuildObject({
    charge: jsonObjectFrom(
      openCharges(eb)
        .orderBy(sql`c.pending in ('debit', 'late_debit') is true`)
        .orderBy('c.dueDate')
        .orderBy('c.openCents', 'desc')
        .limit(sql.lit(1)),
    ),
    openCount: sql<number>`(select count(*) from charges c where ${inHousehold} and ${chargeFilters.open})`,
    upcoming: sql<RentCard['upcoming']>`(select to_json(next) from (
      select s.description, s."nextDueDate" as "dueDate", ${nextAmount} as "amountCents" from rent_schedules s
      where s."tenancyId" = actor."tenancyId" and ${hasNextCharge}
      order by "dueDate", "amountCents" desc limit 1) next)`,
    online: onlineFor('actor.tenancyId', takesPayments),
  });
}

/** By charge. One stretch of the household's index holds them all, while the charges lie all over their table. */
const descriptions = sql`(select jsonb_object_agg(c.id, c.description) from charges c where ${inHousehold})`;

export const history = statement({ on: 'date', number: 'int8', rows: 'int8' }, (eb, { on, number, rows }) =>
  jsonArrayFrom(
    entries(eb)
      .select([
        'e.chargeId',
        sql<string>`${descriptions} ->> e."chargeId"::text`.as('description'),
        sql`json_build_array(e."on", e.number)`.as('cursor'),
      ])
      .whereRef('e.tenancyId', '=', 'actor.tenancyId')
      .where(sql<SqlBool>`(e."on", e.number) < (${on}, ${number})`)
      .orderBy('e.on', 'desc')
      .orderBy('e.number', 'desc')
      .limit(rows),
  ),
);
