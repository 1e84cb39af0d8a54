import { randomUUID } from 'node:crypto';
import { found, notFound, Refusal } from '@resident/domain/core/refusal';
import type { AuditAction } from '@resident/domain/features/console/audit';
import type { EditedPost, NewPost, PostDetail } from '@resident/domain/features/updates/contract';
import { canChange, checkAudience, timesOf } from '@resident/domain/features/updates/rules';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import type { ActorWork } from '../../core/http/handler';
import { withdrawNotifications } from '../notifications/surface';
import { replaceAttachments } from './files';
import { buildingsOf, mayPost } from './households';
import { correctNotifications, notificationType, notifyReaders } from './notices';
import { announcePost, goingOut, release, withHomes } from './publish';
import { type Post, postDetail } from './queries';

type Selection = Parameters<typeof checkAudience>[0];

export async function showPost(
  { ask, now }: Pick<ActorWork, 'ask' | 'now'>,
  postId: string,
): Promise<PostDetail> {
  return found(await ask(postDetail, { postId, now }), 'postId');
}

async function checkSelection({ db, actor }: ActorWork, selection: Selection): Promise<void> {
  checkAudience(selection);
  const { audience, floors, unitIds } = selection;
  if (audience === 'building') return;
  const { count } = await db
    .selectFrom('units')
    .select(sql<number>`count(distinct ${sql.ref(audience === 'floors' ? 'floor' : 'id')})::int`.as('count'))
    .where('buildingId', '=', actor.buildingId)
    .where((eb) => (audience === 'floors' ? eb('floor', '=', anyOf(floors)) : eb('id', '=', anyOf(unitIds))))
    .executeTakeFirstOrThrow();
  if (count < unitIds.length) throw notFound('unitIds');
  if (count < floors.length) throw new Refusal(404, 'updates.errors.no_such_floor', { field: 'floors' });
}

/** The actor's own seat, then theirs in each other building. */
async function seatsIn(
  { db, actor }: ActorWork,
  buildingIds: string[],
): Promise<{ buildingId: string; membershipId: string; timezone: string }[]> {
  const others = buildingIds.filter((id) => id !== actor.buildingId);
  if (others.length === 0) return [actor];
  const seats = await db
    .selectFrom('memberships as m')
    .innerJoin('buildings as b', 'b.id', 'm.buildingId')
    .select(['m.buildingId', 'm.id as membershipId', 'b.timezone'])
    .where('m.userId', '=', actor.userId)
    .where('m.buildingId', '=', anyOf(others))
    .where(mayPost)
    .execute();
  if (seats.length < others.length) throw notFound('otherBuildingIds');
  return [actor, ...seats];
}

function audit(work: ActorWork, action: AuditAction, { id, buildingId, title }: Post): Promise<void> {
  return work.audit({ by: work.actor, buildingId, action, subjectId: id, details: { title } });
}

export async function createPost(work: ActorWork, draft: NewPost): Promise<PostDetail> {
  const { db, actor, now } = work;
  const { category, title, body, attachmentKeys, audience, floors, unitIds, urgent } = draft;
  await checkSelection(work, draft);
  const copyGroup = draft.otherBuildingIds.length > 0 ? randomUUID() : null;
  const copies = (await seatsIn(work, draft.otherBuildingIds)).map(
    ({ buildingId, membershipId, timezone }) => {
      const times = timesOf(draft, timezone, now);
      return {
        ...{ category, title, body, attachmentKeys, audience, floors, unitIds, urgent, ...times },
        buildingId,
        authorId: membershipId,
        copyGroup,
        status: times.publishAt ? ('scheduled' as const) : ('published' as const),
        publishAt: times.publishAt ?? now,
      };
    },
  );
  const posts = await db.insertInto('posts').values(copies).returningAll().execute();
  await replaceAttachments(work, [], attachmentKeys);
  for (const post of posts) await audit(work, 'post.created', post);
  await release(work, posts);
  return showPost(
    work,
    found(
      posts.find(({ buildingId }) => buildingId === actor.buildingId),
      'postId',
    ).id,
  );
}

async function lockPost({ db, actor }: ActorWork, id: string): Promise<Post> {
  const post = found(
    await db
      .selectFrom('posts')
      .selectAll()
      .where((eb) => eb.and({ id, buildingId: actor.buildingId }))
      .forUpdate()
      .executeTakeFirst(),
    'postId',
  );
  if (!canChange(post)) throw new Refusal(409, 'updates.errors.withdrawn');
  return post;
}

export async function editPost(work: ActorWork, postId: string, edit: EditedPost): Promise<PostDetail> {
  const { db, actor, now } = work;
  const { category, title, body, attachmentKeys, audience, floors, unitIds, urgent } = edit;
  const before = await lockPost(work, postId);
  const isOut = before.status === 'published';
  if (audience !== undefined) {
    if (isOut) throw new Refusal(409, 'updates.errors.already_published');
    await checkSelection(work, { audience, floors, unitIds });
  }
  const keptTime = isOut || before.publishAt <= now ? null : before.publishAt.toISOString();
  const { publishAt, ...times } = timesOf(
    { ...edit, publishAt: audience === undefined ? keptTime : edit.publishAt },
    actor.timezone,
    now,
  );

  const post = await db
    .updateTable('posts')
    .set({ category, title, body, attachmentKeys, ...times, revision: before.revision + 1 })
    .set(isOut ? { editedAt: now } : publishAt ? { publishAt } : goingOut(now))
    .$if(audience !== undefined, (query) => query.set({ audience, floors, unitIds, urgent }))
    .where('id', '=', postId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await replaceAttachments(work, before.attachmentKeys, attachmentKeys);
  await audit(work, 'post.edited', post);
  await (isOut ? spreadEdit(work, post, edit.tellAgain) : release(work, [post]));
  return showPost(work, postId);
}

async function spreadEdit(work: ActorWork, post: Post, tellAgain: boolean): Promise<void> {
  const addressed = await withHomes(work, post);
  announcePost(work, addressed);
  if (!tellAgain) return correctNotifications(work, post);
  await work.db.deleteFrom('post_reads').where('postId', '=', post.id).execute();
  await withdrawNotifications(work, { type: notificationType, id: post.id });
  await notifyReaders(work, [addressed]);
}

async function withdraw(work: ActorWork, post: Post): Promise<void> {
  await work.db
    .updateTable('posts')
    .set({ status: 'withdrawn', pinnedUntil: null })
    .where('id', '=', post.id)
    .execute();
  await withdrawNotifications(work, { type: notificationType, id: post.id });
  await audit(work, 'post.withdrawn', post);
  announcePost(work, await withHomes(work, post));
}

export async function withdrawPost(work: ActorWork, postId: string): Promise<PostDetail> {
  await withdraw(work, await lockPost(work, postId));
  return showPost(work, postId);
}

export async function withdrawEverywhere(work: ActorWork, postId: string): Promise<PostDetail> {
  const { db, actor } = work;
  // Locked together and in order, since another manager may start from another copy.
  const copies = await db
    .selectFrom('posts')
    .selectAll()
    .where('copyGroup', '=', db.selectFrom('posts').select('copyGroup').where('id', '=', postId))
    .where('buildingId', 'in', buildingsOf(actor.userId))
    .orderBy('id')
    .forUpdate()
    .execute();
  const answer = await withdrawPost(work, postId);
  for (const copy of copies) if (copy.id !== postId && canChange(copy)) await withdraw(work, copy);
  return { ...answer, otherCopies: 0 };
}
