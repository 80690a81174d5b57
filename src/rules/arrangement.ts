/** A search's order and radius. They travel among its filters, under keys that no category's field can have. */

import { isUndefined, omitBy, round } from 'es-toolkit';
import { z } from 'zod';
import { type Filters, latitudeSchema, longitudeSchema } from '../../contract';
import { type SortOrder, sortOrderSchema } from '../../contract/site';
import { type Coordinates, KM_PER_UNIT, type Units } from './distance';
import { withDots } from './printedAd';

/** About a hundred metres. */
const ORIGIN_DECIMALS = 3;
const RADII = [1, 2, 5, 10, 25, 50];

export const SORT_NAMES: Record<SortOrder, string> = {
  newest: 'Newest',
  priceLow: 'Lowest price',
  priceHigh: 'Highest price',
  nearest: 'Nearest',
};

export interface Arrangement {
  sort: SortOrder;
  radiusKm?: number;
  /** Kept with the search, so that alerts need no location and do not follow the reader about. */
  origin?: Coordinates;
}

const storedSchema = z.object({
  _sort: sortOrderSchema.catch('newest'),
  _radiusKm: z.number().positive().optional().catch(undefined),
  _lat: latitudeSchema.optional().catch(undefined),
  _lon: longitudeSchema.optional().catch(undefined),
});

export const needsOrigin = ({ sort, radiusKm }: Arrangement): boolean =>
  sort === 'nearest' || radiusKm !== undefined;

export const arrangementOf = (filters: Filters): Arrangement => {
  const {
    _sort: sort,
    _radiusKm: radiusKm,
    _lat: lat,
    _lon: lon,
  } = storedSchema.parse(filters);
  return lat === undefined || lon === undefined
    ? { sort: sort === 'nearest' ? 'newest' : sort }
    : { sort, radiusKm, origin: { lat, lon } };
};

export const withoutArrangement = (filters: Filters): Filters =>
  Object.fromEntries(
    Object.entries(filters).filter(([key]) => !key.startsWith('_')),
  );

export const withArrangement = (
  filters: Filters,
  arrangement: Arrangement,
): Filters => {
  const { sort, radiusKm } = arrangement;
  const origin = needsOrigin(arrangement) ? arrangement.origin : undefined;
  const stored = {
    _sort: sort === 'newest' ? undefined : sort,
    _radiusKm: radiusKm,
    _lat: origin && round(origin.lat, ORIGIN_DECIMALS),
    _lon: origin && round(origin.lon, ORIGIN_DECIMALS),
  };
  return {
    ...withoutArrangement(filters),
    ...(omitBy(stored, isUndefined) as Filters),
  };
};

const formatRadius = (radiusKm: number, units: Units): string =>
  `${round(radiusKm / KM_PER_UNIT[units], 1)} ${units}`;

/** The usual radii in the reader's units, with the present one even if it was set in the others. */
export const radiusChoices = (
  units: Units,
  presentKm: number | undefined,
): { value: number | undefined; label: string }[] => {
  const usual = RADII.map(radius => radius * KM_PER_UNIT[units]);
  const radii = [
    ...new Set([...usual, ...(presentKm ? [presentKm] : [])]),
  ].sort((a, b) => a - b);
  return [
    { value: undefined, label: 'Any distance' },
    ...radii.map(value => ({ value, label: formatRadius(value, units) })),
  ];
};

/** "Lowest price · Within 5 mi", or nothing for newest first at any distance. */
export const describeArrangement = (
  { sort, radiusKm }: Arrangement,
  units: Units,
): string =>
  withDots(
    sort !== 'newest' && SORT_NAMES[sort],
    radiusKm !== undefined && `Within ${formatRadius(radiusKm, units)}`,
  );
