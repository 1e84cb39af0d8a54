import type { ConversationKind } from '@resident/domain/features/community/rules';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../core/database/database';
import { anyOf } from '../../core/database/sql';
import type { PersonalData } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { announceLists, lockRooms } from './conversations';
import { nameOf } from './fragments';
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

export async function forgetNeighbour(work: Work, { userId }: { userId: string }): Promise<void> {
  const { db } = work;
  await eraseMessages(work, userId, ['thread', 'dm']);
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.or({ userId, blockedUserId: userId }))
    .execute();
  await db.deleteFrom('community_members').where('userId', '=', userId).execute();
}

export function messagesBy(db: Db, userId: string, kind: ConversationKind): Promise<object[]> {
  return db
    .selectFrom('messages as m')
    .innerJoin('conversations as c', 'c.id', 'm.conversationId')
    .innerJoin('buildings as b', 'b.id', 'c.buildingId')
    .select(['b.name as building', 'm.body', 'm.state', 'm.removalReason', 'm.createdAt'])
    .$if(kind === 'thread', (posts) => posts.select('c.title as thread'))
    .$if(kind === 'dm', (sent) =>
      sent.select(
        sql`(select ${nameOf('them.userId')} from memberships them where them.id in (c."authorId", c."otherId") and them.id <> m."authorId")`.as(
          'to',
        ),
      ),
    )
    .where('m.userId', '=', userId)
    .where('m.state', '<>', 'deleted')
    .where('c.kind', '=', kind)
    .orderBy('m.createdAt')
    .execute();
}

export const neighbourData: PersonalData = async (db, userId) => ({
  boardPosts: await messagesBy(db, userId, 'thread'),
  directMessages: await messagesBy(db, userId, 'dm'),
  blockedPeople: await db
    .selectFrom('blocks')
    .select(nameOf('blocks.blockedUserId').as('name'))
    .where('userId', '=', userId)
    .execute(),
  openReports: await db
    .selectFrom('reports')
    .select(['reason', 'createdAt'])
    .where('userId', '=', userId)
    .execute(),
  houseRules: await db
    .selectFrom('community_members')
    .innerJoin('buildings as b', 'b.id', 'buildingId')
    .select(['b.name as building', 'rulesAcceptedAt', 'suspendedUntil', 'suspensionReason'])
    .where('userId', '=', userId)
    .execute(),
});
