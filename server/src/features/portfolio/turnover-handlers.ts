import { addDays, dateIn, momentAt } from '@resident/domain/core/calendar';
import { found, Refusal } from '@resident/domain/core/refusal';
import { checkChangedTenancy } from '@resident/domain/features/portfolio/rules';
import { turnoverApi as api } from '@resident/domain/features/portfolio/turnover-contract';
import { checkLastDay, checkStart, hasLeft } from '@resident/domain/features/portfolio/turnover-rules';
import { sql } from 'kysely';
import { lockName } from '../../core/database/sql';
import { type ActorWork, checked, type Handler, quickRead, write } from '../../core/http/handler';
import { tellFeatures } from '../../core/lifecycle';
import { announceUnits } from './access-changes';
import { moveOut, stayUntil } from './move-out';
import { tellHousehold } from './notices';
import { type HeldTenancy, lockTenancy, refuseEnded, startTenancy } from './tenancies';
import { moveOutPreview, tenancyActivity } from './turnover-queries';

async function setLastDay(work: ActorWork, held: HeldTenancy, lastDay: string): Promise<void> {
  const { actor, now } = work;
  const { tenancy } = held;
  if (hasLeft(lastDay, dateIn(actor.timezone, now))) {
    if (lastDay !== tenancy.movedOutOn) await moveOut(work, tenancy, lastDay, actor);
  } else if (lastDay !== tenancy.lastDay || tenancy.movedOutOn !== null) {
    await stayUntil(work, held, lastDay);
    await tellHousehold(work, tenancy.id, lastDay);
  }
}

/** Members get a place in the new home beside their old one, which keeps its ledger. Unused invites move over. */
async function bringHousehold(work: ActorWork, fromTenancyId: string, tenancyId: string): Promise<void> {
  const { db, actor, now } = work;
  await db
    .updateTable('memberships')
    .set({ tenancyId })
    .where((eb) => eb.and({ tenancyId: fromTenancyId, status: 'invited' }))
    .execute();
  const { rows } = await sql<{ userId: string }>`
    insert into memberships ("buildingId", "tenancyId", "userId", role, status, "inviteName", "createdAt")
    select "buildingId", ${tenancyId}::uuid, "userId", role, status, "inviteName", ${now}::timestamptz
    from memberships where "tenancyId" = ${fromTenancyId} and status = 'active'
    returning "userId"`.execute(db);
  await tellFeatures(work, 'transferred', { buildingId: actor.buildingId, tenancyId, fromTenancyId });
  for (const { userId } of rows) work.announce({ userId }, 'me');
}

export const turnoverHandlers: Handler[] = [
  quickRead(api.getActivity, async ({ ask, params }) =>
    found(await ask(tenancyActivity, params), 'tenancyId'),
  ),

  checked(api.previewMoveOut, async ({ ask, actor, now, params: { tenancyId }, query: { lastDay } }) => {
    const midnight = momentAt(actor.timezone, addDays(lastDay, 1), '00:00');
    const endsAt = midnight > now ? midnight : now;
    return found(await ask(moveOutPreview, { tenancyId, lastDay, endsAt }), 'tenancyId');
  }),

  write(api.saveTenancy, async (work, { params: { tenancyId }, body }) => {
    const { db, actor } = work;
    const { buildingId } = actor;
    const { tenancy, others } = await lockTenancy(work, tenancyId);
    refuseEnded(tenancy);
    checkChangedTenancy(tenancy, body, others);
    checkStart(body.startsOn, tenancy.lastDay);
    await db.updateTable('tenancies').set(body).where('id', '=', tenancyId).execute();
    await work.audit({
      by: actor,
      buildingId,
      action: 'tenancy.changed',
      subjectId: tenancyId,
      details: body,
    });
    announceUnits(work, buildingId);
    return { ok: true };
  }),

  write(api.setMoveOut, async (work, { params, body: { lastDay } }) => {
    const held = await lockTenancy(work, params.tenancyId);
    checkLastDay(lastDay, held.tenancy);
    await setLastDay(work, held, lastDay);
    return { ok: true };
  }),

  write(api.cancelMoveOut, async (work, { params: { tenancyId } }) => {
    const held = await lockTenancy(work, tenancyId);
    if ((held.tenancy.movedOutOn ?? held.tenancy.lastDay) === null) return { ok: true };
    await stayUntil(work, held, null);
    await tellHousehold(work, tenancyId, null);
    return { ok: true };
  }),

  write(api.endTenancy, async (work, { params }) => {
    const { tenancy } = await lockTenancy(work, params.tenancyId);
    refuseEnded(tenancy);
    const today = dateIn(work.actor.timezone, work.now);
    const lastDay = tenancy.lastDay !== null && hasLeft(tenancy.lastDay, today) ? tenancy.lastDay : today;
    await moveOut(work, tenancy, lastDay, work.actor);
    return { ok: true };
  }),

  write(api.transfer, async (work, { params: { tenancyId }, body }) => {
    const { db, actor } = work;
    const { buildingId } = actor;
    // A transfer holds two units, so two households that swap homes at once would deadlock.
    await lockName(db, `transfer ${buildingId}`);
    const held = await lockTenancy(work, tenancyId);
    refuseEnded(held.tenancy);
    if (body.unitId === held.tenancy.unitId)
      throw new Refusal(409, 'portfolio.errors.same_unit', { field: 'unitId' });
    const id = await startTenancy(work, body);
    if (held.tenancy.lastDay !== null) throw new Refusal(409, 'portfolio.errors.already_leaving');
    if (body.startsOn < held.tenancy.startsOn)
      throw new Refusal(409, 'portfolio.errors.starts_too_early', { field: 'startsOn' });

    await bringHousehold(work, tenancyId, id);
    await work.audit({
      by: actor,
      buildingId,
      action: 'tenancy.transferred',
      subjectId: tenancyId,
      details: { ...body, to: id },
    });
    await setLastDay(work, held, addDays(body.startsOn, -1));
    return { id };
  }),
];
