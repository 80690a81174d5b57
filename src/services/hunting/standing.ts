/** The mark that an ad shows: its own, or a cross-off that followed the item from an earlier ad. */

import { z } from 'zod';
import type { Listing, MarkKind } from '../../../contract';
import { type Collection, createCollection } from '../../stores/collection';
import type { Core } from '../core';
import type { MarkedTwins } from './markedTwins';

export interface Standing {
  /** Ads whose inherited cross-off the reader rubbed out. */
  spared: Collection<true>;
  isRepost(listing: Listing): boolean;
  markOn(listing: Listing): MarkKind | undefined;
  /** Leaves the ad with no mark of either sort, and returns the Undo. */
  rubOut(listing: Listing): () => void;
}

export const createStanding = (
  { disk, library: { marks } }: Core,
  twins: MarkedTwins,
): Standing => {
  const spared = createCollection(disk, 'spared-reposts', z.literal(true));
  const ownKind = ({ id }: Listing): MarkKind | undefined =>
    marks.store.getState().byId.get(id)?.kind;

  const isRepost = (listing: Listing): boolean => {
    if (ownKind(listing) || spared.get(listing.id)) {
      return false;
    }
    // An item that is circled anywhere is wanted, whatever else was crossed off.
    const marked = twins.of(listing);
    return marked.length > 0 && marked.every(mark => mark.kind === 'crossed');
  };

  return {
    spared,
    isRepost,
    markOn: listing => (isRepost(listing) ? 'crossed' : ownKind(listing)),
    rubOut: listing => {
      const own = marks.store.getState().byId.get(listing.id);
      marks.clear(listing.id);
      const inherited = isRepost(listing);
      if (inherited) {
        spared.put(listing.id, true);
      }
      return () => {
        marks.restore(listing.id, own);
        if (inherited) {
          spared.remove(listing.id);
        }
      };
    },
  };
};
