import sharp from 'sharp';
import type { Plugin } from 'vite';

const green = '#0F5F4C';

/** An apartment house with one lit window. It keeps to the middle, which every launcher's mask spares. */
function drawIcon(cornerRadius: number): string {
  const windows = [0, 1, 2, 3].map((index) => {
    const [x, y] = [38.5 + (index % 2) * 14, 31 + Math.floor(index / 2) * 13];
    return `<rect x="${x}" y="${y}" width="9" height="8" rx="1.5" fill="${index === 1 ? '#E39B2D' : green}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${cornerRadius}" fill="${green}"/>
  <path d="M31 77V28a5 5 0 0 1 5-5h28a5 5 0 0 1 5 5v49H56V65a6 6 0 0 0-12 0v12z" fill="#F6F5F1"/>
  ${windows.join('')}
</svg>`;
}

export function iconPng(size: number, cornerRadius = 0): Promise<Buffer> {
  const picture = sharp(Buffer.from(drawIcon(cornerRadius))).resize(size, size);
  // The App Store refuses an icon with an alpha channel.
  return (cornerRadius ? picture : picture.removeAlpha()).png().toBuffer();
}

/** Adds the icons that index.html and the web manifest name. */
export function icons(): Plugin {
  return {
    name: 'icons',
    async generateBundle() {
      this.emitFile({ type: 'asset', fileName: 'icon.svg', source: drawIcon(22) });
      for (const size of [180, 192, 512])
        this.emitFile({ type: 'asset', fileName: `icon-${size}.png`, source: await iconPng(size) });
    },
  };
}
