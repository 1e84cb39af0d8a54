import { line } from '@resident/domain/core/fields';
import { consoleApi as api } from '@resident/domain/features/console/contract';
import { staleSince } from '@resident/domain/features/packages/rules';
import { readCursor, toPage } from '../../core/database/paging';
import { type Handler, quickRead } from '../../core/http/handler';
import { auditPage } from './audit';
import { search } from './search';
import { comparison, today } from './today';

const buildingName = line(1, 200);

export const handlers: Handler[] = [
  quickRead(api.today, ({ ask, now }) => ask(today, { now, staleSince: staleSince(now) })),
  quickRead(api.compare, async ({ ask, now, query: { cursor, limit } }) => {
    const paging = { after: readCursor(cursor, buildingName) ?? '', rows: limit + 1 };
    return toPage(await ask(comparison, { ...paging, now, staleSince: staleSince(now) }), limit);
  }),
  quickRead(api.search, ({ ask, now, query }) => search(ask, query.search, now)),
  quickRead(api.audit, ({ ask, query }) => auditPage(ask, query)),
];
