/** What a favorite costs now, where that differs from the day it was circled. */

import { z } from 'zod';
import type { LiveMark } from '../../stores/library';

export const watchedPriceSchema = z.object({
  /** The circled ad's `updatedAt`. Circling a later version starts its history again. */
  since: z.string(),
  price: z.number().nullable(),
  formerPrice: z.number().nullable(),
  announced: z.boolean(),
});
export type WatchedPrice = z.infer<typeof watchedPriceSchema>;

export const priceOf = (
  mark: LiveMark,
  stored: WatchedPrice | undefined,
): WatchedPrice =>
  stored?.since === mark.snapshot.updatedAt
    ? stored
    : {
        since: mark.snapshot.updatedAt,
        price: mark.snapshot.price,
        formerPrice: null,
        announced: true,
      };

/** A run of cuts keeps the price from before the first of them. */
export const afterChange = (
  last: WatchedPrice,
  price: number | null,
): WatchedPrice => {
  const dropped = price !== null && last.price !== null && price < last.price;
  return {
    since: last.since,
    price,
    formerPrice: dropped ? last.formerPrice ?? last.price : null,
    announced: !dropped,
  };
};
