/** An ad and a search to mark, save and sync. */

import type { Listing } from '../../contract';
import type { NewSearch } from '../../src/stores/library';

export const sampleAd = (id: string, more: Partial<Listing> = {}): Listing => ({
  id,
  regionId: 'sfbay',
  categoryCode: 'furniture',
  title: `Oak desk ${id}`,
  price: 120,
  currency: 'USD',
  body: 'Three drawers, one of which sticks.',
  attributes: [],
  imageUrls: [],
  lat: null,
  lon: null,
  neighborhood: 'Alameda',
  postedAt: '2027-01-04T09:00:00.000Z',
  updatedAt: '2027-01-04T09:00:00.000Z',
  url: `https://example.com/ads/${id}`,
  removed: false,
  ...more,
});

export const sampleSearch = (name: string): NewSearch => ({
  name,
  regionIds: ['sfbay'],
  categoryCode: '',
  query: 'desk',
  filters: {},
  alertsOn: false,
  lastSeenPostedAt: null,
});
