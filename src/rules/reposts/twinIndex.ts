/** Finds an ad's twins among thousands, comparing it in full with only a few. */

import { uniq } from 'es-toolkit';
import type { Listing } from '../../../contract';
import { type Keys, keysOf, titlesMayAgree } from './keys';
import { isSameItem, postersDiffer } from './sameItem';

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

const filedUnder = ({ title, opening, ending }: Keys): number[] => [
  title,
  opening,
  ending,
];

/** Rules out, by keys alone, most of what `isSameItem` would. */
const isLead = (
  listing: Listing,
  keys: Keys,
  other: Entry<unknown>,
  isInCrowd: boolean,
): boolean => {
  const sharesBody =
    keys.opening === other.keys.opening || keys.ending === other.keys.ending;
  return isInCrowd || postersDiffer(listing, other.listing)
    ? sharesBody && keys.title === other.keys.title
    : titlesMayAgree(keys, other.keys);
};

export const createTwinIndex = <T>(): TwinIndex<T> => {
  const byId = new Map<string, Entry<T>>();
  const byKey = new Map<number, Entry<T>[]>();
  let added = 0;

  const remove = (listingId: string): void => {
    const entry = byId.get(listingId);
    if (!entry) {
      return;
    }
    byId.delete(listingId);
    filedUnder(entry.keys).forEach(key => {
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
    filedUnder(entry.keys).forEach(key => {
      const sharers = byKey.get(key);
      if (sharers) {
        sharers.push(entry);
      } else {
        byKey.set(key, [entry]);
      }
    });
  };

  const twinsOf = (listing: Listing): T[] => {
    const keys = keysOf(listing);
    const leads: Entry<T>[] = [];
    filedUnder(keys).forEach(key => {
      const sharers = byKey.get(key);
      const isCrowd = !!sharers && sharers.length > CROWD;
      if (!isCrowd || key === keys.title) {
        sharers?.forEach(other => {
          if (
            isLead(listing, keys, other, isCrowd) &&
            other.listing.id !== listing.id
          ) {
            leads.push(other);
          }
        });
      }
    });
    return leads.length
      ? uniq(leads)
          .filter(lead => isSameItem(listing, lead.listing))
          .sort((a, b) => a.order - b.order)
          .map(({ value }) => value)
      : [];
  };

  return { add, remove, twinsOf };
};
