/** Tells alerts what a page has shown of a saved search. */

import { useNavigation } from '@react-navigation/native';
import { difference } from 'es-toolkit';
import { useRef } from 'react';
import { AppState } from 'react-native';
import type { Listing, SavedSearch } from '../../../contract';
import type { FeedState } from '../../services/feed';
import { useServices } from '../useServices';

export const useNoteViewing = (
  search: SavedSearch | undefined,
): ((feed: FeedState) => void) => {
  const { alerts, connectivity } = useServices();
  const navigation = useNavigation();
  // A page that only grows keeps the very object at its top.
  const topAd = useRef<Listing | null>(null);

  return ({ listings, hasMore, savedCopy, troubles }) => {
    const fromTop = listings[0] !== topAd.current;
    topAd.current = listings[0] ?? null;
    // A page left open behind others reloads by itself when the connection returns.
    const inView =
      navigation.isFocused() && AppState.currentState !== 'background';
    if (!search || !inView) {
      return;
    }
    const troubled = troubles.map(({ regionId }) => regionId);
    const unreached = savedCopy
      ? search.regionIds
      : troubles
          .filter(({ kind }) => kind === 'failed' || kind === 'saved')
          .map(({ regionId }) => regionId);
    alerts.noteViewing(search.id, {
      ads: listings,
      hasMore,
      fromTop,
      liveRegionIds: savedCopy ? [] : difference(search.regionIds, troubled),
      failedRegionIds: connectivity.getState().online ? unreached : [],
    });
  };
};
