import { dateIn } from '@resident/domain/core/calendar';
import { found } from '@resident/domain/core/refusal';
import { rentApi } from '@resident/domain/features/rent/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import { hasWords } from '../../core/database/listing';
import { readCursor, toPage, unitCursor } from '../../core/database/paging';
import { checked, type Handler } from '../../core/http/handler';
import { exportArrears, exportBooks, exportLedger } from './exports';
import { openChargesOf, runningSchedules } from './queries';
import {
  arrears,
  balanceOfTenancy,
  collectionOf,
  households,
  ledgerLines,
  namesOfTenancy,
  requireTenancy,
} from './reports';

export const reportHandlers: Handler[] = [
  checked(rentApi.ledgers, async ({ db, actor, query: { search, cursor, limit } }) => {
    const [floor, label, tenancyId] = readCursor(cursor, unitCursor) ?? [];
    const rows = await households(db, actor.buildingId)
      .select([
        balanceOfTenancy.as('balanceCents'),
        sql`json_build_array(u.floor, u."sortLabel", t.id)`.as('cursor'),
      ])
      .$if(cursor !== undefined, (query) =>
        query.where(
          sql<boolean>`(u.floor, u."sortLabel", t.id) > (${floor}, lpad(${label}, 24), ${tenancyId})`,
        ),
      )
      .where((eb) =>
        search
          ? hasWords(search, eb.ref('u.label'), sql`array_to_string(${namesOfTenancy}, ' ')`)
          : eb.or([eb('t.movedOutOn', 'is', null), eb(balanceOfTenancy, '<>', 0)]),
      )
      .orderBy('u.floor')
      .orderBy('u.sortLabel')
      .orderBy('t.id')
      .limit(limit + 1)
      .execute();
    return toPage(rows, limit);
  }),

  checked(rentApi.ledger, async ({ db, actor, params }) => {
    const ledger = await households(db, actor.buildingId)
      .leftJoin('payment_holds as h', 'h.tenancyId', 't.id')
      .select([
        'h.reason as holdReason',
        balanceOfTenancy.as('balanceCents'),
        openChargesOf(db, params.tenancyId).as('open'),
        runningSchedules('t.id').as('schedules'),
      ])
      .where('t.id', '=', params.tenancyId)
      .executeTakeFirst();
    return found(ledger, 'tenancyId');
  }),

  checked(rentApi.lines, async ({ db, actor, params: { tenancyId }, query: { cursor, limit } }) => {
    await requireTenancy(db, actor, tenancyId);
    return toPage(
      await ledgerLines(db, tenancyId, { before: readCursor(cursor, z.int()), rows: limit + 1 }),
      limit,
    );
  }),

  checked(rentApi.arrears, ({ db, actor, now, query }) =>
    arrears(db, { ...actor, today: dateIn(actor.timezone, now) }, query),
  ),

  checked(rentApi.collection, async ({ db, actor, now, query }) => {
    const figures = collectionOf(actor.buildingId, query.period, dateIn(actor.timezone, now));
    return (await db.selectNoFrom(figures.as('figures')).executeTakeFirstOrThrow()).figures;
  }),

  checked(rentApi.exportBooks, (call) => exportBooks(call, call.query)),
  checked(rentApi.exportArrears, (call) => exportArrears(call, call.query)),
  checked(rentApi.exportLedger, (call) => exportLedger(call, call.params.tenancyId)),
];
