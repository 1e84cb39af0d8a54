import type { Job } from '../../core/jobs/job';
import { inTransaction } from '../../core/work';
import { tellHolders } from './notices';

export const remindOfBookings: Job<object> = {
  name: 'remind-of-bookings',
  cron: '*/5 * * * *',
  concurrency: 1,
  run: (services) =>
    inTransaction(services, async (work) => {
      const due = await work.db
        .updateTable('bookings')
        .set({ remindAt: null })
        .where('remindAt', '<=', work.now)
        .returning(['id', 'startsAt'])
        .execute();
      // After an outage some will have begun.
      const ahead = due.filter(({ startsAt }) => startsAt > work.now);
      await tellHolders(work, 'reminder', ahead);
    }),
};
