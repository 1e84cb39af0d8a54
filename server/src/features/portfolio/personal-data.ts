import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { PersonalData } from '../../core/lifecycle';

export const personalData: PersonalData = (db, userId) => ({
  memberships: jsonArrayFrom(
    db
      .selectFrom('memberships as m')
      .innerJoin('buildings as b', 'b.id', 'm.buildingId')
      .leftJoin('tenancies as t', 't.id', 'm.tenancyId')
      .leftJoin('units as u', 'u.id', 't.unitId')
      .select(['b.name as building', 'u.label as unit', 'm.role', 'm.status', 't.startsOn', 'm.createdAt'])
      .where('m.userId', '=', userId)
      .orderBy('m.createdAt'),
  ),
});
