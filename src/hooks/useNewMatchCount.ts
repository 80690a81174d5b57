/** How many new matches wait in all saved searches together. */

import { sumBy } from 'es-toolkit';
import { useStore } from 'zustand';
import { useServices } from './useServices';

export const useNewMatchCount = (): number =>
  useStore(useServices().library.searches.store, ({ inUse }) =>
    sumBy(inUse, search => search.newCount),
  );
