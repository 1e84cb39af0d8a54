import { Refusal } from '@resident/domain/core/refusal';
import { type PersonalData, tellFeatures } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { announceUnits, withdrawAccess } from './access-changes';
import { announceBuildings, isLastAdmin } from './admins';

/** The person leaves every household and post. Their tenancies go on until a manager ends them. */
export async function accountDeleted(work: Work, { userId }: { userId: string }): Promise<void> {
  const { db } = work;
  if (await isLastAdmin(work, userId)) throw new Refusal(409, 'accounts.errors.last_admin');
  const held = await db
    .selectFrom('memberships')
    .select(['id', 'userId', 'buildingId', 'tenancyId', 'status'])
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .execute();
  await db
    .updateTable('memberships')
    .set({ status: 'ended', inviteName: null, inviteEmail: null })
    .where('userId', '=', userId)
    .execute();

  const active = held.filter(({ status }) => status === 'active');
  for (const { id, buildingId, tenancyId } of active) {
    await work.audit({ by: { userId }, buildingId, action: 'member.account_deleted', subjectId: id });
    if (tenancyId === null) continue;
    await tellFeatures(work, 'memberRemoved', { buildingId, tenancyId, membershipId: id });
    announceUnits(work, buildingId);
  }
  withdrawAccess(work, held);
  if (active.some(({ tenancyId }) => tenancyId === null)) await announceBuildings(work);
}

export const personalData: PersonalData = async (db, userId) => ({
  memberships: await db
    .selectFrom('memberships as m')
    .innerJoin('buildings as b', 'b.id', 'm.buildingId')
    .leftJoin('tenancies as t', 't.id', 'm.tenancyId')
    .leftJoin('units as u', 'u.id', 't.unitId')
    .select(['b.name as building', 'u.label as unit', 'm.role', 'm.status', 't.startsOn', 'm.createdAt'])
    .where('m.userId', '=', userId)
    .orderBy('m.createdAt')
    .execute(),
});
