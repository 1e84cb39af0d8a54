import { can, type Standing } from '@resident/domain/core/roles';
import type { Figures, Matches } from '@resident/domain/features/console/contract';
import { phoneDigits, withoutPrefix } from '@resident/domain/features/console/rules';
import type { Move, UnitOptions } from '@resident/domain/features/portfolio/contract';
import { type Expression, type RawBuilder, type Selectable, sql, type SqlBool } from 'kysely';
import { actorCan } from '../../core/access/statement';
import type { Db } from '../../core/database/database';
import { alphabetical, hasWords, numeric, type Order, unitsMentioned } from '../../core/database/listing';
import { unitLabelOf } from '../../core/database/names';
import type { Tables } from '../../schema/tables';

// Everything here is about a unit `u`.
const stays = sql`tenancies t where t."unitId" = u.id and t."movedOutOn" is null`;
const personName = sql`coalesce(nullif(p.name, ''), m."inviteName", '')`;
const names = sql<string[]>`array(
  select ${personName} from tenancies t join memberships m on m."tenancyId" = t.id left join users p on p.id = m."userId"
  where t."unitId" = u.id and m.status in ('active', 'invited') and ${personName} <> ''
  order by t."startsOn", m."createdAt")`;

/** Each reads the building's households once, which is far cheaper than asking about every unit. */
export function unitFilters(
  buildingId: string | Expression<string>,
): Record<UnitOptions['show'], RawBuilder<SqlBool>> {
  const lived = sql`select "unitId" from tenancies t where t."buildingId" = ${buildingId} and t."movedOutOn" is null`;
  const joined = sql`select "tenancyId" from memberships
    where "buildingId" = ${buildingId} and status = 'active' and "tenancyId" is not null`;
  return {
    all: sql`true`,
    occupied: sql`u.id in (${lived})`,
    vacant: sql`not u."isRetired" and u.id not in (${lived})`,
    notJoined: sql`u.id in (${lived} and t.id not in (${joined}))`,
    leaving: sql`u.id in (${lived} and t."lastDay" is not null)`,
  };
}

const place = [numeric(sql`u.floor`), sql`u."sortLabel"`, sql`u.id`];
export const unitOrders: Record<UnitOptions['sort'], Order> = {
  unit: { by: place },
  name: { by: [alphabetical(sql`(${names})[1]`), ...place] },
  leaseEnd: {
    by: [sql`coalesce((select to_char(min(t."leaseEndsOn"), 'YYYYMMDD') from ${stays}), 'z')`, ...place],
  },
};

function labelHas(typed: string): RawBuilder<SqlBool> {
  return hasWords(withoutPrefix(typed).replace(/(?<=.)[ -]/g, ''), sql`translate(u.label, ' -', '')`);
}

/** Whether a member `m`, who is the user `p`, has this address or number. Undefined if the text can be neither. */
function hasContact(typed: string, seesInvites: Expression<SqlBool>): RawBuilder<SqlBool> | undefined {
  if (typed.includes('@'))
    return hasWords(typed, sql`coalesce(p.email, case when ${seesInvites} then m."inviteEmail" end)`);
  const digits = phoneDigits(typed);
  return digits === null ? undefined : sql`strpos(regexp_replace(p.phone, '\\D', '', 'g'), ${digits}) > 0`;
}

export function unitHasWords(typed: string, standing: Standing): RawBuilder<SqlBool> {
  const named = hasWords(typed.replaceAll(',', ' '), sql`u.label`, sql`array_to_string(${names}, ' ')`);
  const contact =
    can(standing, 'directory.read') && hasContact(typed, sql.lit(can(standing, 'tenancies.manage')));
  const reached = contact
    ? sql`exists (select from tenancies t join memberships m on m."tenancyId" = t.id left join users p on p.id = m."userId"
        where t."unitId" = u.id and m.status in ('active', 'invited') and ${contact})`
    : sql`false`;
  return sql`(${labelHas(typed)} or ${named} or ${reached})`;
}

