import type { PersonalData } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { freeAssignments } from './surface';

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
