/** Finds an ad's twins among thousands, comparing it in full with only a few. */

import type { Listing } from '../../../contract';
import { LETTER } from '../vocabulary';
import { isSameItem } from './sameItem';
import { oncePerListing, PRICE } from './wording';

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
  keys: string[];
  order: number;
}

const KEY_LENGTH = 24;
const SAMPLE_LENGTH = 64;
/** A key that more ads share is a common title or boilerplate, and no lead by itself. */
const CROWD = 4;

const NOISE = new RegExp(`${PRICE}|[^${LETTER}\\d]`, 'g');
const squeeze = (text: string): string => text.toLowerCase().replace(NOISE, '');

/** The title, and how the body opens and closes. An ordinary edit spares at least one. */
const keysOf = oncePerListing(({ title, body }) => [
  squeeze(title),
  `<${squeeze(body.slice(0, SAMPLE_LENGTH)).slice(0, KEY_LENGTH)}`,
  `>${squeeze(body.slice(-SAMPLE_LENGTH)).slice(-KEY_LENGTH)}`,
]);

export const createTwinIndex = <T>(): TwinIndex<T> => {
  const byId = new Map<string, Entry<T>>();
  const byKey = new Map<string, Entry<T>[]>();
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

  const twinsOf = (listing: Listing): T[] => {
    const keys = keysOf(listing);
    const leads: Entry<T>[] = [];
    keys.forEach((key, at) => {
      const sharers = byKey.get(key) ?? [];
      if (sharers.length <= CROWD) {
        leads.push(...sharers);
      } else if (at === 0) {
        sharers.forEach(other => {
          if (other.keys[1] === keys[1] || other.keys[2] === keys[2]) {
            leads.push(other);
          }
        });
      }
    });
    return leads
      .sort((a, b) => a.order - b.order)
      .filter(
        (lead, at) =>
          lead !== leads[at - 1] &&
          lead.listing.id !== listing.id &&
          isSameItem(listing, lead.listing),
      )
      .map(({ value }) => value);
  };

  return { add, remove, twinsOf };
};
