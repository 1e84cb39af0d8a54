import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export const versions = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

/** What a release leaves behind, for every later one to be tested against. */
export function keptFor(version: string): { folder: string; openApi: string; dump: string } {
  const folder = join(import.meta.dirname, version);
  return { folder, openApi: join(folder, 'openapi.json'), dump: join(folder, 'database.dump') };
}
