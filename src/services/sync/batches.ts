/** Cuts the queue into requests that the server will take. */

import type { ListingMark, SavedSearch } from '../../../contract';
import {
  MAX_PUSH_RECORDS,
  MAX_RECORD_LENGTH,
  type RecordBatch,
} from '../../../contract/cloud';

export type SyncedRecord = ListingMark | SavedSearch;

/** In characters of JSON. Far below the server's limit, so a dropped connection wastes little. */
const BATCH_LENGTH = MAX_RECORD_LENGTH;

const isMark = (record: SyncedRecord): record is ListingMark =>
  'listingId' in record;

export const titleOf = (record: SyncedRecord): string =>
  isMark(record) ? record.snapshot?.title ?? 'An unmarked ad' : record.name;

export const asBatch = (records: SyncedRecord[]): RecordBatch => ({
  marks: records.filter(isMark),
  searches: records.filter((record): record is SavedSearch => !isMark(record)),
});

export const packBatches = (
  records: SyncedRecord[],
): { batches: SyncedRecord[][]; oversized: SyncedRecord[] } => {
  const batches: SyncedRecord[][] = [];
  const oversized: SyncedRecord[] = [];
  let open: SyncedRecord[] = [];
  let room = 0;

  for (const record of records) {
    const { length } = JSON.stringify(record);
    if (length > MAX_RECORD_LENGTH) {
      oversized.push(record);
      continue;
    }
    if (length > room || open.length === MAX_PUSH_RECORDS) {
      open = [];
      room = BATCH_LENGTH;
      batches.push(open);
    }
    open.push(record);
    room -= length;
  }
  return { batches, oversized };
};
