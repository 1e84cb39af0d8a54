import { type RawBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { actorCan, onlyFor, statement } from '../../core/access/statement';
import { countBookingsAfter } from '../amenities/surface';
import { latestRequestsOf } from '../maintenance/surface';
import { waitingPackagesOf } from '../packages/surface';
import { balanceOfTenancy, rentAfter } from '../rent/surface';

const hasSchedule = sql<boolean>`${rentAfter(sql`t.id`, sql`t."lastDay"`).schedules} > 0`;

export const tenancyActivity = statement({ tenancyId: 'uuid' }, (eb, { tenancyId }) =>
  jsonObjectFrom(
    eb
      .selectFrom('tenancies as t')
      .select([
        onlyFor('rent.manage', balanceOfTenancy).as('balanceCents'),
        onlyFor('rent.manage', hasSchedule).as('hasSchedule'),
        onlyFor('requests.work', latestRequestsOf(eb, tenancyId)).as('requests'),
        onlyFor('packages.work', waitingPackagesOf(eb, tenancyId)).as('parcels'),
      ])
      .where('t.id', '=', tenancyId)
      .whereRef('t.buildingId', '=', 'actor.buildingId')
      .where(sql<boolean>`(t."movedOutOn" is null or ${actorCan('tenancies.manage')})`),
  ),
);

function countMembers(status: 'active' | 'invited'): RawBuilder<number> {
  return sql`(select count(*) from memberships where "tenancyId" = t.id and status = ${sql.lit(status)})`;
}

export const moveOutPreview = statement(
  { tenancyId: 'uuid', lastDay: 'date', endsAt: 'timestamptz' },
  (eb, { tenancyId, lastDay, endsAt }) => {
    const { schedules, voidedCharges, voidedCents } = rentAfter(tenancyId, lastDay);
    return jsonObjectFrom(
      eb
        .selectFrom('tenancies as t')
        .select([
          countMembers('active').as('people'),
          countMembers('invited').as('invites'),
          countBookingsAfter(tenancyId, endsAt).as('bookings'),
          sql<number>`json_array_length(${waitingPackagesOf(eb, tenancyId)})`.as('parcels'),
          schedules.as('schedules'),
          voidedCharges.as('voidedCharges'),
          sql<number>`${balanceOfTenancy} - ${voidedCents}`.as('balanceCents'),
          sql<string | null>`(select min("startsOn") from tenancies
            where "unitId" = t."unitId" and "movedOutOn" is null and "startsOn" > t."startsOn")`.as(
            'nextStartsOn',
          ),
        ])
        .where('t.id', '=', tenancyId)
        .whereRef('t.buildingId', '=', 'actor.buildingId'),
    );
  },
);
