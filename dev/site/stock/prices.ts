/** Asking prices that follow an item's age, condition and region. */

import { clamp } from 'es-toolkit';
import type { SiteRegion } from '../regions';

const ROUGH_UNITS_PER_DOLLAR: Record<string, number> = {
  AUD: 1.5,
  BRL: 5,
  CAD: 1.35,
  EUR: 0.9,
  GBP: 0.8,
  JPY: 150,
  MXN: 18,
};
const WORTH_BY_CONDITION: Record<string, number> = {
  'like new': 1.25,
  excellent: 1.1,
  fair: 0.6,
};
const WORTH_KEPT_EACH_YEAR = 0.92;
const LEAST_WORTH = 0.18;

/** Dollars in another currency, rounded as a seller would. */
export const localAmount = (dollars: number, currency: string): number => {
  const amount = dollars * (ROUGH_UNITS_PER_DOLLAR[currency] ?? 1);
  const step =
    amount < 60
      ? 1
      : Math.max(5, 5 * 10 ** (Math.floor(Math.log10(amount)) - 2));
  return Math.round(amount / step) * step;
};

export const worthLeft = (
  yearsOld: number,
  condition: string = 'good',
): number =>
  Math.max(LEAST_WORTH, WORTH_KEPT_EACH_YEAR ** yearsOld) *
  (WORTH_BY_CONDITION[condition] ?? 1);

/** Housing costs more where the site is busier. */
export const housingPremium = (region: SiteRegion): number =>
  clamp(0.6 + region.adCount / 5000, 1.5);
