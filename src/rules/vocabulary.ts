/** Cheap tests on words, for rules that run while a page is being printed. */

/** A character class's contents. One with \p{L} takes longer to compile than a page takes to read. */
export const LETTER = 'A-Za-zÀ-ÖØ-öø-\\u1fff\\u3041-\\ud7ff\\uff10-\\uffdc';

/** Tests a word against a short list divided by spaces. */
export const among = (list: string): ((word: string) => boolean) => {
  const words = new Set(list.split(' '));
  return word => words.has(word);
};

export const startsWithDigit = (word: string): boolean =>
  word >= '0' && word < ':';
