/** Reprints the prices inside a text the way the paper prints its own. */

import { memoize } from 'es-toolkit';
import { formatCount, formatPrice } from '../money';
import { LINK } from './pieces';
import { isYear } from './wordKinds';

// Anything that could be read two ways, such as "1.200", "45,50" or "5k", is no amount.
const AMOUNT = '(?:[1-9]\\d{0,2}(?:,\\d{3}){1,2}|[1-9]\\d{0,6})(?:\\.\\d\\d)?';
const AMOUNT_END = '(?![.,]?\\d| \\d{3}\\b| ?[kKmM]\\b)';
const SIGN_FIRST = `(?<!\\b[A-Z]{1,2}|\\d)([$€£]) ?(${AMOUNT})${AMOUNT_END}(?:\\2(?!\\d))?(?:-([1-9]\\d{3,6})(?![.,-]?\\d))?`;
const SIGN_LAST = `(?<![\\w$€£#]|\\d[.,:/-]|(?:^|\\W)\\.|\\b\\d{1,3} (?=\\d{3}\\b))(${AMOUNT})( ?)([$€£])(?! ?\\.?\\d{2}|\\d|[$€£])`;
const PRICE = new RegExp(`(${LINK})|${SIGN_FIRST}|${SIGN_LAST}`, 'g');

const CURRENCY_OF_SIGN: Record<string, string> = { '€': 'EUR', '£': 'GBP' };

const signsOf = memoize((currency: string) => formatPrice(0, currency));

export const tidyPrices = (line: string, currency: string): string => {
  if (!/[$€£]/.test(line)) {
    return line;
  }
  // A dollar is the ad's own kind of dollar, unless the line says which it means.
  const currencyOf = (sign: string): string =>
    signsOf(currency).includes(sign) &&
    !/\b(?:usd?|cad|cdn|aud|mxn)\b/i.test(line)
      ? currency
      : CURRENCY_OF_SIGN[sign] ?? 'USD';
  const print = (amount: string, sign: string): string =>
    formatPrice(Number(amount.replaceAll(',', '')), currencyOf(sign));

  return line.replace(PRICE, (typed, ...groups: (string | undefined)[]) => {
    const [, sign, amount, upTo, bareAmount, space, lastSign] = groups;
    if (sign && amount) {
      const isRange = Number(upTo) > Number(amount.replaceAll(',', ''));
      const rest = upTo ? `-${isRange ? formatCount(Number(upTo)) : upTo}` : '';
      return print(amount, sign) + rest;
    }
    // The year of "Civic 2012 $ negotiable" is no price.
    return bareAmount && lastSign && !(space && isYear(bareAmount))
      ? print(bareAmount, lastSign)
      : typed;
  });
};
