/** Pages through a search in several regions at once. Printed ads never move unless the reader asks. */

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ListingPage } from '../../../contract/site';
import type { ListingOrder } from '../../rules/listingOrder';
import type { Copy } from '../catalog';
import { type FeedState, summarize } from './feedState';
import { emptyLane, hasAnswered, isDry, type Lane, takeInOrder } from './lanes';

/** How long regions that have answered wait for one that has not. */
export const PATIENCE_MS = 1500;

/** A region with fewer unmerged ads than this is asked along with the one that ran out. */
const RUNNING_LOW = 20;

export interface FeedSource {
  regionIds: string[];
  order: ListingOrder;
  fetchPage(
    regionId: string,
    cursor: string | undefined,
    signal: AbortSignal,
  ): Promise<Copy<ListingPage>>;
}

export interface Feed {
  store: StoreApi<FeedState>;
  /** Starts again from the first page. What is printed stays until that arrives. */
  refresh(): void;
  loadMore(): void;
  /** Asks a failed region again, or lets in one that answered late. */
  include(regionId: string): void;
  stop(): void;
}

export const createFeed = ({
  regionIds,
  order,
  fetchPage,
}: FeedSource): Feed => {
  let lanes = regionIds.map(emptyLane);
  let requests = new AbortController();
  /** The ids in print. Null while the list on the page is due to be replaced. */
  let printed: Set<string> | null = null;
  let patience: ReturnType<typeof setTimeout> | undefined;
  const store = createStore<FeedState>(() => ({
    ...summarize(lanes),
    listings: [],
    printing: 0,
    refreshing: false,
  }));

  const merging = (): Lane[] => lanes.filter(lane => !lane.aside);
  const holdingUp = (): Lane[] =>
    merging().filter(lane => lane.fetching && isDry(lane));

  const stopWaiting = (): void => {
    clearTimeout(patience);
    patience = undefined;
  };

  const watchForSlowRegions = (): void => {
    if (
      holdingUp().length === 0 ||
      merging().every(lane => lane.taken === lane.ads.length)
    ) {
      stopWaiting();
      return;
    }
    patience ??= setTimeout(() => {
      holdingUp().forEach(lane => (lane.aside = 'slow'));
      publish();
    }, PATIENCE_MS);
  };

  const publish = (): void => {
    let { listings, printing } = store.getState();
    if (!printed && merging().length > 0 && merging().every(hasAnswered)) {
      printed = new Set();
      lanes.forEach(lane => (lane.taken = 0));
      listings = [];
      printing += 1;
    }
    const added = printed ? takeInOrder(merging(), order, printed) : [];
    watchForSlowRegions();
    store.setState({
      ...summarize(lanes),
      listings: added.length > 0 ? [...listings, ...added] : listings,
      printing,
      refreshing: !printed && lanes.some(lane => lane.fetching),
    });
  };

  const fitsAfterPrinted = (lane: Lane): boolean => {
    const next = lane.ads[lane.taken];
    const last = store.getState().listings.at(-1);
    return !printed || !next || !last || order(last, next) <= 0;
  };

  const rejoin = (lane: Lane): void => {
    if (!fitsAfterPrinted(lane)) {
      printed = null;
    }
    lane.aside = null;
  };

  const fetchNext = async (lane: Lane): Promise<void> => {
    const { signal } = requests;
    lane.fetching = true;
    try {
      const { value: page, saved } = await fetchPage(
        lane.regionId,
        lane.cursor ?? undefined,
        signal,
      );
      if (signal.aborted) {
        return;
      }
      lane.ads.push(...page.listings);
      // A cursor that does not advance would be followed for ever.
      lane.cursor = page.nextCursor === lane.cursor ? null : page.nextCursor;
      lane.total ??= page.total;
      lane.saved ||= saved;
      if (lane.aside === 'slow' && !fitsAfterPrinted(lane)) {
        lane.aside = 'late';
      } else if (lane.aside) {
        rejoin(lane);
      }
    } catch (error) {
      lane.aside = 'failed';
      lane.failure = error;
    }
    lane.fetching = false;
    if (!signal.aborted) {
      const before = store.getState().listings;
      publish();
      // A page of nothing but repeats or malformed ads must not end the scroll.
      if (
        printed &&
        store.getState().listings === before &&
        merging().some(isDry)
      ) {
        loadMore();
      }
    }
  };

  const loadMore = (): void => {
    if (!merging().some(lane => lane.fetching && isDry(lane))) {
      merging()
        .filter(
          lane =>
            !lane.fetching &&
            lane.cursor !== null &&
            lane.ads.length - lane.taken < RUNNING_LOW,
        )
        .forEach(fetchNext);
      watchForSlowRegions();
    }
  };

  const stop = (): void => {
    requests.abort();
    stopWaiting();
  };

  const refresh = (): void => {
    stop();
    requests = new AbortController();
    lanes = regionIds.map(emptyLane);
    printed = null;
    loadMore();
    publish();
  };

  const include = (regionId: string): void => {
    const lane = lanes.find(each => each.regionId === regionId);
    if (lane?.aside === 'late') {
      rejoin(lane);
    } else if (lane?.aside === 'failed') {
      lane.aside = 'retrying';
      fetchNext(lane);
    }
    publish();
  };

  return { store, refresh, loadMore, include, stop };
};
