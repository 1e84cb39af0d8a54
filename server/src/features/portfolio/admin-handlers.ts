import { line } from '@resident/domain/core/fields';
import { found, Refusal } from '@resident/domain/core/refusal';
import type { StaffRole } from '@resident/domain/core/roles';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { sql } from 'kysely';
import { readCursor, toPage } from '../../core/database/paging';
import { inBatches } from '../../core/database/sql';
import { checked, type Handler, write } from '../../core/http/handler';
import type { Work } from '../../core/work';
import { cancelAllBookings } from '../amenities/surface';
import { guardCurrency } from '../rent/surface';
import { announceUnits } from './access-changes';
import { announceBuildings, lockPortfolio, seatAdmins } from './admins';
import { buildingColumns, buildings, getBuilding } from './buildings';

async function claimName(work: Work, name: string, ownId?: string): Promise<void> {
  await lockPortfolio(work);
  const holder = await work.db
    .selectFrom('buildings')
    .select('id')
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .executeTakeFirst();
  if (holder && holder.id !== ownId) throw new Refusal(409, 'portfolio.errors.name_taken', { field: 'name' });
}

export const adminHandlers: Handler[] = [
  checked(adminApi.listBuildings, async ({ db, query: { cursor, limit } }) => {
    const sortName = sql<string>`lower(name)`;
    const rows = await buildings(db)
      .select(sortName.as('cursor'))
      .where(sortName, '>', readCursor(cursor, line(1, 200)) ?? '')
      .orderBy(sortName)
      .limit(limit + 1)
      .execute();
    return toPage(rows, limit);
  }),

  checked(adminApi.getBuilding, async ({ db, params: { buildingId } }) => ({
    ...(await getBuilding(db, buildingId)),
    staff: await db
      .selectFrom('memberships as m')
      .innerJoin('users as u', 'u.id', 'm.userId')
      .select(['m.id', 'm.role', 'u.name', 'u.email', 'u.isAdmin'])
      .where('m.buildingId', '=', buildingId)
      .where(sql<boolean>`m.status = 'active' and m."tenancyId" is null`)
      .$narrowType<{ role: StaffRole }>()
      .orderBy('m.createdAt')
      .orderBy('u.email')
      .execute(),
  })),

  write(adminApi.createBuilding, async (work, { body }) => {
    await claimName(work, body.name);
    const building = await work.db
      .insertInto('buildings')
      .values(body)
      .returning(buildingColumns)
      .executeTakeFirstOrThrow();
    await seatAdmins(work);
    await announceBuildings(work);
    await work.audit({
      by: work.actor,
      buildingId: building.id,
      action: 'building.created',
      subjectId: building.id,
    });
    return building;
  }),

  write(adminApi.saveBuilding, async (work, { params: { buildingId }, body }) => {
    await getBuilding(work.db, buildingId);
    await claimName(work, body.name, buildingId);
    if (body.currency) await guardCurrency(work.db, buildingId, body.currency);
    const saved = await work.db
      .updateTable('buildings')
      .set(body)
      .where('id', '=', buildingId)
      .returning(buildingColumns)
      .executeTakeFirst();
    const building = found(saved, 'buildingId');
    if (body.hasAmenities === false) await cancelAllBookings(work, buildingId);
    await work.audit({
      by: work.actor,
      buildingId,
      action: 'building.changed',
      subjectId: buildingId,
      details: body,
    });
    work.announce({ buildingId, permission: 'live.listen' }, 'me');
    await announceBuildings(work);
    return building;
  }),

  write(adminApi.addUnits, async (work, { params: { buildingId }, body }) => {
    await getBuilding(work.db, buildingId);
    const fresh = new Set<string>();
    for (const batch of inBatches(body.units)) {
      const rows = await work.db
        .insertInto('units')
        .values(batch.map((unit) => ({ ...unit, buildingId })))
        .onConflict((conflict) => conflict.doNothing())
        .returning('label')
        .execute();
      for (const { label } of rows) fresh.add(label);
    }
    const added = fresh.size;
    await work.audit({
      by: work.actor,
      buildingId,
      action: 'units.added',
      subjectId: buildingId,
      details: { added },
    });
    announceUnits(work, buildingId);
    await announceBuildings(work);
    return { added, skipped: body.units.map(({ label }) => label).filter((label) => !fresh.delete(label)) };
  }),
];
