import { DAY, later } from '@resident/domain/core/calendar';
import { daysKeptAfterMoveOut } from '@resident/domain/features/move-in/rules';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import { discardFiles } from '../../core/files/discard';
import type { Job } from '../../core/jobs/job';
import type { PersonalData, Reactions } from '../../core/lifecycle';
import { inTransaction, type Work } from '../../core/work';
import { withdrawNotifications } from '../notifications/surface';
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

function keysOf(rows: { fileKey: string | null }[]): string[] {
  return rows.flatMap(({ fileKey }) => fileKey ?? []);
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

/** Documents and typed answers go. Which steps were done, and the words acknowledged, stay. */
export const eraseMoveInDocuments: Job<object> = {
  name: 'erase-move-in-documents',
  cron: '23 4 * * *',
  concurrency: 1,
  run: (services) =>
    inTransaction(services, async (work) => {
      const due = await work.db
        .selectFrom('move_in_submissions as sub')
        .innerJoin('memberships as m', 'm.id', 'sub.memberId')
        .select(['sub.id', 'sub.fileKey'])
        .where('sub.eraseAt', '<=', work.now)
        .where('m.status', '<>', 'active')
        .execute();
      await work.db
        .updateTable('move_in_submissions')
        .set({ value: null, fileKey: null, rejectReason: null, eraseAt: null })
        .where('id', '=', anyOf(due.map(({ id }) => id)))
        .execute();
      await discardFiles(work, keysOf(due));
    }),
};

export const personalData: PersonalData = async (db, userId) => ({
  moveInSteps: await db
    .selectFrom('move_in_submissions as sub')
    .innerJoin('memberships as m', 'm.id', 'sub.memberId')
    .leftJoin('files as f', 'f.key', 'sub.fileKey')
    .select(['sub.title', 'sub.body', 'sub.status', 'sub.value', 'f.name as fileName'])
    .select(['sub.rejectReason', 'sub.submittedAt'])
    .where('m.userId', '=', userId)
    .orderBy('sub.sequence')
    .execute(),
});
