/** What a reader makes, and what syncs between their devices. */

import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { listingSchema } from './listing';

export const MAX_REGIONS = 5;
export const MAX_QUERY_LENGTH = 500;
export const MAX_SEARCH_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_FILTER_TEXT_LENGTH = 200;

/** The category code of a search across every category. */
export const ALL_CATEGORIES = '';

export const markSchema = z.object({
  listingId: idSchema,
  kind: z.enum(['favorite', 'crossed']),
  /** Null on a tombstone. */
  snapshot: listingSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  /** When a device last saw `snapshot.removed` change. Not an edit. */
  observedAt: instantSchema.optional(),
  note: z.string().max(MAX_NOTE_LENGTH).optional(),
  /** When the note was last written or cleared. */
  notedAt: instantSchema.optional(),
});
export type ListingMark = z.infer<typeof markSchema>;
export type MarkKind = ListingMark['kind'];

export const filtersSchema = z.record(
  z.string().max(64),
  z.union([z.string().max(MAX_FILTER_TEXT_LENGTH), z.number(), z.boolean()]),
);
export type Filters = z.infer<typeof filtersSchema>;

export const searchTermsSchema = z.object({
  regionIds: z.array(idSchema).min(1).max(MAX_REGIONS),
  categoryCode: z.string().max(128),
  query: z.string().max(MAX_QUERY_LENGTH),
  filters: filtersSchema,
});
export type SearchTerms = z.infer<typeof searchTermsSchema>;

export const savedSearchSchema = searchTermsSchema.extend({
  id: z.guid(),
  name: z.string().min(1).max(MAX_SEARCH_NAME_LENGTH),
  alertsOn: z.boolean(),
  lastCheckedAt: instantSchema.nullable(),
  lastSeenPostedAt: instantSchema.nullable(),
  newCount: z.int().nonnegative(),
  updatedAt: instantSchema,
  deleted: z.boolean(),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;
