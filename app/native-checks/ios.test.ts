import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'plist';
import { expect, test } from 'vitest';
import xcode from 'xcode';
import { app, filesIn, phoneCode, read } from './project';

const { objects } = xcode.project(join(app, 'ios/Resident.xcodeproj/project.pbxproj')).parseSync()
  .hash.project;
const all = Object.assign({}, ...Object.values(objects));
const ofKind = (kind) => Object.values(objects[kind]).filter(({ isa }) => isa);
const info = parse(read('ios/Resident/Info.plist'));
const entitlements = parse(read('ios/Resident/Resident.entitlements'));
const configurations = ofKind('XCBuildConfiguration');

test('every object and path that the Xcode project names exists', () => {
  const ids = read('ios/Resident.xcodeproj/project.pbxproj').match(/\b[\dA-F]{24}\b/g);
  expect(ids.filter((id) => !(id in all))).toEqual([]);

  // `pod install` writes the rest.
  const ours = ofKind('PBXFileReference').filter(
    ({ path, sourceTree }) => sourceTree === '"<group>"' && !path.includes('Pods'),
  );
  const inSettings = configurations.flatMap(({ buildSettings }) =>
    ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS'].flatMap((name) => buildSettings[name] ?? []),
  );
  const paths = [
    ...ours.map(({ path }) => path),
    ...inSettings,
    '.xcode.env',
    `../${/ENTRY_FILE=(.+)/.exec(read('ios/.xcode.env'))[1]}`,
  ];
  expect(paths.filter((path) => !existsSync(join(app, 'ios', path)))).toEqual([]);
});

test('every source file and resource is built into the app', () => {
  const built = [...ofKind('PBXSourcesBuildPhase'), ...ofKind('PBXResourcesBuildPhase')]
    .flatMap(({ files }) => files)
    .map(({ value }) => all[all[value].fileRef].name);
  const present = filesIn('ios/Resident', /\.(swift|xcprivacy|xcassets|strings)$/).map((path) =>
    path.split('/').at(-1),
  );
  expect(built.sort()).toEqual(present.sort());
});

test("both configurations take the app's name, id and version from app.json alone", () => {
  const branded = Array.from(read('ios/Resident/Brand.xcconfig').matchAll(/^(\w+) =/gm), ([, name]) => name);
  const based = configurations.filter(
    ({ baseConfigurationReference: id }) => all[id].name === 'Brand.xcconfig',
  );
  expect(based.map(({ name }) => name)).toEqual(['Debug', 'Release']);
  for (const { buildSettings } of configurations)
    expect(branded.filter((name) => name in buildSettings)).toEqual([]);
  for (const [, name] of JSON.stringify([info, entitlements]).matchAll(/\$\((RESIDENT_\w+)\)/g))
    expect(branded).toContain(name);

  const { UIColorName, UIImageName } = info.UILaunchScreen;
  for (const asset of [`${UIColorName}.colorset`, `${UIImageName}.imageset`, 'AppIcon.appiconset']) {
    const { images = [] } = JSON.parse(read(`ios/Resident/Images.xcassets/${asset}/Contents.json`));
    for (const { filename } of images)
      expect(existsSync(join(app, 'ios/Resident/Images.xcassets', asset, filename))).toBe(true);
  }
});

test('the app explains, in each language, just the permissions that its code asks for', () => {
  const askedBy = {
    NSCameraUsageDescription: /openCamera|camera-kit/,
    NSPhotoLibraryUsageDescription: /openPicker/,
  };
  const asked = Object.keys(askedBy).filter((key) => askedBy[key].test(phoneCode()));
  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual(asked);
  for (const language of info.CFBundleLocalizations.filter((each) => each !== 'en'))
    expect(
      read(`ios/Resident/${language}.lproj/InfoPlist.strings`).match(/(?<=^")\w+(?=" = ".+";$)/gm),
    ).toEqual(asked);
});

test('push, links, transport security and the privacy manifest are declared', () => {
  expect(entitlements).toMatchObject({
    'aps-environment': 'development',
    'com.apple.developer.associated-domains': ['applinks:$(RESIDENT_HOST)'],
  });
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  const privacy = parse(read('ios/Resident/PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes.map((each) => each.NSPrivacyCollectedDataType)).toContain(
    'NSPrivacyCollectedDataTypeEmailAddress',
  );
});
