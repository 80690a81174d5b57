/** A checked draft as the listing that readers would see. */

import type { Category, Filters, Listing } from '../../../contract';
import type { Wording } from './wording';

/** What only the site can give an ad. */
const UNPUBLISHED = {
  id: '',
  url: '',
  postedAt: '',
  updatedAt: '',
  lat: null,
  lon: null,
  removed: false,
};

const spellOut = (value: Filters[string]): string =>
  typeof value === 'boolean' ? (value && 'yes') || 'no' : String(value);

export const proofOf = (
  { attributes, locationText, ...words }: Wording,
  category: Category,
  edition: Pick<Listing, 'regionId' | 'currency'>,
): Listing => ({
  ...UNPUBLISHED,
  ...words,
  ...edition,
  categoryCode: category.code,
  neighborhood: locationText,
  imageUrls: [],
  attributes: category.filterSchema.flatMap(({ key, label }) => {
    const value = attributes[key];
    return value === undefined ? [] : { label, value: spellOut(value) };
  }),
});
