/** The stand-in's sync, callable without HTTP: the merge rule applied to maps. */

import {
  asBatch,
  DEFAULT_QUOTAS,
  PULL_PAGE_BYTES,
  PULL_PAGE_RECORDS,
  type PullReply,
  type PushEnvelope,
  type PushReply,
  type SyncedRecord,
} from '../../contract/cloud';
import { serverEditStands } from '../../contract/merge';
import { COLLECTIONS } from '../../server/src/sync/collections';
import {
  refusedForRoom,
  screenPush,
  withRecord,
  type Change,
} from '../../server/src/sync/screening';

export interface MemorySync {
  pull(accountId: string, since?: string | null): PullReply;
  push(accountId: string, batch: PushEnvelope): PushReply;
  forget(accountId: string): void;
}

export interface MemorySyncOptions {
  now?: () => number;
  pageRecords?: number;
  quotaBytes?: number;
}

type Row = Change & { cursor: number; bytes: number };

interface Ledger {
  cursor: number;
  bytes: number;
  /** In the order in which they were written. */
  rows: Map<string, Row>;
}

const iso = (time: number): string => new Date(time).toISOString();

export const createMemorySync = ({
  now = Date.now,
  pageRecords = PULL_PAGE_RECORDS,
  quotaBytes = DEFAULT_QUOTAS.recordBytes,
}: MemorySyncOptions = {}): MemorySync => {
  const ledgers = new Map<string, Ledger>();
  const ledgerOf = (accountId: string): Ledger =>
    ledgers.get(accountId) ?? { cursor: 0, bytes: 0, rows: new Map() };

  return {
    pull: (accountId, since) => {
      const ledger = ledgerOf(accountId);
      const after = since ? Date.parse(since) : 0;
      const page: Row[] = [];
      let bytes = 0;
      for (const row of ledger.rows.values()) {
        const isFull = page.length >= pageRecords || bytes >= PULL_PAGE_BYTES;
        if (isFull && row.cursor !== page.at(-1)?.cursor) {
          break;
        }
        if (row.cursor > after) {
          page.push(row);
          bytes += row.bytes;
        }
      }
      const cursor = page.at(-1)?.cursor ?? ledger.cursor;
      return {
        ...asBatch(page.map(row => row.record)),
        cursor: iso(cursor),
        hasMore: cursor < ledger.cursor,
        serverTime: iso(now()),
      };
    },

    push: (accountId, batch) => {
      const ledger = ledgerOf(accountId);
      ledgers.set(accountId, ledger);
      const { changes, refused } = screenPush(batch, now());
      const cursor = Math.max(ledger.cursor + 1, Math.floor(now()));
      const hasRoom = ledger.bytes < quotaBytes;
      const standing: SyncedRecord[] = [];

      for (const sent of changes) {
        const key = `${sent.collection} ${sent.id}`;
        const stored = ledger.rows.get(key);
        const { merge } = COLLECTIONS[sent.collection];
        const merged = withRecord(sent, merge(stored?.record, sent.record));
        const bytes = Buffer.byteLength(merged.json);
        const growth = bytes - (stored?.bytes ?? 0);
        if (growth > 0 && !hasRoom) {
          refused.push(refusedForRoom(sent));
          continue;
        }
        if (stored && serverEditStands(stored.record, sent.record)) {
          standing.push(merged.record);
        }
        if (merged.record !== stored?.record) {
          ledger.rows.delete(key);
          ledger.rows.set(key, { ...merged, cursor, bytes });
          ledger.cursor = cursor;
          ledger.bytes += growth;
        }
      }
      return { ...asBatch(standing), refused, serverTime: iso(now()) };
    },

    forget: accountId => {
      ledgers.delete(accountId);
    },
  };
};
