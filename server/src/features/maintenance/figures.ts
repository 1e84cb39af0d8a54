import type { RepairRecord } from '@resident/domain/features/console/contract';
import type { RequestSummary } from '@resident/domain/features/maintenance/contract';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Scope } from '../../core/access/statement';
import { onDays } from '../../core/database/listing';
import { filters, inBuilding, summaries } from './queries';
import { requestHasWords } from './queue';

const counted = ['open', 'urgent', 'unassigned', 'mine'] as const;

export const requestFigures = sql<Record<(typeof counted)[number], number>>`(
  select json_build_object(${sql.join(counted.map((name) => sql`${sql.lit(name)}, count(*) filter (where ${filters[name]})`))})
  from requests r where ${inBuilding} and ${filters.open})`;

/** The longest waiting first. */
export function urgentRequests(eb: Scope): RawBuilder<RequestSummary[]> {
  return jsonArrayFrom(
    summaries(eb).where(inBuilding).where(filters.urgent).orderBy('r.position').limit(sql.lit(3)),
  );
}

export function visitsOn(eb: Scope, date: Expression<string>): RawBuilder<RequestSummary[]> {
  return jsonArrayFrom(
    summaries(eb)
      .where(inBuilding)
      .where(filters.open)
      .where(onDays(sql`r."visitAt"`, { from: date, until: date }))
      .orderBy('r.visitAt'),
  );
}

/** The request with that number, then those of the unit with that label, then the rest in the queue's order. */
export function findRequests(eb: Scope, typed: string, most: number): RawBuilder<RequestSummary[]> {
  const first = (
    which: RawBuilder<SqlBool>,
    among: RawBuilder<unknown> = sql`requests`,
  ): RawBuilder<string[]> =>
    sql`array(select id from ${among} r where ${inBuilding} and ${which} order by position desc limit ${sql.lit(most)})`;
  // Reading years of descriptions is too slow for each keystroke. The queue's own search reads them all.
  const latest = sql`(select id, "buildingId", "unitId", number, location, description, position
    from requests r where ${inBuilding} order by position desc limit 1000)`;
  const number = /^\d{1,9}$/.test(typed) ? Number(typed) : null;
  const ofUnit = sql`(select ${first(sql`r."unitId" = named.id`)} from units named
    where named."buildingId" = actor."buildingId" and lower(named.label) = lower(${typed}))`;
  const best = sql<string[]>`(select ${first(sql`r.number = ${number}`)} || ids
    || case when cardinality(ids) < ${sql.lit(most)} then ${first(requestHasWords(typed), latest)} end
    from coalesce(${ofUnit}, '{}') ids)`;
  const ranked = sql<{ id: string; rank: number }>`(
    select id, min(rank) as rank from unnest(${best}) with ordinality found (id, rank) group by id)`;
  return jsonArrayFrom(
    summaries(eb)
      .innerJoin(ranked.as('best'), (join) => join.onRef('best.id', '=', 'r.id'))
      .orderBy('best.rank')
      .limit(sql.lit(most)),
  );
}

/** The rows that `repairRecord` sums up. */
export function repairsSince(from: string | Expression<string>): RawBuilder<unknown> {
  return sql`select r."resolvedAt", r."createdAt", r.rating from requests r
    where ${inBuilding} and ${filters.resolved} and ${onDays(sql`r."resolvedAt"`, { from })}`;
}

/** Of a table `repairs`, made with `repairsSince`. */
export function repairRecord(days: Parameters<typeof onDays>[1]): RawBuilder<RepairRecord> {
  const within: Expression<SqlBool> = onDays(sql`"resolvedAt"`, days);
  return sql`(select jsonb_build_object(
      'resolved', count(*),
      'medianHours', percentile_cont(0.5) within group (order by extract(epoch from "resolvedAt" - "createdAt") / 3600),
      'rating', round(avg(rating), 1),
      'ratings', count(rating))
    from repairs where ${within})`;
}
