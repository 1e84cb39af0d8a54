import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { freshDatabase } from '../../testing/databases';
import { queryOnce } from './database';
import { transact, type Transaction } from './transaction';

const { database } = await freshDatabase(pino({ level: 'silent' }));
const { pool } = database;
afterAll(database.close);
await queryOnce(pool, 'create table marks (n int primary key)');
beforeEach(() => queryOnce(pool, 'delete from marks'));

const marks = async () => (await queryOnce(pool, 'select n from marks order by n')).rows.map(({ n }) => n);
const markOne = ({ db }: Transaction) => sql`insert into marks values (1)`.execute(db);
const closingWith = (n: number) => () => ({ sql: 'insert into marks values ($1)', parameters: [n] });

test('a last statement that fails takes the rest with it, though the commit was on its way', async () => {
  await expect(transact(pool, markOne, closingWith(1))).rejects.toThrow('duplicate key');
  expect(await marks()).toEqual([]);
  await transact(pool, markOne, closingWith(2));
  expect(await marks()).toEqual([1, 2]);
});

test('a failure that was swallowed does not pass for a commit', async () => {
  const markTwice = async (transaction: Transaction) => {
    await markOne(transaction);
    await markOne(transaction).catch(() => undefined);
  };
  await expect(transact(pool, markTwice, () => undefined)).rejects.toThrow('had failed');
  await expect(transact(pool, markTwice, closingWith(2))).rejects.toThrow('aborted');
  expect(await marks()).toEqual([]);
});

test('a query that comes too late is refused, since its connection now serves someone else', async () => {
  const kept = await transact(pool, (transaction) => Promise.resolve(transaction), closingWith(2));
  await expect(markOne(kept)).rejects.toThrow('is over');
  await expect(kept.query('select 1')).rejects.toThrow('is over');
  expect(await marks()).toEqual([2]);
});
