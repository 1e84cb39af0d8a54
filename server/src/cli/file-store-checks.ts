import { randomUUID } from 'node:crypto';
import type { ServeSettings } from '../core/config';
import { type Database, kyselyOn } from '../core/database/database';
import type { FileStore } from '../core/files/store';
import { OperatorError } from '../core/operator-error';
import { isInstalled } from './installation';

/** Writes, reads and removes a file. `meanwhile` runs while it is there. */
export async function tryFileStore(
  store: FileStore,
  meanwhile?: (name: string) => Promise<void>,
): Promise<void> {
  // No upload's name starts like this, so a run as root leaves no folder that the server needs and cannot write.
  const name = `trial-${randomUUID()}`;
  await store.put(name, Buffer.from(name));
  try {
    if ((await store.get(name)).toString() !== name) throw new Error('A file came back changed.');
    await meanwhile?.(name);
  } finally {
    await store.remove(name);
  }
}

function succeeds(attempt: Promise<unknown>): Promise<boolean> {
  return attempt.then(
    () => true,
    () => false,
  );
}

/** On the wrong folder or bucket, a process would split the uploads in two, and seem to erase what it cannot reach. */
export async function refuseOtherStore(
  database: Database,
  store: FileStore,
  { ALLOW_MISSING_FILES, S3_URL, DATA_DIR }: ServeSettings,
): Promise<void> {
  const db = kyselyOn(database.patientPool);
  if (ALLOW_MISSING_FILES || !(await isInstalled(db))) return;
  // More than one, since a backup may lack a file that was deleted while it was made.
  const newest = await db.selectFrom('files').select('key').orderBy('createdAt', 'desc').limit(10).execute();
  if (newest.length === 0 || (await succeeds(Promise.any(newest.map(({ key }) => store.get(key)))))) return;
  // An outage of the store is no reason to keep everything else down.
  if (!(await succeeds(tryFileStore(store)))) return;
  throw new OperatorError(
    `The portfolio's uploads are not in ${S3_URL ?? DATA_DIR}. Point ${S3_URL ? 'S3_URL' : 'DATA_DIR'} at them, or copy them there. If they are lost for good, set ALLOW_MISSING_FILES=yes.`,
  );
}
