import { found } from '@resident/domain/core/refusal';
import type { ActorWork } from '../../core/http/handler';
import { tellFeatures } from '../../core/lifecycle';
import { announceUnits, withdrawAccess } from './access-changes';

/** Ends a person's place in a tenancy, and in those to which the household was transferred. */
async function leaveHousehold(work: ActorWork, userId: string, tenancyId: string): Promise<void> {
  const { db, actor } = work;
  const { buildingId } = actor;
  // The tenancy before its members, as a move-out takes them.
  const { transferredToId } = await db
    .selectFrom('tenancies')
    .select('transferredToId')
    .where('id', '=', tenancyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const places = await db
    .updateTable('memberships')
    .set({ status: 'ended' })
    .where((eb) => eb.and({ tenancyId, userId }))
    .where('status', 'in', ['active', 'former'])
    .returning(['id', 'userId'])
    .execute();
  for (const { id } of places) {
    await tellFeatures(work, 'memberRemoved', { buildingId, tenancyId, membershipId: id });
    await work.audit({ by: actor, buildingId, action: 'member.removed', subjectId: id });
  }
  withdrawAccess(work, places);
  if (transferredToId !== null) await leaveHousehold(work, userId, transferredToId);
}

export async function removeMember(work: ActorWork, memberId: string): Promise<void> {
  const { buildingId } = work.actor;
  const member = await work.db
    .selectFrom('memberships')
    .select(['userId', 'tenancyId'])
    .where((eb) => eb.and({ id: memberId, buildingId, role: 'resident' }))
    .where('status', 'in', ['active', 'former'])
    .$narrowType<{ userId: string; tenancyId: string }>()
    .executeTakeFirst();
  const { userId, tenancyId } = found(member, 'memberId');
  await leaveHousehold(work, userId, tenancyId);
  announceUnits(work, buildingId);
}
