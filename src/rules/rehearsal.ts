/** Prints one throwaway ad, so that patterns and formatters are compiled before a reader waits on them. */

import { listingSchema } from '../../contract';
import { printAd, spokenAd } from './printedAd';
import { formatAge } from './times';

export const rehearsePrinting = (): void => {
  const postedAt = new Date().toISOString();
  const listing = listingSchema.parse({
    id: 'id',
    regionId: 'region',
    categoryCode: 'category',
    title: '🔥 OAK DESK***4500$ OBO!!!',
    price: 4500,
    currency: 'USD',
    body: 'Solid oak, 60 x 30 in. MUST SELL by the 1st, so make me an offer: $4500 or a trade.',
    attributes: [{ label: 'condition', value: 'good' }],
    imageUrls: [],
    lat: 0,
    lon: 0,
    neighborhood: null,
    postedAt,
    updatedAt: postedAt,
    url: 'https://example.com',
    removed: false,
  });
  spokenAd(printAd(listing, true), formatAge(postedAt, Date.now()), []);
};
