import { DAY } from '@resident/domain/core/calendar';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { importsApi } from '@resident/domain/features/imports/contract';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { rentApi as api } from '@resident/domain/features/rent/contract';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { draft } from '../../testing/imports';
import { allPages } from '../../testing/pages';
import { addAdminPerson } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { addBill, type Bill } from '../../testing/rent';
import { startWorld } from '../../testing/world';
import { sweepRent } from './jobs';

const world = await startWorld({ payments: undefined });
afterAll(world.close);
beforeEach(() => {
  world.travel('2027-01-20T17:00Z');
});

const cheque = {
  amountCents: 50_000,
  method: 'cheque',
  paidOn: '2027-01-15',
  payerName: 'Maya Chen',
} as const;
const reason = 'Entered twice';

async function sweepAt(moment: string) {
  world.travel(moment);
  await atOnce(2, () => sweepRent.run(world.services, {}));
}

function charge({ manager, resident }: Bill, dueDate: string, amountCents: number, fields = {}) {
  return manager.call(api.create, {
    body: { tenancyId: resident.tenancyId, description: 'Fee', dueDate, amountCents, ...fields },
  });
}

describe('The ledger', () => {
  test("lists the household's open charges, the oldest first", async () => {
    const bill = await addBill(world);
    await addBill(world);
    const { manager, resident } = bill;
    await charge(bill, '2026-12-01', 2000);
    const settled = await charge(bill, '2026-11-01', cheque.amountCents);
    await manager.call(api.record, { params: { chargeId: settled.id }, body: cheque });
    const { open } = await manager.call(api.ledger, { params: { tenancyId: resident.tenancyId } });
    expect(open).toMatchObject([{ openCents: 2000, status: 'overdue' }, { openCents: 150_000 }]);
  });

  test('a cheque sent twice with one key is one payment; cheques at once never exceed what is open', async () => {
    const { manager, params, show } = await addBill(world);
    await atOnce(2, () =>
      manager.call(api.record, { params, body: cheque, headers: { 'idempotency-key': 'a' } }),
    );
    expect(await show()).toMatchObject({
      status: 'due',
      openCents: 100_000,
      entries: [{ on: '2027-01-15' }],
    });
    expect(
      await manager.refused(api.record, { params, body: { ...cheque, amountCents: 100_001 } }),
    ).toMatchObject({
      fields: { amountCents: 'Only $1,000.00 is open on this charge.' },
    });
    expect(
      await manager.refused(api.record, { params, body: { ...cheque, paidOn: '2027-01-21' } }),
    ).toMatchObject({ code: 'paid_in_future' });
    expect(tally(await atOnce(6, () => manager.send(api.record, { params, body: cheque })))).toEqual({
      200: 2,
      409: 4,
    });
    expect(await show()).toMatchObject({ status: 'paid', excessCents: 0 });
  });

  test('a reversal, a credit and a void are added, audited, and can never be rewritten', async () => {
    const { manager, household, params } = await addBill(world, { dueDate: '2027-01-10' });
    const { entries } = await manager.call(api.record, { params, body: cheque });
    expect(await manager.refused(api.void, { params, body: { reason } })).toMatchObject({
      code: 'cannot_void',
    });
    const reversal = { params: { entryId: entries[0]?.id }, body: { reason } };
    expect(tally(await atOnce(3, () => manager.send(api.reverse, reversal)))).toEqual({ 200: 1, 409: 2 });
    await manager.call(api.credit, { params, body: { amountCents: 10_000, reason } });
    await manager.call(api.void, { params, body: { reason } });

    const lines = await allPages((cursor) =>
      manager.call(api.lines, { params: household, query: { cursor, limit: 2 } }),
    );
    expect(
      lines
        .flat()
        .reverse()
        .map(({ kind, changeCents }) => `${kind} ${changeCents}`),
    ).toEqual(['charge 150000', 'void -140000', 'payment -50000', 'reversal 50000', 'credit -10000']);
    expect(lines[0]?.[0]?.balanceCents).toBe(0);
    const audit = await world.db
      .selectFrom('audit_entries')
      .select(['action', 'userId'])
      .where('subjectId', '=', params.chargeId)
      .orderBy('id')
      .execute();
    const actions = ['charge.created', 'ledger.payment', 'ledger.reversal', 'ledger.credit', 'charge.voided'];
    expect(audit).toEqual(actions.map((action) => ({ action, userId: manager.userId })));
    for (const rewrite of [
      world.db.deleteFrom('ledger_entries'),
      world.db.updateTable('charges').set({ amountCents: 1 }),
    ])
      await expect(rewrite.execute()).rejects.toThrow('only ever added to');
  });

  test("a receipt keeps text as text, the payer's name after their account is emptied, and shows a reversal", async () => {
    const { manager, resident, household, params } = await addBill(world);
    const { entries } = await manager.call(api.record, { params, body: { ...cheque, note: '<b>204</b>' } });
    const target = { params: { entryId: entries[0]?.id } };
    await manager.call(api.reverse, { ...target, body: { reason } });
    await world.db.updateTable('users').set({ name: '' }).where('id', '=', resident.userId).execute();
    const page = await (await manager.send(api.receipt, target)).text();
    expect(page).toMatch(
      /4B.*Maya Chen.*&#60;b&#62;204.*Paid by check, Jan 15, 2027.*\$500\.00.*Payment reversed.*-\$500\.00/s,
    );
    expect((await manager.call(api.ledger, { params: household })).names).toEqual(['Maya Chen']);
  });

  test('with no provider Pay is off, and the currency is fixed once there are charges', async () => {
    const bill = await addBill(world);
    expect(await bill.resident.call(api.account)).toMatchObject({ online: 'off', openCents: 150_000 });
    expect(await bill.resident.refused(api.pay, bill)).toMatchObject({ code: 'payment_unavailable' });
    const { id: buildingId, name, timezone } = bill.building;
    const saving = { params: { buildingId }, body: { name, timezone, currency: 'JPY' } };
    expect(await (await addAdminPerson(world)).refused(adminApi.saveBuilding, saving)).toMatchObject({
      code: 'currency_in_use',
    });
  });
});

