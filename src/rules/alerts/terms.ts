/** Comparing and changing the terms of a search. */

import { difference, omit, sortBy, xor } from 'es-toolkit';
import type { Category, Filters, SearchTerms } from '../../../contract';
import { filterFieldsOf, filterKeysOf } from '../filters';
import { fold } from '../text';

export const termsOf = (search: SearchTerms): SearchTerms => ({
  regionIds: search.regionIds,
  categoryCode: search.categoryCode,
  query: search.query,
  filters: search.filters,
});

/** The same text for any two searches that ask a region the same thing. */
export const criteriaOf = (terms: SearchTerms): string =>
  JSON.stringify([
    terms.categoryCode,
    fold(terms.query).trim().replace(/\s+/g, ' '),
    sortBy(Object.entries(terms.filters), [([key]) => key]),
  ]);

export const sameTerms = (first: SearchTerms, second: SearchTerms): boolean =>
  xor(first.regionIds, second.regionIds).length === 0 &&
  criteriaOf(first) === criteriaOf(second);

const keysOffered = (category: Category | undefined): string[] =>
  filterFieldsOf(category).flatMap(filterKeysOf);

/** A filter that the new category lacks would match nothing, and could not be taken off. */
export const filtersCarriedOver = (
  filters: Filters,
  from: Category | undefined,
  to: Category | undefined,
): Filters => omit(filters, difference(keysOffered(from), keysOffered(to)));
