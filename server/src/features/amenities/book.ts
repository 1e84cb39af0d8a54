import { found, notFound, Refusal } from '@resident/domain/core/refusal';
import type { Booking, NewBooking } from '@resident/domain/features/amenities/contract';
import { slotStartingAt, spanOfDays } from '@resident/domain/features/amenities/hours';
import { bookingRefusal, judgeSlot, reminderTime } from '@resident/domain/features/amenities/rules';
import type { Actor } from '../../core/access/actor';
import type { ActorWork } from '../../core/http/handler';
import { holdTenancy } from '../portfolio/surface';
import { announceBookings, tellHolders } from './notices';
import { lockedForBooking, situation } from './queries';

/** Residents book for themselves, and staff say for whom. */
function holderOf(actor: Actor, body: NewBooking): { tenancyId: string; residentId: string | null } {
  if (actor.tenancyId === null) {
    if (body.tenancyId === null)
      throw new Refusal(400, 'errors.invalid', { fields: { tenancyId: { key: 'fields.required' } } });
    return { tenancyId: body.tenancyId, residentId: body.residentId };
  }
  if ((body.tenancyId ?? actor.tenancyId) !== actor.tenancyId) throw notFound('tenancyId');
  if ((body.residentId ?? actor.membershipId) !== actor.membershipId) throw notFound('residentId');
  return { tenancyId: actor.tenancyId, residentId: actor.membershipId };
}

export async function book(work: ActorWork, body: NewBooking): Promise<Booking> {
  const { db, ask, actor, now } = work;
  const { buildingId } = actor;
  const { amenityId } = body;
  const holder = holderOf(actor, body);
  if (actor.tenancyId === null) await holdTenancy(db, actor, holder.tenancyId);

  const locks = await ask(lockedForBooking, { amenityId, ...holder });
  if (holder.residentId !== null) found(locks.resident, 'residentId');
  const amenity = found(locks.amenity?.active ? locks.amenity : null, 'amenityId');
  const slot = slotStartingAt(amenity, new Date(body.startsAt).toISOString());
  if (!slot) throw new Refusal(409, 'amenities.errors.not_a_slot', { field: 'startsAt' });

  // A statement of its own, so that it sees whoever held the lock before us.
  const [startsAt, endsAt] = [new Date(slot.startsAt), new Date(slot.endsAt)];
  const given = { amenityId, ...holder, from: startsAt, until: endsAt, now };
  const facts = await ask(situation, given);
  if (!facts?.offered) throw new Refusal(409, 'amenities.errors.switched_off');
  const closures = facts.closures.map((closure) => spanOfDays(amenity, closure));
  const { obstacle } = judgeSlot(slot, { ...facts, closures }, now);
  if (obstacle) throw bookingRefusal(obstacle, amenity.maxActivePerUnit);

  const { id } = await db
    .insertInto('bookings')
    .values({
      ...holder,
      buildingId,
      amenityId,
      startsAt,
      endsAt,
      status: 'confirmed',
      remindAt: reminderTime(slot, amenity.timezone, now),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  announceBookings(work, [{ buildingId, tenancyId: holder.tenancyId }]);
  if (actor.tenancyId === null) {
    await work.audit({ by: actor, buildingId, action: 'booking.made', subjectId: id });
    await tellHolders(work, 'booked', [{ id }]);
  }
  return {
    id,
    amenityId,
    amenityName: amenity.name,
    unitLabel: locks.unitLabel,
    residentName: locks.resident?.name ?? null,
    ...slot,
    status: 'confirmed',
    cancelReason: null,
  };
}