export const homeFigures = sql<NonNullable<Figures['homes']>>`(
  select json_build_object(${sql.join(
    (['occupied', 'notJoined', 'vacant'] as const).map(
      (name) => sql`${sql.lit(name)}, count(*) filter (where ${unitFilters(sql`actor."buildingId"`)[name]})`,
    ),
  )})
  from units u where u."buildingId" = actor."buildingId")`;

/** The shortest label first, so that 4B comes before 14B. */
export function findUnits(typed: string, most: number): RawBuilder<Matches['units']> {
  return sql`(select coalesce(json_agg(unit), '[]') from (
    select u.id, u.label, ${names} as names from units u
    where u."buildingId" = actor."buildingId" and ${labelHas(typed)}
    order by length(u.label), u.floor, u."sortLabel" limit ${sql.lit(most)}) unit)`;
}

/** As on the unit page, only managers find former residents, and an invite by its address. Names that begin so come first. */
export function findPeople(typed: string, most: number): RawBuilder<Matches['people']> {
  const manages = actorCan('tenancies.manage');
  const words = typed.replaceAll(',', ' ');
  const label = sql`case when m."tenancyId" in (select id from tenancies where "unitId" = any(array(${unitsMentioned(words)})))
    then ${unitLabelOf(sql`m."tenancyId"`)} end`;
  // Set apart, so that homes and numbers are looked up for these alone.
  const matches = sql`(
    select m.id, m."tenancyId", m."userId", m.status, ${personName} as name
    from memberships m left join users p on p.id = m."userId"
    where m."buildingId" = actor."buildingId" and m."tenancyId" is not null
      and (m.status in ('active', 'invited') or (m.status = 'former' and ${manages}))
      and (${hasWords(words, personName, label)}
        or ${hasContact(typed, manages) ?? sql`false`})
    offset 0)`;
  return sql`(select coalesce(json_agg(person), '[]') from (
    select m.name, (select phone from users where id = m."userId"), m.status, u.id as "unitId", u.label as "unitLabel"
    from ${matches} m join tenancies t on t.id = m."tenancyId" join units u on u.id = t."unitId"
    order by m.status = 'former', lower(u.label) <> lower(${typed}),
      strpos(' ' || folded(m.name), ' ' || folded(${typed})) = 0, folded(m.name), m.id
    limit ${sql.lit(most)}) person)`;
}

export type HouseholdContacts = Pick<Selectable<Tables['tenancies']>, 'id' | 'startsOn' | 'leaseEndsOn'> & {
  emails: string | null;
  phones: string | null;
};

/** What an export adds to the list of units: the dates and contacts that each unit's page shows. */
export async function householdContacts(db: Db, buildingId: string): Promise<HouseholdContacts[]> {
  const { rows } = await sql<HouseholdContacts>`
    select t.id, t."startsOn", t."leaseEndsOn", string_agg(p.email, ', ' order by m."createdAt") as emails,
      string_agg(p.phone, ', ' order by m."createdAt") as phones
    from tenancies t
    left join memberships m on m."tenancyId" = t.id and m.status = 'active'
    left join users p on p.id = m."userId"
    where t."buildingId" = ${buildingId} and t."movedOutOn" is null group by t.id`.execute(db);
  return rows;
}

/** In a statement: who moves in or out of the actor's building on a date, by unit. Only for `directory.read`. */
export function movesOn(date: Expression<string>): RawBuilder<Move[]> {
  return sql`(select coalesce(json_agg(move), '[]') from (
    select t.id as "tenancyId", t."unitId", u.label as "unitLabel", t.direction, array(
      select name from memberships m,
        coalesce((select nullif(name, '') from users where id = m."userId"), m."inviteName") name
      where m."tenancyId" = t.id and m.status <> 'ended' and name <> '' order by m."createdAt") as names
    from (
      select id, "unitId", 'in' as direction from tenancies
      where "buildingId" = actor."buildingId" and "movedOutOn" is null and "startsOn" = ${date}
      union all
      select id, "unitId", 'out' from tenancies
      where "buildingId" = actor."buildingId" and "lastDay" = ${date} and "startsOn" <= "lastDay"
    ) t join units u on u.id = t."unitId"
    order by u.floor, u."sortLabel", t.direction desc) move)`;
}
