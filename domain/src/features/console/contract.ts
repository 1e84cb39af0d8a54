import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { calendarDate, id, instant, line } from '../../core/fields';
import { dateRange, searchWords } from '../../core/list';
import { page, pageQuery } from '../../core/page';
import { staffRoles } from '../../core/roles';
import { booking, bookingOptions } from '../amenities/contract';
import { requestOptions, requestSummary } from '../maintenance/contract';
import { deskParcel, packageOptions } from '../packages/contract';
import { move, unitOptions } from '../portfolio/contract';
import { collection } from '../rent/books-contract';
import { paymentMethods } from '../rent/rules';
import { auditFilters } from './audit';
import { spans } from './rules';

/** Each is null for a role that may not open the list behind it. */
const figures = z.object({
  /** The building's own. */
  date: calendarDate,
  requests: z.object({ open: z.int(), urgent: z.int(), unassigned: z.int(), mine: z.int() }).nullable(),
  packages: z.object({ waiting: z.int(), flagged: z.int() }).nullable(),
  homes: z.object({ occupied: z.int(), notJoined: z.int(), vacant: z.int() }).nullable(),
  rent: collection.nullable(),
  moveInsToReview: z.int().nullable(),
  unanswered: z.int().nullable(),
  reports: z.int().nullable(),
});
export type Figures = z.infer<typeof figures>;

const today = figures.extend({
  /** The first few. */
  urgentRequests: z.array(requestSummary).nullable(),
  visits: z.array(requestSummary).nullable(),
  /** The next few that have not ended. */
  bookings: z.array(booking).nullable(),
  moves: z.array(move).nullable(),
});
export type Today = z.infer<typeof today>;

const repairRecord = z.object({
  resolved: z.int(),
  /** From the report to its resolution. */
  medianHours: z.number().nullable(),
  rating: z.number().nullable(),
  ratings: z.int(),
});
export type RepairRecord = z.infer<typeof repairRecord>;

const period = z.object({ from: calendarDate, until: calendarDate });
const rentMonth = period.extend({ chargedCents: z.int(), collectedCents: z.int() });

const periods = z.object({
  count: z.coerce.number<number>().int().min(1).max(24).default(8),
  /** How many periods before the present one the last is. */
  back: z.coerce.number<number>().int().min(0).max(600).default(0),
});

/** `id` is the caller's membership there. */
const comparedBuilding = figures.extend({
  id,
  name: z.string(),
  currency: z.string(),
  locale: z.string(),
  /** Of the last `comparedDays`. */
  repairs: repairRecord.nullable(),
});
export type ComparedBuilding = z.infer<typeof comparedBuilding>;
export const comparedDays = 30;

const matches = z.object({
  units: z.array(z.object({ id, label: z.string(), names: z.array(z.string()) })),
  people: z.array(
    z.object({
      name: z.string(),
      phone: z.string().nullable(),
      status: z.enum(['active', 'invited', 'former']),
      unitId: id,
      unitLabel: z.string(),
    }),
  ),
  requests: z.array(requestSummary),
  packages: z.array(deskParcel),
});
export type Matches = z.infer<typeof matches>;

const auditEntry = z.object({
  id: z.string(),
  at: instant,
  action: z.string(),
  /** Null for the system or the command line, and empty for a deleted account. */
  byName: z.string().nullable(),
  unitId: id.nullable(),
  unitLabel: z.string().nullable(),
  /** The charge, person, package or whatever else was acted on, as it is called now. */
  subject: z.string().nullable(),
  chargeId: id.nullable(),
  packageId: id.nullable(),
  amountCents: z.int().nullable(),
  method: z.enum(paymentMethods).nullable(),
  role: z.enum(staffRoles).nullable(),
  releasedTo: z.string().nullable(),
  date: calendarDate.nullable(),
  count: z.int().nullable(),
  reason: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const auditSorts = ['newest', 'oldest'] as const;
export const auditOptions = z.object({
  show: z.enum(auditFilters).default('key'),
  sort: z.enum(auditSorts).default('newest'),
  search: searchWords,
  ...dateRange,
});

const figureTopics = ['requests', 'packages', 'units', 'charges', 'moveIn', 'office', 'moderation'] as const;

const csv = { method: 'GET', output: 'file' } as const;

export const consoleApi = {
  today: endpoint({
    summary: "What needs this member of staff now, with today's visits, bookings and moves",
    method: 'GET',
    path: `${M}/today`,
    access: 'console.use',
    output: today,
    topics: [...figureTopics, 'bookings'],
  }),
  repairTrend: endpoint({
    summary: 'Repairs resolved by week or month, with time to resolve and ratings',
    method: 'GET',
    path: `${M}/trends/repairs`,
    access: 'requests.work',
    query: periods.extend({ by: z.enum(spans).default('week') }),
    output: z.object({ periods: z.array(period.extend(repairRecord.shape)), overall: repairRecord }),
    topics: ['requests'],
  }),
  rentTrend: endpoint({
    summary: "How much of each month's charges has come in",
    method: 'GET',
    path: `${M}/trends/rent`,
    access: 'rent.manage',
    query: periods,
    output: z.object({ periods: z.array(rentMonth) }),
    topics: ['charges'],
  }),
  compare: endpoint({
    summary: "Today's figures for each building where the caller works, as their role there allows, by name",
    method: 'GET',
    path: `${M}/today/buildings`,
    access: 'console.use',
    query: pageQuery,
    output: page(comparedBuilding),
    topics: figureTopics,
  }),
  search: endpoint({
    summary: 'The best few units, people, requests and packages for some words, a phone or a tracking number',
    method: 'GET',
    path: `${M}/search`,
    access: 'console.use',
    query: z.object({ search: line(1, 80) }),
    output: matches,
    topics: ['units', 'requests', 'packages'],
  }),
  audit: endpoint({
    summary: 'Who changed what in the building, and when',
    method: 'GET',
    path: `${M}/audit`,
    access: 'audit.read',
    query: pageQuery.extend(auditOptions.shape),
    output: page(auditEntry),
    topics: [...figureTopics, 'bookings', 'amenities', 'posts', 'imports', 'buildings', 'documents'],
  }),
  exportRequests: endpoint({
    ...csv,
    summary: 'The requests as CSV, filtered and sorted as on screen',
    path: `${M}/exports/requests`,
    access: 'requests.work',
    query: requestOptions,
  }),
  exportPackages: endpoint({
    ...csv,
    summary: 'The packages as CSV, filtered and sorted as on screen',
    path: `${M}/exports/packages`,
    access: 'packages.work',
    query: packageOptions,
  }),
  exportResidents: endpoint({
    ...csv,
    summary: 'The households as CSV, filtered and sorted as on screen',
    path: `${M}/exports/residents`,
    access: 'directory.read',
    query: unitOptions,
  }),
  exportBookings: endpoint({
    ...csv,
    summary: 'The bookings as CSV, filtered and sorted as on screen',
    path: `${M}/exports/bookings`,
    access: 'bookings.work',
    query: bookingOptions,
  }),
  exportAudit: endpoint({
    ...csv,
    summary: 'The audit log as CSV, filtered and sorted as on screen',
    path: `${M}/exports/audit`,
    access: 'audit.read',
    query: auditOptions,
  }),
};
