import { DAY, later } from '@resident/domain/core/calendar';
import { daysKeptAfterMoveOut } from '@resident/domain/features/move-in/rules';
import { sql } from 'kysely';
import { discardFiles } from '../../core/files/discard';
import type { Reactions } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { withdrawNotifications } from '../notifications/surface';
import { keysOf } from './files';
import { aboutMember } from './notices';
import { announceToManagers } from './progress';

async function scheduleErasure(
  work: Work,
  buildingId: string,
  members: { tenancyId: string } | { id: string },
): Promise<void> {
  const { db, now } = work;
  const leavers = db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and(members));
  await db
    .updateTable('move_in_submissions')
    .set((eb) => ({ eraseAt: eb.fn.coalesce('eraseAt', eb.val(later(now, daysKeptAfterMoveOut * DAY))) }))
    .where('memberId', 'in', leavers)
    .execute();
  announceToManagers(work, buildingId);
}

export const reactions: Reactions = {
  async movedOut(work, { buildingId, tenancyId }) {
    await work.db.deleteFrom('move_in_bookings').where('tenancyId', '=', tenancyId).execute();
    await scheduleErasure(work, buildingId, { tenancyId });
  },

  async movedBackIn(work, { buildingId, tenancyId }) {
    const household = work.db
      .selectFrom('memberships')
      .select('id')
      .where((eb) => eb.and({ tenancyId, status: 'active' }));
    await work.db
      .updateTable('move_in_submissions')
      .set({ eraseAt: null })
      .where('memberId', 'in', household)
      .execute();
    announceToManagers(work, buildingId);
  },

  // Whoever has finished moving in to the building is not asked again.
  async transferred(work, { buildingId, tenancyId, fromTenancyId }) {
    await sql`
      insert into finished_move_ins ("memberId", at)
      select next.id, f.at from memberships next
      join memberships earlier on earlier."userId" = next."userId" and earlier.status = 'active'
      join finished_move_ins f on f."memberId" = earlier.id
      where next."tenancyId" = ${tenancyId} and earlier."tenancyId" = ${fromTenancyId}`.execute(work.db);
    announceToManagers(work, buildingId);
  },

  memberRemoved: (work, { buildingId, membershipId }) =>
    scheduleErasure(work, buildingId, { id: membershipId }),

  async accountDeleted(work, { userId }) {
    const gone = await work.db
      .deleteFrom('move_in_submissions as sub')
      .using('memberships as m')
      .whereRef('m.id', '=', 'sub.memberId')
      .where('m.userId', '=', userId)
      .returning(['sub.memberId', 'sub.fileKey'])
      .execute();
    await discardFiles(work, keysOf(gone));
    for (const id of new Set(gone.map(({ memberId }) => memberId))) {
      await withdrawNotifications(work, { type: aboutMember, id });
    }
  },
};
