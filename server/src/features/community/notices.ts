import { later } from '@resident/domain/core/calendar';
import { formatsFor } from '@resident/domain/core/format';
import { holdersOf } from '@resident/domain/core/roles';
import type { ConversationKind } from '@resident/domain/features/community/rules';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../core/database/database';
import { anyOf } from '../../core/database/sql';
import type { ActorWork } from '../../core/http/handler';
import type { Job } from '../../core/jobs/job';
import { inTransaction, type Work } from '../../core/work';
import { notify, withdrawNotifications } from '../notifications/surface';
import { customsOf } from '../portfolio/surface';
import type { Room } from './conversations';
import { nameOf } from './fragments';

// Time for an open screen to say that it has shown the message.
const readingGraceMs = 2500;

interface Sent {
  conversationId: string;
  kind: ConversationKind;
  buildingId: string;
  starterId: string;
  otherId: string | null;
  authorId: string;
  userId: string;
  position: number;
}

/** A conversation's address for residents. */
function pathOf({ kind, id }: Pick<Room, 'kind' | 'id'>): string {
  return `${{ thread: 'community/threads', dm: 'community/messages', office: 'office' }[kind]}/${id}`;
}

/** A thread notifies those who wrote in it, and then not again until they have looked. */
async function absentFromThread(db: Db, sent: Sent): Promise<string[]> {
  const { conversationId, position, authorId, userId } = sent;
  const told = await db
    .updateTable('participants as p')
    .set({ notifiedPosition: position })
    .where('conversationId', '=', conversationId)
    .where('membershipId', '<>', authorId)
    .where('readPosition', '<', position)
    .where(
      sql<SqlBool>`joined and not muted and "notifiedPosition" <= "readPosition" and not exists (
      select from blocks b join memberships reader using ("userId")
      where reader.id = p."membershipId" and b."blockedUserId" = ${userId})`,
    )
    .returning('membershipId')
    .execute();
  return told.map(({ membershipId }) => membershipId);
}

async function absentFromPrivate(db: Db, sent: Sent, toOffice: boolean): Promise<string[]> {
  const sides = toOffice
    ? sql<SqlBool>`reader."buildingId" = ${sent.buildingId} and reader."tenancyId" is null and reader.role = ${anyOf(holdersOf('office.answer'))}`
    : sql<SqlBool>`reader.id in (${sent.starterId}, ${sent.otherId})`;
  const absent = await db
    .selectFrom('memberships as reader')
    .select('id')
    .where(sides)
    .where('status', '=', sql.lit('active'))
    .where('userId', '<>', sent.userId)
    .where(
      sql<SqlBool>`not exists (
      select from participants p where p."conversationId" = ${sent.conversationId} and p."membershipId" = reader.id
        and (p.muted or p."readPosition" >= ${sent.position}))`,
    )
    .$if(sent.kind === 'dm', (readers) =>
      readers.where(
        sql<SqlBool>`not exists (select from blocks b where b."userId" = reader."userId" and b."blockedUserId" = ${sent.userId})`,
      ),
    )
    .execute();
  return absent.map(({ id }) => id);
}

export const tellAbsent: Job<{ messageId: string }> = {
  name: 'tell-of-message',
  run: (services, { messageId }) =>
    inTransaction(services, async (work) => {
      // A take-down either comes first, or waits and then withdraws what is sent here. The lock has a
      // statement of its own, because one that waited for it would still see the message as it was.
      await work.db
        .selectFrom('conversations')
        .select('id')
        .where('id', '=', work.db.selectFrom('messages').select('conversationId').where('id', '=', messageId))
        .forShare()
        .execute();
      const sent = await work.db
        .selectFrom('messages as m')
        .innerJoin('conversations as c', 'c.id', 'm.conversationId')
        .select([
          'm.conversationId',
          'm.authorId',
          'm.userId',
          'm.position',
          'm.body',
          nameOf('m.userId').as('name'),
        ])
        .select(['c.kind', 'c.buildingId', 'c.title', 'c.authorId as starterId', 'c.otherId'])
        .where('m.id', '=', messageId)
        .where('m.state', '=', 'visible')
        .where('c.state', '=', 'visible')
        .executeTakeFirst();
      if (!sent) return;
      const { kind, conversationId: id, buildingId, name, title } = sent;
      const toOffice = kind === 'office' && sent.authorId === sent.starterId;
      const membershipIds = await (kind === 'thread'
        ? absentFromThread(work.db, sent)
        : absentFromPrivate(work.db, sent, toOffice));
      if (membershipIds.length === 0) return;
      const wording = ({ thread: 'reply', dm: 'dm', office: toOffice ? 'toOffice' : 'fromOffice' } as const)[
        kind
      ];
      await notify(work, {
        buildingId,
        to: { membershipIds },
        category: kind === 'office' ? 'office' : 'community',
        type: kind,
        id,
        path: toOffice ? `inbox/${id}` : pathOf({ kind, id }),
        once: `message:${messageId}`,
        say: (t) => ({
          title: t(`community.notice.${wording}`, { name, title: title ?? '' }),
          body: sent.body,
        }),
      });
    }),
};

export function tellAbsentLater(work: Work, messageId: string): Promise<void> {
  return work.enqueue(tellAbsent, { messageId }, later(work.now, readingGraceMs));
}

/** Notifications quote messages, so they go when one does. */
export async function withdrawNotices(work: Work, { kind, id }: Pick<Room, 'kind' | 'id'>): Promise<void> {
  await withdrawNotifications(work, { type: kind, id });
  await work.db
    .updateTable('participants')
    .set({ notifiedPosition: 0 })
    .where('conversationId', '=', id)
    .where('notifiedPosition', '>', 0)
    .execute();
}

export function tellRemoved(
  work: Work,
  room: Room,
  { personId, subjectId, reason }: Record<'personId' | 'subjectId' | 'reason', string>,
): Promise<void> {
  return notify(work, {
    buildingId: room.buildingId,
    to: { membershipIds: [personId] },
    category: 'community',
    type: 'removal',
    id: subjectId,
    path: pathOf(room),
    say: (t) => ({ title: t('community.notice.removed'), body: reason }),
  });
}

export async function tellSuspended(
  work: ActorWork,
  personId: string,
  until: Date,
  reason: string,
): Promise<void> {
  const { buildingId } = work.actor;
  const building = await customsOf(work.db, buildingId);
  await notify(work, {
    buildingId,
    to: { membershipIds: [personId] },
    category: 'community',
    type: 'suspension',
    id: personId,
    path: 'community',
    say: (t) => ({
      title: t('community.notice.suspended', { until: formatsFor(building, t).moment(until) }),
      body: reason,
    }),
  });
}

export function tellModerators(work: Work, buildingId: string, id: string): Promise<void> {
  return notify(work, {
    buildingId,
    to: { permission: 'community.moderate' },
    category: 'community',
    type: 'review',
    id,
    path: `moderation/${id}`,
    once: `review:${id}`,
    say: (t) => ({ title: t('community.notice.review'), body: t('community.notice.reviewBody') }),
  });
}
