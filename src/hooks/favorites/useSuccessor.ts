/** The ad that took a vanished favorite's place. */

import { useStore } from 'zustand';
import type { Listing } from '../../../contract';
import { useServices } from '../useServices';

export const useSuccessor = (listingId: string): Listing | undefined =>
  useStore(useServices().watch.successors.found.store, ({ records }) =>
    records.get(listingId),
  );
