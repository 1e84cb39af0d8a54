import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { PersonalData } from '../../core/lifecycle';

/** The packages of the households that the person belongs to now. */
export const personalData: PersonalData = (db, userId) => ({
  packages: jsonArrayFrom(
    db
      .selectFrom('memberships as m')
      .innerJoin('packages as p', 'p.tenancyId', 'm.tenancyId')
      .select(['p.carrier', 'p.trackingRef', 'p.addressee', 'p.location', 'p.status', 'p.arrivedAt'])
      .select(['p.collectedAt', 'p.returnedAt', 'p.releasedTo', 'p.reason'])
      .where('m.userId', '=', userId)
      .where('m.status', '=', 'active')
      .orderBy('p.arrivedAt'),
  ),
});
