import { found, Refusal } from '@resident/domain/core/refusal';
import {
  type AffectedBooking,
  amenitiesApi as api,
  type AmenitySettings,
} from '@resident/domain/features/amenities/contract';
import type { Schedule } from '@resident/domain/features/amenities/hours';
import { affectedBy, misfits, mostAmenities } from '@resident/domain/features/amenities/rules';
import type { AuditAction } from '@resident/domain/features/console/audit';
import { buildingTranslator } from '../../core/building-text';
import { type ActorWork, type Handler, write } from '../../core/http/handler';
import { amenityDetail, amenityList, lockedAmenity } from './queries';
import { bookingsAhead } from './booking-queries';
import { cancelAndTell } from './cancel';
import { announceAmenities, tellHolders } from './notices';

/** A booking that is under way is left to finish. */
async function affected(
  { ask, now }: ActorWork,
  before: AmenitySettings & Schedule & { id: string },
  settings: AmenitySettings,
): Promise<AffectedBooking[]> {
  const bookings = await ask(bookingsAhead, { amenityId: before.id, now });
  const future = bookings.filter(({ startsAt }) => new Date(startsAt) > now);
  return affectedBy({ before, after: { ...before, ...settings } }, future).sort((one, other) =>
    one.startsAt.localeCompare(other.startsAt),
  );
}

async function recordChange(
  work: ActorWork,
  action: AuditAction,
  { id, ...details }: AmenitySettings & { id: string },
): Promise<void> {
  const { buildingId } = work.actor;
  await work.audit({ by: work.actor, buildingId, action, subjectId: id, details });
  announceAmenities(work, buildingId);
  // Bookings carry the amenity's name, and menus show Amenities only while there is one.
  for (const topic of ['bookings', 'me'] as const)
    work.announce({ buildingId, permission: 'amenities.use' }, topic);
}

export const editorHandlers: Handler[] = [
  write(api.create, async (work, { body }) => {
    if ((await work.ask(amenityList, {})).length >= mostAmenities)
      throw new Refusal(409, 'amenities.errors.too_many_amenities', { values: { limit: mostAmenities } });
    const { id } = await work.db
      .insertInto('amenities')
      .values({ ...body, buildingId: work.actor.buildingId, weekdayHours: JSON.stringify(body.weekdayHours) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordChange(work, 'amenity.created', { id, ...body });
    return { id, ...body };
  }),

  write(api.previewChange, async (work, { params: { amenityId }, body }) => {
    const before = found(await work.ask(amenityDetail, { amenityId, now: work.now }), 'amenityId');
    return { items: await affected(work, before, body) };
  }),

  write(api.save, async (work, { params: { amenityId: id }, body: { cancelAffected, ...settings } }) => {
    const before = found(await work.ask(lockedAmenity, { amenityId: id }), 'amenityId');
    const bookings = await affected(work, before, settings);
    await work.db
      .updateTable('amenities')
      .set({ ...settings, weekdayHours: JSON.stringify(settings.weekdayHours) })
      .where('id', '=', id)
      .execute();

    if (cancelAffected || !settings.active) {
      const t = await buildingTranslator(work.db, work.actor.buildingId);
      for (const misfit of misfits) {
        const alike = bookings.filter((booking) => booking.misfit === misfit);
        await cancelAndTell(work, alike, t(`amenities.reasons.${misfit}`));
      }
    } else {
      await tellHolders(work, 'changed', bookings);
    }
    await recordChange(work, 'amenity.changed', { id, ...settings });
    return { id, ...settings };
  }),
];
