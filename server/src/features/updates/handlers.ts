import { found, Refusal } from '@resident/domain/core/refusal';
import { updatesApi } from '@resident/domain/features/updates/contract';
import { calendarFile } from '../../core/calendar-file';
import { toPage, windowOf } from '../../core/database/paging';
import { type ActorWork, type Handler, quickRead, write } from '../../core/http/handler';
import { createPost, editPost, showPost, withdrawEverywhere, withdrawPost } from './compose';
import { reach } from './households';
import { postFacts, postList } from './queries';

/** Keeps the first time of each. */
async function mark(work: ActorWork, postId: string, as: 'read' | 'acknowledged'): Promise<{ ok: boolean }> {
  const { db, actor, now, ask, announce } = work;
  const { urgent } = found(await ask(postFacts, { postId }), 'postId');
  if (as === 'acknowledged' && !urgent) throw new Refusal(409, 'updates.errors.not_urgent');
  const acknowledgedAt = as === 'acknowledged' ? now : null;
  const changed = await db
    .insertInto('post_reads')
    .values({ membershipId: actor.membershipId, postId, readAt: now, acknowledgedAt })
    .onConflict((conflict) => {
      const marked = conflict.columns(['membershipId', 'postId']);
      return as === 'read'
        ? marked.doNothing()
        : marked.doUpdateSet({ acknowledgedAt }).where('post_reads.acknowledgedAt', 'is', null);
    })
    .returning('postId')
    .executeTakeFirst();
  if (changed) {
    announce({ userId: actor.userId }, 'posts', postId);
    announce({ staffOf: actor.buildingId, permission: 'posts.write' }, 'postReads', postId);
  }
  return { ok: true };
}

export const handlers: Handler[] = [
  quickRead(updatesApi.list, async ({ ask, query }) =>
    toPage(await ask(postList(query.status), windowOf(query)), query.limit),
  ),

  quickRead(updatesApi.get, (call) => showPost(call, call.params.postId)),

  quickRead(updatesApi.calendar, async ({ ask, params, now }) => {
    const { startsAt, endsAt, body, buildingName, address, ...post } = found(
      await ask(postFacts, params),
      'postId',
    );
    if (startsAt === null || endsAt === null) throw new Refusal(409, 'updates.errors.no_window');
    const location = [buildingName, address].filter(Boolean).join(', ');
    return calendarFile({ ...post, startsAt, endsAt, description: body, location }, now);
  }),

  quickRead(updatesApi.reach, ({ ask, now }) => ask(reach, { now })),

  write(updatesApi.markRead, (work, { params }) => mark(work, params.postId, 'read')),
  write(updatesApi.acknowledge, (work, { params }) => mark(work, params.postId, 'acknowledged')),
  write(updatesApi.create, (work, { body }) => createPost(work, body)),
  write(updatesApi.edit, (work, { params, body }) => editPost(work, params.postId, body)),
  write(updatesApi.withdraw, (work, { params }) => withdrawPost(work, params.postId)),
  write(updatesApi.withdrawEverywhere, (work, { params }) => withdrawEverywhere(work, params.postId)),
];
