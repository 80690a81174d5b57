/** The whole filter sheet: a category's filters, and the unwanted words that it writes into the query. */

import type { z } from 'zod';
import {
  type FilterField,
  MAX_QUERY_LENGTH,
  type SearchTerms,
} from '../../contract';
import {
  arrangementOf,
  withArrangement,
  withoutArrangement,
} from './arrangement';
import {
  countFilters,
  filterFormSchema,
  type TypedFilters,
  typedFiltersOf,
} from './filters';
import { joinQuery, readUnwantedList, splitQuery } from './unwantedWords';

export type Refinement = Pick<SearchTerms, 'query' | 'filters'>;

export const UNWANTED_FIELD: FilterField = {
  key: '_unwanted',
  label: 'Unwanted words',
  type: 'text',
  options: null,
};

export const countRefinements = ({ query, filters }: Refinement): number =>
  countFilters(withoutArrangement(filters)) +
  Math.sign(splitQuery(query).unwanted.length);

/** The words looked for and the order stay. */
export const unrefined = ({ query, filters }: Refinement): Refinement => ({
  query: splitQuery(query).wanted,
  filters: withArrangement({}, arrangementOf(filters)),
});

export const typedRefinementOf = (
  fields: FilterField[],
  { query, filters }: Refinement,
): TypedFilters => ({
  ...typedFiltersOf(fields, filters),
  [UNWANTED_FIELD.key]: splitQuery(query).unwanted.join(', '),
});

export const refinementFormSchema = (
  fields: FilterField[],
  before: Refinement,
): z.ZodType<Refinement, TypedFilters> =>
  filterFormSchema([...fields, UNWANTED_FIELD])
    .transform(chosen => ({
      query: joinQuery({
        wanted: splitQuery(before.query).wanted,
        unwanted: readUnwantedList(String(chosen[UNWANTED_FIELD.key] ?? '')),
      }),
      filters: withArrangement(chosen, arrangementOf(before.filters)),
    }))
    .refine(({ query }) => query.length <= MAX_QUERY_LENGTH, {
      path: [UNWANTED_FIELD.key],
      message: `With the words searched for, this passes ${MAX_QUERY_LENGTH} characters`,
    });
