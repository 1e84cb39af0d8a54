import { dateIn } from '@resident/domain/core/calendar';
import { found } from '@resident/domain/core/refusal';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { sql } from 'kysely';
import type { Caller } from '../../core/access/tokens';
import { type Handler, write } from '../../core/http/handler';
import type { Work } from '../../core/work';
import { announceBuildings, lockPortfolio } from './admins';
import { moveOut } from './move-out';
import { dismissStaff } from './staff';

/** Waits for tenancies that are being started, and gives the building's date. */
async function setArchived(work: Work, by: Caller, buildingId: string, isArchived: boolean): Promise<string> {
  const { db } = work;
  await lockPortfolio(work);
  const row = await db
    .selectFrom('buildings')
    .select('timezone')
    .where('id', '=', buildingId)
    .forUpdate()
    .executeTakeFirst();
  const { timezone } = found(row, 'buildingId');
  await db.updateTable('buildings').set({ isArchived }).where('id', '=', buildingId).execute();
  await work.audit({
    by,
    buildingId,
    action: isArchived ? 'building.archived' : 'building.restored',
    subjectId: buildingId,
  });
  work.announce({ buildingId, permission: 'live.listen' }, 'me');
  await announceBuildings(work);
  return dateIn(timezone, work.now);
}

export const archiveHandlers: Handler[] = [
  write(adminApi.archiveBuilding, async (work, { params: { buildingId } }) => {
    const { db, actor } = work;
    const today = await setArchived(work, actor, buildingId, true);
    const tenancies = await db
      .selectFrom('tenancies')
      .selectAll()
      .where('buildingId', '=', buildingId)
      .where('movedOutOn', 'is', null)
      .forNoKeyUpdate()
      .execute();
    for (const tenancy of tenancies) await moveOut(work, tenancy, today, actor);
    await dismissStaff(work, actor, sql`m."buildingId" = ${buildingId} and not u."isAdmin"`);
    return { ok: true };
  }),

  write(adminApi.restoreBuilding, async (work, { params }) => {
    await setArchived(work, work.actor, params.buildingId, false);
    return { ok: true };
  }),
];
