import type { ShelvedDocument } from '@resident/domain/features/documents/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { actorCan, type Scope, statement } from '../../core/access/statement';
import { iso } from '../../core/database/sql';
import type { FileOwner } from '../../core/files/attachments';

const inBuilding = sql<SqlBool>`d."buildingId" = actor."buildingId"`;
const forBuilding = sql<SqlBool>`${inBuilding} and d."tenancyId" is null`;
const forHousehold = sql<SqlBool>`d."tenancyId" = actor."tenancyId"`;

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

export const documentFiles: FileOwner = {
  kind: 'document',
  visible: statement({ id: 'uuid' }, (eb, { id }) =>
    eb.exists(
      eb
        .selectFrom('documents as d')
        .select('d.id')
        .where('d.id', '=', id)
        .where(
          sql<SqlBool>`(${forBuilding} or ${forHousehold} or ${inBuilding} and ${actorCan('documents.manage')})`,
        ),
    ),
  ),
};
