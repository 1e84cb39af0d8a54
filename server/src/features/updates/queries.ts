import type { ChosenUnit, PostSummary } from '@resident/domain/features/updates/contract';
import type { PostStatus } from '@resident/domain/features/updates/rules';
import {
  type AliasedRawBuilder,
  type Expression,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { actorCan, type Scope, type Scoped, statement, variants } from '../../core/access/statement';
import { memberName } from '../../core/database/names';
import { iso } from '../../core/database/sql';
import { filesByKey } from '../../core/files/attachments';
import type { Tables } from '../../schema/tables';
import { buildingsOf, isOccupied } from './households';

export type Post = Selectable<Tables['posts']>;
type Posts<Row> = SelectQueryBuilder<Scoped & { p: Post }, 'actor' | 'p', Row>;

const isManager = actorCan('posts.write');

/** Which posts, as `p`, the actor may see. */
export const visiblePost = sql<SqlBool>`p."buildingId" = actor."buildingId" and (${isManager} or (
  p.status = 'published' and (p.audience = 'building' or exists (
    select from post_homes h where h."postId" = p.id and h."tenancyId" = actor."tenancyId"))))`;

export function summaries(eb: Scope, posts: AliasedRawBuilder<Post, 'p'>): Posts<PostSummary> {
  const marks = sql`post_reads r where r."membershipId" = actor."membershipId" and r."postId" = p.id`;
  return eb
    .selectFrom(posts)
    .select(['p.id', 'p.category', 'p.title', 'p.body', 'p.audience', 'p.urgent'])
    .select((row) => [
      iso(row.ref('p.startsAt')).as('startsAt'),
      iso(row.ref('p.endsAt')).as('endsAt'),
      iso(row.ref('p.publishAt')).as('publishAt'),
      sql<boolean>`p."pinnedUntil" is not null`.as('pinned'),
      sql<boolean>`(select true from ${marks}) is not null`.as('read'),
      sql<boolean>`p.urgent and (select "acknowledgedAt" from ${marks}) is not null`.as('acknowledged'),
    ]);
}

/**
 * The first `rows` of a reader's posts, highest `rank` first. The building's posts and the household's own
 * each have an index, so notices to other homes cost nothing.
 */
export function addressedToActor(
  rank: (position: RawBuilder<number>) => RawBuilder<number>,
  before: Expression<number>,
  rows: Expression<number>,
): AliasedRawBuilder<Post, 'p'> {
  const [ofPost, ofHome] = [rank(sql`p.position`), rank(sql`h.position`)];
  return sql<Post>`(
    (select p.*, ${ofPost} as rank from posts p
      where p."buildingId" = actor."buildingId" and p.status = 'published' and p.audience = 'building'
        and ${ofPost} < ${before}
      order by rank desc limit ${rows})
    union all
    (select p.*, ${ofHome} as rank from post_homes h join posts p on p.id = h."postId"
      where h."tenancyId" = actor."tenancyId" and p.status = 'published' and ${ofHome} < ${before}
      order by rank desc limit ${rows})
    order by rank desc limit ${rows})`.as('p');
}

export const postList = variants((status: PostStatus) =>
  statement({ before: 'int8', rows: 'int8' }, (eb, { before, rows }) => {
    const listOf = (posts: AliasedRawBuilder<Post, 'p'>): RawBuilder<(PostSummary & { cursor: number })[]> =>
      jsonArrayFrom(summaries(eb, posts).select('p.position as cursor'));
    const ofBuilding = sql<Post>`(
      select * from posts where "buildingId" = actor."buildingId" and status = ${sql.lit(status)}
        and position < ${before} order by position desc limit ${rows})`.as('p');
    const forReader =
      status === 'published'
        ? listOf(addressedToActor((position) => position, before, rows))
        : sql<never[]>`'[]'`;
    return eb.case().when(isManager).then(listOf(ofBuilding)).else(forReader).end();
  }),
);

export const postDetail = statement({ postId: 'uuid', now: 'timestamptz' }, (eb, { postId, now }) =>
  jsonObjectFrom(
    summaries(eb, sql<Post>`posts`.as('p'))
      .select((row) => [
        'p.status',
        iso(row.ref('p.pinnedUntil')).as('pinnedUntil'),
        iso(row.ref('p.editedAt')).as('editedAt'),
        filesByKey(row.ref('p.attachmentKeys')).as('attachments'),
        memberName(sql`p."authorId"`).as('authorName'),
        sql<number[]>`case when ${isManager} then p.floors else '{}' end`.as('floors'),
        sql<ChosenUnit[]>`(
          select coalesce(json_agg(json_build_object('id', u.id, 'label', u.label, 'occupied', ${isOccupied(now)})
            order by u.floor, u."sortLabel"), '[]')
          from units u where ${isManager} and u.id = any(p."unitIds"))`.as('units'),
        sql<number>`(
          select count(*) from posts other
          where other."copyGroup" = p."copyGroup" and other.id <> p.id and other.status <> 'withdrawn'
            and other."buildingId" in ${buildingsOf(row.ref('actor.userId'))})`.as('otherCopies'),
      ])
      .where('p.id', '=', postId)
      .where(visiblePost),
  ),
);

export const postFacts = statement({ postId: 'uuid' }, (eb, { postId }) =>
  jsonObjectFrom(
    eb
      .selectFrom('posts as p')
      .innerJoin('buildings as b', 'b.id', 'p.buildingId')
      .select(['p.id', 'p.title', 'p.body', 'p.urgent', 'p.revision', 'b.name as buildingName', 'b.address'])
      .select((row) => [iso(row.ref('p.startsAt')).as('startsAt'), iso(row.ref('p.endsAt')).as('endsAt')])
      .where('p.id', '=', postId)
      .where(visiblePost),
  ),
);
