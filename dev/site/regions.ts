/** The stand-in site's regions. Names and coordinates are from GeoNames (CC BY 4.0). */

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { maxBy, zipObject } from 'es-toolkit';
import { regionSchema, type Region } from '../../contract';
import type { Coordinates } from '../../src/rules/distance';
import { fold } from '../../src/rules/text';
import { Refusal } from './refusal';

export interface Place extends Coordinates {
  name: string;
}

export interface SiteRegion extends Required<Region> {
  /** How many ads the region starts with. */
  adCount: number;
  places: Place[];
}

/** Where a file's ads are printed, and added ads unless told otherwise. */
export const HOME_REGION_ID = 'sfbay';

/** Every place has land this many degrees to each side. */
export const DRY_DEGREES = 0.003;

const parsePlace = (cell: string): Place => {
  const [name = '', lat, lon] = cell.split(',');
  return { name, lat: Number(lat), lon: Number(lon) };
};

const [columns = [], ...rows] = readFileSync(
  join(__dirname, 'data', 'regions.tsv'),
  'utf8',
)
  .trim()
  .split(/\r?\n/)
  .map(line => line.split('\t'));

const wholeRegionSchema = regionSchema.required();

export const regions: SiteRegion[] = rows.map(row => {
  const { lat, lon, ads, places = '', ...names } = zipObject(columns, row);
  return {
    ...wholeRegionSchema.parse({
      ...names,
      lat: Number(lat),
      lon: Number(lon),
    }),
    adCount: Number(ads),
    places: places.split('|').map(parsePlace),
  };
});

export const regionsById = new Map(regions.map(region => [region.id, region]));

export const requireRegion = (id: string): SiteRegion => {
  const region = regionsById.get(id);
  if (!region) {
    throw new Refusal('not_found', `There is no region called "${id}".`);
  }
  return region;
};

/** The longest name wins, so that "Inner Richmond" is not taken for "Richmond". */
export const placeNamedIn = (
  text: string,
  region: SiteRegion,
): Place | undefined =>
  maxBy(
    region.places.filter(place => fold(text).includes(fold(place.name))),
    place => place.name.length,
  );
