import { found, Refusal } from '@resident/domain/core/refusal';
import { communityApi as api } from '@resident/domain/features/community/contract';
import { reportedDmMessages, reportsThatHide } from '@resident/domain/features/community/rules';
import { sql } from 'kysely';
import { iso } from '../../core/database/sql';
import { type Handler, quickRead, write } from '../../core/http/handler';
import type { Work } from '../../core/work';
import { lockedConversation } from './conversations';
import { nameOf } from './fragments';
import { withdrawNotices } from './notices';
import { findNeighbour } from './people';
import { ofKind } from './posting';
import { blockList, personDetail } from './queries';
import { fileReport, quoteOf } from './reviews';
import { changeMessages } from './states';

const quoted = [
  'm.id',
  'm.body',
  nameOf('m.userId').as('authorName'),
  iso(sql<Date>`m."createdAt"`).as('createdAt'),
] as const;
const cannotReport = (): Refusal => new Refusal(409, 'community.errors.cannot_report');

function announceBlocks({ announce }: Work, userId: string): void {
  for (const topic of ['messages', 'threads', 'conversations'] as const) announce({ userId }, topic);
}

export const safetyHandlers: Handler[] = [
  write(api.reportMessage, async (work, { params: { messageId }, body: { reason } }) => {
    const { db, ask, actor } = work;
    const published = db
      .selectFrom('messages as m')
      .where('m.id', '=', messageId)
      .where('m.published', '=', true);
    const place = found(await published.select('m.conversationId').executeTakeFirst(), 'messageId');
    const room = found(await ask(lockedConversation, place), 'messageId');
    const message = await published
      .select(quoted)
      .select(['m.authorId', 'm.userId', 'm.position', 'm.state', 'm.restored'])
      .executeTakeFirstOrThrow();
    if (room.kind === 'office' || message.userId === actor.userId) throw cannotReport();
    if (message.restored || message.state === 'removed' || message.state === 'deleted') return { ok: true };

    const reporters = await fileReport(
      work,
      {
        buildingId: room.buildingId,
        subject: room.kind === 'dm' ? 'dm' : message.position === 1 ? 'thread' : 'message',
        subjectId: messageId,
        personId: message.authorId,
        conversationId: room.id,
        title: room.title,
        evidence: [quoteOf(message)],
      },
      { userId: actor.userId, reason },
    );
    if (reporters >= reportsThatHide) await changeMessages(work, room, [messageId], { state: 'hidden' });
    return { ok: true };
  }),

  write(api.reportDm, async (work, { params, body: { reason } }) => {
    const {
      id,
      buildingId,
      counterpartId: personId,
    } = ofKind(await work.ask(lockedConversation, params), {
      ...params,
      field: 'conversationId',
      only: 'dm',
    });
    const latest = await work.db
      .selectFrom('messages as m')
      .select(quoted)
      .where((eb) => eb.and({ conversationId: id, authorId: personId, state: 'visible' }))
      .orderBy('m.position', 'desc')
      .limit(reportedDmMessages)
      .execute();
    if (latest.length === 0) throw cannotReport();
    await fileReport(
      work,
      {
        buildingId,
        subject: 'dm',
        subjectId: id,
        personId,
        conversationId: id,
        evidence: latest.toReversed(),
      },
      { userId: work.actor.userId, reason },
    );
    return { ok: true };
  }),

  write(api.reportPerson, async (work, { params: { personId }, body: { reason } }) => {
    const { buildingId, userId } = work.actor;
    await findNeighbour(work, personId);
    await fileReport(
      work,
      { buildingId, subject: 'person', subjectId: personId, personId, evidence: [] },
      { userId, reason },
    );
    return { ok: true };
  }),

  quickRead(api.person, async ({ ask, params }) => {
    const { userId, ...person } = found(await ask(personDetail, params), 'personId');
    return person;
  }),

  write(api.block, async (work, { params: { personId } }) => {
    const { db, actor } = work;
    const { userId: blockedUserId } = await findNeighbour(work, personId);
    await db
      .insertInto('blocks')
      .values({ userId: actor.userId, blockedUserId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const sides = [actor.membershipId, personId];
    const between = await db
      .selectFrom('conversations')
      .select(['id', 'kind'])
      .where('kind', '=', sql.lit('dm'))
      .where('authorId', 'in', sides)
      .where('otherId', 'in', sides)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (between) await withdrawNotices(work, between);
    announceBlocks(work, actor.userId);
    return { ok: true };
  }),

  quickRead(api.blocks, async ({ ask }) => ({ items: await ask(blockList, {}) })),

  write(api.unblock, async (work, { params: { blockId } }) => {
    const { userId } = work.actor;
    const lifted = await work.db
      .deleteFrom('blocks')
      .where((eb) => eb.and({ id: blockId, userId }))
      .returning('id')
      .executeTakeFirst();
    found(lifted, 'blockId');
    announceBlocks(work, userId);
    return { ok: true };
  }),
];
