/** Comparing text as people mean it. */

import { deburr } from 'es-toolkit';

/** Lower case without accents, so that "sao paulo" is found in "São Paulo". */
export const fold = (text: string): string =>
  text.replace(/[^\s -~]+/g, deburr).toLowerCase();

/** The folded words of a text, without its punctuation. */
export const wordsOf = (text: string): string[] =>
  fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
