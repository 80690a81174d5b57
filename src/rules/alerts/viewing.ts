/** What opening a saved search settles: only what the reader had the chance to see. */

import type { Listing, SearchTerms } from '../../../contract';
import {
  newsTo,
  postedMsOf,
  type RegionTally,
  withHaul,
  withKnown,
} from './regionTally';
import { mapRegions, type SearchTally } from './searchTally';

export interface Viewing {
  /** Everything printed so far, in the page's order. */
  ads: readonly Listing[];
  hasMore: boolean;
  /** The page was just set from the top, and not merely lengthened. */
  fromTop: boolean;
  /** The regions whose ads came from the site, and not from a saved copy. */
  liveRegionIds: string[];
  failedRegionIds: string[];
}

/** The time after which every match was printed. Null for part of a list in any order but the newest first. */
const bottomOf = (
  { ads, hasMore }: Viewing,
  { filters }: SearchTerms,
): number | null => {
  if (!hasMore) {
    // A list that ends at midnight says nothing of the ads before it.
    return filters.postedToday ? null : 0;
  }
  const times = ads.map(postedMsOf);
  const byTime = times.every((time, at) => time <= (times[at - 1] ?? time));
  return byTime ? times.at(-1) ?? null : null;
};

export const afterViewing = (
  tally: SearchTally,
  viewing: Viewing,
  terms: SearchTerms,
  now: number,
): SearchTally => {
  const bottom = bottomOf(viewing, terms);
  const printed = new Set(viewing.ads.map(ad => ad.id));
  let { lastSeenMs } = tally;

  const view = (region: RegionTally, regionId: string): RegionTally => {
    // An ad from a nearby region could have come with any region's answer.
    const ads = viewing.ads.filter(
      ad => ad.regionId === regionId || !(ad.regionId in tally.regions),
    );
    const unprinted = region.unread.filter(ad => !printed.has(ad.id));
    if (!viewing.liveRegionIds.includes(regionId)) {
      return {
        ...withKnown(region, ads),
        unread: unprinted,
        failed: region.failed || viewing.failedRegionIds.includes(regionId),
      };
    }
    const unread = viewing.fromTop ? [] : unprinted;
    const read = region.unread.filter(ad => !unread.includes(ad));
    const sawNews = read.length > 0 || ads.some(newsTo(region));
    lastSeenMs = Math.max(
      lastSeenMs,
      ...ads.map(postedMsOf),
      ...read.map(ad => ad.postedMs),
      // Other devices hear of a reading only when this moves, and a late ad would not move it.
      sawNews ? tally.lastSeenMs + 1 : 0,
    );
    return {
      ...(bottom === null
        ? withKnown(region, ads)
        : withHaul(region, { ads, bottom }, now)),
      unread,
      failed: false,
    };
  };

  const viewed = mapRegions(tally, view);
  return { ...viewed, lastSeenMs };
};
