/** How a word typed in capitals is spelled, judged without its neighbours. */

import { fold } from '../text';
import { among, startsWithDigit } from '../vocabulary';
import { isUnit } from './wordKinds';

/** Gives the listed spelling of a folded word. */
export type LookUp = (word: string) => string | undefined;

export interface Spelling {
  text: string;
  /** A `guess` is in no list but sounds like a name. A `code` is an acronym, a model or a measure. */
  kind: 'common' | 'name' | 'guess' | 'code';
  /** Whether this word in capitals is enough to show that its passage is shouted. */
  isProof: boolean;
}

/** The lists are shelved by a word's first letters, so that a look-up reads little. */
export const shelfOf = (word: string): string => word.slice(0, 2);

/** Keeps the first letter as typed, since not every letter survives a round trip through lower case. */
export const asName = (word: string): string =>
  word.charAt(0) + word.slice(1).toLowerCase();

const LONGEST_WORD = 40;
const LONGEST_CODE = 4;
const LONGEST_ACRONYM = 5;
const SHORTEST_STEM = 3;

const INFLECTION = /(?:ies|ier|iest|est|ers?|e?s)$/;
const COMMON_ENDING =
  /...(?:ings?|[^e]ed|[^l]ly|lly|[st]ions?|ments?|[nl]ess|[ai]ble|ful|ous|[st]ive|it(?:y|ies)|izes?|is[mt]s?|ical|[ae]nces?)$/;
const SAYABLE_START =
  /^(?:[^aeiouy]?|s?[cpt]h[lmnrw]?|s[cpt][lr]|shr?|mc.|[bcfgkps]l|[bcdfgkptw]r|s[ckmnpqtvw]|[dkt]w|kn|[krw]h)[aeiouy]/;
const UNSAYABLE = /[^aeiouy]{6}|[^aeiouyn][xjqv]$/;
// Of four letters, only the plainest shapes are more often a name than an acronym.
const SHORT_NAME =
  /^[^aeiou](?:.[aeiouy][^jqv]|[aeiouy](?:.[aeiouy]|(.)\1|ck|l[dkt]|n[dgkt]|r[dkmnt]|s[ht]))$/;
const isNumberEnding = among('st nd rd th x');
const isNamedUnit = among('gbps ghz hz khz kwh mah mbps mhz');

const common = (word: string): Spelling => ({
  text: word.toLowerCase(),
  kind: 'common',
  isProof: true,
});
const named = (text: string): Spelling => ({
  text,
  kind: 'name',
  isProof: true,
});
export const coded = (text: string): Spelling => ({
  text,
  kind: 'code',
  isProof: false,
});

export const listed = (word: string, entry: string): Spelling => {
  if (entry === entry.toLowerCase()) {
    return common(word);
  }
  // The lists hold no accents, so an accented word keeps its own letters.
  const text = entry.toUpperCase() === word ? entry : asName(word);
  return text === word ? coded(word) : named(text);
};

const withEnding = (stem: Spelling, ending: string): Spelling => ({
  ...stem,
  text: stem.text + ending,
});

const inflected = (
  word: string,
  key: string,
  lookUp: LookUp,
): Spelling | undefined => {
  const singular = key.endsWith('s') && lookUp(key.slice(0, -1));
  if (
    singular &&
    (singular.length >= SHORTEST_STEM || word.startsWith(singular))
  ) {
    return withEnding(listed(word.slice(0, -1), singular), 's');
  }
  const ending = INFLECTION.exec(key)?.[0];
  if (!ending || key.length - ending.length < SHORTEST_STEM) {
    return undefined;
  }
  const stem = key.slice(0, -ending.length);
  const stems = ending[0] === 'i' ? [`${stem}y`] : [stem, `${stem}e`];
  return stems.some(base => lookUp(base) === base) ? common(word) : undefined;
};

const soundsLikeName = (key: string): boolean => {
  const isLatin = key < '\u0370';
  const isSayable =
    !isLatin || (SAYABLE_START.test(key) && !UNSAYABLE.test(key));
  return isSayable && (key.length > LONGEST_CODE || SHORT_NAME.test(key));
};

const guessed = (word: string, key: string): Spelling => {
  if (COMMON_ENDING.test(key)) {
    return common(word);
  }
  const hasAccent = word.length >= SHORTEST_STEM && key !== word.toLowerCase();
  return hasAccent || soundsLikeName(key)
    ? {
        text: asName(word),
        kind: 'guess',
        isProof: hasAccent || word.length > LONGEST_ACRONYM,
      }
    : coded(word);
};

/** "8TH", "80CC", "60HZ", "4X4" and "MAZDA3" have a spelling; "2BR", "120K" and "X5" are codes. */
const numbered = (word: string, lookUp: LookUp): Spelling => {
  const isSpelled = (part: string): boolean =>
    isNumberEnding(part) ||
    isUnit(part) ||
    (part.length > 2 && spell(part.toUpperCase(), lookUp).kind === 'common');
  const digit = word.search(/\d/);
  const head = digit >= LONGEST_CODE && spell(word.slice(0, digit), lookUp);
  if (head && head.kind === 'name') {
    return withEnding(head, word.slice(digit));
  }
  const lower = word.toLowerCase();
  const unit = lower.replace(/^\d+/, '');
  if (isNamedUnit(unit)) {
    return coded(lower.replace(unit, lookUp(unit) ?? unit));
  }
  const isMeasure =
    startsWithDigit(word) &&
    (/^(?:(?:19|20)?\d0s|\dx\ds|(?:720|1080)p)$/.test(lower) ||
      lower.match(/\D+/g)?.every(isSpelled));
  return coded(isMeasure ? lower : word);
};

/** "IT'S", "DVD'S", "O'BRIEN". */
const elided = (word: string, at: number, lookUp: LookUp): Spelling => {
  const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
  if (startsWithDigit(head)) {
    return coded(tail === 'S' ? `${word.slice(0, -1)}s` : word);
  }
  if (tail === 'T' && head.endsWith('N')) {
    return common(word);
  }
  if (head === 'O' && tail !== 'CLOCK') {
    return named(head + word[at] + asName(tail));
  }
  return withEnding(spell(head, lookUp), word.slice(at).toLowerCase());
};

export const spell = (word: string, lookUp: LookUp): Spelling => {
  const key = fold(word);
  const entry = lookUp(key);
  if (entry) {
    return listed(word, entry);
  }
  if (word.length > LONGEST_WORD || /[.&:@$]/.test(word)) {
    return coded(word);
  }
  const apostrophe = word.search(/['’]/);
  if (apostrophe > 0) {
    return elided(word, apostrophe, lookUp);
  }
  return /\d/.test(word)
    ? numbered(word, lookUp)
    : inflected(word, key, lookUp) ?? guessed(word, key);
};
