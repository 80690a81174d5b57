/** An ad as its block prints and speaks it. */

import { compact } from 'es-toolkit';
import type { Listing } from '../../contract';
import { formatPrice } from './money';
import { tidyBody, tidyTitle } from './smartDisplay';

const TEASER_LENGTH = 72;
/** Landlords list every neighborhood that they can think of. */
const PLACE_LENGTH = 21;

export interface PrintedAd {
  title: string;
  /** The opening words of the body. */
  teaser: string;
  /** Null when the ad names none, which is not the same as free. */
  price: string | null;
  place: string | null;
}

export const printedPrice = ({
  price,
  currency,
}: Pick<Listing, 'price' | 'currency'>): string | null =>
  price === null ? null : formatPrice(price, currency);

/** Ends at a sentence where one ends late enough, and otherwise between words. */
const shorten = (text: string, length: number): string => {
  if (text.length <= length) {
    return text;
  }
  const opening = text.slice(0, length + 1);
  const sentences = /^.{24,}[\p{L}\d)]{3}[.!?](?= )/u.exec(opening)?.[0];
  return sentences ?? `${opening.replace(/[,;:.-]* \S*$|.$/u, '')}…`;
};

export const printAd = (
  listing: Pick<
    Listing,
    'title' | 'body' | 'price' | 'currency' | 'neighborhood'
  >,
  smart: boolean,
): PrintedAd => {
  // Only the opening is tidied: a body may run to 30,000 characters.
  const opening = listing.body.trimStart().slice(0, 2 * TEASER_LENGTH);
  const teaser = smart ? tidyBody(opening, listing.currency) : opening;
  return {
    title:
      (smart && tidyTitle(listing.title, listing.currency)) || listing.title,
    teaser: shorten(teaser.replace(/\s+/g, ' ').trim(), TEASER_LENGTH),
    price: printedPrice(listing),
    place: shorten(listing.neighborhood?.trim() ?? '', PLACE_LENGTH) || null,
  };
};

type Part = string | null | undefined | false;

export const withDots = (...parts: Part[]): string =>
  compact(parts).join(' · ');

/** For a screen reader: the printed words in their order, so that they can also be spoken to choose the ad. */
export const spokenAd = (
  ad: PrintedAd,
  age: string,
  after: Part[],
  formerPrice?: string | null,
): string =>
  compact([
    ad.title,
    ad.teaser,
    ad.price,
    formerPrice && `was ${formerPrice}`,
    ad.place,
    age,
    ...after,
  ])
    .map(words => words.replace(/[.!?]$/, ''))
    .join('. ');
