import type { Billed } from '@resident/domain/features/imports/repeats';
import { sql } from 'kysely';
import type { Db } from '../../core/database/database';
import { anyOf, inBatches } from '../../core/database/sql';
import type { Work } from '../../core/work';
import { announceBooks, type Bookkeeper, insertCharges, type NewCharge, voidUnpaid } from './charges';
import { insertSchedules, lastDayOfStay, type NewSchedule, stopSchedules, voidIssued } from './schedules';
import { sweepRent } from './jobs';

/** Rows to a statement, so that none comes near the database's time limit. */
const batchSize = 5000;

/** Adds and audits charges in the building's currency. Open screens refresh; nobody is notified. */
export async function addCharges(work: Work, keeper: Bookkeeper, charges: NewCharge[]): Promise<void> {
  for (const batch of inBatches(charges, batchSize)) await insertCharges(work, keeper, batch);
  announceBooks(work, keeper.buildingId);
}

/** Starts monthly schedules, whose charges a job then issues. Gives how many: a household that left gets none. */
export async function startSchedules(
  work: Work,
  keeper: Bookkeeper,
  schedules: NewSchedule[],
): Promise<number> {
  let started = 0;
  for (const batch of inBatches(schedules, batchSize))
    started += (await insertSchedules(work, keeper, batch)).length;
  await work.enqueue(sweepRent, {});
  announceBooks(work, keeper.buildingId);
  return started;
}

/**
 * Stops an import's schedules, and voids its charges and theirs. Those with money paid or on its way are `kept`:
 * to undo all or nothing, throw when there are any.
 */
export async function voidImported(
  work: Work,
  keeper: Bookkeeper,
  importId: string,
  reason: string,
): Promise<{ voided: number; kept: number }> {
  const idsIn = async (table: 'charges' | 'rent_schedules'): Promise<string[][]> => {
    const rows = await work.db
      .selectFrom(table)
      .select('id')
      .where((eb) => eb.and({ importId, buildingId: keeper.buildingId }))
      .orderBy('id')
      .execute();
    const ids = rows.map(({ id }) => id);
    return inBatches(ids, batchSize);
  };
  const outcomes = [];
  for (const ids of await idsIn('rent_schedules')) {
    await stopSchedules(work, keeper, ids);
    outcomes.push(await voidIssued(work, keeper, ids, { dueAfter: '-infinity', reason }));
  }
  for (const ids of await idsIn('charges')) outcomes.push(await voidUnpaid(work, keeper, ids, reason));
  announceBooks(work, keeper.buildingId);
  return {
    voided: outcomes.flatMap(({ voided }) => voided).length,
    kept: outcomes.flatMap(({ kept }) => kept).length,
  };
}

/** What a building's tenancies are charged for these periods, void charges aside, or will be by a schedule. */
export async function billedIn(db: Db, buildingId: string, periods: string[]): Promise<Billed[]> {
  const charged = await db
    .selectFrom('charges')
    .select(['tenancyId', 'period', 'description', 'amountCents', 'dueDate', 'importId'])
    .select(sql<boolean>`"scheduleId" is not null`.as('scheduled'))
    .where('buildingId', '=', buildingId)
    .where('period', '=', anyOf(periods))
    .where('status', '<>', 'void')
    .execute();
  const { rows: planned } = await sql<Billed>`
    select s."tenancyId", period, s.description, null as "dueDate", s."importId", true as scheduled, (
      select "amountCents" from rent_amounts
      where "scheduleId" = s.id and to_char("startsOn", 'YYYY-MM') <= period order by "startsOn" desc limit 1)
    from rent_schedules s, unnest(${periods}::text[]) period
    where s."buildingId" = ${buildingId} and s."nextDueDate" is not null
      and to_char(s."nextDueDate", 'YYYY-MM') <= period
      and period <= coalesce(to_char(${lastDayOfStay}, 'YYYY-MM'), period)`.execute(db);
  return [...charged, ...planned];
}
