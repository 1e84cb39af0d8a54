import { found, Refusal } from '@resident/domain/core/refusal';
import type { Move } from '@resident/domain/features/portfolio/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Actor } from '../../core/access/actor';
import type { Db } from '../../core/database/database';
import { prepared, type Slots } from '../../core/database/prepared';
import type { Work } from '../../core/work';
import { announceUnits } from './access-changes';
import { refuseEnded } from './tenancies';

export { addHomes } from './add-homes';
export { announceBuildings, lockPortfolio, seatAdmins } from './admins';
export { findPeople, findUnits, homeFigures, householdContacts } from './directory';
export { listUnits } from './queries';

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

/** After a name or number changes: the directories that list this person look again. */
export async function announcePerson(work: Work, userId: string): Promise<void> {
  const homes = await work.db
    .selectFrom('memberships')
    .select('buildingId')
    .distinct()
    .where((eb) => eb.and({ userId, role: 'resident', status: 'active' }))
    .execute();
  for (const { buildingId } of homes) announceUnits(work, buildingId);
}

/** In a statement: who moves in or out of the actor's building on a date, by unit. Only for `directory.read`. */
export function movesOn(date: Expression<string>): RawBuilder<Move[]> {
  return sql`(select coalesce(json_agg(move), '[]') from (
    select t.id as "tenancyId", t."unitId", u.label as "unitLabel", t.direction, array(
      select name from memberships m,
        coalesce((select nullif(name, '') from users where id = m."userId"), m."inviteName") name
      where m."tenancyId" = t.id and m.status <> 'ended' and name <> '' order by m."createdAt") as names
    from (
      select id, "unitId", 'in' as direction from tenancies
      where "buildingId" = actor."buildingId" and "movedOutOn" is null and "startsOn" = ${date}
      union all
      select id, "unitId", 'out' from tenancies
      where "buildingId" = actor."buildingId" and "lastDay" = ${date} and "startsOn" <= "lastDay"
    ) t join units u on u.id = t."unitId"
    order by u.floor, u."sortLabel", t.direction desc) move)`;
}
