/** The Android project's manifest and resources, read without the SDK. */

import assert from 'node:assert/strict';
import { basename, dirname, parse } from 'node:path';
import { test } from 'node:test';
import { notificationFor } from '../../src/platform/native/notificationContent';
import { filesUnder, readJson, readText, readXml } from './tools';

const MAIN = 'android/app/src/main';
const files = filesUnder(MAIN);
const withEnding = (ending: string) =>
  files.filter(file => file.endsWith(ending));
const kotlin = withEnding('.kt').map(readText).join('\n');

const [manifest] = readXml(`${MAIN}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const [activity] = application.activity;

/** As references: "@color/paper", "@mipmap/ic_launcher". */
const resources = filesUnder(`${MAIN}/res`).flatMap(file => {
  const [kind] = basename(dirname(file)).split('-');
  return kind === 'values'
    ? Object.entries(readXml(file).resources[0]).flatMap(([tag, entries]) =>
        entries.map(({ name }) => `@${tag}/${name}`),
      )
    : `@${kind}/${parse(file).name}`;
});

test('every XML file parses, and every resource that is named exists', () => {
  const named = withEnding('.xml').flatMap(
    file => JSON.stringify(readXml(file)).match(/@\w+\/\w+/g) ?? [],
  );
  named.push(`@drawable/${notificationFor('android', '').android.smallIcon}`);
  const fromAppCompat = /\/abc_/;

  assert.deepEqual(
    named.filter(
      name => !resources.includes(name) && !fromAppCompat.test(name),
    ),
    [],
  );
});

test('the manifest names classes that exist, and they open the registered component', () => {
  for (const element of [application, activity]) {
    assert.ok(kotlin.includes(`class ${element['android:name'].slice(1)} :`));
  }
  assert.ok(kotlin.includes(`String = "${readJson('app.json').name}"`));
});

test('it asks for the permissions that its features need, and no others', () => {
  const asked = manifest['uses-permission']
    .filter(permission => permission['tools:node'] !== 'remove')
    .map(permission => permission['android:name'].split('.').pop());

  assert.deepEqual(asked.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
  ]);
});

test('it opens redpencil:// links and turns without restarting', () => {
  const schemes = activity['intent-filter'].flatMap(({ data = [] }) =>
    data.map(link => link['android:scheme']),
  );

  assert.deepEqual(schemes, ['redpencil']);
  assert.equal(activity['android:screenOrientation'], undefined);
  assert.match(activity['android:configChanges'], /orientation.*screenSize/);
});

test('sessions stay out of backups and of moves to a new phone', () => {
  const name = application['android:dataExtractionRules'].slice(1);
  const [rules] = readXml(`${MAIN}/res/${name}.xml`)['data-extraction-rules'];

  assert.equal(application['android:allowBackup'], 'false');
  for (const route of ['cloud-backup', 'device-transfer']) {
    assert.ok(
      rules[route][0].exclude.some(({ domain }) => domain === 'sharedpref'),
      route,
    );
  }
});

test('only the debug build is signed with the debug key', () => {
  const gradle = readText('android/app/build.gradle');
  const signedWithIt = [
    ...gradle.matchAll(/(\w+) \{[^{}]*signingConfigs\.debug/g),
  ];
  assert.deepEqual(
    signedWithIt.map(([, buildType]) => buildType),
    ['debug'],
  );
});
