import { randomUUID } from 'node:crypto';
import { addDays } from '@resident/domain/core/calendar';
import { amountOn, dueDateAfter, leadDays, periodOf } from '@resident/domain/features/rent/schedule-rules';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { recordsOf } from '../../core/database/deferred';
import { anyOf } from '../../core/database/sql';
import type { Work } from '../../core/work';
import { auditAll, type Bookkeeper, insertCharges, type NewCharge, voidUnpaid } from './charges';

export interface NewSchedule {
  tenancyId: string;
  description: string;
  amountCents: number;
  firstDueDate: string;
}

/** Gives the new ids. A household that has moved out gets no schedule, and none can move out meanwhile. */
export async function insertSchedules(
  work: Work,
  keeper: Bookkeeper,
  schedules: NewSchedule[],
): Promise<string[]> {
  const rows = schedules.map((schedule) => ({ ...schedule, id: randomUUID() }));
  const { rows: started } = await sql<{ id: string }>`
    with given as (
      select given.*, t."buildingId"
      from ${recordsOf(rows)} as given (id uuid, "tenancyId" uuid, description text,
        "amountCents" bigint, "firstDueDate" date)
      join tenancies t on t.id = given."tenancyId"
      where t."buildingId" = ${keeper.buildingId} and t."movedOutOn" is null
      for share of t
    ), amounts as (
      insert into rent_amounts select id, "firstDueDate", "amountCents" from given
    )
    insert into rent_schedules
      (id, "buildingId", "tenancyId", description, "firstDueDate", "nextDueDate", "createdAt")
    select id, "buildingId", "tenancyId", description, "firstDueDate", "firstDueDate", ${work.now}::timestamptz
    from given returning id`.execute(work.db);
  const ids = started.map(({ id }) => id);
  await auditAll(work, keeper, 'schedule.started', ids);
  return ids;
}

/** The last due date for which a schedule has issued its charge by `today`. */
export function horizon(today: string): string {
  return addDays(today, leadDays);
}

/** The last day of the household of a schedule `s`. Nothing is issued for after it. */
export const lastDayOfStay = sql<string | null>`(select "lastDay" from tenancies where id = s."tenancyId")`;

/** Whether a schedule `s` has another charge to come. */
export const hasNextCharge = sql<boolean>`s."nextDueDate" <= coalesce(${lastDayOfStay}, 'infinity')`;

/** Issues every charge of these schedules that is due by `until`, months that were missed too. */
export async function issueCharges(
  work: Work,
  keeper: Bookkeeper,
  scheduleIds: string[],
  until: string,
): Promise<void> {
  const { db } = work;
  const locked = await db
    .selectFrom('rent_schedules')
    .select('id')
    .where('id', '=', anyOf(scheduleIds))
    .where('nextDueDate', '<=', until)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (locked.length === 0) return;
  // Read apart from the lock, to see a rent change for which the lock had to wait.
  const schedules = await db
    .selectFrom('rent_schedules as s')
    .select(['id', 'tenancyId', 'description', 'firstDueDate', 'nextDueDate', lastDayOfStay.as('lastDay')])
    // A schedule that a move-out rewound passes over the months that were paid ahead.
    .select(
      sql<string[]>`array(select period from charges
      where "scheduleId" = s.id and period >= to_char(s."nextDueDate", 'YYYY-MM'))`.as('issued'),
    )
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('rent_amounts')
          .select(['startsOn', 'amountCents'])
          .whereRef('scheduleId', '=', 's.id')
          .orderBy('startsOn'),
      ).as('amounts'),
    )
    .where('id', '=', anyOf(locked.map(({ id }) => id)))
    .$narrowType<{ nextDueDate: string }>()
    .execute();

  const charges: NewCharge[] = [];
  const advanced = schedules.map(
    ({ id, tenancyId, description, firstDueDate, nextDueDate, amounts, lastDay, issued }) => {
      let dueDate = nextDueDate;
      for (
        ;
        dueDate <= until && dueDate <= (lastDay ?? until);
        dueDate = dueDateAfter(dueDate, firstDueDate)
      ) {
        if (issued.includes(periodOf(dueDate))) continue;
        const amountCents = amountOn(dueDate, amounts);
        charges.push({
          scheduleId: id,
          tenancyId,
          description,
          period: periodOf(dueDate),
          dueDate,
          amountCents,
        });
      }
      return dueDate;
    },
  );
  await insertCharges(work, keeper, charges);
  await sql`
    update rent_schedules s set "nextDueDate" = given.date
    from unnest(${schedules.map(({ id }) => id)}::uuid[], ${advanced}::date[]) given (id, date)
    where s.id = given.id`.execute(db);
}

export async function stopSchedules(work: Work, keeper: Bookkeeper, scheduleIds: string[]): Promise<void> {
  const stopped = await work.db
    .updateTable('rent_schedules')
    .set({ nextDueDate: null })
    .where('id', '=', anyOf(scheduleIds))
    .where('nextDueDate', 'is not', null)
    .returning('id')
    .execute();
  const stoppedIds = stopped.map(({ id }) => id);
  await auditAll(work, keeper, 'schedule.stopped', stoppedIds);
}

/** Voids the unpaid charges that these schedules have issued for after a date. */
export async function voidIssued(
  work: Work,
  keeper: Bookkeeper,
  scheduleIds: string[],
  { dueAfter, reason }: { dueAfter: string; reason: string },
): ReturnType<typeof voidUnpaid> {
  const issued = await work.db
    .selectFrom('charges')
    .select('id')
    .where('scheduleId', '=', anyOf(scheduleIds))
    .where('dueDate', '>', dueAfter)
    .execute();
  const issuedIds = issued.map(({ id }) => id);
  return voidUnpaid(work, keeper, issuedIds, reason);
}
