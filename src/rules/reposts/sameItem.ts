/** Whether two ads offer the very same thing. In doubt they do not. */

import { countBy, difference, isEqual } from 'es-toolkit';
import type { Listing } from '../../../contract';
import { fold } from '../text';
import { among } from '../vocabulary';
import { bodyWords, titleWords } from './wording';

interface Pair {
  shorter: string[];
  longer: string[];
}

/** How much of the shorter and of the longer body must survive an edit. */
const SHARE_OF_SHORTER = 0.35;
const SHARE_OF_LONGER = 0.15;
/** Strangers write the same few words, such as "like new, cash only". */
const TELLING_WORDS = 5;
/** A little less will do beside a title of some length. */
const TELLING_WITH_TITLE = 7;
const NEARLY_ALL = 0.8;

const isVariant = among(
  'air edge hybrid jr lite max mini plus pro sport ultra xl',
);
const isTrait = among(
  'beige black blue brown gold gray green grey orange pink purple red silver tan white yellow automatic manual twin queen king small medium large studio two three four five six first second third fourth fifth upstairs downstairs',
);
const hasDigit = (word: string): boolean => /\d/.test(word);

const plainValue = (value: string): string => fold(value).replace(/[\s,]/g, '');

const attributesClash = (a: Listing, b: Listing): boolean =>
  a.attributes.some(({ label, value }) => {
    const others = b.attributes.filter(other => other.label === label);
    return (
      others.length > 0 &&
      others.every(
        other =>
          other.value !== value &&
          plainValue(other.value) !== plainValue(value),
      ) &&
      !/price|^rent|available/i.test(label)
    );
  });

/** Whether `a` has a word that `b` lacks or has less often. */
const hasMore = (a: string[], b: string[]): boolean => {
  const spare = countBy(b, String);
  return Object.entries(countBy(a, String)).some(
    ([word, count]) => count > (spare[word] ?? 0),
  );
};

/** One says "90k miles" or "silver" where the other says "120k miles" or "black". */
const factsClash = (a: string[], b: string[]): boolean =>
  [hasDigit, isTrait].some(isFact => {
    const [ofA, ofB] = [a.filter(isFact), b.filter(isFact)];
    return hasMore(ofA, ofB) && hasMore(ofB, ofA);
  });

/** One title holds all the other's words, and no further number or model. */
const titlesAgree = ({ shorter, longer }: Pair): boolean =>
  !difference(shorter, longer).length &&
  !difference(longer, shorter).some(
    word => word.length < 3 || isVariant(word),
  ) &&
  isEqual(shorter.filter(hasDigit), longer.filter(hasDigit));

export const postersDiffer = (a: Listing, b: Listing): boolean =>
  !!a.posterKey && !!b.posterKey && a.posterKey !== b.posterKey;

/** Counts the words of `a` that stand beside the same neighbour somewhere in `b`. */
const countShared = (a: string[], b: string[]): number => {
  const pairs = new Set(b.map((word, at) => `${word} ${b[at + 1]}`));
  const isPaired = a.map((word, at) => pairs.has(`${word} ${a[at + 1]}`));
  return isPaired.filter((paired, at) => paired || isPaired[at - 1]).length;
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

/** Compares the bodies of two ads whose titles agree. */
const isRetold = (title: Pair, body: Pair, hasOneSource: boolean): boolean => {
  const { shorter, longer } = body;
  const isCopy = isEqual(shorter, longer);
  if (!isCopy && factsClash(shorter, longer)) {
    return false;
  }
  const shared = isCopy
    ? shorter.length
    : Math.min(countShared(shorter, longer), countShared(longer, shorter));
  if (title.longer.length > title.shorter.length) {
    // The added words may name another thing, unless the body is about this one and no boilerplate.
    const namesItem =
      2 * difference(title.shorter, shorter).length < title.shorter.length;
    return (
      namesItem && shared >= Math.max(TELLING_WORDS, NEARLY_ALL * longer.length)
    );
  }
  const isTelling =
    shared >= TELLING_WORDS ||
    (shared >= Math.min(TELLING_WORDS - 1, shorter.length || 1) &&
      shared + title.shorter.length >= TELLING_WITH_TITLE);
  return (
    (isTelling || hasOneSource) &&
    shared >= SHARE_OF_SHORTER * shorter.length &&
    shared >= SHARE_OF_LONGER * longer.length
  );
};

export const isSameItem = (a: Listing, b: Listing): boolean => {
  const sharesPhoto = a.imageUrls.some(url => b.imageUrls.includes(url));
  if (!(sharesPhoto || (a.body && b.body)) || attributesClash(a, b)) {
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
  return isRetold(
    title,
    body,
    sharesPhoto || (sharesPoster && body.shorter.length > 0),
  );
};
