import { sql, type SqlBool } from 'kysely';
import type { Work } from '../../core/work';
import type { Handover } from '../portfolio/surface';
import { confirmed } from './booking-queries';
import { announceBookings } from './notices';

export async function carryBookings(work: Work, handover: Handover): Promise<void> {
  const { fromTenancyId, tenancyId, people } = handover;
  const wholeHousehold = { fromId: null, id: null };
  for (const { fromId, id } of [...people, wholeHousehold]) {
    await work.db
      .updateTable('bookings as b')
      .set({ tenancyId, residentId: id })
      .where('b.tenancyId', '=', fromTenancyId)
      .where('b.residentId', 'is not distinct from', fromId)
      .where(confirmed)
      .where('b.endsAt', '>', work.now)
      // A person holds one place in a slot, and may have booked it again from the new home.
      .where(
        sql<SqlBool>`not exists (select from bookings again where again.status = 'confirmed'
          and (again."amenityId", again."startsAt", again."residentId") = (b."amenityId", b."startsAt", ${id}::uuid))`,
      )
      .execute();
  }
  announceBookings(work, [handover]);
}
