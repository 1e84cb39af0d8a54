import type { Language } from '@resident/domain/core/text';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { statement } from '../../core/access/statement';
import { hasActiveAmenity } from '../amenities/surface';

export const me = statement({}, (eb) =>
  jsonObjectFrom(
    eb
      .selectFrom('users')
      .select(['id', 'email', 'name', 'phone', 'phoneVisible', 'isAdmin'])
      .select(sql<Language | null>`case when "languageChosen" then language end`.as('language'))
      .select(
        jsonArrayFrom(
          eb
            .selectFrom('memberships as m')
            .innerJoin('buildings as b', 'b.id', 'm.buildingId')
            .select(['m.id', 'm.role', 'm.status'])
            .select((row) => [
              jsonObjectFrom(
                row
                  .selectFrom('buildings')
                  .select([
                    'id',
                    'name',
                    'timezone',
                    'currency',
                    'locale',
                    'address',
                    'hasAmenities',
                    'isSample',
                    'isArchived',
                  ])
                  .select(['officeEmail', 'officePhone', 'officeHours', 'emergencyPhone'])
                  .whereRef('id', '=', 'm.buildingId'),
              )
                .$notNull()
                .as('building'),
              jsonObjectFrom(
                row
                  .selectFrom('tenancies as t')
                  .innerJoin('units as u', 'u.id', 't.unitId')
                  .select(['u.id', 'u.label'])
                  .whereRef('t.id', '=', 'm.tenancyId'),
              ).as('unit'),
              hasActiveAmenity(row.ref('m.buildingId')).as('hasActiveAmenity'),
            ])
            .whereRef('m.userId', '=', 'actor.userId')
            .where(sql<boolean>`m.status in ('active', 'former')`)
            .$narrowType<{ status: 'active' | 'former' }>()
            .orderBy('m.status')
            .orderBy('b.name')
            .orderBy('m.createdAt'),
        ).as('memberships'),
      )
      .whereRef('id', '=', 'actor.userId'),
  ).$notNull(),
);
