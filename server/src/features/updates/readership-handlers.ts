import { line } from '@resident/domain/core/fields';
import { found } from '@resident/domain/core/refusal';
import { type AddressedHome, type HomeFilter, updatesApi } from '@resident/domain/features/updates/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import * as z from 'zod';
import type { Actor } from '../../core/access/actor';
import { readCursor, toPage } from '../../core/database/paging';
import { checked, type Handler } from '../../core/http/handler';
import type { Services } from '../../core/services';
import { isReachable } from '../notifications/surface';
import { presentHomes } from './households';

interface Asking {
  actor: Actor;
  services: Services;
  now: Date;
  params: { postId: string };
}

const filters: Record<HomeFilter, RawBuilder<SqlBool>> = {
  done: sql`done`,
  waiting: sql`not done`,
  unreachable: sql`not done and not reachable`,
};

const unitOrder = z.tuple([z.int32(), line(1, 80)]);

/** The homes that a post is for and that are still lived in, each with what its people have done. */
async function homesOf({ actor, services, now, params }: Asking): Promise<RawBuilder<unknown>> {
  const post = found(
    await services.db
      .selectFrom('posts')
      .select(['id', 'audience', 'urgent'])
      .where((eb) => eb.and({ id: params.postId, buildingId: actor.buildingId }))
      .executeTakeFirst(),
    'postId',
  );
  const addressed =
    post.audience === 'building'
      ? presentHomes(actor.buildingId, now)
      : sql`(select id, "unitId" from tenancies
          where "movedOutOn" is null and id in (select "tenancyId" from post_homes where "postId" = ${post.id}))`;
  const member = { id: sql.ref<string>('m.id'), userId: sql.ref<string>('m.userId') };
  const reachable = isReachable(services, member, { ...post, category: 'updates' });
  const reads = sql`select "membershipId" from post_reads where "postId" = ${post.id}`;
  const someone = (which: RawBuilder<unknown>): RawBuilder<boolean> => sql`t.id in (
    select m."tenancyId" from memberships m
    where m."buildingId" = ${actor.buildingId} and m.status = 'active' and m."tenancyId" is not null and ${which})`;
  // `is true` keeps each list a single pass, where a join would be planned as a lookup for every person.
  const read = someone(sql`(m.id in (${reads})) is true`);
  const acknowledged = someone(sql`(m.id in (${reads} and "acknowledgedAt" is not null)) is true`);
  const canBeReached = sql`exists (select from memberships m where m."tenancyId" = t.id and m.status = 'active' and ${reachable})`;
  return sql`(
    select *, ${sql.ref(post.urgent ? 'acknowledged' : 'read')} as done, ${canBeReached} as reachable
    from (select t.id, t."unitId", ${read} as read, ${acknowledged} as acknowledged from ${addressed} t offset 0) t) homes`;
}

export const readershipHandlers: Handler[] = [
  checked(updatesApi.readership, async (call) => {
    const count = (filter: HomeFilter): RawBuilder<number> =>
      sql`(count(*) filter (where ${filters[filter]}))::int as ${sql.id(filter)}`;
    const { rows } = await sql<Record<HomeFilter, number>>`
      select ${count('done')}, ${count('waiting')}, ${count('unreachable')} from ${await homesOf(call)}`.execute(
      call.db,
    );
    return found(rows[0], 'postId');
  }),

  checked(updatesApi.homes, async (call) => {
    const { filter, cursor, limit } = call.query;
    const after = readCursor(cursor, unitOrder);
    const isLater = after
      ? sql`(u.floor, u."sortLabel") > (${after[0]}, lpad(upper(${after[1]}), 24))`
      : sql`true`;
    const { rows } = await sql<AddressedHome & { cursor: unknown }>`
      select homes.id, u.label as "unitLabel", read, acknowledged, reachable,
        json_build_array(u.floor, u.label) as cursor,
        (select coalesce(json_agg(json_build_object('name', person.name, 'phone', person.phone) order by person.name), '[]')
          from memberships m join users person on person.id = m."userId"
          where m."tenancyId" = homes.id and m.status = 'active') as people
      from ${await homesOf(call)} join units u on u.id = homes."unitId"
      where ${filters[filter]} and ${isLater}
      order by u.floor, u."sortLabel" limit ${limit + 1}`.execute(call.db);
    return toPage(rows, limit);
  }),
];
