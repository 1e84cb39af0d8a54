import {
  type ComparedBuilding,
  comparedDays,
  type Figures,
} from '@resident/domain/features/console/contract';
import { type Expression, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { onlyFor, statement } from '../../core/access/statement';
import { localDate } from '../../core/database/listing';
import { bookingsLeftOn } from '../amenities/surface';
import { openReviews } from '../community/surface';
import { repairRecord, repairsSince, requestFigures, urgentRequests, visitsOn } from '../maintenance/surface';
import { moveInsToReview } from '../move-in/surface';
import { unanswered } from '../office/surface';
import { parcelFigures } from '../packages/surface';
import { homeFigures, movesOn } from '../portfolio/surface';
import { collectionOf } from '../rent/surface';

function figures(
  now: Expression<Date>,
  stale: Expression<Date>,
): { [Name in keyof Figures]: Expression<Figures[Name]> } {
  const date = localDate(now);
  return {
    date,
    requests: onlyFor('requests.work', requestFigures),
    packages: onlyFor('packages.work', parcelFigures(stale)),
    homes: onlyFor('directory.read', homeFigures),
    rent: onlyFor(
      'rent.manage',
      collectionOf(sql`actor."buildingId"`, sql`to_char(${date}, 'YYYY-MM')`, date),
    ),
    moveInsToReview: onlyFor('moveIn.manage', moveInsToReview),
    unanswered: onlyFor('office.answer', unanswered),
    reports: onlyFor('community.moderate', openReviews),
  };
}

const moments = { now: 'timestamptz', staleSince: 'timestamptz' } as const;

/** Every feature's figures ride in this one statement. */
export const today = statement(moments, (eb, { now, staleSince }) =>
  jsonBuildObject({
    ...figures(now, staleSince),
    urgentRequests: onlyFor('requests.work', urgentRequests(eb)),
    visits: onlyFor('requests.work', visitsOn(eb, localDate(now))),
    bookings: onlyFor('bookings.work', bookingsLeftOn(eb, localDate(now), now)),
    moves: onlyFor('directory.read', movesOn(localDate(now))),
  }),
);

/** The inner `actor` is the caller in each building in turn, in the strongest role that they hold there. */
export const comparison = statement(
  { ...moments, after: 'text', rows: 'int8' },
  (_, { now, staleSince, after, rows }) => {
    const from = sql<string>`(${localDate(now)} - ${sql.lit(comparedDays - 1)})`;
    const building = jsonBuildObject({
      ...figures(now, staleSince),
      id: sql`actor."membershipId"`,
      name: sql`actor.name`,
      currency: sql`actor.currency`,
      locale: sql`actor.locale`,
      cursor: sql`actor.name`,
      repairs: onlyFor(
        'requests.work',
        sql`(with repairs as materialized (${repairsSince(from)}) select ${repairRecord({ from })})`,
      ),
    });
    return sql<(ComparedBuilding & { cursor: string })[]>`(
    select coalesce(json_agg(${building} order by lower(actor.name)), '[]') from (
      select distinct on (lower(b.name)) m.id as "membershipId", m."buildingId", m.role as standing, b.name, b.currency, b.locale
      from memberships m join buildings b on b.id = m."buildingId"
      where m."userId" = actor."userId" and m.status = 'active' and m."tenancyId" is null
        and not b."isArchived" and lower(b.name) > lower(${after})
      order by lower(b.name), m.role <> 'manager', m.role limit ${rows}) actor)`;
  },
);
