/** Finds the finest tile for a part of the map, reading each pack once. */

import { memoize } from 'es-toolkit';
import { inflateSync, strFromU8, strToU8 } from 'fflate';
import firstKeys from './packIndex.json';
import {
  EXTENT,
  LEVELS,
  packName,
  tileKey,
  type Pack,
  type Tile,
  type TileAddress,
} from './tileFormat';

/** Pixels along the side of one square of the map on screen. */
export const SQUARE = 256;

export interface Town {
  name: string;
  size: number;
  x: number;
  y: number;
}

/** One square of the map: a point of its tile falls at `point * scale - (left, top)`. */
export interface Square {
  tile: Tile;
  scale: number;
  left: number;
  top: number;
  /** All of the tile's towns, in pixels from the square's corner. */
  towns: Town[];
}

export interface TileStore {
  squareAt(address: TileAddress): Promise<Square>;
}

const cropOf = (tile: Tile, span: number, x: number, y: number): Square => {
  const scale = (SQUARE * span) / EXTENT;
  const [left, top] = [(x % span) * SQUARE, (y % span) * SQUARE];
  const columns = tile.towns;
  const towns = columns?.name.map((name, index) => ({
    name,
    size: columns.size[index] ?? 0,
    x: (columns.x[index] ?? 0) * scale - left,
    y: (columns.y[index] ?? 0) * scale - top,
  }));
  return { tile, scale, left, top, towns: towns ?? [] };
};

export const createTileStore = (
  readBase64: (fileName: string) => Promise<string>,
): TileStore => {
  const packAt = memoize(async (index: number): Promise<Pack> => {
    const bytes = strToU8(atob(await readBase64(packName(index))), true);
    return JSON.parse(strFromU8(inflateSync(bytes)));
  });

  return {
    async squareAt({ z, x: unwrapped, y }) {
      const x = ((unwrapped % 2 ** z) + 2 ** z) % 2 ** z;
      for (const level of LEVELS.filter(cut => cut <= z)) {
        const span = 2 ** (z - level);
        const key = tileKey({
          z: level,
          x: Math.floor(x / span),
          y: Math.floor(y / span),
        });
        const index = firstKeys.slice(1).filter(first => first <= key).length;
        const tile = (await packAt(index))[key];
        if (tile) {
          return cropOf(tile, span, x, y);
        }
      }
      return cropOf({}, 1, x, y);
    },
  };
};
