/** Reading the reader's marks. */

import { useStore } from 'zustand';
import type { LiveMark } from '../stores/library';
import { useServices } from './useServices';

export const useMark = (listingId: string): LiveMark | undefined =>
  useStore(useServices().library.marks.store, ({ byId }) =>
    byId.get(listingId),
  );
