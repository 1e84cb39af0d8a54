import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { packages, reactNative } from './project';

const hermesc = join(
  packages,
  'hermes-compiler/hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);
const browserOnly =
  /\.web\.[jt]sx?$|node_modules\/(react-dom|react-native-web|barcode-detector|zxing-wasm|workbox-[\w-]+|@firebase\/[\w-]+)\//;
// What metro.config.js leaves out would be undefined on a phone.
const leftOut =
  /\b(Bounce|Fade|Flip|LightSpeed|Pinwheel|Roll|Rotate|Slide|Stretch|Zoom)(In|Out)|\b(Curved|EntryExit|Fading|Jumping|Linear|Sequenced)Transition|\bz\.(compile|serialize|deserialize|fromJSONSchema|locales)\b/;
const onlyListsThem = /(react-native-reanimated\/src\/index\.ts|\/zod\/.*)$/;

test.each(['ios', 'android'])(
  'the %s release bundle compiles to at most 5 MB of bytecode, with nothing of the browser',
  async (platform) => {
    const folder = mkdtempSync(join(tmpdir(), 'resident-bundle-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const [script, map, bytecode] = ['index.js', 'index.map', 'index.hbc'].map((name) => join(folder, name));
    // The flags of React Native's own Gradle task.
    await reactNative(
      ...[
        'bundle',
        '--platform',
        platform,
        '--dev',
        'false',
        '--minify',
        'false',
        '--entry-file',
        'index.ts',
      ],
      ...['--bundle-output', script, '--sourcemap-output', map],
    );
    await promisify(execFile)(hermesc, [
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-out',
      bytecode,
      script,
    ]);

    const modules = JSON.parse(readFileSync(map, 'utf8')).sections.map((section) => section.map);
    const sources = modules.flatMap((module) => module.sources);
    const needingMore = modules.filter(({ sourcesContent }) => leftOut.test(sourcesContent?.[0]));
    expect(
      needingMore.flatMap((module) => module.sources).filter((path) => !onlyListsThem.test(path)),
    ).toEqual([]);
    expect(sources.some((path) => path.endsWith('platform/token-store.ts'))).toBe(true);
    expect(sources.filter((path) => browserOnly.test(path))).toEqual([]);
    console.log(`${platform}: ${statSync(bytecode).size} bytes of bytecode`);
    expect(statSync(bytecode).size).toBeLessThanOrEqual(5_000_000);
  },
);
