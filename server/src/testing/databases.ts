import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../core/database/database';
import { openEmbedded } from '../core/database/embedded';
import { openPostgres } from '../core/database/postgres';

export const templateName = 'resident_template';

function databaseUrl(clusterUrl: string, name: string): string {
  const url = new URL(clusterUrl);
  url.pathname = name;
  return url.href;
}

export async function createDatabase(
  clusterUrl: string,
  name: string,
  template = 'template0',
): Promise<string> {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database "${name}" template "${template}"`).finally(() => client.end());
  return databaseUrl(clusterUrl, name);
}

/** A migrated, empty database of the kind that the suite's set-up prepared. `url` is absent when embedded. */
export async function freshDatabase(log: Logger): Promise<{ database: Database; url?: string }> {
  const { TEST_CLUSTER_URL, TEST_SNAPSHOT = '' } = process.env;
  if (!TEST_CLUSTER_URL)
    return { database: await openEmbedded({ loadDataDir: new Blob([await readFile(TEST_SNAPSHOT)]) }) };
  const url = await createDatabase(TEST_CLUSTER_URL, randomUUID(), templateName);
  return { database: openPostgres(url, log), url };
}
