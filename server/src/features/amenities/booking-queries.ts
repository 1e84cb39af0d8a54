import type { Booking, BookingPeriod } from '@resident/domain/features/amenities/contract';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { actorCan, type Scope, type Scoped, statement, variants } from '../../core/access/statement';
import { unitLabelOf } from '../../core/database/names';
import { iso } from '../../core/database/sql';
import type { Tables } from '../../schema/tables';

type Bookings<Row> = SelectQueryBuilder<Scoped & { b: Tables['bookings'] }, 'actor' | 'b', Row>;

export const confirmed = sql<SqlBool>`b.status = 'confirmed'`;
export const inHousehold = sql<SqlBool>`b."tenancyId" = actor."tenancyId"`;
export const inBuilding = sql<SqlBool>`${actorCan('bookings.work')} and b."buildingId" = actor."buildingId"`;
export const visible = sql<SqlBool>`(${inHousehold} or ${inBuilding})`;

/** No booking is longer than four hours, so the indexes on the start serve this too. */
export function endsAfter(moment: Expression<Date>): RawBuilder<SqlBool> {
  return sql`(b."startsAt" > ${moment} - interval '4 hours' and b."endsAt" > ${moment})`;
}

export const amenityName = sql<string>`(select name from amenities where id = b."amenityId")`.as(
  'amenityName',
);
export const unitLabel = unitLabelOf(sql`b."tenancyId"`);
export const residentName = sql<string | null>`(
  select nullif(u.name, '') from memberships m join users u on u.id = m."userId" where m.id = b."residentId")`;

export function bookings(eb: Scope): Bookings<Booking> {
  return eb
    .selectFrom('bookings as b')
    .select(['b.id', 'b.amenityId', 'b.status', 'b.cancelReason'])
    .select((row) => [
      amenityName,
      unitLabel.as('unitLabel'),
      residentName.as('residentName'),
      iso(row.ref('b.startsAt')).as('startsAt'),
      iso(row.ref('b.endsAt')).as('endsAt'),
    ]);
}

export const bookingDetail = statement({ bookingId: 'uuid' }, (eb, { bookingId }) =>
  jsonObjectFrom(bookings(eb).where('b.id', '=', bookingId).where(visible)),
);

export const bookingEvent = statement({ bookingId: 'uuid' }, (eb, { bookingId }) =>
  jsonObjectFrom(
    eb
      .selectFrom('bookings as b')
      .innerJoin('amenities as a', 'a.id', 'b.amenityId')
      .innerJoin('buildings as house', 'house.id', 'b.buildingId')
      .select(['b.id', 'b.status', 'b.startsAt', 'b.endsAt', 'a.name as title', 'a.rules as description'])
      .select(sql<string>`concat_ws(', ', house.name, house.address)`.as('location'))
      .where('b.id', '=', bookingId)
      .where(visible),
  ),
);

export function inPeriod(period: BookingPeriod, now: Expression<Date>): RawBuilder<SqlBool> {
  const upcoming = sql<SqlBool>`(${confirmed} and ${endsAfter(now)})`;
  return period === 'upcoming' ? upcoming : sql`not ${upcoming}`;
}

/** Upcoming bookings run soonest first, and the others latest first. */
export const bookingList = variants((period: BookingPeriod) =>
  statement({ now: 'timestamptz', at: 'text', id: 'uuid', rows: 'int8' }, (eb, { now, at, id, rows }) => {
    const [direction, beyond] =
      period === 'upcoming' ? (['asc', sql`>`] as const) : (['desc', sql`<`] as const);
    const listOf = (whose: RawBuilder<SqlBool>): RawBuilder<Booking[]> =>
      jsonArrayFrom(
        bookings(eb)
          .where(whose)
          .where(inPeriod(period, now))
          .where(sql<SqlBool>`(b."startsAt", b.id) ${beyond} (${at}::timestamptz, ${id})`)
          .orderBy('b.startsAt', direction)
          .orderBy('b.id', direction)
          .limit(rows),
      );
    // Two branches, because each has an index of its own.
    return eb.case().when(actorCan('bookings.work')).then(listOf(inBuilding)).else(listOf(inHousehold)).end();
  }),
);

export const bookingsStarting = statement(
  { from: 'timestamptz', until: 'timestamptz' },
  (eb, { from, until }) =>
    jsonArrayFrom(
      bookings(eb)
        .where(inBuilding)
        .where(confirmed)
        .where('b.startsAt', '>=', from)
        .where('b.startsAt', '<', until)
        .orderBy('b.startsAt')
        .orderBy('b.createdAt'),
    ),
);

/** An amenity's bookings that have not ended, in the order in which they were made. */
export const bookingsAhead = statement({ amenityId: 'uuid', now: 'timestamptz' }, (eb, { amenityId, now }) =>
  jsonArrayFrom(
    bookings(eb)
      .where(inBuilding)
      .where('b.amenityId', '=', amenityId)
      .where(confirmed)
      .where(endsAfter(now))
      .orderBy('b.createdAt'),
  ),
);

export function heldBy(userId: string | Expression<string>): RawBuilder<SqlBool> {
  return sql`(b."tenancyId", b."residentId") in (select "tenancyId", id from memberships where "userId" = ${userId})`;
}
