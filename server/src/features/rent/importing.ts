import type { Billed } from '@resident/domain/features/imports/repeats';
import { sql } from 'kysely';
import type { Db } from '../../core/database/database';
import { anyOf, inBatches } from '../../core/database/sql';
import type { Work } from '../../core/work';
import { announceBooks, type Bookkeeper, insertCharges, type NewCharge, voidUnpaid } from './charges';
import { insertSchedules, lastDayOfStay, type NewSchedule } from './schedules';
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

/** Voids an import's charges. Those with money paid or on its way are `kept`: to undo all or nothing, throw then. */
export async function voidImported(
  work: Work,
  keeper: Bookkeeper,
  importId: string,
  reason: string,
): Promise<{ voided: number; kept: number }> {
  const charges = await work.db
    .selectFrom('charges')
    .select('id')
    .where((eb) => eb.and({ importId, buildingId: keeper.buildingId }))
    .orderBy('id')
    .execute();
  const ids = charges.map(({ id }) => id);
  const outcomes = [];
  for (const batch of inBatches(ids, batchSize)) outcomes.push(await voidUnpaid(work, keeper, batch, reason));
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
    .where('buildingId', '=', buildingId)
    .where('period', '=', anyOf(periods))
    .where('status', '<>', 'void')
    .execute();
  const { rows: planned } = await sql<Billed>`
    select s."tenancyId", period, s.description, null as "dueDate", null as "importId", (
      select "amountCents" from rent_amounts
      where "scheduleId" = s.id and to_char("startsOn", 'YYYY-MM') <= period order by "startsOn" desc limit 1)
    from rent_schedules s, unnest(${periods}::text[]) period
    where s."buildingId" = ${buildingId} and s."nextDueDate" is not null
      and to_char(s."nextDueDate", 'YYYY-MM') <= period
      and period <= coalesce(to_char(${lastDayOfStay}, 'YYYY-MM'), period)`.execute(db);
  return [...charged, ...planned];
}

/** What a building's tenancies are charged for in this period or any later one, or have a schedule for. */
export function billedFrom(
  db: Db,
  buildingId: string,
  period: string,
): Promise<Pick<Billed, 'tenancyId' | 'description'>[]> {
  const scheduled = db
    .selectFrom('rent_schedules')
    .select(['tenancyId', 'description'])
    .where('buildingId', '=', buildingId)
    .where('nextDueDate', 'is not', null);
  return db
    .selectFrom('charges')
    .select(['tenancyId', 'description'])
    .where('buildingId', '=', buildingId)
    .where('period', '>=', period)
    .where('status', '<>', 'void')
    .union(scheduled)
    .execute();
}
