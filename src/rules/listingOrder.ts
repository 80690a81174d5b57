/** The order in which the site lists ads, so that several regions can be merged in it. */

import type { Listing } from '../../contract';

export type ListingOrder = (first: Listing, second: Listing) => number;

export const newestFirst: ListingOrder = (first, second) =>
  Date.parse(second.postedAt) - Date.parse(first.postedAt) ||
  Number(first.id > second.id) - Number(first.id < second.id);
