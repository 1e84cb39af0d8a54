import { type Expression, sql, type SqlBool } from 'kysely';
import type { Reactions } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { heldBy } from './booking-queries';
import { release } from './cancel';

async function releaseFuture(work: Work, whose: Expression<SqlBool>): Promise<void> {
  await release(work, sql`${whose} and b."startsAt" > ${work.now}`);
}

export const reactions: Reactions = {
  movedOut: (work, { tenancyId }) => releaseFuture(work, sql`b."tenancyId" = ${tenancyId}`),
  memberRemoved: (work, { tenancyId, membershipId }) =>
    releaseFuture(work, sql`b."tenancyId" = ${tenancyId} and b."residentId" = ${membershipId}`),
  accountDeleted: (work, { userId }) => releaseFuture(work, heldBy(userId)),
};
