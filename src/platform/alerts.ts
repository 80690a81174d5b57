/** Local notifications, and the background wake-ups that produce them. */

import type { Unsubscribe } from './surroundings';

export type AlertPermission =
  | 'granted'
  | 'not-asked'
  | 'notifications-denied'
  | 'background-denied';

export interface AlertDetail {
  /** A later notification with this id replaces the earlier one. */
  id: string;
  /** Plain text, never markup. */
  body: string;
  /** The redpencil:// link that a tap opens. */
  link: string;
}

export interface AlertNotifier {
  /** Wakes the app about this often. Zero stops the wake-ups. */
  schedule(intervalHours: number): Promise<void>;
  /** Shows "<searchName>: <count> new". */
  notify(
    searchName: string,
    count: number,
    detail?: AlertDetail,
  ): Promise<void>;
  permissionState(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  /** Shows news that is not about a search, such as a price drop. */
  announce(title: string, detail: AlertDetail): Promise<void>;
  withdraw(id: string): Promise<void>;
  /** Runs `check` at each wake-up. The signal aborts when the system's time is up. */
  onWake(check: (deadline: AbortSignal) => Promise<void>): Unsubscribe;
  /** The link of the notification whose tap started the app. */
  launchLink(): Promise<string | null>;
  onTap(listener: (link: string) => void): Unsubscribe;
}

export const alertTitle = (searchName: string, count: number): string =>
  `${searchName}: ${count} new`;
