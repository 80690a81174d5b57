/** Files in src/assets that both apps package as they are. */

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { create as readFont } from 'fontkit';

test('one fontFamily finds a typeface on iOS, by its PostScript name, and on Android, by its file', () => {
  for (const file of readdirSync('src/assets/fonts')) {
    const { postscriptName } = readFont(
      readFileSync(`src/assets/fonts/${file}`),
    );
    assert.equal(`${postscriptName}.ttf`, file);
  }
});

test("no map file has a name that Android's packager skips or unzips", () => {
  const altered = readdirSync('src/assets/map').filter(file =>
    /^[._]|\.gz$/.test(file),
  );
  assert.deepEqual(altered, []);
});
