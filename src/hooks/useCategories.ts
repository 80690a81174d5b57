/** The categories of one region, or of several together. */

import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { Category, SearchTerms } from '../../contract';
import { combineCategories } from '../rules/categories';
import type { Copy } from '../services/catalog';
import { describeFailure } from '../services/http';
import { categoriesQuery } from '../services/queries';
import { useServices } from './useServices';

interface Answers {
  /** Undefined until a region has answered. */
  categories: Category[] | undefined;
  savedCopy: boolean;
  failure: string | null;
}

const combine = (results: UseQueryResult<Copy<Category[]>>[]): Answers => {
  const copies = results.flatMap(result => result.data ?? []);
  const answered = copies.length > 0;
  return {
    categories: answered
      ? combineCategories(copies.map(copy => copy.value))
      : undefined,
    savedCopy: answered && copies.every(copy => copy.saved),
    failure:
      !answered && results.length > 0 && results.every(result => result.error)
        ? describeFailure(results[0]?.error)
        : null,
  };
};

export const useCategories = (
  regionIds: string[],
): Answers & { refresh(): Promise<unknown> } => {
  const { catalog, queries: client } = useServices();
  const queries = regionIds.map(id => categoriesQuery(catalog, id));
  return {
    ...useQueries({ queries, combine }),
    refresh: () =>
      Promise.all(
        queries.map(({ queryKey }) => client.refetchQueries({ queryKey })),
      ),
  };
};

export const useCategoryOf = (terms: SearchTerms): Category | undefined =>
  useCategories(terms.regionIds).categories?.find(
    ({ code }) => code === terms.categoryCode,
  );
