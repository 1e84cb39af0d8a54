import { sql } from 'kysely';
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
