/** Cuts the queue into requests that the server will take. */

import {
  isMark,
  MAX_PUSH_RECORDS,
  MAX_RECORD_LENGTH,
  type SyncedRecord,
} from '../../../contract/cloud';

/** In characters of JSON. Far below the server's limit, so a dropped connection wastes little. */
const BATCH_LENGTH = MAX_RECORD_LENGTH;

export const titleOf = (record: SyncedRecord): string =>
  isMark(record) ? record.snapshot?.title ?? 'An unmarked ad' : record.name;

/** Lazy, since measuring a long queue at once would hold up the screen. */
export function* packBatches(
  records: SyncedRecord[],
  onOversized: (record: SyncedRecord) => void,
): Generator<SyncedRecord[]> {
  let batch: SyncedRecord[] = [];
  let room = BATCH_LENGTH;

  for (const record of records) {
    const { length } = JSON.stringify(record);
    if (length > MAX_RECORD_LENGTH) {
      onOversized(record);
      continue;
    }
    if (length > room || batch.length === MAX_PUSH_RECORDS) {
      yield batch;
      batch = [];
      room = BATCH_LENGTH;
    }
    batch.push(record);
    room -= length;
  }
  if (batch.length > 0) {
    yield batch;
  }
}
