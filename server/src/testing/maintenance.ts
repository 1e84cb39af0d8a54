import type { BodyInput } from '@resident/domain/core/endpoint';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import type { RequestStatus } from '@resident/domain/features/maintenance/rules';
import type { Client } from './client';

type NewRequest = BodyInput<typeof maintenanceApi.create>;

export const leak = {
  category: 'plumbing',
  location: 'Kitchen',
  description: 'The tap leaks at the base.',
  entryPermitted: true,
} satisfies NewRequest;

/** Reports a leak, and gives the path parameters of the new request. */
export async function report(
  client: Client,
  fields: Partial<NewRequest> = {},
): Promise<{ requestId: string }> {
  const { id } = await client.call(maintenanceApi.create, { body: { ...leak, ...fields } });
  return { requestId: id };
}

const steps: Record<RequestStatus, RequestStatus[]> = {
  submitted: [],
  in_progress: ['in_progress'],
  on_hold: ['in_progress', 'on_hold'],
  resolved: ['in_progress', 'resolved'],
  cancelled: ['cancelled'],
};

/** Takes a submitted request to `goal`. */
export async function advance(
  staff: Client,
  params: { requestId: string },
  goal: RequestStatus,
): Promise<void> {
  for (const status of steps[goal]) await staff.call(maintenanceApi.setStatus, { params, body: { status } });
}
