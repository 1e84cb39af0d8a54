import type { MessageState, ThreadTopic } from '@resident/domain/features/community/rules';
import type { Conversation, PrivateSummary } from '@resident/domain/features/community/shapes';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { actorCan, type Scope, type Scoped, statement, variants } from '../../core/access/statement';
import { iso } from '../../core/database/sql';
import type { Tables } from '../../schema/tables';
import {
  blockId,
  counterpartId,
  floorOf,
  isOpen,
  nameOf,
  notBlocked,
  ownStanding,
  participation,
  personOf,
  privateUnread,
  rulesAccepted,
  setting,
  unreadAfter,
  visibleConversation,
} from './fragments';
import { mentions } from './search';

type Conversations<Row> = SelectQueryBuilder<Scoped & { c: Tables['conversations'] }, 'actor' | 'c', Row>;

export const suspendedUntil = iso(ownStanding<Date>(sql`cm."suspendedUntil"`));

export const threadList = variants((mode: 'browse' | 'search') =>
  statement(
    { before: 'int8', rows: 'int8', topic: 'text', search: 'text' },
    (eb, { before, rows, topic, search }) =>
      jsonArrayFrom(
        eb
          .selectFrom('conversations as c')
          .select([
            'c.id',
            'c.title',
            'c.topic',
            'c.state',
            'c.authorId',
            'c.authorFloor',
            'c.preview',
            'c.activity as cursor',
          ])
          .select((row) => [
            nameOf('c.userId').as('authorName'),
            sql<number>`greatest(c."visibleCount" - 1, 0)`.as('replyCount'),
            sql<number>`coalesce(${participation(sql`case when p.joined and p."readPosition" < c."lastPosition" then ${unreadAfter(sql`p."readPosition"`)} end`)}, 0)`.as(
              'unread',
            ),
            iso(row.ref('c.activeAt')).as('activeAt'),
          ])
          .$narrowType<{ title: string; topic: ThreadTopic }>()
          .where('c.kind', '=', sql.lit('thread'))
          .where(visibleConversation)
          .where(notBlocked('c.userId'))
          .where('c.activity', '<', before)
          .where(sql<SqlBool>`c.topic = coalesce(${topic}, c.topic)`)
          .$if(mode === 'search', (threads) => threads.where(mentions(search)))
          .orderBy('c.activity', 'desc')
          .limit(rows),
      ),
  ),
);

/** Conversations between two sides, once someone has written in them. */
export function privateSummaries(eb: Scope): Conversations<PrivateSummary & { cursor: number }> {
  return eb
    .selectFrom('conversations as c')
    .select(['c.id', 'c.preview', 'c.activity as cursor'])
    .select((row) => [
      personOf(counterpartId).as('person'),
      privateUnread.as('unread'),
      iso(row.ref('c.activeAt')).as('activeAt'),
    ])
    .where('c.visibleCount', '>', sql.lit(0))
    .orderBy('c.activity', 'desc');
}

const ownDm = sql<SqlBool>`c.kind = 'dm' and (c."authorId" = actor."membershipId" or c."otherId" = actor."membershipId") and ${blockId} is null`;

export const dmList = statement({ before: 'int8', rows: 'int8' }, (eb, { before, rows }) =>
  jsonArrayFrom(privateSummaries(eb).where(ownDm).where('c.activity', '<', before).limit(rows)),
);

export const standing = statement({}, () =>
  jsonBuildObject({
    houseRules: setting<string>('houseRules'),
    rulesAccepted,
    suspendedUntil,
    suspensionReason: ownStanding<string>(sql`cm."suspensionReason"`),
    unreadDms: sql<number>`(select count(*) from conversations c where ${ownDm} and ${privateUnread} > 0)`,
  }),
);

const writersUnit = sql<
  Conversation['unit']
