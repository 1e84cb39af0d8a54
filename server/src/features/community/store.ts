import type { Message } from '@resident/domain/features/community/shapes';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Db } from '../../core/database/database';
import { anyOf } from '../../core/database/sql';
import type { Work } from '../../core/work';
import type { Author } from '../../schema/community';
import { indexed } from './search';

function previewOf(body: Expression<string>): RawBuilder<string> {
  return sql`case when length(${body}) > 140 then rtrim(left(${body}, 139)) || '…' else ${body} end`;
}

export interface Draft {
  body: string;
  clientKey: string | null;
  held: boolean;
  /** A thread's, with its first message. Search finds the two together. */
  title?: string;
}

/** Adds a message at the end, in one statement. Its author has then joined the conversation and read it. */
export async function appendMessage(
  { db, now }: Pick<Work, 'db' | 'now'>,
  conversationId: string,
  { authorId, userId, authorFloor, authorName }: Author & { authorName: string },
  { body, clientKey, held, title = '' }: Draft,
): Promise<Message> {
  const state = held ? 'held' : 'visible';
  const shown = sql`,
    "visibleCount" = "visibleCount" + 1, activity = nextval('conversation_activity'), "activeAt" = ${now},
    waiting = kind = 'office' and "authorId" = ${authorId},
    preview = case when kind = 'thread' and "lastPosition" > 0 then preview else ${previewOf(sql`${body}::text`)} end`;
  const { rows } = await sql<{ id: string; position: number }>`
    with placed as (
      update conversations set "lastPosition" = "lastPosition" + 1 ${held ? sql`` : shown}
      where id = ${conversationId} returning id, kind, "buildingId", "lastPosition" as position
    ), joined as (
      insert into participants ("conversationId", "membershipId", joined, "readPosition")
      select id, ${authorId}, true, position from placed
      on conflict ("conversationId", "membershipId") do update set joined = true, "readPosition" = excluded."readPosition"
    )
    insert into messages ("conversationId", position, "authorId", "userId", "authorFloor", body, state, published, "clientKey", "createdAt", words)
    select id, position, ${authorId}, ${userId}, ${authorFloor}, ${body}, ${state}, ${!held}, ${clientKey}, ${now},
      case when kind = 'thread' then ${indexed(`${title} ${body}`, 'placed.buildingId')} end
    from placed
    returning id, position`.execute(db);
  const [placed] = rows;
  if (!placed) throw new Error(`There is no conversation ${conversationId}`);
  return {
    ...placed,
    revision: 0,
    authorId,
    authorName,
    authorFloor,
    body,
    state,
    removalReason: null,
    clientKey,
    createdAt: now.toISOString(),
  };
}

/** Works out afresh what lists show of these conversations, after messages in them came or went. */
export async function summarise(db: Db, conversationIds: string[]): Promise<void> {
  const visible = sql`from messages m where m."conversationId" = c.id and m.state = 'visible'`;
  const state = sql`(select state from messages m where m."conversationId" = c.id and m.position = 1)`;
  await sql`
    update conversations c set
      state = case kind when 'thread' then ${state} else state end,
      title = case when kind = 'thread' and ${state} = 'deleted' then '' else title end,
      "visibleCount" = (select count(*) ${visible}),
      waiting = waiting and coalesce((select m."authorId" = c."authorId" ${visible} order by position desc limit 1), false),
      preview = coalesce((
        select ${previewOf(sql`body`)} ${visible} and (c.kind <> 'thread' or position = 1)
        order by position desc limit 1), '')
    where id = ${anyOf(conversationIds)}`.execute(db);
}
