import type { ConversationKind } from '@resident/domain/features/community/rules';
import { type Expression, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../core/database/database';
import type { PersonalData } from '../../core/lifecycle';
import { nameOf } from './fragments';

export function messagesBy(db: Db, userId: Expression<string>, kind: ConversationKind): Expression<unknown> {
  return jsonArrayFrom(
    db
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
