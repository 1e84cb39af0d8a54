import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Plugin, transformWithOxc } from 'vite';

export const pushWorkerFile = 'push-worker.js';

/** Emits the service worker's push handlers as the plain script that `importScripts` needs. */
export function pushWorker(): Plugin {
  return {
    name: 'push-worker',
    async generateBundle() {
      const path = join(import.meta.dirname, 'worker/push.ts');
      const { code } = await transformWithOxc(await readFile(path, 'utf8'), path);
      this.emitFile({ type: 'asset', fileName: pushWorkerFile, source: code.replace('export {};', '') });
    },
  };
}
