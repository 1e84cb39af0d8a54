import * as z from 'zod';
import { calendarDate, id, instant } from '../../core/fields';
import { chargeStatuses, entryKinds, paymentMethods, pendings } from './rules';

export const chargeFilters = ['all', 'open', 'overpaid'] as const;
export type ChargeFilter = (typeof chargeFilters)[number];

/** `off`: the operator has set up no provider. `held`: the office has paused it for this household. */
export const onlinePayment = z.enum(['available', 'held', 'off']);
export type OnlinePayment = z.infer<typeof onlinePayment>;

export const charge = z.object({
  id,
  description: z.string(),
  period: z.string(),
  dueDate: calendarDate,
  amountCents: z.int(),
  /** What is left to pay. */
  openCents: z.int(),
  currency: z.string(),
  status: z.enum(chargeStatuses),
  pending: z.enum(pendings).nullable(),
});
export type Charge = z.infer<typeof charge>;

export const entry = z.object({
  id,
  kind: z.enum(entryKinds),
  /** Null for a credit and its reversal. */
  method: z.enum(paymentMethods).nullable(),
  /** Positive lowers what is owed. */
  amountCents: z.int(),
  on: calendarDate,
  payerName: z.string().nullable(),
  /** A cheque's number, or the reason for a credit or a reversal. */
  note: z.string().nullable(),
  /** The payment or credit that this takes back or reinstates. */
  adjustsId: id.nullable(),
});
export type Entry = z.infer<typeof entry>;

export const chargeDetail = charge.extend({
  tenancyId: id,
  unitLabel: z.string(),
  paidCents: z.int(),
  /** Paid beyond what is owed, and so to be given back. */
  excessCents: z.int(),
  paidAt: instant.nullable(),
  voidReason: z.string().nullable(),
  /** How the latest online payment went wrong, if it did. */
  trouble: z.enum(['failed', 'mismatched']).nullable(),
  online: onlinePayment,
  entries: z.array(entry),
});
export type ChargeDetail = z.infer<typeof chargeDetail>;

/** A schedule that is running. */
export const schedule = z.object({
  id,
  description: z.string(),
  nextDueDate: calendarDate,
  /** Of the next charge. */
  amountCents: z.int(),
  /** Those that begin after the next charge. */
  changes: z.array(z.object({ startsOn: calendarDate, amountCents: z.int() })),
});
export type Schedule = z.infer<typeof schedule>;
