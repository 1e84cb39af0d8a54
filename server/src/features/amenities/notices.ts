import { formatsFor } from '@resident/domain/core/format';
import type { Translate } from '@resident/domain/core/text';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import type { Work } from '../../core/work';
import { type Notification, notifyAll } from '../notifications/surface';
import { hasActiveAmenity } from './queries';
import { amenityName } from './booking-queries';

interface Facts {
  name: string;
  when: string;
  reason: string | null;
}

const wordings = {
  booked: (t, { name, when }) => ({ title: t('amenities.notice.booked', { name }), body: when }),
  reminder: (t, { name, when }) => ({ title: t('amenities.notice.reminder', { name }), body: when }),
  changed: (t, { name, when }) => ({
    title: t('amenities.notice.changed', { name }),
    body: t('amenities.notice.stands', { when }),
  }),
  cancelled: (t, { name, when, reason }) => ({
    title: t('amenities.notice.cancelled', { name }),
    body: reason === null ? when : t('amenities.notice.cancelledFor', { when, reason }),
  }),
} satisfies Record<string, (t: Translate, facts: Facts) => ReturnType<Notification['say']>>;

/** Tells whoever holds each booking, unless they are the user who acted. */
export async function tellHolders(
  work: Work,
  news: keyof typeof wordings,
  bookings: readonly { id: string }[],
  except?: string,
): Promise<void> {
  if (bookings.length === 0) return;
  const rows = await work.db
    .selectFrom('bookings as b')
    .innerJoin('buildings as house', 'house.id', 'b.buildingId')
    .select(['b.id', 'b.buildingId', 'b.tenancyId', 'b.residentId', 'b.startsAt', 'b.cancelReason'])
    .select([amenityName, 'house.timezone', 'house.locale'])
    .select(sql<boolean>`house."hasAmenities" and ${hasActiveAmenity(sql.ref('house.id'))}`.as('hasSection'))
    .where('b.id', '=', anyOf(bookings.map(({ id }) => id)))
    .execute();
  await notifyAll(
    work,
    rows.map((row) => ({
      buildingId: row.buildingId,
      to: row.residentId === null ? { tenancyIds: [row.tenancyId] } : { membershipIds: [row.residentId] },
      except,
      category: 'bookings',
      type: 'booking',
      id: row.id,
      path: row.hasSection ? `amenities/bookings/${row.id}` : 'notifications',
      say: (t) =>
        wordings[news](t, {
          name: row.amenityName,
          when: formatsFor(row, t).moment(row.startsAt),
          reason: row.cancelReason,
        }),
    })),
  );
}

export function announceAmenities({ announce }: Work, buildingId: string): void {
  announce({ buildingId, permission: 'amenities.use' }, 'amenities');
}

/** Neighbours learn only that availability has changed. */
export function announceBookings(
  work: Work,
  changed: readonly { buildingId: string; tenancyId: string }[],
): void {
  for (const tenancyId of new Set(changed.map((each) => each.tenancyId)))
    work.announce({ tenancyId }, 'bookings');
  for (const buildingId of new Set(changed.map((each) => each.buildingId))) {
    work.announce({ staffOf: buildingId, permission: 'bookings.work' }, 'bookings');
    announceAmenities(work, buildingId);
  }
}
