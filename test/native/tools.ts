/** Files and commands that the native checks share. */

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

export const readText = (path: string) => readFileSync(path, 'utf8');
export const readJson = (path: string) => JSON.parse(readText(path));

export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));

/** Every element comes back as an array, beside its parent's attributes. */
export const readXml = (path: string) => {
  assert.equal(XMLValidator.validate(readText(path)), true, path);
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(path));
};

export const scratchFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'red-pencil-'));
  after(() => rmSync(folder, { recursive: true }));
  return folder;
};

export const run = (command: string, args: string[]) =>
  execFileSync(command, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

export const reactNative = (...args: string[]) =>
  run('npx', ['react-native', ...args]);
