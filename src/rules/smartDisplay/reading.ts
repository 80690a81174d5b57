/** Reads each capitalized word of a line among its neighbours. */

import { fold } from '../text';
import { among } from '../vocabulary';
import {
  lookUpNamePart,
  lookUpPhrase,
  lookUpWord,
  startsPhrase,
} from './lexicon';
import type { Pieces } from './pieces';
import { asName, coded, listed, spell, type Spelling } from './spelling';
import { ruleFor } from './twoFaced';
import { isLinkingWord, isYear } from './wordKinds';

export interface Word extends Spelling {
  typed: string;
  lower: string;
  isCapitals: boolean;
  isInPhrase: boolean;
}

interface Line {
  words: Word[];
  gaps: string[];
}

const LONGEST_PHRASE = 3;

const isMakersInitials = among('amd asus bmw gmc hp htc lg vw');
const isStreet = among('ave avenue blvd st');
const isLandmark = among('fort lake mount saint');
/** In capitals among small letters, these are more often acronyms than shouts. */
const isAlsoAcronym = among(
  'ace aids arm aux cam dart din dot net pals raid rest rev sage snap',
);
/** Spanish, French and Portuguese words that no English ad uses. */
const isForeignWord = among(
  'avec ayuda baño bien buen buena buenas bueno busca buscamos chambre condiciones cuarto dans disponible esta estado está état excelente gratis habla llamar llame louer millas muy necesita necesitan neuf nueva nuevo para por precio que renta rento solicita tengo tiene titulo todo trabajo très una une vende vendo vendre venta',
);

const isNameGap = (gap?: string): boolean => gap === ' ' || gap === '-';

const readAlone = (typed: string): Word => {
  const [lower, upper] = [typed.toLowerCase(), typed.toUpperCase()];
  // People who shout still type the small i of "iPHONE".
  const isCapitals =
    typed !== lower &&
    (typed === upper || (typed.length > 4 && typed === `i${upper.slice(1)}`));
  const { text, kind, isProof } = isCapitals
    ? spell(upper, lookUpWord)
    : coded(typed);
  return { typed, lower, isCapitals, text, kind, isProof, isInPhrase: false };
};

const setAs = (word: Word, kind: 'common' | 'name' | 'code'): void => {
  word.kind = kind;
  word.text = {
    common: word.lower,
    name: asName(word.typed),
    code: word.typed,
  }[kind];
};

const readPhrase = ({ words, gaps }: Line, start: number): void => {
  const isFirm = gaps[start + 1] === ' & ';
  const joint = isFirm ? '_&_' : '_';
  for (let end = start + LONGEST_PHRASE; end > start + 1; end -= 1) {
    const span = words.slice(start, end);
    const phrase =
      (isFirm || gaps.slice(start + 1, end).every(isNameGap)) &&
      lookUpPhrase(fold(span.map(word => word.lower).join(joint)));
    if (phrase) {
      const parts = phrase.split(joint);
      span.forEach((word, at) => {
        const { text, kind } = listed(
          word.typed.toUpperCase(),
          parts[at] ?? '',
        );
        word.text = word.isCapitals ? text : word.typed;
        word.kind = kind;
        word.isProof = word.text !== word.typed;
        word.isInPhrase = true;
      });
      return;
    }
  }
};

const isName = (word?: Word): boolean => {
  const isRead = !word || word.isCapitals || word.isInPhrase;
  const kind = (isRead ? word : spell(word.typed.toUpperCase(), lookUpWord))
    ?.kind;
  return (
    kind === 'name' || kind === 'guess' || isMakersInitials(word?.lower ?? '')
  );
};

/** A name reaches past one number or code: "iPhone 7 Plus". */
const followsName = ({ words, gaps }: Line, at: number): boolean => {
  const last = words[at - 1];
  const isCode = !!last && last.text === last.typed.toUpperCase();
  return (
    isName(last) || (isCode && isNameGap(gaps[at - 1]) && isName(words[at - 2]))
  );
};

const readByNeighbours = (line: Line, at: number, word: Word): void => {
  const previous = line.words[at - 1]?.lower ?? '';
  const next = line.words[at + 1]?.lower ?? '';
  const gapBefore = line.gaps[at] ?? '';
  const gapAfter = line.gaps[at + 1] ?? '';
  const rule = ruleFor(word.lower, word.kind === 'code');
  if (rule) {
    setAs(
      word,
      rule({
        previous,
        next,
        gapBefore,
        gapAfter,
        followsName: followsName(line, at),
      }),
    );
    word.isProof = false;
  } else if (word.kind === 'common') {
    const carriesName =
      isNameGap(gapBefore) &&
      lookUpNamePart(word.lower) &&
      (isYear(previous) || followsName(line, at));
    const startsPlace =
      gapAfter === ' ' &&
      (isStreet(next)
        ? !isLinkingWord(word.lower) && word.lower !== 'quiet'
        : isLandmark(word.lower) && isName(line.words[at + 1]));
    if (carriesName || startsPlace) {
      setAs(word, 'name');
    }
    word.isProof &&= !isAlsoAcronym(word.lower);
  }
};

/** In another language an unlisted word is more likely a plain word than a name or a code. */
const readAsForeign = (word: Word): void => {
  const isUnlisted =
    word.kind === 'guess' || (word.kind === 'code' && !lookUpWord(word.lower));
  const isArticle =
    word.kind === 'name' && /^(?:d?el|l[ao]s)$/.test(word.lower);
  if (
    isArticle ||
    (isUnlisted &&
      !/[\d.&$]/.test(word.lower) &&
      /[aeiouyà-\u1fff]/.test(word.lower))
  ) {
    setAs(word, 'common');
  }
};

export const readLine = (pieces: Pieces): Word[] => {
  const words = pieces.words.map(readAlone);
  const line = { words, gaps: pieces.gaps };
  const foreignWords = words.filter(
    ({ isCapitals, lower }) =>
      isCapitals &&
      (isForeignWord(lower) || (lower >= '\u0370' && lower.length > 4)),
  );
  foreignWords.forEach(word => {
    setAs(word, 'common');
    word.isProof = true;
  });
  words.forEach((word, at) => {
    if (
      (word.isCapitals || words[at + 1]?.isCapitals) &&
      startsPhrase(word.lower)
    ) {
      readPhrase(line, at);
    }
    if (word.isCapitals && !word.isInPhrase) {
      readByNeighbours(line, at, word);
      if (foreignWords.length) {
        readAsForeign(word);
      }
    }
  });
  return words;
};
