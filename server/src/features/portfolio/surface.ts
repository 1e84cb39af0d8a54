import { found, Refusal } from '@resident/domain/core/refusal';
import type { Actor } from '../../core/access/actor';
import type { Db } from '../../core/database/database';

export interface Place {
  unitId: string;
  /** Null while the unit is vacant. */
  tenancyId: string | null;
}

/** A tenancy of the actor's building that has not ended. It cannot end before this transaction does. */
export async function holdTenancy(
  db: Db,
  actor: Actor,
  tenancyId: string,
): Promise<{ unitId: string; tenancyId: string }> {
  const tenancy = await db
    .selectFrom('tenancies')
    .select(['unitId', 'movedOutOn'])
    .where('id', '=', tenancyId)
    .where('buildingId', '=', actor.buildingId)
    .forShare()
    .executeTakeFirst();
  const { unitId, movedOutOn } = found(tenancy, 'tenancyId');
  if (movedOutOn !== null) throw new Refusal(409, 'portfolio.errors.tenancy_ended', { field: 'tenancyId' });
  return { unitId, tenancyId };
}

/** The household that staff mean. A unit alone is enough only when it cannot mean two. */
export async function findPlace(
  db: Db,
  actor: Actor,
  { unitId, tenancyId }: { unitId: string | null; tenancyId: string | null },
): Promise<Place | null> {
  if (tenancyId !== null) {
    const place = await holdTenancy(db, actor, tenancyId);
    return found(unitId === null || unitId === place.unitId ? place : null, 'unitId');
  }
  if (unitId === null) return null;
  const places = await db
    .selectFrom('units as u')
    .leftJoin('tenancies as t', (join) => join.onRef('t.unitId', '=', 'u.id').on('t.movedOutOn', 'is', null))
    .select(['u.id as unitId', 't.id as tenancyId'])
    .where('u.id', '=', unitId)
    .where('u.buildingId', '=', actor.buildingId)
    .execute();
  if (places.length > 1) throw new Refusal(409, 'portfolio.errors.household_unclear', { field: 'tenancyId' });
  return found(places[0], 'unitId');
}
