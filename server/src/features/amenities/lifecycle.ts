import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { PersonalData, Reactions } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { amenityName } from './booking-queries';
import { release } from './cancel';

function heldBy(userId: string): RawBuilder<SqlBool> {
  return sql`(b."tenancyId", b."residentId") in (select "tenancyId", id from memberships where "userId" = ${userId})`;
}

async function releaseFuture(work: Work, whose: Expression<SqlBool>): Promise<void> {
  await release(work, sql`${whose} and b."startsAt" > ${work.now}`);
}

export const reactions: Reactions = {
  movedOut: (work, { tenancyId }) => releaseFuture(work, sql`b."tenancyId" = ${tenancyId}`),
  memberRemoved: (work, { tenancyId, membershipId }) =>
    releaseFuture(work, sql`b."tenancyId" = ${tenancyId} and b."residentId" = ${membershipId}`),
  accountDeleted: (work, { userId }) => releaseFuture(work, heldBy(userId)),
};

export const personalData: PersonalData = async (db, userId) => ({
  bookings: await db
    .selectFrom('bookings as b')
    .select([amenityName, 'b.startsAt', 'b.endsAt', 'b.status', 'b.cancelReason'])
    .where(heldBy(userId))
    .orderBy('b.startsAt')
    .execute(),
});
