import type { QueryOf } from '@resident/domain/core/endpoint';
import type { Page } from '@resident/domain/core/page';
import type { maintenanceApi, RequestSummary } from '@resident/domain/features/maintenance/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Ask } from '../../core/access/statement';
import {
  alphabetical,
  askInOrder,
  byUnit,
  hasWords,
  numeric,
  onDays,
  type Order,
  unitsMentioned,
} from '../../core/database/listing';
import { toPage, windowOf } from '../../core/database/paging';
import { assigneeName, filters, requestList, requestUnit, summaries, visibleRequest } from './queries';

type Asked = QueryOf<typeof maintenanceApi.list>;

const number = numeric(sql`r.number`);
const orders: Record<Asked['sort'], Order> = {
  priority: { by: [numeric(sql`r.position`)], descending: true },
  newest: { by: [number], descending: true },
  oldest: { by: [number] },
  unit: { by: [byUnit(sql`r."unitId"`), number] },
  assignee: { by: [alphabetical(assigneeName.expression), number] },
};

export function requestHasWords(typed: string | undefined): RawBuilder<SqlBool> {
  const label = sql`case when r."unitId" in (${unitsMentioned(typed ?? '')}) then ${requestUnit} end`;
  return hasWords(typed, sql`r.number`, label, sql`r.location`, sql`r.description`);
}

export async function requestPage(ask: Ask, asked: Asked): Promise<Page<RequestSummary>> {
  const { status, sort, search, from, until, limit } = asked;
  if (sort === 'priority' && !search && !from && !until) {
    return toPage(await ask(requestList(status), windowOf(asked)), limit);
  }
  return askInOrder(
    ask,
    (eb) =>
      summaries(eb)
        .select(assigneeName)
        .where(visibleRequest)
        .where(filters[status])
        .where(requestHasWords(search))
        .where(onDays(status === 'resolved' ? sql`r."resolvedAt"` : sql`r."createdAt"`, asked)),
    orders[sort],
    asked,
  );
}
