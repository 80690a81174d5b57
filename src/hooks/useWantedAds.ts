/** The ads of a feed that the reader has not asked to leave out. */

import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Listing, SearchTerms } from '../../contract';
import type { LiveFeed } from './useFeed';
import { useServices } from './useServices';
import { useSetting } from './useSettings';

export const useWantedAds = (
  terms: SearchTerms,
  feed: LiveFeed,
): readonly Listing[] => {
  const { hunting, library } = useServices();
  const hideCrossed = useSetting('hideCrossed');
  // Marks change the list only while crossed-off ads are hidden.
  const marks = useStore(library.marks.store, state =>
    hideCrossed ? state.byId : null,
  );
  const { listings, hasMore, loadMore } = feed;

  const wanted = useMemo(() => {
    const verdictOn = hunting.judge(terms);
    return marks
      ? listings.filter(listing => verdictOn(listing) === 'wanted')
      : listings;
  }, [hunting, listings, marks, terms]);

  // With nothing to scroll, nothing else would ask for the next page.
  useEffect(() => {
    if (wanted.length === 0 && hasMore) {
      loadMore();
    }
  }, [hasMore, loadMore, wanted]);

  return wanted;
};
