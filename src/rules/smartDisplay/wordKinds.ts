/** Small classes of words that several rules ask about. All take lower case. */

import { among } from '../vocabulary';

export const isYear = (word: string): boolean =>
  word.length === 4 && Number(word) >= 1900 && Number(word) < 2100;

export const isAbbreviation = among(
  'appt approx apt apts aug avail ave ba bd bdrm bldg blvd br co cond cu dec dept dr est etc exp feb fl ft hr hrs inc incl jan jr lb lbs lg mi min mins mo mr mrs ms mt nov nr oct orig oz pkg rd ref reg sep sept sq sr st sz util vs yr yrs',
);

export const isLinkingWord = among(
  'a an and at by for from in near of off on or the to with',
);

export const isUnit = among(
  'cc ci cm ct cu ea ft hr hrs in kg km lb lbs mi min ml mm mo mpg mph oz pc pcs qt rpm sq sqft wk yd yr yrs',
);
