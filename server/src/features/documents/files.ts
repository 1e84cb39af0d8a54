import { sql, type SqlBool } from 'kysely';
import { actorCan, statement } from '../../core/access/statement';
import type { FileOwner } from '../../core/files/attachments';
import { forBuilding, forHousehold, inBuilding } from './queries';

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
