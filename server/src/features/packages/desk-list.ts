import type { QueryOf } from '@resident/domain/core/endpoint';
import type { Page } from '@resident/domain/core/page';
import type { DeskParcel, packagesApi, Parcel } from '@resident/domain/features/packages/contract';
import { staleSince } from '@resident/domain/features/packages/rules';
import { tidyTracking } from '@resident/domain/features/packages/tracking';
import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Ask, Scope } from '../../core/access/statement';
import {
  alphabetical,
  askInOrder,
  byHome,
  chronological,
  hasWords,
  numeric,
  onDays,
  type Order,
} from '../../core/database/listing';
import { toPage, windowOf } from '../../core/database/paging';
import { filtered, parcelList } from './lists';
import { deskParcels, namesIn, parcelsWithIds } from './rows';

type Asked = QueryOf<typeof packagesApi.list>;

const arrival = [chronological(sql`p."arrivedAt"`), numeric(sql`p.sequence`)];
const orders: Record<Asked['sort'], Order> = {
  newest: { by: [numeric(sql`p.position`)], descending: true },
  oldest: { by: arrival },
  unit: { by: [byHome(sql`p."tenancyId"`), ...arrival] },
  carrier: { by: [alphabetical(sql`p.carrier`), ...arrival] },
};

/** A whole number is found in all history, and a part of one among the latest packages. */
function tracked(typed: string): RawBuilder<unknown> {
  const tidied = tidyTracking(typed);
  return sql`select id from packages where "trackingRef" = ${tidied}
    union all select id from (
      select id, "trackingRef" from packages where "buildingId" = actor."buildingId" and length(${tidied}) >= 4
      order by position desc limit 2000) latest
    where strpos("trackingRef", ${tidied}) > 0`;
}

/** Finds the households first, so that a search never walks the building's whole history. */
function matching(typed: string): RawBuilder<unknown> {
  return sql`${tracked(typed)}
    union all select id from packages where "tenancyId" = any(array(
      select t.id from units u join tenancies t on t."unitId" = u.id
      where u."buildingId" = actor."buildingId" and (
        upper(replace(u.label, ' ', '')) = ${tidyTracking(typed)}
        or ${hasWords(typed, sql`array_to_string(${namesIn(sql`t.id`)}, ' ')`)})))`;
}

/** Only staff can search and sort. */
export async function parcelPage(ask: Ask, now: Date, asked: Asked): Promise<Page<Parcel>> {
  const { status, sort, search, from, until, limit } = asked;
  if (sort === 'newest' && !search && !from && !until) {
    return toPage(await ask(parcelList(status), { ...windowOf(asked), staleSince: staleSince(now) }), limit);
  }
  const stale = sql.val(staleSince(now));
  return askInOrder(
    ask,
    (eb) =>
      deskParcels(eb, stale, search ? parcelsWithIds(matching(search)) : undefined)
        .where(filtered(status, stale))
        .where(onDays(sql`p."arrivedAt"`, asked)),
    orders[sort],
    asked,
  );
}

export function findParcels(eb: Scope, typed: string, now: Date, most: number): RawBuilder<DeskParcel[]> {
  return jsonArrayFrom(
    deskParcels(eb, sql.val(staleSince(now)), parcelsWithIds(tracked(typed)))
      .orderBy('p.position', 'desc')
      .limit(sql.lit(most)),
  );
}
