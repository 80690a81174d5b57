/** Sellers' ads in every state. The active ones are mirrored on the board. */

import { createHash } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import type { Posting, SiteAd } from '../../../contract/site';
import type { Board } from '../board';
import { categoriesByCode } from '../categories';
import { toAttributes } from '../fields';
import { Refusal } from '../refusal';
import { placeNamedIn, requireRegion } from '../regions';

export type AdState = SiteAd['state'];
type Run = Pick<SiteAd, 'postedAt' | 'expiresAt' | 'renewableAt'>;

export interface SellerAd extends SiteAd {
  email: string;
  posting: Posting;
}

type Entry = Run &
  Pick<SellerAd, 'email' | 'posting' | 'state' | 'requestId'> & { id?: string };

export interface Ledger {
  save(entry: Entry): SellerAd;
  find(id: string): SellerAd | undefined;
  /** The latest entered comes first. */
  adsOf(email: string): SellerAd[];
  /** Becoming active starts a new run. */
  setState(id: string, state: AdState): SellerAd;
}

export const RUN_HOURS = 30 * 24;
export const RENEWAL_HOURS = 48;

export const NOT_RUN: Run = { postedAt: null, expiresAt: null };

export const runFrom = (start: Date): Run => ({
  postedAt: start.toISOString(),
  expiresAt: addHours(start, RUN_HOURS).toISOString(),
  renewableAt: addHours(start, RENEWAL_HOURS).toISOString(),
});

export const createLedger = (board: Board): Ledger => {
  const ads = new Map<string, SellerAd>();

  const mirror = ({ id, email, state, postedAt, posting }: SellerAd): void => {
    const { locationText, attributes, ...printed } = posting;
    const place = placeNamedIn(locationText, requireRegion(posting.regionId));
    const updatedAt = new Date().toISOString();
    board.put(posting.regionId, {
      ...printed,
      id,
      attributes: toAttributes(
        categoriesByCode.get(posting.categoryCode)?.fields ?? [],
        attributes,
      ),
      neighborhood: locationText.trim() || null,
      lat: place?.lat ?? null,
      lon: place?.lon ?? null,
      postedAt: postedAt ?? updatedAt,
      updatedAt,
      posterKey: createHash('sha256').update(email).digest('hex').slice(0, 12),
      removed: state !== 'active',
    });
  };

  const save: Ledger['save'] = entry => {
    const { posting, state, id = board.newId(posting.regionId) } = entry;
    const ad = {
      ...entry,
      id,
      url: board.urlOf(id),
      title: posting.title,
      price: posting.price,
      currency: requireRegion(posting.regionId).currency,
      imageUrl: posting.imageUrls[0],
      renewableAt: state === 'active' ? entry.renewableAt : undefined,
    };
    ads.set(id, ad);
    mirror(ad);
    return ad;
  };

  return {
    save,
    find: id => ads.get(id),
    adsOf: email =>
      [...ads.values()].filter(ad => ad.email === email).reverse(),
    setState: (id, state) => {
      const ad = ads.get(id);
      if (!ad) {
        throw new Refusal('not_found', `No seller has an ad numbered "${id}".`);
      }
      const now = new Date();
      return save({
        ...ad,
        state,
        ...(state === 'active' && runFrom(now)),
        ...(state === 'expired' && { expiresAt: now.toISOString() }),
      });
    },
  };
};
