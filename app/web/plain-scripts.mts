import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Plugin, transformWithOxc } from 'vite';

export const pushWorkerFile = 'push-worker.js';
const warmUpFile = 'warm-up.js';

const sources = { [pushWorkerFile]: 'worker/push.ts', [warmUpFile]: 'warm-up.ts' };

/** Emits the scripts that run outside the bundle: the service worker's push handlers, and the page's warm-up. */
export function plainScripts(): Plugin {
  return {
    name: 'plain-scripts',
    apply: 'build',
    transformIndexHtml: () => [
      { tag: 'script', attrs: { async: true, src: `/${warmUpFile}` }, injectTo: 'head' },
    ],
    async generateBundle() {
      for (const [fileName, source] of Object.entries(sources)) {
        const path = join(import.meta.dirname, source);
        const { code } = await transformWithOxc(await readFile(path, 'utf8'), path);
        this.emitFile({ type: 'asset', fileName, source: code.replace('export {};', '') });
      }
    },
  };
}
