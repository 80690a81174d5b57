/** Decides when to sync, and runs one round at a time. */

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform/surroundings';
import type { Disk } from '../../stores/disk';
import type { Replica } from '../../stores/library';
import type { CloudApi } from '../cloud/api';
import { hasStatus } from '../cloud/refusal';
import type { Session } from '../cloud/session';
import { RequestFailure, type FailureKind } from '../http';
import { retryDelayMs } from './backoff';
import { exchange, type RefusedChange } from './exchange';

/** Lets the ring be drawn first, and gathers a run of marks into one request. */
const CHANGE_DELAY_MS = 500;

export type SyncFailure = FailureKind | 'device';

export interface SyncActivity {
  syncing: boolean;
  /** Why the last round did not finish. */
  failure: SyncFailure | null;
  refused: RefusedChange[];
}

export interface SyncNeeds {
  api: CloudApi;
  session: Session;
  replica: Replica;
  disk: Disk;
  connectivity: Pick<StoreApi<{ online: boolean }>, 'getState' | 'subscribe'>;
}

export interface Sync {
  activity: StoreApi<SyncActivity>;
  now(): Promise<void>;
  start(): Unsubscribe;
}

const AT_REST: SyncActivity = { syncing: false, failure: null, refused: [] };

export const createSync = ({
  api,
  session,
  replica,
  disk,
  connectivity,
}: SyncNeeds): Sync => {
  const activity = createStore(() => AT_REST);
  let ownership = new AbortController();
  let lastRound = Promise.resolve();
  let nextRound: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let started = false;

  const cancelTimer = (): void => {
    clearTimeout(timer);
    timer = undefined;
  };

  /** A wait already under way stands, so a change does not cut a backoff short. */
  const later = (delayMs: number): void => {
    if (started) {
      timer ??= setTimeout(now, delayMs);
    }
  };

  const round = async (): Promise<void> => {
    nextRound = null;
    cancelTimer();
    const { owner } = replica.store.getState();
    if (!owner || !connectivity.getState().online) {
      return;
    }
    const { signal } = ownership;
    const authorized = session.as(owner.id);
    const report = (outcome: Partial<SyncActivity>): void =>
      activity.setState(
        signal.aborted ? AT_REST : { ...outcome, syncing: false },
      );

    activity.setState({ syncing: true });
    try {
      const refused = await exchange({
        api,
        authorized,
        replica,
        disk,
        signal,
      });
      // A background task may be ended as soon as this round is over.
      await disk.flush();
      failures = 0;
      report({ failure: null, refused });
    } catch (error) {
      const canRetry = !signal.aborted && !hasStatus(error, 401);
      const kind = error instanceof RequestFailure ? error.kind : 'device';
      report({ failure: canRetry ? kind : null });
      if (canRetry) {
        failures += 1;
        cancelTimer();
        later(retryDelayMs(failures, error));
      }
    }
  };

  const now = (): Promise<void> => {
    nextRound ??= lastRound.then(round);
    lastRound = nextRound;
    return nextRound;
  };

  replica.store.subscribe((state, before) => {
    if (state.owner?.id !== before.owner?.id) {
      ownership.abort();
      ownership = new AbortController();
      failures = 0;
      activity.setState(AT_REST);
    } else if (state.owner && state.changeCount !== before.changeCount) {
      later(CHANGE_DELAY_MS);
    }
  });

  return {
    activity,
    now,
    start: () => {
      started = true;
      now();
      const stopWatching = connectivity.subscribe(({ online }, before) => {
        if (online && !before.online) {
          failures = 0;
          now();
        }
      });
      return () => {
        started = false;
        cancelTimer();
        stopWatching();
      };
    },
  };
};
