import { type Expression, type RawBuilder, sql } from 'kysely';

export function userName(userId: Expression<unknown>): RawBuilder<string> {
  return sql`(select name from users where id = ${userId})`;
}

export function memberName(membershipId: Expression<unknown>): RawBuilder<string> {
  return sql`(select person.name from memberships seat join users person on person.id = seat."userId"
    where seat.id = ${membershipId})`;
}

export function unitLabelOf(tenancyId: Expression<unknown>): RawBuilder<string> {
  return sql`(select home.label from tenancies stay join units home on home.id = stay."unitId"
    where stay.id = ${tenancyId})`;
}
