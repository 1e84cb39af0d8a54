import type { ShelvedDocument } from '@resident/domain/features/documents/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { type Scope, statement } from '../../core/access/statement';
import { iso } from '../../core/database/sql';

export const inBuilding = sql<SqlBool>`d."buildingId" = actor."buildingId"`;
export const forBuilding = sql<SqlBool>`${inBuilding} and d."tenancyId" is null`;
export const forHousehold = sql<SqlBool>`d."tenancyId" = actor."tenancyId"`;

function shelf(eb: Scope, which: RawBuilder<SqlBool>): RawBuilder<ShelvedDocument[]> {
  return jsonArrayFrom(
    eb
      .selectFrom('documents as d')
      .select((row) => [
        'd.id',
        'd.title',
        iso(row.ref('d.createdAt')).as('createdAt'),
        jsonObjectFrom(
          row
            .selectFrom('files')
            .select(['key', 'name', 'contentType', 'size'])
            .whereRef('key', '=', 'd.fileKey'),
        )
          .$notNull()
          .as('file'),
      ])
      .where(which)
      .orderBy('d.createdAt', 'desc'),
  );
}

export const ownShelves = statement({}, (eb) =>
  jsonBuildObject({ building: shelf(eb, forBuilding), household: shelf(eb, forHousehold) }),
);

export const tenancyShelf = statement({ tenancyId: 'uuid' }, (eb, { tenancyId }) =>
  jsonObjectFrom(
    eb
      .selectFrom('tenancies as t')
      .select(shelf(eb, sql`d."tenancyId" = t.id`).as('items'))
      .where('t.id', '=', tenancyId)
      .whereRef('t.buildingId', '=', 'actor.buildingId'),
  ),
);