>`case when c.kind = 'office' and ${actorCan('office.answer')} then (
  select json_build_object('id', u.id, 'label', u.label)
  from memberships who join tenancies t on t.id = who."tenancyId" join units u on u.id = t."unitId"
  where who.id = c."authorId") end`;

export const conversationDetail = statement({ conversationId: 'uuid' }, (eb, { conversationId }) =>
  jsonObjectFrom(
    eb
      .selectFrom('conversations as c')
      .select(['c.id', 'c.kind', 'c.title', 'c.topic', 'c.state', 'c.waiting'])
      .select([
        personOf(counterpartId).as('person'),
        writersUnit.as('unit'),
        isOpen.as('open'),
        blockId.as('blockId'),
        sql<boolean>`coalesce(${participation(sql`p.joined`)}, false)`.as('joined'),
        sql<boolean>`coalesce(${participation(sql`p.muted`)}, false)`.as('muted'),
      ])
      .where('c.id', '=', conversationId)
      .where(visibleConversation),
  ),
);

export const messageList = statement(
  { conversationId: 'uuid', before: 'int8', rows: 'int8' },
  (eb, { conversationId, before, rows }) => {
    const own = sql`m."userId" = actor."userId"`;
    return jsonObjectFrom(
      eb
        .selectFrom('conversations as c')
        .select((conversation) => [
          'c.kind',
          jsonArrayFrom(
            conversation
              .selectFrom('messages as m')
              .select([
                'm.id',
                'm.position',
                'm.position as cursor',
                'm.revision',
                'm.authorId',
                'm.authorFloor',
                'm.state',
                'm.clientKey',
              ])
              .select((row) => [
                nameOf('m.userId').as('authorName'),
                sql<string>`case when m.state = ${sql.lit<MessageState>('visible')} or ${own} then m.body else '' end`.as(
                  'body',
                ),
                sql<string | null>`case when ${own} then m."removalReason" end`.as('removalReason'),
                iso(row.ref('m.createdAt')).as('createdAt'),
              ])
              .whereRef('m.conversationId', '=', 'c.id')
              .where('m.position', '<', before)
              .where(sql<SqlBool>`(${own} or (m.published and (select ${blockId}) is null))`)
              .orderBy('m.position', 'desc')
              .limit(rows),
          ).as('rows'),
        ])
        .where('c.id', '=', conversationId)
        .where(visibleConversation),
    );
  },
);

const sharedPhone = sql<string | null>`case when u."phoneVisible" and who.status = 'active'
  and not exists (select from blocks where "userId" = u.id and "blockedUserId" = actor."userId") then u.phone end`;

export const personDetail = statement({ personId: 'uuid' }, (eb, { personId }) =>
  jsonObjectFrom(
    eb
      .selectFrom('memberships as who')
      .innerJoin('users as u', 'u.id', 'who.userId')
      .select(['who.id', 'who.userId', 'u.name'])
      .select([
        floorOf('who.tenancyId').as('floor'),
        sql<boolean>`who.status = 'active'`.as('present'),
        sharedPhone.as('phone'),
        sql<
          string | null
        >`(select id from blocks where "userId" = actor."userId" and "blockedUserId" = u.id)`.as('blockId'),
      ])
      .$narrowType<{ userId: string }>()
      .where('who.id', '=', personId)
      .whereRef('who.buildingId', '=', 'actor.buildingId'),
  ),
);

/** A person has another membership for each home. */
const blockedPersonIds = sql<string[]>`array(
  select them.id from memberships them where them."userId" = b."blockedUserId"
    and them."buildingId" in (select "buildingId" from memberships where "userId" = actor."userId"))`;

export const blockList = statement({}, (eb) =>
  jsonArrayFrom(
    eb
      .selectFrom('blocks as b')
      .select(['b.id', blockedPersonIds.as('personIds'), nameOf('b.blockedUserId').as('name')])
      .whereRef('b.userId', '=', 'actor.userId')
      .orderBy('name'),
  ),
);
