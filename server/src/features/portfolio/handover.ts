import type { Work } from '../../core/work';
import { carryBookings } from '../amenities/surface';
import { carryConversations } from '../community/surface';
import { carryParcels } from '../packages/surface';
import { carryReadMarks } from '../updates/surface';
import type { Handover } from './tenancies';

/** Where a transferred household goes on, however often it has been transferred since. Held until the transaction is over. */
export async function successorOf({ db }: Work, id: string): Promise<string | null> {
  const stays = db.selectFrom('tenancies').select(['id', 'movedOutOn', 'transferredToId']).forNoKeyUpdate();
  let stay = await stays.where('id', '=', id).executeTakeFirstOrThrow();
  while (stay.transferredToId !== null) {
    stay = await stays.where('id', '=', stay.transferredToId).executeTakeFirstOrThrow();
    if (stay.movedOutOn === null) return stay.id;
  }
  return null;
}

/** Just before a household leaves one unit for another: what belongs to its people, and not to the unit, goes along. */
export async function handOver(work: Work, homes: Omit<Handover, 'people'>): Promise<void> {
  const people = await work.db
    .selectFrom('memberships as old')
    .innerJoin('memberships as next', 'next.userId', 'old.userId')
    .select(['old.userId', 'old.id as fromId', 'next.id'])
    .$narrowType<{ userId: string }>()
    .where((eb) => eb.and({ 'old.tenancyId': homes.fromTenancyId, 'old.status': 'active' }))
    .where((eb) => eb.and({ 'next.tenancyId': homes.tenancyId, 'next.status': 'active' }))
    .execute();
  for (const carry of [carryParcels, carryBookings, carryConversations, carryReadMarks])
    await carry(work, { ...homes, people });
}
