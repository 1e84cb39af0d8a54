import * as z from 'zod';
import { normaliseCode } from '../../core/codes';
import { endpoint, M } from '../../core/endpoint';
import { id, instant, line, optional } from '../../core/fields';
import { limits } from '../../core/limits';
import { dateRange } from '../../core/list';
import { page, pageQuery } from '../../core/page';
import { tenancyPhases } from '../portfolio/rules';
import { packageStatuses } from './rules';
import { longestTracking, tidyTracking } from './tracking';

const facts = z.object({
  id,
  carrier: z.string(),
  trackingRef: z.string().nullable(),
  location: z.string(),
  addressee: z.string().nullable(),
  photoKey: id.nullable(),
  status: z.enum(packageStatuses),
  arrivedAt: instant,
  collectedAt: instant.nullable(),
  returnedAt: instant.nullable(),
  /** Who took it without a code. */
  releasedTo: z.string().nullable(),
  /** Why it was released without a code, or returned. */
  reason: z.string().nullable(),
});
export type ParcelFacts = z.infer<typeof facts>;

const forStaff = z.object({
  tenancyId: id,
  unitLabel: z.string(),
  names: z.array(z.string()),
  /** Why a waiting package needs the desk's attention. */
  flag: z.enum(['stale', 'movedOut']).nullable(),
});

export const deskParcel = facts.extend(forStaff.shape);
export type DeskParcel = z.infer<typeof deskParcel>;

/** Called a parcel in code, where `package` is a reserved word. Staff get its household, and residents its code. */
const parcel = facts.extend(forStaff.partial().shape).extend({
  /** Null once the package has left the desk. */
  pickupCode: z.string().nullable().optional(),
});
export type Parcel = z.infer<typeof parcel>;

export const waitingParcel = facts.pick({ id: true, carrier: true, location: true });
export type WaitingParcel = z.infer<typeof waitingParcel>;

const recipient = z.object({
  unitId: id,
  tenancyId: id,
  unitLabel: z.string(),
  phase: z.enum(tenancyPhases),
  names: z.array(z.string()),
  /** Whether anyone has joined, and so can be told of a package. */
  reachable: z.boolean(),
});
export type Recipient = z.infer<typeof recipient>;

export const packageFilters = ['all', ...packageStatuses, 'flagged', 'closed'] as const;
export type PackageFilter = (typeof packageFilters)[number];

export const packageSorts = ['newest', 'oldest', 'unit', 'carrier'] as const;
/** All but the status are for staff. The search is for a unit, a name or a tracking number; the dates are of arrival. */
export const packageOptions = z.object({
  status: z.enum(packageFilters).default('all'),
  sort: z.enum(packageSorts).default('newest'),
  search: line(0, longestTracking).optional(),
  ...dateRange,
});

const address = z.object({
  unitId: id,
  /** Needed when the unit has an outgoing and an incoming household. */
  tenancyId: optional(id),
  addressee: optional(line(1, 80)),
});
export type Address = z.output<typeof address>;

const newParcel = address.extend({
  carrier: line(1, 40),
  location: line(1, 80),
  trackingRef: optional(line(1, 10_000).overwrite(tidyTracking)),
  photoKey: optional(id),
});
export type NewParcel = z.output<typeof newParcel>;

const pickupCode = line(1, 200).overwrite(normaliseCode);
/** More of the same household's packages, handed over together or not at all. */
const alsoIds = z.array(id).max(limits.pageItems).default([]);

const packages = `${M}/packages` as const;
const one = `${packages}/{packageId}` as const;
const read = { method: 'GET', topics: ['packages'] } as const;
const action = { method: 'POST', access: 'packages.work', output: deskParcel, topics: ['packages'] } as const;

export const packagesApi = {
  list: endpoint({
    ...read,
    summary: "A household's packages, or the building's for staff: those waiting first, latest first",
    path: packages,
    access: 'packages.read',
    query: pageQuery.extend(packageOptions.shape),
    output: page(parcel),
  }),
  get: endpoint({ ...read, summary: 'One package', path: one, access: 'packages.read', output: parcel }),
  counts: endpoint({
    ...read,
    summary: 'How many packages wait, and how many of those are flagged',
    path: `${M}/package-counts`,
    access: 'packages.work',
    output: z.object({ waiting: z.int(), flagged: z.int() }),
  }),
  recipients: endpoint({
    method: 'GET',
    summary: 'Every household that can receive a package, so that the desk finds one without waiting',
    path: `${M}/package-recipients`,
    access: 'packages.work',
    output: z.object({ households: z.array(recipient), lastLocation: z.string().nullable() }),
    topics: ['units'],
  }),
  log: endpoint({
    ...action,
    summary: 'Log a package and tell its household',
    path: packages,
    body: newParcel,
  }),
  lookUp: endpoint({
    method: 'POST',
    summary: 'The waiting packages of the household that holds a pickup code. Wrong codes are limited.',
    path: `${M}/package-lookups`,
    access: 'packages.work',
    body: z.object({ pickupCode }),
    output: z.object({ items: z.array(deskParcel) }),
  }),
  collect: endpoint({
    ...action,
    summary:
      "Hand over against the code of any of the household's waiting packages. Wrong codes are limited.",
    path: `${one}/collect`,
    body: z.object({ pickupCode, alsoIds }),
  }),
  release: endpoint({
    ...action,
    summary: 'Hand over without a code. This is audited, and the household is told.',
    path: `${one}/release`,
    body: z.object({ name: line(1, 80), reason: line(1, 200), alsoIds }),
  }),
  correct: endpoint({
    ...action,
    summary: 'Move a waiting package to the right household, with a new code',
    path: `${one}/household`,
    body: address,
  }),
  markReturned: endpoint({
    ...action,
    summary: 'Record that a waiting package went back to its sender',
    path: `${one}/return`,
    body: z.object({ reason: optional(line(1, 200)) }),
  }),
};
