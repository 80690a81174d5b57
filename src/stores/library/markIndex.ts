/** The marks as screens read them, kept up to date at the cost of what changed. */

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Listing, ListingMark } from '../../../contract';
import { tierOf } from '../../rules/limits';
import type { EntitlementStore } from '../entitlement';
import type { Ledger } from './ledger';

export type LiveMark = ListingMark & { snapshot: Listing };

export interface MarksState {
  /** Every mark, held favorites too. An unchanged mark stays the same object. */
  byId: ReadonlyMap<string, LiveMark>;
  /** The favorites in use, newest first. */
  favorites: LiveMark[];
  /** Older favorites beyond the tier's limit. They return when there is room. */
  heldCount: number;
}

interface Ranked {
  mark: LiveMark;
  time: number;
}

const isLive = (mark: ListingMark): mark is LiveMark =>
  !mark.deleted && mark.snapshot !== null;

/** Ties go by id, so that every device holds back the same favorites. */
const newestFirst = (a: Ranked, b: Ranked): number =>
  b.time - a.time || (a.mark.listingId < b.mark.listingId ? -1 : 1);

const rank = (sorted: Ranked[], marks: LiveMark[]): Ranked[] => {
  const added = marks
    .map(mark => ({ mark, time: Date.parse(mark.createdAt) }))
    .sort(newestFirst);
  const [last, next] = [added[added.length - 1], sorted[0]];
  const joined = added.concat(sorted);
  // A fresh circle belongs on top, which spares it a sort of the whole list.
  return last && next && newestFirst(last, next) > 0
    ? joined.sort(newestFirst)
    : joined;
};

export const createMarkIndex = (
  ledger: Ledger<ListingMark>,
  entitlement: EntitlementStore,
): StoreApi<MarksState> => {
  const store = createStore<MarksState>(() => ({
    byId: new Map(),
    favorites: [],
    heldCount: 0,
  }));
  let ranked: Ranked[] = [];

  const withinLimit = (): Omit<MarksState, 'byId'> => {
    const favorites = ranked
      .slice(0, tierOf(entitlement.get().unlocked).favorites)
      .map(({ mark }) => mark);
    return { favorites, heldCount: ranked.length - favorites.length };
  };

  ledger.onChange((marks, whole) => {
    const byId = new Map(whole ? [] : store.getState().byId);
    const outdated = new Set<LiveMark>();
    for (const mark of marks) {
      const previous = byId.get(mark.listingId);
      if (previous?.kind === 'favorite') {
        outdated.add(previous);
      }
      if (isLive(mark)) {
        byId.set(mark.listingId, mark);
      } else {
        byId.delete(mark.listingId);
      }
    }

    const circled = marks.filter(
      (mark): mark is LiveMark =>
        mark.kind === 'favorite' && byId.get(mark.listingId) === mark,
    );
    if (!whole && outdated.size === 0 && circled.length === 0) {
      store.setState({ byId });
      return;
    }
    if (outdated.size > 0) {
      ranked = ranked.filter(({ mark }) => !outdated.has(mark));
    }
    ranked = rank(whole ? [] : ranked, circled);
    store.setState({ byId, ...withinLimit() });
  });

  entitlement.store.subscribe(({ unlocked }, before) => {
    if (unlocked !== before.unlocked) {
      store.setState(withinLimit());
    }
  });

  return store;
};
