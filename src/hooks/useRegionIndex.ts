/** The lines of the location picker: headings, and the regions under each. */

import { groupBy, sortBy } from 'es-toolkit';
import type { Region } from '../../contract';
import { findRegions } from '../rules/regions';
import { fold } from '../rules/text';
import { useNearestRegion } from './useNearestRegion';
import { useRegionChoice } from './useRegionChoice';
import { useRegions } from './useRegions';

export interface IndexLine {
  heading: string;
  /** Absent on the heading's own line. */
  region?: Region;
}

const under = (
  heading: string,
  regions: (Region | undefined)[],
): IndexLine[] => {
  const lines = regions.filter(Boolean).map(region => ({ heading, region }));
  return lines.length > 0 ? [{ heading }, ...lines] : [];
};

export const useRegionIndex = (typed: string): IndexLine[] => {
  const { regions = [], regionOf } = useRegions();
  const { savedIds, recentIds } = useRegionChoice();
  const nearest = useNearestRegion();
  const alphabetical = sortBy(regions, [region => fold(region.name)]);

  if (typed.trim()) {
    return under('Matching editions', findRegions(alphabetical, typed));
  }
  const countries = sortBy(
    Object.entries(groupBy(alphabetical, region => region.country)),
    [([, inCountry]) => -inCountry.length, ([country]) => country],
  );
  return [
    ...under('Nearest to you', [nearest]),
    ...under('Saved', savedIds.map(regionOf)),
    ...under(
      'Recent',
      recentIds.filter(id => !savedIds.includes(id)).map(regionOf),
    ),
    ...countries.flatMap(([country, inCountry]) => under(country, inCountry)),
  ];
};
