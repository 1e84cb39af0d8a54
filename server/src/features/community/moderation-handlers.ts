import { DAY, later } from '@resident/domain/core/calendar';
import { found, Refusal } from '@resident/domain/core/refusal';
import { communityApi as api } from '@resident/domain/features/community/contract';
import type { AuditAction } from '@resident/domain/features/console/audit';
import type { Selectable } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../core/database/paging';
import { anyOf } from '../../core/database/sql';
import { type ActorWork, type Handler, quickRead, write } from '../../core/http/handler';
import type { Tables } from '../../schema/tables';
import { withdrawNotifications } from '../notifications/surface';
import { lockRooms, type Room } from './conversations';
import { reviewCount, reviewDetail, reviewList, settings } from './moderation-queries';
import { tellRemoved, tellSuspended } from './notices';
import { findNeighbour } from './people';
import { announceQueue } from './reviews';
import { changeMessages, releaseHeld } from './states';

const sequence = z.int();

type Closed = Selectable<Tables['reviews']> & { room: Room | undefined; messageIds: string[] };

/** Of two managers who decide at once, the second is refused. */
async function closeReview(
  work: ActorWork,
  id: string,
  action: AuditAction,
  details: object = {},
): Promise<Closed> {
  const { db, actor } = work;
  const { buildingId } = actor;
  const open = await db
    .selectFrom('reviews')
    .select('conversationId')
    .where((eb) => eb.and({ id, buildingId }))
    .executeTakeFirst();
  const { conversationId } = found(open, 'reviewId');
  const [room] = conversationId === null ? [] : await lockRooms(db, [conversationId]);
  const review = await db.deleteFrom('reviews').where('id', '=', id).returningAll().executeTakeFirst();
  if (!review) throw new Refusal(409, 'community.errors.already_reviewed');

  const { subject, subjectId, personId, evidence } = review;
  await work.audit({ by: actor, buildingId, action, subjectId, details: { subject, personId, ...details } });
  await withdrawNotifications(work, { type: 'review', id });
  announceQueue(work, buildingId);
  return { ...review, room, messageIds: evidence.map((quote) => quote.id) };
}

/** The author is told, unless all of it had gone already. */
async function takeDown(
  work: ActorWork,
  room: Room,
  { personId, subjectId, messageIds }: Pick<Closed, 'personId' | 'subjectId' | 'messageIds'>,
  reason: string,
): Promise<void> {
  if (!(await changeMessages(work, room, messageIds, { state: 'removed', removalReason: reason }))) return;
  await tellRemoved(work, room, { personId, subjectId, reason });
}

async function setSuspension(
  work: ActorWork,
  personId: string,
  suspension: { suspendedUntil: Date | null; suspensionReason: string | null },
): Promise<void> {
  const { db, actor } = work;
  const { buildingId } = actor;
  const { userId } = await findNeighbour(work, personId);
  await db
    .insertInto('community_members')
    .values({ buildingId, userId, ...suspension })
    .onConflict((conflict) => conflict.columns(['buildingId', 'userId']).doUpdateSet(suspension))
    .execute();
  const action = suspension.suspendedUntil ? 'posting.suspended' : 'posting.resumed';
  await work.audit({ by: actor, buildingId, action, subjectId: personId, details: suspension });
  await withdrawNotifications(work, { type: 'suspension', id: personId });
  work.announce({ userId }, 'moderation');
  announceQueue(work, buildingId);
}

export const moderationHandlers: Handler[] = [
  quickRead(api.reviews, async ({ ask, query: { cursor, limit } }) =>
    toPage(await ask(reviewList, { after: readCursor(cursor, sequence) ?? 0, rows: limit + 1 }), limit),
  ),
  quickRead(api.reviewCount, async ({ ask }) => ({ open: await ask(reviewCount, {}) })),
  quickRead(api.review, async ({ ask, params, now }) =>
    found(await ask(reviewDetail, { ...params, now }), 'reviewId'),
  ),

  write(api.restore, async (work, { params }) => {
    const { room, heldFor, subjectId, messageIds } = await closeReview(
      work,
      params.reviewId,
      'review.restored',
    );
    if (room && heldFor !== null) {
      // Nobody has seen it yet, so it can still be reported.
      await releaseHeld(work, room, subjectId);
    } else if (room) {
      await work.db
        .updateTable('messages')
        .set({ restored: true })
        .where('id', '=', anyOf(messageIds))
        .execute();
      await changeMessages(work, room, messageIds, { state: 'visible' });
    }
    return { ok: true };
  }),

  write(api.remove, async (work, { params, body: { reason } }) => {
    const { room, personId, subjectId, messageIds } = await closeReview(
      work,
      params.reviewId,
      'review.removed',
      { reason },
    );
    if (!room) throw new Refusal(409, 'community.errors.nothing_to_remove');
    await takeDown(work, room, { personId, subjectId, messageIds }, reason);
    return { ok: true };
  }),

  write(api.removeMessage, async (work, { params: { messageId: subjectId }, body: { reason } }) => {
    const { db, actor } = work;
    const { buildingId } = actor;
    const posted = await db
      .selectFrom('messages as m')
      .innerJoin('conversations as c', 'c.id', 'm.conversationId')
      .select(['c.id', 'm.authorId'])
      .where((eb) => eb.and({ 'm.id': subjectId, 'c.buildingId': buildingId, 'c.kind': 'thread' }))
      .executeTakeFirst();
    const { id, authorId: personId } = found(posted, 'messageId');
    const [room] = await lockRooms(db, [id]);
    const review = await db
      .selectFrom('reviews')
      .select('id')
      .where('subjectId', '=', subjectId)
      .executeTakeFirst();
    const details = { personId, reason };
    if (review) await closeReview(work, review.id, 'review.removed', details);
    else await work.audit({ by: actor, buildingId, action: 'message.removed', subjectId, details });
    await takeDown(work, found(room, 'messageId'), { personId, subjectId, messageIds: [subjectId] }, reason);
    return { ok: true };
  }),

  write(api.suspend, async (work, { params: { personId }, body: { days, reason } }) => {
    const until = later(work.now, days * DAY);
    await setSuspension(work, personId, { suspendedUntil: until, suspensionReason: reason });
    await tellSuspended(work, personId, until, reason);
    return { ok: true };
  }),

  write(api.liftSuspension, async (work, { params }) => {
    await setSuspension(work, params.personId, { suspendedUntil: null, suspensionReason: null });
    return { ok: true };
  }),

  quickRead(api.settings, ({ ask, now }) => ask(settings, { now })),

  write(api.saveSettings, async ({ db, actor, audit, announce }, { body }) => {
    const { buildingId } = actor;
    const saved = { ...body, heldWords: [...new Set(body.heldWords)] };
    await db
      .insertInto('community_settings')
      .values({ buildingId, ...saved })
      .onConflict((conflict) => conflict.column('buildingId').doUpdateSet(saved))
      .execute();
    await audit({ by: actor, buildingId, action: 'community.settings_saved', subjectId: buildingId });
    announce({ buildingId, permission: 'community.use' }, 'moderation');
    return { ok: true };
  }),
];
