import type { QueryOf } from '@resident/domain/core/endpoint';
import type { Page } from '@resident/domain/core/page';
import { type AuditAction, auditPrefixes } from '@resident/domain/features/console/audit';
import type { AuditEntry, consoleApi } from '@resident/domain/features/console/contract';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';
import { type Ask, statement } from '../../core/access/statement';
import { hasWords, localDate, onDays } from '../../core/database/listing';
import { userName } from '../../core/database/names';
import { readCursor, toPage } from '../../core/database/paging';
import { iso } from '../../core/database/sql';

const entryId = z.int();

type Group<Action = AuditAction> = Action extends `${infer Name}.${string}` ? Name : never;

/** The subject of an entry in these groups, and otherwise null, which spares a search of a large table. */
function subjectIn(...groups: Group[]): RawBuilder<string | null> {
  return sql`case when split_part(e.action, '.', 1) in (${sql.join(groups.map((group) => sql.lit(group)))}) then e."subjectId" end`;
}

/** An entry names its subject by id alone, so that a deleted account's name is gone from the log too. */
const subject = sql`
  left join charges c on c.id = ${subjectIn('charge', 'ledger', 'attempt')}
  left join rent_schedules s on s.id = ${subjectIn('schedule')}
  left join packages p on p.id = ${subjectIn('package')}
  left join requests r on r.id = ${subjectIn('request')}
  left join bookings b on b.id = ${subjectIn('booking')}
  left join amenities a on a.id = coalesce(b."amenityId", ${subjectIn('amenity')})
  left join memberships m on m.id = coalesce((e.details ->> 'personId')::uuid, e."subjectId")
  left join tenancies t on t.id = coalesce(c."tenancyId", s."tenancyId", p."tenancyId", b."tenancyId", m."tenancyId",
    (e.details ->> 'tenancyId')::uuid, e."subjectId")
  left join units u on u.id = coalesce(t."unitId", r."unitId", e."subjectId")`;

const subjectName = sql`nullif(coalesce(
  c.description, s.description, p.carrier || coalesce(' ' || p."trackingRef", ''), '#' || r.number, a.name,
  nullif(${userName(sql`coalesce(m."userId", e."subjectId")`)}, ''), m."inviteName",
  e.details ->> 'title', e.details ->> 'fileName',
  (select title from move_in_steps where id = ${subjectIn('move_in')})), '')`;

/** An amount that the entry holds, else that of the charge, or the first of the schedule, which it is about. */
const amount = sql`abs(coalesce((e.details ->> 'amountCents')::bigint, c."amountCents",
  case e.action when 'schedule.started' then
    (select "amountCents" from rent_amounts where "scheduleId" = s.id order by "startsOn" limit 1) end))`;

export async function auditPage(
  ask: Ask,
  asked: QueryOf<typeof consoleApi.audit>,
): Promise<Page<AuditEntry>> {
  const { show, sort, search, cursor, limit } = asked;
  const [direction, beyond] = sort === 'newest' ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  const after = readCursor(cursor, entryId);
  const byName = userName(sql`e."userId"`);

  const entries = (whose: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select e.id::text, e.id as cursor, ${iso(sql<Date>`e.at`)} as at, e.action, ${byName} as "byName",
      u.id as "unitId", u.label as "unitLabel", ${subjectName} as subject, c.id as "chargeId", p.id as "packageId",
      ${amount} as "amountCents",
      case e.action when 'ledger.payment' then e.details ->> 'method' end as method,
      nullif(m.role, 'resident') as role,
      e.details ->> 'releasedTo' as "releasedTo",
      coalesce(e.details ->> 'lastDay', e.details ->> 'startsOn',
        ${localDate(sql`(e.details ->> 'suspendedUntil')::timestamptz`)}::text) as date,
      coalesce(e.details -> 'count', e.details -> 'added', e.details -> 'voided') as count,
      coalesce(e.details ->> 'reason', e.details ->> 'suspensionReason',
        (select note from ledger_entries where id = (e.details ->> 'entryId')::uuid)) as reason
    from audit_entries e ${subject}
    where ${whose} and ${onDays(sql`e.at`, asked)}
      and e.action ^@ any(${auditPrefixes[show]}::text[])
      and ${show === 'all' ? sql`true` : sql`not (e.action = 'charge.created' and e."userId" is null)`}
      and ${after === undefined ? sql`true` : sql`(e.at, e.id) ${beyond} ((select at from audit_entries where id = ${after}), ${after}::bigint)`}
      and ${hasWords(search, byName, sql`u.label`, subjectName, sql`e.details ->> 'releasedTo'`)}
    order by e.at ${direction}, e.id ${direction} limit ${limit + 1})`;

  // Who is an admin belongs to no building, and only admins may know.
  const ofAdmins = sql`e."buildingId" is null and e.action ^@ 'admin.' and (select "isAdmin" from users where id = actor."userId")`;
  const page = statement(
    {},
    () => sql<(AuditEntry & { cursor: number })[]>`(
    select coalesce(json_agg(entry), '[]') from (
      ${entries(sql`e."buildingId" = actor."buildingId"`)} union all ${entries(ofAdmins)}
      order by at ${direction}, cursor ${direction} limit ${limit + 1}) entry)`,
  );
  return toPage(await ask(page, {}), limit);
}
