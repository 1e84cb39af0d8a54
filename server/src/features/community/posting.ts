import { found, Refusal } from '@resident/domain/core/refusal';
import {
  type ConversationKind,
  listedWordIn,
  postingBar,
  type PostingFacts,
  postingLimit,
  roomOf,
  type ThreadTopic,
} from '@resident/domain/features/community/rules';
import type { Conversation, Message } from '@resident/domain/features/community/shapes';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { spendAttempt } from '../../core/access/attempts';
import { statement } from '../../core/access/statement';
import type { ActorWork } from '../../core/http/handler';
import type { Author } from '../../schema/community';
import { announceLists, listTopics, lockedConversation, type Room, showConversation } from './conversations';
import { floorOf, nameOf, rulesAccepted, setting } from './fragments';
import { tellAbsentLater } from './notices';
import { suspendedUntil } from './queries';
import { openReview, quoteOf } from './reviews';
import { appendMessage } from './store';

const writerFacts = statement({}, () =>
  jsonBuildObject({
    authorName: nameOf('actor.userId'),
    authorFloor: floorOf('actor.tenancyId'),
    rulesAccepted,
    suspendedUntil,
    heldWords: sql<string[]>`coalesce(${setting('heldWords')}, '{}')`,
  }),
);

interface Admitted {
  author: Author & { authorName: string };
  heldFor: string | undefined;
}

async function admit(
  { db, ask, actor, now }: ActorWork,
  place: Pick<PostingFacts, 'kind' | 'open' | 'blocking'>,
  text: string,
): Promise<Admitted> {
  const { authorName, authorFloor, heldWords, ...writer } = await ask(writerFacts, {});
  const bar = postingBar({ ...place, ...writer }, now);
  if (bar) throw new Refusal(bar === 'closed' || bar === 'blocking' ? 409 : 403, `community.errors.${bar}`);
  // Inside the transaction on purpose: only a message that is saved counts, and a repeated one counts once.
  await spendAttempt(db, postingLimit, actor.userId, now);
  // Holding a private message would show it to staff.
  const screened = place.kind === 'thread' && actor.standing === 'resident';
  return {
    author: { authorId: actor.membershipId, userId: actor.userId, authorName, authorFloor },
    heldFor: screened ? listedWordIn(text, heldWords) : undefined,
  };
}

async function deliver(
  work: ActorWork,
  room: Room & { blocked?: boolean },
  message: Message,
  heldFor: string | undefined,
): Promise<void> {
  const own = { userId: work.actor.userId };
  if (heldFor === undefined && !room.blocked) {
    work.publish(roomOf(room), message);
    announceLists(work, room);
    await tellAbsentLater(work, message.id);
    return;
  }
  // Nobody hears of it but its author's other devices.
  work.announce(own, 'messages');
  work.announce(own, listTopics[room.kind]);
  if (heldFor === undefined) return;
  await openReview(work, {
    buildingId: room.buildingId,
    subject: message.position === 1 ? 'thread' : 'message',
    subjectId: message.id,
    personId: message.authorId,
    conversationId: room.id,
    title: room.title,
    heldFor,
    evidence: [quoteOf(message)],
  });
}

/** Where a call points, the parameter that said so, and the kind that its path allows. */
export interface Target {
  conversationId: string;
  field: string;
  only?: ConversationKind;
}

export function ofKind<Row extends { kind: ConversationKind }>(
  row: Row | null,
  { field, only }: Target,
): Row {
  return found(only === undefined || row?.kind === only ? row : null, field);
}

export async function sendMessage(
  work: ActorWork,
  target: Target,
  { body, clientKey }: Pick<Message, 'body' | 'clientKey'>,
): Promise<Message> {
  const room = ofKind(await work.ask(lockedConversation, target), target);
  const { author, heldFor } = await admit(work, room, body);
  const message = await appendMessage(work, room.id, author, {
    body,
    clientKey,
    held: heldFor !== undefined,
  });
  await deliver(work, room, message, heldFor);
  return message;
}

export async function startThread(
  work: ActorWork,
  { title, body, topic }: { title: string; body: string; topic: ThreadTopic },
): Promise<Conversation> {
  const { buildingId } = work.actor;
  const { author, heldFor } = await admit(
    work,
    { kind: 'thread', open: true, blocking: false },
    `${title}\n${body}`,
  );
  const { authorName, ...starter } = author;
  const held = heldFor !== undefined;
  const room = await work.db
    .insertInto('conversations')
    .values({
      ...starter,
      buildingId,
      kind: 'thread',
      title,
      topic,
      state: held ? 'held' : 'visible',
      activeAt: work.now,
    })
    .returning(['id', 'kind', 'buildingId', 'title'])
    .executeTakeFirstOrThrow();
  const message = await appendMessage(work, room.id, author, { title, body, clientKey: null, held });
  await deliver(work, { ...room, userIds: [author.userId] }, message, heldFor);
  return showConversation(work.ask, room.id);
}
