/**
 * Merges a push into PostgreSQL. One statement writes every record that wins outright.
 * The rest come back with the stored copy, go through the shared merge rule, and are written
 * again on the condition that the stored copy is still the one they were merged with.
 */

import type { Sequelize } from 'sequelize';
import { asBatch, type SyncedRecord } from '../../../contract/cloud';
import { serverEditStands } from '../../../contract/merge';
import { COLLECTIONS } from '../sync/collections';
import {
  refusedForRoom,
  screenPush,
  withRecord,
  type Change,
} from '../sync/screening';
import type { SyncStore } from '../sync/syncStore';
import { createRecordWriter, type Write } from './recordWriter';

interface Attempt extends Write {
  sent: Change;
}

export const createPostgresPush = (
  sequelize: Sequelize,
  quotaBytes: number,
): SyncStore['push'] => {
  const write = createRecordWriter(sequelize, quotaBytes);

  return async (caller, envelope) => {
    const { changes, refused } = screenPush(envelope, Date.now());
    const standing = new Map<Change, SyncedRecord>();
    let attempts = changes.map<Attempt>(sent => ({
      sent,
      merged: sent,
      mergedFrom: null,
    }));
    do {
      const retries: Attempt[] = [];
      for (const unwritten of await write(caller, attempts)) {
        const { sent } = attempts[unwritten.place] as Attempt;
        if (unwritten.storedJson === null) {
          standing.delete(sent);
          refused.push(refusedForRoom(sent));
          continue;
        }
        const stored: SyncedRecord = JSON.parse(unwritten.storedJson);
        const merged = COLLECTIONS[sent.collection].merge(stored, sent.record);
        if (serverEditStands(stored, sent.record)) {
          standing.set(sent, merged);
        }
        if (merged !== stored) {
          retries.push({
            sent,
            merged: withRecord(sent, merged),
            mergedFrom: unwritten.storedCursor,
          });
        }
      }
      attempts = retries;
    } while (attempts.length > 0);

    return {
      ...asBatch([...standing.values()]),
      refused,
      serverTime: new Date().toISOString(),
    };
  };
};
