/** The credit and licence of each typeface, data set and library in the app. */

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

interface Credit {
  name: string;
  licence: string;
  text: string;
}

const project = join(__dirname, '..');
export const NOTICES_FILE = join(project, 'src/assets/notices.json');

const read = (...path: string[]): string =>
  readFileSync(join(project, ...path), 'utf8');

/** Hard-wrapped lines are joined, so that they can wrap to a phone. */
const reflow = (text: string): string =>
  text
    .replace(/[-=]{8,}/g, '\n')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

const bundled = (name: string, licence: string, file: string): Credit => ({
  name,
  licence,
  text: reflow(read('src/assets/licences', `${file}.txt`)),
});

const installed = (name: string): Credit => {
  const folder = join('node_modules', name);
  const { license = 'See text' } = JSON.parse(read(folder, 'package.json')) as {
    license?: string;
  };
  const file = readdirSync(join(project, folder)).find(each =>
    /^licen[cs]e/i.test(each),
  );
  return {
    name,
    licence: license,
    text: file
      ? reflow(read(folder, file))
      : `Published under the ${license} licence.`,
  };
};

export const gatherNotices = (): Record<string, Credit[]> => ({
  Typefaces: [
    bundled('UnifrakturMaguntia', 'OFL 1.1', 'UnifrakturMaguntia'),
    bundled('Newsreader', 'OFL 1.1', 'Newsreader'),
    bundled('PT Serif', 'OFL 1.1', 'PTSerif'),
  ],
  'Maps and words': [
    bundled('Coasts © OpenStreetMap contributors', 'ODbL', 'OpenStreetMap'),
    bundled('Places from GeoNames', 'CC BY 4.0', 'GeoNames'),
    bundled(
      'Boundaries from Natural Earth and the US Census',
      'ISC',
      'MapBoundaries',
    ),
    bundled('Words from SCOWL', 'SCOWL', 'SCOWL'),
    bundled('Town names from GeoNames', 'CC BY 4.0', 'TownNames'),
  ],
  Software: [
    ...Object.keys(dependencies).map(installed),
    bundled('fflate', 'MIT', 'fflate'),
    bundled('Leaflet', 'BSD-2-Clause', 'Leaflet'),
  ],
});
