/** What Gradle and CocoaPods ask of Node before they compile: autolinking and codegen. */

import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import {
  filesUnder,
  reactNative,
  readJson,
  readText,
  run,
  scratchFolder,
} from './tools';

const output = scratchFolder();
const manifestOf = (name: string) =>
  readJson(`node_modules/${name}/package.json`);
const nativeLibraries = Object.keys(
  readJson('package.json').dependencies,
).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);

test('every library with native code links on both platforms', () => {
  const { dependencies } = JSON.parse(reactNative('config'));

  assert.deepEqual(
    Object.keys(dependencies).sort(),
    [...nativeLibraries].sort(),
  );
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert.ok(existsSync(platforms.ios?.podspecPath), `${name} on iOS`);
    assert.ok(platforms.android?.packageInstance, `${name} on Android`);
  }
});

test('a native library that another one needs is a dependency too, or it would not link', () => {
  const unlinked = nativeLibraries.flatMap(name => {
    const { peerDependencies = {}, peerDependenciesMeta = {} } =
      manifestOf(name);
    return Object.keys(peerDependencies).filter(
      peer =>
        /react-native-/.test(peer) &&
        !peerDependenciesMeta[peer]?.optional &&
        !nativeLibraries.includes(peer),
    );
  });
  assert.deepEqual(unlinked, []);
});

test("codegen writes each library's interface for both platforms", () => {
  reactNative('codegen', '--platform', 'all', '--outputPath', output);
  const written = filesUnder(output).map(file => basename(file));
  const specs = nativeLibraries.flatMap(
    name => manifestOf(name).codegenConfig?.name ?? [],
  );

  assert.ok(specs.length > 0);
  for (const spec of specs) {
    assert.ok(written.includes(`${spec}-generated.cpp`), `${spec} on Android`);
    assert.ok(written.includes(`${spec}-generated.mm`), `${spec} on iOS`);
  }
});

test('each patch is applied, and the manual says why', () => {
  for (const patch of readdirSync('patches')) {
    run('git', ['apply', '--reverse', '--check', `patches/${patch}`]);
    const library = patch.split('+').slice(0, -1).join('/');
    assert.ok(readText('docs/phone-build.md').includes(library), library);
  }
});
