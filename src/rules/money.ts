/** Prices and counts as the paper prints them. */

import { memoize } from 'es-toolkit';

// Building a formatter costs far more than using one.
const formatterWith = (
  fractionDigits: number,
): ((currency: string) => Intl.NumberFormat) =>
  memoize(
    (currency: string) =>
      new Intl.NumberFormat('en-US', {
        style: 'currency',
        currency,
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
  );
const wholeFormatter = formatterWith(0);
const centsFormatter = formatterWith(2);
const countFormatter = new Intl.NumberFormat('en-US');

export const formatPrice = (price: number, currency: string): string =>
  (Number.isInteger(price) ? wholeFormatter : centsFormatter)(currency).format(
    price,
  );

export const formatCount = (count: number): string =>
  countFormatter.format(count);

/** "1 ad", "1,204 ads". */
export const countOf = (
  count: number,
  one: string,
  many: string = `${one}s`,
): string => `${formatCount(count)} ${count === 1 ? one : many}`;
