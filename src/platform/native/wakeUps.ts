/** Background wake-ups: asks the system for them, runs the checks and always tells it when they are done. */

import type BackgroundFetch from 'react-native-background-fetch';
import type { HeadlessEvent } from 'react-native-background-fetch';
import type { AlertNotifier } from '../alerts';

export type WakeCheck = Parameters<AlertNotifier['onWake']>[0];

type Scheduler = Pick<
  typeof BackgroundFetch,
  'configure' | 'stop' | 'finish' | 'NETWORK_TYPE_ANY'
>;

export interface WakeUps extends Pick<AlertNotifier, 'schedule' | 'onWake'> {
  /** Android's wake-up when no screen exists. */
  headlessTask(check: WakeCheck): (event: HeadlessEvent) => Promise<void>;
}

/** Both systems allow about 30 seconds. The rest is for saving what was found. */
export const TIME_ALLOWED_MS = 25_000;

export const createWakeUps = (scheduler: Scheduler): WakeUps => {
  const checks = new Set<WakeCheck>();
  let running: AbortController | null = null;
  let wantedHours: number | null = null;
  let scheduledHours: number | null = null;

  const run = async (taskId: string, due: WakeCheck[]): Promise<void> => {
    const deadline = new AbortController();
    running = deadline;
    const timer = setTimeout(() => deadline.abort(), TIME_ALLOWED_MS);
    await Promise.allSettled(due.map(async check => check(deadline.signal)));
    clearTimeout(timer);
    // A run that outlived its time must not end the next one, which has the same id.
    if (running === deadline) {
      await finish(taskId);
    }
  };

  const finish = (taskId: string): Promise<void> => {
    running = null;
    scheduler.finish(taskId);
    return reschedule();
  };

  const expire = (taskId: string): Promise<void> => {
    running?.abort();
    return finish(taskId);
  };

  // On Android, configuring ends a wake-up in progress and restarts the interval.
  const reschedule = async (): Promise<void> => {
    if (running || wantedHours === null || wantedHours === scheduledHours) {
      return;
    }
    const hours = wantedHours;
    const replacing = Boolean(scheduledHours);
    scheduledHours = hours;
    // iOS keeps a pending request, with its old interval, until it is stopped.
    if (hours === 0 || replacing) {
      await scheduler.stop();
    }
    if (hours === 0 || hours !== scheduledHours) {
      return;
    }
    try {
      await scheduler.configure(
        {
          minimumFetchInterval: hours * 60,
          requiredNetworkType: scheduler.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        taskId => run(taskId, [...checks]),
        expire,
      );
    } catch {
      // iOS refuses while Background App Refresh is off. `permissionState` reports that.
      scheduledHours = null;
    }
  };

  return {
    schedule: intervalHours => {
      wantedHours = intervalHours;
      return reschedule();
    },
    onWake: check => {
      checks.add(check);
      return () => checks.delete(check);
    },
    headlessTask:
      check =>
      ({ taskId, timeout }) =>
        timeout ? expire(taskId) : run(taskId, [check]),
  };
};
