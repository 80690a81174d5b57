/** Prints one throwaway ad, so that patterns and formatters are compiled before a reader waits on them. */

import { printAd, spokenAd } from './printedAd';
import { formatAge } from './times';

const SPECIMEN = {
  title: '🔥 OAK DESK***4500$ OBO!!!',
  body: 'Solid oak, 60 x 30 in. MUST SELL by the 1st, so make me an offer: $4500 or a trade.',
  price: 4500,
  currency: 'USD',
  neighborhood: null,
};

export const rehearsePrinting = (): string =>
  spokenAd(printAd(SPECIMEN, true), formatAge(0, 0), []);
