import type { Reach } from '@resident/domain/features/updates/contract';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import { holdersOf } from '@resident/domain/core/roles';
import { statement } from '../../core/access/statement';

/**
 * Whether the tenancy `t` is its unit's present one. It is `phaseOf`'s `current`, for a whole building at once,
 * except that a household is gone when its last day is over, even if the job that moves it out is late.
 */
export function livesThere(now: Expression<Date> | Date): RawBuilder<SqlBool> {
  const today = sql`(${now}::timestamptz at time zone (select timezone from buildings where id = t."buildingId"))::date`;
  return sql`t."movedOutOn" is null and t."startsOn" <= ${today} and (t."lastDay" is null or t."lastDay" >= ${today})
    and not exists (
      select from tenancies earlier
      where earlier."unitId" = t."unitId" and earlier."movedOutOn" is null and earlier."startsOn" < t."startsOn"
        and (earlier."lastDay" is null or earlier."lastDay" >= ${today}))`;
}

/** Whether the membership `m` may post in its building. */
export const mayPost = sql<SqlBool>`m.status = 'active' and m.role in (${sql.join(holdersOf('posts.write').map((role) => sql.lit(role)))})`;

/** The buildings in which a person may post. */
export function buildingsOf(userId: Expression<string> | string): RawBuilder<string> {
  return sql`(select m."buildingId" from memberships m where m."userId" = ${userId} and ${mayPost})`;
}

export const reach = statement({ now: 'timestamptz' }, (eb, { now }): RawBuilder<Reach> =>
  jsonBuildObject({
    floors: jsonArrayFrom(
      eb
        .selectFrom('units as u')
        .leftJoin('tenancies as t', (join) => join.onRef('t.unitId', '=', 'u.id').on(livesThere(now)))
        .select(['u.floor', sql<number>`count(t.id)`.as('homes')])
        .whereRef('u.buildingId', '=', 'actor.buildingId')
        .groupBy('u.floor')
        .orderBy('u.floor'),
    ),
    otherBuildings: jsonArrayFrom(
      eb
        .selectFrom('memberships as m')
        .innerJoin('buildings as b', 'b.id', 'm.buildingId')
        .select(['b.id', 'b.name'])
        .select(
          sql<number>`(select count(*) from tenancies t where t."buildingId" = b.id and ${livesThere(now)})`.as(
            'homes',
          ),
        )
        .whereRef('m.userId', '=', 'actor.userId')
        .whereRef('m.buildingId', '<>', 'actor.buildingId')
        .where(mayPost)
        .orderBy('b.name'),
    ),
  }),
);
