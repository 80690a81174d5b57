/** Straight-line distance over the Earth. */

import { minBy, round } from 'es-toolkit';

export interface Coordinates {
  lat: number;
  lon: number;
}
interface Place {
  lat: number | null;
  lon: number | null;
}
export type Units = 'km' | 'mi';

const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_UNIT: Record<Units, number> = { km: 1, mi: 1.609344 };

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export const haversineKm = (from: Coordinates, to: Coordinates): number => {
  const halfChord =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChord)));
};

export const coordinatesOf = (place: Place): Coordinates | null =>
  place.lat === null || place.lon === null
    ? null
    : { lat: place.lat, lon: place.lon };

/** Null without both positions. */
export const distanceKmTo = (
  place: Place,
  from: Coordinates | null | undefined,
): number | null => {
  const to = coordinatesOf(place);
  return from && to ? haversineKm(from, to) : null;
};

export const nearestTo = <T extends Coordinates>(
  position: Coordinates,
  places: readonly T[],
): T | undefined => minBy(places, place => haversineKm(position, place));

const tenths = new Intl.NumberFormat('en-US', { minimumFractionDigits: 1 });

export const formatDistance = (km: number, units: Units): string =>
  `${tenths.format(round(km / KM_PER_UNIT[units], 1))} ${units}`;

/** "10.4 mi", or null without both positions. */
export const printedDistance = (
  place: Place,
  from: Coordinates | null | undefined,
  units: Units,
): string | null => {
  const km = distanceKmTo(place, from);
  return km === null ? null : formatDistance(km, units);
};
