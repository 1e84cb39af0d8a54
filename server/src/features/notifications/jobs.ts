import { later } from '@resident/domain/core/calendar';
import { deliveryTimes } from '@resident/domain/features/notifications/rules';
import { sql } from 'kysely';
import type { Job } from '../../core/jobs/job';

export const forgetOldNotifications: Job<object> = {
  name: 'forget-old-notifications',
  cron: '41 * * * *',
  concurrency: 1,
  async run({ db, clock }) {
    await sql`
      delete from deliveries d using notifications n
      where n.id = d."notificationId" and d."dueAt" is null
        and n."createdAt" < ${later(clock(), -deliveryTimes.keptAsFailed)}`.execute(db);
    // A few at a time, since each may take a whole building's inbox entries with it.
    const oldest = db.selectFrom('notifications').select('id').orderBy('id').limit(50);
    const forget = db
      .deleteFrom('notifications')
      .where('id', 'in', oldest)
      .where('createdAt', '<', later(clock(), -deliveryTimes.keptInInbox));
    let forgotten: bigint;
    do forgotten = (await forget.executeTakeFirst()).numDeletedRows;
    while (forgotten > 0);
  },
};
