/** An ad's words, less those that change from one posting of an item to the next. */

import type { Listing } from '../../../contract';
import { among, LETTER } from '../vocabulary';
import { fold } from '../text';

const PRICE = '[$€£] ?\\d[\\d,.]*k?|\\b\\d[\\d,.]{0,9}[$€£](?!\\d)';
const DATE_OR_TIME =
  '\\b(?:(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|t?ember|ober)?\\.? \\d\\d?(?:st|nd|rd|th)?|(?:avail(?:able)?|until) \\d\\d?/\\d\\d?|(?:by|until|before|after) the \\d\\d?(?:st|nd|rd|th)|\\d\\d?(?::\\d\\d)? ?[ap]m)\\b';
const PASSING = new RegExp(`${PRICE}|${DATE_OR_TIME}`, 'g');
const WORD = new RegExp(`[${LETTER}\\d]+`, 'g');

/** What sellers add to a title to hurry buyers along. */
export const PATTER =
  'again amazing an and asap available awesome bargain beautiful best bump by cash cheap condition cut deal drop dropped excellent fast final firm for go gone great hot hurry in is just last chance like look lower lowered make moving must need needs negotiable new nice now obo offer on only or price priced quick reduced reduction relist relisted repost reposted reposting sale see sell selling steal still the this to today update updated urgent w was weekend with wont wow';
const isPatter = among(PATTER);

const wordsIn = (text: string): string[] =>
  fold(text)
    .replace(PASSING, ' ')
    .replace(/,(?=\d{3}\b)|['’]/g, '')
    .match(WORD) ?? [];

/** Works a value out once for each listing, and lets it go with the listing. */
export const oncePerListing = <T>(
  work: (listing: Listing) => T,
): ((listing: Listing) => T) => {
  const known = new WeakMap<Listing, T>();
  return listing => {
    const value = known.get(listing) ?? work(listing);
    known.set(listing, value);
    return value;
  };
};

export const titleWords = oncePerListing(({ title }) =>
  wordsIn(title).filter(word => !isPatter(word)),
);

export const bodyWords = oncePerListing(({ body }) => wordsIn(body));

export const bodySentences = oncePerListing(({ body }) =>
  body
    .split(/[.!?]\s|\n/)
    .map(wordsIn)
    .filter(words => words.length),
);
