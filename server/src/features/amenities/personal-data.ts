import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { PersonalData } from '../../core/lifecycle';
import { amenityName, heldBy } from './booking-queries';

export const personalData: PersonalData = (db, userId) => ({
  bookings: jsonArrayFrom(
    db
      .selectFrom('bookings as b')
      .select([amenityName, 'b.startsAt', 'b.endsAt', 'b.status', 'b.cancelReason'])
      .where(heldBy(userId))
      .orderBy('b.startsAt'),
  ),
});
