import type { ConversationKind } from '@resident/domain/features/community/rules';
import { type Expression, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../core/database/database';
import type { PersonalData } from '../../core/lifecycle';
import type { Tables } from '../../schema/tables';
import { nameOf } from './fragments';

export function messagesBy(db: Db, userId: Expression<string>, kind: ConversationKind): Expression<unknown> {
  // Set apart, so that a conversation is looked up once and not for each of its messages.
  const writtenIn = sql<Pick<Tables['conversations'], 'id' | 'title'> & { building: string }>`(
    select id, title, "authorId", "otherId", (select name from buildings where id = "buildingId") as building
    from conversations
    where kind = ${sql.lit(kind)} and id = any(array(select distinct "conversationId" from messages where "userId" = ${userId}))
    offset 0)`;
  return jsonArrayFrom(
    db
      .selectFrom(writtenIn.as('c'))
      .innerJoin('messages as m', 'm.conversationId', 'c.id')
      .select(['c.building', 'm.body', 'm.state', 'm.removalReason', 'm.createdAt'])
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
      .orderBy('m.createdAt'),
  );
}

export const personalData: PersonalData = (db, userId) => ({
  boardPosts: messagesBy(db, userId, 'thread'),
  directMessages: messagesBy(db, userId, 'dm'),
  blockedPeople: jsonArrayFrom(
    db.selectFrom('blocks').select(nameOf('blocks.blockedUserId').as('name')).where('userId', '=', userId),
  ),
  openReports: jsonArrayFrom(
    db.selectFrom('reports').select(['reason', 'createdAt']).where('userId', '=', userId),
  ),
  houseRules: jsonArrayFrom(
    db
      .selectFrom('community_members')
      .innerJoin('buildings as b', 'b.id', 'buildingId')
      .select(['b.name as building', 'rulesAcceptedAt', 'suspendedUntil', 'suspensionReason'])
      .where('userId', '=', userId),
  ),
});
