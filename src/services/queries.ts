/** The site's slow-changing lists as cached queries. */

import { QueryClient } from '@tanstack/react-query';
import type { Category, Region } from '../../contract';
import type { Catalog, Copy } from './catalog';

const FRESH_FOR_MS = 5 * 60_000;

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // The catalog answers from storage when offline, and every failure offers its own retry.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
  });

interface CatalogQuery<T> {
  queryKey: string[];
  queryFn(): Promise<Copy<T>>;
  staleTime: number;
}

export const regionsQuery = (catalog: Catalog): CatalogQuery<Region[]> => ({
  queryKey: ['regions'],
  queryFn: catalog.regions,
  staleTime: FRESH_FOR_MS,
});

export const categoriesQuery = (
  catalog: Catalog,
  regionId: string,
): CatalogQuery<Category[]> => ({
  queryKey: ['categories', regionId],
  queryFn: () => catalog.categories(regionId),
  staleTime: FRESH_FOR_MS,
});

/** Lets the Front Page open on yesterday's copy while today's is fetched. */
export const primeFrontPage = async (
  queries: QueryClient,
  catalog: Catalog,
  regionId: string,
): Promise<void> => {
  const prime = <T>(query: CatalogQuery<T>, value: T | undefined): unknown =>
    value &&
    queries.setQueryData(
      query.queryKey,
      { value, saved: false },
      { updatedAt: 0 },
    );

  const [regions, categories] = await catalog.lastFrontPage(regionId);
  prime(regionsQuery(catalog), regions);
  prime(categoriesQuery(catalog, regionId), categories);
};
