import { dateIn } from '@resident/domain/core/calendar';
import { translator } from '@resident/domain/core/text';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import type { Reactions } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { auditAll } from './charges';
import { announceLedger } from './locked-charge';
import { horizon, issueCharges, stopSchedules, voidIssued } from './schedules';

interface Stay {
  buildingId: string;
  tenancyId: string;
  lastDay: string | null;
}

/** Makes the schedules owe these voided charges again, in case the household stays after all. */
async function rewind({ db }: Work, chargeIds: string[]): Promise<void> {
  await sql`
    update rent_schedules s set "nextDueDate" = least(s."nextDueDate", voided.first)
    from (select "scheduleId", min("dueDate") as first from charges where id = ${anyOf(chargeIds)} group by 1) voided
    where s.id = voided."scheduleId" and s."nextDueDate" is not null`.execute(db);
  await db.updateTable('charges').set({ scheduleId: null }).where('id', '=', anyOf(chargeIds)).execute();
}

/** Charges the rent that is due by the last day, and voids what is unpaid for after it. Gives the schedules' ids. */
async function fitRentToStay(work: Work, { buildingId, tenancyId, lastDay }: Stay): Promise<string[]> {
  const schedules = await work.db
    .updateTable('rent_schedules as s')
    .from('buildings as b')
    .set({ nextDueDate: sql`coalesce(s."resumesOn", s."nextDueDate")`, resumesOn: null })
    .whereRef('b.id', '=', 's.buildingId')
    .where('s.tenancyId', '=', tenancyId)
    .returning(['s.id', 'b.timezone', 'b.locale'])
    .execute();
  const [building] = schedules;
  if (!building) return [];
  const [keeper, ids] = [{ buildingId, by: null }, schedules.map(({ id }) => id)];
  await issueCharges(work, keeper, ids, horizon(dateIn(building.timezone, work.now)));
  if (lastDay !== null) {
    const reason = translator(building.locale)('rent.movedOutReason');
    await rewind(work, (await voidIssued(work, keeper, ids, { dueAfter: lastDay, reason })).voided);
  }
  await announceLedger(work, { buildingId, tenancyId });
  return ids;
}

export const reactions: Reactions = {
  async lastDayChanged(work, stay) {
    const stopped = await work.db
      .selectFrom('rent_schedules')
      .select('id')
      .where('tenancyId', '=', stay.tenancyId)
      .where('resumesOn', 'is not', null)
      .execute();
    await auditAll(
      work,
      { buildingId: stay.buildingId, by: null },
      'schedule.resumed',
      stopped.map(({ id }) => id),
    );
    await fitRentToStay(work, stay);
  },

  async movedOut(work, stay) {
    const ids = await fitRentToStay(work, stay);
    if (ids.length === 0) return;
    await work.db
      .updateTable('rent_schedules')
      .set((eb) => ({ resumesOn: eb.ref('nextDueDate') }))
      .where('id', '=', anyOf(ids))
      .execute();
    await stopSchedules(work, { buildingId: stay.buildingId, by: null }, ids);
  },
};

/** In a query: how many schedules a move-out with this last day would stop, and which charges it would void. */
export function rentAfter(
  tenancyId: Expression<string>,
  lastDay: Expression<string>,
): Record<'schedules' | 'voidedCharges' | 'voidedCents', RawBuilder<number>> {
  const voided = sql`charges where "tenancyId" = ${tenancyId} and "scheduleId" is not null and "dueDate" > ${lastDay}
    and status <> 'void' and "paidCents" = 0 and coalesce(pending, 'page') = 'page'`;
  return {
    schedules: sql`(select count(*) from rent_schedules where "tenancyId" = ${tenancyId} and "nextDueDate" is not null)`,
    voidedCharges: sql`(select count(*) from ${voided})`,
    voidedCents: sql`(select coalesce(sum("openCents"), 0) from ${voided})`,
  };
}
