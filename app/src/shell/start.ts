import type { Me } from '@resident/domain/features/accounts/contract';
import type { Routes } from '../core/navigation';

export interface Destination {
  name: keyof Routes;
  params?: { membershipId: string };
}

/** Where the app opens for this person. Nobody is asked to choose among one. */
export function startOf({ memberships, isAdmin }: Me): Destination {
  const active = memberships.filter(({ status }) => status === 'active');
  const [only, another] = active.length > 0 ? active : memberships;
  if (isAdmin || another) return { name: 'Picker' };
  return only ? { name: 'Place', params: { membershipId: only.id } } : { name: 'Join' };
}
