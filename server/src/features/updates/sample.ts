import { addDays, dateIn, HOUR, later, momentAt } from '@resident/domain/core/calendar';
import { type Insertable, sql } from 'kysely';
import { storeFile } from '../../core/files/attachments';
import type { Work } from '../../core/work';
import type { Cast, SampleMember } from '../../demo/cast';
import { daytimeAgo } from '../../demo/daytime';
import { drawPicture } from '../../demo/pictures';
import type { Tables } from '../../schema/tables';
import { postAttachments } from './files';
import { address } from './publish';

type SamplePost = Pick<Insertable<Tables['posts']>, 'category' | 'title' | 'body'> &
  Partial<Insertable<Tables['posts']>> & { hoursAgo: number; percentRead: number };

function windowOn(
  { now }: Work,
  { timezone }: SampleMember,
  inDays: number,
  from: string,
  to: string,
): { startsAt: Date; endsAt: Date } {
  const date = addDays(dateIn(timezone, now), inDays);
  return { startsAt: momentAt(timezone, date, from), endsAt: momentAt(timezone, date, to) };
}

async function add(
  work: Work,
  author: SampleMember,
  { hoursAgo, percentRead, ...fields }: SamplePost,
): Promise<void> {
  const publishAt = daytimeAgo(author.timezone, work.now, hoursAgo);
  const post = await work.db
    .insertInto('posts')
    .values({
      buildingId: author.buildingId,
      authorId: author.membershipId,
      status: hoursAgo < 0 ? 'scheduled' : 'published',
      audience: 'building',
      urgent: false,
      publishAt,
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const { tenancyIds } = await address(work, post);
  const readAt = later(publishAt, HOUR / 2);
  // The demo's own resident has read the older ones, and still has something new.
  await sql`
    insert into post_reads
    select m.id, ${post.id}::uuid, ${readAt}::timestamptz, ${post.urgent ? readAt : null}::timestamptz
    from memberships m join users u on u.id = m."userId"
    where m."buildingId" = ${post.buildingId} and m.role = 'resident' and m.status = 'active'
      and (${post.audience === 'building'} or m."tenancyId" = any(${tenancyIds}))
      and case when u.email like '4b@%' then ${hoursAgo > 48}
        else abs(hashtext(u.email || ${post.title}) % 100) < ${percentRead} end`.execute(work.db);
}

async function attachedPhoto(work: Work, { membershipId }: SampleMember): Promise<string> {
  const { key } = await storeFile(work, membershipId, 'bleed-valve.jpg', await drawPicture('radiator'));
  await work.db
    .updateTable('files')
    .set({ ownerKind: postAttachments.kind, ownerId: key })
    .where('key', '=', key)
    .execute();
  return key;
}

export async function sampleUpdates(work: Work, cast: Cast): Promise<void> {
  const [manager, birchManager] = [cast('manager'), cast('birch-manager')];
  const waterOff = windowOn(work, manager, 6, '09:00', '12:00');
  const posts: SamplePost[] = [
    {
      category: 'notice',
      title: 'Gas smell in the garage: use the front door',
      body: 'The gas company is on site. Please keep out of the garage and the back stairs until we say that it is clear.',
      urgent: true,
      hoursAgo: 400,
      percentRead: 93,
    },
    {
      category: 'notice',
      title: 'If your radiator knocks',
      body: 'Trapped air is the usual cause. Open the valve in the photo fully.\n\nIf it goes on, send us a request and we will bleed it.',
      attachmentKeys: [await attachedPhoto(work, manager)],
      hoursAgo: 240,
      percentRead: 74,
    },
    {
      category: 'maintenance',
      title: 'Hallway painting on floors 4 and 5',
      body: 'Please bring in doormats and shoes the evening before. The paint is low-odor and dry within two hours.',
      audience: 'floors',
      floors: [4, 5],
      ...windowOn(work, manager, 3, '08:00', '16:00'),
      hoursAgo: 120,
      percentRead: 70,
    },
    {
      category: 'notice',
      title: 'New bike room rules',
      body: 'Every bike now needs a tag, free from the front desk. E-bike batteries may not be charged in the bike room.\n\nThe full rules: https://example.com/alder-house/bikes',
      hoursAgo: 70,
      percentRead: 67,
    },
    {
      category: 'event',
      title: 'Residents’ social in the lounge',
      body: 'Meet your neighbors over soup and cider. Children are welcome, and there is no need to sign up.',
      ...windowOn(work, manager, 10, '18:00', '20:30'),
      hoursAgo: 30,
      percentRead: 54,
    },
    {
      category: 'maintenance',
      title: 'Water off for one morning',
      body: 'We are replacing the main valve, so there will be no water in the whole building.\n\nFill a jug beforehand, and let the cold tap run for a minute afterwards.',
      ...waterOff,
      pinnedUntil: waterOff.endsAt,
      hoursAgo: 20,
      percentRead: 81,
    },
    {
      category: 'maintenance',
      title: 'Fire alarm test',
      body: 'The alarms will sound briefly on each floor. You need not leave.',
      ...windowOn(work, manager, 14, '10:00', '11:00'),
      hoursAgo: -168,
      percentRead: 0,
    },
  ];
  for (const post of posts) await add(work, manager, post);
  await add(work, birchManager, {
    category: 'notice',
    title: 'Green bins are here',
    body: 'Food scraps and yard waste now go in the green bins behind the carport. They are emptied every Thursday.',
    hoursAgo: 96,
    percentRead: 60,
  });
}
