import type { MoveIn, MoveInCard, MoveInFilter, Slot } from '@resident/domain/features/move-in/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { actorCan, statement, variants } from '../../core/access/statement';
import { iso } from '../../core/database/sql';
import { checklistColumns, hasFinished, ofActor, ofMember, standings } from './checklists';

export const ownChecklist = statement({}, () => jsonBuildObject(checklistColumns(ofActor)));

export const stepList = statement({}, (eb) =>
  jsonArrayFrom(
    eb
      .selectFrom('move_in_steps')
      .select(['id', 'title', 'body', 'type', 'required'])
      .whereRef('buildingId', '=', 'actor.buildingId')
      .where(sql<SqlBool>`not removed`)
      .orderBy('position'),
  ),
);

/** When the actor's household may have the keys. Null for staff. */
const tenancyBegins = sql`(
  select t."startsOn"::timestamp at time zone house.timezone
  from tenancies t join buildings house on house.id = t."buildingId" where t.id = actor."tenancyId")`;

/** Null for a step that is not the building's. */
export const slotList = statement(
  { stepId: 'uuid', now: 'timestamptz' },
  (_, { stepId, now }) => sql<{ items: Slot[] } | null>`(
    select json_build_object('items', (select coalesce(json_agg(slot), '[]') from (
      select id, ${iso(sql.ref<Date>('startsAt'))} as "startsAt", ${iso(sql.ref<Date>('endsAt'))} as "endsAt",
        capacity - (select count(*) from move_in_bookings where "slotId" = offered.id) as "placesLeft",
        array(
          select u.label from move_in_bookings b
          join tenancies t on t.id = b."tenancyId" join units u on u.id = t."unitId"
          where b."slotId" = offered.id and ${actorCan('moveIn.manage')} order by u."sortLabel") as "unitLabels"
      from move_in_slots offered where "stepId" = s.id and "endsAt" > ${now}
        and "startsAt" >= coalesce(${tenancyBegins}, '-infinity')
      order by offered."endsAt") slot))
    from move_in_steps s where s.id = ${stepId} and s."buildingId" = actor."buildingId" and not s.removed)`,
);

const personColumns = sql`m.id, p.name, u.label as "unitLabel", t."startsOn"`;
const personTables = sql`
  join users p on p.id = m."userId" join tenancies t on t.id = m."tenancyId" join units u on u.id = t."unitId"`;

export const moveInDetail = statement({ memberId: 'uuid' }, (_, { memberId }) => {
  const { moveInComplete, steps } = checklistColumns(ofMember);
  return sql<MoveIn | null>`(select to_json(person) from (
    select ${personColumns}, m.status <> 'active' as "hasLeft", ${moveInComplete} as "moveInComplete", ${steps} as steps
    from memberships m ${personTables}
    where m.id = ${memberId} and m."buildingId" = actor."buildingId") person)`;
});

/** The present residents who have something submitted, each with the place in line of their oldest. */
const inLine = sql`
  (select "memberId", min(sequence) as since from move_in_submissions
    where "buildingId" = actor."buildingId" and status = 'submitted' group by 1) line
  join memberships m on m.id = line."memberId" and m.status = 'active'`;

export const moveInsToReview = sql<number>`(select count(*)::int from ${inLine})`;
export const reviewCount = statement({}, () => moveInsToReview);

const others: Record<Exclude<MoveInFilter, 'review'>, RawBuilder<SqlBool>> = {
  open: sql`m.status = 'active' and not ${hasFinished(ofMember)}`,
  finished: sql`m.status = 'active' and ${hasFinished(ofMember)}`,
  left: sql`m.status <> 'active'
    and exists (select from move_in_submissions where "memberId" = m.id and "eraseAt" is not null)`,
};

type ListedMoveIn = Pick<MoveIn, 'id' | 'name' | 'unitLabel' | 'startsOn'> & {
  steps: MoveInCard;
  toReview: number;
  cursor: string;
};

export const moveInList = variants((filter: MoveInFilter) =>
  statement({ after: 'text', rows: 'int8' }, (_, { after, rows }) => {
    const [cursor, order, source] =
      filter === 'review'
        ? [sql`lpad(line.since::text, 20, '0')`, sql`line.since`, sql`${inLine} ${personTables} where true`]
        : [
            sql`u."sortLabel" || m.id`,
            // In the order of the index, so that only the page's units are read.
            sql`u."sortLabel", m.id`,
            sql`memberships m ${personTables} where u."buildingId" = actor."buildingId" and ${others[filter]}
              and u."sortLabel" >= left(${after}, 24)`,
          ];
    // The page is cut first, so that progress is worked out for its rows alone.
    return sql<ListedMoveIn[]>`(select coalesce(json_agg(person), '[]') from (
      select m.id, m.name, m."unitLabel", m."startsOn", m.cursor, ${standings(ofMember)} as steps,
        (select count(*) from move_in_submissions where "memberId" = m.id and status = 'submitted') as "toReview"
      from (
        select ${personColumns}, m."tenancyId", m."buildingId", (${cursor}) collate "C" as cursor
        from ${source} and (${cursor}) collate "C" > ${after}
        order by ${order} limit ${rows}) m
      order by m.cursor) person)`;
  }),
);

export const stepOfBuilding = statement({ stepId: 'uuid' }, (eb, { stepId }) =>
  jsonObjectFrom(
    eb
      .selectFrom('move_in_steps')
      .select(['id', 'title', 'body', 'type', 'position'])
      .where('id', '=', stepId)
      .whereRef('buildingId', '=', 'actor.buildingId')
      .where(sql<SqlBool>`not removed`),
  ),
);
