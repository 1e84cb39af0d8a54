import sharp from 'sharp';
import settings from '../app.json' with { type: 'json' };
import { palettes } from '../src/ui/palettes';
import { iconPng, mark } from './icon.mjs';

const notice = 'Written by `npm run brand -w app` from app.json.';
const assets = 'ios/Resident/Images.xcassets';
const resources = 'android/app/src/main/res';
const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const xcconfig = `// ${notice}
RESIDENT_NAME = ${settings.displayName}
RESIDENT_HOST = ${new URL(settings.serverUrl).hostname}
PRODUCT_BUNDLE_IDENTIFIER = ${settings.bundleId}
DEVELOPMENT_TEAM = ${settings.appleTeamId}
MARKETING_VERSION = ${settings.version}
CURRENT_PROJECT_VERSION = ${settings.build}
`;

// The server's mail and pages take the name from the text catalogues too.
const quote = settings.displayName.includes("'") ? '"' : "'";
const appName = `// ${notice}
export const appName = ${quote}${settings.displayName}${quote};
`;

function colourSet(light: string, dark: string): string {
  const colour = (hex: string): object => {
    const [red, green, blue] = [1, 3, 5].map((at) => `0x${hex.slice(at, at + 2)}`);
    return {
      idiom: 'universal',
      color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
    };
  };
  const colors = [
    colour(light),
    { ...colour(dark), appearances: [{ appearance: 'luminosity', value: 'dark' }] },
  ];
  return `${JSON.stringify({ colors, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

function androidColours({ accent, background }: (typeof palettes)['light']): string {
  return `<!-- ${notice} -->
<resources>
    <color name="accent">${accent}</color>
    <color name="ground">${background}</color>
    <color name="icon_ground">${settings.accent.light}</color>
</resources>
`;
}

/** The status bar draws only an icon's outline, and wants no margin around it. */
async function statusIcon(size: number): Promise<Buffer> {
  const trimmed = sharp(await mark(512).png().toBuffer()).trim();
  return trimmed.resize(size, size, { fit: 'contain', background: '#0000' }).png().toBuffer();
}

/** What the native projects and the catalogues cannot read from app.json themselves, by path. */
export async function nativeFiles(): Promise<Map<string, string | Buffer>> {
  const { light, dark } = palettes;
  const files = new Map<string, string | Buffer>([
    ['ios/Resident/Brand.xcconfig', xcconfig],
    ['../domain/src/core/app-name.ts', appName],
    [`${assets}/AppIcon.appiconset/icon.png`, await iconPng(1024)],
    [`${assets}/LaunchIcon.imageset/icon.png`, await iconPng(360, 0.22)],
    [`${assets}/AccentColor.colorset/Contents.json`, colourSet(light.accent, dark.accent)],
    [`${assets}/Ground.colorset/Contents.json`, colourSet(light.background, dark.background)],
    [`${resources}/values/colors.xml`, androidColours(light)],
    [`${resources}/values-night/colors.xml`, androidColours(dark)],
  ]);
  for (const [density, scale] of Object.entries(densities)) {
    files.set(`${resources}/mipmap-${density}/ic_launcher.png`, await iconPng(48 * scale, 0.22));
    // A launcher shows the middle two thirds of this layer.
    const layer = await mark(108 * scale, 2 / 3)
      .png()
      .toBuffer();
    files.set(`${resources}/mipmap-${density}/ic_launcher_foreground.png`, layer);
    files.set(`${resources}/drawable-${density}/ic_notification.png`, await statusIcon(24 * scale));
  }
  return files;
}
