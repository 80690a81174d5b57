import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit';
import { regions } from '../../dev/site/regions';
import { createTileStore, SQUARE } from '../../src/mapPage/tileStore';
import { openingZoom, townsIn } from '../../src/mapPage/townsInView';
import { readMapPage } from '../../src/services/map/mapLink';
import { buildPage } from './buildPage';
import { TILE_FOLDER } from './paths';
import { project } from './towns';

const read = async name => readFileSync(join(TILE_FOLDER, name), 'base64');
const tiles = createTileStore(read);

const miniMapOf = place => zoom => {
  const { x, y } = project(place, zoom);
  const [left, top] = [x * SQUARE - 175, y * SQUARE - 95];
  return { left, top, right: left + 350, bottom: top + 190 };
};

test('the page that the app reads is built from the current source (npm run map:page)', async () => {
  const current = (await readMapPage({ read })) === (await buildPage());
  expect(current).toBe(true);
});

test('the set stays under 8 MB', () => {
  const bytes = sumBy(
    readdirSync(TILE_FOLDER),
    name => statSync(join(TILE_FOLDER, name)).size,
  );
  expect(bytes).toBeLessThan(8e6);
});

test('every place of the stand-in site opens on detailed tiles among named towns', async () => {
  const poorlyMapped = [];
  for (const region of regions) {
    for (const place of region.places) {
      if ((await openingZoom(tiles, miniMapOf(place))) < 8) {
        poorlyMapped.push(`${place.name}, ${region.name}`);
      }
    }
  }
  expect(poorlyMapped).toEqual([]);
});

test.each([
  ['Noe Valley', 37.75, -122.43],
  ['Brixton', 51.46, -0.11],
  ['São Paulo', -23.55, -46.64],
  ['Ginza', 35.67, 139.77],
  ['Alice Springs', -23.7, 133.88],
  ['Suva', -18.14, 178.44 - 360],
])('%s is where it belongs', async (name, lat, lon) => {
  const towns = await townsIn(tiles, miniMapOf({ lat, lon })(12), 12);
  expect(towns.map(town => town.name)).toContain(name);
});
