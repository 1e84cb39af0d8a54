import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { linkedLibraries, packages, reactNative, read } from './project';

const linked = linkedLibraries();
const manifestOf = (name) => JSON.parse(readFileSync(join(packages, name, 'package.json'), 'utf8'));

test('autolinking finds every installed library with native code, for both platforms', () => {
  const installed = readdirSync(packages).flatMap((name) =>
    name.startsWith('@') ? readdirSync(join(packages, name)).map((inner) => `${name}/${inner}`) : name,
  );
  const native = installed.filter(
    (name) =>
      name !== 'react-native' &&
      !name.startsWith('.') &&
      readdirSync(join(packages, name)).some((file) => file.endsWith('.podspec')),
  );
  expect(Object.keys(linked).sort()).toEqual(native.sort());
  for (const { platforms } of Object.values(linked)) {
    expect(existsSync(platforms.ios.podspecPath)).toBe(true);
    expect(existsSync(platforms.android.sourceDir)).toBe(true);
  }
});

test('the Google services plugin is the one that React Native Firebase was released with', () => {
  const { gmsGoogleServicesGradle } = manifestOf('@react-native-firebase/app').sdkVersions.android;
  expect(read('android/build.gradle')).toContain(
    `com.google.gms:google-services:${gmsGoogleServicesGradle}"`,
  );
});

test("Kotlin is React Native's own version, and async-storage is given a KSP of that generation", () => {
  const [, kotlin, generation] = /^kotlin = "((\d+\.\d+)\.\d+)"/m.exec(
    readFileSync(join(packages, 'react-native/gradle/libs.versions.toml'), 'utf8'),
  );
  expect(read('android/build.gradle')).toContain(`kotlinVersion = "${kotlin}"`);
  expect(read('android/build.gradle')).toContain(`kspVersion = "${generation}.`);
});

test("codegen runs for both platforms, and writes each library's interface", async () => {
  const output = mkdtempSync(join(tmpdir(), 'resident-codegen-'));
  onTestFinished(() => rmSync(output, { recursive: true }));
  await reactNative('codegen', '--platform', 'all', '--outputPath', output);
  const written = readdirSync(output, { recursive: true });
  const interfaces = Object.keys(linked)
    .map((name) => manifestOf(name).codegenConfig)
    .filter((config) => config && !config.includesGeneratedCode);
  expect(interfaces.length).toBeGreaterThan(10);
  for (const platform of ['ios', 'android']) {
    const missing = interfaces.filter(
      ({ name }) => !written.some((path) => path.includes(platform) && path.includes(name)),
    );
    expect(missing).toEqual([]);
  }
});
