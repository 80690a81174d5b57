/** Sends a search's one notification, when it has news and the reader may be disturbed. */

import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlertPermission } from '../../platform';
import { mapUnread, unreadIn } from '../../rules/alerts/searchTally';
import { isQuiet } from '../../rules/alerts/timing';
import { savedSearchLink } from '../../rules/links';
import type { AlertStores } from '../../stores/alerts';
import type { Core } from '../core';
import { type Entry, notificationIdOf, type TallyBook } from './tallyBook';

export interface Announcer {
  /** Null until the system has answered. */
  permission: StoreApi<{ state: AlertPermission | null }>;
  readPermission(): Promise<AlertPermission | null>;
  /** Shows the system's question, if it has never been shown. */
  askPermission(): Promise<void>;
  isQuietNow(): boolean;
  announce(searchId: string): Promise<void>;
  /** For news that the reader has watched come in. */
  skipAnnouncing(searchId: string): void;
}

export const createAnnouncer = (
  { device: { notifier }, disk }: Core,
  { quietHours }: AlertStores,
  book: TallyBook,
): Announcer => {
  const permission = createStore<{ state: AlertPermission | null }>(() => ({
    state: null,
  }));
  const readPermission: Announcer['readPermission'] = async () => {
    const state = await notifier.permissionState().catch(() => null);
    permission.setState({ state });
    return state;
  };
  const isQuietNow = (): boolean => isQuiet(quietHours.get(), Date.now());

  const withNews = (searchId: string): Entry | undefined => {
    const entry = book.find(searchId);
    return entry?.search.alertsOn &&
      unreadIn(entry.tally).some(ad => !ad.announced)
      ? entry
      : undefined;
  };

  const noteAnnounced = (searchId: string, notified: boolean): void =>
    book.amend(searchId, tally => ({
      ...mapUnread(tally, ads => ads.map(ad => ({ ...ad, announced: true }))),
      notified: notified || tally.notified,
    }));

  const announce: Announcer['announce'] = async searchId => {
    if (
      !withNews(searchId) ||
      isQuietNow() ||
      (await readPermission()) !== 'granted'
    ) {
      return;
    }
    // The badge is stored before the notification and the receipt after it. A kill in
    // between then loses nothing, and the repeat replaces the first under the same id.
    book.amend(searchId, tally => ({ ...tally, notified: true }));
    await disk.flush().catch(noop);
    const entry = withNews(searchId);
    if (entry) {
      const unread = unreadIn(entry.tally);
      await notifier
        .notify(entry.search.name, unread.length, {
          id: notificationIdOf(searchId),
          body: unread[0]?.headline ?? '',
          link: savedSearchLink(searchId),
        })
        // One that the system refuses stays owed, for the next check.
        .then(() => noteAnnounced(searchId, true), noop);
    }
  };

  return {
    permission,
    readPermission,
    isQuietNow,
    announce,
    skipAnnouncing: searchId => noteAnnounced(searchId, false),
    askPermission: async () => {
      if ((await readPermission()) === 'not-asked') {
        await notifier.requestPermission().catch(noop);
        await readPermission();
      }
    },
  };
};
