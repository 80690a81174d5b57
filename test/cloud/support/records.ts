/** Records exactly as the data model has them, for tests of the cloud. */

import { randomUUID } from 'node:crypto';
import type { Listing, ListingMark, SavedSearch } from '../../../contract';

/** An instant some seconds into a fixed day. */
export const at = (seconds: number) =>
  new Date(Date.UTC(2026, 0, 1) + seconds * 1000).toISOString();

export const aListing = (fields: Partial<Listing> = {}): Listing => ({
  id: 'ad',
  regionId: 'harbor',
  categoryCode: 'bikes',
  title: 'Steel touring bike',
  price: 340,
  currency: 'USD',
  body: 'New chain, racks included.',
  attributes: [{ label: 'frame', value: '56 cm' }],
  imageUrls: [],
  lat: null,
  lon: null,
  neighborhood: null,
  postedAt: at(0),
  updatedAt: at(0),
  url: 'https://site.example/ads/ad',
  removed: false,
  ...fields,
});

export const aMark = (fields: Partial<ListingMark> = {}): ListingMark => ({
  listingId: 'ad',
  kind: 'favorite',
  snapshot: aListing(),
  createdAt: at(0),
  updatedAt: at(1),
  deleted: false,
  ...fields,
});

export const manyMarks = (prefix: string, length: number, fields = {}) =>
  Array.from({ length }, (_, n) =>
    aMark({ listingId: `${prefix}-${n}`, ...fields }),
  );

export const aSearch = (fields: Partial<SavedSearch> = {}): SavedSearch => ({
  id: randomUUID(),
  name: 'Touring bikes',
  regionIds: ['harbor'],
  categoryCode: 'bikes',
  query: 'touring',
  filters: { priceMax: 400, hasImage: true, make: 'any' },
  alertsOn: true,
  lastCheckedAt: null,
  lastSeenPostedAt: null,
  newCount: 0,
  updatedAt: at(1),
  deleted: false,
  ...fields,
});
