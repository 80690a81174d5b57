/** The orders in which the site lists ads, so that several regions can be merged in them. */

import type { Listing } from '../../contract';
import type { SortOrder } from '../../contract/site';
import type { Arrangement } from './arrangement';
import { type Coordinates, distanceKmTo } from './distance';

export type ListingOrder = (first: Listing, second: Listing) => number;

const compare = <T>(first: T, second: T): number =>
  Number(first > second) - Number(first < second);

export const newestFirst: ListingOrder = (first, second) =>
  Date.parse(second.postedAt) - Date.parse(first.postedAt) ||
  compare(first.id, second.id);

/** Lower comes first, and an ad with no rank comes last. */
const RANKS: Record<
  SortOrder,
  (listing: Listing, origin?: Coordinates) => number | null
> = {
  newest: () => null,
  priceLow: ({ price }) => price,
  priceHigh: ({ price }) => (price === null ? null : -price),
  nearest: distanceKmTo,
};

export const orderOf = ({ sort, origin }: Arrangement): ListingOrder => {
  const rank = (listing: Listing): number =>
    RANKS[sort](listing, origin) ?? Infinity;
  return (first, second) =>
    compare(rank(first), rank(second)) || newestFirst(first, second);
};
