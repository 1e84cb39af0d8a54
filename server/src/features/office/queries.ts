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

export const residentsMatching = statement({ search: 'text' }, (eb, { search }) =>
  jsonArrayFrom(
    eb
      .selectFrom('tenancies as t')
      .innerJoin('units as u', 'u.id', 't.unitId')
      .innerJoin('memberships as m', 'm.tenancyId', 't.id')
      .innerJoin('users as who', 'who.id', 'm.userId')
      .select(['m.id', 'who.name', 'u.label as unitLabel'])
      .whereRef('t.buildingId', '=', 'actor.buildingId')
      .where(sql<SqlBool>`t."movedOutOn" is null and m.status = 'active'`)
      .where(
        sql<SqlBool>`(starts_with(lower(u.label), lower(${search})) or strpos(folded(who.name), folded(${search})) > 0)`,
      )
      .orderBy('u.floor')
      .orderBy('u.sortLabel')
      .limit(sql.lit(8)),
  ),
);
