import type { WaitingParcel } from '@resident/domain/features/packages/contract';
import type { RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Scope } from '../../core/access/statement';
import { inHousehold, waiting } from './rows';

export function waitingPackagesCard(eb: Scope): RawBuilder<WaitingParcel[]> {
  return jsonArrayFrom(
    eb
      .selectFrom('packages as p')
      .select(['p.id', 'p.carrier', 'p.location'])
      .where(inHousehold)
      .where(waiting)
      .orderBy('p.position', 'desc'),
  );
}
