/** Whether two ads offer the very same thing. In doubt they do not. */

import { difference, isEqual, meanBy } from 'es-toolkit';
import type { Listing } from '../../../contract';
import { among } from '../vocabulary';
import { attributesClash, factsClash, hasDigit } from './facts';
import { bodySentences, bodyWords, titleWords } from './wording';

interface Pair {
  shorter: string[];
  longer: string[];
}

/** How much of the shorter and of the longer body must survive an edit. */
const SHARE_OF_SHORTER = 0.35;
const SHARE_OF_LONGER = 0.15;
/** Sentences lost times sentences gained. More is two items under one boilerplate. */
const MOST_REWRITTEN = 4;
/** Strangers write the same few words, such as "like new, cash only". */
const TELLING_WORDS = 5;
/** Less will do beside a title of some length. */
const TELLING_WITH_TITLE = 7;
const NEARLY_ALL = 0.8;

const isVariant = among(
  'air edge hybrid jr lite max mini plus pro sport ultra xl',
);

/** One title holds all the other's words, and no further number or model. */
const titlesAgree = ({ shorter, longer }: Pair): boolean =>
  !difference(shorter, longer).length &&
  !difference(longer, shorter).some(
    word => word.length < 3 || isVariant(word),
  ) &&
  isEqual(shorter.filter(hasDigit), longer.filter(hasDigit));

export const postersDiffer = (a: Listing, b: Listing): boolean =>
  !!a.posterKey && !!b.posterKey && a.posterKey !== b.posterKey;

const countLetters = ({ body }: Listing): number =>
  body.replace(/[^A-Za-z]+/g, '').length;

/** Spares most strangers' ads a reading. A new date may add the letters of a month. */
const mayBeCopy = (a: Listing, b: Listing): boolean =>
  Math.abs(countLetters(a) - countLetters(b)) < 'September'.length;

/** Counts the words of `a` that stand beside the same neighbour somewhere in `b`. */
const countShared = (a: string[], b: string[]): number => {
  const pairs = new Set(b.map((word, at) => `${word} ${b[at + 1]}`));
  const isPaired = a.map((word, at) => pairs.has(`${word} ${a[at + 1]}`));
  return isPaired.filter((paired, at) => paired || isPaired[at - 1]).length;
};

/** Counts the sentences of `a` whose words are nearly all in `b`, and the rest. */
const countSentences = (
  a: Listing,
  b: Listing,
): { kept: number; own: number } => {
  const known = new Set(bodyWords(b));
  const sentences = bodySentences(a);
  const kept = sentences.filter(
    words => meanBy(words, word => Number(known.has(word))) >= NEARLY_ALL,
  ).length;
  return { kept, own: sentences.length - kept };
};

/** A price is often typed without its sign. */
const withoutPrices = (
  wordsOf: (listing: Listing) => string[],
  a: Listing,
  b: Listing,
): Pair => {
  const prices = [String(a.price), String(b.price)];
  const [ofA, ofB] = [
    difference(wordsOf(a), prices),
    difference(wordsOf(b), prices),
  ];
  return ofA.length <= ofB.length
    ? { shorter: ofA, longer: ofB }
    : { shorter: ofB, longer: ofA };
};

/** Words added to a title may name another thing, unless the body is about this one and no boilerplate. */
const isRetitled = (
  title: Pair,
  { shorter, longer }: Pair,
  shared: number,
): boolean => {
  const namesItem =
    2 * difference(title.shorter, shorter).length < title.shorter.length;
  // A template that repeats its title puts a trim's name in one body only.
  const addsTrim = difference(title.longer, title.shorter).some(
    word => shorter.includes(word) !== longer.includes(word),
  );
  return (
    namesItem &&
    !addsTrim &&
    shared >= Math.max(TELLING_WORDS, NEARLY_ALL * longer.length)
  );
};

/** Compares the bodies of two ads whose titles agree. */
const isRetold = (
  [a, b]: [Listing, Listing],
  title: Pair,
  body: Pair,
  hasOneSource: boolean,
): boolean => {
  const { shorter, longer } = body;
  const isCopy = isEqual(shorter, longer);
  if (!isCopy && factsClash(shorter, longer)) {
    return false;
  }
  const shared = isCopy
    ? shorter.length
    : Math.min(countShared(shorter, longer), countShared(longer, shorter));
  if (title.longer.length > title.shorter.length) {
    return isRetitled(title, body, shared);
  }
  const tellsWithTitle =
    shared > 0 && shared + title.shorter.length >= TELLING_WITH_TITLE;
  const isTelling = hasOneSource || shared >= TELLING_WORDS;
  if (isCopy) {
    return isTelling || tellsWithTitle;
  }
  const [ofA, ofB] = [countSentences(a, b), countSentences(b, a)];
  const isOneEdit = [ofA, ofB].every(({ kept, own }) => kept > 0 && own <= 1);
  return (
    (isOneEdit && tellsWithTitle) ||
    ((isTelling || (tellsWithTitle && shared === shorter.length)) &&
      ofA.own * ofB.own <= MOST_REWRITTEN &&
      shared >= SHARE_OF_SHORTER * shorter.length &&
      shared >= SHARE_OF_LONGER * longer.length)
  );
};

export const isSameItem = (a: Listing, b: Listing): boolean => {
  const sharesPhoto = a.imageUrls.some(url => b.imageUrls.includes(url));
  if (
    !(sharesPhoto || (a.body && b.body)) ||
    attributesClash(a, b) ||
    (postersDiffer(a, b) && !mayBeCopy(a, b))
  ) {
    return false;
  }
  const title = withoutPrices(titleWords, a, b);
  if (!titlesAgree(title)) {
    return false;
  }
  const body = withoutPrices(bodyWords, a, b);
  if (postersDiffer(a, b)) {
    // Only a word-for-word copy shows one seller behind two accounts.
    return (
      body.shorter.length >= 2 * TELLING_WORDS &&
      [title, body].every(({ shorter, longer }) => isEqual(shorter, longer))
    );
  }
  const sharesPoster = !!a.posterKey && a.posterKey === b.posterKey;
  const hasOneSource = sharesPhoto || (sharesPoster && body.shorter.length > 0);
  return isRetold([a, b], title, body, hasOneSource);
};
