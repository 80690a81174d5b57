/**
 * What a device knows of one search in one region, and so which ads are new.
 *
 * A time alone cannot say: an ad may become searchable after a later one, and a renewed ad
 * gets today's date. So an ad is new when it is above the floor and its id is not known.
 */

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import type { Listing } from '../../../contract';

export const MAX_NEW_COUNT = 300;
export const MAX_KNOWN_ADS = 800;

/** How long after its stamp an ad may become searchable and still be noticed. */
const LOOK_BACK_MS = 2 * millisecondsInHour;

const unreadAdSchema = z.object({
  id: z.string(),
  postedMs: z.number(),
  headline: z.string(),
  announced: z.boolean(),
});
export type UnreadAd = z.infer<typeof unreadAdSchema>;

export const regionTallySchema = z.object({
  /** By the site's clock. No ad posted at or before it is new. */
  floor: z.number(),
  /** When these terms were taken up, by the device's clock. Null once the site has answered for them. */
  startedAt: z.number().nullable(),
  /** Ids with their posting times, newest first. */
  known: z.array(z.tuple([z.string(), z.number()])),
  unread: z.array(unreadAdSchema),
  failed: z.boolean(),
});
export type RegionTally = z.infer<typeof regionTallySchema>;

export const BLANK_REGION: RegionTally = {
  floor: 0,
  startedAt: null,
  known: [],
  unread: [],
  failed: false,
};

/** Ads from the site, among them every match that was posted after `bottom`. */
export interface Haul {
  ads: readonly Listing[];
  bottom: number;
}

export const postedMsOf = (ad: Listing | undefined): number =>
  ad ? Date.parse(ad.postedAt) : 0;

export const newestKnown = ({ known }: RegionTally): number =>
  known[0]?.[1] ?? 0;

/** Bounded by both clocks, so that neither a fast device nor a misdated ad can shut ads out. */
const lookBackTo = (tally: RegionTally, now: number): number =>
  Math.min(newestKnown(tally), now) - LOOK_BACK_MS;

/** How far back a check asks: for late ads, and to learn whether the unread are still up. Zero is all the way. */
export const askingSince = (tally: RegionTally, now: number): number =>
  tally.startedAt === null
    ? Math.max(
        0,
        Math.min(
          tally.floor,
          lookBackTo(tally, now),
          ...tally.unread.map(ad => ad.postedMs),
        ),
      )
    : 0;

export const newsTo = (tally: RegionTally): ((ad: Listing) => boolean) => {
  const known = new Map(tally.known);
  return ad => postedMsOf(ad) > tally.floor && !known.has(ad.id);
};

/** Turns the starting time into a floor. An ad from the future shows that the device's clock is slow. */
export const anchored = (
  tally: RegionTally,
  newestMs: number,
  now: number,
): RegionTally => {
  const { floor, startedAt } = tally;
  if (startedAt === null) {
    return tally;
  }
  const waited = Math.abs(now - startedAt);
  const bySiteClock = newestMs - (waited < millisecondsInMinute ? 0 : waited);
  return {
    ...tally,
    startedAt: null,
    floor: Math.max(floor, startedAt, newestMs > now ? bySiteClock : 0),
  };
};

/** The floor rises over whatever is forgotten, so forgetting makes nothing new. */
export const withKnown = (
  tally: RegionTally,
  ads: readonly Listing[],
): RegionTally => {
  const times = new Map(tally.known);
  ads.forEach(ad => times.set(ad.id, postedMsOf(ad)));
  const known = [...times].sort((first, second) => second[1] - first[1]);
  return {
    ...tally,
    known: known.slice(0, MAX_KNOWN_ADS),
    floor: Math.max(tally.floor, known[MAX_KNOWN_ADS]?.[1] ?? 0),
  };
};

/** From now on ids decide for the haul's span. Ads between its end and the known ones are passed over. */
export const withHaul = (
  tally: RegionTally,
  { ads, bottom }: Haul,
  now: number,
): RegionTally => {
  const floor =
    bottom > newestKnown(tally) ? bottom : Math.min(tally.floor, bottom);
  const next = withKnown({ ...tally, floor, startedAt: null }, ads);
  return { ...next, floor: Math.max(next.floor, lookBackTo(next, now)) };
};

export interface Appraisal {
  isWanted(ad: Listing): boolean;
  headlineOf(ad: Listing): string;
}

/** Adds the haul's new ads to the unread, and drops those that are gone or no longer wanted. */
export const afterCheck = (
  before: RegionTally,
  haul: Haul,
  { isWanted, headlineOf }: Appraisal,
  now: number,
): RegionTally => {
  const tally = anchored(before, postedMsOf(haul.ads[0]), now);
  const isNew = newsTo(tally);
  const waiting = new Map(tally.unread.map(ad => [ad.id, ad]));
  const hauled = new Set(haul.ads.map(ad => ad.id));
  const unread = [
    ...haul.ads
      .filter(ad => (waiting.has(ad.id) || isNew(ad)) && isWanted(ad))
      .map(ad => ({
        id: ad.id,
        postedMs: postedMsOf(ad),
        headline: headlineOf(ad),
        announced: waiting.get(ad.id)?.announced ?? false,
      })),
    ...tally.unread.filter(
      ad => ad.postedMs <= haul.bottom && !hauled.has(ad.id),
    ),
  ];
  return {
    ...withHaul(tally, haul, now),
    unread: unread.slice(0, MAX_NEW_COUNT),
    failed: false,
  };
};
