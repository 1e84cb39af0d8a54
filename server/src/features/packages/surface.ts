import type { WaitingParcel } from '@resident/domain/features/packages/contract';
import type { Expression, RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Scope } from '../../core/access/statement';
import { waiting } from './rows';

export { findParcels, parcelPage } from './desk-list';
export { parcelFigures } from './queries';
export { carryParcels } from './transfer';

export function waitingPackagesCard(eb: Scope): RawBuilder<WaitingParcel[]> {
  return waitingPackagesOf(eb, eb.ref('actor.tenancyId').$notNull());
}

/** The caller checks who may see them. */
export function waitingPackagesOf(eb: Scope, tenancyId: Expression<string>): RawBuilder<WaitingParcel[]> {
  return jsonArrayFrom(
    eb
      .selectFrom('packages as p')
      .select(['p.id', 'p.carrier', 'p.location'])
      .where('p.tenancyId', '=', tenancyId)
      .where(waiting)
      .orderBy('p.position', 'desc'),
  );
}
