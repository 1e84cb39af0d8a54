import { limits } from '@resident/domain/core/limits';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { statement } from '../../core/access/statement';
import { filtered } from './lists';
import { deskParcels, householdParcels, inBuilding, namesIn, waiting } from './rows';

const one = { packageId: 'uuid', staleSince: 'timestamptz' } as const;

export const deskParcel = statement(one, (eb, { packageId, staleSince }) =>
  jsonObjectFrom(deskParcels(eb, staleSince).where('p.id', '=', packageId)),
);

export const visibleParcel = statement(one, (eb, { packageId, staleSince }) =>
  eb.fn.coalesce(
    jsonObjectFrom(householdParcels(eb).where('p.id', '=', packageId)),
    jsonObjectFrom(deskParcels(eb, staleSince).where('p.id', '=', packageId)),
  ),
);

/** Everything that waits for the household which holds a code. Empty for a wrong code. */
export const parcelsForCode = statement(
  { pickupCode: 'text', staleSince: 'timestamptz' },
  (eb, { pickupCode, staleSince }) =>
    jsonArrayFrom(
      deskParcels(eb, staleSince)
        .where('p.tenancyId', '=', (parcels) =>
          parcels
            .selectFrom('packages')
            .select('tenancyId')
            .where('pickupCode', '=', pickupCode)
            .whereRef('buildingId', '=', 'actor.buildingId'),
        )
        .where(waiting)
        .orderBy('p.position')
        .limit(sql.lit(limits.pageItems)),
    ),
);

export function parcelFigures(
  staleSince: Expression<Date>,
): RawBuilder<{ waiting: number; flagged: number }> {
  return sql`(
    select json_build_object('waiting', count(*), 'flagged', count(*) filter (where ${filtered('flagged', staleSince)}))
    from packages p where ${inBuilding} and ${waiting})`;
}

export const parcelCounts = statement({ staleSince: 'timestamptz' }, (_, { staleSince }) =>
  parcelFigures(staleSince),
);

export const deskDirectory = statement({}, (eb) =>
  jsonBuildObject({
    timezone: eb
      .selectFrom('buildings')
      .select('timezone')
      .whereRef('id', '=', 'actor.buildingId')
      .$asScalar(),
    lastLocation: sql<string | null>`(
      select location from packages where "buildingId" = actor."buildingId" order by position desc limit 1)`,
    stays: jsonArrayFrom(
      eb
        .selectFrom('tenancies as t')
        .innerJoin('units as u', 'u.id', 't.unitId')
        .select(['t.unitId', 't.id as tenancyId', 'u.label as unitLabel', 't.startsOn', 't.movedOutOn'])
        .select((stay) => [
          namesIn(stay.ref('t.id')).as('names'),
          sql<boolean>`t.id in (select "tenancyId" from memberships
            where "buildingId" = actor."buildingId" and status = 'active' and "tenancyId" is not null)`.as(
            'reachable',
          ),
        ])
        .whereRef('t.buildingId', '=', 'actor.buildingId')
        .whereRef('u.buildingId', '=', 'actor.buildingId')
        .where('t.movedOutOn', 'is', null)
        .orderBy('u.floor')
        .orderBy('u.sortLabel')
        .orderBy('t.startsOn'),
    ),
  }),
);
