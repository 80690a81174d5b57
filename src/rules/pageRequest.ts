/** Turns a search into what the site is asked. Lists and alerts both go through here. */

import { startOfDay } from 'date-fns';
import type { SearchTerms } from '../../contract';
import type { PageRequest } from '../../contract/site';
import { arrangementOf, withoutArrangement } from './arrangement';
import { splitQuery } from './unwantedWords';

const numberOrNothing = (value: unknown): number | undefined =>
  typeof value === 'number' ? value : undefined;

export const pageRequestOf = (terms: SearchTerms, now: number): PageRequest => {
  const { priceMin, priceMax, hasImage, postedToday, ...fields } =
    withoutArrangement(terms.filters);
  return {
    category: terms.categoryCode || undefined,
    query: splitQuery(terms.query).wanted || undefined,
    priceMin: numberOrNothing(priceMin),
    priceMax: numberOrNothing(priceMax),
    hasImage: hasImage === true || undefined,
    postedSince:
      postedToday === true ? startOfDay(now).toISOString() : undefined,
    fields,
    ...arrangementOf(terms.filters),
  };
};
