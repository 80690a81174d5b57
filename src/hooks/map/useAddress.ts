/** Where an ad is, in words. */

import { skipToken, useQuery } from '@tanstack/react-query';
import { compact, uniq } from 'es-toolkit';
import type { Listing } from '../../../contract';
import { coordinatesOf } from '../../rules/distance';
import { useRegions } from '../useRegions';
import { useServices } from '../useServices';

const useInRegion = (listing: Listing, place: string | null): string => {
  const region = useRegions().regionOf(listing.regionId);
  const parts = uniq(compact([place?.trim(), region?.name]));
  return parts.join(' · ') || 'No location given';
};

/** The ad's own words for its place, with its region. */
export const useLocationLine = (listing: Listing): string =>
  useInRegion(listing, listing.neighborhood);

/** The geocoder's address, or the location line while there is none. */
export const useAddress = (listing: Listing): string => {
  const { geocoder } = useServices().device;
  const pin = coordinatesOf(listing);
  const { data } = useQuery({
    queryKey: ['address', pin, listing.neighborhood],
    queryFn: geocoder && pin ? () => geocoder.addressOf(listing) : skipToken,
    staleTime: 'static',
  });
  return useInRegion(listing, data || listing.neighborhood);
};
