import type { Topic } from '@resident/domain/core/live';
import { found } from '@resident/domain/core/refusal';
import type { ConversationKind } from '@resident/domain/features/community/rules';
import type { Conversation } from '@resident/domain/features/community/shapes';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { type Ask, statement } from '../../core/access/statement';
import type { Db } from '../../core/database/database';
import type { RoomGuard } from '../../core/live/socket';
import type { Work } from '../../core/work';
import type { Author } from '../../schema/community';
import { blockId, counterpartId, isOpen, visibleConversation } from './fragments';
import { conversationDetail } from './queries';

/** What a change needs to know of its conversation. */
export interface Room {
  id: string;
  kind: ConversationKind;
  buildingId: string;
  title: string | null;
  /** The two neighbours, or else the author. */
  userIds: string[];
}

const roomColumns = [
  'c.id',
  'c.kind',
  'c.buildingId',
  'c.title',
  sql<string[]>`array(select "userId"::text from memberships where id in (c."authorId", c."otherId"))`.as(
    'userIds',
  ),
] as const;

/**
 * Every change to a conversation's messages holds this lock until it commits. So positions have no
 * duplicates, and sockets hear messages in the order of their positions.
 */
export const lockedConversation = statement({ conversationId: 'uuid' }, (eb, { conversationId }) =>
  jsonObjectFrom(
    eb
      .selectFrom('conversations as c')
      .select(roomColumns)
      .select([
        isOpen.as('open'),
        sql<boolean>`${blockId} is not null`.as('blocking'),
        sql<boolean>`c.kind = 'dm' and exists (
          select from blocks b join memberships them using ("userId")
          where them.id = ${counterpartId} and b."blockedUserId" = actor."userId")`.as('blocked'),
        counterpartId.as('counterpartId'),
      ])
      .where('c.id', '=', conversationId)
      .where(visibleConversation)
      .forNoKeyUpdate(),
  ),
);

/** The same lock, for a caller whose right to change them is already settled. */
export function lockRooms(db: Db, ids: string[]): Promise<Room[]> {
  return db
    .selectFrom('conversations as c')
    .select(roomColumns)
    .where('c.id', '=', sql<string>`any(${ids})`)
    .orderBy('c.id')
    .forNoKeyUpdate()
    .execute();
}

export async function showConversation(ask: Ask, conversationId: string): Promise<Conversation> {
  return found(await ask(conversationDetail, { conversationId }), 'conversationId');
}

/** Finds or starts a neighbours' conversation, or with no `otherId` the author's with the office. */
export async function openPrivate(
  { db, now }: Work,
  buildingId: string,
  author: Author,
  otherId: string | null = null,
): Promise<string> {
  const kind = otherId === null ? 'office' : 'dm';
  await db
    .insertInto('conversations')
    .values({ ...author, buildingId, kind, otherId, activeAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const sides = [author.authorId, otherId];
  const { id } = await db
    .selectFrom('conversations')
    .select('id')
    .where('kind', '=', sql.lit(kind))
    .where('authorId', 'in', sides)
    .$if(kind === 'dm', (between) => between.where('otherId', 'in', sides))
    .executeTakeFirstOrThrow();
  return id;
}

/** The lists that show each kind. */
export const listTopics: Record<ConversationKind, Topic> = {
  thread: 'threads',
  dm: 'conversations',
  office: 'office',
};

export function announceLists({ announce }: Work, { kind, buildingId, userIds }: Room): void {
  if (kind === 'thread') announce({ buildingId, permission: 'community.use' }, 'threads');
  else for (const userId of userIds) announce({ userId }, listTopics[kind]);
  if (kind === 'office') announce({ staffOf: buildingId, permission: 'office.answer' }, 'office');
}

export function roomGuard(kind: ConversationKind): RoomGuard {
  return async (ask, conversationId) => (await ask(conversationDetail, { conversationId }))?.kind === kind;
}
