/** Sets the shouted passages of a line in sentence case, and leaves its other words as typed. */

import { startsWithDigit } from '../vocabulary';
import { lookUpWord } from './lexicon';
import { cutLine, joinLine } from './pieces';
import { readLine, type Word } from './reading';
import { asName, spell } from './spelling';
import { isAbbreviation, isLinkingWord } from './wordKinds';

const CAPITALS = /[A-ZÀ-ÞĀ-žΆ-ΫЀ-ЯḀ-ỹ]{2}/;
const SENTENCE_END = /[!?¡¿]|(?:^|[^.])\.["”)]?(?: |$)/;

/**
 * Marks each stretch of words that has no lower case and holds proof of shouting. Calming a
 * stretch uses its proof up, which is why a second run changes nothing.
 */
const findShouted = (words: Word[]): boolean[] => {
  const shouted = words.map(() => false);
  let start = 0;
  let isProven = false;
  words.forEach((word, at) => {
    if (!word.isCapitals && word.typed !== word.typed.toUpperCase()) {
      start = at + 1;
      isProven = false;
    } else if (isProven || word.isProof) {
      shouted.fill(true, start, at + 1);
      start = at + 1;
      isProven = true;
    }
  });
  return shouted;
};

const startsSentence = (previous?: string, gap: string = ''): boolean => {
  if (!previous || gap === ' ') {
    return !previous;
  }
  const isInitial = previous.length === 1 && !startsWithDigit(previous);
  const isShortened =
    isInitial || isAbbreviation(previous) || previous[1] === '.';
  return !(gap[0] === '.' && isShortened) && SENTENCE_END.test(gap);
};

const isStressed = (word?: Word): boolean =>
  !!word?.isCapitals && word.kind === 'common';

/** A plain word with a capital, which within a sentence shows a line typed In Title Case. */
const isTitleCased = ({ typed, lower }: Word): boolean =>
  typed.length > 2 &&
  typed[0] !== lower[0] &&
  typed === asName(typed) &&
  spell(typed.toUpperCase(), lookUpWord).kind === 'common';

export const calmLine = (line: string): string => {
  if (!CAPITALS.test(line)) {
    return line;
  }
  const pieces = cutLine(line);
  const words = readLine(pieces);
  const shouted = findShouted(words);
  const opensSentence = (at: number): boolean =>
    startsSentence(words[at - 1]?.lower, pieces.gaps[at]);
  const setsStyle = (at: number): boolean =>
    at in words && !opensSentence(at) && isTitleCased(words[at]!);
  // One stressed word follows the style of those beside it: "Studio Available NOW".
  const keepsCapital = (at: number): boolean =>
    !isStressed(words[at - 1]) &&
    !isStressed(words[at + 1]) &&
    (setsStyle(at - 1) || setsStyle(at + 1));
  const print = (word: Word, at: number): string => {
    if (!shouted[at] || !word.isCapitals) {
      return word.typed;
    }
    return word.kind === 'common' &&
      (opensSentence(at) || (!isLinkingWord(word.lower) && keepsCapital(at)))
      ? asName(word.typed)
      : word.text;
  };
  return joinLine({ words: words.map(print), gaps: pieces.gaps });
};
