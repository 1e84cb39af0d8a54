import type { PersonalData } from '../../core/lifecycle';
import { amenityName, heldBy } from './booking-queries';

export const personalData: PersonalData = async (db, userId) => ({
  bookings: await db
    .selectFrom('bookings as b')
    .select([amenityName, 'b.startsAt', 'b.endsAt', 'b.status', 'b.cancelReason'])
    .where(heldBy(userId))
    .orderBy('b.startsAt')
    .execute(),
});
