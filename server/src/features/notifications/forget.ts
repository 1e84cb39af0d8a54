import { later } from '@resident/domain/core/calendar';
import { deliveryTimes } from '@resident/domain/features/notifications/rules';
import { sql } from 'kysely';
import type { Job } from '../../core/jobs/job';
import type { Reactions } from '../../core/lifecycle';

export const reactions: Reactions = {
  async movedOut({ db }, { tenancyId }) {
    await sql`
      delete from inbox_entries e using memberships m, notifications n
      where m.id = e."membershipId" and n.id = e."notificationId"
        and m."tenancyId" = ${tenancyId} and not n."reachesFormer"`.execute(db);
  },
  async memberRemoved({ db }, { membershipId }) {
    await db.deleteFrom('inbox_entries').where('membershipId', '=', membershipId).execute();
  },
  async accountDeleted({ db }, { userId }) {
    const memberships = db.selectFrom('memberships').select('id').where('userId', '=', userId);
    await db.deleteFrom('inbox_entries').where('membershipId', 'in', memberships).execute();
    await db.deleteFrom('notification_mutes').where('userId', '=', userId).execute();
  },
};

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
