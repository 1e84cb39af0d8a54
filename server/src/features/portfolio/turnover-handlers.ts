import { addDays, momentAt } from '@resident/domain/core/calendar';
import { found } from '@resident/domain/core/refusal';
import { checkChangedTenancy } from '@resident/domain/features/portfolio/rules';
import { turnoverApi as api } from '@resident/domain/features/portfolio/turnover-contract';
import { checkLastDay, checkStart } from '@resident/domain/features/portfolio/turnover-rules';
import { checked, type Handler, quickRead, write } from '../../core/http/handler';
import { announceUnits } from './access-changes';
import { endNow, setLastDay, stayUntil } from './move-out';
import { tellHousehold } from './notices';
import { lockTenancy, refuseEnded } from './tenancies';
import { callOffTransfer, lockTransfers, transfer } from './transfer';
import { moveOutPreview, tenancyActivity } from './turnover-queries';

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
    await lockTransfers(work);
    const held = await lockTenancy(work, tenancyId);
    if ((held.tenancy.movedOutOn ?? held.tenancy.lastDay) === null) return { ok: true };
    await stayUntil(work, held, null);
    await callOffTransfer(work, held.tenancy);
    await tellHousehold(work, tenancyId, null);
    return { ok: true };
  }),

  write(api.endTenancy, async (work, { params }) => {
    const { tenancy } = await lockTenancy(work, params.tenancyId);
    refuseEnded(tenancy);
    await endNow(work, tenancy);
    return { ok: true };
  }),

  write(api.transfer, async (work, { params, body }) => ({
    id: await transfer(work, params.tenancyId, body),
  })),
];
