/** Looks words up in the bundled lists, which are searched as they lie and never unpacked. */

import { memoize } from 'es-toolkit';
import lists from '../../assets/lexicon.json';
import { type LookUp, shelfOf } from './spelling';

/** `end` is what must follow the word: a space for a whole entry. */
const lookUpIn = (shelves: Record<string, string>, end = ' '): LookUp => {
  const lowered = memoize((shelf: string) => shelves[shelf]?.toLowerCase());
  return word => {
    const shelf = shelfOf(word + end);
    const start = (lowered(shelf)?.indexOf(` ${word}${end}`) ?? -1) + 1;
    return start
      ? shelves[shelf]?.slice(start, start + word.length)
      : undefined;
  };
};

export const lookUpWord = lookUpIn(lists.words);

/** Names of two or three words, joined by underscores: "san_jose", "crate_&_barrel". */
export const lookUpPhrase = lookUpIn(lists.phrases);
export const startsPhrase = lookUpIn(lists.phrases, '_');

/** Plain words that carry a name on: the "Pilot" of "Honda Pilot". */
export const lookUpNamePart = lookUpIn(lists.nameParts);
