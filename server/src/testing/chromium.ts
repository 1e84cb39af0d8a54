import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const programs = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's browser, so that the tests download none. */
export function findChromium(): string {
  const { CHROMIUM, PATH = '' } = process.env;
  const candidates = CHROMIUM
    ? [CHROMIUM]
    : PATH.split(delimiter).flatMap((folder) => programs.map((program) => join(folder, program)));
  const found = candidates.find((path) => existsSync(path));
  if (found) return found;
  throw new Error('Chromium was not found. Install it (apt install chromium), or set CHROMIUM to its path.');
}
