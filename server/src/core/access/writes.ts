import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Db } from '../database/database';

/** What an idempotency key was used for. */
export interface Spent {
  fingerprint: string;
  /** Null once it has been erased. */
  answer: unknown;
}

/** Null if the account was deleted while the write waited. */
export type Turn = { spent: Spent | null } | null;

/**
 * In a write's first statement, before any other lock: waits for a deletion of the actor's account and for a twin
 * with the same key, and then keeps both waiting.
 */
export function takeTurn(key: Expression<string>): RawBuilder<Turn> {
  return sql`begin_write(actor."userId", ${key})`;
}

/** Waits for the person's running writes, and keeps new ones waiting until this transaction is over. */
export async function holdWrites(db: Db, userId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(writer_lock(${userId}))`.execute(db);
}
