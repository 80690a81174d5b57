/** Sync of marks and saved searches. Both routes take an account's bearer token. */

import { z } from 'zod';
import { instantSchema } from '../fields';
import {
  type ListingMark,
  markSchema,
  type SavedSearch,
  savedSearchSchema,
} from '../records';

const recordBatchSchema = z.object({
  marks: z.array(markSchema),
  searches: z.array(savedSearchSchema),
});
export type RecordBatch = z.infer<typeof recordBatchSchema>;
export type CollectionName = keyof RecordBatch;
export type SyncedRecord = RecordBatch[CollectionName][number];

export const isMark = (record: SyncedRecord): record is ListingMark =>
  'listingId' in record;

export const asBatch = (records: SyncedRecord[]): RecordBatch => ({
  marks: records.filter(isMark),
  searches: records.filter((record): record is SavedSearch => !isMark(record)),
});

/** GET /sync. `since` is an earlier reply's `cursor`; without it, everything is sent. */
export const pullQuerySchema = z.object({ since: instantSchema.optional() });

export const pullReplySchema = recordBatchSchema.extend({
  cursor: instantSchema,
  /** Pull again from `cursor` until this is false. */
  hasMore: z.boolean(),
  serverTime: instantSchema,
});
export type PullReply = z.infer<typeof pullReplySchema>;

/** PUT /sync takes a RecordBatch. Records are judged one by one, so this checks only the envelope. */
export const pushEnvelopeSchema = z.object({
  marks: z.array(z.unknown()).default([]),
  searches: z.array(z.unknown()).default([]),
});
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;

const refusedRecordSchema = z.object({
  collection: recordBatchSchema.keyof(),
  /** Its place in the array that was sent. */
  index: z.int().nonnegative(),
  /** Its `listingId` or `id`; null where that is what is wrong. */
  id: z.string().nullable(),
  /** Only `storage_full` can pass later without the record changing. */
  code: z.enum(['invalid', 'too_large', 'storage_full']),
  /** A path in the record, such as `snapshot.price`; null for the whole of it. */
  field: z.string().nullable(),
  message: z.string(),
});
export type RefusedRecord = z.infer<typeof refusedRecordSchema>;

/**
 * Answers PUT /sync with 200. Every record that is not in `refused` is merged and durable.
 * `marks` and `searches` hold the server's copy, after the merge, of each record whose edit
 * lost or tied: a pull may never bring those, since they need not have changed.
 */
export const pushReplySchema = recordBatchSchema.extend({
  refused: z.array(refusedRecordSchema),
  serverTime: instantSchema,
});
export type PushReply = z.infer<typeof pushReplySchema>;
