/** Finds an ad's twins among thousands, comparing it in full with only a few. */

import type { Listing } from '../../../contract';
import { type Keys, keysOf } from './keys';
import { isSameItem } from './sameItem';

export interface TwinIndex<T> {
  /** Replaces what was added under the same listing id. */
  add: (listing: Listing, value: T) => void;
  remove: (listingId: string) => void;
  /** The values of the other ads for the same item, in the order they were added. */
  twinsOf: (listing: Listing) => T[];
}

interface Entry<T> {
  listing: Listing;
  value: T;
  keys: Keys;
  order: number;
}

/** A key that more ads share is a common title or boilerplate, and no lead by itself. */
const CROWD = 4;

export const createTwinIndex = <T>(): TwinIndex<T> => {
  const byId = new Map<string, Entry<T>>();
  const byKey = new Map<number, Entry<T>[]>();
  let added = 0;

  const remove = (listingId: string): void => {
    const entry = byId.get(listingId);
    byId.delete(listingId);
    entry?.keys.forEach(key => {
      const rest = byKey.get(key)?.filter(other => other !== entry);
      if (rest?.length) {
        byKey.set(key, rest);
      } else {
        byKey.delete(key);
      }
    });
  };

  const add = (listing: Listing, value: T): void => {
    remove(listing.id);
    added += 1;
    const entry = { listing, value, keys: keysOf(listing), order: added };
    byId.set(listing.id, entry);
    entry.keys.forEach(key => {
      const sharers = byKey.get(key);
      if (sharers) {
        sharers.push(entry);
      } else {
        byKey.set(key, [entry]);
      }
    });
  };

  const fewWith = (key: number): Entry<T>[] => {
    const sharers = byKey.get(key);
    return sharers && sharers.length <= CROWD ? sharers : [];
  };

  const leadsOn = ([title, opening, ending]: Keys): Entry<T>[] => {
    const namesakes = byKey.get(title) ?? [];
    const byTitle =
      namesakes.length <= CROWD
        ? namesakes
        : namesakes.filter(
            ({ keys }) => keys[1] === opening || keys[2] === ending,
          );
    return byTitle.concat(fewWith(opening), fewWith(ending));
  };

  const twinsOf = (listing: Listing): T[] =>
    leadsOn(keysOf(listing))
      .sort((a, b) => a.order - b.order)
      .filter(
        (lead, at, leads) =>
          lead !== leads[at - 1] &&
          lead.listing.id !== listing.id &&
          isSameItem(listing, lead.listing),
      )
      .map(({ value }) => value);

  return { add, remove, twinsOf };
};
