import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../operator-error';

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/**
 * Holds `folder` until this process exits: two processes on one embedded database lose data silently.
 * Each writes its claim before it looks for others, so two that start together cannot both win.
 */
export function lockFolder(folder: string): void {
  const claims = join(folder, 'lock');
  const release = (pid: number): void => {
    rmSync(join(claims, String(pid)), { force: true });
  };
  mkdirSync(claims, { recursive: true, mode: 0o700 });
  writeFileSync(join(claims, String(process.pid)), '');
  process.once('exit', () => {
    release(process.pid);
  });

  for (const pid of readdirSync(claims).map(Number)) {
    if (pid === process.pid || !Number.isInteger(pid)) continue;
    if (isRunning(pid)) {
      throw new OperatorError(
        `${folder} is in use by process ${pid}. Stop it, or set DATA_DIR to another folder.`,
      );
    }
    release(pid);
  }
}
