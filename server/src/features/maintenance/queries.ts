import { holdersOf } from '@resident/domain/core/roles';
import type { RequestFilter, RequestSummary } from '@resident/domain/features/maintenance/contract';
import { type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { actorCan, type Scope, type Scoped, statement, variants } from '../../core/access/statement';
import { memberName, unitLabelOf } from '../../core/database/names';
import { anyOf, iso } from '../../core/database/sql';
import type { Tables } from '../../schema/tables';

type Requests<Row> = SelectQueryBuilder<Scoped & { r: Tables['requests'] }, 'actor' | 'r', Row>;

export const inBuilding = sql<SqlBool>`${actorCan('requests.work')} and r."buildingId" = actor."buildingId"`;
export const inHousehold = sql<SqlBool>`r."tenancyId" = actor."tenancyId"`;
/** Which requests, as `r`, the actor may see. */
export const visibleRequest = sql<SqlBool>`(${inHousehold} or ${inBuilding})`;
/** Which events, as `e`, of a visible request the actor may see. */
export const visibleEvent = sql<SqlBool>`(e.type <> 'note' or ${actorCan('requests.work')})`;

// Open requests sort above this position and closed ones below it, so the lists' indexes serve filters too.
const open = sql<SqlBool>`r.position > 10000000000`;
export const filters: Record<RequestFilter, RawBuilder<SqlBool>> = {
  all: sql`true`,
  open,
  submitted: sql`${open} and r.status = 'submitted'`,
  in_progress: sql`${open} and r.status = 'in_progress'`,
  on_hold: sql`${open} and r.status = 'on_hold'`,
  resolved: sql`not ${open} and r.status = 'resolved'`,
  cancelled: sql`r.status = 'cancelled'`,
  mine: sql`${open} and r."assigneeId" = actor."membershipId"`,
  urgent: sql`r.position > 20000000000`,
  unassigned: sql`${open} and r."assigneeId" is null`,
};

export const requestUnit = sql<string | null>`(select label from units where id = r."unitId")`;
/** The same for a household's own requests, looked up once instead of for each row. */
const householdUnit = unitLabelOf(sql`actor."tenancyId"`);

export function summaries(eb: Scope, unitLabel = requestUnit): Requests<RequestSummary> {
  return eb
    .selectFrom('requests as r')
    .select(['r.id', 'r.number', 'r.category', 'r.location', 'r.description', 'r.status', 'r.urgent'])
    .select((row) => [
      unitLabel.as('unitLabel'),
      iso(row.ref('r.visitAt')).as('visitAt'),
      iso(row.ref('r.createdAt')).as('createdAt'),
      iso(row.ref('r.updatedAt')).as('updatedAt'),
    ]);
}

export const assigneeName = memberName(sql`r."assigneeId"`).as('assigneeName');

export const requestList = variants((filter: RequestFilter) =>
  statement({ before: 'int8', rows: 'int8' }, (eb, { before, rows }) => {
    const listOf = (
      requests: Requests<RequestSummary>,
    ): RawBuilder<(RequestSummary & { cursor: number })[]> =>
      jsonArrayFrom(
        requests
          .select('r.position as cursor')
          .where(filters[filter])
          .where('r.position', '<', before)
          .orderBy('r.position', 'desc')
          .limit(rows),
      );
    // Two branches, because each has an index of its own.
    return eb
      .case()
      .when(actorCan('requests.work'))
      .then(listOf(summaries(eb).select(assigneeName).where(inBuilding)))
      .else(listOf(summaries(eb, householdUnit).where(inHousehold)))
      .end();
  }),
);

const householdLeft = sql<boolean>`(${actorCan('requests.work')}
  and (select "movedOutOn" from tenancies where id = r."tenancyId") is not null)`;

export const requestDetail = statement({ requestId: 'uuid' }, (eb, { requestId }) =>
  jsonObjectFrom(
    summaries(eb)
      .select(assigneeName)
      .select(['r.photoKeys', 'r.entryPermitted', 'r.preferredTime', 'r.assigneeId', 'r.rating'])
      .select(['r.unitId', householdLeft.as('householdLeft')])
      .select((row) => [
        jsonObjectFrom(
          row
            .selectFrom('requests as earlier')
            .select(['earlier.id', 'earlier.number'])
            .whereRef('earlier.id', '=', 'r.followsId'),
        ).as('follows'),
        jsonObjectFrom(
          row
            .selectFrom('requests as next')
            .select(['next.id', 'next.number'])
            .whereRef('next.followsId', '=', 'r.id')
            .where('next.status', '<>', sql.lit('cancelled')),
        ).as('followUp'),
        jsonArrayFrom(
          row
            .selectFrom('request_events as e')
            .innerJoin('memberships as m', 'm.id', 'e.authorId')
            .innerJoin('users as u', 'u.id', 'm.userId')
            .select(['e.id', 'e.type', 'e.fromStatus', 'e.toStatus', 'e.text', 'e.photoKeys'])
            .select(['u.name as authorName', 'm.role as authorRole'])
            .select((event) => [iso(event.ref('e.visitAt')).as('visitAt'), iso(event.ref('e.at')).as('at')])
            .whereRef('e.requestId', '=', 'r.id')
            .where(visibleEvent)
            .orderBy('e.sequence'),
        ).as('events'),
      ])
      .where('r.id', '=', requestId)
      .where(visibleRequest),
  ),
);

export const lockedRequest = statement({ requestId: 'uuid' }, (eb, { requestId }) =>
  jsonObjectFrom(
    eb
      .selectFrom('requests as r')
      .select(['r.id', 'r.number', 'r.buildingId', 'r.unitId', 'r.tenancyId', 'r.status', 'r.urgent'])
      .select(['r.rating', 'r.assigneeId', 'r.visitAt'])
      .where('r.id', '=', requestId)
      .where(visibleRequest)
      .forNoKeyUpdate(),
  ),
);

export const requestCounts = statement({}, (eb) => {
  const count = (filter: RequestFilter): RawBuilder<number> =>
    sql`count(*) filter (where ${filters[filter]})`;
  const counted = ['open', 'submitted', 'in_progress', 'on_hold', 'mine', 'unassigned', 'urgent'] as const;
  return jsonObjectFrom(
    eb
      .selectFrom('requests as r')
      .select(counted.map((filter) => count(filter).as(filter)))
      .where(inBuilding)
      .where(open),
  ).$notNull();
});

export const assignees = statement({}, (eb) =>
  jsonArrayFrom(
    eb
      .selectFrom('memberships as m')
      .innerJoin('users as u', 'u.id', 'm.userId')
      .select(['m.id', 'm.role', sql<string>`coalesce(nullif(u.name, ''), u.email)`.as('name')])
      .whereRef('m.buildingId', '=', 'actor.buildingId')
      .where(sql<SqlBool>`m.status = 'active' and m."tenancyId" is null`)
      .where(sql<string>`m.role`, '=', anyOf<string>(holdersOf('requests.work')))
      .orderBy('m.role')
      .orderBy('u.name'),
  ),
);
