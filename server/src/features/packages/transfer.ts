import type { Work } from '../../core/work';
import type { Handover } from '../portfolio/surface';
import { announceParcel } from './notices';

/** They keep their codes, which the household may have in an email. */
export async function carryParcels(work: Work, { fromTenancyId, tenancyId }: Handover): Promise<void> {
  const parcels = await work.db
    .updateTable('packages')
    .set({ tenancyId })
    .where((eb) => eb.and({ tenancyId: fromTenancyId, status: 'waiting' }))
    .returning(['id', 'buildingId', 'tenancyId'])
    .execute();
  for (const parcel of parcels) announceParcel(work, parcel);
}
