/** Asks the site for one ad, and notes on its mark whether it is still there. */

import type { Listing } from '../../contract';
import type { Copy } from './catalog';
import type { Core } from './core';
import { isNotFound } from './site';

/** Null when the ad is gone. Only not-found says so, never a timeout or a 5xx. */
export const lookUpAd = async (
  { catalog, library }: Pick<Core, 'catalog' | 'library'>,
  listingId: string,
): Promise<Copy<Listing> | null> => {
  try {
    const copy = await catalog.listing(listingId);
    if (!copy.saved) {
      library.marks.observe(listingId, false);
    }
    return copy;
  } catch (error) {
    if (!isNotFound(error)) {
      throw error;
    }
    library.marks.observe(listingId, true);
    return null;
  }
};
