import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';
import { OperatorError } from '../core/operator-error';

function onPath(program: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, program))
    .find((path) => existsSync(path));
}

/** A program that the machine must have, by its Debian package. */
export function debianProgram(debianPackage: string, program: string): string {
  const path = onPath(program);
  if (!path) throw new OperatorError(`This needs ${program}. On Debian: apt-get install ${debianPackage}`);
  return path;
}

/** A program from conda-forge, installed into the user's cache when it is first needed. */
export function condaProgram(condaPackage: string, program: string): string {
  const prefix = join(homedir(), '.cache', 'resident', condaPackage.replace('=', '-'));
  const path = join(prefix, 'bin', program);
  if (existsSync(path)) return path;
  const micromamba = onPath('micromamba');
  if (!micromamba)
    throw new OperatorError(`This needs micromamba, to install ${condaPackage} from conda-forge.`);
  execFileSync(micromamba, [
    'create',
    '--yes',
    '--quiet',
    '--prefix',
    prefix,
    '-c',
    'conda-forge',
    condaPackage,
  ]);
  return path;
}
