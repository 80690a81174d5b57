/** What a ledger needs to know about marks and about saved searches. */

import type { z } from 'zod';
import {
  markSchema,
  savedSearchSchema,
  type ListingMark,
  type SavedSearch,
} from '../../../contract';
import {
  keepDeviceFields,
  mergeMark,
  mergeSearch,
} from '../../../contract/merge';

/** Turns a stamp from before a clock correction into what it should have been. */
export type Retime = (stamp: string) => string;

export interface RecordKind<T> {
  name: string;
  schema: z.ZodType<T>;
  idOf(record: T): string;
  merge(server: T | undefined, device: T): T;
  /** Puts back the fields that belong to this device. */
  localize(merged: T, device: T | undefined): T;
  retimed(record: T, retime: Retime): T;
}

export const MARKS: RecordKind<ListingMark> = {
  name: 'marks',
  schema: markSchema,
  idOf: mark => mark.listingId,
  merge: mergeMark,
  localize: merged => merged,
  retimed: (mark, retime) => ({
    ...mark,
    createdAt: retime(mark.createdAt),
    updatedAt: retime(mark.updatedAt),
    ...(mark.observedAt && { observedAt: retime(mark.observedAt) }),
    ...(mark.notedAt && { notedAt: retime(mark.notedAt) }),
  }),
};

export const SEARCHES: RecordKind<SavedSearch> = {
  name: 'searches',
  schema: savedSearchSchema,
  idOf: search => search.id,
  merge: mergeSearch,
  localize: (merged, device) => ({
    ...keepDeviceFields(merged, device),
    // Opened on another device, so what this one counted has been seen.
    ...(merged.lastSeenPostedAt !== device?.lastSeenPostedAt && {
      newCount: 0,
    }),
  }),
  retimed: (search, retime) => ({
    ...search,
    updatedAt: retime(search.updatedAt),
  }),
};
