/** An ad and a search to mark, save and sync. */

import type { Listing } from '../../contract';
import type { NewSearch } from '../../src/stores/library';
import { aListing } from '../cloud/support/records';

export const sampleAd = (id: string, more: Partial<Listing> = {}): Listing =>
  aListing({ id, title: `Oak desk ${id}`, ...more });

export const sampleSearch = (name: string): NewSearch => ({
  name,
  regionIds: ['sfbay'],
  categoryCode: '',
  query: 'desk',
  filters: {},
  alertsOn: false,
  lastSeenPostedAt: null,
});
