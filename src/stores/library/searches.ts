/** Saved searches: what a person edits, and what checking them observes. */

import { orderBy } from 'es-toolkit';
import { v7 as timeOrderedId } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SavedSearch, SearchTerms } from '../../../contract';
import { tierOf } from '../../rules/limits';
import type { EntitlementStore } from '../entitlement';
import type { Clock } from './clock';
import type { Ledger } from './ledger';

export type NewSearch = SearchTerms &
  Pick<SavedSearch, 'name' | 'alertsOn' | 'lastSeenPostedAt'>;
type SearchCheck = Partial<Pick<SavedSearch, 'newCount' | 'lastCheckedAt'>>;

export interface SearchesState {
  /** Last saved first. An edit does not move a search. */
  inUse: SavedSearch[];
  /** The least recently edited, beyond the tier's limit. They return when there is room. */
  heldCount: number;
}

/** `add` and `edit` throw on what savedSearchSchema refuses. `lastSeenPostedAt` never moves back. */
export interface Searches {
  store: StoreApi<SearchesState>;
  add(search: NewSearch): SavedSearch | 'over-limit';
  edit(id: string, change: Partial<NewSearch>): void;
  remove(id: string): void;
  /** Undo for `remove`. */
  restore(search: SavedSearch): void;
  /** The reader opened the search and saw ads up to `postedAt`. Clears `newCount`. Not an edit. */
  markSeen(id: string, postedAt: string | null): void;
  /** The result of an alert check. It stays on this device. */
  noteCheck(id: string, check: SearchCheck): void;
}

const isLater = (time: string | null, than: string | null): boolean =>
  time !== null && (than === null || Date.parse(time) > Date.parse(than));

export const createSearches = (
  ledger: Ledger<SavedSearch>,
  entitlement: EntitlementStore,
  clock: Clock,
): Searches => {
  const store = createStore<SearchesState>(() => ({ inUse: [], heldCount: 0 }));
  const limit = (): number => tierOf(entitlement.get().unlocked).searches;

  const publish = (): void => {
    const live = orderBy(
      ledger.all().filter(search => !search.deleted),
      [search => Date.parse(search.updatedAt), 'id'],
      ['desc'],
    );
    const inUse = orderBy(live.slice(0, limit()), ['id'], ['desc']);
    store.setState({ inUse, heldCount: live.length - inUse.length });
  };
  ledger.onChange(publish);
  entitlement.store.subscribe(publish);

  const withLive = (id: string, act: (search: SavedSearch) => void): void => {
    const search = ledger.get(id);
    if (search && !search.deleted) {
      act(search);
    }
  };

  const amend = (search: SavedSearch, change: Partial<SavedSearch>): void => {
    const { lastSeenPostedAt: seen = null } = change;
    ledger.submit([
      {
        ...search,
        ...change,
        lastSeenPostedAt: isLater(seen, search.lastSeenPostedAt)
          ? seen
          : search.lastSeenPostedAt,
        updatedAt: clock.stamp(search.updatedAt),
      },
    ]);
  };

  return {
    store,
    add: fields => {
      const { inUse } = store.getState();
      if (inUse.length >= limit()) {
        return 'over-limit';
      }
      const updatedAt = clock.stamp(inUse[0]?.updatedAt);
      const search = {
        ...fields,
        id: timeOrderedId({ msecs: Date.parse(updatedAt) }),
        lastCheckedAt: null,
        newCount: 0,
        updatedAt,
        deleted: false,
      };
      ledger.submit([search]);
      return search;
    },
    edit: (id, change) => withLive(id, search => amend(search, change)),
    remove: id => withLive(id, search => amend(search, { deleted: true })),
    restore: ({ id }) => {
      const tombstone = ledger.get(id);
      if (tombstone?.deleted) {
        amend(tombstone, { deleted: false });
      }
    },
    markSeen: (id, postedAt) =>
      withLive(id, search => {
        if (isLater(postedAt, search.lastSeenPostedAt)) {
          ledger.submit([
            { ...search, newCount: 0, lastSeenPostedAt: postedAt },
          ]);
        } else if (search.newCount > 0) {
          ledger.annotate({ ...search, newCount: 0 });
        }
      }),
    noteCheck: (id, check) =>
      withLive(id, search => ledger.annotate({ ...search, ...check })),
  };
};
