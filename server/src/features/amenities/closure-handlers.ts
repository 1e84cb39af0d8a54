import { found, Refusal } from '@resident/domain/core/refusal';
import { overlaps } from '@resident/domain/core/slots';
import {
  type AffectedBooking,
  amenitiesApi as api,
  type Closure,
  type NewClosure,
} from '@resident/domain/features/amenities/contract';
import { type Schedule, spanOfDays } from '@resident/domain/features/amenities/hours';
import { mostClosures } from '@resident/domain/features/amenities/rules';
import { type ActorWork, type Handler, write } from '../../core/http/handler';
import { bookingsAhead } from './booking-queries';
import { cancelAndTell } from './cancel';
import { announceAmenities } from './notices';
import { amenityDetail, lockedAmenity } from './queries';

/** Checks a closure, and gives the bookings in its way. */
async function plan(
  { ask, now }: ActorWork,
  amenityId: string,
  closure: NewClosure,
): Promise<AffectedBooking[]> {
  const amenity = found(await ask(amenityDetail, { amenityId, now }), 'amenityId');
  const span = spanOfDays(amenity, closure);
  if (new Date(span.endsAt) <= now)
    throw new Refusal(409, 'amenities.errors.closure_over', { field: 'lastDay' });
  if (closuresAhead(amenity, now).length >= mostClosures)
    throw new Refusal(409, 'amenities.errors.too_many_closures', { values: { limit: mostClosures } });
  return (await ask(bookingsAhead, { amenityId, now }))
    .filter((booking) => overlaps(booking, span))
    .map((booking) => ({ ...booking, misfit: 'closed' as const }))
    .sort((one, other) => one.startsAt.localeCompare(other.startsAt));
}

export const closureHandlers: Handler[] = [
  write(api.previewClosure, async (work, { params, body }) => ({
    items: await plan(work, params.amenityId, body),
  })),

  write(api.close, async (work, { params: { amenityId }, body }) => {
    const { db, actor } = work;
    const { buildingId } = actor;
    found(await work.ask(lockedAmenity, { amenityId }), 'amenityId');
    await cancelAndTell(work, await plan(work, amenityId, body), body.reason);
    const closure = await db
      .insertInto('amenity_closures')
      .values({ ...body, amenityId })
      .returning('id')
      .executeTakeFirstOrThrow();
    await work.audit({
      by: actor,
      buildingId,
      action: 'amenity.closed',
      subjectId: amenityId,
      details: body,
    });
    announceAmenities(work, buildingId);
    return closure;
  }),

  write(api.reopen, async (work, { params }) => {
    const { db, actor } = work;
    const { buildingId } = actor;
    const removed = await db
      .deleteFrom('amenity_closures')
      .where('id', '=', params.closureId)
      .where('amenityId', 'in', db.selectFrom('amenities').select('id').where('buildingId', '=', buildingId))
      .returning(['amenityId', 'firstDay', 'lastDay'])
      .executeTakeFirst();
    const { amenityId, ...details } = found(removed, 'closureId');
    await work.audit({ by: actor, buildingId, action: 'amenity.reopened', subjectId: amenityId, details });
    announceAmenities(work, buildingId);
    return { ok: true };
  }),
];

export function closuresAhead(
  amenity: Schedule & { closures: (NewClosure & { id: string })[] },
  now: Date,
): Closure[] {
  return amenity.closures
    .map((closure) => ({ ...closure, ...spanOfDays(amenity, closure) }))
    .filter(({ endsAt }) => new Date(endsAt) > now);
}
