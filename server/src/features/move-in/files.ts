import { sql, type SqlBool } from 'kysely';
import { actorCan, statement } from '../../core/access/statement';
import type { FileOwner } from '../../core/files/attachments';

export function keysOf(rows: { fileKey: string | null }[]): string[] {
  return rows.flatMap(({ fileKey }) => fileKey ?? []);
}

/** They hang on the membership that sent them, and not even a roommate sees them. */
export const documents: FileOwner = {
  kind: 'move-in',
  visible: statement(
    { id: 'uuid' },
    (_, { id }) => sql<SqlBool>`${id} = actor."membershipId" or (${actorCan('moveIn.manage')}
      and exists (select from memberships where id = ${id} and "buildingId" = actor."buildingId"))`,
  ),
};
