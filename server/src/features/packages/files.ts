import { sql, type SqlBool } from 'kysely';
import { statement } from '../../core/access/statement';
import type { FileOwner } from '../../core/files/attachments';
import { inBuilding, inHousehold } from './rows';

export const parcelPhotos: FileOwner = {
  kind: 'package',
  photosOnly: true,
  visible: statement({ id: 'uuid' }, (eb, { id }) =>
    eb.exists(
      eb
        .selectFrom('packages as p')
        .select('p.id')
        .where('p.id', '=', id)
        .where(sql<SqlBool>`(${inHousehold} or ${inBuilding})`),
    ),
  ),
};
