import type { ConversationKind } from '@resident/domain/features/community/rules';
import { sql, type SqlBool } from 'kysely';
import { anyOf } from '../../core/database/sql';
import type { Reactions } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { announceLists, lockRooms } from './conversations';
import { withdrawNotices } from './notices';
import { dropHolds } from './reviews';
import { summarise } from './store';

/** Erases what someone wrote. A manager's answers from the office are the operator's, and stay. */
export async function eraseMessages(work: Work, userId: string, kinds: ConversationKind[]): Promise<void> {
  const { db } = work;
  const written = await db
    .selectFrom('messages as m')
    .innerJoin('conversations as c', 'c.id', 'm.conversationId')
    .select(['m.id', 'm.conversationId'])
    .where('m.userId', '=', userId)
    .where('c.kind', '=', anyOf(kinds))
    .where(sql<SqlBool>`(c.kind <> 'office' or m."authorId" = c."authorId")`)
    .execute();
  const messageIds = written.map(({ id }) => id);
  const conversationIds = [...new Set(written.map(({ conversationId }) => conversationId))];
  const rooms = await lockRooms(db, conversationIds);
  await db
    .updateTable('messages')
    .set({ state: 'deleted', body: '', words: null, removalReason: null, revision: sql`revision + 1` })
    .where('id', '=', anyOf(messageIds))
    .execute();
  await summarise(db, conversationIds);
  await dropHolds(work, messageIds);
  for (const room of rooms) {
    await withdrawNotices(work, room);
    announceLists(work, room);
    work.announce({ buildingId: room.buildingId, permission: 'community.use' }, 'messages');
  }
}

export const reactions: Reactions = {
  async accountDeleted(work, { userId }) {
    const { db } = work;
    await eraseMessages(work, userId, ['thread', 'dm']);
    await db
      .deleteFrom('blocks')
      .where((eb) => eb.or({ userId, blockedUserId: userId }))
      .execute();
    await db.deleteFrom('community_members').where('userId', '=', userId).execute();
  },
};
