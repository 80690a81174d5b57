/** Opens an ad from a list, which the ad's screen then shows at once and can step through. */

import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { Listing } from '../../contract';
import { useServices } from './useServices';

/** The function keeps its identity as the list grows, so printed ads need not be drawn again. */
export const useOpenAd = (
  listings: readonly Listing[],
): ((listing: Listing) => void) => {
  const navigation = useNavigation();
  const { readingList } = useServices();
  const latest = useRef(listings);
  useEffect(() => {
    latest.current = listings;
  }, [listings]);

  return useCallback(
    listing => {
      readingList.setState({ listings: latest.current });
      navigation.navigate('Ad', { listingId: listing.id });
    },
    [navigation, readingList],
  );
};
