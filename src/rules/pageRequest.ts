/** Turns a search into what the site is asked. Lists and alerts both go through here. */

import { startOfDay } from 'date-fns';
import type { SearchTerms } from '../../contract';
import type { PageRequest } from '../../contract/site';

const numberOrNothing = (value: unknown): number | undefined =>
  typeof value === 'number' ? value : undefined;

export const pageRequestOf = (terms: SearchTerms, now: number): PageRequest => {
  const { priceMin, priceMax, hasImage, postedToday, ...fields } =
    terms.filters;
  return {
    category: terms.categoryCode || undefined,
    // Phone keyboards curl the quotes around a phrase.
    query: terms.query.replace(/[“”„]/g, '"').trim() || undefined,
    priceMin: numberOrNothing(priceMin),
    priceMax: numberOrNothing(priceMax),
    hasImage: hasImage === true || undefined,
    postedSince:
      postedToday === true ? startOfDay(now).toISOString() : undefined,
    fields,
  };
};
