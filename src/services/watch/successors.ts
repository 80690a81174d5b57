/** The new ad for a favorite that was taken down and posted again. */

import { maxBy } from 'es-toolkit';
import { type Listing, listingSchema } from '../../../contract';
import { MAX_PAGE_SIZE } from '../../../contract/site';
import { createTwinIndex } from '../../rules/reposts';
import { wordsOf } from '../../rules/text';
import { type Collection, createCollection } from '../../stores/collection';
import type { Core } from '../core';

export interface Successors {
  /** By the id of the favorite that is gone. */
  found: Collection<Listing>;
  /** Looks among ads that were fetched anyway. */
  notice(listings: readonly Listing[]): void;
  /** Asks the site for ads like one that is gone. */
  seek(gone: Listing, deadline?: AbortSignal): Promise<void>;
  /** Drops the links to an ad that is itself gone. */
  forget(listingId: string): void;
}

/** One word, because a repost's title is often edited. */
const longestWordOf = (title: string): string | undefined =>
  maxBy(
    wordsOf(title).filter(word => /\D/.test(word)),
    word => word.length,
  );

export const createSuccessors = ({ disk, library, site }: Core): Successors => {
  const found = createCollection(disk, 'successors', listingSchema);

  const notice: Successors['notice'] = listings => {
    const gone = library.marks.store
      .getState()
      .favorites.map(mark => mark.snapshot)
      .filter(ad => ad.removed);
    if (gone.length === 0) {
      return;
    }
    const index = createTwinIndex<string>();
    gone.forEach(ad => index.add(ad, ad.id));
    for (const listing of listings) {
      for (const goneId of index.twinsOf(listing)) {
        const known = found.get(goneId);
        if (
          !known ||
          Date.parse(listing.updatedAt) > Date.parse(known.updatedAt)
        ) {
          found.put(goneId, listing);
        }
      }
    }
  };

  return {
    found,
    notice,
    seek: async ({ regionId, categoryCode, title }, deadline) => {
      const request = {
        category: categoryCode,
        query: longestWordOf(title),
        limit: MAX_PAGE_SIZE,
      };
      notice((await site.search(regionId, request, deadline)).listings);
    },
    forget: listingId => found.removeUnless((_, ad) => ad.id !== listingId),
  };
};
