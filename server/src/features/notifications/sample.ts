import { DAY, later } from '@resident/domain/core/calendar';
import { languages, translator } from '@resident/domain/core/text';
import { sql } from 'kysely';
import type { Work } from '../../core/work';
import type { Cast, SampleMember } from '../../demo/cast';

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

/** What the sample repairs would have told these people: a household its progress, and staff the new ones. */
async function fillInbox({ db, now }: Work, members: [SampleMember, ...SampleMember[]]): Promise<void> {
  const [{ buildingId, tenancyId }] = members;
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

  const rows = events.toReversed().map(({ id, number, description, text, at, toStatus }) => {
    const texts = languages.map((language) => {
      const t = translator(language);
      const what = t(`maintenance.status.${toStatus ?? 'submitted'}`);
      return [
        language,
        { title: t('maintenance.notice.title', { number, what }), body: text ?? description },
      ] as const;
    });
    return {
      buildingId,
      membershipIds: members.map(({ membershipId }) => membershipId),
      allResidents: false,
      reachesFormer: false,
      category: 'requests' as const,
      type: 'request',
      subjectId: id,
      path: `${tenancyId ? 'requests' : 'maintenance'}/${id}`,
      texts: JSON.stringify(Object.fromEntries(texts)),
      urgent: false,
      pending: false,
      createdAt: at,
    };
  });
  await db
    .with('told', (query) => query.insertInto('notifications').values(rows).returningAll())
    .insertInto('inbox_entries')
    .columns(['membershipId', 'notificationId', 'read'])
    .expression(sql`select unnest("membershipIds"), id, "createdAt" < ${later(now, -2 * DAY)} from told`)
    .execute();
}

export async function sampleNotifications(work: Work, cast: Cast): Promise<void> {
  await addPhone(work, cast('4b'));
  await fillInbox(work, [cast('4b'), cast('4b-roommate')]);
  await fillInbox(work, [cast('manager'), cast('maintenance')]);
}
