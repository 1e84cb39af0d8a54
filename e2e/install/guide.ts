import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const guide = readFileSync(join(import.meta.dirname, '../../docs/deploying.md'), 'utf8');

/** The shell lines that the deployment guide gives next after these words. */
export function linesAfter(words: string): string {
  const [, lines] = /```sh\n(.+?)```/s.exec(guide.slice(guide.indexOf(words))) ?? [];
  if (!lines) throw new Error(`The guide has no lines after "${words}"`);
  return lines;
}
