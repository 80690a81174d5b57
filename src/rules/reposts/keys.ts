/** Three numbers that an ad's twins are likely to share with it. */

/* eslint-disable no-bitwise -- Hashing. */

import { oncePerListing, PATTER } from './wording';

export type Keys = [title: number, opening: number, ending: number];

const SAMPLE_LENGTH = 56;
const SAMPLE_WORDS = 5;
/** Keeps a hash, even times 31, among the integers that an engine need not allocate. */
const SMALL = 0x1ffffff;

const isPriceMark = (character: string): boolean =>
  character !== '' && '$€£,.'.includes(character);

/** Hashes each word but prices. It runs on every ad and mark, so it makes no strings. */
const hashWords = (typed: string): number[] => {
  const text = `${typed} `.toLowerCase();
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
      const isPrice =
        text.charCodeAt(start) <= 0x39 &&
        (isPriceMark(text.charAt(start - 1)) || isPriceMark(text.charAt(at)));
      if (at > start && !isPrice) {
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
const mixUnlessPatter = (key: number, hash: number): number =>
  PATTER_HASHES.has(hash) ? key : mix(key, hash);

/** The title, and how the body opens and ends. An ordinary edit spares at least one. */
export const keysOf = oncePerListing(
  ({ title, body }): Keys => [
    hashWords(title).reduce(mixUnlessPatter, 1),
    hashWords(body.slice(0, SAMPLE_LENGTH))
      .slice(0, SAMPLE_WORDS)
      .reduce(mix, 2),
    hashWords(body.slice(-SAMPLE_LENGTH)).slice(-SAMPLE_WORDS).reduce(mix, 3),
  ],
);
