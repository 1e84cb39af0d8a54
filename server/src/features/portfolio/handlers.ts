import { dateIn } from '@resident/domain/core/calendar';
import { found } from '@resident/domain/core/refusal';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { checked, type Handler, write } from '../../core/http/handler';
import { tellFeatures } from '../../core/lifecycle';
import { announceUnits, withdrawAccess } from './access-changes';
import { getUnit, listUnits } from './queries';
import { startTenancy } from './tenancies';

export const handlers: Handler[] = [
  checked(portfolioApi.listUnits, ({ db, actor, query, now }) =>
    listUnits(db, actor, query, dateIn(actor.timezone, now)),
  ),

  checked(portfolioApi.getUnit, ({ db, actor, params, now }) =>
    getUnit(db, actor, params.unitId, now, dateIn(actor.timezone, now)),
  ),

  write(portfolioApi.startTenancy, async (work, { body }) => ({ id: await startTenancy(work, body) })),

  write(portfolioApi.removeMember, async (work, { params: { memberId } }) => {
    const { db, actor } = work;
    const { buildingId } = actor;
    const member = await db
      .updateTable('memberships')
      .set({ status: 'ended' })
      .where('id', '=', memberId)
      .where('buildingId', '=', buildingId)
      .where('role', '=', 'resident')
      .where('status', 'in', ['active', 'former'])
      .returning(['id', 'userId', 'tenancyId'])
      .$narrowType<{ tenancyId: string }>()
      .executeTakeFirst();
    const removed = found(member, 'memberId');
    await tellFeatures(work, 'memberRemoved', {
      buildingId,
      tenancyId: removed.tenancyId,
      membershipId: memberId,
    });
    withdrawAccess(work, [removed]);
    await work.audit({ by: actor, buildingId, action: 'member.removed', subjectId: memberId });
    announceUnits(work, buildingId);
    return { ok: true };
  }),
];
