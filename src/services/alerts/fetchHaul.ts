/** Reads one region's matches from the newest down, no further than there can be news. */

import type { Listing, SearchTerms } from '../../../contract';
import {
  type ListingPage,
  MAX_PAGE_SIZE,
  type PageRequest,
} from '../../../contract/site';
import {
  anchored,
  askingSince,
  type Haul,
  newestKnown,
  newsTo,
  postedMsOf,
  type RegionTally,
} from '../../rules/alerts/regionTally';
import { pageRequestOf } from '../../rules/pageRequest';

const MAX_PAGES = 5;

/** All or nothing: once the first page is known, the next check would not look past it. */
export const fetchHaul = async (
  terms: SearchTerms,
  region: RegionTally,
  fetchPage: (request: PageRequest) => Promise<ListingPage>,
): Promise<Haul> => {
  const since = askingSince(region, Date.now());
  const request: PageRequest = {
    ...pageRequestOf(terms, Date.now()),
    sort: 'newest',
    limit: MAX_PAGE_SIZE,
    // In place of "Posted today", which every new ad met on its own day.
    postedSince: since > 0 ? new Date(since).toISOString() : undefined,
  };

  const ads: Listing[] = [];
  let cursor: string | undefined;
  for (let pages = 0; pages < MAX_PAGES; pages += 1) {
    const { listings, nextCursor } = await fetchPage({ ...request, cursor });
    ads.push(...listings);
    if (nextCursor === null) {
      return { ads, bottom: Math.max(0, since - 1) };
    }
    const tally = anchored(region, postedMsOf(ads[0]), Date.now());
    const reached = postedMsOf(ads.at(-1));
    const newsMayFollow =
      reached > tally.floor &&
      (reached > newestKnown(tally) || listings.some(newsTo(tally)));
    // A page whose ads were all malformed says nothing either way.
    if (listings.length > 0 && !newsMayFollow) {
      break;
    }
    cursor = nextCursor;
  }
  return { ads, bottom: postedMsOf(ads.at(-1)) };
};
