import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { type Database, DatabaseUnavailable, queryOnce } from '../core/database/database';
import { lockFolder } from '../core/database/folder-lock';
import { openPostgres } from '../core/database/postgres';
import { OperatorError } from '../core/operator-error';

export async function connectPostgres(url: string, log: Logger): Promise<Database> {
  const database = openPostgres(url, log);
  try {
    await queryOnce(database.patientPool, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseUnavailable)) throw error;
    // A name with several addresses fails with a code and no message.
    const { message, code = 'no answer' } = error.cause as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot reach the database in DATABASE_URL: ${message || code}.`);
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
