import { type RawBuilder, sql } from 'kysely';
import { type Compiled, compile, fillSlots, slot } from './prepared';

/** A change made from any number of rows at once, of which the transaction needs no result. */
export interface Deferred<Row> {
  name: string;
  build: (records: RawBuilder<unknown>, now: RawBuilder<Date>) => RawBuilder<unknown>;
  /** Carries the type only. */
  signature?: (row: Row) => void;
}

let declared = 0;

/** `build` selects from `records`, naming their columns. It runs once, not for each transaction. */
export function deferred<Row>(build: Deferred<Row>['build']): Deferred<Row> {
  return { name: `change${declared++}`, build };
}

// Text that was cut short may end in half a character, which PostgreSQL's JSON refuses.
function wellFormed(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.toWellFormed() : value;
}

function toJson(rows: unknown[]): string {
  const json = JSON.stringify(rows);
  return json.includes('\\ud') ? JSON.stringify(rows, wellFormed) : json;
}

/** Rows as one parameter, so that the statement is the same for any number of them. */
export function recordsOf(rows: object[]): RawBuilder<unknown> {
  return sql`jsonb_to_recordset(${toJson(rows)}::jsonb)`;
}

const statements = new Map<string, Compiled>();

function statementFor(changes: Deferred<never>[]): Compiled {
  const shape = changes.map(({ name }) => name).join();
  let statement = statements.get(shape);
  if (!statement) {
    const parts = changes.map(({ name, build }) => {
      const records = sql`jsonb_to_recordset(${slot(name, 'jsonb')})`;
      return sql`${sql.raw(name)} as (${build(records, slot('now', 'timestamptz'))})`;
    });
    statement = compile(sql`${parts.length > 0 ? sql`with ${sql.join(parts)}` : sql``}
      select pg_notify(${slot('channel', 'text')}, unnest(${slot('payloads', 'text[]')}))`);
    statements.set(shape, statement);
  }
  return statement;
}

/** Gathers one transaction's deferred changes, so that they share a statement. */
export class Deferrals {
  readonly #waiting = new Map<Deferred<never>, unknown[]>();

  constructor(private readonly now: Date) {}

  /** Says how many rows now wait for this change. */
  add<Row>(change: Deferred<Row>, rows: Row[]): number {
    const waiting = (this.#waiting.get(change) ?? []).concat(rows);
    this.#waiting.set(change, waiting);
    return waiting.length;
  }

  /** The statement that makes every waiting change and sends these `NOTIFY` payloads, if there are any. */
  take(channel?: string, payloads: string[] = []): Compiled | undefined {
    if (this.#waiting.size + payloads.length === 0) return undefined;
    const statement = statementFor([...this.#waiting.keys()]);
    const values: Record<string, unknown> = { now: this.now.toISOString(), channel, payloads };
    for (const [{ name }, rows] of this.#waiting) values[name] = toJson(rows);
    this.#waiting.clear();
    return { sql: statement.sql, parameters: fillSlots(statement.parameters, (name) => values[name]) };
  }
}
