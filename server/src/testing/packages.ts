import type { BodyInput } from '@resident/domain/core/endpoint';
import { packagesApi } from '@resident/domain/features/packages/contract';
import type { Client } from './client';
import type { Resident } from './people';

export interface Delivered {
  id: string;
  params: { packageId: string };
  pickupCode: string;
}

export async function codeOf(resident: Resident, packageId: string): Promise<string> {
  const { pickupCode } = await resident.call(packagesApi.get, { params: { packageId } });
  if (!pickupCode) throw new Error('The package has no code');
  return pickupCode;
}

/** Logs a package, and reads its code as the resident would. */
export async function deliver(
  desk: Client,
  resident: Resident,
  details: Partial<BodyInput<typeof packagesApi.log>> = {},
): Promise<Delivered> {
  const { unitId, tenancyId } = resident;
  const { id } = await desk.call(packagesApi.log, {
    body: { unitId, tenancyId, carrier: 'UPS', location: 'Shelf C', ...details },
  });
  return { id, params: { packageId: id }, pickupCode: await codeOf(resident, id) };
}
