import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Unavailable } from '../unavailable';

/** Private bytes by name. Names are ours, never a user's. */
export interface FileStore {
  put: (name: string, bytes: Buffer) => Promise<void>;
  get: (name: string) => Promise<Buffer>;
  /** Succeeds when there is nothing of that name. */
  remove: (name: string) => Promise<void>;
}

export function storeFailed(cause: unknown): never {
  throw new Unavailable('The file store failed', { cause });
}

export function diskStore(folder: string): FileStore {
  const pathOf = (name: string): string => join(folder, name.slice(0, 2), name);
  return {
    put: (name, bytes) =>
      mkdir(dirname(pathOf(name)), { recursive: true, mode: 0o700 })
        .then(() => writeFile(pathOf(name), bytes, { mode: 0o600, flush: true }))
        .catch(storeFailed),
    get: (name) => readFile(pathOf(name)).catch(storeFailed),
    remove: (name) => rm(pathOf(name), { force: true }).catch(storeFailed),
  };
}
