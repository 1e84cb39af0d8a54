import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from '@jest/globals';

const folder = mkdtempSync(join(tmpdir(), 'resident-camera-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** A file such as a picker leaves in the app's temporary folder. */
export function temporaryPhoto(name: string) {
  const path = join(folder, name);
  copyFileSync(join(__dirname, 'tap.jpg'), path);
  return path;
}
