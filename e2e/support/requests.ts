import { maintenanceApi, type RequestDetail } from '@resident/domain/features/maintenance/contract';
import type { Member } from '@resident/server/testing/people';

export function reportRepair(resident: Member, description: string): Promise<RequestDetail> {
  return resident.call(maintenanceApi.create, {
    body: { category: 'plumbing', location: 'Kitchen', description, entryPermitted: true },
  });
}
