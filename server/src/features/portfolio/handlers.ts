import { dateIn } from '@resident/domain/core/calendar';
import { found, Refusal } from '@resident/domain/core/refusal';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { checkNewTenancy } from '@resident/domain/features/portfolio/rules';
import { sql } from 'kysely';
import { checked, type Handler, write } from '../../core/http/handler';
import { tellFeatures } from '../../core/lifecycle';
import { announceUnits, withdrawAccess } from './access-changes';
import { getUnit, listUnits } from './queries';

export const handlers: Handler[] = [
  checked(portfolioApi.listUnits, ({ db, actor, query, now }) =>
    listUnits(db, actor, query, dateIn(actor.timezone, now)),
  ),

  checked(portfolioApi.getUnit, ({ db, actor, params, now }) =>
    getUnit(db, actor, params.unitId, now, dateIn(actor.timezone, now)),
  ),

  write(portfolioApi.startTenancy, async (work, { body }) => {
    const { db, actor } = work;
    const { buildingId } = actor;
    const unit = db
      .selectFrom('units')
      .select('id')
      .where('id', '=', body.unitId)
      .where('buildingId', '=', buildingId);
    found(await unit.forNoKeyUpdate().executeTakeFirst(), 'unitId');
    checkNewTenancy(
      body,
      await db.selectFrom('tenancies').selectAll().where('unitId', '=', body.unitId).execute(),
    );

    const { id } = await db
      .insertInto('tenancies')
      .values({ ...body, buildingId })
      .returning('id')
      .executeTakeFirstOrThrow();
    await work.audit({ by: actor, buildingId, action: 'tenancy.started', subjectId: id, details: body });
    announceUnits(work, buildingId);
    return { id };
  }),

  write(portfolioApi.endTenancy, async (work, { params: { tenancyId } }) => {
    const { db, actor, now } = work;
    const { buildingId } = actor;
    const tenancy = await db
      .selectFrom('tenancies')
      .select('movedOutOn')
      .where('id', '=', tenancyId)
      .where('buildingId', '=', buildingId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (found(tenancy, 'tenancyId').movedOutOn !== null) {
      throw new Refusal(409, 'portfolio.errors.tenancy_ended', { field: 'tenancyId' });
    }

    await db
      .updateTable('tenancies')
      .set({ movedOutOn: dateIn(actor.timezone, now) })
      .where('id', '=', tenancyId)
      .execute();
    const household = await db
      .updateTable('memberships')
      .set({ status: sql`case status when 'active' then 'former' else 'ended' end`, inviteCode: null })
      .where('tenancyId', '=', tenancyId)
      .where('status', 'in', ['active', 'invited'])
      .returning(['id', 'userId'])
      .execute();
    await work.audit({ by: actor, buildingId, action: 'tenancy.ended', subjectId: tenancyId });
    await tellFeatures(work, 'movedOut', { buildingId, tenancyId });
    withdrawAccess(work, household);
    announceUnits(work, buildingId);
    return { ok: true };
  }),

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
