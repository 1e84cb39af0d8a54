import { formatsFor } from '@resident/domain/core/format';
import type { Translate } from '@resident/domain/core/text';
import { anyOf } from '../../core/database/sql';
import type { Work } from '../../core/work';
import { type Notification, notifyAll, rewordNotifications } from '../notifications/surface';
import { customsOf } from '../portfolio/surface';
import type { Addressed } from './publish';
import type { Post } from './queries';

export const notificationType = 'post';

function wordingOf(
  post: Post,
  building: { timezone: string; locale: string },
  t: Translate,
): ReturnType<Notification['say']> {
  const { moment } = formatsFor(building, t);
  const named = post.editedAt ? t('updates.notice.changed', { title: post.title }) : post.title;
  const window = post.startsAt && post.endsAt && `${moment(post.startsAt)} – ${moment(post.endsAt)}`;
  return {
    title: post.urgent ? t('updates.notice.urgent', { title: named }) : named,
    body: window ? `${window}\n${post.body}` : post.body,
    ...(post.urgent && { mailOnly: t('updates.notice.confirm') }),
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

/** After a quiet edit, the old words must not live on in an inbox or in an email that is still to go. */
export async function correctNotifications(work: Work, post: Post): Promise<void> {
  const building = await customsOf(work.db, post.buildingId);
  await rewordNotifications(work, {
    type: notificationType,
    id: post.id,
    say: (t) => wordingOf({ ...post, editedAt: null }, building, t),
  });
}
