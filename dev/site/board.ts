/** Every ad on the site. A region's starting stock is made when it is first read. */

import type { Listing } from '../../contract';
import { Refusal } from './refusal';
import { regionsById, requireRegion, type SiteRegion } from './regions';

/** An ad before the site has numbered, dated and filed it. */
export type Notice = Omit<
  Listing,
  'id' | 'regionId' | 'currency' | 'postedAt' | 'updatedAt' | 'url' | 'removed'
>;

/** Fits any site: its `imageUrls` are paths, and its age counts back from the site's start. */
export type StockAd = Notice & { ageMs: number };

export interface Board {
  newId(regionId: string): string;
  urlOf(id: string): string;
  put(
    regionId: string,
    notice: Notice & Partial<Listing> & { postedAt: string },
  ): Listing;
  /** Finds removed ads too. */
  find(id: string): Listing | undefined;
  /** Refuses an ad that is missing or removed. */
  read(id: string): Listing;
  change(id: string, changes: Partial<Listing>): Listing;
  listings(regionId: string): Listing[];
  clear(regionId: string): void;
  hasRelay(id: string): boolean;
  setRelay(id: string, on: boolean): void;
}

const FIRST_STOCK_NUMBER = 7_100_000;
const FIRST_NEW_NUMBER = 7_900_000;
const ADS_PER_MISSING_RELAY = 9;

export const createBoard = (
  siteUrl: string,
  stockOf: (region: SiteRegion) => StockAd[],
): Board => {
  const ads = new Map<string, Listing>();
  const stocked = new Set<string>();
  const relayless = new Set<string>();
  const openedAt = Date.now();
  let nextNumber = FIRST_NEW_NUMBER;

  const newId: Board['newId'] = regionId => `${regionId}-${nextNumber++}`;
  const urlOf: Board['urlOf'] = id =>
    `${siteUrl}/ads/${encodeURIComponent(id)}`;

  const put: Board['put'] = (regionId, notice) => {
    const id = notice.id ?? newId(regionId);
    const listing = {
      id,
      regionId,
      currency: requireRegion(regionId).currency,
      updatedAt: notice.postedAt,
      url: urlOf(id),
      removed: false,
      ...notice,
    };
    ads.set(id, listing);
    return listing;
  };

  const stock = (regionId: string): void => {
    const region = regionsById.get(regionId);
    if (!region || stocked.has(regionId)) {
      return;
    }
    stocked.add(regionId);
    stockOf(region).forEach(({ ageMs, ...notice }, index) => {
      const id = `${regionId}-${FIRST_STOCK_NUMBER + index}`;
      put(regionId, {
        ...notice,
        id,
        postedAt: new Date(openedAt - ageMs).toISOString(),
        imageUrls: notice.imageUrls.map(path => siteUrl + path),
      });
      if ((index + 1) % ADS_PER_MISSING_RELAY === 0) {
        relayless.add(id);
      }
    });
  };

  const find: Board['find'] = id => {
    if (!ads.has(id)) {
      stock(id.replace(/-\d+$/, ''));
    }
    return ads.get(id);
  };

  const filedIn = (regionId: string): Listing[] => {
    const { id } = requireRegion(regionId);
    return [...ads.values()].filter(ad => ad.regionId === id);
  };

  return {
    newId,
    urlOf,
    put,
    find,
    read: id => {
      const listing = find(id);
      if (!listing || listing.removed) {
        throw new Refusal('not_found', 'This posting has been removed.');
      }
      return listing;
    },
    change: (id, changes) => {
      const listing = find(id);
      if (!listing) {
        throw new Refusal('not_found', `There is no ad numbered "${id}".`);
      }
      return put(listing.regionId, { ...listing, ...changes, id });
    },
    listings: regionId => {
      stock(regionId);
      return filedIn(regionId).filter(ad => !ad.removed);
    },
    clear: regionId => {
      filedIn(regionId).forEach(ad => ads.delete(ad.id));
      stocked.add(regionId);
    },
    hasRelay: id => !relayless.has(id),
    setRelay: (id, on) => {
      relayless[on ? 'delete' : 'add'](id);
    },
  };
};
