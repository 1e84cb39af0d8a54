import { calendarDate, id } from '@resident/domain/core/fields';
import { found } from '@resident/domain/core/refusal';
import { rentApi } from '@resident/domain/features/rent/contract';
import * as z from 'zod';
import { readCursor, toPage } from '../../core/database/paging';
import { checked, type Handler, quickRead } from '../../core/http/handler';
import { cancelPayment, pay } from './pay';
import { account, chargeDetail, chargeList, history } from './queries';
import { receipt } from './receipt';

const chargeCursor = z.tuple([calendarDate, id]);
const entryCursor = z.tuple([calendarDate, z.int()]);

export const handlers: Handler[] = [
  quickRead(rentApi.list, async ({ ask, query: { show, cursor, limit } }) => {
    const [dueDate, id] = readCursor(cursor, chargeCursor) ?? ['infinity', null];
    const rows = await ask(chargeList(show), { dueDate, id, rows: limit + 1 });
    return toPage(
      rows.map((row) => Object.assign(row, { cursor: [row.dueDate, row.id] })),
      limit,
    );
  }),

  quickRead(rentApi.get, async ({ ask, params: { chargeId }, takesPayments }) =>
    found(await ask(chargeDetail, { chargeId, takesPayments }), 'chargeId'),
  ),

  quickRead(rentApi.account, ({ ask, takesPayments }) => ask(account, { takesPayments })),

  quickRead(rentApi.history, async ({ ask, query: { cursor, limit } }) => {
    const [on, number] = readCursor(cursor, entryCursor) ?? ['infinity', null];
    return toPage(await ask(history, { on, number, rows: limit + 1 }), limit);
  }),

  quickRead(rentApi.receipt, ({ ask, t, params }) => receipt(ask, t, params.entryId)),

  checked(rentApi.pay, (call) => pay(call, call.params.chargeId)),
  checked(rentApi.cancelPayment, (call) => cancelPayment(call, call.params.chargeId)),
];
