import type { RequestSummary } from '@resident/domain/features/maintenance/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Scope } from '../../core/access/statement';
import { inBatches } from '../../core/database/sql';
import type { Work } from '../../core/work';
import { filters, inHousehold, summaries } from './queries';
import { announceRequest } from './timeline';

export {
  findRequests,
  repairRecord,
  repairsSince,
  requestFigures,
  urgentRequests,
  visitsOn,
} from './figures';
export { requestPage } from './queue';

export function openRequestsCard(eb: Scope): RawBuilder<RequestSummary[]> {
  return jsonArrayFrom(
    summaries(eb).where(inHousehold).where(filters.open).orderBy('r.position', 'desc').limit(sql.lit(3)),
  );
}

/** A household's open requests, then its latest closed ones. The caller checks who may see them. */
export function latestRequestsOf(eb: Scope, tenancyId: Expression<string>): RawBuilder<RequestSummary[]> {
  return jsonArrayFrom(
    summaries(eb).where('r.tenancyId', '=', tenancyId).orderBy('r.position', 'desc').limit(sql.lit(5)),
  );
}

/** `by` is the assignee, or an admin, who appears on each timeline as the building's manager. */
export async function freeAssignments(
  work: Work,
  {
    buildingId,
    assigneeId,
    by,
  }: { buildingId: string; assigneeId: string; by: 'assignee' | { userId: string } },
): Promise<void> {
  const { db, now } = work;
  const freed = await db
    .updateTable('requests as r')
    .set({ assigneeId: null, updatedAt: now })
    .where((eb) => eb.and({ buildingId, assigneeId }))
    .where(filters.open)
    .returning(['id', 'buildingId', 'tenancyId'])
    .execute();
  const authorId =
    by === 'assignee'
      ? assigneeId
      : db
          .selectFrom('memberships')
          .select('id')
          .where((eb) => eb.and({ buildingId, userId: by.userId, role: 'manager', status: 'active' }));
  for (const batch of inBatches(freed)) {
    await db
      .insertInto('request_events')
      .values(batch.map(({ id }) => ({ requestId: id, type: 'assignment', authorId, at: now })))
      .execute();
  }
  for (const request of freed) announceRequest(work, request);
}
