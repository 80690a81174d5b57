/** Merges the pages of several regions into one run of ads that stays in order as it grows. */

import type { Listing } from '../../../contract';
import type { ListingOrder } from '../../rules/listingOrder';

/** One region's ads so far. */
export interface Lane {
  regionId: string;
  ads: Listing[];
  /** How many of its ads have been merged. */
  taken: number;
  /** Undefined before the first page, null after the last. */
  cursor: string | null | undefined;
  total: number | undefined;
  fetching: boolean;
  saved: boolean;
  /** Why the merge goes on without it. */
  aside: 'failed' | 'slow' | 'retrying' | 'late' | null;
  failure: unknown;
}

export const emptyLane = (regionId: string): Lane => ({
  regionId,
  ads: [],
  taken: 0,
  cursor: undefined,
  total: undefined,
  fetching: false,
  saved: false,
  aside: null,
  failure: null,
});

export const hasAnswered = (lane: Lane): boolean => lane.cursor !== undefined;

/** Its next page could hold the next ad in order, so nothing can be merged until that arrives. */
export const isDry = (lane: Lane): boolean =>
  lane.taken === lane.ads.length && lane.cursor !== null;

/** Takes from the lanes every ad whose place in the order is certain, skipping ids already seen. */
export const takeInOrder = (
  lanes: Lane[],
  order: ListingOrder,
  seen: Set<string>,
): Listing[] => {
  const merged: Listing[] = [];
  while (!lanes.some(isDry)) {
    let best: { lane: Lane; ad: Listing } | undefined;
    for (const lane of lanes) {
      const ad = lane.ads[lane.taken];
      if (ad && (!best || order(ad, best.ad) < 0)) {
        best = { lane, ad };
      }
    }
    if (!best) {
      break;
    }
    best.lane.taken += 1;
    if (!seen.has(best.ad.id)) {
      seen.add(best.ad.id);
      merged.push(best.ad);
    }
  }
  return merged;
};
