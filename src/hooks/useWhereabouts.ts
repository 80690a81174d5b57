/** Where the reader is, and how far that is from an ad. */

import { useStore } from 'zustand';
import type { Listing } from '../../contract';
import {
  type Coordinates,
  printedDistance,
  type Units,
} from '../rules/distance';
import { usualUnitsIn } from '../rules/regions';
import type { WhereaboutsState } from '../services/whereabouts';
import { useRegions } from './useRegions';
import { useServices } from './useServices';
import { useSetting } from './useSettings';

export const useWhereabouts = (): WhereaboutsState & {
  locate(): Promise<Coordinates | null>;
} => {
  const { store, locate } = useServices().whereabouts;
  return { ...useStore(store), locate };
};

export const useUnits = (): Units => {
  const region = useRegions().regionOf(useSetting('currentRegionId'));
  return useSetting('units') ?? usualUnitsIn(region);
};

export const useDistanceTo = (listing: Listing): string | null =>
  printedDistance(listing, useWhereabouts().position, useUnits());
