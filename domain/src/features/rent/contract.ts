import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { calendarDate, id, instant } from '../../core/fields';
import { page, pageQuery } from '../../core/page';
import { booksApi } from './books-contract';
import { charge, chargeDetail, chargeFilters, entry, onlinePayment, schedule } from './shapes';

const one = `${M}/charges/{chargeId}` as const;
const read = { method: 'GET', topics: ['charges'] } as const;
const action = { method: 'POST', access: 'rent.pay', topics: ['charges'] } as const;

/** The charge to pay next or, with none open, the next that a schedule will issue. */
export const rentCard = z.object({
  charge: charge.nullable(),
  openCount: z.int(),
  upcoming: z.object({ description: z.string(), dueDate: calendarDate, amountCents: z.int() }).nullable(),
  online: onlinePayment,
});
export type RentCard = z.infer<typeof rentCard>;

const account = z.object({
  /** The oldest first. */
  open: z.array(charge),
  openCents: z.int(),
  excessCents: z.int(),
  schedules: z.array(schedule),
  online: onlinePayment,
});
export type Account = z.infer<typeof account>;

export const rentApi = {
  list: endpoint({
    ...read,
    summary: "A household's charges, or the building's for a manager, the latest due date first",
    path: `${M}/charges`,
    access: 'rent.read',
    query: pageQuery.extend({ show: z.enum(chargeFilters).default('all') }),
    /** `unitLabel` is for managers. */
    output: page(charge.extend({ paidAt: instant.nullable(), unitLabel: z.string().optional() })),
  }),
  get: endpoint({
    ...read,
    summary: 'A charge with its payments, credits and reversals',
    path: one,
    access: 'rent.read',
    output: chargeDetail,
  }),
  account: endpoint({
    ...read,
    summary: 'What the household owes, and its monthly schedules',
    path: `${M}/rent`,
    access: 'rent.pay',
    output: account,
  }),
  history: endpoint({
    ...read,
    summary: "The household's payments, credits and reversals, newest first",
    path: `${M}/payments`,
    access: 'rent.pay',
    query: pageQuery,
    output: page(entry.extend({ chargeId: id, description: z.string() })),
  }),
  receipt: endpoint({
    method: 'GET',
    summary: "A payment's receipt, as a page to print",
    path: `${M}/payments/{entryId}/receipt`,
    access: 'rent.read',
    output: 'file',
  }),
  pay: endpoint({
    ...action,
    summary: 'The payment page for what is open on a charge. A page that is still open is given again',
    path: `${one}/pay`,
    output: z.object({ url: z.url() }),
  }),
  cancelPayment: endpoint({
    ...action,
    summary: "Close the charge's payment page, unless it has been paid",
    path: `${one}/cancel-payment`,
    output: chargeDetail,
  }),
  ...booksApi,
};
