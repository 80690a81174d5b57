/** redpencil:// links, and a search written as the flat text parameters that a link can carry. */

import {
  ALL_CATEGORIES,
  type SearchTerms,
  searchTermsSchema,
} from '../../contract';

export const LINK_PREFIX = 'redpencil://';

export const adLink = (listingId: string): string =>
  `${LINK_PREFIX}ad/${encodeURIComponent(listingId)}`;

export const savedSearchLink = (searchId: string): string =>
  `${LINK_PREFIX}searches/${encodeURIComponent(searchId)}`;

export type SearchParams = {
  /** Ids, with commas between. */
  regions?: string;
  category?: string;
  q?: string;
  /** JSON. */
  filters?: string;
};

export const paramsOfTerms = (terms: SearchTerms): SearchParams => ({
  regions: terms.regionIds.join(','),
  category: terms.categoryCode || undefined,
  q: terms.query || undefined,
  filters:
    Object.keys(terms.filters).length > 0
      ? JSON.stringify(terms.filters)
      : undefined,
});

/** Null when the link is damaged. A link with no regions searches the reader's own. */
export const termsOfParams = (
  params: SearchParams,
  ownRegionId: string | null,
): SearchTerms | null => {
  try {
    return searchTermsSchema.parse({
      regionIds: params.regions
        ? [...new Set(params.regions.split(','))]
        : [ownRegionId],
      categoryCode: params.category ?? ALL_CATEGORIES,
      query: params.q ?? '',
      filters: JSON.parse(params.filters ?? '{}'),
    });
  } catch {
    return null;
  }
};
