// Redraws the launcher icons in ios/ and android/. Run `npm run icons -w app` after changing the icon.
import { writeFile } from 'node:fs/promises';
import { iconPng } from './icon.mjs';

await writeFile('ios/Resident/Images.xcassets/AppIcon.appiconset/icon.png', await iconPng(1024));
for (const [density, size] of Object.entries({ mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 })) {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  await writeFile(`${folder}/ic_launcher.png`, await iconPng(size, 22));
  await writeFile(`${folder}/ic_launcher_round.png`, await iconPng(size, 50));
}
