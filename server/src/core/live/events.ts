import type { ServerFrame } from '@resident/domain/core/live';
import { holdersOf, isStaff, type Permission } from '@resident/domain/core/roles';
import type { Actor } from '../access/actor';

export const liveChannel = 'resident_live';

export type Audience =
  | { userId: string }
  | { tenancyId: string }
  /** Everyone in the building whose role holds the permission. */
  | { buildingId: string; permission: Permission }
  /** The same, staff only. */
  | { staffOf: string; permission: Permission };

export type Revocation = { sessionId: string } | { userId: string } | { membershipId: string };

/** What travels by NOTIFY to every server process. */
export type LiveEvent = { rooms: string[]; frame: ServerFrame } | { revoke: Revocation };

export function roomsOf(audience: Audience): string[] {
  if ('userId' in audience) return [`user:${audience.userId}`];
  if ('tenancyId' in audience) return [`tenancy:${audience.tenancyId}`];
  const holders = holdersOf(audience.permission);
  return 'staffOf' in audience
    ? holders.filter(isStaff).map((role) => `${role}:${audience.staffOf}`)
    : holders.map((standing) => `${standing}:${audience.buildingId}`);
}

export function roomsHeardBy({ standing, buildingId, tenancyId }: Actor): string[] {
  const household = tenancyId !== null && standing === 'resident' ? roomsOf({ tenancyId }) : [];
  return [`${standing}:${buildingId}`, ...household];
}
