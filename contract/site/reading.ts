/** The site's routes for readers. None needs a session. */

import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../fields';
import { categorySchema, listingSchema, regionSchema } from '../listing';
import { filtersSchema, MAX_QUERY_LENGTH } from '../records';

export const MAX_PAGE_SIZE = 120;
const MAX_REPLY_LENGTH = 10_000;

/** GET /regions */
export const regionsReplySchema = z.object({ regions: z.array(regionSchema) });

/** GET /regions/{regionId}/categories */
export const categoriesReplySchema = z.object({
  categories: z.array(categorySchema),
});

/** Ads without the sorted value come last; ties go newest first, then by id ascending. */
export const sortOrderSchema = z.enum([
  'newest',
  'priceLow',
  'priceHigh',
  'nearest',
]);
export type SortOrder = z.infer<typeof sortOrderSchema>;

/** POST /regions/{regionId}/search. A body keeps search terms out of addresses and logs. */
export const pageRequestSchema = z.object({
  /** A section covers its categories. Absent means all. */
  category: idSchema.optional(),
  /** Every word and "quoted phrase" must appear, ignoring case and accents. */
  query: z.string().max(MAX_QUERY_LENGTH).optional(),
  /** Ads with no price match neither bound. */
  priceMin: z.number().nonnegative().optional(),
  priceMax: z.number().nonnegative().optional(),
  hasImage: z.boolean().optional(),
  /** Inclusive. */
  postedSince: instantSchema.optional(),
  /** By FilterField key; a range uses `<key>Min` and `<key>Max`. */
  fields: filtersSchema.optional(),
  sort: sortOrderSchema.optional(),
  /** Needed by `nearest` and `radiusKm`, which use haversine distance. */
  origin: z.object({ lat: latitudeSchema, lon: longitudeSchema }).optional(),
  radiusKm: z.number().positive().optional(),
  /** The previous page's `nextCursor`. It stays valid when ads come and go. */
  cursor: z.string().max(512).optional(),
  limit: z.int().min(1).max(MAX_PAGE_SIZE).optional(),
});
export type PageRequest = z.infer<typeof pageRequestSchema>;

export const pageReplySchema = z.object({
  listings: z.array(listingSchema),
  nextCursor: z.string().nullable(),
  total: z.int().nonnegative().optional(),
});
export type ListingPage = z.infer<typeof pageReplySchema>;

/** GET /listings/{listingId}; `not_found` once the ad is gone. */
export const listingReplySchema = z.object({ listing: listingSchema });

/** GET /listings/{listingId}/contact. With no relay, `email` is the poster's address, if public. */
export const contactReplySchema = z.object({
  relay: z.boolean(),
  email: emailSchema.nullable(),
});
export type PosterContact = z.infer<typeof contactReplySchema>;

/** POST /listings/{listingId}/replies, answered 204. One `requestId` is relayed once. */
export const relayRequestSchema = z.object({
  requestId: z.guid(),
  fromName: z.string().trim().max(100, 'That name is too long'),
  fromEmail: emailSchema,
  message: z
    .string()
    .trim()
    .min(1, 'Write a message')
    .max(MAX_REPLY_LENGTH, 'A reply holds at most 10,000 characters'),
});
export type RelayRequest = z.infer<typeof relayRequestSchema>;

/** POST /listings/{listingId}/reports, answered 204, or `unsupported` by a site without flagging. */
export const reportRequestSchema = z.object({
  reason: z.enum(['scam', 'spam', 'prohibited', 'miscategorized', 'offensive']),
});
export type ReportReason = z.infer<typeof reportRequestSchema>['reason'];
