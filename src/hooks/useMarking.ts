/** Making and rubbing out marks, each with its Undo. */

import { useMemo } from 'react';
import type { Listing, MarkKind } from '../../contract';
import { MARK_WORDS } from '../rules/markWords';
import { printAd } from '../rules/printedAd';
import { useServices } from './useServices';

export interface Marking {
  /** At the free limit it offers the unlock, and completes the mark if that is bought. */
  mark(listing: Listing, kind: MarkKind): Promise<void>;
  unmark(listing: Listing): void;
  /** For buttons and menus: makes the mark, or rubs it out if the ad has it. */
  toggle(listing: Listing, kind: MarkKind): void;
  /** For strokes: makes the mark, or asks before rubbing it out if the ad has it. */
  draw(listing: Listing, kind: MarkKind): Promise<void>;
}

export const useMarking = (): Marking => {
  const { library, hunting, prompts, device, settings } = useServices();

  return useMemo(() => {
    const { marks } = library;
    const offerUndo = (message: string, run: () => void): void =>
      prompts.toast({ message, action: { label: 'Undo', run } });

    const mark: Marking['mark'] = async (listing, kind) => {
      const before = marks.store.getState().byId.get(listing.id);
      if (marks.set(listing, kind) === 'marked') {
        device.haptics.tick();
        offerUndo(MARK_WORDS[kind].made, () =>
          marks.restore(listing.id, before),
        );
      } else if (await prompts.offerUpgrade('favorites')) {
        await mark(listing, kind);
      }
    };

    const unmark: Marking['unmark'] = listing => {
      const kind = hunting.markOn(listing);
      if (kind) {
        offerUndo(MARK_WORDS[kind].rubbedOut, hunting.rubOut(listing));
      }
    };

    const askToUnmark = async (
      listing: Listing,
      kind: MarkKind,
    ): Promise<void> => {
      const { title } = printAd(listing, settings.get().smartDisplay);
      const agreed = await prompts.ask({
        title: MARK_WORDS[kind].question,
        message: `“${title}” ${MARK_WORDS[kind].already}.`,
        confirmLabel: 'Undo mark',
        cancelLabel: 'Keep it',
      });
      if (agreed) {
        unmark(listing);
      }
    };

    const draw: Marking['draw'] = (listing, kind) => {
      if (!settings.get().pencilHintSeen) {
        settings.update({ pencilHintSeen: true });
      }
      return hunting.markOn(listing) === kind
        ? askToUnmark(listing, kind)
        : mark(listing, kind);
    };

    return {
      draw,
      mark,
      unmark,
      toggle: (listing, kind) =>
        hunting.markOn(listing) === kind
          ? unmark(listing)
          : mark(listing, kind),
    };
  }, [device, hunting, library, prompts, settings]);
};
