/** Steps for tests of an ad's photos and maps. */

import type { Listing } from '../../contract';
import type { StandInSite } from '../../dev/site';
import { stockOnly } from './browsing';
import { line } from './finger';
import type { Reader } from './reader';

export const BERKELEY = {
  neighborhood: 'Berkeley',
  lat: 37.872,
  lon: -122.273,
};

/** Different pictures, borrowed from a small region's stock. */
export const somePhotos = (site: StandInSite, count: number) =>
  [
    ...new Set(site.controls.listings('bend').flatMap(ad => ad.imageUrls)),
  ].slice(0, count);

export const stockOneAd = (site: StandInSite, ad: Partial<Listing> = {}) =>
  stockOnly(site, [
    { title: 'Honda Rebel', price: 3600, ...BERKELEY, ...ad },
  ])[0];

/** Slows to a stop before lifting, because Chromium swallows the first tap after a fling. */
export const slide = (reader: Reader, from: number, to: number, y = 360) =>
  reader.finger.draw([
    ...line({ x: from, y }, { x: to, y }),
    ...line({ x: to, y }, { x: to + Math.sign(to - from), y }),
  ]);

/** The map on the screen in front. */
export const mapOn = (reader: Reader) => {
  const frame = reader.page.getByTitle('Map', { exact: true }).last();
  const page = frame.contentFrame();
  return {
    frame,
    page,
    pin: page.getByLabel('The ad'),
    you: page.getByLabel('You'),
    scale: page.locator('.leaflet-control-scale-line'),
    town: (name: string) => page.getByText(name, { exact: true }),
  };
};
