/** The library as sync sees it: whose it is, what is waiting, and how far it has read. */

import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ListingMark, SavedSearch } from '../../../contract';
import type { PullReply, RecordBatch } from '../../../contract/cloud';
import type { Disk } from '../disk';
import type { Clock } from './clock';
import { createLedger, shelfOf, type Ledger } from './ledger';
import { MARKS, SEARCHES, type Retime } from './recordKinds';

const OWNER_KEY = 'library/owner';

const ownerSchema = z.object({ id: z.string(), email: z.string() });
export type Owner = z.infer<typeof ownerSchema>;

const progressSchema = z.object({
  cursor: z.string().nullable().default(null),
  /** By the device's own clock, which is the one that the reader sees. */
  lastSyncedAt: z.string().nullable().default(null),
});
type Progress = z.infer<typeof progressSchema>;

export interface ReplicaState extends Progress {
  owner: Owner | null;
  waiting: number;
  /** Grows with each change made on this device. */
  changeCount: number;
}

export interface Replica {
  store: StoreApi<ReplicaState>;
  /** Switches to an account's records. Those made while signed out join them. */
  open(owner: Owner, serverTime: string): Promise<void>;
  /** Switches to an empty library. The account's records and queue stay stored. */
  close(): Promise<void>;
  /** Closes the account's library and deletes it from the device. */
  discard(): Promise<void>;
  outbox(): RecordBatch;
  acknowledge(accepted: RecordBatch): void;
  /** Merges in the server's copies. */
  absorb(copies: RecordBatch): void;
  /** Moves past a page, once all of it is absorbed. */
  advance(page: Pick<PullReply, 'cursor' | 'hasMore'>): void;
  correctClock(serverTime: string): void;
}

interface ReplicaParts {
  replica: Replica;
  marks: Ledger<ListingMark>;
  searches: Ledger<SavedSearch>;
  load(): Promise<void>;
}

const progressKey = (owner: Owner | null): string =>
  `${shelfOf(owner?.id ?? null)}/progress`;

export const createReplica = (
  disk: Disk,
  clock: Clock,
  deviceTime: () => number,
): ReplicaParts => {
  const store = createStore<ReplicaState>(() => ({
    ...progressSchema.parse({}),
    owner: null,
    waiting: 0,
    changeCount: 0,
  }));
  const publish = (change: Partial<ReplicaState> = {}): void =>
    store.setState({
      ...change,
      waiting: marks.queueLength() + searches.queueLength(),
    });
  const countChange = (): void =>
    publish({ changeCount: store.getState().changeCount + 1 });
  const marks = createLedger(disk, MARKS, countChange);
  const searches = createLedger(disk, SEARCHES, countChange);

  /** The step returned runs in one tick, so no change falls between two libraries. */
  const prepare = async (
    owner: Owner | null,
  ): Promise<(retime?: Retime) => void> => {
    const [switchMarks, switchSearches, progress] = await Promise.all([
      marks.prepare(owner?.id ?? null),
      searches.prepare(owner?.id ?? null),
      disk.read(progressKey(owner), progressSchema),
    ]);
    return (retime = stamp => stamp) => {
      switchMarks(retime);
      switchSearches(retime);
      publish({ ...(progress ?? progressSchema.parse({})), owner });
    };
  };

  const close = async (lastAct?: () => void): Promise<void> => {
    const commit = await prepare(null);
    if (store.getState().owner) {
      lastAct?.();
      disk.write(OWNER_KEY, null);
      commit();
    }
  };

  const replica: Replica = {
    store,
    open: async (owner, serverTime) => {
      if (owner.id !== store.getState().owner?.id) {
        // Reading takes a while, and the server's time is only true now.
        const errorMs = clock.errorAgainst(serverTime);
        const commit = await prepare(owner);
        commit(clock.correct(errorMs));
        // After the joined rows, so that a kill among them leaves the device's own library open.
        disk.write(OWNER_KEY, owner);
      }
    },
    close: () => close(),
    discard: () =>
      close(() => {
        disk.erase(progressKey(store.getState().owner));
        marks.erase();
        searches.erase();
      }),
    outbox: () => ({ marks: marks.queued(), searches: searches.queued() }),
    acknowledge: accepted => {
      marks.acknowledge(accepted.marks);
      searches.acknowledge(accepted.searches);
      publish();
    },
    absorb: copies => {
      marks.absorb(copies.marks);
      searches.absorb(copies.searches);
      publish();
    },
    correctClock: serverTime => clock.correct(clock.errorAgainst(serverTime)),
    advance: page => {
      const { owner, lastSyncedAt } = store.getState();
      const progress: Progress = {
        cursor: page.cursor,
        lastSyncedAt: page.hasMore
          ? lastSyncedAt
          : new Date(deviceTime()).toISOString(),
      };
      disk.write(progressKey(owner), progress);
      publish(progress);
    },
  };

  return {
    replica,
    marks,
    searches,
    load: async () => {
      const owner = await disk.read(OWNER_KEY, ownerSchema.nullable());
      const commit = await prepare(owner ?? null);
      commit();
    },
  };
};
