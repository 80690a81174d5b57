/** Reprints the prices inside a text the way the paper prints its own. */

import { memoize } from 'es-toolkit';
import { formatCount, formatPrice } from '../money';
import { LETTER } from '../vocabulary';
import { LINK } from './pieces';
import { isYear } from './wordKinds';

const SIGNS = '$€£¥₹';
const HAS_SIGN = new RegExp(`[${SIGNS}]`);

// Anything that could be read two ways, such as "1.200", "45,50" or "4 500", is no amount.
const AMOUNT = '(?:[1-9]\\d{0,2}(?:,\\d{3}){1,2}|[1-9]\\d{0,6})(?:\\.\\d\\d)?';
const AMOUNT_START = `(?<![${LETTER}\\d${SIGNS}#]|\\d[.,:/-]|\\B\\.|\\b\\d{1,3} (?=\\d{3}\\b))`;
const AMOUNT_END = '(?![.,]?\\d| \\d{3}\\b| ?[kKmM]\\b)';
const RANGE_END = '-([1-9]\\d{3,6})(?![.,-]?\\d)';
const SIGN_FIRST = `(?<!\\d)([${SIGNS}]) ?(${AMOUNT})${AMOUNT_END}(?:\\1(?![.,]?\\d))?(?:${RANGE_END})?`;
const SIGN_LAST = `(?=\\d)${AMOUNT_START}(${AMOUNT})( ?)([${SIGNS}])(?![.,]?\\d| \\d\\d|[${SIGNS}])`;
const PRICE = new RegExp(`${SIGN_FIRST}|${SIGN_LAST}`, 'g');
// A link is matched only to be stepped over. Few lines have one, and seeking it is slow.
const MAY_HAVE_LINK = /:\/\/|www\.|@|\.[a-z]{2}/i;
const PRICE_OR_LINK = new RegExp(`${LINK}|${PRICE.source}`, 'g');

const GLUED_TERMS = new RegExp(
  `([${SIGNS}][\\d,.]{1,9}|\\d[${SIGNS}])(obo|firm|each|cash)\\b`,
  'gi',
);
const NAMED_DOLLAR = /\b(?:usd|cad|cdn|aud|mxn)\b|[\d$] ?us\b|\bus ?\$/i;

const CURRENCY_OF_SIGN: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  '₹': 'INR',
};

const signsOf = memoize((currency: string) => formatPrice(0, currency));
const valueOf = (amount: string): number => Number(amount.replaceAll(',', ''));
/** "$900-2004 Civic" is a price and a year. */
const isRange = (from: string, upTo: string): boolean =>
  valueOf(upTo) > valueOf(from) && !isYear(upTo);
const isLetter = (character: string): boolean =>
  character.toLowerCase() !== character.toUpperCase();

export const tidyPrices = (typed: string, currency: string): string => {
  if (!HAS_SIGN.test(typed)) {
    return typed;
  }
  const line = typed.replace(GLUED_TERMS, '$1 $2');
  const namesDollar = NAMED_DOLLAR.test(line);

  // A dollar is the ad's own kind, unless the text says otherwise: "US$40", "$40 USD".
  const print = (amount: string, sign: string, at: number): string => {
    const isOwn =
      signsOf(currency).includes(sign) &&
      !namesDollar &&
      !isLetter(line.charAt(at - 1));
    return formatPrice(
      valueOf(amount),
      isOwn ? currency : CURRENCY_OF_SIGN[sign] ?? 'USD',
    );
  };

  return line.replace(
    MAY_HAVE_LINK.test(line) ? PRICE_OR_LINK : PRICE,
    (match, sign, amount, upTo, bareAmount, space, lastSign, at) => {
      if (amount) {
        const top =
          upTo && isRange(amount, upTo) ? formatCount(valueOf(upTo)) : upTo;
        return print(amount, sign, at) + (top ? `-${top}` : '');
      }
      // The year of "Civic 2012 $ negotiable" is no price.
      return bareAmount && !(space && isYear(bareAmount))
        ? print(bareAmount, lastSign, at)
        : match;
    },
  );
};
