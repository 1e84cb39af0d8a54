import { dateIn } from '@resident/domain/core/calendar';
import { Refusal } from '@resident/domain/core/refusal';
import { canMoveBackIn, hasLeft } from '@resident/domain/features/portfolio/turnover-rules';
import { sql } from 'kysely';
import type { ActorWork } from '../../core/http/handler';
import { tellFeatures } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { announceUnits, withdrawAccess } from './access-changes';
import { handOver, successorOf } from './handover';
import { tellHousehold } from './notices';
import { type HeldTenancy, refuseRetired, type TenancyRow } from './tenancies';

/** Ends a tenancy that the caller has locked. On one that has ended, it corrects the date. */
export async function moveOut(
  work: Work,
  { id: tenancyId, buildingId, movedOutOn }: TenancyRow,
  lastDay: string,
  by: { userId: string } | null,
): Promise<void> {
  const { db } = work;
  const nextId = movedOutOn === null ? await successorOf(work, tenancyId) : null;
  if (nextId !== null) await handOver(work, { buildingId, fromTenancyId: tenancyId, tenancyId: nextId });
  await db
    .updateTable('tenancies')
    .set({ lastDay, movedOutOn: lastDay })
    .where('id', '=', tenancyId)
    .execute();
  const household = await db
    .updateTable('memberships')
    .set({ status: sql`case status when 'active' then 'former' else 'ended' end`, inviteCode: null })
    .where('tenancyId', '=', tenancyId)
    .where('status', 'in', ['active', 'invited'])
    .returning(['id', 'userId'])
    .execute();
  const action = movedOutOn === null ? 'tenancy.ended' : 'tenancy.changed';
  await work.audit({ by, buildingId, action, subjectId: tenancyId, details: { lastDay } });
  await tellFeatures(work, 'movedOut', { buildingId, tenancyId, lastDay });
  withdrawAccess(work, household);
  announceUnits(work, buildingId);
}

export async function endNow(work: ActorWork, tenancy: TenancyRow): Promise<void> {
  const today = dateIn(work.actor.timezone, work.now);
  const lastDay = tenancy.lastDay !== null && hasLeft(tenancy.lastDay, today) ? tenancy.lastDay : today;
  await moveOut(work, tenancy, lastDay, work.actor);
}

/** Sets a last day that is still to come, or none. A household that has moved out gets its home back. */
export async function stayUntil(work: ActorWork, held: HeldTenancy, lastDay: string | null): Promise<void> {
  const { db, actor, now } = work;
  const { id: tenancyId, buildingId, movedOutOn } = held.tenancy;
  if (movedOutOn !== null) {
    refuseRetired(held);
    if (!canMoveBackIn(held.tenancy, held.others, dateIn(actor.timezone, now)))
      throw new Refusal(409, 'portfolio.errors.unit_relet');
  }
  await db.updateTable('tenancies').set({ lastDay, movedOutOn: null }).where('id', '=', tenancyId).execute();
  await work.audit({
    by: actor,
    buildingId,
    action: lastDay === null ? 'move_out.cancelled' : 'move_out.scheduled',
    subjectId: tenancyId,
    details: { lastDay },
  });
  await tellFeatures(work, 'lastDayChanged', { buildingId, tenancyId, lastDay });
  announceUnits(work, buildingId);
  if (movedOutOn === null) return;

  const household = await db
    .updateTable('memberships')
    .set({ status: 'active' })
    .where((eb) => eb.and({ tenancyId, status: 'former' }))
    .returning(['id', 'userId'])
    .execute();
  await tellFeatures(work, 'movedBackIn', { buildingId, tenancyId });
  // Their sockets were admitted as a former household's, and must join afresh.
  withdrawAccess(work, household);
}

export async function setLastDay(work: ActorWork, held: HeldTenancy, lastDay: string): Promise<void> {
  const { actor, now } = work;
  const { tenancy } = held;
  if (hasLeft(lastDay, dateIn(actor.timezone, now))) {
    if (lastDay !== tenancy.movedOutOn) await moveOut(work, tenancy, lastDay, actor);
  } else if (lastDay !== tenancy.lastDay || tenancy.movedOutOn !== null) {
    await stayUntil(work, held, lastDay);
    await tellHousehold(work, tenancy.id, lastDay);
  }
}
