import { formatsFor } from '@resident/domain/core/format';
import type { Translate } from '@resident/domain/core/text';
import { type RawBuilder, sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import type { Work } from '../../core/work';
import { type Notification, notifyAll } from '../notifications/surface';
import { livesThere } from './households';
import type { Post } from './queries';

/** A post with the households that it is for. A post to the whole building lists none. */
export type Addressed = Post & { tenancyIds: string[] };

export const notificationType = 'post';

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
    from units u join tenancies t on t."unitId" = u.id
    where u."buildingId" = ${post.buildingId} and ${livesThere(now)}
      and ${post.audience === 'floors' ? sql`u.floor = any(${post.floors})` : sql`u.id = any(${post.unitIds})`}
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

function wordingOf(
  post: Post,
  building: { timezone: string; locale: string },
  t: Translate,
): ReturnType<Notification['say']> {
  const { moment } = formatsFor(building, t);
  const named = post.editedAt ? t('updates.notification.changed', { title: post.title }) : post.title;
  const window = post.startsAt && post.endsAt && `${moment(post.startsAt)} – ${moment(post.endsAt)}`;
  return {
    title: post.urgent ? t('updates.notification.urgent', { title: named }) : named,
    body: window ? `${window}\n${post.body}` : post.body,
    ...(post.urgent && { mailOnly: t('updates.notification.confirm') }),
  };
}

/** Costs the same for any number of readers: jobs hand it out. */
export async function notifyReaders(work: Work, posts: Addressed[]): Promise<void> {
  const published = posts.filter(({ status }) => status === 'published');
  if (published.length === 0) return;
  const buildings = await work.db
    .selectFrom('buildings')
    .select(['id', 'timezone', 'locale'])
    .where('id', '=', anyOf(published.map(({ buildingId }) => buildingId)))
    .execute();
  const notifications = buildings.flatMap((building) =>
    published
      .filter(({ buildingId }) => buildingId === building.id)
      .map((post): Notification => ({
        buildingId: building.id,
        to: post.audience === 'building' ? 'residents' : { tenancyIds: post.tenancyIds },
        category: 'updates',
        type: notificationType,
        id: post.id,
        path: `updates/${post.id}`,
        urgent: post.urgent,
        say: (t) => wordingOf(post, building, t),
      })),
  );
  await notifyAll(work, notifications);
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
