import { Refusal } from '@resident/domain/core/refusal';
import { type Reactions, tellFeatures } from '../../core/lifecycle';
import { announceUnits, withdrawAccess } from './access-changes';
import { announceBuildings, isLastAdmin } from './admins';

export const reactions: Reactions = {
  // The person leaves every household and post. Their tenancies go on until a manager ends them.
  async accountDeleted(work, { userId }) {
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
  },
};
