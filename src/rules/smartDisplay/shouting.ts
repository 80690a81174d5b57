/** Sets the shouted passages of a line in sentence case, and leaves its other words as typed. */

import { fold } from '../text';
import { lookUpNamePart, lookUpPhrase, lookUpWord } from './lexicon';
import { cutLine, joinLine, type Pieces } from './pieces';
import { asName, coded, listed, spell, type Spelling } from './spelling';
import { spellTwoFaced } from './twoFaced';
import { among, startsWithDigit } from '../vocabulary';
import {
  isAbbreviation,
  isForeignWord,
  isLinkingWord,
  isYear,
} from './wordKinds';

const CAPITALS = /[A-ZÀ-ÞĀ-žΆ-ΫЀ-ЯḀ-ỹ]{2}/;
const SENTENCE_END = /[!?¡¿]|(?:^|[^.])\.["”)]?(?: |$)/;

const isStreet = among('ave avenue blvd boulevard st');
const isNameGap = (gap?: string): boolean => gap === ' ' || gap === '-';

interface Word extends Spelling {
  typed: string;
  lower: string;
  isCapitals: boolean;
  isSettled: boolean;
}

const readWord = (typed: string): Word => {
  const lower = typed.toLowerCase();
  const isCapitals = typed !== lower && typed === typed.toUpperCase();
  const { text, kind, isProof } = isCapitals
    ? spell(typed, lookUpWord)
    : coded(typed);
  return { typed, lower, isCapitals, text, kind, isProof, isSettled: false };
};

const settlePhrase = (words: Word[], gaps: string[], start: number): void => {
  for (let end = start + 3; end > start + 1; end -= 1) {
    const span = words.slice(start, end);
    const phrase =
      span.some(word => word.isCapitals) &&
      gaps.slice(start + 1, end).every(isNameGap) &&
      lookUpPhrase(fold(span.map(word => word.lower).join('_')));
    if (phrase) {
      const parts = phrase.split('_');
      span.forEach((word, at) => {
        const { text, kind } = listed(
          word.typed.toUpperCase(),
          parts[at] ?? '',
        );
        word.text = word.isCapitals ? text : word.typed;
        word.kind = kind;
        word.isProof = word.text !== word.typed;
        word.isSettled = true;
      });
      return;
    }
  }
};

const isName = (word: Word): boolean => {
  const { kind } =
    word.isCapitals || word.isSettled
      ? word
      : spell(word.typed.toUpperCase(), lookUpWord);
  return (kind === 'name' || kind === 'guess') && !startsWithDigit(word.typed);
};

/** A name goes on past one number or code: "iPhone 7 Plus". */
const endsInName = (words: Word[], gaps: string[], at: number): boolean => {
  const [before, last] = [words[at - 1], words[at]];
  return (
    !!last &&
    (isName(last) ||
      (!!before &&
        isNameGap(gaps[at]) &&
        last.text === last.typed.toUpperCase() &&
        isName(before)))
  );
};

const settleByNeighbours = (
  words: Word[],
  gaps: string[],
  at: number,
  word: Word,
): void => {
  const previous = words[at - 1]?.lower ?? '';
  const next = words[at + 1]?.lower ?? '';
  const [gapBefore = '', gapAfter = ''] = [gaps[at], gaps[at + 1]];
  const followsName = endsInName(words, gaps, at - 1);
  const text = spellTwoFaced(word.typed, {
    previous,
    next,
    gapBefore,
    gapAfter,
    followsName,
  });
  if (text) {
    word.text = text;
    word.kind =
      text === word.typed ? 'code' : text === word.lower ? 'common' : 'name';
    word.isProof = false;
    return;
  }
  const carriesName =
    (followsName || isYear(previous)) &&
    isNameGap(gapBefore) &&
    lookUpNamePart(word.lower);
  const namesStreet =
    gapAfter === ' ' && isStreet(next) && !isLinkingWord(word.lower);
  if (word.kind === 'common' && (carriesName || namesStreet)) {
    word.text = asName(word.typed);
    word.kind = 'name';
  }
};

/** In another language an unlisted word is more likely a plain word than a name. */
const settleAsForeign = (word: Word): void => {
  const isUnlisted =
    word.kind === 'guess' || (word.kind === 'code' && !lookUpWord(word.lower));
  if (
    isUnlisted &&
    /^[^\d.&]*$/.test(word.typed) &&
    /[aeiouyà-\u1fff]/.test(word.lower)
  ) {
    word.text = word.lower;
    word.kind = 'common';
  }
};

/** Marks every word of each stretch that has no lower case and holds proof of shouting. */
const findShouted = (words: Word[]): boolean[] => {
  const shouted = words.map(() => false);
  let start = 0;
  let isProven = false;
  words.forEach((word, at) => {
    if (!word.isCapitals && word.typed !== word.typed.toUpperCase()) {
      [start, isProven] = [at + 1, false];
    } else if (isProven || word.isProof) {
      shouted.fill(true, start, at + 1);
      [start, isProven] = [at + 1, true];
    }
  });
  return shouted;
};

const startsSentence = ({ words, gaps }: Pieces, at: number): boolean => {
  const [previous, gap = ''] = [words[at - 1]?.toLowerCase(), gaps[at]];
  if (previous === undefined || gap === ' ') {
    return previous === undefined;
  }
  const isShortened =
    gap[0] === '.' &&
    (isAbbreviation(previous) ||
      (previous.length === 1 && !startsWithDigit(previous)));
  return !isShortened && SENTENCE_END.test(gap);
};

export const calmLine = (line: string): string => {
  if (!CAPITALS.test(line)) {
    return line;
  }
  const pieces = cutLine(line);
  const { gaps } = pieces;
  const words = pieces.words.map(readWord);
  const isForeign = words.some(
    word =>
      word.isCapitals && (word.lower >= '\u0370' || isForeignWord(word.lower)),
  );
  words.forEach((word, at) => {
    settlePhrase(words, gaps, at);
    if (word.isCapitals && !word.isSettled) {
      settleByNeighbours(words, gaps, at, word);
      if (isForeign) {
        settleAsForeign(word);
      }
    }
  });
  const shouted = findShouted(words);
  const print = (word: Word, at: number): string => {
    if (!shouted[at] || !word.isCapitals) {
      return word.typed;
    }
    return word.kind === 'common' && startsSentence(pieces, at)
      ? asName(word.typed)
      : word.text;
  };
  return joinLine({ words: words.map(print), gaps });
};
