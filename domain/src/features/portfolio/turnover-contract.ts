import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { calendarDate, done, id, line, optional } from '../../core/fields';
import { requestSummary } from '../maintenance/contract';
import { waitingParcel } from '../packages/contract';

export const floor = z.int().min(-20).max(200);
export const unitFields = z.object({ label: line(1, 20), floor });
export const tenancyDates = z.object({ startsOn: calendarDate, leaseEndsOn: optional(calendarDate) });
const moveOut = z.object({ lastDay: calendarDate });

const moveOutPreview = z.object({
  people: z.int(),
  invites: z.int(),
  bookings: z.int(),
  parcels: z.int(),
  schedules: z.int(),
  /** Unpaid rent that was issued for after the last day. */
  voidedCharges: z.int(),
  /** Without those. */
  balanceCents: z.int(),
  /** When the unit's next household is due. */
  nextStartsOn: calendarDate.nullable(),
});
export type MoveOutPreview = z.infer<typeof moveOutPreview>;

/** Each part is null for a role that may not see it. */
const activity = z.object({
  balanceCents: z.int().nullable(),
  hasSchedule: z.boolean().nullable(),
  requests: z.array(requestSummary).nullable(),
  parcels: z.array(waitingParcel).nullable(),
});

const manage = { method: 'POST', access: 'tenancies.manage', output: done, topics: ['units'] } as const;
const movesPeople = { ...manage, topics: ['units', 'charges', 'packages', 'bookings'] } as const;
const tenancy = `${M}/tenancies/{tenancyId}` as const;
const unit = `${M}/units/{unitId}` as const;

export const turnoverApi = {
  getActivity: endpoint({
    summary: "A household's balance, latest requests and waiting packages, as far as the role may see them",
    method: 'GET',
    path: `${tenancy}/activity`,
    access: 'directory.read',
    output: activity,
    topics: ['charges', 'requests', 'packages'],
  }),
  saveTenancy: endpoint({
    ...manage,
    summary: "Correct a tenancy's start, or set when its lease ends",
    method: 'PUT',
    path: tenancy,
    body: tenancyDates,
  }),
  previewMoveOut: endpoint({
    summary: 'What a move-out with this last day would do',
    method: 'GET',
    path: `${tenancy}/move-out`,
    access: 'tenancies.manage',
    query: moveOut,
    output: moveOutPreview,
    topics: movesPeople.topics,
  }),
  setMoveOut: endpoint({
    ...movesPeople,
    summary:
      "Set or correct a household's last day. Access ends when that day does, in the building's time zone.",
    path: `${tenancy}/move-out`,
    body: moveOut,
  }),
  cancelMoveOut: endpoint({
    ...movesPeople,
    summary:
      'Call off a move-out, or take back one that has happened. If it was a transfer, the new tenancy ends.',
    path: `${tenancy}/move-out/cancel`,
  }),
  endTenancy: endpoint({
    ...movesPeople,
    summary: 'Move a household out now. It keeps access to its ledger and nothing else.',
    path: `${tenancy}/end`,
  }),
  transfer: endpoint({
    ...movesPeople,
    summary: 'Move a household to another unit: a new tenancy there, and a move-out here the day before',
    path: `${tenancy}/transfer`,
    body: tenancyDates.extend({ unitId: id }),
    output: z.object({ id }),
  }),
  saveUnit: endpoint({
    ...manage,
    summary: 'Rename a unit or correct its floor. Its history follows it.',
    method: 'PUT',
    path: unit,
    body: unitFields,
  }),
  retireUnit: endpoint({ ...manage, summary: 'Take a vacant unit out of use', path: `${unit}/retire` }),
  restoreUnit: endpoint({ ...manage, summary: 'Put a retired unit back in use', path: `${unit}/restore` }),
};
