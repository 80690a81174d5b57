/** The ads before and after this one in the list that it was opened from. */

import { useStore } from 'zustand';
import { useServices } from '../useServices';

export const useNeighbors = (
  listingId: string,
): { previousId?: string; nextId?: string } => {
  const { listings } = useStore(useServices().readingList);
  const index = listings.findIndex(({ id }) => id === listingId);
  return index < 0
    ? {}
    : { previousId: listings[index - 1]?.id, nextId: listings[index + 1]?.id };
};
