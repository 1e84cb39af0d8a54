import { DAY, later } from '@resident/domain/core/calendar';
import { languages, translator } from '@resident/domain/core/text';
import { sql } from 'kysely';
import type { Work } from '../../core/work';
import type { Cast, SampleMember } from '../../demo/cast';
import type { Notification } from './surface';

/** Its sign-in exists only to own the device: nobody holds a token for it. */
async function addPhone({ db, now }: Work, { membershipId }: SampleMember): Promise<void> {
  const { id: sessionId } = await db
    .insertInto('sessions')
    .values((eb) => ({
      userId: eb.selectFrom('memberships').select('userId').where('id', '=', membershipId).$castTo<string>(),
      salt: 'sample',
      generation: 1,
      rotatedAt: now,
      expiresAt: later(now, 3650 * DAY),
    }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('devices')
    .values({ sessionId, platform: 'ios', token: 'sample', registeredAt: now })
    .execute();
}

type Told = Pick<Notification, 'category' | 'type' | 'id' | 'path' | 'say'> & { at: Date };

/** A household hears of its repairs' progress, and staff of the new ones. */
async function ofRepairs({ db }: Work, { buildingId, tenancyId }: SampleMember): Promise<Told[]> {
  const events = await db
    .selectFrom('request_events as e')
    .innerJoin('requests as r', 'r.id', 'e.requestId')
    .select(['r.id', 'r.number', 'r.description', 'e.text', 'e.at', 'e.toStatus'])
    .where((eb) =>
      eb.and({
        'r.buildingId': buildingId,
        'e.type': 'status',
        ...(tenancyId && { 'r.tenancyId': tenancyId }),
      }),
    )
    .where('e.toStatus', tenancyId ? '<>' : '=', 'submitted')
    .orderBy('e.at', 'desc')
    .limit(8)
    .execute();
  return events.map(({ id, number, description, text, at, toStatus }) => ({
    category: 'requests',
    type: 'request',
    id,
    at,
    path: `${tenancyId ? 'requests' : 'maintenance'}/${id}`,
    say: (t) => ({
      title: t('maintenance.notice.title', {
        number,
        what: t(`maintenance.status.${toStatus ?? 'submitted'}`),
      }),
      body: text ?? description,
    }),
  }));
}

async function ofPosts({ db }: Work, { buildingId }: SampleMember): Promise<Told[]> {
  const posts = await db
    .selectFrom('posts')
    .select(['id', 'title', 'body', 'publishAt as at'])
    .where((eb) => eb.and({ buildingId, status: 'published', audience: 'building', urgent: false }))
    .execute();
  return posts.map(({ id, at, ...wording }) => ({
    category: 'updates',
    type: 'post',
    id,
    at,
    path: `updates/${id}`,
    say: () => wording,
  }));
}

async function ofPackages({ db }: Work, { tenancyId }: SampleMember): Promise<Told[]> {
  const parcels = await db
    .selectFrom('packages')
    .select(['id', 'location', 'arrivedAt as at'])
    .where('tenancyId', '=', tenancyId)
    .execute();
  return parcels.map(({ id, at, location }) => ({
    category: 'packages',
    type: 'package',
    id,
    at,
    path: `packages/${id}`,
    say: (t) => ({ title: t('packages.notice.arrived'), body: t('packages.notice.pickupAt', { location }) }),
  }));
}

async function fillInbox(
  { db, now }: Work,
  members: [SampleMember, ...SampleMember[]],
  told: Told[],
): Promise<void> {
  const rows = told
    .toSorted((one, other) => +one.at - +other.at)
    .map(({ id, at, say, ...item }) => ({
      ...item,
      buildingId: members[0].buildingId,
      membershipIds: members.map(({ membershipId }) => membershipId),
      allResidents: false,
      reachesFormer: false,
      subjectId: id,
      texts: JSON.stringify(Object.fromEntries(languages.map((each) => [each, say(translator(each))]))),
      urgent: false,
      pending: false,
      createdAt: at,
    }));
  await db
    .with('told', (query) => query.insertInto('notifications').values(rows).returningAll())
    .insertInto('inbox_entries')
    .columns(['membershipId', 'notificationId', 'read'])
    .expression(sql`select unnest("membershipIds"), id, "createdAt" < ${later(now, -2 * DAY)} from told`)
    .execute();
}

/** What the sample repairs, posts and packages would have told these people. */
export async function sampleNotifications(work: Work, cast: Cast): Promise<void> {
  const [maya, manager] = [cast('4b'), cast('manager')];
  await addPhone(work, maya);
  const told: Told[] = [];
  for (const read of [ofRepairs, ofPosts, ofPackages]) told.push(...(await read(work, maya)));
  await fillInbox(work, [maya, cast('4b-roommate')], told);
  await fillInbox(work, [manager, cast('maintenance')], await ofRepairs(work, manager));
}
