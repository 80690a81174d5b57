/** Making and rubbing out marks, each with its Undo. */

import { useMemo } from 'react';
import type { Listing, MarkKind } from '../../contract';
import type { LiveMark } from '../stores/library';
import { useServices } from './useServices';

export interface Marking {
  /** At the free limit it offers the unlock, and completes the mark if that is bought. */
  mark(listing: Listing, kind: MarkKind): Promise<void>;
  unmark(listing: Listing): void;
  /** For buttons and menus: makes the mark, or rubs it out if the ad has it. */
  toggle(listing: Listing, kind: MarkKind): void;
}

const MARKED = { favorite: 'Added to Favorites', crossed: 'Crossed off' };
const UNMARKED = {
  favorite: 'Removed from Favorites',
  crossed: 'No longer crossed off',
};

export const useMarking = (): Marking => {
  const { library, prompts, device } = useServices();

  return useMemo(() => {
    const { marks } = library;
    const markOn = (listing: Listing): LiveMark | undefined =>
      marks.store.getState().byId.get(listing.id);
    const offerUndo = (
      message: string,
      listing: Listing,
      before: LiveMark | undefined,
    ): void =>
      prompts.toast({
        message,
        action: { label: 'Undo', run: () => marks.restore(listing.id, before) },
      });

    const mark: Marking['mark'] = async (listing, kind) => {
      const before = markOn(listing);
      if (marks.set(listing, kind) === 'marked') {
        device.haptics.tick();
        offerUndo(MARKED[kind], listing, before);
      } else if (await prompts.offerUpgrade('favorites')) {
        await mark(listing, kind);
      }
    };

    const unmark: Marking['unmark'] = listing => {
      const before = markOn(listing);
      if (before) {
        marks.clear(listing.id);
        offerUndo(UNMARKED[before.kind], listing, before);
      }
    };

    return {
      mark,
      unmark,
      toggle: (listing, kind) =>
        markOn(listing)?.kind === kind ? unmark(listing) : mark(listing, kind),
    };
  }, [device, library, prompts]);
};
