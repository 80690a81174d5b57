/** Finds the marks that stand on other ads for the same item. */

import type { Listing } from '../../../contract';
import { createTwinIndex } from '../../rules/reposts';
import type { LiveMark, Marks, MarksState } from '../../stores/library';

export interface MarkedTwins {
  of(listing: Listing): LiveMark[];
  /** Indexes up to `count` more marks ahead of need, and says whether that was all of them. */
  prepare(count: number): boolean;
}

export const createMarkedTwins = ({ store }: Marks): MarkedTwins => {
  const index = createTwinIndex<string>();
  const indexed = new Map<string, Listing>();
  let current: MarksState['byId'] | undefined;

  // After one new mark, thousands of loaded ads are compared with it alone.
  let generation = 0;
  let latest = createTwinIndex<string>();
  const known = new WeakMap<Listing, { generation: number; ids: string[] }>();

  const prepare = (count: number): boolean => {
    const { byId } = store.getState();
    if (byId === current) {
      return true;
    }
    const fresh = [...byId.values()].filter(
      mark => indexed.get(mark.listingId) !== mark.snapshot,
    );
    const [only, another] = fresh;
    if (only) {
      latest = createTwinIndex();
      latest.add(only.snapshot, only.listingId);
      generation += another ? 2 : 1;
    }
    for (const { listingId, snapshot } of fresh.slice(0, count)) {
      indexed.set(listingId, snapshot);
      index.add(snapshot, listingId);
    }
    current = fresh.length <= count ? byId : undefined;
    return current === byId;
  };

  const twinIdsOf = (listing: Listing): string[] => {
    const before = known.get(listing);
    if (before?.generation === generation) {
      return before.ids;
    }
    const ids =
      before?.generation === generation - 1
        ? before.ids.concat(latest.twinsOf(listing))
        : index.twinsOf(listing);
    known.set(listing, { generation, ids });
    return ids;
  };

  return {
    prepare,
    of: listing => {
      prepare(Infinity);
      const { byId } = store.getState();
      // A mark that was rubbed out stays in the index and is passed over here.
      return byId.size === 0
        ? []
        : twinIdsOf(listing).flatMap(id => byId.get(id) ?? []);
    },
  };
};
