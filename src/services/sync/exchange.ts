/** One round with the server: send what is waiting, then fetch what changed. */

import { chunk } from 'es-toolkit';
import {
  asBatch,
  type RecordBatch,
  type SyncedRecord,
} from '../../../contract/cloud';
import { keepDeviceFields } from '../../../contract/merge';
import type { Disk } from '../../stores/disk';
import type { Replica } from '../../stores/library';
import type { CloudApi } from '../cloud/api';
import type { Authorized } from '../cloud/session';
import { RequestFailure } from '../http';
import { packBatches, titleOf } from './batches';

/** A change that the server would not take. It stays on the device, and in the queue. */
export interface RefusedChange {
  title: string;
  reason: string;
}

interface Round {
  api: CloudApi;
  authorized: Authorized;
  replica: Replica;
  disk: Disk;
  /** Aborts when another account's library is opened. */
  signal: AbortSignal;
}

/** Few enough that merging and storing them does not hold up a frame for long. */
const RECORDS_PER_SLICE = 200;

const TOO_LARGE = 'It is too large to sync.';

const withoutDeviceFields = (batch: RecordBatch): RecordBatch => ({
  ...batch,
  searches: batch.searches.map(search => keepDeviceFields(search, undefined)),
});

export const exchange = async ({
  api,
  authorized,
  replica,
  disk,
  signal,
}: Round): Promise<RefusedChange[]> => {
  const refused = new Map<SyncedRecord, string>();

  /** Called after each wait, so that nothing passes between two accounts. */
  const assertSameOwner = (): void => {
    if (signal.aborted) {
      throw new RequestFailure('cancelled');
    }
  };

  const pushBatch = async (records: SyncedRecord[]): Promise<void> => {
    const batch = asBatch(records);
    const reply = await authorized(token =>
      api.push(token, withoutDeviceFields(batch), { signal }),
    );
    assertSameOwner();
    for (const { collection, index, code, message } of reply.refused) {
      const record = batch[collection][index];
      if (record) {
        refused.set(record, code === 'too_large' ? TOO_LARGE : message);
      }
    }
    const accepted = records.filter(record => !refused.has(record));
    replica.correctClock(reply.serverTime);
    replica.acknowledge(asBatch(accepted));
    replica.absorb(reply);
  };

  const push = async (): Promise<void> => {
    assertSameOwner();
    const { marks, searches } = replica.outbox();
    const batches = packBatches(
      [...searches, ...marks].filter(record => !refused.has(record)),
      record => refused.set(record, TOO_LARGE),
    );
    for (const batch of batches) {
      await pushBatch(batch);
    }
  };

  const pull = async (): Promise<void> => {
    for (let hasMore = true; hasMore; ) {
      const { cursor } = replica.store.getState();
      const page = await authorized(token =>
        api.pull(token, cursor, { signal }),
      );
      assertSameOwner();
      replica.correctClock(page.serverTime);
      for (const slice of chunk(
        [...page.searches, ...page.marks],
        RECORDS_PER_SLICE,
      )) {
        replica.absorb(asBatch(slice));
        await disk.flush();
        assertSameOwner();
      }
      replica.advance(page);
      hasMore = page.hasMore;
    }
  };

  await push();
  await pull();
  // A merge can leave the device knowing something that the server does not.
  await push();
  return Array.from(refused, ([record, reason]) => ({
    title: titleOf(record),
    reason,
  }));
};
