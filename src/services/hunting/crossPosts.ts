/** Gathers one item's ads from several regions under whichever of them was printed first. */

import type { Listing } from '../../../contract';
import { createTwinIndex } from '../../rules/reposts';

export interface CrossPosts {
  /** Takes a page's ads in order, as often as the page grows. False for an ad that went under another. */
  leads(listing: Listing): boolean;
  /** Every ad for the same item, the printed one first. Empty for an ad that stands alone. */
  groupOf(listingId: string): readonly Listing[];
}

/** An ad that `standsAlone` keeps a block of its own. */
export const createCrossPosts = (
  standsAlone: (listing: Listing) => boolean,
): CrossPosts => {
  const printed = createTwinIndex<Listing[]>();
  const groups = new Map<string, Listing[]>();

  const place = (listing: Listing): Listing[] => {
    if (standsAlone(listing)) {
      return [listing];
    }
    const group =
      printed
        .twinsOf(listing)
        .find(ads => ads.every(ad => ad.regionId !== listing.regionId)) ?? [];
    if (group.push(listing) === 1) {
      printed.add(listing, group);
    }
    return group;
  };

  return {
    leads: listing => {
      const group = groups.get(listing.id) ?? place(listing);
      groups.set(listing.id, group);
      return group[0]?.id === listing.id;
    },
    groupOf: listingId => {
      const group = groups.get(listingId) ?? [];
      return group.length > 1 ? group : [];
    },
  };
};
