import { addDays, DAY, dateIn, later } from '@resident/domain/core/calendar';
import type { AmenitySettings } from '@resident/domain/features/amenities/contract';
import { slotsOn } from '@resident/domain/features/amenities/hours';
import { reminderTime } from '@resident/domain/features/amenities/rules';
import type { Work } from '../../core/work';
import type { Cast } from '../../demo/cast';

interface SampleAmenity extends Omit<AmenitySettings, 'active'> {
  /** Which of a day's slots tend to be taken, counted from its first. */
  popular: number[];
  closure?: { inDays: number; reason: string };
  /** The sample resident's own booking. */
  featured?: { inDays: number; slot: number };
}

const samples: SampleAmenity[] = [
  {
    name: 'Rooftop',
    rules: 'Up to 12 guests. No glass, and quiet after 9 PM.\nClean the grill when you finish.',
    openTime: '10:00',
    closeTime: '22:00',
    weekdayHours: [],
    slotMinutes: 120,
    capacity: 1,
    maxActivePerUnit: 2,
    popular: [1, 3, 5],
    featured: { inDays: 3, slot: 4 },
  },
  {
    name: 'Lounge',
    rules: 'Seats 20, with a kitchen and a screen. Leave it as you found it.',
    openTime: '09:00',
    closeTime: '21:00',
    weekdayHours: [5, 6].map((weekday) => ({
      weekday,
      closed: false,
      openTime: '09:00',
      closeTime: '00:00',
    })),
    slotMinutes: 180,
    capacity: 1,
    maxActivePerUnit: 2,
    popular: [2, 3],
    closure: { inDays: 12, reason: 'Carpet cleaning' },
  },
  {
    name: 'Fitness studio',
    rules: 'Indoor shoes only. Wipe down mats and weights after use.',
    openTime: '06:00',
    closeTime: '22:00',
    weekdayHours: [{ weekday: 7, closed: false, openTime: '08:00', closeTime: '20:00' }],
    slotMinutes: 60,
    capacity: 4,
    maxActivePerUnit: 5,
    popular: [1, 1, 2, 11, 11, 11],
  },
];

const daysAround = Array.from({ length: 22 }, (_, index) => index - 14);

/** Goes round the homes above the fifth floor, so that none passes its limit. */
function neighbour(turn: number): string {
  return `${6 + (turn % 13)}${'abcdefghij'.charAt((turn * 3) % 10)}`;
}

export async function sampleAmenities({ db, now }: Work, cast: Cast): Promise<void> {
  const { buildingId, timezone } = cast('4b');
  const today = dateIn(timezone, now);
  let turn = 0;

  for (const { popular, closure, featured, ...settings } of samples) {
    const { id: amenityId } = await db
      .insertInto('amenities')
      .values({ ...settings, buildingId, active: true, weekdayHours: JSON.stringify(settings.weekdayHours) })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (closure) {
      const day = addDays(today, closure.inDays);
      const values = { amenityId, firstDay: day, lastDay: day, reason: closure.reason };
      await db.insertInto('amenity_closures').values(values).execute();
    }

    const wanted = daysAround.flatMap((inDays) =>
      popular
        .filter((_, index) => (inDays + index) % 3 !== 0)
        .map((slot) => ({ inDays, slot, account: neighbour(turn++) })),
    );
    if (featured) wanted.push({ ...featured, account: '4b' });
    const bookings = wanted.flatMap(({ inDays, slot, account }) => {
      const span = slotsOn({ ...settings, timezone }, addDays(today, inDays))[slot];
      const { tenancyId, membershipId: residentId } = cast(account);
      if (!span || tenancyId === null) return [];
      const times = {
        startsAt: new Date(span.startsAt),
        endsAt: new Date(span.endsAt),
        remindAt: reminderTime(span, timezone, now),
        createdAt: later(now, Math.min(inDays - 2, -1) * DAY),
      };
      return [{ buildingId, amenityId, tenancyId, residentId, status: 'confirmed' as const, ...times }];
    });
    await db.insertInto('bookings').values(bookings).execute();
  }
}
