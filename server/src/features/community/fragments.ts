import { mostUnreadCounted } from '@resident/domain/features/community/rules';
import type { Person } from '@resident/domain/features/community/shapes';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { actorCan } from '../../core/access/statement';
import { userName } from '../../core/database/names';

// Pieces of statements. A conversation is `c` in them, and a message `m`.

/** The one rule for who may read, write in or listen to a conversation. */
export const visibleConversation = sql<SqlBool>`(c."buildingId" = actor."buildingId" and case c.kind
  when 'thread' then c.state = 'visible' or (c.state <> 'deleted' and c."authorId" = actor."membershipId")
  when 'dm' then actor."membershipId" in (c."authorId", c."otherId")
  else c."authorId" = actor."membershipId" or ${actorCan('office.answer')} end)`;

/** The other neighbour in a direct conversation, and otherwise the author. */
export const counterpartId = sql<string>`(
  case when c.kind = 'dm' and c."authorId" = actor."membershipId" then c."otherId" else c."authorId" end)`;

export function nameOf(userId: string): RawBuilder<string> {
  return userName(sql.ref(userId));
}

export function floorOf(tenancyId: string): RawBuilder<number | null> {
  return sql`(select home.floor from tenancies stay join units home on home.id = stay."unitId" where stay.id = ${sql.ref(tenancyId)})`;
}

export function personOf(membershipId: RawBuilder<unknown>): RawBuilder<Person> {
  return sql`(
    select json_build_object('id', who.id, 'name', ${nameOf('who.userId')}, 'floor', ${floorOf('who.tenancyId')})
    from memberships who where who.id = ${membershipId})`;
}

/** The actor's block on the other neighbour in a direct conversation. */
export const blockId = sql<string | null>`(case when c.kind = 'dm' then (
  select b.id from blocks b join memberships them on them."userId" = b."blockedUserId"
  where b."userId" = actor."userId" and them.id = ${counterpartId}) end)`;

export function notBlocked(userId: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(userId)} <> all(array(select "blockedUserId" from blocks where "userId" = actor."userId"))`;
}

export const isOpen = sql<boolean>`(case when c.kind = 'thread' then c.state = 'visible'
  else (select status = 'active' from memberships where id = ${counterpartId}) end)`;

export function participation<Value>(column: RawBuilder<unknown>): RawBuilder<Value | null> {
  return sql`(select ${column} from participants p where p."conversationId" = c.id and p."membershipId" = actor."membershipId")`;
}

/** Counted from the messages themselves, so that one which is hidden or deleted stops counting. */
export function unreadAfter(readPosition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(select count(*) from (
    select from messages m
    where m."conversationId" = c.id and m.position > ${readPosition} and m.state = 'visible' and m."userId" <> actor."userId"
      and (c.kind <> 'thread' or ${notBlocked('m.userId')})
    limit ${sql.lit(mostUnreadCounted)}) unread)`;
}

export const privateUnread = unreadAfter(sql`coalesce(${participation(sql`p."readPosition"`)}, 0)`);

export function ownStanding<Value>(column: RawBuilder<unknown>): RawBuilder<Value | null> {
  return sql`(select ${column} from community_members cm where cm."buildingId" = actor."buildingId" and cm."userId" = actor."userId")`;
}

/** Managers write the rules, so they are not asked. */
export const rulesAccepted = sql<boolean>`(
  ${actorCan('community.moderate')} or ${ownStanding(sql`cm."rulesAcceptedAt"`)} is not null)`;

export function setting<Value>(column: 'houseRules' | 'heldWords'): RawBuilder<Value | null> {
  return sql`(select ${sql.ref(column)} from community_settings where "buildingId" = actor."buildingId")`;
}
