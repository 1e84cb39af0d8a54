import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from '../core/database/embedded';
import { migrate } from '../core/database/migrate';

/** Migrates once, and saves a snapshot from which each test file starts its own database. */
export default async function setup(): Promise<() => Promise<void>> {
  const folder = await mkdtemp(join(tmpdir(), 'resident-snapshot-'));
  const database = await openEmbedded({});
  await migrate(database);
  const snapshot = await database.lite.dumpDataDir('none');
  process.env.TEST_SNAPSHOT = join(folder, 'snapshot.tar');
  await writeFile(process.env.TEST_SNAPSHOT, Buffer.from(await snapshot.arrayBuffer()));
  await database.close();
  return () => rm(folder, { recursive: true });
}
