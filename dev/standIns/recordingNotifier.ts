/** An AlertNotifier that records its calls in a list, and lets a test play the system's part. */

import {
  type AlertDetail,
  type AlertNotifier,
  type AlertPermission,
  alertTitle,
  type Unsubscribe,
} from '../../src/platform';

export type NotifierCall =
  | { call: 'schedule'; intervalHours: number }
  | { call: 'notify' | 'announce'; title: string; detail?: AlertDetail }
  | { call: 'withdraw'; id: string }
  | { call: 'requestPermission' };

export interface RecordingNotifier extends AlertNotifier {
  calls: NotifierCall[];
  permission: AlertPermission;
  /** What the reader says when asked for permission. */
  answer: AlertPermission;
  wake(deadline?: AbortSignal): Promise<void>;
  tap(link: string): void;
}

const subscribeTo =
  <T>(listeners: Set<T>) =>
  (listener: T): Unsubscribe => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

export const createRecordingNotifier = (
  onCall?: (call: NotifierCall) => void,
): RecordingNotifier => {
  const checks = new Set<(deadline: AbortSignal) => Promise<void>>();
  const tapListeners = new Set<(link: string) => void>();
  const record = async (call: NotifierCall): Promise<void> => {
    notifier.calls.push(call);
    onCall?.(call);
  };

  const notifier: RecordingNotifier = {
    calls: [],
    permission: 'not-asked',
    answer: 'granted',
    wake: async (deadline = new AbortController().signal) => {
      await Promise.all([...checks].map(check => check(deadline)));
    },
    tap: link => tapListeners.forEach(listener => listener(link)),

    schedule: intervalHours => record({ call: 'schedule', intervalHours }),
    notify: (name, count, detail) =>
      record({ call: 'notify', title: alertTitle(name, count), detail }),
    announce: (title, detail) => record({ call: 'announce', title, detail }),
    withdraw: id => record({ call: 'withdraw', id }),
    permissionState: async () => notifier.permission,
    requestPermission: async () => {
      await record({ call: 'requestPermission' });
      notifier.permission = notifier.answer;
      return notifier.permission;
    },
    onWake: subscribeTo(checks),
    onTap: subscribeTo(tapListeners),
    launchLink: async () => null,
  };
  return notifier;
};
