/** The Xcode project and its property lists, read without Xcode. */

import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import { filesUnder, readJson, readText, readXml } from './tools';

const { objects } = parseProject(
  readText('ios/RedPencil.xcodeproj/project.pbxproj'),
);
const info = parsePlist(readText('ios/RedPencil/Info.plist'));

const ofKind = (isa: string) =>
  Object.values(objects).filter(object => object.isa === isa);
const builtIn = (phase: string) =>
  ofKind(phase)[0].files.map(id =>
    join('ios', objects[objects[id].fileRef].path),
  );
const sources = builtIn('PBXSourcesBuildPhase');
const swift = sources.map(readText).join('\n');

test('the project and its scheme refer only to objects that exist', () => {
  const scheme = readXml(
    'ios/RedPencil.xcodeproj/xcshareddata/xcschemes/RedPencil.xcscheme',
  );
  const ids = JSON.stringify([objects, scheme]).match(/\b[0-9A-F]{24}\b/g);
  assert.deepEqual(
    ids.filter(id => !objects[id]),
    [],
  );
});

test('every Swift file is compiled', () => {
  const onDisk = filesUnder('ios/RedPencil').filter(file =>
    file.endsWith('.swift'),
  );
  assert.deepEqual([...sources].sort(), onDisk.sort());
});

test('what the app reads from its bundle is copied there, and exists', () => {
  const resources = builtIn('PBXResourcesBuildPhase');
  for (const needed of [
    'app.json',
    'src/assets/fonts',
    'src/assets/map',
    'ios/RedPencil/PrivacyInfo.xcprivacy',
  ]) {
    assert.ok(resources.includes(needed), needed);
  }
  assert.deepEqual(
    resources.filter(path => !existsSync(path)),
    [],
  );
});

test('every typeface is declared', () => {
  const typefaces = readdirSync('src/assets/fonts').map(
    file => `fonts/${file}`,
  );
  assert.deepEqual([...info.UIAppFonts].sort(), typefaces.sort());
});

test('the app launches into a scene, on paper, as the component that JavaScript registers', () => {
  const { name, displayName } = readJson('app.json');
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const ground = info.UILaunchScreen.UIColorName;

  assert.ok(
    swift.includes(`class ${scene.UISceneDelegateClassName.split('.')[1]}:`),
  );
  assert.ok(existsSync(`ios/RedPencil/Images.xcassets/${ground}.colorset`));
  assert.ok(swift.includes(`withModuleName: "${name}"`));
  assert.equal(info.CFBundleDisplayName, displayName);
});

test("it has app.json's version, for phones and tablets both ways up", () => {
  const targets = ofKind('XCBuildConfiguration')
    .map(({ buildSettings }) => buildSettings)
    .filter(settings => settings.INFOPLIST_FILE);

  assert.equal(targets.length, 2);
  for (const settings of targets) {
    assert.equal(settings.MARKETING_VERSION, readJson('app.json').version);
    assert.equal(settings.TARGETED_DEVICE_FAMILY, '1,2');
  }
  for (const device of ['', '~ipad']) {
    const orientations =
      info[`UISupportedInterfaceOrientations${device}`].join();
    assert.match(orientations, /Portrait/);
    assert.match(orientations, /Landscape/);
  }
});

test('purposes, background checks and links are declared, and HTTP is refused', () => {
  for (const use of ['Camera', 'PhotoLibrary', 'LocationWhenInUse']) {
    assert.match(info[`NS${use}UsageDescription`], /^Red Pencil .+\.$/);
  }
  assert.deepEqual(info.UIBackgroundModes, ['fetch']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.transistorsoft.fetch',
  ]);
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['redpencil']);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('the privacy manifest declares what is collected, and no tracking', () => {
  const privacy = parsePlist(readText('ios/RedPencil/PrivacyInfo.xcprivacy'));
  const collected = privacy.NSPrivacyCollectedDataTypes;

  assert.equal(privacy.NSPrivacyTracking, false);
  assert.ok(collected.length > 0);
  assert.ok(
    collected.every(kind => kind.NSPrivacyCollectedDataTypeTracking === false),
  );
});

test('each icon is 1024 pixels square and opaque, as the App Store requires', async () => {
  const folder = 'ios/RedPencil/Images.xcassets/AppIcon.appiconset';
  for (const { filename } of readJson(`${folder}/Contents.json`).images) {
    const { width, height, hasAlpha } = await sharp(
      `${folder}/${filename}`,
    ).metadata();
    assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
  }
});
