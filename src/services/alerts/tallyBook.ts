/** Keeps each search's tally, its badge and its notification in agreement, whoever changes what. */

import { difference, isEqual, noop } from 'es-toolkit';
import type { SavedSearch } from '../../../contract';
import {
  inStepWith,
  mapUnread,
  type SearchTally,
  unreadIn,
} from '../../rules/alerts/searchTally';
import type { AlertStores } from '../../stores/alerts';
import type { Core } from '../core';
import type { Hunting } from '../hunting';

export interface Entry {
  search: SavedSearch;
  tally: SearchTally;
}

export interface TallyBook {
  /** Starts following the library, which must have loaded. */
  open(): void;
  entries(): Entry[];
  /** Undefined for a search that is deleted, held or another account's. */
  find(searchId: string): Entry | undefined;
  amend(
    searchId: string,
    change: (tally: SearchTally, search: SavedSearch) => SearchTally,
  ): void;
}

export const notificationIdOf = (searchId: string): string =>
  `search/${searchId}`;

export const createTallyBook = (
  { library: { searches, marks }, device }: Core,
  { tallies }: AlertStores,
  hunting: Hunting,
): TallyBook => {
  const inUse = (): SavedSearch[] => searches.store.getState().inUse;
  const entriesOf = (some: SavedSearch[]): Entry[] =>
    some.flatMap(search => {
      const tally = tallies.get(search.id);
      return tally ? { search, tally } : [];
    });
  const find: TallyBook['find'] = searchId =>
    entriesOf(inUse().filter(({ id }) => id === searchId))[0];

  const withdraw = (searchId: string): void => {
    const tally = tallies.get(searchId);
    if (tally?.notified) {
      tallies.put(searchId, { ...tally, notified: false });
      device.notifier.withdraw(notificationIdOf(searchId)).catch(noop);
    }
  };

  // Changing the record comes back here through `follow`, which settles the rest.
  const record = (search: SavedSearch, tally: SearchTally): void => {
    if (!isEqual(tally, tallies.get(search.id))) {
      tallies.put(search.id, tally);
    }
    const newCount = unreadIn(tally).length;
    if (newCount === 0 || !search.alertsOn) {
      withdraw(search.id);
    }
    if (tally.lastSeenMs > (Date.parse(search.lastSeenPostedAt ?? '') || 0)) {
      searches.markSeen(search.id, new Date(tally.lastSeenMs).toISOString());
    } else if (newCount !== search.newCount) {
      searches.noteCheck(search.id, { newCount });
    }
  };

  const follow = (search: SavedSearch): void =>
    record(search, inStepWith(search, tallies.get(search.id)));

  /** A match that is crossed off after it was counted leaves the badge at once. */
  const dropUnwanted = ({ search, tally }: Entry): void => {
    const { byId } = marks.store.getState();
    const isWanted = ({ id }: { id: string }): boolean => {
      const mark = byId.get(id);
      return !mark || hunting.judge(search)(mark.snapshot) === 'wanted';
    };
    record(
      search,
      mapUnread(tally, unread => unread.filter(isWanted)),
    );
  };

  const absentOf = (searchIds: string[]): string[] =>
    difference(
      searchIds,
      inUse().map(({ id }) => id),
    );

  return {
    find,
    entries: () => entriesOf(inUse()),
    amend: (searchId, change) => {
      const entry = find(searchId);
      if (entry) {
        record(entry.search, change(entry.tally, entry.search));
      }
    },
    open: () => {
      // A tally outlives its search until the next launch, so that Undo brings back the badge too.
      const orphans = absentOf([...tallies.store.getState().records.keys()]);
      orphans.forEach(withdraw);
      tallies.remove(...orphans);

      searches.store.subscribe((now, before) => {
        absentOf(before.inUse.map(({ id }) => id)).forEach(withdraw);
        difference(now.inUse, before.inUse).forEach(follow);
      });
      marks.store.subscribe(() =>
        entriesOf(inUse().filter(({ newCount }) => newCount > 0)).forEach(
          dropUnwanted,
        ),
      );
      inUse().forEach(follow);
    },
  };
};
