import { sql } from 'kysely';
import type { Job } from '../../core/jobs/job';
import { inTransaction, type Work } from '../../core/work';
import { notifyAll } from '../notifications/surface';
import { reminderNotice, type Waiting, waitingColumns } from './notices';

const batchSize = 500;

/** Resolves to how many packages it dealt with. */
async function remindSome(work: Work): Promise<number> {
  const due = await work.db
    .with(
      (cte) => cte('due').materialized(),
      (db) =>
        db
          .selectFrom('packages')
          .select('id')
          .where('remindAt', '<=', work.now)
          // As text, or the households' index would be walked from end to end.
          .orderBy(sql`"tenancyId"::text`)
          .limit(batchSize)
          .forNoKeyUpdate()
          .skipLocked(),
    )
    .updateTable('packages')
    .set({ remindAt: null })
    .where('id', 'in', (eb) => eb.selectFrom('due').select('due.id'))
    .returning(waitingColumns)
    .$narrowType<{ pickupCode: string }>()
    .execute();

  const households = new Map<string, { parcel: Waiting; count: number }>();
  for (const parcel of due) {
    households.set(parcel.tenancyId, { parcel, count: (households.get(parcel.tenancyId)?.count ?? 0) + 1 });
  }
  await notifyAll(
    work,
    Array.from(households.values(), ({ parcel, count }) => reminderNotice(parcel, count)),
  );
  return due.length;
}

export const remindOfPackages: Job<object> = {
  name: 'remind-of-packages',
  cron: '17 * * * *',
  concurrency: 1,
  async run(services) {
    while ((await inTransaction(services, remindSome)) === batchSize);
  },
};
