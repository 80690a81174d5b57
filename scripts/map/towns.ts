/** Sorts towns into tiles, and decides from them where the finest level is worth its bytes. */

import { range, sortBy, uniqBy } from 'es-toolkit';
import {
  EXTENT,
  tileKey,
  townReach,
  type Level,
  type TileAddress,
  type TownColumns,
} from '../../src/mapPage/tileFormat';
import type { Coordinates } from '../../src/rules/distance';
import type { Town } from './sources';

const SMALLEST_SIZE: Record<Level, number> = { 8: 0, 5: 15, 2: 20 };

const COVERED_IN_FULL = ['US', 'CA'];
/** About 90,000 people. */
const COVERED_CITY_SIZE = 17;
/** As a fraction of the world's width: 40 km at the equator. */
const SURROUNDINGS = 0.001;

/** Web Mercator, in tiles from the north-west corner. */
export const project = (
  { lat, lon }: Coordinates,
  z: number,
): { x: number; y: number } => ({
  x: 2 ** z * (lon / 360 + 0.5),
  y: 2 ** z * (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / 2 / Math.PI),
});

const tilesAround = (town: Town, z: number, reach: number): TileAddress[] => {
  const centre = project(town, z);
  const across = (middle: number): number[] =>
    range(
      Math.max(0, Math.floor(middle - reach * 2 ** z)),
      Math.min(2 ** z, Math.floor(middle + reach * 2 ** z) + 1),
    );
  return across(centre.x).flatMap(x =>
    across(centre.y).map(y => ({ z, x, y })),
  );
};

export const settledTiles = (towns: Town[], z: Level): TileAddress[] =>
  uniqBy(
    towns
      .filter(
        ({ country, size }) =>
          COVERED_IN_FULL.includes(country) || size >= COVERED_CITY_SIZE,
      )
      .flatMap(town => tilesAround(town, z, SURROUNDINGS)),
    tileKey,
  );

/** A town is listed in every tile that its shading reaches. */
export const townsByTile = (
  towns: Town[],
  z: Level,
): Map<string, TownColumns> => {
  const tiles = new Map<string, TownColumns>();
  const shown = towns.filter(town => town.size >= SMALLEST_SIZE[z]);
  for (const town of sortBy(shown, [({ size }) => -size, 'name'])) {
    const { x, y } = project(town, z);
    for (const address of tilesAround(town, z, townReach(town.size))) {
      const key = tileKey(address);
      const columns = tiles.get(key) ?? { name: [], x: [], y: [], size: [] };
      columns.name.push(town.name);
      columns.x.push(Math.floor((x - address.x) * EXTENT));
      columns.y.push(Math.floor((y - address.y) * EXTENT));
      columns.size.push(town.size);
      tiles.set(key, columns);
    }
  }
  return tiles;
};
