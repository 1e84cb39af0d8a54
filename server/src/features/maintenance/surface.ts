import type { RequestSummary } from '@resident/domain/features/maintenance/contract';
import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Scope } from '../../core/access/statement';
import type { Work } from '../../core/work';
import { filters, inHousehold, summaries } from './queries';
import { announceRequest } from './timeline';

export function openRequestsCard(eb: Scope): RawBuilder<RequestSummary[]> {
  return jsonArrayFrom(
    summaries(eb).where(inHousehold).where(filters.open).orderBy('r.position', 'desc').limit(sql.lit(3)),
  );
}

export async function freeAssignments(work: Work, buildingId: string, assigneeId: string): Promise<void> {
  const freed = await work.db
    .updateTable('requests as r')
    .set({ assigneeId: null })
    .where((eb) => eb.and({ buildingId, assigneeId }))
    .where(filters.open)
    .returning(['id', 'buildingId', 'tenancyId'])
    .execute();
  for (const request of freed) announceRequest(work, request);
}
