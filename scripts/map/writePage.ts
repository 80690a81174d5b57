/** Writes the built map page beside its tiles. */

import { writeFile } from 'node:fs/promises';
import { buildPage } from './buildPage';
import { BUILT_PAGE } from './paths';

buildPage().then(html => writeFile(BUILT_PAGE, html));
