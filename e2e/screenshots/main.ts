// Makes the manual's pictures from a fresh demo: all of them, or those named as arguments.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '@resident/server/testing/chromium';
import { built, cleanUpCommands, resident } from '@resident/server/testing/command';
import sharp from 'sharp';
import { cameraAt } from './camera';
import { pictures } from './pictures';

const folder = join(import.meta.dirname, '../../docs/pictures');
const gap = 24;
const ground = '#D9DDD8';

async function saveSideBySide(shots: Buffer[], name: string): Promise<void> {
  const layers = [];
  let [left, tallest] = [gap, 0];
  for (const input of shots) {
    const { width, height } = await sharp(input).metadata();
    layers.push({ input, left, top: gap });
    left += width + gap;
    tallest = Math.max(tallest, height);
  }
  const { size } = await sharp({
    create: { width: left, height: tallest + 2 * gap, channels: 3, background: ground },
  })
    .composite(layers)
    .webp({ quality: 70, effort: 6 })
    .toFile(join(folder, `${name}.webp`));
  console.log(`docs/pictures/${name}.webp, ${Math.round(size / 1000)} KB`);
}

const asked = process.argv.slice(2);
const wanted = (asked.length > 0 ? asked : Object.keys(pictures)).map((name) => {
  const shots = pictures[name];
  if (!shots)
    throw new Error(`There is no picture "${name}". Choose from ${Object.keys(pictures).join(', ')}.`);
  return { name, shots };
});

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const take = cameraAt(browser, await resident(['demo'], {}, built).ready());
  for (const { name, shots } of wanted) {
    const taken = [];
    for (const shot of shots) taken.push(await take(shot));
    await saveSideBySide(taken, name);
  }
} finally {
  await browser.close();
  await cleanUpCommands();
}
