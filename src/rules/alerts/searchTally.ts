/** What a device knows of one saved search, kept in step with the record that syncs. */

import { mapValues, orderBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { SavedSearch } from '../../../contract';
import {
  BLANK_REGION,
  MAX_NEW_COUNT,
  type RegionTally,
  regionTallySchema,
  type UnreadAd,
} from './regionTally';
import { criteriaOf } from './terms';

export const searchTallySchema = z.object({
  criteria: z.string(),
  /** The last `lastSeenPostedAt` taken into account. A later one was set on another device. */
  lastSeenMs: z.number(),
  /** A notification may be on show. */
  notified: z.boolean(),
  regions: z.record(z.string(), regionTallySchema),
});
export type SearchTally = z.infer<typeof searchTallySchema>;

export const mapRegions = (
  tally: SearchTally,
  change: (region: RegionTally, regionId: string) => RegionTally,
): SearchTally => ({ ...tally, regions: mapValues(tally.regions, change) });

export const mapUnread = (
  tally: SearchTally,
  change: (unread: UnreadAd[]) => UnreadAd[],
): SearchTally =>
  mapRegions(tally, region => ({ ...region, unread: change(region.unread) }));

/** Newest first, up to the cap. */
export const unreadIn = (tally: SearchTally): UnreadAd[] => {
  const all = Object.values(tally.regions).flatMap(region => region.unread);
  const distinct = uniqBy(all, ad => ad.id);
  return orderBy(distinct, ['postedMs'], ['desc']).slice(0, MAX_NEW_COUNT);
};

/** A site may list one ad in several regions, and the page prints it once. */
export const wasRead = (tally: SearchTally, adId: string): boolean =>
  Object.values(tally.regions).some(
    ({ known, unread }) =>
      known.some(([id]) => id === adId) &&
      !unread.some(({ id }) => id === adId),
  );

export const regionsWhere = (
  tally: SearchTally,
  test: (region: RegionTally) => boolean,
): string[] =>
  Object.entries(tally.regions).flatMap(([regionId, region]) =>
    test(region) ? regionId : [],
  );

/** Follows a search that was saved, edited or read, here or on another device. */
export const inStepWith = (
  search: SavedSearch,
  tally: SearchTally | undefined,
): SearchTally => {
  const { lastSeenPostedAt, lastCheckedAt, updatedAt } = search;
  const criteria = criteriaOf(search);
  const lastSeenMs = lastSeenPostedAt ? Date.parse(lastSeenPostedAt) : 0;
  const earlier = new Map(Object.entries(tally?.regions ?? {}));

  const follow = (region: RegionTally | undefined): RegionTally => {
    if (!tally && lastSeenPostedAt) {
      return { ...BLANK_REGION, floor: lastSeenMs };
    }
    if (!tally || !region) {
      return { ...BLANK_REGION, startedAt: Date.parse(updatedAt) };
    }
    const next = { ...region };
    if (lastSeenMs > tally.lastSeenMs) {
      next.floor = Math.max(region.floor, lastSeenMs);
      next.unread = region.unread.filter(ad => ad.postedMs > lastSeenMs);
    }
    if (criteria !== tally.criteria) {
      // Older ads that wider terms let in are not news, but those since the last check are still owed.
      next.floor = Math.max(region.floor, lastSeenMs);
      next.startedAt ??= Date.parse(lastCheckedAt ?? updatedAt);
    }
    return next;
  };

  return {
    criteria,
    lastSeenMs,
    notified: tally?.notified ?? false,
    regions: Object.fromEntries(
      search.regionIds.map(id => [id, follow(earlier.get(id))]),
    ),
  };
};
