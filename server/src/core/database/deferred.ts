import { type RawBuilder, sql } from 'kysely';
import type { Db } from './database';

/** A change made from any number of rows at once, of which the transaction needs no result. */
export type Deferred<Row> = (rows: Row[], now: Date) => RawBuilder<unknown>;

// Text that was cut short may end in half a character, which PostgreSQL's JSON refuses.
function wellFormed(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.toWellFormed() : value;
}

/** Rows as one parameter, so that the statement is the same for any number of them. */
export function recordsOf(rows: object[]): RawBuilder<unknown> {
  return sql`jsonb_to_recordset(${JSON.stringify(rows, wellFormed)}::jsonb)`;
}

/** Keeps a statement well inside the time limit, however much one transaction defers. */
const mostWaiting = 1000;

/** Gathers one transaction's deferred changes, so that they share a statement. */
export class Deferrals {
  readonly #waiting = new Map<Deferred<never>, unknown[]>();

  constructor(
    private readonly db: Db,
    private readonly now: Date,
  ) {}

  async add<Row>(change: Deferred<Row>, rows: Row[]): Promise<void> {
    const waiting = (this.#waiting.get(change) ?? []).concat(rows);
    this.#waiting.set(change, waiting);
    if (waiting.length >= mostWaiting) await this.flush();
  }

  /** Makes every waiting change. `select` rides in the same statement. */
  async flush(select?: RawBuilder<unknown>): Promise<void> {
    const changes = Array.from(
      this.#waiting,
      ([change, rows], index) => sql`${sql.raw(`change${index}`)} as (${change(rows as never[], this.now)})`,
    );
    this.#waiting.clear();
    if (changes.length > 0) await sql`with ${sql.join(changes)} ${select ?? sql`select`}`.execute(this.db);
    else await select?.execute(this.db);
  }
}
