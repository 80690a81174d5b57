/** Asks the site about saved searches, a few requests at a time, and enters what it finds. */

import { millisecondsInMinute } from 'date-fns/constants';
import { countBy, identity, sortBy } from 'es-toolkit';
import pLimit from 'p-limit';
import type { SavedSearch } from '../../../contract';
import {
  afterCheck,
  type Appraisal,
  newestKnown,
  type RegionTally,
} from '../../rules/alerts/regionTally';
import {
  mapRegions,
  type SearchTally,
  unreadIn,
  wasRead,
} from '../../rules/alerts/searchTally';
import { criteriaOf } from '../../rules/alerts/terms';
import { hasElapsed } from '../../rules/alerts/timing';
import { printAd, withDots } from '../../rules/printedAd';
import type { AlertStores } from '../../stores/alerts';
import type { Core } from '../core';
import { RequestFailure } from '../http';
import type { Hunting } from '../hunting';
import { isRateLimited } from '../site';
import { fetchHaul } from './fetchHaul';
import type { Entry, TallyBook } from './tallyBook';

export const REQUESTS_AT_ONCE = 6;

/** For a 429 that does not say how long. */
const USUAL_WAIT_MS = millisecondsInMinute;

export interface Errand extends Entry {
  regionIds: string[];
}

type Outcome = 'answered' | 'failed' | 'put-off';

export interface Checker {
  /** Whether the site has asked to be left alone for now. */
  mustWait(): boolean;
  /** Starts with the search that has waited longest, and calls `onChecked` as each is done. */
  check(
    errands: Errand[],
    onChecked: (searchId: string) => Promise<void> | void,
    deadline?: AbortSignal,
  ): Promise<void>;
}

/** Tells the reader's other devices where a search that was just saved or edited starts. */
const withStartShared = (tally: SearchTally): SearchTally =>
  unreadIn(tally).length > 0
    ? tally
    : {
        ...tally,
        lastSeenMs: Math.max(
          tally.lastSeenMs,
          ...Object.values(tally.regions).map(newestKnown),
        ),
      };

export const createChecker = (
  { site, settings, library }: Core,
  { pace }: AlertStores,
  book: TallyBook,
  hunting: Hunting,
): Checker => {
  const mustWait = (): boolean =>
    !hasElapsed(pace.get().waitMs, pace.get().toldToWaitAt, Date.now());

  const appraisalOf = ({ search, tally }: Entry): Appraisal => {
    const verdictOn = hunting.judge(search);
    return {
      isWanted: ad =>
        !ad.removed && verdictOn(ad) === 'wanted' && !wasRead(tally, ad.id),
      headlineOf: ad => {
        const { title, price } = printAd(ad, settings.get().smartDisplay);
        return withDots(title, price);
      },
    };
  };

  const checkRegion = async (
    search: SavedSearch,
    regionId: string,
    silentRegions: Set<string>,
    deadline?: AbortSignal,
  ): Promise<Outcome> => {
    // The search may be opened, edited or deleted while the site answers.
    const current = (): RegionTally | undefined => {
      const tally = book.find(search.id)?.tally;
      return tally?.criteria === criteriaOf(search)
        ? tally.regions[regionId]
        : undefined;
    };
    const enter = (
      outcome: Outcome,
      change: (region: RegionTally, tally: SearchTally) => RegionTally,
    ): Outcome => {
      if (!current()) {
        return 'put-off';
      }
      book.amend(search.id, tally =>
        mapRegions(tally, (each, id) =>
          id === regionId ? change(each, tally) : each,
        ),
      );
      return outcome;
    };
    const fail = (): Outcome =>
      enter('failed', region => ({ ...region, failed: true }));

    const asked = current();
    if (!asked || deadline?.aborted || mustWait()) {
      return 'put-off';
    }
    if (silentRegions.has(regionId)) {
      return fail();
    }
    try {
      const haul = await fetchHaul(search, asked, request =>
        site.search(regionId, request, deadline),
      );
      return enter('answered', (region, tally) => {
        const appraisal = appraisalOf({ search, tally });
        const next = afterCheck(region, haul, appraisal, Date.now());
        // A reading since the request may have passed over ads that are not in this haul.
        return region.floor > Math.max(asked.floor, next.floor)
          ? { ...next, floor: region.floor }
          : next;
      });
    } catch (error) {
      if (isRateLimited(error)) {
        pace.update({
          toldToWaitAt: new Date().toISOString(),
          waitMs: error.refusal?.retryAfterMs ?? USUAL_WAIT_MS,
        });
      }
      // Waiting it out once for every search would use up the wake-up.
      if (error instanceof RequestFailure && error.kind === 'timeout') {
        silentRegions.add(regionId);
      }
      return deadline?.aborted || mustWait() ? 'put-off' : fail();
    }
  };

  const check: Checker['check'] = async (errands, onChecked, deadline) => {
    const inTurn = pLimit(REQUESTS_AT_ONCE);
    const silentRegions = new Set<string>();

    const run = async ({ search, tally, regionIds }: Errand): Promise<void> => {
      const outcomes = await Promise.all(
        regionIds.map(id =>
          inTurn(checkRegion, search, id, silentRegions, deadline),
        ),
      );
      const { answered = 0, failed = 0 } = countBy(outcomes, identity);
      const everyRegion = search.regionIds.length;
      const isFirst = regionIds.some(id => tally.regions[id]?.startedAt);
      if (isFirst && answered === everyRegion) {
        book.amend(search.id, withStartShared);
      }
      if (answered > 0 && answered + failed === everyRegion) {
        library.searches.noteCheck(search.id, {
          lastCheckedAt: new Date().toISOString(),
        });
      }
      await onChecked(search.id);
    };

    const lastChecked = ({ search }: Errand): number =>
      Date.parse(search.lastCheckedAt ?? '') || 0;
    // A check dated in the future is from before the clock was set back.
    const waitingSince = (errand: Errand): number =>
      lastChecked(errand) > Date.now() ? 0 : lastChecked(errand);
    await Promise.all(sortBy(errands, [waitingSince]).map(run));
  };

  return { mustWait, check };
};
