/** One ad: at once from whatever copy is at hand, then as the site has it now. */

import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Listing } from '../../contract';
import { describeFailure } from '../services/http';
import { useLastPresent } from './useLastPresent';
import { useMark } from './useMarks';
import { useServices } from './useServices';

export interface AdReading {
  listing: Listing | undefined;
  /** The site has taken it down. */
  removed: boolean;
  savedCopy: boolean;
  /** Set when there is nothing to show. */
  failure: string | null;
  retry(): void;
}

/** `recheck` is false on screens opened from the ad's own, which has just asked the site. */
export const useAd = (
  listingId: string,
  recheck: boolean = true,
): AdReading => {
  const services = useServices();
  const listed = useStore(services.readingList, ({ listings, groupOf }) =>
    [...listings, ...(groupOf?.(listingId) ?? [])].find(
      ({ id }) => id === listingId,
    ),
  );
  const snapshot = useMark(listingId)?.snapshot;
  const { data, error, refetch } = useQuery({
    queryKey: ['ad', listingId],
    queryFn: () => services.watch.lookUp(listingId),
    refetchOnMount: recheck,
  });

  // The words stay on the page when the ad is taken down or its mark is rubbed out.
  const last = useLastPresent(data?.value ?? listed ?? snapshot ?? null);
  const listing = last?.id === listingId ? last : undefined;
  const fromSite = data !== undefined && !data?.saved;
  return {
    listing,
    removed: fromSite
      ? data === null || data.value.removed
      : snapshot?.removed ?? false,
    savedCopy: Boolean(data?.saved || (error && listing)),
    failure: error && !listing ? describeFailure(error) : null,
    retry: refetch,
  };
};
