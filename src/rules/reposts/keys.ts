/** A few numbers that an ad's twins are likely to share with it. */

/* eslint-disable no-bitwise -- Hashing. */

import { oncePerListing, PATTER } from './wording';

/** An ordinary edit spares at least one of the first three. */
export interface Keys {
  title: number;
  /** The first and the last words of the body. */
  opening: number;
  ending: number;
  /** A bit for each word of the title. */
  titleBits: number;
}

const SAMPLE_LENGTH = 44;
const SAMPLE_WORDS = 5;
const BITS = 29;
/** Keeps a hash, even times 31, among the integers that an engine need not allocate. */
const SMALL = 0x1ffffff;

const PRICE_MARKS = '$€£,.';

const isInPrice = (text: string, start: number, end: number): boolean =>
  text.charCodeAt(start) <= 0x39 &&
  (PRICE_MARKS.includes(text.charAt(start - 1)) ||
    PRICE_MARKS.includes(text.charAt(end)));

/** Hashes each word but prices. It runs on every ad and mark, so it makes no strings. */
const hashWords = (typed: string): number[] => {
  const text = ` ${typed} `.toLowerCase();
  const hashes = [];
  let hash = 0;
  let start = 0;
  for (let at = 0; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    const isInWord =
      code >= 0x61
        ? code <= 0x7a ||
          (code >= 0xc0 && code < 0x2000) ||
          (code > 0x3040 && code < 0xd800)
        : code >= 0x30 && code <= 0x39;
    if (isInWord) {
      hash = (hash * 31 + code) & SMALL;
    } else {
      if (at > start && !isInPrice(text, start, at)) {
        hashes.push(hash);
      }
      hash = 0;
      start = at + 1;
    }
  }
  return hashes;
};

const PATTER_HASHES = new Set(hashWords(PATTER));

const mix = (key: number, hash: number): number =>
  (Math.imul(key, 0x01000193) + hash) & SMALL;
const addBit = (bits: number, hash: number): number =>
  bits | (1 << hash % BITS);

export const keysOf = oncePerListing(({ title, body, price }): Keys => {
  const priceHash = title.includes(`${price}`) && hashWords(`${price}`)[0];
  const words = hashWords(title).filter(
    hash => hash !== priceHash && !PATTER_HASHES.has(hash),
  );
  return {
    title: words.reduce(mix, 1),
    opening: hashWords(body.slice(0, SAMPLE_LENGTH))
      .slice(0, SAMPLE_WORDS)
      .reduce(mix, 2),
    ending: hashWords(body.slice(-SAMPLE_LENGTH))
      .slice(-SAMPLE_WORDS)
      .reduce(mix, 3),
    titleBits: words.reduce(addBit, 0),
  };
});

/** False where each title has a word that the other lacks. */
export const titlesMayAgree = (a: Keys, b: Keys): boolean => {
  const shared = a.titleBits & b.titleBits;
  return shared === a.titleBits || shared === b.titleBits;
};
