import { existsSync, readFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { appLinkPrefixes } from '@resident/domain/features/stores/rules';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { app, filesIn, linkedLibraries, packages, phoneCode, read } from './project';

const main = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => ['uses-permission', 'intent-filter', 'data'].includes(name),
});
const { manifest } = parser.parse(read(`${main}/AndroidManifest.xml`));
const gradle = read('android/app/build.gradle');
const libraryFolders = Object.values(linkedLibraries()).map(({ platforms }) => platforms.android.sourceDir);
const permissionsIn = (parsed) => parsed['uses-permission'] ?? [];
const namesOf = (permissions) => permissions.map(({ name }) => name.replace('android.permission.', ''));

test('every path that Gradle names exists', () => {
  const named = filesIn('android', /^(app\/)?\w+\.gradle$/).flatMap((file) =>
    Array.from(
      read(file).matchAll(/(?:file\(|includeBuild\(|hermesCommand = )["']([^"']+)["'](?!\)\.exists)/g),
      ([, path]) =>
        resolve(app, dirname(file), path.replace('$nodeModules', packages).replace('%OS-BIN%', 'osx-bin')),
    ),
  );
  expect(named).toContain(packages);
  expect(named.filter((path) => !existsSync(path))).toEqual([]);
});

test("libraries are made to compile against the app's SDK, for as long as one names its own", () => {
  const namesItsOwn = libraryFolders
    .map((folder) => join(folder, 'build.gradle'))
    .some((path) => existsSync(path) && /^\s*compileSdk(Version)?[ =]+\d+/m.test(readFileSync(path, 'utf8')));
  const overruled = /finalizeDsl[^}]+compileSdk = rootProject\.ext\.compileSdkVersion/;
  expect(overruled.test(read('android/build.gradle'))).toBe(namesItsOwn);
});

test('every XML file parses, and every resource, class and placeholder that is named exists', () => {
  const files = filesIn(main, /\.xml$/);
  for (const file of files) expect(XMLValidator.validate(read(file)), file).toBe(true);

  const ours =
    files
      .filter((file) => !file.includes('rn_edit_text'))
      .map(read)
      .join('\n') +
    read('firebase.json') +
    `@drawable/${/smallIcon: '(\w+)'/.exec(phoneCode())[1]}`;
  const resources = filesIn(`${main}/res`, /\.\w+$/).join('\n');
  for (const [, kind, name] of ours.matchAll(/@(\w+)\/(\w+)/g)) {
    const found =
      new RegExp(`/${kind}[\\w-]*/${name}\\.`).test(resources) || ours.includes(`<${kind} name="${name}"`);
    expect(found, `@${kind}/${name}`).toBe(true);
  }
  const folder = /namespace "(.+)"/.exec(gradle)[1].replaceAll('.', '/');
  for (const { name } of [manifest.application, manifest.application.activity])
    expect(read(`${main}/java/${folder}/${name.slice(1)}.kt`)).toContain(`class ${name.slice(1)}`);
  // React Native's plugin sets the one for cleartext: true for debug builds, false for release.
  for (const [, name] of ours.matchAll(/\$\{(?!usesCleartextTraffic)(\w+)\}/g))
    expect(gradle).toContain(`${name}: `);
});

test("the permissions, once the libraries' own are merged in, are the ones that the app uses", () => {
  const ofLibraries = libraryFolders
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => namesOf(permissionsIn(parser.parse(readFileSync(path, 'utf8')).manifest)));
  const removed = namesOf(permissionsIn(manifest).filter(({ node }) => node === 'remove'));
  const merged = new Set(
    [...namesOf(permissionsIn(manifest)), ...ofLibraries].filter((name) => !removed.includes(name)),
  );
  expect([...merged].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(removed.filter((name) => !ofLibraries.includes(name))).toEqual([]);
  for (const [, asked] of phoneCode().matchAll(/(?:PERMISSIONS|android\.permission)\.(\w+)/g))
    expect(merged).toContain(asked);
});

test('nothing is backed up, and links open the app only once the server has vouched for it', () => {
  const { allowBackup, dataExtractionRules, usesCleartextTraffic, activity } = manifest.application;
  expect({ allowBackup, dataExtractionRules, usesCleartextTraffic }).toEqual({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
  const links = activity['intent-filter'].filter(({ data }) => data);
  expect(links.map(({ autoVerify }) => autoVerify)).toEqual(['true']);
  expect(links[0].data.flatMap(({ scheme }) => scheme ?? [])).toEqual(['https']);
  expect(links[0].data.flatMap(({ pathPrefix }) => pathPrefix ?? [])).toEqual(appLinkPrefixes);
});
