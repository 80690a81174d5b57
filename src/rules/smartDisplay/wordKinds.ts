/** Small classes of words that several rules ask about. All take lower case. */

import { among } from '../vocabulary';

export const isYear = (word: string): boolean =>
  word.length === 4 && Number(word) >= 1900 && Number(word) < 2100;

/** Words that tie a phrase together, and stay small in a headline. */
export const isLinkingWord = among(
  'a an and as at but by for from in into n near of on or per the to w with x',
);

export const isAbbreviation = among(
  'appt approx apt apts aug avail ave ba bd bdrm bldg blvd br co cond cu dec dept dr est etc exp feb fl ft hr hrs in inc incl jan jr lb lbs lg mi min mins mo mr mrs ms mt nov nr oct orig oz pkg rd ref reg sep sept sq sr st sz util vs yr yrs',
);

export const isUnit = among(
  'cc ci cm cu ea ft hr hrs in kg km lb lbs mi min ml mm mo mpg mph oz pc pcs rpm sq sqft wk yd yr yrs',
);

/** Spanish, French and Portuguese words that no English ad uses. */
export const isForeignWord = among(
  'avec aux baño bien bon buen buena buenas bueno busca buscamos chambre condiciones cuarto dans esta estado está état excelente gratis llamar llame louer millas muy necesita necesitan neuf nueva nuevo para por pour precio que renta rento sans solicita tengo tiene titulo todo trabajo très una une vende vendo vendre venta',
);
