import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { calendarDate, done, id, line, optional, says } from '../../core/fields';
import { searchWords } from '../../core/list';
import { amountCents } from '../../core/money';
import { page, pageQuery } from '../../core/page';
import { ages, entryKinds, longestDescription, officeMethods, paymentMethods } from './rules';
import { charge, chargeDetail, schedule } from './shapes';

const description = line(1, longestDescription);
const reason = line(1, 200);
const period = z.string().regex(/^(19|2[01])\d\d-(0[1-9]|1[0-2])$/, says('rent.fields.period'));

/** `id` is the tenancy's. */
const household = z.object({ id, unitLabel: z.string(), names: z.array(z.string()), movedOut: z.boolean() });
export type Household = z.infer<typeof household>;

/** Below zero when the household has paid too much. */
const balanceCents = z.int();
const ledger = household.extend({
  balanceCents,
  holdReason: z.string().nullable(),
  /** The oldest first. */
  open: z.array(charge),
  schedules: z.array(schedule),
});
export type Ledger = z.infer<typeof ledger>;

const ledgerLine = z.object({
  id: z.string(),
  chargeId: id,
  on: calendarDate,
  kind: z.enum(['charge', 'void', ...entryKinds]),
  description: z.string(),
  method: z.enum(paymentMethods).nullable(),
  payerName: z.string().nullable(),
  note: z.string().nullable(),
  /** Positive raises the balance. */
  changeCents: z.int(),
  balanceCents,
});
export type LedgerLine = z.infer<typeof ledgerLine>;

const byAge = z.record(z.enum(ages), z.int());
const debtor = household.extend({ since: calendarDate, lateCents: z.int(), byAge });
export type Debtor = z.infer<typeof debtor>;

export const debtorSorts = ['oldest', 'amount', 'unit'] as const;
export const debtorOptions = z.object({
  /** The least age of a household's oldest debt. */
  age: z.enum(ages).default('upTo30'),
  sort: z.enum(debtorSorts).default('oldest'),
  search: searchWords,
});
export type DebtorOptions = z.output<typeof debtorOptions>;

export const collection = z.object({
  /** The period's charges, less credits and voids. It is the sum of the next three. */
  chargedCents: z.int(),
  collectedCents: z.int(),
  debitingCents: z.int(),
  unpaidCents: z.int(),
  /** The rest is of all periods, as of today. */
  lateByAge: byAge,
  lateCharges: z.int(),
  overpaidCharges: z.int(),
});
export type Collection = z.infer<typeof collection>;

export const exportKinds = ['charges', 'payments', 'arrears'] as const;

const oneCharge = `${M}/charges/{chargeId}` as const;
const oneLedger = `${M}/ledgers/{tenancyId}` as const;
const oneSchedule = `${M}/rent-schedules/{scheduleId}` as const;
const read = { method: 'GET', access: 'rent.manage', topics: ['charges'] } as const;
const action = { ...read, method: 'POST', output: done } as const;
const chargeAction = { ...action, output: chargeDetail } as const;

/** The manager's side of rent. */
export const booksApi = {
  create: endpoint({
    ...chargeAction,
    summary: "Charge a household, also one that has moved out. The period defaults to the due date's month",
    path: `${M}/charges`,
    body: z.object({
      tenancyId: id,
      description,
      amountCents,
      dueDate: calendarDate,
      period: optional(period),
    }),
  }),
  record: endpoint({
    ...chargeAction,
    summary: 'Record a cheque, cash or a transfer, for part or all of what is open',
    path: `${oneCharge}/payments`,
    body: z.object({
      amountCents,
      method: z.enum(officeMethods),
      paidOn: calendarDate,
      payerName: line(1, 120),
      note: optional(line(1, 200)),
    }),
  }),
  credit: endpoint({
    ...chargeAction,
    summary: 'Lower what is owed on a charge',
    path: `${oneCharge}/credits`,
    body: z.object({ amountCents, reason }),
  }),
  void: endpoint({
    ...chargeAction,
    summary: 'Void a charge on which nothing is paid',
    path: `${oneCharge}/void`,
    body: z.object({ reason }),
  }),
  reverse: endpoint({
    ...chargeAction,
    summary: 'Take back a recorded payment or a credit, by adding its opposite',
    path: `${M}/payments/{entryId}/reverse`,
    body: z.object({ reason }),
  }),
  ledgers: endpoint({
    ...read,
    summary: 'Households with their balances, by unit. A search also finds those that left owing nothing',
    path: `${M}/ledgers`,
    query: pageQuery.extend({ search: line(0, 80).optional() }),
    output: page(household.extend({ balanceCents })),
  }),
  ledger: endpoint({
    ...read,
    summary: "A household's balance and schedules",
    path: oneLedger,
    output: ledger,
  }),
  lines: endpoint({
    ...read,
    summary: "A household's ledger with its running balance, newest first",
    path: `${oneLedger}/lines`,
    query: pageQuery,
    output: page(ledgerLine),
  }),
  hold: endpoint({
    ...action,
    summary: 'Stop a household from paying online. Only managers see the reason',
    path: `${oneLedger}/hold`,
    body: z.object({ reason }),
  }),
  release: endpoint({
    ...action,
    summary: 'Let a household pay online again',
    method: 'DELETE',
    path: `${oneLedger}/hold`,
  }),
  startSchedule: endpoint({
    ...action,
    summary: 'Charge a household every month',
    path: `${oneLedger}/schedules`,
    body: z.object({ description, amountCents, firstDueDate: calendarDate }),
    output: z.object({ id }),
  }),
  changeRent: endpoint({
    ...action,
    summary: "Set a schedule's amount for charges due from a date on",
    path: `${oneSchedule}/amounts`,
    body: z.object({ amountCents, startsOn: calendarDate }),
  }),
  stopSchedule: endpoint({
    ...action,
    summary: 'Stop a schedule. The charges that it has issued stay',
    path: `${oneSchedule}/stop`,
  }),
  arrears: endpoint({
    ...read,
    summary: 'Households that are late, the oldest debt first',
    path: `${M}/arrears`,
    query: pageQuery.extend(debtorOptions.shape),
    output: page(debtor),
  }),
  collection: endpoint({
    ...read,
    summary: "How much of a month's charges has come in",
    path: `${M}/collection`,
    query: z.object({ period }),
    output: collection,
  }),
  exportBooks: endpoint({
    ...read,
    summary: "A month's charges or payments, or today's arrears, as CSV",
    path: `${M}/rent-export`,
    query: z.object({ kind: z.enum(exportKinds), period }),
    output: 'file',
  }),
  exportArrears: endpoint({
    ...read,
    summary: "Today's arrears as CSV, filtered and sorted as on screen",
    path: `${M}/exports/arrears`,
    query: debtorOptions,
    output: 'file',
  }),
  exportLedger: endpoint({
    ...read,
    summary: "A household's whole ledger as CSV",
    path: `${oneLedger}/export`,
    output: 'file',
  }),
};
