/** The reader's regions: the current one, those searched with it, the starred and the recent. */

import { uniq, without, xor } from 'es-toolkit';
import { useChangeSettings, useSetting } from './useSettings';

const RECENT_COUNT = 5;

export interface RegionChoice {
  /** The current region first. */
  searchedIds: string[];
  savedIds: string[];
  recentIds: string[];
  moveTo(id: string): void;
  setSearched(ids: string[]): void;
  toggleSaved(id: string): void;
}

export const useRegionChoice = (): RegionChoice => {
  const change = useChangeSettings();
  const currentId = useSetting('currentRegionId');
  const extraIds = useSetting('extraRegionIds');
  const savedIds = useSetting('savedRegionIds');
  const recentIds = useSetting('recentRegionIds');

  const setSearched = ([first, ...rest]: string[]): void => {
    if (first) {
      change({
        currentRegionId: first,
        extraRegionIds: rest,
        recentRegionIds: uniq([first, ...recentIds]).slice(0, RECENT_COUNT + 1),
      });
    }
  };

  return {
    searchedIds: currentId ? [currentId, ...extraIds] : [],
    savedIds,
    recentIds: without(recentIds, currentId ?? ''),
    moveTo: id => setSearched([id]),
    setSearched,
    toggleSaved: id => change({ savedRegionIds: xor(savedIds, [id]) }),
  };
};
