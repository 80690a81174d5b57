/** Making and rubbing out marks, each with its Undo. */

import { useMemo } from 'react';
import type { Listing, MarkKind } from '../../contract';
import { MARK_WORDS } from '../rules/markWords';
import { printAd } from '../rules/printedAd';
import type { LiveMark } from '../stores/library';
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
  const { library, prompts, device, settings } = useServices();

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
        offerUndo(MARK_WORDS[kind].made, listing, before);
      } else if (await prompts.offerUpgrade('favorites')) {
        await mark(listing, kind);
      }
    };

    const unmark: Marking['unmark'] = listing => {
      const before = markOn(listing);
      if (before) {
        marks.clear(listing.id);
        offerUndo(MARK_WORDS[before.kind].rubbedOut, listing, before);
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
      return markOn(listing)?.kind === kind
        ? askToUnmark(listing, kind)
        : mark(listing, kind);
    };

    return {
      draw,
      mark,
      unmark,
      toggle: (listing, kind) =>
        markOn(listing)?.kind === kind ? unmark(listing) : mark(listing, kind),
    };
  }, [device, library, prompts, settings]);
};
