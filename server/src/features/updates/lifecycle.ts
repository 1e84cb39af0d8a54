import type { Reactions } from '../../core/lifecycle';

export const reactions: Reactions = {
  async accountDeleted({ db }, { userId }) {
    const own = db.selectFrom('memberships').select('id').where('userId', '=', userId);
    await db.deleteFrom('post_reads').where('membershipId', 'in', own).execute();
  },
};
