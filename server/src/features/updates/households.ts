import type { Reach } from '@resident/domain/features/updates/contract';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import { holdersOf } from '@resident/domain/core/roles';
import { statement } from '../../core/access/statement';

/**
 * A table of the present tenancy of each unit. It is `phaseOf`'s `current`, for a whole building at once, except
 * that a household is gone when its last day is over, even if the job that moves it out is late.
 */
export function presentHomes(
  buildingId: Expression<string> | string,
  now: Expression<Date> | Date,
): RawBuilder<{ id: string; unitId: string }> {
  const today = sql`(select (${now}::timestamptz at time zone timezone)::date from buildings where id = ${buildingId})`;
  return sql`(
    select distinct on ("unitId") id, "unitId" from tenancies
    where "buildingId" = ${buildingId} and "movedOutOn" is null
      and "startsOn" <= ${today} and ("lastDay" is null or "lastDay" >= ${today})
    order by "unitId", "startsOn")`;
}

/** In a statement: whether somebody lives in the building's unit `u`. */
export function isOccupied(now: Expression<Date>): RawBuilder<SqlBool> {
  return sql`u.id in (select "unitId" from ${presentHomes(sql`actor."buildingId"`, now)} t)`;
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
        .select(['u.floor', sql<number>`count(*) filter (where ${isOccupied(now)})`.as('homes')])
        .whereRef('u.buildingId', '=', 'actor.buildingId')
        .groupBy('u.floor')
        .orderBy('u.floor'),
    ),
    otherBuildings: jsonArrayFrom(
      eb
        .selectFrom('memberships as m')
        .innerJoin('buildings as b', 'b.id', 'm.buildingId')
        .select(['b.id', 'b.name'])
        .select(sql<number>`(select count(*) from ${presentHomes(sql`b.id`, now)} t)`.as('homes'))
        .whereRef('m.userId', '=', 'actor.userId')
        .whereRef('m.buildingId', '<>', 'actor.buildingId')
        .where(mayPost)
        .orderBy('b.name'),
    ),
  }),
);
