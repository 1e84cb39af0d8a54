import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import type { World } from './world';

/** A digest of each table, the job queue, stored files and sent mail. Attempt counters are left out. */
export async function everythingStored({ db, filesFolder, outbox }: World): Promise<Record<string, unknown>> {
  const { rows: tables } = await sql<{ name: string }>`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname = 'public' and tablename <> 'attempts'`.execute(db);
  // A row that is written gets a new place in its table, which is far cheaper to digest than its contents.
  const digests = [...tables.map(({ name }) => name), 'pgboss.job'].map(
    (name) => sql`
      select ${sql.lit(name)} as name, count(*) || ' ' || sum(hashtid(ctid)) as digest
      from ${sql.table(name)}`,
  );
  const { rows } = await sql<{ name: string; digest: string | null }>`
    ${sql.join(digests, sql` union all `)}`.execute(db);
  return {
    ...Object.fromEntries(rows.map(({ name, digest }) => [name, digest])),
    files: (await readdir(filesFolder, { recursive: true })).length,
    sent: outbox.mail.length + outbox.push.length,
  };
}

/** The tables in which any row holds the text, in alphabetical order. */
export async function tablesHolding({ db }: World, text: string): Promise<string[]> {
  const tables = sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = 'public' order by 1`;
  const holding = [];
  for (const { name } of (await tables.execute(db)).rows) {
    const hits = await sql`select from ${sql.table(name)} t where strpos(t::text, ${text}) > 0`.execute(db);
    if (hits.rows.length > 0) holding.push(name);
  }
  return holding;
}
