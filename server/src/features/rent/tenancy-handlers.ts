import { addDays, dateIn } from '@resident/domain/core/calendar';
import { found, Refusal } from '@resident/domain/core/refusal';
import { rentApi } from '@resident/domain/features/rent/contract';
import { namesAlike, periodOf } from '@resident/domain/features/rent/schedule-rules';
import { sql } from 'kysely';
import { type ActorWork, type Handler, write } from '../../core/http/handler';
import { holdTenancy } from '../portfolio/surface';
import { keeperOf } from './charges';
import { announceLedger, lockCharge, restate } from './locked-charge';
import { requireTenancy } from './reports';
import { horizon, insertSchedules, issueCharges, stopSchedules } from './schedules';
import { closePages } from './settle';

async function lockRunning(
  { db, actor: { buildingId } }: ActorWork,
  id: string,
): Promise<{ buildingId: string; tenancyId: string; firstDueDate: string }> {
  const row = await db
    .selectFrom('rent_schedules')
    .selectAll()
    .where((eb) => eb.and({ id, buildingId }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  const schedule = found(row, 'scheduleId');
  if (schedule.nextDueDate === null) throw new Refusal(409, 'rent.errors.schedule_stopped');
  return schedule;
}

/** A second schedule of the same name, or one over months already charged under it, would charge twice. */
async function refuseTwin(
  { db }: ActorWork,
  { tenancyId, description, firstDueDate }: { tenancyId: string; description: string; firstDueDate: string },
): Promise<void> {
  const alike = sql<boolean>`"tenancyId" = ${tenancyId} and lower(description) in (lower(${description}), ${sql.join(namesAlike(description))})`;
  const running = db
    .selectFrom('rent_schedules')
    .select('id')
    .where(alike)
    .where('nextDueDate', 'is not', null);
  if (await running.executeTakeFirst())
    throw new Refusal(409, 'rent.errors.schedule_exists', { field: 'description' });
  const charged = db
    .selectFrom('charges')
    .select('id')
    .where(alike)
    .where('period', '>=', periodOf(firstDueDate))
    .where('status', '<>', 'void');
  if (await charged.executeTakeFirst())
    throw new Refusal(409, 'rent.errors.already_charged', { field: 'firstDueDate' });
}

export const tenancyHandlers: Handler[] = [
  write(rentApi.startSchedule, async (work, { params: { tenancyId }, body }) => {
    const { db, actor, now } = work;
    await holdTenancy(db, actor, tenancyId);
    const today = dateIn(actor.timezone, now);
    if (body.firstDueDate < addDays(today, -366))
      throw new Refusal(400, 'rent.errors.too_far_back', { field: 'firstDueDate' });
    await refuseTwin(work, { ...body, tenancyId });
    const [id = ''] = await insertSchedules(work, keeperOf(work), [{ ...body, tenancyId }]);
    await issueCharges(work, keeperOf(work), [id], horizon(today));
    await announceLedger(work, { ...actor, tenancyId });
    return { id };
  }),

  write(rentApi.changeRent, async (work, { params: { scheduleId }, body }) => {
    const { db, actor } = work;
    const schedule = await lockRunning(work, scheduleId);
    const issued = await db
      .selectFrom('charges')
      .select('id')
      .where('scheduleId', '=', scheduleId)
      .where('dueDate', '>=', body.startsOn)
      .where('status', '<>', 'void')
      .executeTakeFirst();
    if (issued) throw new Refusal(409, 'rent.errors.already_issued', { field: 'startsOn' });
    const { amountCents } = body;
    const startsOn = body.startsOn < schedule.firstDueDate ? schedule.firstDueDate : body.startsOn;
    await db
      .insertInto('rent_amounts')
      .values({ scheduleId, startsOn, amountCents })
      .onConflict((conflict) => conflict.columns(['scheduleId', 'startsOn']).doUpdateSet({ amountCents }))
      .execute();
    await work.audit({ ...keeperOf(work), action: 'schedule.changed', subjectId: scheduleId, details: body });
    await announceLedger(work, { ...actor, tenancyId: schedule.tenancyId });
    return { ok: true };
  }),

  write(rentApi.stopSchedule, async (work, { params: { scheduleId } }) => {
    const schedule = await lockRunning(work, scheduleId);
    await stopSchedules(work, keeperOf(work), [scheduleId]);
    await announceLedger(work, schedule);
    return { ok: true };
  }),

  write(rentApi.hold, async (work, { params: { tenancyId }, body }) => {
    const { db, actor } = work;
    await requireTenancy(db, actor, tenancyId);
    await db
      .insertInto('payment_holds')
      .values({ ...body, tenancyId })
      .onConflict((conflict) => conflict.column('tenancyId').doUpdateSet(body))
      .execute();
    // Locking every open charge makes a Pay that is under way either finish first or see the hold.
    const open = await db
      .selectFrom('charges')
      .select(['id', 'pending'])
      .where('tenancyId', '=', tenancyId)
      .where('openCents', '>', sql.lit(0))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    for (const { id } of open.filter(({ pending }) => pending === 'page')) {
      const { withdrawn } = await restate(work, await lockCharge(work, id), { withdrawPage: true });
      await closePages(work, withdrawn);
    }
    await work.audit({ ...keeperOf(work), action: 'payments.held', subjectId: tenancyId, details: body });
    await announceLedger(work, { ...actor, tenancyId });
    return { ok: true };
  }),

  write(rentApi.release, async (work, { params: { tenancyId } }) => {
    await requireTenancy(work.db, work.actor, tenancyId);
    await work.db.deleteFrom('payment_holds').where('tenancyId', '=', tenancyId).execute();
    await work.audit({ ...keeperOf(work), action: 'payments.released', subjectId: tenancyId });
    await announceLedger(work, { ...work.actor, tenancyId });
    return { ok: true };
  }),
];
