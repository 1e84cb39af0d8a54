import type { Booking } from '@resident/domain/features/amenities/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Scope } from '../../core/access/statement';
import { bookings, confirmed, endsAfter, inHousehold } from './booking-queries';

export { hasActiveAmenity } from './queries';
export { cancelAllBookings } from './cancel';
export { bookingPage, bookingsLeftOn } from './booking-list';
export { carryBookings } from './transfer';

export function nextBookingCard(eb: Scope, now: Expression<Date>): RawBuilder<Booking | null> {
  return jsonObjectFrom(
    bookings(eb)
      .where(inHousehold)
      .where(confirmed)
      .where(endsAfter(now))
      .where(sql<boolean>`(select "hasAmenities" from buildings where id = b."buildingId")`)
      .orderBy('b.startsAt')
      .limit(sql.lit(1)),
  );
}

/** In a query: how many of a household's bookings start after a moment. */
export function countBookingsAfter(
  tenancyId: Expression<string>,
  moment: Expression<Date>,
): RawBuilder<number> {
  return sql`(select count(*) from bookings b where b."tenancyId" = ${tenancyId} and ${confirmed} and b."startsAt" > ${moment})`;
}
