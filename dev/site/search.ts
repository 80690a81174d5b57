/** Sorts the matching ads and cuts one page from them. */

import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Listing } from '../../contract';
import type { ListingPage, PageRequest, SortOrder } from '../../contract/site';
import { distanceFrom, matcherFor } from './matching';
import { Refusal } from './refusal';

const DEFAULT_PAGE_SIZE = 40;
const LAST = Number.MAX_VALUE;

/** An ad's place in an order. A cursor is one of these, so it outlives its ad. */
const positionSchema = z.object({
  rank: z.number(),
  postedMs: z.number(),
  id: z.string(),
});
type Position = z.infer<typeof positionSchema>;

const compare = (a: Position, b: Position): number =>
  a.rank - b.rank ||
  b.postedMs - a.postedMs ||
  Number(a.id > b.id) - Number(a.id < b.id);

const rankerFor = (request: PageRequest): ((ad: Listing) => number | null) => {
  switch (request.sort) {
    case 'priceLow':
      return ad => ad.price;
    case 'priceHigh':
      return ad => (ad.price === null ? null : -ad.price);
    case 'nearest':
      return distanceFrom(request);
    default:
      return () => 0;
  }
};

const writeCursor = (
  sort: SortOrder,
  { rank, postedMs, id }: Position,
): string =>
  Buffer.from(JSON.stringify({ sort, rank, postedMs, id })).toString(
    'base64url',
  );

const readCursor = (sort: SortOrder, cursor: string): Position => {
  const [, position] = attempt(() =>
    positionSchema
      .extend({ sort: z.literal(sort) })
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())),
  );
  if (!position) {
    throw new Refusal('bad_request', 'That cursor is not from this search.');
  }
  return position;
};

export const searchPage = (
  ads: Listing[],
  request: PageRequest,
): ListingPage => {
  const { sort = 'newest', limit = DEFAULT_PAGE_SIZE, cursor } = request;
  const after = cursor === undefined ? null : readCursor(sort, cursor);
  const rankOf = rankerFor(request);
  const matches = ads.filter(matcherFor(request));
  const ahead = matches
    .map(ad => ({
      ad,
      id: ad.id,
      rank: rankOf(ad) ?? LAST,
      postedMs: Date.parse(ad.postedAt),
    }))
    .filter(position => !after || compare(position, after) > 0)
    .sort(compare);
  const page = ahead.slice(0, limit);
  const last = page.at(-1);
  return {
    listings: page.map(({ ad }) => ad),
    nextCursor: last && ahead.length > limit ? writeCursor(sort, last) : null,
    total: matches.length,
  };
};
