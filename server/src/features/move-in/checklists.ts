import type { Checklist, ChecklistStep, MoveInCard } from '@resident/domain/features/move-in/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { iso } from '../../core/database/sql';

/** Whose checklist it is: the columns of a membership in the surrounding query. */
interface Whose {
  memberId: RawBuilder<string>;
  tenancyId: RawBuilder<string>;
  buildingId: RawBuilder<string>;
}

export const ofActor: Whose = {
  memberId: sql`actor."membershipId"`,
  tenancyId: sql`actor."tenancyId"`,
  buildingId: sql`actor."buildingId"`,
};
export const ofMember: Whose = {
  memberId: sql`m.id`,
  tenancyId: sql`m."tenancyId"`,
  buildingId: sql`m."buildingId"`,
};

export function hasFinished({ memberId }: Whose): RawBuilder<boolean> {
  return sql`exists (select from finished_move_ins where "memberId" = ${memberId})`;
}

/** Each step as `s`, with the member's submission as `sub` and the household's booking as `b`. */
function stepsOf(
  { memberId, tenancyId, buildingId }: Whose,
  which: RawBuilder<SqlBool>,
): RawBuilder<unknown> {
  return sql`
    from move_in_steps s
    left join move_in_submissions sub on sub."stepId" = s.id and sub."memberId" = ${memberId}
    left join move_in_bookings b on b."stepId" = s.id and b."tenancyId" = ${tenancyId}
    where s."buildingId" = ${buildingId} and ${which}
    order by s.position`;
}

const status = sql`case when b."slotId" is not null then 'approved' else coalesce(sub.status, 'pending') end`;

/** Just enough of each current step to tell progress. */
export function standings(whose: Whose): RawBuilder<MoveInCard> {
  return sql`(select coalesce(json_agg(step), '[]') from (
    select s.title, s.required, ${status} as status ${stepsOf(whose, sql`not s.removed`)}) step)`;
}

function fullSteps(whose: Whose): RawBuilder<ChecklistStep[]> {
  // A removed step stays as a record of what was sent. After the finish, nothing new is required.
  const shown = sql<SqlBool>`case
    when s.removed then sub.status in ('submitted', 'approved')
    else not s.required or sub.id is not null or b."stepId" is not null or not ${hasFinished(whose)} end`;
  const asSeen = sql`sub.status in ('submitted', 'approved')`;
  return sql`(select coalesce(json_agg(step), '[]') from (
    select s.id, s.type, s.required and not s.removed as required, s.version, ${status} as status,
      case when ${asSeen} then sub.title else s.title end as title,
      case when ${asSeen} then sub.body else s.body end as body,
      sub.id as "submissionId", sub.value, sub."rejectReason",
      ${iso(sql.ref<Date | null>('sub.submittedAt'))} as "submittedAt",
      (select to_json(file) from (
        select key, name, "contentType", size from files where key = sub."fileKey") file) as file,
      (select to_json(slot) from (
        select id, ${iso(sql.ref<Date>('startsAt'))} as "startsAt", ${iso(sql.ref<Date>('endsAt'))} as "endsAt"
        from move_in_slots where id = b."slotId") slot) as slot
    ${stepsOf(whose, shown)}) step)`;
}

export function checklistColumns(whose: Whose): { [Name in keyof Checklist]: RawBuilder<Checklist[Name]> } {
  return { moveInComplete: hasFinished(whose), steps: fullSteps(whose) };
}
