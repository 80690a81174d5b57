/** What a long hunt has taught the app: reposts, blocked posters and ads already read. Lists and alerts both ask here. */

import { memoize, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Listing, SearchTerms } from '../../../contract';
import { mentionsAny, splitQuery } from '../../rules/unwantedWords';
import { type Collection, createCollection } from '../../stores/collection';
import type { Core, Feature } from '../core';
import { createCrossPosts, type CrossPosts } from './crossPosts';
import { createMarkedTwins } from './markedTwins';
import { createStanding, type Standing } from './standing';

const MAX_OPENED = 2000;
const MARKS_PER_SLICE = 150;

const blockedPosterSchema = z.object({
  adTitle: z.string(),
  blockedAt: z.string(),
});
export type BlockedPoster = z.infer<typeof blockedPosterSchema>;

export type Objection = 'unwanted' | 'blocked';
export type Verdict = 'wanted' | 'crossed' | Objection;

export interface Hunting extends Feature, Omit<Standing, 'spared'> {
  /** By poster key. */
  blocked: Collection<BlockedPoster>;
  /** When each ad was last opened. */
  opened: Collection<number>;
  /** Its state is replaced whenever an ad's mark or verdict may have changed. */
  revision: StoreApi<object>;
  /** Why an ad is left out of a search, if it is. */
  objector(terms: SearchTerms): (listing: Listing) => Objection | null;
  judge(terms: SearchTerms): (listing: Listing) => Verdict;
  /** For one page of ads from several regions. */
  gatherCrossPosts(): CrossPosts;
}

export const createHunting = (core: Core): Hunting => {
  const { marks } = core.library;
  const twins = createMarkedTwins(marks);
  const { spared, ...standing } = createStanding(core, twins);
  const blocked = createCollection(
    core.disk,
    'blocked-posters',
    blockedPosterSchema,
  );
  const opened = createCollection(core.disk, 'opened-ads', z.number());

  const revision = createStore(() => ({}));
  for (const { store } of [marks, spared, blocked]) {
    store.subscribe(() => revision.setState({}));
  }

  const objector: Hunting['objector'] = terms => {
    const isUnwanted = memoize(mentionsAny(splitQuery(terms.query).unwanted));
    return listing => {
      if (listing.posterKey && blocked.get(listing.posterKey)) {
        return 'blocked';
      }
      return isUnwanted(listing) ? 'unwanted' : null;
    };
  };

  return {
    ...standing,
    blocked,
    opened,
    revision,
    objector,
    // A marked ad keeps its block, so that its mark stays in sight.
    gatherCrossPosts: () =>
      createCrossPosts(({ id }) => marks.store.getState().byId.has(id)),
    judge: terms => {
      const objectionTo = objector(terms);
      return listing =>
        objectionTo(listing) ??
        (standing.markOn(listing) === 'crossed' ? 'crossed' : 'wanted');
    },

    load: async () => {
      await Promise.all([spared.load(), blocked.load(), opened.load()]);
      const oldestFirst = sortBy(
        [...opened.store.getState().records],
        [([, time]) => time],
      );
      opened.remove(...oldestFirst.slice(0, -MAX_OPENED).map(([id]) => id));
    },

    // Marks are indexed a slice at a time, so that the first page of ads finds the work done.
    start: () => {
      let timer: ReturnType<typeof setTimeout>;
      const indexSoon = (): void => {
        clearTimeout(timer);
        timer = setTimeout(
          () => twins.prepare(MARKS_PER_SLICE) || indexSoon(),
          0,
        );
      };
      indexSoon();
      const stop = marks.store.subscribe(indexSoon);
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
  };
};
