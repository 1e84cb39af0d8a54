import { addDays, dateIn, momentAt } from '@resident/domain/core/calendar';
import { addMonths, periodOf } from '@resident/domain/features/rent/schedule-rules';
import { sql } from 'kysely';
import { inBatches } from '../../core/database/sql';
import type { Work } from '../../core/work';
import type { Cast } from '../../demo/cast';
import { insertCharges } from './charges';
import { addEntry, lockCharge, restate } from './locked-charge';
import { namesOfTenancy } from './reports';
import { horizon, insertSchedules, issueCharges } from './schedules';

const monthsOfHistory = 6;
const methods = ['bank_debit', 'card', 'bank_debit', 'cheque', 'bank_debit', 'transfer', 'card'] as const;
/** How many of their latest months these units have left unpaid. */
const monthsBehind: Record<string, number> = {
  '2F': 1,
  '3C': 1,
  '7D': 3,
  '9H': 1,
  '11B': 2,
  '14E': 1,
  '16A': 1,
};

async function sampleBuilding(work: Work, { buildingId, timezone }: ReturnType<Cast>): Promise<void> {
  const { db, now } = work;
  const keeper = { buildingId, by: null };
  const today = dateIn(timezone, now);
  const homes = await db
    .selectFrom('tenancies as t')
    .innerJoin('units as u', 'u.id', 't.unitId')
    .select(['t.id as tenancyId', 'u.label', 'u.floor', 't.startsOn', namesOfTenancy.as('names')])
    .where('t.buildingId', '=', buildingId)
    .where('t.movedOutOn', 'is', null)
    .where('t.startsOn', '<', addDays(today, -95))
    .orderBy('u.sortLabel')
    .execute();
  const earliest = `${addMonths(periodOf(today), 1 - monthsOfHistory)}-01`;
  const schedules = homes.map(({ tenancyId, label, floor, startsOn }, index) => ({
    tenancyId,
    description: 'Rent',
    amountCents: label === '4B' ? 150_000 : 135_000 + floor * 2500 + (index % 4) * 10_000,
    firstDueDate: startsOn <= earliest ? earliest : `${addMonths(periodOf(startsOn), 1)}-01`,
  }));
  const ids = await insertSchedules(work, keeper, schedules);
  await issueCharges(work, keeper, ids, horizon(today));
  // Whatever the day, 4B has next month's rent to pay.
  const own = homes.findIndex(({ label }) => label === '4B');
  const mine = await db
    .selectFrom('rent_schedules')
    .select('id')
    .where('tenancyId', '=', homes[own]?.tenancyId ?? null)
    .execute();
  await issueCharges(
    work,
    keeper,
    mine.map(({ id }) => id),
    `${addMonths(periodOf(today), 1)}-01`,
  );

  const charges = await db
    .selectFrom('charges')
    .select(['id as chargeId', 'buildingId', 'tenancyId', 'amountCents', 'dueDate', 'period'])
    .where('buildingId', '=', buildingId)
    .where('dueDate', '<=', today)
    .orderBy('dueDate')
    .execute();
  const payments = charges.flatMap(({ dueDate, period, ...charge }) => {
    const index = homes.findIndex(({ tenancyId }) => tenancyId === charge.tenancyId);
    const { label = '', names = [] } = homes[index] ?? {};
    if (period > addMonths(periodOf(today), -(monthsBehind[label] ?? 0))) return [];
    const on = addDays(dueDate, -1 - (index % 4));
    const how = { kind: 'payment', method: methods[index % methods.length], payerName: names[0] } as const;
    return { ...charge, ...how, on, createdAt: momentAt(timezone, on, '10:00') };
  });
  for (const batch of inBatches(payments)) await db.insertInto('ledger_entries').values(batch).execute();
  await sql`
    update charges c set status = 'paid', "paidCents" = e."amountCents", "paidAt" = e."createdAt"
    from ledger_entries e where e."chargeId" = c.id and c."buildingId" = ${buildingId}`.execute(db);
}

/** The household before 4B's has paid part of its final bill. */
async function sampleFinalBill(work: Work, { buildingId, tenancyId, name }: ReturnType<Cast>): Promise<void> {
  const stay = await work.db
    .selectFrom('tenancies')
    .select(['id', 'movedOutOn'])
    .where('id', '=', tenancyId)
    .$narrowType<{ movedOutOn: string }>()
    .executeTakeFirstOrThrow();
  const dueDate = addDays(stay.movedOutOn, 14);
  const bill = { tenancyId: stay.id, description: 'Final cleaning', period: periodOf(dueDate), dueDate };
  const [chargeId = ''] = await insertCharges(work, { buildingId, by: null }, [
    { ...bill, amountCents: 24_000 },
  ]);
  const charge = await lockCharge(work, chargeId);
  const cheque = {
    method: 'cheque',
    amountCents: 12_000,
    on: dueDate,
    payerName: name,
    note: 'No. 2207',
  } as const;
  await addEntry(work, charge, { ...cheque, kind: 'payment' }, null);
  await restate(work, charge);
}

export async function sampleRent(work: Work, cast: Cast): Promise<void> {
  await sampleBuilding(work, cast('manager'));
  await sampleBuilding(work, cast('birch-manager'));
  await sampleFinalBill(work, cast('4b-former'));
}
