/** A round is a sync, then the searches, then the favorites. Rounds take turns. */

import pLimit from 'p-limit';
import { regionsWhere } from '../../rules/alerts/searchTally';
import { isDue } from '../../rules/alerts/timing';
import type { AlertStores } from '../../stores/alerts';
import type { Core } from '../core';
import type { Watch } from '../watch';
import type { Announcer } from './announcer';
import type { Checker, Errand } from './checker';
import { intervalHoursOf } from './schedule';
import type { Entry, TallyBook } from './tallyBook';

/** A slow cloud must leave most of a wake-up for the site. */
const SYNC_PATIENCE_MS = 5000;

export interface Rounds {
  /** Checks all that has alerts on. The system spaces wake-ups, so an early one counts too. */
  wake(deadline: AbortSignal): Promise<void>;
  /** Checks what is due, and regions that have failed or have yet to answer. */
  catchUp(): Promise<void>;
  /** Checks every search, for a reader who is watching the badges. */
  checkNow(): Promise<'checked' | 'told-to-wait'>;
}

interface RoundNeeds {
  core: Core;
  stores: AlertStores;
  book: TallyBook;
  checker: Checker;
  announcer: Announcer;
  watch: Watch;
}

export const createRounds = ({
  core,
  stores: { pace },
  book,
  checker,
  announcer,
  watch,
}: RoundNeeds): Rounds => {
  const inTurn = pLimit(1);
  // Hundreds of favorites take minutes, which the next round's searches must not wait for.
  const favoritesInTurn = pLimit(1);
  const mayAsk = (): boolean =>
    core.connectivity.getState().online && !checker.mustWait();
  const isDueNow = (lastCheckedAt: string | null): boolean =>
    isDue(intervalHoursOf(core), lastCheckedAt, Date.now());

  /** A search with no region to ask still gets its turn to announce what was held back. */
  const errands = (regionsOf: (entry: Entry) => string[]): Errand[] =>
    book.entries().map(entry => ({
      ...entry,
      regionIds: mayAsk() ? regionsOf(entry) : [],
    }));

  /** What was read, crossed off or deleted on another device must raise no alert here. */
  const syncFirst = (deadline?: AbortSignal): Promise<void> =>
    new Promise(resolve => {
      const proceed = (): void => {
        clearTimeout(timer);
        resolve();
      };
      const timer = setTimeout(proceed, SYNC_PATIENCE_MS);
      // Android pauses timers in the background, but not the deadline.
      deadline?.addEventListener('abort', proceed);
      core.cloud.sync.now().then(proceed, proceed);
    });

  const checkFavorites = (
    isTime: (lastCheckedAt: string | null) => boolean,
    deadline?: AbortSignal,
  ): Promise<void> =>
    favoritesInTurn(async () => {
      if (
        isTime(pace.get().favoritesCheckedAt) &&
        mayAsk() &&
        !deadline?.aborted
      ) {
        await watch.recheck(deadline);
        pace.update({ favoritesCheckedAt: new Date().toISOString() });
      }
      if (!announcer.isQuietNow()) {
        await watch.announceDrops();
      }
    });

  const isSearchDue = ({ search }: Entry): boolean =>
    search.alertsOn && isDueNow(search.lastCheckedAt);

  const regionsDue = (entry: Entry): string[] =>
    isSearchDue(entry)
      ? entry.search.regionIds
      : regionsWhere(
          entry.tally,
          ({ failed, startedAt }) =>
            startedAt !== null || (failed && entry.search.alertsOn),
        );

  const mayAnnounce = (entry: Entry): boolean =>
    regionsDue(entry).length > 0 || entry.search.newCount > 0;

  return {
    wake: async deadline => {
      await inTurn(async () => {
        await syncFirst(deadline);
        await checker.check(
          errands(({ search }) => (search.alertsOn ? search.regionIds : [])),
          announcer.announce,
          deadline,
        );
      });
      await checkFavorites(() => true, deadline);
    },

    catchUp: async () => {
      await inTurn(async () => {
        if (book.entries().some(mayAnnounce)) {
          await syncFirst();
        }
        await checker.check(errands(regionsDue), announcer.announce);
      });
      await checkFavorites(isDueNow);
    },

    checkNow: () =>
      inTurn(async () => {
        await syncFirst();
        await checker.check(
          errands(({ search }) => search.regionIds),
          announcer.skipAnnouncing,
        );
        return checker.mustWait() ? 'told-to-wait' : 'checked';
      }),
  };
};
