/** Looks words up in the bundled lists, which are searched as they lie and never unpacked. */

import { memoize } from 'es-toolkit';
import lists from '../../assets/lexicon.json';
import { type LookUp, shelfOf } from './spelling';

const lookUpIn = (shelves: Record<string, string>): LookUp => {
  const lowered = memoize((shelf: string) => shelves[shelf]?.toLowerCase());
  return word => {
    const shelf = shelfOf(word);
    const start = (lowered(shelf)?.indexOf(` ${word} `) ?? -1) + 1;
    return start
      ? shelves[shelf]?.slice(start, start + word.length)
      : undefined;
  };
};

export const lookUpWord = lookUpIn(lists.words);

/** Names of two or three words, joined by underscores: "san_jose". */
export const lookUpPhrase = lookUpIn(lists.phrases);

/** Ordinary words that carry on a name: the "Pilot" of "Honda Pilot". */
export const lookUpNamePart = lookUpIn(lists.nameParts);
