import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { type Database, DatabaseUnavailable, queryOnce } from '../core/database/database';
import { lockFolder } from '../core/database/folder-lock';
import { openPostgres } from '../core/database/postgres';
import { OperatorError } from '../core/operator-error';
import { reasonOf } from '../core/reason';

const oldestPostgres = 15;

async function refuseUnfit({ patientPool }: Database): Promise<void> {
  const { rows } = await queryOnce(
    patientPool,
    `select current_setting('server_version_num')::int / 10000 as version, getdatabaseencoding() as encoding,
      has_database_privilege(current_database(), 'create') and has_schema_privilege('public', 'create') as "mayCreate"`,
  );
  const { version, encoding, mayCreate } = rows[0] as {
    version: number;
    encoding: string;
    mayCreate: boolean;
  };
  if (version < oldestPostgres)
    throw new OperatorError(
      `DATABASE_URL is PostgreSQL ${version}. Resident needs ${oldestPostgres} or later.`,
    );
  if (encoding !== 'UTF8')
    throw new OperatorError(
      `The database in DATABASE_URL is in ${encoding}. Create it with the encoding UTF8.`,
    );
  if (!mayCreate)
    throw new OperatorError(
      'The user in DATABASE_URL may not create tables. Make it the owner of its database.',
    );
}

export async function connectPostgres(url: string, log: Logger): Promise<Database> {
  const database = openPostgres(url, log);
  try {
    await refuseUnfit(database);
  } catch (error) {
    await database.close();
    if (!(error instanceof DatabaseUnavailable)) throw error;
    const reason = reasonOf(error.cause).replace(/^SASL.+password must be.+/, 'it asks for a password');
    throw new OperatorError(`Cannot reach the database in DATABASE_URL: ${reason}.`);
  }
  return database;
}

export async function openFolderDatabase(folder: string): Promise<Database> {
  lockFolder(folder);
  const { openEmbedded } = await import('../core/database/embedded');
  const dataDir = join(folder, 'database');
  if (!existsSync(dataDir)) {
    console.error(`Creating a database in ${folder}…`);
    // Made aside, so that a start cut short leaves no half-made database to trip the next one.
    const draft = `${dataDir}.new`;
    rmSync(draft, { recursive: true, force: true });
    await (await openEmbedded({ dataDir: draft })).close();
    renameSync(draft, dataDir);
  }
  return openEmbedded({ dataDir });
}
