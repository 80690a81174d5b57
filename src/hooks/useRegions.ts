/** The site's regions. */

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Region } from '../../contract';
import { describeFailure } from '../services/http';
import { regionsQuery } from '../services/queries';
import { useServices } from './useServices';

export interface Regions {
  regions: Region[] | undefined;
  regionOf(id: string | null): Region | undefined;
  /** Falls back on the id while the list is unavailable. */
  nameOf(id: string): string;
  failure: string | null;
  retry(): void;
}

export const useRegions = (): Regions => {
  const { data, error, refetch } = useQuery(
    regionsQuery(useServices().catalog),
  );
  return useMemo(() => {
    const regionOf = (id: string | null): Region | undefined =>
      data?.value.find(region => region.id === id);
    return {
      regions: data?.value,
      regionOf,
      nameOf: id => regionOf(id)?.name ?? id,
      failure: error && !data ? describeFailure(error) : null,
      retry: refetch,
    };
  }, [data, error, refetch]);
};
