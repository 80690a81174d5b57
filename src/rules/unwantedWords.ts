/** Words to leave out of a search, written in its query as -sublet or -"rent to own". */

import { compact, escapeRegExp, uniqBy } from 'es-toolkit';
import type { Listing } from '../../contract';
import { fold } from './text';

/** Phone keyboards lengthen dashes. */
const TERM = /([-–—−]*)("[^"]*"?|\S+)/g;
const LETTER = '\\p{L}\\p{N}';
const HAS_LETTER = new RegExp(`[${LETTER}]`, 'u');

export interface QueryParts {
  /** What the site is asked for. */
  wanted: string;
  unwanted: string[];
}

/** Phone keyboards curl quotes. */
const termsIn = (text: string): { negated: boolean; term: string }[] =>
  [...text.replace(/[“”„]/g, '"').matchAll(TERM)]
    .map(([, dash, term = '']) => ({ negated: dash !== '', term }))
    .filter(({ term }) => HAS_LETTER.test(term));

const phrasesOf = (terms: string[]): string[] =>
  uniqBy(
    compact(terms.map(term => term.replace(/[\s",;]+/g, ' ').trim())),
    fold,
  );

export const splitQuery = (query: string): QueryParts => {
  const terms = termsIn(query);
  const those = (negated: boolean): string[] =>
    terms.filter(each => each.negated === negated).map(({ term }) => term);
  return { wanted: those(false).join(' '), unwanted: phrasesOf(those(true)) };
};

export const joinQuery = ({ wanted, unwanted }: QueryParts): string => {
  // A quote left open would swallow what follows it.
  const closed = wanted.replace(/(^| )"[^"]*$/, '$&"');
  return compact([
    closed,
    ...unwanted.map(phrase =>
      phrase.includes(' ') ? `-"${phrase}"` : `-${phrase}`,
    ),
  ]).join(' ');
};

/** The filter sheet's field: phrases between commas, or written as they would be in the query. */
export const readUnwantedList = (typed: string): string[] =>
  phrasesOf(
    typed.split(/[,;\n]/).flatMap(item => {
      const terms = termsIn(item);
      const words = terms.map(({ term }) => term);
      return terms.some(({ negated, term }) => negated || term.startsWith('"'))
        ? words
        : [words.join(' ')];
    }),
  );

/** Whether an ad's title or body holds one of the phrases, as whole words in any case. */
export const mentionsAny = (
  phrases: string[],
): ((listing: Pick<Listing, 'title' | 'body'>) => boolean) => {
  if (phrases.length === 0) {
    return () => false;
  }
  const choices = phrases.map(phrase =>
    compact(fold(phrase).split(/[\s'’-]+/))
      .map(escapeRegExp)
      .join(`[^${LETTER}]{1,8}`),
  );
  const pattern = new RegExp(
    `(?:^|[^${LETTER}])(?:${choices.join('|')})(?![${LETTER}])`,
    'u',
  );
  return ({ title, body }) =>
    pattern.test(fold(title)) || pattern.test(fold(body));
};
