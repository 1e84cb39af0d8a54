import type { DeskParcel, Parcel, ParcelFacts } from '@resident/domain/features/packages/contract';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { actorCan, type Scope, type Scoped } from '../../core/access/statement';
import { iso } from '../../core/database/sql';
import type { Tables } from '../../schema/tables';

/** A query of packages, as `p`. */
export type Parcels<Row> = SelectQueryBuilder<Scoped & { p: Tables['packages'] }, 'actor' | 'p', Row>;

export const worksAtDesk = actorCan('packages.work');
export const inBuilding = sql<SqlBool>`${worksAtDesk} and p."buildingId" = actor."buildingId"`;
export const inHousehold = sql<SqlBool>`p."tenancyId" = actor."tenancyId"`;

// Waiting packages sort above this position and the rest below it, so the lists' indexes serve filters too.
export const waiting = sql<SqlBool>`p.position > 1000000000000`;

/** Read from the tenancy, so that a move-out which is taken back takes its flags with it. */
export function flagOf(staleSince: Expression<Date>): RawBuilder<DeskParcel['flag']> {
  return sql`case
    when p.status <> 'waiting' then null
    when p."tenancyId" not in (
      select id from tenancies where "buildingId" = actor."buildingId" and "movedOutOn" is null) then 'movedOut'
    when p."arrivedAt" <= ${staleSince} then 'stale' end`;
}

/** Members, and those invited by name. */
export function namesIn(tenancyId: Expression<string>): RawBuilder<string[]> {
  return sql`array(
    select coalesce(who.name, m."inviteName") from memberships m left join users who on who.id = m."userId"
    where m."tenancyId" = ${tenancyId} and m.status <> 'ended' and coalesce(who.name, m."inviteName") <> ''
    order by m."createdAt")`;
}

const unitLabel = sql<string>`(
  select (select label from units where id = t."unitId") from tenancies t where t.id = p."tenancyId")`;

const allParcels = sql<Tables['packages']>`packages`;

/** Set apart, or the planner would also walk the building's whole history to check whose they are. */
export function parcelsWithIds(ids: Expression<unknown>): typeof allParcels {
  return sql`(select * from packages where id = any(array(${ids})) offset 0)`;
}

function facts(eb: Scope, among = allParcels): Parcels<ParcelFacts> {
  return (eb.selectFrom(among.as('p')) as unknown as Parcels<object>)
    .select(['p.id', 'p.carrier', 'p.trackingRef', 'p.location', 'p.addressee', 'p.photoKey', 'p.status'])
    .select(['p.releasedTo', 'p.reason'])
    .select((row) => [
      iso(row.ref('p.arrivedAt')).as('arrivedAt'),
      iso(row.ref('p.collectedAt')).as('collectedAt'),
      iso(row.ref('p.returnedAt')).as('returnedAt'),
    ]);
}

/** The only query that puts a pickup code in an answer, and it finds nothing outside the actor's household. */
export function householdParcels(eb: Scope): Parcels<Parcel> {
  return facts(eb).select('p.pickupCode').where(inHousehold);
}

export function deskParcels(
  eb: Scope,
  staleSince: Expression<Date>,
  among = allParcels,
): Parcels<DeskParcel> {
  return facts(eb, among)
    .select((row) => [
      'p.tenancyId',
      unitLabel.as('unitLabel'),
      namesIn(row.ref('p.tenancyId')).as('names'),
      flagOf(staleSince).as('flag'),
    ])
    .where(inBuilding);
}
