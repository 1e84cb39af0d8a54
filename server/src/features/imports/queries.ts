import { found } from '@resident/domain/core/refusal';
import type { ImportKind } from '@resident/domain/features/imports/columns';
import type { Portfolio } from '@resident/domain/features/imports/records';
import type { Household, KnownUnit } from '@resident/domain/features/imports/units';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Actor } from '../../core/access/actor';
import { statement } from '../../core/access/statement';
import type { Db } from '../../core/database/database';
import { iso } from '../../core/database/sql';
import type { Habits } from '../../schema/imports';

export const importsPage = statement({ before: 'int8', rows: 'int8' }, (eb, { before, rows }) =>
  jsonArrayFrom(
    eb
      .selectFrom('imports as i')
      .leftJoin('users as u', 'u.id', 'i.userId')
      .select(['i.id', 'i.kind', 'i.fileName', 'i.added', 'i.number as cursor', 'u.name as byName'])
      .select((row) => [
        iso(row.ref('i.createdAt')).as('createdAt'),
        iso(row.ref('i.undoneAt')).as('undoneAt'),
      ])
      .whereRef('i.buildingId', '=', 'actor.buildingId')
      .where('i.number', '<', before)
      .orderBy('i.number', 'desc')
      .limit(rows),
  ),
);

export async function getDraft(
  db: Db,
  { membershipId }: Actor,
  id: string,
): Promise<{ fileName: string; bytes: Buffer }> {
  const draft = db
    .selectFrom('import_drafts')
    .select(['fileName', 'bytes'])
    .where((eb) => eb.and({ id, membershipId }));
  return found(await draft.executeTakeFirst(), 'draftId');
}

/** An undone import's answers may be why it was undone, so they are forgotten. */
export async function getHabits(db: Db, buildingId: string, kind: ImportKind): Promise<Habits> {
  const last = await db
    .selectFrom('imports')
    .select('habits')
    .where((eb) => eb.and({ buildingId, kind }))
    .where('undoneAt', 'is', null)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.habits ?? { columns: [], answers: [] };
}

/** With `lock`, no tenancy can start, end or gain a member until the transaction is over. */
export async function getPortfolio(db: Db, buildingId: string, lock: boolean): Promise<Portfolio> {
  const unitRows = await db
    .selectFrom('units')
    .select(['id', 'label'])
    .where('buildingId', '=', buildingId)
    .$if(lock, (query) => query.forShare())
    .execute();
  const tenancies = await db
    .selectFrom('tenancies')
    .select(['id', 'unitId', 'startsOn', 'lastDay', 'movedOutOn'])
    .where('unitId', 'in', db.selectFrom('units').select('id').where('buildingId', '=', buildingId))
    .orderBy('startsOn')
    .$if(lock, (query) => query.forShare())
    .execute();
  const members = await db
    .selectFrom('memberships as m')
    .leftJoin('users as u', 'u.id', 'm.userId')
    .select(['m.tenancyId', sql<boolean>`m.status in ('former', 'ended')`.as('left')])
    .select(sql<string | null>`coalesce(nullif(u.name, ''), m."inviteName")`.as('name'))
    .select(sql<string | null>`coalesce(u.email, m."inviteEmail")`.as('email'))
    .select('m.inviteName as listedAs')
    .where('m.buildingId', '=', buildingId)
    .execute();
  const others = await db.selectFrom('buildings').select('name').where('id', '<>', buildingId).execute();

  const units = new Map(unitRows.map((unit): [string, KnownUnit] => [unit.id, { ...unit, households: [] }]));
  const households = new Map<string | null, Household>();
  for (const { unitId, ...tenancy } of tenancies) {
    const household = { ...tenancy, people: [] };
    households.set(tenancy.id, household);
    units.get(unitId)?.households.push(household);
  }
  for (const { tenancyId, ...person } of members) households.get(tenancyId)?.people.push(person);
  return { units: [...units.values()], otherBuildings: others.map(({ name }) => name) };
}
