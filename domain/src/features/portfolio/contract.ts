import * as z from 'zod';
import { normaliseCode } from '../../core/codes';
import { API, endpoint, M } from '../../core/endpoint';
import { calendarDate, done, email, id, instant, line, optional } from '../../core/fields';
import { searchWords } from '../../core/list';
import { page, pageQuery } from '../../core/page';
import { tenancyPhases } from './rules';
import { setupApi } from './setup-contract';
import { tenancyDates, turnoverApi } from './turnover-contract';

export const building = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  locale: z.string(),
  address: z.string().nullable(),
  officeEmail: z.string().nullable(),
  officePhone: z.string().nullable(),
  officeHours: z.string().nullable(),
  emergencyPhone: z.string().nullable(),
  hasAmenities: z.boolean(),
  isSample: z.boolean(),
  isArchived: z.boolean(),
});
export type Building = z.infer<typeof building>;

const unit = z.object({ id, label: z.string(), floor: z.int(), isRetired: z.boolean() });

const household = z.object({
  tenancyId: id,
  phase: z.enum(tenancyPhases),
  lastDay: calendarDate.nullable(),
  /** Members who have joined, and those invited by name. */
  names: z.array(z.string()),
  joined: z.int(),
  invited: z.int(),
});

const unitSummary = unit.extend({ households: z.array(household) });
export type UnitSummary = z.infer<typeof unitSummary>;

export const unitFilters = ['all', 'occupied', 'vacant', 'notJoined', 'leaving'] as const;
export const unitSorts = ['unit', 'name', 'leaseEnd'] as const;
export const unitOptions = z.object({
  show: z.enum(unitFilters).default('all'),
  sort: z.enum(unitSorts).default('unit'),
  search: searchWords,
});
export type UnitOptions = z.output<typeof unitOptions>;

const member = z.object({ id, name: z.string(), email: z.string(), phone: z.string().nullable() });
export type Member = z.infer<typeof member>;

const invite = z.object({
  id,
  inviteCode: z.string(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  expiresAt: instant,
  expired: z.boolean(),
  emailedAt: instant.nullable(),
});
export type Invite = z.infer<typeof invite>;

const tenancy = z.object({
  id,
  phase: z.enum(tenancyPhases),
  startsOn: calendarDate,
  leaseEndsOn: calendarDate.nullable(),
  /** Set once a move-out is scheduled. */
  lastDay: calendarDate.nullable(),
  movedOutOn: calendarDate.nullable(),
  /** The unit that a transfer has given the household. */
  transfersTo: z.object({ unitId: id, label: z.string() }).nullable(),
  members: z.array(member),
  /** Empty unless the caller manages tenancies. */
  invites: z.array(invite),
});
export type Tenancy = z.infer<typeof tenancy>;

const unitDetail = unit.extend({ tenancies: z.array(tenancy) });
export type UnitDetail = z.infer<typeof unitDetail>;

export const move = z.object({
  tenancyId: id,
  unitId: id,
  unitLabel: z.string(),
  direction: z.enum(['in', 'out']),
  names: z.array(z.string()),
});
export type Move = z.infer<typeof move>;

export const lettersAtOnce = 500;
const letterQuery = z.object({
  who: z.enum(['noEmail', 'everyone']).default('noEmail'),
  skip: z.coerce.number<number>().int().min(0).max(1_000_000).default(0),
});
export type LetterQuery = z.output<typeof letterQuery>;

const inviteCounts = z.object({
  open: z.int(),
  /** With an address, and not emailed in the last day. */
  emailable: z.int(),
  expired: z.int(),
  /** Without an address, and not expired. */
  noEmail: z.int(),
});
export type InviteCounts = z.infer<typeof inviteCounts>;

const manage = { method: 'POST', access: 'tenancies.manage', topics: ['units'] } as const;

export const portfolioApi = {
  ...setupApi,
  ...turnoverApi,
  redeemInvite: endpoint({
    summary: 'Join a household with an invite code',
    method: 'POST',
    path: `${API}/invites/redeem`,
    access: 'user',
    body: z.object({ inviteCode: line(1, 40).overwrite(normaliseCode) }),
    output: z.object({ membershipId: id }),
    topics: ['me'],
  }),
  listUnits: endpoint({
    summary:
      "The building's units with their present and next households, by floor. Only a search finds retired ones.",
    method: 'GET',
    path: `${M}/units`,
    access: 'units.find',
    query: pageQuery.extend(unitOptions.shape),
    output: page(unitSummary),
    topics: ['units'],
  }),
  getUnit: endpoint({
    summary: 'A unit with its tenancies and their members',
    method: 'GET',
    path: `${M}/units/{unitId}`,
    access: 'directory.read',
    output: unitDetail,
    topics: ['units'],
  }),
  startTenancy: endpoint({
    ...manage,
    summary: "Start a household's stay in a unit, beside the outgoing one if there is one",
    path: `${M}/tenancies`,
    body: tenancyDates.extend({ unitId: id }),
    output: z.object({ id }),
  }),
  invite: endpoint({
    ...manage,
    summary: 'Invite one person to a household. With an email, only that address can use the code.',
    path: `${M}/tenancies/{tenancyId}/invites`,
    body: z.object({
      name: optional(line(1, 80)),
      email: optional(email),
      sendEmail: z.boolean().default(false),
    }),
    output: invite,
  }),
  listInvites: endpoint({
    ...manage,
    summary: 'Who has been invited and has not joined, by unit',
    method: 'GET',
    path: `${M}/invites`,
    query: pageQuery,
    output: page(invite.extend({ unitId: id, unitLabel: z.string() })),
  }),
  countInvites: endpoint({
    ...manage,
    summary: 'How many have not joined, and how they can be reached',
    method: 'GET',
    path: `${M}/invites/counts`,
    output: inviteCounts,
  }),
  emailInvites: endpoint({
    ...manage,
    summary: 'Renew and email every unused invite that has an address and was not emailed in the last day',
    path: `${M}/invites/email`,
    output: z.object({ count: z.int() }),
  }),
  renewInvites: endpoint({
    ...manage,
    summary: 'Give every expired invite a new code, and email nobody',
    path: `${M}/invites/renew`,
    output: z.object({ count: z.int() }),
  }),
  inviteLetters: endpoint({
    ...manage,
    summary: `A page to print, with a letter and QR code for up to ${lettersAtOnce} invites`,
    method: 'GET',
    path: `${M}/invites/letters`,
    query: letterQuery,
    output: 'file',
  }),
  resendInvite: endpoint({
    ...manage,
    summary: 'Give an invite 14 more days, with a new code if it had expired, and email it again',
    path: `${M}/invites/{inviteId}/resend`,
    output: invite,
  }),
  revokeInvite: endpoint({
    ...manage,
    summary: 'Withdraw an unused invite',
    path: `${M}/invites/{inviteId}/revoke`,
    output: done,
  }),
  removeMember: endpoint({
    ...manage,
    summary: 'Remove one person from a household, with all their access',
    path: `${M}/members/{memberId}/remove`,
    output: done,
  }),
};
