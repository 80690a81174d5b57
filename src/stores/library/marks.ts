/** Circling and crossing off. An ad holds at most one mark. */

import { omit } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import type { Listing, ListingMark, MarkKind } from '../../../contract';
import { mergeMark } from '../../../contract/merge';
import { tierOf } from '../../rules/limits';
import type { EntitlementStore } from '../entitlement';
import type { Clock } from './clock';
import type { Ledger } from './ledger';
import { createMarkIndex, type LiveMark, type MarksState } from './markIndex';

export interface Marks {
  store: StoreApi<MarksState>;
  /** Over the limit nothing changes, so a crossed ad stays crossed. */
  set(listing: Listing, kind: MarkKind): 'marked' | 'over-limit';
  clear(...listingIds: string[]): void;
  /** Undo: puts back what `byId` held before, with its note and its place in the list. */
  restore(listingId: string, previous: LiveMark | undefined): void;
  /** A blank note removes it. Throws past MAX_NOTE_LENGTH. */
  setNote(listingId: string, note: string): void;
  /** Records whether the site still has the ad. Not an edit. */
  observe(listingId: string, removed: boolean): void;
}

export const createMarks = (
  ledger: Ledger<ListingMark>,
  entitlement: EntitlementStore,
  clock: Clock,
): Marks => {
  const store = createMarkIndex(ledger, entitlement);
  const find = (listingId: string): LiveMark | undefined =>
    store.getState().byId.get(listingId);
  const edited = (mark: Omit<ListingMark, 'updatedAt'>): ListingMark => ({
    ...mark,
    updatedAt: clock.stamp(ledger.get(mark.listingId)?.updatedAt),
  });

  const hasRoomFor = (listingId: string): boolean => {
    const { favorites } = store.getState();
    return (
      favorites.length < tierOf(entitlement.get().unlocked).favorites ||
      favorites.some(mark => mark.listingId === listingId)
    );
  };

  const set: Marks['set'] = (listing, kind) => {
    if (kind === 'favorite' && !hasRoomFor(listing.id)) {
      return 'over-limit';
    }
    const previous = find(listing.id);
    if (previous?.kind !== kind) {
      const isNews = listing.removed !== (previous?.snapshot.removed ?? false);
      ledger.submit([
        edited({
          ...ledger.get(listing.id),
          ...(isNews && { observedAt: clock.stamp(previous?.observedAt) }),
          listingId: listing.id,
          kind,
          snapshot: listing,
          createdAt: clock.stamp(store.getState().favorites[0]?.createdAt),
          deleted: false,
        }),
      ]);
    }
    return 'marked';
  };

  const clear: Marks['clear'] = (...listingIds) => {
    const tombstones = listingIds
      .flatMap(listingId => find(listingId) ?? [])
      .map(mark => mergeMark(mark, edited({ ...mark, deleted: true })));
    ledger.submit(tombstones);
  };

  return {
    store,
    set,
    clear,
    restore: (listingId, previous) =>
      previous
        ? ledger.submit([mergeMark(find(listingId), edited(previous))])
        : clear(listingId),
    setNote: (listingId, text) => {
      const mark = find(listingId);
      const note = text.trim();
      if (mark && (mark.note ?? '') !== note) {
        ledger.submit([
          edited({
            ...omit(mark, ['note']),
            ...(note && { note }),
            notedAt: clock.stamp(mark.notedAt),
          }),
        ]);
      }
    },
    observe: (listingId, removed) => {
      const mark = find(listingId);
      if (mark && mark.snapshot.removed !== removed) {
        ledger.submit([
          {
            ...mark,
            snapshot: { ...mark.snapshot, removed },
            observedAt: clock.stamp(mark.observedAt),
          },
        ]);
      }
    },
  };
};