describe('The nightly job', () => {
  test("reminds once, turns a charge overdue at the building's midnight, and says so once, by day", async () => {
    const bill = await addBill(world, { timezone: 'America/Los_Angeles', dueDate: '2027-03-01' });
    const at = async (moment: string) => {
      await sweepAt(moment);
      return [(await bill.show()).status, ...(await bill.told(bill.resident)).slice(1)];
    };
    const [reminder, notice] = ['A payment is due soon', 'A payment is overdue'];
    expect(await at('2027-02-25T18:00Z')).toEqual(['due']);
    expect(await at('2027-02-26T18:00Z')).toEqual(['due', reminder]);
    expect(await at('2027-03-02T02:00Z')).toEqual(['due', reminder]);
    expect(await at('2027-03-02T08:00Z')).toEqual(['overdue', reminder]);
    expect(await at('2027-03-02T17:00Z')).toEqual(['overdue', reminder, notice]);
    expect(await at('2027-03-09T17:00Z')).toEqual(['overdue', reminder, notice]);
  });

  test('reminds of rent imported just before it is due, but not of old books or of a charge just announced', async () => {
    const { manager, resident, told } = await addBill(world, { dueDate: '2027-01-23' });
    const file = 'unit,description,amount,due\n4B,Water,40,2027-01-21\n4B,Gas,30,2027-01-19';
    await manager.call(importsApi.run, await draft(manager, file));
    await sweepAt('2027-01-20T18:00Z');
    expect(await told(resident)).toEqual(['New charge', 'A payment is due soon']);
  });

  async function monthly(firstDueDate: string) {
    const bill = await addBill(world);
    const start = {
      params: bill.household,
      body: { description: 'Parking', amountCents: 7500, firstDueDate },
    };
    const { id: scheduleId } = await bill.manager.call(api.startSchedule, start);
    async function issued() {
      const pages = await allPages((cursor) => bill.resident.call(api.list, { query: { cursor, limit: 2 } }));
      const own = pages.flat().filter(({ description }) => description === 'Parking');
      return own.reverse().map(({ dueDate, amountCents, status }) => `${dueDate} ${amountCents} ${status}`);
    }
    return { ...bill, start, params: { scheduleId }, issued };
  }

  test('for rent is refused beside one in another language', async () => {
    const { manager, start } = await monthly('2027-01-31');
    const named = (description) => ({
      ...start,
      body: { ...start.body, description, firstDueDate: '2027-06-01' },
    });
    await manager.call(api.startSchedule, named('Rent'));
    expect(await manager.refused(api.startSchedule, named('Alquiler'))).toMatchObject({
      code: 'schedule_exists',
    });
  });

  test('issues each month once, at the rent then in force, however late it runs', async () => {
    const { manager, resident, start, params, issued } = await monthly('2027-01-31');
    expect(await manager.refused(api.startSchedule, start)).toMatchObject({ code: 'schedule_exists' });
    const change = (startsOn: string) => ({ params, body: { amountCents: 8000, startsOn } });
    expect(await manager.refused(api.changeRent, change('2027-01-31'))).toMatchObject({
      code: 'already_issued',
    });
    await manager.call(api.changeRent, change('2027-03-01'));
    expect((await resident.call(api.account)).schedules).toMatchObject([
      {
        nextDueDate: '2027-02-28',
        amountCents: 7500,
        changes: [{ startsOn: '2027-03-01', amountCents: 8000 }],
      },
    ]);

    await sweepAt('2027-04-15T17:00Z');
    await manager.call(api.stopSchedule, { params });
    await sweepAt('2027-06-15T17:00Z');
    expect(await issued()).toEqual([
      '2027-01-31 7500 overdue',
      '2027-02-28 7500 overdue',
      '2027-03-31 8000 overdue',
      '2027-04-30 8000 overdue',
    ]);
    expect(await manager.refused(api.startSchedule, start)).toMatchObject({ code: 'already_charged' });
  });

  test('a move-out stops the schedule, charges what was due and voids what was issued ahead', async () => {
    const [early, late] = [await monthly('2027-01-01'), await monthly('2027-01-01')];
    await early.manager.call(portfolioApi.endTenancy, { params: early.household });
    world.travel(45 * DAY);
    await late.manager.call(portfolioApi.endTenancy, { params: late.household });
    await sweepAt('2027-06-15T17:00Z');
    expect(await early.issued()).toEqual(['2027-01-01 7500 overdue', '2027-02-01 7500 void']);
    expect((await late.issued()).slice(1)).toEqual(['2027-02-01 7500 overdue', '2027-03-01 7500 overdue']);
  });
});

