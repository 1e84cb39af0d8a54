import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import prepareDatabase from '@resident/server/testing/setup-embedded';

/** The run serves its own copy of the built app, so that a rebuild meanwhile cannot disturb it. */
export default async function setup(): Promise<() => Promise<void>> {
  const webRoot = await mkdtemp(join(tmpdir(), 'resident-web-'));
  await cp(join(import.meta.dirname, '../../dist/web'), webRoot, { recursive: true });
  process.env.TEST_WEB_ROOT = webRoot;
  const removeDatabase = await prepareDatabase();
  return async () => {
    await removeDatabase();
    await rm(webRoot, { recursive: true });
  };
}
