/** Checks saved searches for new matches, and tells the reader of each once. */

import { millisecondsInMinute } from 'date-fns/constants';
import { difference } from 'es-toolkit';
import type { SearchTerms } from '../../../contract';
import { unreadIn } from '../../rules/alerts/searchTally';
import { sameTerms } from '../../rules/alerts/terms';
import { afterViewing, type Viewing } from '../../rules/alerts/viewing';
import { type AlertStores, createAlertStores } from '../../stores/alerts';
import type { SearchesState } from '../../stores/library';
import type { Core, Feature } from '../core';
import type { Hunting } from '../hunting';
import type { Watch } from '../watch';
import { type Announcer, createAnnouncer } from './announcer';
import { createChecker } from './checker';
import { createRounds, type Rounds } from './rounds';
import { keepScheduled } from './schedule';
import { createTallyBook } from './tallyBook';

/** iOS sends no wake-ups to an app that stays in front. */
const CATCH_UP_EVERY_MS = 10 * millisecondsInMinute;

export interface Alerts
  extends Feature,
    Rounds,
    Pick<AlertStores, 'tallies' | 'quietHours'>,
    Pick<Announcer, 'permission' | 'askPermission'> {
  /** The reader has the search open, and these ads are on the page. */
  noteViewing(searchId: string, viewing: Viewing): void;
  /** When the oldest unread match of these terms was posted. "Posted today" must reach back to its day. */
  unreadSince(terms: SearchTerms): number | undefined;
}

const hasNewTerms = (now: SearchesState, before: SearchesState): boolean =>
  difference(now.inUse, before.inUse).some(
    search =>
      !before.inUse.some(old => old.id === search.id && sameTerms(old, search)),
  );

export const createAlerts = (
  core: Core,
  hunting: Hunting,
  watch: Watch,
): Alerts => {
  const { searches } = core.library;
  const stores = createAlertStores(core.disk);
  const { tallies, quietHours, pace } = stores;
  const book = createTallyBook(core, stores, hunting);
  const announcer = createAnnouncer(core, stores, book);
  const checker = createChecker(core, stores, book, hunting);
  const rounds = createRounds({
    core,
    stores,
    book,
    checker,
    announcer,
    watch,
  });

  const report = (error: Error): void =>
    core.device.crashReporter?.report(error);
  const catchUp = (): void => {
    rounds.catchUp().catch(report);
  };

  return {
    ...rounds,
    tallies,
    quietHours,
    permission: announcer.permission,
    askPermission: announcer.askPermission,

    noteViewing: (searchId, viewing) => {
      book.amend(searchId, (tally, search) =>
        afterViewing(tally, viewing, search, Date.now()),
      );
      if (viewing.fromTop && viewing.liveRegionIds.length > 0) {
        searches.noteCheck(searchId, {
          lastCheckedAt: new Date().toISOString(),
        });
      }
    },

    unreadSince: terms => {
      const entry = book
        .entries()
        .find(({ search }) => sameTerms(search, terms));
      return entry && unreadIn(entry.tally).at(-1)?.postedMs;
    },

    load: async () => {
      await Promise.all([tallies.load(), quietHours.load(), pace.load()]);
      book.open();
    },

    start: () => {
      const timer = setInterval(catchUp, CATCH_UP_EVERY_MS);
      const stops = [
        () => clearInterval(timer),
        keepScheduled(core, report),
        core.connectivity.subscribe(({ online }) => online && catchUp()),
        searches.store.subscribe(
          (now, before) => hasNewTerms(now, before) && catchUp(),
        ),
      ];
      return () => stops.forEach(stop => stop());
    },

    onForeground: () => {
      announcer.readPermission();
      catchUp();
    },
  };
};
