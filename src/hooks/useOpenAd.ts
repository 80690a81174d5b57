/** Opens an ad from a list, which the ad's screen then shows at once and can step through. */

import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { Listing } from '../../contract';
import type { ReadingList } from '../services/core';
import { useServices } from './useServices';

/** The function keeps its identity as the list grows, so printed ads need not be drawn again. */
export const useOpenAd = (list: ReadingList): ((listing: Listing) => void) => {
  const navigation = useNavigation();
  const { readingList } = useServices();
  const latest = useRef(list);
  useEffect(() => {
    latest.current = list;
  }, [list]);

  return useCallback(
    listing => {
      readingList.setState(latest.current, true);
      navigation.navigate('Ad', { listingId: listing.id });
    },
    [navigation, readingList],
  );
};
