import type { DateRange } from '@resident/domain/core/list';
import type { Page, PageQuery } from '@resident/domain/core/page';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import * as z from 'zod';
import { type Ask, type Scope, statement } from '../access/statement';
import { readCursor, toPage } from './paging';

/** A way to sort a list. Its parts compare as text, one after another, and together tell every row apart. */
export interface Order {
  by: Expression<unknown>[];
  descending?: true;
}

/** A whole number as text that sorts as the number does. */
export function numeric(value: Expression<unknown>): RawBuilder<string> {
  return sql`lpad((${value} + 1000000000000::bigint)::text, 16, '0')`;
}

export function chronological(moment: Expression<unknown>): RawBuilder<string> {
  return sql`to_char(${moment} at time zone 'UTC', 'YYYYMMDDHH24MISSUS')`;
}

/** Nothing sorts last. */
export function alphabetical(text: Expression<unknown>): RawBuilder<string> {
  return sql`coalesce(left(folded(nullif(${text}, '')), 60), chr(1114111))`;
}

/** By floor, then label. No unit sorts last. */
export function byUnit(unitId: Expression<unknown>): RawBuilder<string> {
  return sql`coalesce((select ${numeric(sql`floor`)} || "sortLabel" from units where units.id = ${unitId}), 'z')`;
}

export function byHome(tenancyId: Expression<unknown>): RawBuilder<string> {
  return byUnit(sql`(select "unitId" from tenancies where tenancies.id = ${tenancyId})`);
}

function patternsOf(typed: string): RawBuilder<string[]> {
  return sql`array(
    select '%' || regexp_replace(word, '[%_\\\\]', '\\\\\\&', 'g') || '%'
    from unnest(string_to_array(folded(${typed}), ' ')) word where word <> '')`;
}

/** Whether each typed word is somewhere in these texts. With nothing typed, it is true. */
export function hasWords(typed: string | undefined, ...texts: Expression<unknown>[]): RawBuilder<SqlBool> {
  if (!typed) return sql`true`;
  return sql`folded(concat_ws(' ', ${sql.join(texts)})) like all (${patternsOf(typed)})`;
}

/**
 * In a statement: the ids of the building's units whose label holds a typed word. No other label can help a row
 * to match, so a search of many rows need not look those up.
 */
export function unitsMentioned(typed: string): RawBuilder<unknown> {
  return sql`select id from units where "buildingId" = actor."buildingId" and folded(label) like any (${patternsOf(typed)})`;
}

const timezone = sql`(select timezone from buildings where buildings.id = actor."buildingId")`;

/** In a statement: the date at a moment in the actor's building. */
export function localDate(moment: Expression<unknown>): RawBuilder<string> {
  return sql`(${moment} at time zone ${timezone})::date`;
}

/** In a statement: whether a moment falls on these days in the actor's building. */
export function onDays(
  moment: Expression<unknown>,
  { from, until }: Partial<Record<keyof DateRange, string | Expression<string>>>,
): RawBuilder<SqlBool> {
  const bounds = [
    from && sql`${moment} >= ${from}::date::timestamp at time zone ${timezone}`,
    until && sql`${moment} < (${until}::date + 1)::timestamp at time zone ${timezone}`,
  ];
  return sql`(${sql.join([sql`true`, ...bounds.filter(Boolean)], sql` and `)})`;
}

const sortKey = z.string().regex(/^[^\0\ud800-\udfff]*$/u);

/** One page of rows in any order. It sorts all that match, so a list's usual order wants an index instead. */
export function inOrder<Db, From extends keyof Db, Row>(
  rows: SelectQueryBuilder<Db, From, Row>,
  { by, descending }: Order,
  { cursor, limit }: PageQuery,
): SelectQueryBuilder<Db, From, Row & { cursor: string }> {
  const key = sql<string>`(concat_ws(chr(1), ${sql.join(by)}) collate "C")`;
  const after = readCursor(cursor, sortKey);
  const beyond =
    after === undefined ? sql<SqlBool>`true` : sql<SqlBool>`${key} ${descending ? sql`<` : sql`>`} ${after}`;
  return rows
    .where(beyond)
    .orderBy(sql`cursor`, descending ? 'desc' : 'asc')
    .limit(limit + 1)
    .select(key.as('cursor'))
    .$castTo<Row & { cursor: string }>();
}

/** The same for rows that scope themselves by the `actor`, in one round trip. */
export async function askInOrder<Db, From extends keyof Db, Row>(
  ask: Ask,
  rows: (eb: Scope) => SelectQueryBuilder<Db, From, Row>,
  order: Order,
  paging: PageQuery,
): Promise<Page<Row>> {
  const page = statement({}, (eb) =>
    jsonArrayFrom(inOrder(rows(eb), order, paging)).$castTo<{ cursor: string }[]>(),
  );
  return toPage(await ask(page, {}), paging.limit) as Page<Row>;
}
