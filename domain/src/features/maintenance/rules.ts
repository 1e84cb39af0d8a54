import { can, type Standing } from '../../core/roles';

export const requestCategories = ['plumbing', 'electrical', 'appliance', 'hvac', 'other'] as const;
export const openStatuses = ['submitted', 'in_progress', 'on_hold'] as const;
export const requestStatuses = [...openStatuses, 'resolved', 'cancelled'] as const;
export const mostPhotos = 5;

export type RequestCategory = (typeof requestCategories)[number];
export type RequestStatus = (typeof requestStatuses)[number];

/** Where a request can go from each status. The usual next step comes first. */
const transitions: Record<RequestStatus, readonly RequestStatus[]> = {
  submitted: ['in_progress', 'cancelled'],
  in_progress: ['resolved', 'on_hold'],
  on_hold: ['in_progress', 'resolved'],
  resolved: [],
  cancelled: [],
};

export function nextStatuses(status: RequestStatus, standing: Standing): readonly RequestStatus[] {
  if (can(standing, 'requests.work')) return transitions[status];
  return can(standing, 'requests.own') ? transitions[status].filter((next) => next === 'cancelled') : [];
}

export function isOpen(status: RequestStatus): boolean {
  return transitions[status].length > 0;
}

export function canRate(request: { status: RequestStatus; rating: number | null }): boolean {
  return request.status === 'resolved' && request.rating === null;
}

/** "Not fixed?" opens one linked request, and another only if that one was cancelled. */
export function canFollowUp(request: { status: RequestStatus; followUp: object | null }): boolean {
  return request.status === 'resolved' && request.followUp === null;
}
