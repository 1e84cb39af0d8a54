import { type RawBuilder, sql } from 'kysely';
import type { Work } from '../../core/work';
import { presentHomes } from './households';
import { notifyReaders } from './notices';
import type { Post } from './queries';

/** A post with the households that it is for. A post to the whole building lists none. */
export type Addressed = Post & { tenancyIds: string[] };

export async function withHomes({ db }: Work, post: Post): Promise<Addressed> {
  const homes = await db.selectFrom('post_homes').select('tenancyId').where('postId', '=', post.id).execute();
  return { ...post, tenancyIds: homes.map(({ tenancyId }) => tenancyId) };
}

/** Settles whose a post is: those who live there now, and never whoever comes after them. */
export async function address({ db, now }: Work, post: Post): Promise<Addressed> {
  if (post.audience === 'building' || post.status !== 'published') return { ...post, tenancyIds: [] };
  const { rows } = await sql<{ tenancyId: string }>`
    insert into post_homes ("postId", "tenancyId", position)
    select ${post.id}::uuid, t.id, ${post.position}::bigint
    from ${presentHomes(post.buildingId, now)} t join units u on u.id = t."unitId"
    where ${post.audience === 'floors' ? sql`u.floor = any(${post.floors})` : sql`u.id = any(${post.unitIds})`}
    returning "tenancyId"`.execute(db);
  return { ...post, tenancyIds: rows.map(({ tenancyId }) => tenancyId) };
}

/** Tells the open screens of everyone who sees the post, or did until now. */
export function announcePost(
  { announce }: Work,
  { id, buildingId, audience, status, tenancyIds }: Addressed,
): void {
  if (audience === 'building' && status === 'published') {
    announce({ buildingId, permission: 'posts.read' }, 'posts', id);
    return;
  }
  announce({ staffOf: buildingId, permission: 'posts.write' }, 'posts', id);
  for (const tenancyId of tenancyIds) announce({ tenancyId }, 'posts', id);
}

/** For posts that are new, or whose time has come. One that is still scheduled reaches only managers. */
export async function release(work: Work, posts: Post[]): Promise<void> {
  const addressed: Addressed[] = [];
  for (const post of posts) addressed.push(await address(work, post));
  for (const post of addressed) announcePost(work, post);
  await notifyReaders(work, addressed);
}

/** Puts a scheduled post at the head of the feed. */
export function goingOut(now: Date): { status: 'published'; publishAt: Date; number: RawBuilder<number> } {
  return { status: 'published', publishAt: now, number: sql<number>`nextval('post_numbers')` };
}
