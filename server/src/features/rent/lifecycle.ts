import { dateIn } from '@resident/domain/core/calendar';
import { translator } from '@resident/domain/core/text';
import { sql } from 'kysely';
import type { Reactions } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { announceLedger } from './locked-charge';
import { horizon, issueCharges, stopSchedules, voidIssued } from './schedules';

/** Restarts the schedules that a move-out stopped, and gives all of the household's. */
async function resumeSchedules(
  { db }: Work,
  tenancyId: string,
): Promise<{ id: string; timezone: string; locale: string }[]> {
  // A schedule has one charge a month, so those that the move-out voided make way.
  await sql`
    update charges c set "scheduleId" = null from rent_schedules s
    where s."tenancyId" = ${tenancyId} and c."scheduleId" = s.id and c.status = 'void' and c."dueDate" >= s."resumesOn"`.execute(
    db,
  );
  return db
    .updateTable('rent_schedules as s')
    .from('buildings as b')
    .set({ nextDueDate: sql`coalesce(s."resumesOn", s."nextDueDate")`, resumesOn: null })
    .whereRef('b.id', '=', 's.buildingId')
    .where('s.tenancyId', '=', tenancyId)
    .returning(['s.id', 'b.timezone', 'b.locale'])
    .execute();
}

export const reactions: Reactions = {
  /** Rent that was due by the last day is charged, and unpaid rent that was issued ahead is taken back. */
  async movedOut(work, { buildingId, tenancyId, lastDay }) {
    const schedules = await resumeSchedules(work, tenancyId);
    const [building] = schedules;
    if (!building) return;
    const [keeper, ids] = [{ buildingId, by: null }, schedules.map(({ id }) => id)];
    await issueCharges(work, keeper, ids, lastDay);
    const reason = translator(building.locale)('rent.movedOutReason');
    const { voided } = await voidIssued(work, keeper, ids, { dueAfter: lastDay, reason });
    await sql`
      update rent_schedules s set "resumesOn" = least("nextDueDate", (
        select min("dueDate") from charges c
        where c."scheduleId" = s.id and c.id = any(${voided}::uuid[]) and not exists (
          select from charges where "scheduleId" = s.id and "dueDate" > c."dueDate" and status <> 'void')))
      where "tenancyId" = ${tenancyId} and "nextDueDate" is not null`.execute(work.db);
    await stopSchedules(work, keeper, ids);
    await announceLedger(work, { buildingId, tenancyId });
  },

  async movedBackIn(work, { buildingId, tenancyId }) {
    const schedules = await resumeSchedules(work, tenancyId);
    const [building] = schedules;
    if (!building) return;
    const ids = schedules.map(({ id }) => id);
    await issueCharges(work, { buildingId, by: null }, ids, horizon(dateIn(building.timezone, work.now)));
    await announceLedger(work, { buildingId, tenancyId });
  },
};
