import { type Connection, type Db, kyselyOn, type Pool } from './database';
import type { Compiled } from './prepared';

export interface Transaction {
  db: Db;
  /** Runs SQL that is compiled already. The first travels with `begin`, so it must change nothing. */
  query: Connection['query'];
}

const ignore = (): void => undefined;

/**
 * A transaction whose `begin` travels with its first statement, and whose `commit` with the one that `last`
 * gives. Kysely's own would spend a round trip on each.
 */
export async function transact<Result>(
  pool: Pool,
  run: (transaction: Transaction) => Promise<Result>,
  last: () => Compiled | undefined,
): Promise<Result> {
  const connection = await pool.connect();
  let isOver = false;
  const query: Connection['query'] = (text, values) =>
    isOver ? Promise.reject(new Error('The transaction is over')) : connection.query(text, values);
  const begun = connection.query('begin').then(() => ({ query, release: ignore }));
  begun.catch(ignore);

  try {
    const result = await run({ query, db: kyselyOn({ connect: () => begun }) });
    await begun;
    const closing = last();
    isOver = true;
    const [, { command }] = await Promise.all([
      closing && connection.query(closing.sql, closing.parameters),
      connection.query('commit'),
    ]);
    // After a statement has failed, PostgreSQL takes `commit` for `rollback` without an error.
    if (command !== 'COMMIT') throw new Error('A statement of the transaction had failed');
    return result;
  } catch (error) {
    isOver = true;
    // The pool drops a connection that could not roll back.
    await connection.query('rollback').catch(ignore);
    throw error;
  } finally {
    connection.release();
  }
}
