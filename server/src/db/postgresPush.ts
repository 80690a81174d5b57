/**
 * Merges a push into PostgreSQL. One statement writes every record that wins outright.
 * The rest come back with the stored copy, go through the shared merge rule, and are written
 * again on the condition that the stored copy is still the one they were merged with.
 */

import { QueryTypes, type Sequelize } from 'sequelize';
import { serverEditStands } from '../../../contract/merge';
import { sessionEnded } from '../refusal';
import { COLLECTIONS, type SyncedRecord } from '../sync/collections';
import {
  refusedForRoom,
  screenPush,
  toBatch,
  withRecord,
  type Change,
} from '../sync/screening';
import type { SyncStore } from '../sync/syncStore';

interface Attempt {
  sent: Change;
  merged: Change;
  /** The cursor of the stored copy that went into `merged`. */
  mergedFrom: number | null;
}

interface Unwritten {
  place: number;
  storedCursor: number | null;
  /** Null when the record lacked only room. */
  storedJson: string | null;
}

export const createPostgresPush = (
  sequelize: Sequelize,
  quotaBytes: number,
): SyncStore['push'] => {
  const write = async (
    sessionId: string,
    attempts: Attempt[],
  ): Promise<Unwritten[]> => {
    const rows = attempts.map(attempt => attempt.merged);
    const result = await sequelize.query<{ unwritten: Unwritten[] | null }>(
      'SELECT write_records($1, $2, $3, $4, $5, $6, $7, $8) AS unwritten',
      {
        bind: [
          sessionId,
          quotaBytes,
          rows.map(row => row.collection),
          rows.map(row => JSON.stringify(row.id)),
          rows.map(row => Date.parse(row.record.updatedAt)),
          rows.map(row => COLLECTIONS[row.collection].sighting(row.record)),
          attempts.map(attempt => attempt.mergedFrom),
          // Lines, because an array would have every quote escaped and unescaped.
          rows.map(row => row.json).join('\n'),
        ],
        type: QueryTypes.SELECT,
        plain: true,
      },
    );
    if (!result?.unwritten) {
      throw sessionEnded();
    }
    return result.unwritten;
  };

  return async ({ sessionId }, envelope) => {
    const { changes, refused } = screenPush(envelope, Date.now());
    const standing = new Map<Change, SyncedRecord>();
    let attempts = changes.map<Attempt>(sent => ({
      sent,
      merged: sent,
      mergedFrom: null,
    }));
    do {
      const retries: Attempt[] = [];
      for (const unwritten of await write(sessionId, attempts)) {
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

    const copies = [...standing].map(([{ collection }, record]) => ({
      collection,
      record,
    }));
    return {
      ...toBatch(copies),
      refused,
      serverTime: new Date().toISOString(),
    };
  };
};
