import { sql } from 'kysely';
import type { Work } from '../../core/work';
import type { Handover } from '../portfolio/surface';
import { announceLists, lockRooms } from './conversations';

type Mover = Handover['people'][number];

/** All that the person has a part in, but for a private one that they have begun again from the new home. */
async function conversationsOf({ db }: Work, { fromId, id }: Mover): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select c.id from conversations c
    where c.id in (
        select "conversationId" from participants where "membershipId" = ${fromId}
        union select id from conversations where ${fromId} in ("authorId", "otherId"))
      and not exists (
        select from conversations again
        where c.kind <> 'thread' and again.kind = c.kind and ${id} in (again."authorId", again."otherId")
          and (c.kind = 'office' or array[again."authorId", again."otherId"] && array[c."authorId", c."otherId"])
      )`.execute(db);
  return rows.map((row) => row.id);
}

async function carry(work: Work, mover: Mover): Promise<void> {
  const { fromId, id, userId } = mover;
  const ids = await conversationsOf(work, mover);
  const rooms = await lockRooms(work.db, ids);
  await sql`
    with sides as (
      update conversations set
        "authorId" = case "authorId" when ${fromId} then ${id} else "authorId" end,
        "otherId" = case "otherId" when ${fromId} then ${id} else "otherId" end
      where id = any(${ids}) and ${fromId} in ("authorId", "otherId")
    ), written as (
      update messages set "authorId" = ${id}, revision = revision + 1
      where "userId" = ${userId} and "authorId" = ${fromId} and "conversationId" = any(${ids})
    ), reviewed as (
      update reviews set "personId" = ${id} where "personId" = ${fromId} and "conversationId" = any(${ids})
    ), earlier as (
      delete from participants where "membershipId" = ${fromId} and "conversationId" = any(${ids}) returning *
    )
    insert into participants as p ("conversationId", "membershipId", joined, muted, "readPosition")
    select "conversationId", ${id}::uuid, joined, muted, "readPosition" from earlier
    on conflict ("conversationId", "membershipId") do update set
      joined = p.joined or excluded.joined, muted = p.muted or excluded.muted,
      "readPosition" = greatest(p."readPosition", excluded."readPosition")`.execute(work.db);
  for (const room of rooms) announceLists(work, room);
}

export async function carryConversations(work: Work, { buildingId, people }: Handover): Promise<void> {
  for (const mover of people) await carry(work, mover);
  work.announce({ buildingId, permission: 'community.use' }, 'messages');
}
