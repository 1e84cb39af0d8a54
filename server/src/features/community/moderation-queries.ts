import type {
  CommunitySettings,
  Quote,
  ReviewSummary,
} from '@resident/domain/features/community/moderation-contract';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { type Scope, type Scoped, statement } from '../../core/access/statement';
import { iso } from '../../core/database/sql';
import type { Tables } from '../../schema/tables';
import { nameOf, personOf, setting } from './fragments';

function summaries(
  eb: Scope,
): SelectQueryBuilder<Scoped & { r: Tables['reviews'] }, 'actor' | 'r', ReviewSummary> {
  return eb
    .selectFrom('reviews as r')
    .select(['r.id', 'r.subject', 'r.title', 'r.heldFor'])
    .select((row) => [
      personOf(sql`r."personId"`).as('person'),
      sql<boolean>`exists (select from messages where id = r."subjectId" and state in ('held', 'hidden'))`.as(
        'hidden',
      ),
      sql<number>`(select count(*) from reports where "reviewId" = r.id)`.as('reportCount'),
      iso(row.ref('r.createdAt')).as('createdAt'),
    ])
    .whereRef('r.buildingId', '=', 'actor.buildingId');
}

export const reviewList = statement({ after: 'int8', rows: 'int8' }, (eb, { after, rows }) =>
  jsonArrayFrom(
    summaries(eb)
      .select('r.sequence as cursor')
      .where('r.sequence', '>', after)
      .orderBy('r.sequence')
      .limit(rows),
  ),
);

export const openReviews = sql<number>`(select count(*) from reviews where "buildingId" = actor."buildingId")`;
export const reviewCount = statement({}, () => openReviews);

/** Only a reply on the board has any: nothing more of a direct conversation is ever shown. */
const context = sql<Quote[]>`(
  select coalesce(json_agg(json_build_object(
    'id', m.id, 'authorName', ${nameOf('m.userId')}, 'body', m.body, 'createdAt', ${iso(sql<Date>`m."createdAt"`)}) order by m.position), '[]')
  from (
    select earlier.* from messages subject join messages earlier using ("conversationId")
    where r.subject = 'message' and subject.id = r."subjectId" and earlier.position < subject.position and earlier.state = 'visible'
    order by earlier.position desc limit 3
  ) m)`;

export const reviewDetail = statement({ reviewId: 'uuid', now: 'timestamptz' }, (eb, { reviewId, now }) =>
  jsonObjectFrom(
    summaries(eb)
      .select((row) => [
        'r.evidence',
        context.as('context'),
        jsonArrayFrom(
          row
            .selectFrom('reports as p')
            .select(['p.id', 'p.reason', nameOf('p.userId').as('reporterName')])
            .whereRef('p.reviewId', '=', 'r.id')
            .orderBy('p.createdAt'),
        ).as('reports'),
        iso(sql<Date | null>`(
          select "suspendedUntil" from community_members join memberships who using ("buildingId", "userId")
          where who.id = r."personId" and "suspendedUntil" > ${now})`).as('suspendedUntil'),
      ])
      .where('r.id', '=', reviewId),
  ),
);

export const settings = statement({ now: 'timestamptz' }, (eb, { now }) =>
  jsonBuildObject({
    houseRules: setting<string>('houseRules'),
    heldWords: sql<string[]>`coalesce(${setting('heldWords')}, '{}')`,
    suspended: jsonArrayFrom(
      eb
        .selectFrom('community_members as cm')
        .innerJoin('memberships as m', (join) =>
          join.onRef('m.userId', '=', 'cm.userId').onRef('m.buildingId', '=', 'cm.buildingId'),
        )
        .select([personOf(sql`m.id`).as('person'), iso(sql<Date>`cm."suspendedUntil"`).as('until')])
        .whereRef('cm.buildingId', '=', 'actor.buildingId')
        .where(sql<SqlBool>`cm."suspendedUntil" > ${now} and m.status = 'active' and m.role = 'resident'`)
        .orderBy('cm.suspendedUntil'),
    ).$castTo<CommunitySettings['suspended']>(),
  }),
);
