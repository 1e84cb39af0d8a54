import { dateIn } from '@resident/domain/core/calendar';
import { formatMoney } from '@resident/domain/core/money';
import { found, Refusal } from '@resident/domain/core/refusal';
import { rentApi } from '@resident/domain/features/rent/contract';
import { canReverse, canVoid } from '@resident/domain/features/rent/rules';
import { periodOf } from '@resident/domain/features/rent/schedule-rules';
import type { ChargeDetail } from '@resident/domain/features/rent/shapes';
import { type ActorWork, type Handler, write } from '../../core/http/handler';
import { insertCharges, keeperOf, voidUnpaid } from './charges';
import { addEntry, announceLedger, lockCharge, type LockedCharge, restate } from './locked-charge';
import { type News, tell } from './notices';
import { showCharge } from './queries';
import { requireTenancy } from './reports';
import { closePages } from './settle';

function today({ actor, now }: ActorWork): string {
  return dateIn(actor.timezone, now);
}

async function lockOpen(work: ActorWork, chargeId: string, amountCents: number): Promise<LockedCharge> {
  const charge = await lockCharge(work, chargeId, work.actor);
  if (charge.openCents === 0) throw new Refusal(409, 'rent.errors.nothing_open');
  if (amountCents > charge.openCents) {
    const values = { open: formatMoney(charge.openCents, charge) };
    throw new Refusal(409, 'rent.errors.more_than_open', { field: 'amountCents', values });
  }
  return charge;
}

async function finish(
  work: ActorWork,
  before: LockedCharge,
  news: News,
  cents: number,
): Promise<ChargeDetail> {
  const { charge, withdrawn } = await restate(work, before, { withdrawPage: true });
  await closePages(work, withdrawn);
  await tell(work, charge, [[news, cents]]);
  return showCharge(work, charge.id);
}

export const chargeHandlers: Handler[] = [
  write(rentApi.create, async (work, { body }) => {
    await requireTenancy(work.db, work.actor, body.tenancyId);
    const period = body.period ?? periodOf(body.dueDate);
    const [chargeId = ''] = await insertCharges(work, keeperOf(work), [{ ...body, period }]);
    return finish(work, await lockCharge(work, chargeId), 'charged', body.amountCents);
  }),

  write(rentApi.record, async (work, { params, body: { paidOn, ...payment } }) => {
    const charge = await lockOpen(work, params.chargeId, payment.amountCents);
    if (paidOn > today(work)) throw new Refusal(400, 'rent.errors.paid_in_future', { field: 'paidOn' });
    await addEntry(work, charge, { ...payment, kind: 'payment', on: paidOn }, work.actor);
    return finish(work, charge, 'payment', payment.amountCents);
  }),

  write(rentApi.credit, async (work, { params, body: { amountCents, reason } }) => {
    const charge = await lockOpen(work, params.chargeId, amountCents);
    await addEntry(work, charge, { kind: 'credit', amountCents, note: reason, on: today(work) }, work.actor);
    return finish(work, charge, 'credit', amountCents);
  }),

  write(rentApi.void, async (work, { params, body }) => {
    const charge = await lockCharge(work, params.chargeId, work.actor);
    if (!canVoid(charge))
      throw new Refusal(409, charge.status === 'void' ? 'rent.errors.is_void' : 'rent.errors.cannot_void');
    await voidUnpaid(work, keeperOf(work), [charge.id], body.reason);
    await announceLedger(work, charge);
    await tell(work, { ...charge, openCents: 0 }, [['void', charge.amountCents]]);
    return showCharge(work, charge.id);
  }),

  write(rentApi.reverse, async (work, { params: { entryId }, body }) => {
    const { db, actor } = work;
    const entry = found(
      await db
        .selectFrom('ledger_entries')
        .selectAll()
        .where((eb) => eb.and({ id: entryId, buildingId: actor.buildingId }))
        .executeTakeFirst(),
      'entryId',
    );
    const charge = await lockCharge(work, entry.chargeId);
    if (!canReverse(entry, await showCharge(work, charge.id)))
      throw new Refusal(409, 'rent.errors.cannot_reverse');
    const { method, payerName, amountCents } = entry;
    const opposite = { method, payerName, amountCents: -amountCents, adjustsId: entryId };
    await addEntry(
      work,
      charge,
      { ...opposite, kind: 'reversal', note: body.reason, on: today(work) },
      actor,
    );
    return finish(work, charge, 'reversal', amountCents);
  }),
];
