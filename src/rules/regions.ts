/** Finding, naming and choosing regions. */

import { sortBy, xor } from 'es-toolkit';
import { MAX_REGIONS, type Region } from '../../contract';
import { haversineKm, type Units } from './distance';
import { wordsOf } from './text';

const COUNTRIES_IN_MILES = ['United States', 'US', 'United Kingdom', 'GB'];
const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

export const placeOf = ({ area, country }: Region): string =>
  area ? `${area}, ${country}` : country;

export const usualUnitsIn = (region: Region | undefined): Units =>
  !region || COUNTRIES_IN_MILES.includes(region.country) ? 'mi' : 'km';

const shortForm = (word: string): string => SHORT_FORMS.get(word) ?? word;

/** Regions in which every typed word begins a word. Matches on the name come first. */
export const findRegions = (
  regions: readonly Region[],
  typed: string,
): Region[] => {
  const wanted = wordsOf(typed);
  const answers = (text: string): boolean => {
    const words = wordsOf(text);
    return (
      words.join('').startsWith(wanted.join('')) ||
      wanted.every(start =>
        words.some(
          word =>
            word.startsWith(start) || shortForm(word) === shortForm(start),
        ),
      )
    );
  };
  return [
    ...new Set([
      ...regions.filter(region => answers(region.name)),
      ...regions.filter(region => answers(`${region.name} ${placeOf(region)}`)),
    ]),
  ];
};

export const regionsAround = (
  centre: Region | undefined,
  regions: Region[],
): Region[] =>
  centre ? sortBy(regions, [region => haversineKm(centre, region)]) : regions;

/** Adds a region to a search or takes it off, unless that would leave none or too many. */
export const toggleRegion = (
  regionIds: string[],
  id: string,
): { regionIds: string[]; problem?: string } => {
  const toggled = xor(regionIds, [id]);
  if (toggled.length === 0) {
    return {
      regionIds,
      problem: 'A search needs a region. Add another first.',
    };
  }
  if (toggled.length > MAX_REGIONS) {
    return {
      regionIds,
      problem: `A search covers at most ${MAX_REGIONS} regions. Take one off first.`,
    };
  }
  return { regionIds: toggled };
};
