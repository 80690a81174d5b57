/** The reader's tier, their use of it, and buying or restoring the unlock. */

import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { UnlockOutcome } from '../services/unlock';
import { useServices } from './useServices';

export const useUnlocked = (): boolean =>
  useStore(useServices().entitlement.store, state => state.unlocked);

/** Held favorites and searches count too: they are the reader's. */
export const useUsage = (): { favorites: number; searches: number } => {
  const { marks, searches } = useServices().library;
  return {
    favorites: useStore(
      marks.store,
      state => state.favorites.length + state.heldCount,
    ),
    searches: useStore(
      searches.store,
      state => state.inUse.length + state.heldCount,
    ),
  };
};

const SETBACKS: Record<UnlockOutcome, string | null> = {
  unlocked: null,
  cancelled: null,
  refused:
    'The store declined the purchase. You are still on the free edition.',
  'nothing-to-restore': 'This store account has not bought the unlock.',
  'store-unreachable': 'The store could not be reached. Try again in a moment.',
};

type StoreErrand = 'buy' | 'restore';

interface Checkout {
  run(errand: StoreErrand): void;
  running: StoreErrand | null;
  setback: string | null;
}

/** Null where purchases are not available. */
export const useCheckout = (): Checkout | null => {
  const { unlock } = useServices();
  const { mutate, isPending, variables, data } = useMutation({
    mutationFn: async (errand: StoreErrand) => unlock?.[errand](),
  });
  return (
    unlock && {
      run: mutate,
      running: isPending ? variables : null,
      setback: data ? SETBACKS[data] : null,
    }
  );
};
