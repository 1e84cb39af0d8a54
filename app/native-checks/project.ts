import { execFile, execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const app = join(import.meta.dirname, '..');
export const packages = join(app, '../node_modules');
const cli = join(packages, 'react-native/cli.js');
// As in an operator's shell, where Babel is not set up for tests.
const options = { cwd: app, env: { ...process.env, NODE_ENV: undefined }, maxBuffer: 2 ** 26 };

export function read(path) {
  return readFileSync(join(app, path), 'utf8');
}

export function filesIn(folder, pattern) {
  return readdirSync(join(app, folder), { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => join(folder, path));
}

export function reactNative(...args) {
  return promisify(execFile)(process.execPath, [cli, ...args], options);
}

/** What autolinking finds, by package name. */
export function linkedLibraries() {
  return JSON.parse(execFileSync(process.execPath, [cli, 'config'], options)).dependencies;
}

/** All the code that a phone runs. */
export function phoneCode() {
  return filesIn('src', /(?<!\.web|\.test)\.tsx?$/)
    .map(read)
    .join('\n');
}
