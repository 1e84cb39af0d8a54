import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import settings from '../app.json';
import { problemsOf } from '../brand/check.mts';
import { nativeFiles } from '../brand/native-files.mts';
import { app, read } from './project';

/** Another processor may round a pixel differently. */
async function greatestDifference(...pictures) {
  const [one, other] = await Promise.all(
    pictures.map((picture) => sharp(picture).flatten().raw().toBuffer()),
  );
  return one.length === other.length
    ? one.reduce((most, level, at) => Math.max(most, Math.abs(level - other[at])), 0)
    : 255;
}

test('the native projects are in line with app.json: run `npm run brand -w app` after changing it', async () => {
  expect(problemsOf(settings)).toEqual([]);
  for (const [path, content] of await nativeFiles()) {
    if (typeof content === 'string') expect(read(path)).toBe(content);
    else expect(await greatestDifference(content, readFileSync(join(app, path))), path).toBeLessThan(16);
  }
});

test("the App Store's icon has no alpha channel", async () => {
  const icon = sharp(join(app, 'ios/Resident/Images.xcassets/AppIcon.appiconset/icon.png'));
  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test.each([
  [{ bundleId: 'Acme Homes' }, /^bundleId/],
  [{ serverUrl: 'http://residents.example.com' }, /^serverUrl/],
  [{ serverUrl: 'https://residents.example.com/' }, /^serverUrl/],
  [{ accent: { ...settings.accent, light: '#FFD400' } }, /^accent.light is too close/],
])('app.json with %j is refused', (change, problem) => {
  expect(problemsOf({ ...settings, ...change })[0]).toMatch(problem);
});
