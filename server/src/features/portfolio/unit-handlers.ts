import { Refusal } from '@resident/domain/core/refusal';
import { turnoverApi as api } from '@resident/domain/features/portfolio/turnover-contract';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import { type ActorWork, type Handler, write } from '../../core/http/handler';
import { announceUnits } from './access-changes';
import { announceBuildings, lockPortfolio } from './admins';
import { lockUnit } from './tenancies';

async function setRetired(work: ActorWork, unitId: string, isRetired: boolean): Promise<{ ok: boolean }> {
  const { db, actor } = work;
  const { buildingId } = actor;
  const { tenancies } = await lockUnit(work, unitId);
  if (isRetired && tenancies.some(({ movedOutOn }) => movedOutOn === null))
    throw new Refusal(409, 'portfolio.errors.unit_in_use');
  await db.updateTable('units').set({ isRetired }).where('id', '=', unitId).execute();
  await work.audit({
    by: actor,
    buildingId,
    action: isRetired ? 'unit.retired' : 'unit.restored',
    subjectId: unitId,
  });
  announceUnits(work, buildingId);
  await announceBuildings(work);
  return { ok: true };
}

export const unitHandlers: Handler[] = [
  write(api.saveUnit, async (work, { params: { unitId }, body }) => {
    const { db, actor } = work;
    const { buildingId } = actor;
    await lockPortfolio(work);
    const { label: was, tenancies } = await lockUnit(work, unitId);
    const namesake = await db
      .selectFrom('units')
      .select('id')
      .where('buildingId', '=', buildingId)
      .where(sql<boolean>`lower(label) = lower(${body.label}) and id <> ${unitId}`)
      .executeTakeFirst();
    if (namesake) throw new Refusal(409, 'portfolio.errors.label_taken', { field: 'label' });

    await db.updateTable('units').set(body).where('id', '=', unitId).execute();
    await work.audit({
      by: actor,
      buildingId,
      action: 'unit.changed',
      subjectId: unitId,
      details: { ...body, was },
    });
    const people = await db
      .selectFrom('memberships')
      .select('userId')
      .where('tenancyId', '=', anyOf(tenancies.map(({ id }) => id)))
      .where('status', 'in', ['active', 'former'])
      .$narrowType<{ userId: string }>()
      .execute();
    for (const person of people) work.announce(person, 'me');
    announceUnits(work, buildingId);
    return { ok: true };
  }),

  write(api.retireUnit, (work, { params }) => setRetired(work, params.unitId, true)),
  write(api.restoreUnit, (work, { params }) => setRetired(work, params.unitId, false)),
];
