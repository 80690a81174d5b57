/** Gives an ad its age, its pin and its poster. */

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { round } from 'es-toolkit';
import type { Coordinates } from '../../../src/rules/distance';
import type { Notice } from '../board';
import { categoriesByCode } from '../categories';
import { toAttributes } from '../fields';
import { DRY_DEGREES } from '../regions';
import type { Dice } from './dice';
import type { WrittenAd } from './writeAd';

const YOUNGEST_MS = 2 * millisecondsInMinute;
const OLDEST_MS = 29 * millisecondsInDay;

/** `depth` runs from 0, the newest ad, to 1. Recent days are the busiest, as older ads have sold. */
export const ageAtDepth = (depth: number): number =>
  YOUNGEST_MS + OLDEST_MS * depth ** 1.5;

export const pinNear = (place: Coordinates, dice: Dice): Coordinates => {
  const scatter = (degrees: number): number =>
    round(degrees + (DRY_DEGREES * dice.between(-90, 90)) / 100, 5);
  return { lat: scatter(place.lat), lon: scatter(place.lon) };
};

export const newPosterKey = (dice: Dice): string =>
  `p${dice.between(0, 2 ** 48).toString(36)}`;

export const toNotice = (ad: WrittenAd, dice: Dice): Notice => ({
  categoryCode: ad.categoryCode,
  title: ad.title,
  body: ad.body,
  price: ad.price,
  imageUrls: ad.imageUrls,
  attributes: toAttributes(
    categoriesByCode.get(ad.categoryCode)?.fields ?? [],
    ad.attributes,
  ),
  neighborhood: ad.place.name,
  posterKey: newPosterKey(dice),
  ...pinNear(ad.place, dice),
});
