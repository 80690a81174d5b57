/** The ads of a feed that the reader has not asked to leave out, one block to an item. */

import { noop } from 'es-toolkit';
import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import type { Listing, SearchTerms } from '../../../contract';
import type { ReadingList } from '../../services/core';
import type { Objection } from '../../services/hunting';
import { useAdColumnCount } from '../useColumnCount';
import type { LiveFeed } from '../useFeed';
import { useServices } from '../useServices';
import { useSetting } from '../useSettings';

/** More than the tallest window shows. */
const FIRST_PAINT_PER_COLUMN = 18;

export interface WantedAds extends ReadingList {
  leftOut: Record<Objection | 'crossed', number>;
  /** Asks for the next page, once every ad at hand has been sifted. */
  loadMore(): void;
}

export const useWantedAds = (terms: SearchTerms, feed: LiveFeed): WantedAds => {
  const { hunting, watch } = useServices();
  const { listings, printing, hasMore, loadMore } = feed;
  const hideCrossed = useSetting('hideCrossed');
  // Marks change the list only while crossed-off ads are hidden.
  const revision = useStore(
    hideCrossed ? hunting.revision : hunting.blocked.store,
  );

  const page = useMemo(
    () => ({
      printing,
      objectionTo: hunting.objector(terms),
      crossPosts:
        terms.regionIds.length > 1 ? hunting.gatherCrossPosts() : null,
    }),
    [hunting, printing, terms],
  );

  // The first paint waits only for the ads that can be in it.
  const painted = useDeferredValue(page) === page;
  const enough =
    useAdColumnCount() * (painted ? Infinity : FIRST_PAINT_PER_COLUMN);

  const wanted = useMemo(() => {
    const leftOut = { unwanted: 0, blocked: 0, crossed: 0 };
    const isPrinted = (listing: Listing): boolean => {
      const hidden = hideCrossed && hunting.markOn(listing) === 'crossed';
      const reason = page.objectionTo(listing) ?? (hidden ? 'crossed' : null);
      if (reason) {
        leftOut[reason] += 1;
      }
      return !reason && (page.crossPosts?.leads(listing) ?? true);
    };
    const printed: Listing[] = [];
    for (const listing of listings) {
      if (printed.length < enough && isPrinted(listing)) {
        printed.push(listing);
      }
    }
    return {
      revision,
      leftOut,
      listings: printed,
      loadMore: printed.length < enough ? loadMore : noop,
      groupOf: page.crossPosts?.groupOf,
    };
  }, [enough, hideCrossed, hunting, listings, loadMore, page, revision]);

  // A page that was left out whole gives the reader nothing to scroll, so nothing else would ask for the next.
  const before = useRef({ fetched: 0, printed: 0, page });
  useEffect(() => {
    const { fetched, printed } =
      before.current.page === page
        ? before.current
        : { fetched: 0, printed: 0 };
    const count = wanted.listings.length;
    if (
      hasMore &&
      (count === 0 || (listings.length > fetched && count <= printed))
    ) {
      loadMore();
    }
    watch.successors.notice(listings.slice(fetched));
    before.current = { fetched: listings.length, printed: count, page };
  }, [hasMore, listings, loadMore, page, wanted, watch]);

  return wanted;
};
