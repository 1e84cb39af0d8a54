import { found, Refusal } from '@resident/domain/core/refusal';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/actor';
import type { Db } from '../../core/database/database';
import { prepared, type Slots } from '../../core/database/prepared';
import { refuseEnded } from './tenancies';

export interface Place {
  unitId: string;
  /** Null while the unit is vacant. */
  tenancyId: string | null;
}

const lockStay = prepared((db, { id, buildingId }: Slots<{ id: string; buildingId: string }>) =>
  db
    .selectFrom('tenancies')
    .select(['unitId', 'movedOutOn'])
    .where('id', '=', id)
    .where('buildingId', '=', buildingId)
    .forNoKeyUpdate(),
);

/** A tenancy of the actor's building that has not ended. Until this transaction does, it can neither end nor be held by another. */
export async function holdTenancy(
  db: Db,
  actor: Actor,
  tenancyId: string,
): Promise<{ unitId: string; tenancyId: string }> {
  const [tenancy] = await lockStay(db, { id: tenancyId, buildingId: actor.buildingId });
  const held = found(tenancy, 'tenancyId');
  refuseEnded(held);
  return { unitId: held.unitId, tenancyId };
}

export type Home = Record<'tenancyId' | 'unitId' | 'unitLabel', string> & { movedOutOn: string | null };

/** In a statement: the actor's own tenancy, held in the same way. Pass it to `refuseEnded`. Null for staff. */
export const heldHome = sql<Home | null>`(
  select json_build_object('tenancyId', t.id, 'unitId', t."unitId", 'movedOutOn', t."movedOutOn",
    'unitLabel', (select label from units where id = t."unitId"))
  from tenancies t where t.id = actor."tenancyId" for no key update)`;

const placesIn = prepared((db, { unitId, buildingId }: Slots<{ unitId: string; buildingId: string }>) =>
  db
    .selectFrom('units as u')
    .leftJoin('tenancies as t', (join) => join.onRef('t.unitId', '=', 'u.id').on('t.movedOutOn', 'is', null))
    .select(['u.id as unitId', 't.id as tenancyId'])
    .where('u.id', '=', unitId)
    .where('u.buildingId', '=', buildingId),
);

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
  const places = await placesIn(db, { unitId, buildingId: actor.buildingId });
  if (places.length > 1) throw new Refusal(409, 'portfolio.errors.household_unclear', { field: 'tenancyId' });
  const place = found(places[0], 'unitId');
  return place.tenancyId === null ? place : holdTenancy(db, actor, place.tenancyId);
}

/** For new work at the place of earlier work. A household that has left since is no longer part of it. */
export async function placeToday(db: Db, { unitId, tenancyId }: Place): Promise<Place> {
  const stay = await db
    .selectFrom('tenancies')
    .select('id')
    .where('id', '=', tenancyId)
    .where('movedOutOn', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return { unitId, tenancyId: stay?.id ?? null };
}
