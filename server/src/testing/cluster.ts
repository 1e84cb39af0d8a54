import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { OperatorError } from '../core/operator-error';
import { freePort } from './ports';

export interface Cluster {
  url: string;
  folder: string;
  /** Ends it with no checkpoint, and starts it again. */
  crash: () => Promise<void>;
  stop: () => void;
}

/** The folder of the newest PostgreSQL's programs. */
export function postgresPrograms(): string {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).sort((a, b) => Number(b) - Number(a)) : [];
  const folder = [
    ...versions.map((version) => join(debian, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder)
    throw new OperatorError('This needs PostgreSQL 15 or later. On Debian: apt-get install postgresql');
  return folder;
}

/** A throwaway PostgreSQL on loopback. `settings` are `name=value` pairs. */
export async function startCluster(settings: string[] = []): Promise<Cluster> {
  const bin = postgresPrograms();
  const folder = mkdtempSync(join(tmpdir(), 'resident-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (nobody) chownSync(folder, nobody.uid, nobody.gid);
  const run = (program: string, ...args: string[]): void => {
    execFileSync(join(bin, program), ['-D', folder, ...args], { ...nobody, cwd: folder, stdio: 'pipe' });
  };

  const port = await freePort();
  const options = [`port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories=', ...settings];
  run('initdb', '--username=resident', '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync');
  run(
    'pg_ctl',
    'start',
    '--wait',
    '-l',
    join(folder, 'server.log'),
    '-o',
    options.map((option) => `-c ${option}`).join(' '),
  );
  return {
    url: `postgres://resident@127.0.0.1:${port}/postgres`,
    folder,
    async crash() {
      const restart = [
        'restart',
        '-D',
        folder,
        '--wait',
        '--mode=immediate',
        '-l',
        join(folder, 'server.log'),
      ];
      await promisify(execFile)(join(bin, 'pg_ctl'), restart, { ...nobody, cwd: folder });
    },
    stop() {
      run('pg_ctl', 'stop', '--wait', '--mode=immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