test("one's download has the household's charges and payments, also after a move-out, and nobody else's", async () => {
  const bill = await addBill(world);
  const { building, manager, resident, params, household } = bill;
  const [removed, neighbour] = [await building.roommate(resident), await building.resident('5A')];
  await charge({ ...bill, resident: neighbour }, '2027-02-01', 999);
  await manager.call(api.record, { params, body: cheque });
  await manager.call(portfolioApi.removeMember, { params: { memberId: removed.membershipId } });
  await manager.call(portfolioApi.endTenancy, { params: household });
  const download = async (person) => (await person.send(accountsApi.downloadData)).json();

  expect(await download(resident)).toMatchObject({
    charges: [{ description: 'Rent', amountCents: 150_000, openCents: 100_000, currency: 'USD' }],
    payments: [{ ...params, method: 'cheque', amountCents: 50_000, payerName: 'Maya Chen' }],
  });
  for (const person of [removed, manager, await building.resident('4B')])
    expect(await download(person)).toMatchObject({ charges: [], payments: [] });
});

test("arrears by age, the month's collection and the exports agree", async () => {
  const bill = await addBill(world, { dueDate: '2027-01-01' });
  const { manager, building, params } = bill;
  const leaver = await building.resident('5A', { name: '=Lee' });
  await manager.call(api.record, { params, body: cheque });
  await charge(bill, '2026-12-21', 30);
  await charge(bill, '2026-12-20', 31);
  await charge(bill, '2027-01-20', 7);
  await manager.call(portfolioApi.endTenancy, { params: { tenancyId: leaver.tenancyId } });
  await charge(bill, '2026-10-01', 900, { tenancyId: leaver.tenancyId });

  const debtors = await allPages((cursor) => manager.call(api.arrears, { query: { cursor, limit: 1 } }));
  expect(debtors.flat()).toMatchObject([
    { unitLabel: '5A', movedOut: true, since: '2026-10-01', byAge: { over90: 900 } },
    {
      unitLabel: '4B',
      names: ['Maya Chen'],
      lateCents: 100_061,
      byAge: { upTo30: 100_030, upTo60: 31, upTo90: 0 },
    },
  ]);
  const ledgers = await allPages((cursor) => manager.call(api.ledgers, { query: { cursor, limit: 1 } }));
  expect(ledgers.flat().map(({ balanceCents }) => balanceCents)).toEqual([100_068, 900]);
  expect((await manager.call(api.ledgers, { query: { search: 'maya' } })).items).toMatchObject([
    { unitLabel: '4B' },
  ]);
  expect(await manager.call(api.collection, { query: { period: '2027-01' } })).toMatchObject({
    ...{ chargedCents: 150_007, collectedCents: 50_000, unpaidCents: 100_007, lateCharges: 4 },
    lateByAge: { upTo30: 100_030, upTo60: 31, upTo90: 0, over90: 900 },
  });

  const rows = async (sending: Promise<Response>): Promise<unknown> =>
    parse(await (await sending).text(), { columns: true });
  const exported = (kind: 'charges' | 'payments' | 'arrears') =>
    rows(manager.send(api.exportBooks, { query: { kind, period: '2027-01' } }));
  expect(await exported('charges')).toMatchObject([
    { Unit: '4B', Paid: '500.00', Open: '1000.00', Status: 'Overdue' },
    { Amount: '0.07' },
  ]);
  expect(await exported('payments')).toMatchObject([
    { Date: '2027-01-15', Entry: 'Paid by check', Amount: '500.00' },
  ]);
  expect(await exported('arrears')).toMatchObject([
    { Household: "'=Lee", 'Over 90 days': '9.00' },
    { 'Total late': '1000.61' },
  ]);
  expect(await rows(manager.send(api.exportLedger, { params: bill.household }))).toContainEqual(
    expect.objectContaining({ Amount: '-500.00', Balance: '1000.61' }),
  );
});
