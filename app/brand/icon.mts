import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import settings from '../app.json' with { type: 'json' };

const source = fileURLToPath(new URL(`../${settings.icon}`, import.meta.url));
const clear = '#0000';

/** The operator's mark alone, on a clear square of which it takes the middle `share`. */
export function mark(size: number, share = 1): Sharp {
  const margin = Math.round((size * (1 - share)) / 2);
  return sharp(source, { density: 1200 })
    .resize(size - 2 * margin, size - 2 * margin, { fit: 'contain', background: clear })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: clear });
}

/** The mark on the accent colour. `rounding` is the corners' radius, as a share of the side. */
export async function iconPng(size: number, rounding = 0): Promise<Buffer> {
  const ground = `<svg width="${size}" height="${size}"><rect width="${size}" height="${size}" rx="${size * rounding}" fill="${settings.accent.light}"/></svg>`;
  const icon = sharp(Buffer.from(ground)).composite([{ input: await mark(size).png().toBuffer() }]);
  // The App Store refuses an icon with an alpha channel.
  return (rounding ? icon : icon.removeAlpha()).png().toBuffer();
}
