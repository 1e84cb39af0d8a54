import type { Plugin } from 'vite';
import { iconPng } from '../brand/icon.mjs';

/** Adds the icons that index.html and the web manifest name. */
export function icons(): Plugin {
  return {
    name: 'icons',
    async generateBundle() {
      this.emitFile({ type: 'asset', fileName: 'favicon.png', source: await iconPng(64, 0.22) });
      for (const size of [180, 192, 512])
        this.emitFile({ type: 'asset', fileName: `icon-${size}.png`, source: await iconPng(size) });
    },
  };
}
