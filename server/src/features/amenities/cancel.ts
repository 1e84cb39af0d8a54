import { Refusal } from '@resident/domain/core/refusal';
import { isStaff } from '@resident/domain/core/roles';
import type { Booking } from '@resident/domain/features/amenities/contract';
import { canCancel, cancelHoursBefore } from '@resident/domain/features/amenities/rules';
import { type Expression, sql, type SqlBool } from 'kysely';
import { buildingTranslator } from '../../core/building-text';
import { anyOf } from '../../core/database/sql';
import type { ActorWork } from '../../core/http/handler';
import type { Work } from '../../core/work';
import { confirmed } from './booking-queries';
import { announceBookings, tellHolders } from './notices';

/** Frees the places of the confirmed bookings, as `b`, that match. */
export async function release(
  work: Work,
  which: Expression<SqlBool>,
  cancelReason: string | null = null,
): Promise<{ id: string }[]> {
  const released = await work.db
    .updateTable('bookings as b')
    .set({ status: 'cancelled', cancelReason, remindAt: null })
    .where(confirmed)
    .where(which)
    .returning(['id', 'buildingId', 'tenancyId'])
    .execute();
  announceBookings(work, released);
  return released;
}

/** Resolves to how many were still confirmed. */
export async function cancelAndTell(
  work: ActorWork,
  bookings: readonly { id: string }[],
  reason: string | null,
): Promise<number> {
  if (bookings.length === 0) return 0;
  const released = await release(work, sql`b.id = ${anyOf(bookings.map(({ id }) => id))}`, reason);
  await tellHolders(work, 'cancelled', released, work.actor.userId);
  return released.length;
}

/** For a building whose amenities are being switched off. A booking that is under way is left to finish. */
export async function cancelAllBookings(work: Work, buildingId: string): Promise<void> {
  const { db, now } = work;
  // This waits for bookings that are being made, so the next statement sees them.
  await db
    .selectFrom('amenities')
    .select('id')
    .where('buildingId', '=', buildingId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const t = await buildingTranslator(db, buildingId);
  const ahead = sql<SqlBool>`b."buildingId" = ${buildingId} and b."startsAt" > ${now}`;
  await tellHolders(work, 'cancelled', await release(work, ahead, t('amenities.reasons.closed')));
}

export async function cancelBooking(
  work: ActorWork,
  booking: Booking,
  reason: string | null,
): Promise<Booking> {
  const { actor, now } = work;
  const byStaff = isStaff(actor.standing);
  if (byStaff && reason === null)
    throw new Refusal(400, 'errors.invalid', { fields: { reason: { key: 'fields.required' } } });

  const over = new Refusal(409, 'amenities.errors.booking_over');
  if (!canCancel(booking, actor.standing, now)) {
    if (byStaff || booking.status === 'cancelled') throw over;
    throw new Refusal(409, 'amenities.errors.too_late_to_cancel', { values: { hours: cancelHoursBefore } });
  }
  if ((await cancelAndTell(work, [booking], reason)) === 0) throw over;
  if (byStaff) {
    const { buildingId } = actor;
    const details = { reason };
    await work.audit({ by: actor, buildingId, action: 'booking.cancelled', subjectId: booking.id, details });
  }
  return { ...booking, status: 'cancelled', cancelReason: reason };
}
