/** The ads around this one in the list that it was opened from. */

import { CommonActions, useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { Listing } from '../../../contract';
import { useServices } from '../useServices';

export const useNeighbors = (
  listingId: string,
): { previousId?: string; nextId?: string } => {
  const { listings, groupOf } = useStore(useServices().readingList);
  const printedId = groupOf?.(listingId)[0]?.id ?? listingId;
  const index = listings.findIndex(({ id }) => id === printedId);
  return index < 0
    ? {}
    : { previousId: listings[index - 1]?.id, nextId: listings[index + 1]?.id };
};

/** The same item's ads in each region of the search, or none. */
export const useCrossPosts = (listingId: string): readonly Listing[] =>
  useStore(useServices().readingList).groupOf?.(listingId) ?? [];

/** Shows another ad on the same screen, so that Back still leads to the list. */
export const useTurnTo = (): ((listingId: string) => void) => {
  const navigation = useNavigation();
  return listingId =>
    navigation.dispatch(CommonActions.setParams({ listingId }));
};
