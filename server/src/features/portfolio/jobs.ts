import { dateIn } from '@resident/domain/core/calendar';
import { hasLeft } from '@resident/domain/features/portfolio/turnover-rules';
import type { Job } from '../../core/jobs/job';
import { inTransaction, type Work } from '../../core/work';
import { moveOut } from './move-out';

async function moveOutIfDue(work: Work, id: string, today: string): Promise<void> {
  const tenancy = await work.db
    .selectFrom('tenancies')
    .selectAll()
    .where('id', '=', id)
    .where('movedOutOn', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (tenancy?.lastDay && hasLeft(tenancy.lastDay, today))
    await moveOut(work, tenancy, tenancy.lastDay, null);
}

/** Midnight falls on some quarter hour in every zone. A late run still goes by each household's own last day. */
export const runMoveOuts: Job<object> = {
  name: 'run-move-outs',
  cron: '*/15 * * * *',
  concurrency: 1,
  async run(services) {
    const now = services.clock();
    const leaving = await services.db
      .selectFrom('tenancies as t')
      .innerJoin('buildings as b', 'b.id', 't.buildingId')
      .select(['t.id', 'b.timezone'])
      .where('t.movedOutOn', 'is', null)
      // No building's yesterday is later than the date in UTC.
      .where('t.lastDay', '<=', dateIn('UTC', now))
      .execute();
    const failures: unknown[] = [];
    for (const { id, timezone } of leaving) {
      await inTransaction(services, (work) => moveOutIfDue(work, id, dateIn(timezone, now))).catch(
        (error: unknown) => failures.push(error),
      );
    }
    if (failures.length > 0) throw new AggregateError(failures, 'Some households could not be moved out');
  },
};
