import type { MapTiles } from '../../../src/platform';

export const browserMapTiles = {} as MapTiles;
