import { addDays, dateIn } from '@resident/domain/core/calendar';
import { Refusal } from '@resident/domain/core/refusal';
import { hasBegun } from '@resident/domain/features/portfolio/turnover-rules';
import { sql } from 'kysely';
import { lockName } from '../../core/database/sql';
import type { ActorWork } from '../../core/http/handler';
import { tellFeatures } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { handOver } from './handover';
import { endNow, setLastDay } from './move-out';
import { tellTransferred } from './notices';
import { lockTenancy, refuseEnded, startTenancy, type TenancyRow, type Terms } from './tenancies';

/** A transfer holds two units, so two households that swap homes at once would deadlock. */
export async function lockTransfers({ db, actor }: ActorWork): Promise<void> {
  await lockName(db, `transfer ${actor.buildingId}`);
}

async function moveInvites({ db }: Work, fromTenancyId: string, tenancyId: string): Promise<void> {
  await db
    .updateTable('memberships')
    .set({ tenancyId })
    .where((eb) => eb.and({ tenancyId: fromTenancyId, status: 'invited' }))
    .execute();
}

/** Members get a place in the new home beside their old one, which keeps its ledger. Unused invites move over. */
async function bringHousehold(work: ActorWork, fromTenancyId: string, tenancyId: string): Promise<void> {
  const { db, actor, now } = work;
  await db
    .updateTable('tenancies')
    .set({ transferredToId: tenancyId })
    .where('id', '=', fromTenancyId)
    .execute();
  await moveInvites(work, fromTenancyId, tenancyId);
  const { rows } = await sql<{ userId: string }>`
    insert into memberships ("buildingId", "tenancyId", "userId", role, status, "inviteName", "createdAt")
    select "buildingId", ${tenancyId}::uuid, "userId", role, status, "inviteName", ${now}::timestamptz
    from memberships where "tenancyId" = ${fromTenancyId} and status = 'active'
    returning "userId"`.execute(db);
  await tellFeatures(work, 'transferred', { buildingId: actor.buildingId, tenancyId, fromTenancyId });
  for (const { userId } of rows) work.announce({ userId }, 'me');
}

export async function transfer(work: ActorWork, tenancyId: string, terms: Terms): Promise<string> {
  const { actor, now } = work;
  await lockTransfers(work);
  const held = await lockTenancy(work, tenancyId);
  const { tenancy } = held;
  refuseEnded(tenancy);
  if (terms.unitId === tenancy.unitId)
    throw new Refusal(409, 'portfolio.errors.same_unit', { field: 'unitId' });
  const id = await startTenancy(work, terms);
  if (tenancy.lastDay !== null) throw new Refusal(409, 'portfolio.errors.already_leaving');
  const begun = hasBegun(tenancy, dateIn(actor.timezone, now));
  if (begun && terms.startsOn < tenancy.startsOn)
    throw new Refusal(409, 'portfolio.errors.starts_too_early', { field: 'startsOn' });

  await bringHousehold(work, tenancyId, id);
  await work.audit({
    by: actor,
    buildingId: actor.buildingId,
    action: 'tenancy.transferred',
    subjectId: tenancyId,
    details: { ...terms, to: id },
  });
  await tellTransferred(work, id, terms);
  await (begun ? setLastDay(work, held, addDays(terms.startsOn, -1)) : endNow(work, tenancy));
  return id;
}

/** For a household that has its home `homeId` again: the unit that it was sent to is free. */
export async function callOffTransfer(work: ActorWork, from: TenancyRow, homeId = from.id): Promise<void> {
  const { id, buildingId, transferredToId } = from;
  if (transferredToId === null) return;
  const { tenancy: next } = await lockTenancy(work, transferredToId);
  await work.db.updateTable('tenancies').set({ transferredToId: null }).where('id', '=', id).execute();
  // It may have been sent on from there to a third unit.
  await callOffTransfer(work, next, homeId);
  if (next.movedOutOn !== null) return;
  await moveInvites(work, next.id, homeId);
  await handOver(work, { buildingId, fromTenancyId: next.id, tenancyId: homeId });
  await endNow(work, next);
}
