/** The site region closest to the device. */

import { useEffect, useEffectEvent } from 'react';
import type { Region } from '../../contract';
import { nearestTo } from '../rules/distance';
import { useRegionChoice } from './useRegionChoice';
import { useRegions } from './useRegions';
import { useWhereabouts } from './useWhereabouts';

export const useNearestRegion = (): Region | undefined => {
  const { position } = useWhereabouts();
  const { regions } = useRegions();
  return position && regions ? nearestTo(position, regions) : undefined;
};

/** On first run: asks where the device is, and opens the nearest edition if it can tell. */
export const useFirstEdition = (): void => {
  const { locate } = useWhereabouts();
  useEffect(() => {
    locate();
  }, [locate]);

  const nearestId = useNearestRegion()?.id;
  const moveTo = useEffectEvent(useRegionChoice().moveTo);
  useEffect(() => {
    if (nearestId) {
      moveTo(nearestId);
    }
  }, [nearestId]);
};
