import { found } from '@resident/domain/core/refusal';
import { type Building, building } from '@resident/domain/features/portfolio/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../../core/database/database';
import type { Tables } from '../../schema/tables';

type Counted = Building & { unitCount: number };

export const buildingColumns = building.keyof().options;

export function buildings(db: Db): SelectQueryBuilder<Tables, 'buildings', Counted> {
  const unitCount = sql<number>`(select count(*) from units where "buildingId" = buildings.id and not "isRetired")`;
  return db.selectFrom('buildings').select(buildingColumns).select(unitCount.as('unitCount'));
}

export async function getBuilding(db: Db, id: string): Promise<Counted> {
  return found(await buildings(db).where('id', '=', id).executeTakeFirst(), 'buildingId');
}

/** What `formatsFor` needs, to write dates as the building does. */
export function customsOf(db: Db, id: string): Promise<{ timezone: string; locale: string }> {
  return db
    .selectFrom('buildings')
    .select(['timezone', 'locale'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}
