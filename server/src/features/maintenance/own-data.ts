import { translator } from '@resident/domain/core/text';
import { anyOf } from '../../core/database/sql';
import type { PersonalData } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { withdrawNotifications } from '../notifications/surface';
import { freeAssignments } from './surface';

/** An assignment keeps the name that its assignee had, and notifications quote it. */
async function forgetAssignee(work: Work, userId: string, buildingIds: string[]): Promise<void> {
  const { name, language } = await work.db
    .selectFrom('users')
    .select(['name', 'language'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const renamed = await work.db
    .updateTable('request_events as e')
    .from('requests as r')
    .set({ text: translator(language)('accounts.deletedName') })
    .whereRef('r.id', '=', 'e.requestId')
    .where('r.buildingId', '=', anyOf(buildingIds))
    .where((eb) => eb.and({ 'e.type': 'assignment', 'e.text': name }))
    .returning('e.requestId')
    .execute();
  const ids = new Set(renamed.map(({ requestId }) => requestId));
  for (const id of ids) await withdrawNotifications(work, { type: 'request', id });
}

/** Repair history stays. What a member of staff was working on goes back to the queue. */
export async function accountDeleted(work: Work, { userId }: { userId: string }): Promise<void> {
  const posts = await work.db
    .selectFrom('memberships')
    .select(['id', 'buildingId'])
    .where('userId', '=', userId)
    .where('role', '<>', 'resident')
    .execute();
  for (const { id, buildingId } of posts)
    await freeAssignments(work, { buildingId, assigneeId: id, by: 'assignee' });
  await forgetAssignee(
    work,
    userId,
    posts.map(({ buildingId }) => buildingId),
  );
}

/** What the person wrote as a resident. What staff write at work is about other people's homes. */
export const personalData: PersonalData = async (db, userId) => {
  const own = db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ userId, role: 'resident' }));
  const households = own.clearSelect().select('tenancyId');
  return {
    repairRequests: await db
      .selectFrom('requests')
      .select([
        'number',
        'category',
        'location',
        'description',
        'entryPermitted',
        'preferredTime',
        'createdAt',
      ])
      .where('tenancyId', 'in', households)
      .where('createdBy', 'in', own)
      .orderBy('createdAt')
      .execute(),
    repairComments: await db
      .selectFrom('request_events as e')
      .innerJoin('requests as r', 'r.id', 'e.requestId')
      .select(['r.number as request', 'e.text', 'e.at'])
      .select((eb) => eb.case().when('e.type', '=', 'rating').then(eb.ref('r.rating')).end().as('rating'))
      .where('r.tenancyId', 'in', households)
      .where('e.authorId', 'in', own)
      .where('e.type', 'in', ['comment', 'rating'])
      .orderBy('e.sequence')
      .execute(),
  };
};
