/** Steps that many browser tests begin with. */

import type { Listing } from '../../contract';
import type { StandInSite } from '../../dev/site';
import type { Reader } from './reader';

export const MOTORCYCLES = '/search?regions=sfbay&category=motorcycles';

export const minutesAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

/** Leaves only these ads in their regions, a minute apart and newest first unless they say when. */
export const stockOnly = (site: StandInSite, ads: Partial<Listing>[]) => {
  new Set(ads.map(ad => ad.regionId ?? 'sfbay')).forEach(id =>
    site.controls.clearAds(id),
  );
  return ads.map((ad, index) =>
    site.controls.addAd({ postedAt: minutesAgo(index + 1), ...ad }),
  );
};

/** The titles of the mounted ads as the eye meets them: down the page, left to right. */
export const titlesInOrder = (reader: Reader) =>
  reader.ads().evaluateAll(blocks =>
    blocks
      .map(block => ({
        box: block.getBoundingClientRect(),
        title: block.innerText.split('\n')[0],
      }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ title }) => title),
  );

/** Marks ads without the pencil, for tests that are about something else. */
export const markAds = (reader: Reader, ads: Listing[], kind = 'favorite') =>
  reader.page.evaluate(
    ([listings, as]) =>
      listings.forEach(ad => globalThis.redPencil.library.marks.set(ad, as)),
    [ads, kind],
  );
