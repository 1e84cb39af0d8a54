import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createDatabase } from './databases';
import { freePort } from './ports';

export type ServeSettings = Record<
  'DATABASE_URL' | 'PORT' | 'PUBLIC_URL' | 'SECRET' | 'SMTP_URL' | 'MAIL_FROM',
  string
>;

/** What `resident serve` requires, with an empty database. Nothing listens at `SMTP_URL` yet. */
export async function serveSettings(clusterUrl = process.env.TEST_CLUSTER_URL ?? ''): Promise<ServeSettings> {
  const port = await freePort();
  return {
    DATABASE_URL: await createDatabase(clusterUrl, randomUUID()),
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET: randomUUID(),
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    MAIL_FROM: 'Resident <office@example.com>',
  };
}

export async function rowsOf(
  { DATABASE_URL }: { DATABASE_URL: string },
  text: string,
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return (await client.query<pg.QueryResultRow>(text).finally(() => client.end())).rows;
}
