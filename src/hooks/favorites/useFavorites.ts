/** The Favorites page: its clippings at today's prices, and what can be done with them. */

import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Listing } from '../../../contract';
import { countOf } from '../../rules/money';
import { priceOf } from '../../services/watch';
import { type Refresh, useRefresh } from '../useRefresh';
import { useServices } from '../useServices';

export interface Favorites {
  listings: Listing[];
  heldCount: number;
  removedCount: number;
  refresh: Refresh;
  clearRemoved(): void;
}

export const useFavorites = (): Favorites => {
  const { library, watch, prompts } = useServices();
  const { marks } = library;
  const favorites = useStore(marks.store, state => state.favorites);
  const heldCount = useStore(marks.store, state => state.heldCount);
  const prices = useStore(watch.prices.store, state => state.records);

  const listings = useMemo(
    () =>
      favorites.map(mark => {
        const { price } = priceOf(mark, prices.get(mark.listingId));
        return price === mark.snapshot.price
          ? mark.snapshot
          : { ...mark.snapshot, price };
      }),
    [favorites, prices],
  );
  const removed = favorites.filter(mark => mark.snapshot.removed);

  useEffect(() => {
    watch.recheck();
  }, [watch]);

  const refresh = useRefresh(async () => {
    const unchecked = await watch.recheck();
    if (unchecked > 0) {
      prompts.toast({
        message: `${countOf(
          unchecked,
          'favorite',
        )} could not be checked just now.`,
        tone: 'error',
      });
    }
    await watch.announceDrops();
  });

  const clearRemoved = (): void => {
    marks.clear(...removed.map(mark => mark.listingId));
    prompts.toast({
      message: `Cleared ${countOf(removed.length, 'removed ad')}`,
      action: {
        label: 'Undo',
        run: () => removed.forEach(mark => marks.restore(mark.listingId, mark)),
      },
    });
  };

  return {
    listings,
    heldCount,
    removedCount: removed.length,
    refresh,
    clearRemoved,
  };
};
