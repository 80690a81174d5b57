/** The ads that match a search, page by page. */

import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import type { SearchTerms } from '../../contract';
import { arrangementOf } from '../rules/arrangement';
import { orderOf } from '../rules/listingOrder';
import { pageRequestOf } from '../rules/pageRequest';
import { createFeed, type Feed, type FeedState } from '../services/feed';
import { useServices } from './useServices';

const PAGE_SIZE = 60;

export type LiveFeed = FeedState &
  Pick<Feed, 'refresh' | 'loadMore' | 'include'>;

/** A new `terms` object starts the search again. */
export const useFeed = (terms: SearchTerms): LiveFeed => {
  const { alerts, catalog, connectivity } = useServices();
  const feed = useMemo(() => {
    let today: number;
    return createFeed({
      regionIds: terms.regionIds,
      order: orderOf(arrangementOf(terms.filters)),
      fetchPage: (regionId, cursor, signal) => {
        if (!cursor) {
          // "Posted today" reaches back to an ad that an alert has promised.
          today = Math.min(alerts.unreadSince(terms) ?? Infinity, Date.now());
        }
        return catalog.page(
          regionId,
          { ...pageRequestOf(terms, today), limit: PAGE_SIZE, cursor },
          signal,
        );
      },
    });
  }, [alerts, catalog, terms]);
  useEffect(() => {
    feed.refresh();
    return feed.stop;
  }, [feed]);
  const state = useStore(feed.store);

  // Back online, a reader deep in a saved copy keeps their place; anyone else gets today's.
  const catchUp = useEffectEvent(() => {
    if (state.savedCopy && state.listings.length <= PAGE_SIZE) {
      feed.refresh();
    } else {
      state.troubles
        .filter(({ kind }) => kind === 'failed')
        .forEach(({ regionId }) => feed.include(regionId));
    }
  });
  useEffect(
    () => connectivity.subscribe(({ online }) => online && catchUp()),
    [connectivity],
  );

  return {
    ...state,
    refresh: feed.refresh,
    loadMore: feed.loadMore,
    include: feed.include,
  };
};
