/** The JavaScript that goes into each app: bundled by Metro and compiled by Hermes, as a release build does. */

import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { startSite } from '../../dev/site';
import { siteLogins } from '../../dev/testLogins';
import { startPretendPhone } from './pretendPhone';
import { RELEASE_SETTINGS } from './releaseSettings';
import { reactNative, readJson, readText, run, scratchFolder } from './tools';

/** Libraries that a release must use, whatever the browser preview does without them. */
const LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@bugsnag/react-native',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@tanstack/react-query',
  'date-fns',
  'react-native-background-fetch',
  'react-native-encrypted-storage',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-modal',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-share',
  'react-native-skeleton-placeholder',
  'react-native-svg',
  'react-native-vision-camera',
  'react-native-webview',
  'zustand',
];

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx' : 'linux64'
}-bin/hermesc`;
const noHermesc =
  process.platform === 'linux' &&
  process.arch !== 'x64' &&
  'hermesc is not published for this processor';

const output = scratchFolder();
Object.assign(process.env, RELEASE_SETTINGS);

const bundle = (entry: string, platform: string) => {
  const file = join(output, `${platform}.js`);
  reactNative(
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--max-workers=${process.env.METRO_WORKERS ?? 2}`,
  );
  const sources = readJson(`${file}.map`).sources.map(source =>
    relative('.', source),
  );
  return { file, sources };
};

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} release bundle`, () => {
    let release;
    let site;
    before(async () => {
      release = bundle('index.js', platform);
      site = await startSite();
    });
    after(() => site?.close());

    test('compiles to Hermes bytecode', { skip: noHermesc }, () => {
      const bytecode = `${release.file}.hbc`;
      run(HERMESC, [
        '-emit-binary',
        '-O0',
        '-w',
        '-out',
        bytecode,
        release.file,
      ]);
      assert.ok(statSync(bytecode).size > 0);
    });

    test('holds no stand-in, test login or server code', () => {
      const code = readText(release.file);
      const logins = Object.values(siteLogins).flatMap(Object.values);

      assert.deepEqual(
        release.sources.filter(source =>
          /^(dev|test|bench|scripts|server)\//.test(source),
        ),
        [],
      );
      assert.deepEqual(
        logins.filter(text => code.includes(text)),
        [],
      );
    });

    test('holds the app and every library that it relies on', () => {
      const isBundled = name =>
        release.sources.some(source =>
          source.startsWith(`node_modules/${name}/`),
        );

      assert.ok(release.sources.includes('App.tsx'));
      assert.deepEqual(
        LIBRARIES.filter(name => !isBundled(name)),
        [],
      );
    });

    test('starts, finds the nearest edition and follows a link to its ads', async () => {
      const phone = startPretendPhone(release.file, platform, site.url);
      phone.launch();
      await phone.shows(/San Francisco Bay/);
      await phone.shows(/Motorcycles/);

      phone.openLink('redpencil://search?category=motorcycles');
      await phone.shows(/^\$[\d,]+$/);
    });

    test('writes an ad', async () => {
      const phone = startPretendPhone(release.file, platform, site.url);
      phone.launch();
      await phone.tap(/^Post an ad$/);
      await phone.tap(/^Furniture$/);
      await phone.type(/^Title$/, 'Oak desk');
      await phone.type(/^Price$/, '120');
      await phone.type(/^Description$/, 'Solid oak, three drawers.');
      await phone.tap(/^Continue$/);
      await phone.shows(/^Add up to 8 photos/);
      await phone.tap(/^Continue$/);
      await phone.shows(/^The ad in full$/);
    });

    if (platform === 'ios') {
      test('opens an ad, its map and its reply sheet, and keeps it', async () => {
        site.controls.addAd({ title: 'Green moped', lat: 37.8, lon: -122.27 });
        const phone = startPretendPhone(release.file, platform, site.url);
        phone.launch();
        await phone.tap(/^Motorcycles/);
        await phone.tap(/^Green moped/);
        await phone.tap(/Open map$/);
        await phone.shows(/^Directions$/);
        await phone.mounts('RNCWebView');

        await phone.tap(/^Back$/);
        await phone.tap(/^Favorite$/);
        await phone.tap(/^Reply$/);
        await phone.shows(/^Re: /);

        phone.openLink('redpencil://favorites');
        await phone.shows(/^1 of 10 favorites$/);
      });

      test('follows a link that arrives before any screen exists', async () => {
        const phone = startPretendPhone(release.file, platform, site.url);
        phone.openLink('redpencil://about');
        phone.launch();
        await phone.shows(/^Version /);
      });
    }

    if (platform === 'android') {
      test('finishes a wake-up with no screen, and loads none', async () => {
        const phone = startPretendPhone(release.file, platform, site.url);
        await phone.wakeHeadless();

        assert.ok(phone.modulesUsed.has('RNAsyncStorage'));
        assert.ok(!phone.modulesUsed.has('RNGestureHandlerModule'));
      });
    }
  });
}

test('the dev entry bundles the same app, with the local stand-ins', () => {
  const { sources } = bundle('dev/native/index.ts', 'android');
  for (const source of [
    'App.tsx',
    'src/platform/native/device.ts',
    'dev/standIns/localPurchases.ts',
  ]) {
    assert.ok(sources.includes(source), source);
  }
});
