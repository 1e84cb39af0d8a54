import type { Page, PageQuery } from '@resident/domain/core/page';
import { found, Refusal } from '@resident/domain/core/refusal';
import { communityApi as api } from '@resident/domain/features/community/contract';
import type { Message } from '@resident/domain/features/community/shapes';
import { sql } from 'kysely';
import type { Ask } from '../../core/access/statement';
import { toPage, windowOf } from '../../core/database/paging';
import { type Handler, quickRead, write } from '../../core/http/handler';
import { eraseAnswers } from '../../core/http/stored-answers';
import { listTopics, lockRooms, openPrivate, showConversation } from './conversations';
import { findNeighbour } from './people';
import { ofKind, sendMessage, startThread, type Target } from './posting';
import { dmList, messageList, standing, threadList } from './queries';
import { dropHolds } from './reviews';
import { wordsOf } from './search';
import { changeMessages } from './states';

const anyKind = ({ conversationId }: { conversationId: string }): Target => ({
  conversationId,
  field: 'conversationId',
});
const thread = ({ threadId }: { threadId: string }): Target => ({
  conversationId: threadId,
  field: 'threadId',
  only: 'thread',
});

async function listMessages(ask: Ask, target: Target, query: PageQuery): Promise<Page<Message>> {
  const { rows } = ofKind(await ask(messageList, { ...target, ...windowOf(query) }), target);
  return toPage(rows, query.limit);
}

export const handlers: Handler[] = [
  quickRead(api.standing, ({ ask }) => ask(standing, {})),

  write(api.acceptRules, async ({ db, actor: { buildingId, userId }, now, announce }) => {
    await db
      .insertInto('community_members')
      .values({ buildingId, userId, rulesAcceptedAt: now })
      .onConflict((conflict) =>
        conflict.columns(['buildingId', 'userId']).doUpdateSet({ rulesAcceptedAt: now }),
      )
      .execute();
    announce({ userId }, 'moderation');
    return { ok: true };
  }),

  quickRead(api.threads, async ({ ask, query }) => {
    const given = {
      ...windowOf(query),
      topic: query.topic ?? null,
      search: wordsOf(query.search ?? '').join(' '),
    };
    return toPage(await ask(threadList(query.search ? 'search' : 'browse'), given), query.limit);
  }),
  write(api.startThread, (work, { body }) => startThread(work, body)),
  quickRead(api.threadMessages, ({ ask, params, query }) => listMessages(ask, thread(params), query)),
  write(api.reply, (work, { params, body }) => sendMessage(work, thread(params), body)),

  quickRead(api.dms, async ({ ask, query }) => toPage(await ask(dmList, windowOf(query)), query.limit)),
  write(api.startDm, async (work, { body }) => {
    const { id, userId, floor, present } = await findNeighbour(work, body.personId);
    if (!present) throw new Refusal(409, 'community.errors.not_a_neighbour', { field: 'personId' });
    const { buildingId, membershipId } = work.actor;
    return showConversation(
      work.ask,
      await openPrivate(work, buildingId, { authorId: id, userId, authorFloor: floor }, membershipId),
    );
  }),

  quickRead(api.conversation, ({ ask, params }) => showConversation(ask, params.conversationId)),
  quickRead(api.messages, ({ ask, params, query }) => listMessages(ask, anyKind(params), query)),
  write(api.send, (work, { params, body }) => sendMessage(work, anyKind(params), body)),

  write(api.markRead, async ({ db, ask, actor, announce }, { params: { conversationId }, body }) => {
    const { kind } = await showConversation(ask, conversationId);
    const readPosition = sql<number>`(select least("lastPosition", ${body.position}) from conversations where id = ${conversationId})`;
    await db
      .insertInto('participants')
      .values({ conversationId, membershipId: actor.membershipId, readPosition })
      .onConflict((conflict) =>
        conflict
          .columns(['conversationId', 'membershipId'])
          .doUpdateSet({ readPosition: sql`greatest(participants."readPosition", excluded."readPosition")` }),
      )
      .execute();
    announce({ userId: actor.userId }, listTopics[kind]);
    return { ok: true };
  }),

  write(api.mute, async ({ db, ask, actor, announce }, { params: { conversationId }, body: { muted } }) => {
    await showConversation(ask, conversationId);
    await db
      .insertInto('participants')
      .values({ conversationId, membershipId: actor.membershipId, muted })
      .onConflict((conflict) => conflict.columns(['conversationId', 'membershipId']).doUpdateSet({ muted }))
      .execute();
    announce({ userId: actor.userId }, 'messages');
    return { ok: true };
  }),

  write(api.deleteMessage, async (work, { params: { messageId } }) => {
    const own = await work.db
      .selectFrom('messages')
      .select(['conversationId', 'position'])
      .where((eb) => eb.and({ id: messageId, authorId: work.actor.membershipId }))
      .executeTakeFirst();
    const { conversationId, position } = found(own, 'messageId');
    const [room] = await lockRooms(work.db, [conversationId]);
    await changeMessages(work, found(room, 'messageId'), [messageId], { state: 'deleted' });
    await dropHolds(work, [messageId]);
    // The answer that started a thread has its title.
    await eraseAnswers(
      work.db,
      position === 1 ? [messageId, conversationId] : [messageId],
      work.actor.userId,
    );
    return { ok: true };
  }),
];
