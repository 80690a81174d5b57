/** Whether two ads offer the very same thing. In doubt they do not. */

import { difference } from 'es-toolkit';
import type { Listing } from '../../../contract';
import { fold } from '../text';
import { among } from '../vocabulary';
import { bodyWords, titleWords } from './wording';

/** How much of the shorter and of the longer body must survive an edit. */
const SHARE_OF_SHORTER = 0.35;
const SHARE_OF_LONGER = 0.15;
/** Strangers write the same few words, such as "like new, cash only". */
const TELLING_WORDS = 5;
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

/** One says "90k miles" or "silver" where the other says "120k miles" or "black". */
const factsClash = (a: string[], b: string[]): boolean => {
  const [onlyA, onlyB] = [difference(a, b), difference(b, a)];
  return [hasDigit, isTrait].some(
    isFact => onlyA.some(isFact) && onlyB.some(isFact),
  );
};

/** Counts the words of `a` that stand beside the same neighbour somewhere in `b`. */
const countShared = (a: string[], b: string[]): number => {
  const pairs = new Set(b.map((word, at) => `${word} ${b[at + 1]}`));
  const isPaired = a.map((word, at) => pairs.has(`${word} ${a[at + 1]}`));
  return isPaired.filter((paired, at) => paired || isPaired[at - 1]).length;
};

const shorterFirst = (a: string[], b: string[]): [string[], string[]] =>
  a.length <= b.length ? [a, b] : [b, a];

export const isSameItem = (a: Listing, b: Listing): boolean => {
  if (attributesClash(a, b)) {
    return false;
  }
  // A price is often typed without its sign.
  const prices = [String(a.price), String(b.price)];
  const unpriced = (words: string[]): string[] =>
    words.filter(word => !prices.includes(word));

  const [title, longerTitle] = shorterFirst(
    unpriced(titleWords(a)),
    unpriced(titleWords(b)),
  );
  if (!title.every(word => longerTitle.includes(word))) {
    return false;
  }
  const addedToTitle = difference(longerTitle, title);
  if (
    addedToTitle.some(
      word => hasDigit(word) || isVariant(word) || word.length < 3,
    )
  ) {
    return false;
  }

  const [body, longerBody] = shorterFirst(
    unpriced(bodyWords(a)),
    unpriced(bodyWords(b)),
  );
  if (factsClash(body, longerBody)) {
    return false;
  }
  const shared = Math.min(
    countShared(body, longerBody),
    countShared(longerBody, body),
  );
  const isCopy = shared >= NEARLY_ALL * longerBody.length;
  const isTelling = shared >= TELLING_WORDS;

  if (a.posterKey && b.posterKey && a.posterKey !== b.posterKey) {
    return (
      !addedToTitle.length &&
      shared === longerBody.length &&
      shared >= 2 * TELLING_WORDS
    );
  }
  if (addedToTitle.length) {
    // Boilerplate does not name the thing for sale.
    const namesItem = 2 * difference(title, body).length < title.length;
    return isCopy && isTelling && namesItem;
  }
  const sharesPhoto = a.imageUrls.some(url => b.imageUrls.includes(url));
  const sharesPoster = !!a.posterKey && a.posterKey === b.posterKey;
  const isEdit =
    shared >= SHARE_OF_SHORTER * body.length &&
    shared >= SHARE_OF_LONGER * longerBody.length;
  const hasLongTitle = shared + title.length > TELLING_WORDS;
  return isTelling
    ? isEdit
    : shared === body.length &&
        (sharesPhoto || (shared > 0 && (sharesPoster || hasLongTitle)));
};
