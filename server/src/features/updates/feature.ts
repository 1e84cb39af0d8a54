import type { Feature } from '../../core/feature';
import { postAttachments } from './attachments';
import { postClockwork } from './clockwork';
import { handlers } from './handlers';
import { readershipHandlers } from './readership';

export const updates: Feature = {
  handlers: [...handlers, ...readershipHandlers],
  sweeps: [postClockwork],
  fileOwners: [postAttachments],
  on: {
    async accountDeleted({ db }, { userId }) {
      const own = db.selectFrom('memberships').select('id').where('userId', '=', userId);
      await db.deleteFrom('post_reads').where('membershipId', 'in', own).execute();
    },
  },
  personalData: async (db, userId) => ({
    updatesRead: await db
      .selectFrom('post_reads as r')
      .innerJoin('memberships as m', 'm.id', 'r.membershipId')
      .innerJoin('posts as p', 'p.id', 'r.postId')
      .select(['p.title', 'r.readAt', 'r.acknowledgedAt'])
      .where('m.userId', '=', userId)
      .orderBy('r.readAt')
      .execute(),
  }),
};
