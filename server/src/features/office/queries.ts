import type { InboxFilter } from '@resident/domain/features/office/contract';
import { sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { actorCan, statement, variants } from '../../core/access/statement';
import { privateSummaries } from '../community/surface';

const unitLabel = sql<string>`(
  select u.label from memberships who join tenancies t on t.id = who."tenancyId" join units u on u.id = t."unitId"
  where who.id = c."authorId")`;

export const inbox = variants((filter: InboxFilter) =>
  statement({ before: 'int8', rows: 'int8' }, (eb, { before, rows }) => {
    const conversations = privateSummaries(eb)
      .select(['c.waiting', unitLabel.as('unitLabel')])
      .where(sql<SqlBool>`c.kind = 'office' and ${filter === 'waiting' ? sql`c.waiting` : sql`true`}`)
      .where('c.activity', '<', before)
      .limit(rows);
    // Two branches, because each has an index of its own.
    return eb
      .case()
      .when(actorCan('office.answer'))
      .then(jsonArrayFrom(conversations.whereRef('c.buildingId', '=', 'actor.buildingId')))
      .else(jsonArrayFrom(conversations.whereRef('c.authorId', '=', 'actor.membershipId')))
      .end();
  }),
);

export const unanswered = sql<number>`(select count(*) from conversations where waiting and "buildingId" = actor."buildingId")`;
export const waitingCount = statement({}, () => unanswered);

export const residentsMatching = statement({ search: 'text' }, (eb, { search }) => {
  const namedHomes = sql`select id from tenancies where "unitId" = any(array(
    select id from units where "buildingId" = actor."buildingId" and starts_with(lower(label), lower(${search}))))`;
  // Set apart, so that homes are looked up for these alone.
  const matches = sql<{ id: string; name: string; tenancyId: string }>`(
    select m.id, who.name, m."tenancyId" from memberships m join users who on who.id = m."userId"
    where m."buildingId" = actor."buildingId" and m.status = 'active'
      and (m."tenancyId" in (${namedHomes}) or strpos(folded(who.name), (select folded(${search}))) > 0)
    offset 0)`;
  return jsonArrayFrom(
    eb
      .selectFrom(matches.as('m'))
      .innerJoin('tenancies as t', 't.id', 'm.tenancyId')
      .innerJoin('units as u', 'u.id', 't.unitId')
      .select(['m.id', 'm.name', 'u.label as unitLabel'])
      .where('t.movedOutOn', 'is', null)
      .orderBy('u.floor')
      .orderBy('u.sortLabel')
      .orderBy('m.name')
      .limit(sql.lit(8)),
  );
});
