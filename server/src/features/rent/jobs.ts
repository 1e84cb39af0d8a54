import { addDays, dateIn, timeIn } from '@resident/domain/core/calendar';
import { reminderDays } from '@resident/domain/features/rent/rules';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Job } from '../../core/jobs/job';
import type { Services } from '../../core/services';
import { inTransaction, type Work } from '../../core/work';
import { notifyAll } from '../notifications/surface';
import { announceBooks } from './charges';
import { householdNotice } from './notices';
import { hasNextCharge, horizon, issueCharges } from './schedules';

interface Day {
  buildingId: string;
  timezone: string;
  locale: string;
  today: string;
}
/** Does up to a batch of its work, and says how much that was. */
type Step = (work: Work, day: Day) => Promise<number>;

const batchSize = 2000;

/** A batch of open charges. One that is being changed is skipped: that change restates it, or the next run does. */
function inBatch(buildingId: string, which: Expression<SqlBool>): RawBuilder<SqlBool> {
  return sql`id = any(array(
    select id from charges where "buildingId" = ${buildingId} and "openCents" > 0 and ${which}
    limit ${sql.lit(batchSize)} for no key update skip locked))`;
}

const issue: Step = async (work, { buildingId, today }) => {
  const ready = await work.db
    .selectFrom('rent_schedules as s')
    .select('id')
    .where('buildingId', '=', buildingId)
    .where('nextDueDate', '<=', horizon(today))
    .where(hasNextCharge)
    .limit(batchSize)
    .execute();
  if (ready.length === 0) return 0;
  const ids = ready.map(({ id }) => id);
  await issueCharges(work, { buildingId, by: null }, ids, horizon(today));
  announceBooks(work, buildingId);
  return ready.length;
};

const markOverdue: Step = async (work, { buildingId, today }) => {
  const { numUpdatedRows } = await work.db
    .updateTable('charges')
    .set({ status: 'overdue' })
    .where(inBatch(buildingId, sql`status = 'due' and "dueDate" < ${today}`))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) announceBooks(work, buildingId);
  return Number(numUpdatedRows);
};

function sendNotices(notice: 'reminder' | 'overdue', which: (today: string) => Expression<SqlBool>): Step {
  return async (work, day) => {
    const charges = await work.db
      .updateTable('charges')
      .set({ lastNotice: notice })
      .where(inBatch(day.buildingId, which(day.today)))
      .returning(['id', 'tenancyId', 'description', 'dueDate', 'currency', 'openCents'])
      .execute();
    await notifyAll(
      work,
      charges.map((charge) => householdNotice({ ...day, ...charge }, notice)),
    );
    return charges.length;
  };
}

const remind = sendNotices(
  'reminder',
  (today) => sql`status = 'due' and "lastNotice" = 'none' and "dueDate" <= ${addDays(today, reminderDays)}`,
);
const warn = sendNotices('overdue', () => sql`status = 'overdue' and "lastNotice" <> 'overdue'`);

async function sweepBuilding(services: Services, building: Omit<Day, 'today'>): Promise<void> {
  const now = services.clock();
  const day = { ...building, today: dateIn(building.timezone, now) };
  const time = timeIn(building.timezone, now);
  // A charge turns overdue at midnight, but nobody is woken for it.
  const notices = time >= '09:00' && time < '21:00' ? [remind, warn] : [];
  for (const step of [issue, markOverdue, ...notices]) {
    while ((await inTransaction(services, (work) => step(work, day))) === batchSize);
  }
}

/** Each building's nightly work. Midnight falls on some quarter hour in every zone, and a repeat finds nothing to do. */
export const sweepRent: Job<object> = {
  name: 'sweep-rent',
  cron: '*/15 * * * *',
  concurrency: 1,
  async run(services) {
    const buildings = await services.db
      .selectFrom('buildings')
      .select(['id as buildingId', 'timezone', 'locale'])
      .execute();
    const failures: unknown[] = [];
    for (const building of buildings)
      await sweepBuilding(services, building).catch((error: unknown) => failures.push(error));
    if (failures.length > 0) throw new AggregateError(failures, 'Rent could not be swept in every building');
  },
};
