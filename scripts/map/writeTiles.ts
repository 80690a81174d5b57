/** Cuts the tile set into src/assets/map. Its argument is the folder that holds the sources. */

import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { deflateRawSync } from 'node:zlib';
import { range, sortBy, sumBy } from 'es-toolkit';
import {
  LEVELS,
  packName,
  tileKey,
  type Pack,
  type Tile,
  type TileAddress,
} from '../../src/mapPage/tileFormat';
import { PACK_INDEX, TILE_FOLDER } from './paths';
import { createShapeCutter } from './shapes';
import { readSources, type Sources } from './sources';
import { settledTiles, townsByTile } from './towns';

/** Before compression. A map reads whole packs, so this bounds what opening one costs. */
const PACK_CHARACTERS = 360_000;

interface KeyedTile {
  key: string;
  tile: Tile;
}

const wholeWorld = (z: number): TileAddress[] =>
  range(2 ** z).flatMap(x => range(2 ** z).map(y => ({ z, x, y })));

const cutTiles = (sources: Sources): KeyedTile[] => {
  const shapesAt = createShapeCutter(sources);
  return LEVELS.flatMap(level => {
    const towns = townsByTile(sources.towns, level);
    const addresses =
      level === LEVELS[0]
        ? settledTiles(sources.towns, level)
        : wholeWorld(level);
    return addresses.map(address => {
      const key = tileKey(address);
      return { key, tile: { ...shapesAt(address), towns: towns.get(key) } };
    });
  });
};

const gather = (tiles: KeyedTile[]): Pack[] => {
  const packs: Pack[] = [];
  let characters = 0;
  for (const { key, tile } of sortBy(tiles, ['key'])) {
    (packs[Math.floor(characters / PACK_CHARACTERS)] ??= {})[key] = tile;
    characters += JSON.stringify({ [key]: tile }).length;
  }
  return packs.filter(Boolean);
};

const [sourceFolder] = process.argv.slice(2);
if (!sourceFolder) {
  throw new Error('Name the folder that `npm run map:sources` filled.');
}

const packs = gather(cutTiles(readSources(sourceFolder)));
const files = packs.map(pack =>
  deflateRawSync(JSON.stringify(pack), { level: 9 }),
);

readdirSync(TILE_FOLDER)
  .filter(name => extname(name) === extname(packName(0)))
  .forEach(name => rmSync(join(TILE_FOLDER, name)));
files.forEach((file, index) =>
  writeFileSync(join(TILE_FOLDER, packName(index)), file),
);
const firstKeys = packs.map(pack => Object.keys(pack)[0]);
writeFileSync(PACK_INDEX, `${JSON.stringify(firstKeys, null, 2)}\n`);

const megabytes = sumBy(files, file => file.length) / 1e6;
console.log(`Wrote ${files.length} packs, ${megabytes.toFixed(1)} MB.`);
