import { amenitiesApi as api, bookingPeriods } from '@resident/domain/features/amenities/contract';
import { addAmenity, dayAhead, rooftop, timeAhead } from '../amenities';
import { type FeatureScenes, scene } from '../scene';
import { managers, type Part, residents, type Stage } from '../stage';

const bookers = [...managers, 'desk'] as const;
const users = [...residents, ...bookers] as const;
const involved = ['resident', ...bookers] as const;
const editing = { allowed: managers, hints: users };
const changed = {
  ...rooftop,
  weekdayHours: [{ weekday: 1, closed: false, openTime: '10:00', closeTime: '12:00' }],
  slotMinutes: 90,
};
const closure = { firstDay: '2190-05-04', lastDay: '2190-05-05', reason: 'Repainting' };

/** One amenity, set back to a blank state each time, since a building may only have so many. */
async function amenity(stage: Stage): Promise<{ amenityId: string }> {
  const { db } = stage.world;
  const made = await db
    .selectFrom('amenities')
    .select('id')
    .where('buildingId', '=', stage.building.id)
    .executeTakeFirst();
  const amenityId = made?.id ?? stage.hide((await addAmenity(stage.cast.manager)).id, users);
  await db
    .updateTable('amenities')
    .set(rooftop)
    .set({ weekdayHours: '[]' })
    .where('id', '=', amenityId)
    .execute();
  await db.deleteFrom('amenity_closures').where('amenityId', '=', amenityId).execute();
  await db
    .updateTable('bookings')
    .set({ status: 'cancelled', remindAt: null })
    .where('amenityId', '=', amenityId)
    .execute();
  return { amenityId };
}

async function freeSlot(stage: Stage): Promise<{ amenityId: string; startsAt: string }> {
  return { ...(await amenity(stage)), startsAt: timeAhead(stage.building, 2, '09:00') };
}

async function booked(
  stage: Stage,
  by: Part = 'resident',
): Promise<{ amenityId: string; bookingId: string }> {
  const { id, amenityId } = await stage.cast[by].call(api.book, { body: await freeSlot(stage) });
  return { amenityId, bookingId: stage.hide(id, by === 'resident' ? involved : [by, ...bookers]) };
}

const onAmenity = async (stage: Stage): Promise<{ params: { amenityId: string } }> => ({
  params: { amenityId: (await booked(stage)).amenityId },
});
const onBooking = async (stage: Stage): Promise<{ params: { bookingId: string } }> => ({
  params: { bookingId: (await booked(stage)).bookingId },
});

export const amenities: FeatureScenes = {
  async furnish(stage) {
    await booked(stage, 'previousTenant');
    await booked(stage);
  },
  scenes: [
    scene(api.list, { allowed: [...users, 'otherManager'] }),
    scene(api.get, { allowed: users, prepare: onAmenity }),
    scene(api.slots, {
      allowed: users,
      prepare: async (stage) => ({
        ...(await onAmenity(stage)),
        query: { date: dayAhead(stage.building, 2) },
      }),
    }),
    scene(api.create, {
      ...editing,
      allowed: [...managers, 'otherManager'],
      prepare: () => ({ body: changed }),
    }),
    scene(api.previewChange, {
      allowed: managers,
      prepare: async (stage) => ({ ...(await onAmenity(stage)), body: changed }),
    }),
    scene(api.save, {
      ...editing,
      prepare: async (stage) => ({ ...(await onAmenity(stage)), body: changed }),
    }),
    scene(api.previewClosure, {
      allowed: managers,
      prepare: async (stage) => ({ params: await amenity(stage), body: closure }),
    }),
    scene(api.close, {
      ...editing,
      prepare: async (stage) => ({ params: await amenity(stage), body: closure }),
    }),
    scene(api.reopen, {
      ...editing,
      async prepare(stage) {
        const { id } = await stage.cast.manager.call(api.close, {
          params: await amenity(stage),
          body: closure,
        });
        return { params: { closureId: id } };
      },
    }),
    scene(api.book, {
      hints: users,
      allowed: involved,
      async prepare(stage) {
        const { tenancyId, membershipId: residentId } = stage.cast.resident;
        return { body: { ...(await freeSlot(stage)), tenancyId, residentId } };
      },
    }),
    ...bookingPeriods.map((period) =>
      scene(api.bookings, {
        about: period,
        allowed: [...users, 'otherManager'],
        prepare: (stage) => booked(stage).then(() => ({ query: { period } })),
      }),
    ),
    scene(api.day, {
      allowed: [...bookers, 'otherManager'],
      prepare: (stage) => booked(stage).then(() => ({ query: { date: dayAhead(stage.building, 2) } })),
    }),
    scene(api.booking, { allowed: involved, prepare: onBooking }),
    scene(api.calendar, { allowed: involved, prepare: onBooking }),
    scene(api.cancel, {
      hints: users,
      allowed: involved,
      prepare: async (stage) => ({ ...(await onBooking(stage)), body: { reason: 'Plans changed' } }),
    }),
  ],
};
