/** What a feed tells the page. */

import { sumBy } from 'es-toolkit';
import type { Listing } from '../../../contract';
import { describeFailure } from '../http';
import { hasAnswered, type Lane } from './lanes';

export interface RegionTrouble {
  regionId: string;
  kind: NonNullable<Lane['aside']> | 'saved';
}

export interface FeedState {
  listings: readonly Listing[];
  /** Goes up each time the list is set again from the top. Zero until the first ads are in. */
  printing: number;
  refreshing: boolean;
  hasMore: boolean;
  total: number | undefined;
  savedCopy: boolean;
  troubles: RegionTrouble[];
  /** Set when no region answered. */
  failure: string | null;
}

export const summarize = (
  lanes: Lane[],
): Omit<FeedState, 'listings' | 'printing' | 'refreshing'> => {
  const answered = lanes.filter(hasAnswered);
  const merged = answered.filter(lane => lane.taken > 0 || !lane.aside);
  const savedCopy = answered.length > 0 && answered.every(lane => lane.saved);
  const allFailed =
    answered.length === 0 && lanes.every(lane => lane.aside === 'failed');

  return {
    hasMore: lanes.some(lane => !lane.aside && lane.cursor !== null),
    total:
      merged.length > 0 && merged.every(lane => lane.total !== undefined)
        ? sumBy(merged, lane => lane.total ?? 0)
        : undefined,
    savedCopy,
    troubles: lanes.flatMap(({ regionId, aside, saved }): RegionTrouble[] => {
      const kind = aside ?? (saved && !savedCopy ? 'saved' : null);
      return kind ? [{ regionId, kind }] : [];
    }),
    failure: allFailed ? describeFailure(lanes[0]?.failure) : null,
  };
};
