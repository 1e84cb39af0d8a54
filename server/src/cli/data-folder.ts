import { accessSync, constants, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { diskStore, type FileStore } from '../core/files/store';
import { OperatorError } from '../core/operator-error';

export function filesIn(dataDir: string): string {
  return join(dataDir, 'files');
}

/** Finds out now, rather than at someone's first upload, whether DATA_DIR can be written. */
export function openFileStore(dataDir: string): FileStore {
  const folder = filesIn(dataDir);
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot write to ${dataDir} (${code}). Set DATA_DIR to another folder.`);
  }
  return diskStore(folder);
}
