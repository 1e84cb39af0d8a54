import type { Amenity, NewClosure } from '@resident/domain/features/amenities/contract';
import type { Schedule } from '@resident/domain/features/amenities/hours';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { actorCan, type Scope, type Scoped, statement } from '../../core/access/statement';
import { unitLabelOf } from '../../core/database/names';
import { iso } from '../../core/database/sql';
import type { Tables } from '../../schema/tables';
import { confirmed, endsAfter } from './booking-queries';

type Amenities<Row> = SelectQueryBuilder<
  Scoped & { a: Tables['amenities'] } & { house: Tables['buildings'] },
  'actor' | 'a' | 'house',
  Row
>;

const offered = sql<boolean>`(a.active and house."hasAmenities")`;
const visible = sql<SqlBool>`(${offered} or ${actorCan('amenities.manage')})`;

/** In a query: whether the building has an amenity that is open for booking. */
export function hasActiveAmenity(buildingId: Expression<string>): RawBuilder<boolean> {
  return sql`exists (select from amenities where "buildingId" = ${buildingId} and active)`;
}

function schedules(eb: Scope): Amenities<Omit<Schedule, 'timezone'>> {
  return eb
    .selectFrom('amenities as a')
    .innerJoin('buildings as house', 'house.id', 'a.buildingId')
    .select(['a.openTime', 'a.closeTime', 'a.weekdayHours', 'a.slotMinutes'])
    .whereRef('a.buildingId', '=', 'actor.buildingId');
}

function amenities(eb: Scope): Amenities<Amenity> {
  return schedules(eb).select(['a.id', 'a.name', 'a.rules', 'a.capacity', 'a.maxActivePerUnit', 'a.active']);
}

/** With three days to spare, for time zones and for nights that pass midnight. */
function closuresSince(
  eb: Scope,
  amenityId: Expression<string>,
  moment: Expression<Date>,
): RawBuilder<(NewClosure & { id: string })[]> {
  return jsonArrayFrom(
    eb
      .selectFrom('amenity_closures')
      .select(['id', 'firstDay', 'lastDay', 'fromTime', 'untilTime', 'reason'])
      .where('amenityId', '=', amenityId)
      .where('lastDay', '>=', sql<string>`${moment}::date - 3`)
      .orderBy('firstDay'),
  );
}

export const amenityList = statement({}, (eb) =>
  jsonArrayFrom(amenities(eb).where(visible).orderBy('a.name')),
);

export const amenitySchedules = statement({}, (eb) =>
  jsonArrayFrom(schedules(eb).select(['a.id', 'house.timezone'])),
);

export const amenityDetail = statement({ amenityId: 'uuid', now: 'timestamptz' }, (eb, { amenityId, now }) =>
  jsonObjectFrom(
    amenities(eb)
      .select(['house.timezone', closuresSince(eb, amenityId, now).as('closures')])
      .where('a.id', '=', amenityId)
      .where(visible),
  ),
);

/** Every booking and every change of an amenity takes its lock, so they happen one after another. */
function locked(eb: Scope, amenityId: Expression<string>): Amenities<Amenity & Schedule> {
  return amenities(eb).select('house.timezone').where('a.id', '=', amenityId).forNoKeyUpdate('a');
}

export const lockedAmenity = statement({ amenityId: 'uuid' }, (eb, { amenityId }) =>
  jsonObjectFrom(locked(eb, amenityId)),
);

/** The resident is held too, so that a removal or a move-out meanwhile cannot leave them a booking. */
export const lockedForBooking = statement(
  { amenityId: 'uuid', tenancyId: 'uuid', residentId: 'uuid' },
  (eb, { amenityId, tenancyId, residentId }) =>
    jsonBuildObject({
      resident: jsonObjectFrom(
        eb
          .selectFrom('memberships')
          .select(sql<string | null>`(select nullif(name, '') from users where id = "userId")`.as('name'))
          .where('id', '=', residentId)
          .where('tenancyId', '=', tenancyId)
          .where('status', '=', sql.lit('active'))
          .forShare(),
      ),
      unitLabel: unitLabelOf(tenancyId),
      amenity: jsonObjectFrom(locked(eb, amenityId)),
    }),
);

/** What decides the slots between two moments, for the given resident or else for the actor. */
export const situation = statement(
  {
    amenityId: 'uuid',
    tenancyId: 'uuid',
    residentId: 'uuid',
    from: 'timestamptz',
    until: 'timestamptz',
    now: 'timestamptz',
  },
  (eb, { amenityId, tenancyId, residentId, from, until, now }) => {
    const held = eb
      .selectFrom('bookings as b')
      .select((row) => [iso(row.ref('b.startsAt')).as('startsAt'), iso(row.ref('b.endsAt')).as('endsAt')])
      .where(confirmed);
    const holds = held
      .where('b.amenityId', '=', amenityId)
      .where(endsAfter(from))
      .where('b.startsAt', '<', until);
    const household = held
      .select(
        sql<boolean>`(b."residentId" = coalesce(${residentId}, actor."membershipId")) is true`.as('own'),
      )
      .where('b.tenancyId', '=', sql<string>`coalesce(actor."tenancyId", ${tenancyId})`)
      .where('b.amenityId', '=', amenityId)
      .where(endsAfter(now));
    return jsonObjectFrom(
      schedules(eb)
        .select(['house.timezone', 'a.capacity', 'a.maxActivePerUnit', offered.as('offered')])
        .select([
          closuresSince(eb, amenityId, from).as('closures'),
          jsonArrayFrom(holds).as('holds'),
          jsonArrayFrom(household).as('household'),
        ])
        .where('a.id', '=', amenityId)
        .where(visible),
    );
  },
);
