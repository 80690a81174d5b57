/** Where the map's source and its built files are. */

import { join } from 'node:path';
import { PAGE_FILE } from '../../src/services/map/messages';

export const ROOT = join(__dirname, '..', '..');
export const PAGE_SOURCE = join(ROOT, 'src', 'mapPage');
export const PACK_INDEX = join(PAGE_SOURCE, 'packIndex.json');
export const TILE_FOLDER = join(ROOT, 'src', 'assets', 'map');
export const BUILT_PAGE = join(TILE_FOLDER, PAGE_FILE);
