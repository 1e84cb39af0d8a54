import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Db } from './database';

/** A timestamp as the API writes it. JSON built in the database would otherwise use another form. */
export function iso<Moment extends Date | null>(
  moment: Expression<Moment>,
): RawBuilder<Moment extends null ? null : string> {
  return sql`to_char(${moment} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Like `in (…)`, but one prepared statement for lists of every length, the empty one too. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}

/** Splits rows so that one insert stays under PostgreSQL's limit on parameters. */
export function inBatches<Row>(rows: readonly Row[], size = 500): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
    rows.slice(index * size, (index + 1) * size),
  );
}

/** Waits for any other transaction that has taken this name, then keeps it until this one is over. */
export async function lockName(db: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(db);
}
