/** What tests and the control page can do to the site. Every control is synchronous. */

import { subHours } from 'date-fns/subHours';
import { isUndefined, omitBy, range } from 'es-toolkit';
import type { Listing } from '../../contract';
import {
  postingSchema,
  type Posting,
  type Rejection,
  type SiteAd,
} from '../../contract/site';
import type { Board } from './board';
import type { FaultControls } from './faults';
import { HOME_REGION_ID, placeNamedIn, requireRegion } from './regions';
import type { Mailbag } from './routes/contact';
import { searchPage } from './search';
import type { Desk } from './selling/desk';
import {
  NOT_RUN,
  RUN_HOURS,
  runFrom,
  type AdState,
  type Ledger,
  type SellerAd,
} from './selling/ledger';
import type { Sessions } from './selling/sessions';
import { createDice } from './stock/dice';
import { toNotice } from './stock/notice';
import { writeAd, type WrittenAd } from './stock/writeAd';

export interface SiteControls extends FaultControls, Mailbag {
  /** In sfbay's motorcycles, posted now, unless told otherwise. */
  addAd(partial?: Partial<Listing>): Listing;
  /** They share one posting time, so they list in the order of their indexes. */
  addAds(
    count: number,
    partialAt?: (index: number) => Partial<Listing>,
  ): Listing[];
  /** The ad is served with a null title, which breaks the contract. */
  addMalformedAd(partial?: Partial<Listing>): Listing;
  changeAd(id: string, changes: Partial<Listing>): Listing;
  renewAd(id: string): Listing;
  removeAd(id: string): Listing;
  restoreAd(id: string): Listing;
  clearAds(regionId: string): void;
  /** Newest first. */
  listings(regionId: string): Listing[];
  setRelay(listingId: string, on: boolean): void;
  expireSessions(email: string): void;
  /** Active and posted now, unless told otherwise. */
  addMyAd(email: string, partial?: Partial<Posting & SiteAd>): SellerAd;
  myAds(email: string): SellerAd[];
  setAdState(id: string, state: AdState): SellerAd;
  rejectNextPost(rejections: Rejection[]): void;
}

interface Parts {
  siteUrl: string;
  board: Board;
  faults: FaultControls;
  mailbag: Mailbag;
  sessions: Sessions;
  ledger: Ledger;
  desk: Desk;
}

const PLAIN_PRICE = 1000;
const PLAIN_BODY = 'Write for the details.';

const given = <T extends object>(partial: T): Partial<T> =>
  omitBy(partial, isUndefined);

const usualStart = (state: AdState): Date | null => {
  if (state === 'draft' || state === 'pending') {
    return null;
  }
  return subHours(Date.now(), state === 'expired' ? RUN_HOURS : 0);
};

export const createControls = ({
  siteUrl,
  board,
  faults,
  mailbag,
  sessions,
  ledger,
  desk,
}: Parts): SiteControls => {
  const dice = createDice('controls');
  let latest = 0;

  /** Never the same instant twice, so a later change is always the newer. */
  const now = (): string => {
    latest = Math.max(latest + 1, Date.now());
    return new Date(latest).toISOString();
  };

  /** An ad with a given title gets no invented text, which a test's search might match. */
  const draft = ({
    regionId = HOME_REGION_ID,
    categoryCode = 'motorcycles',
    title,
  }: Partial<Posting | Listing>): WrittenAd => {
    const ad = writeAd(categoryCode, requireRegion(regionId), dice);
    return title === undefined
      ? { ...ad, imageUrls: ad.imageUrls.map(path => siteUrl + path) }
      : {
          ...ad,
          title,
          body: '',
          price: ad.price && PLAIN_PRICE,
          attributes: {},
          imageUrls: [],
        };
  };

  const addAd = (partial: Partial<Listing> = {}, postedAt = now()): Listing => {
    const ad = draft(partial);
    const place =
      placeNamedIn(partial.neighborhood ?? '', requireRegion(ad.regionId)) ??
      ad.place;
    return board.put(ad.regionId, {
      ...toNotice({ ...ad, place }, dice),
      postedAt,
      ...given(partial),
    });
  };

  return {
    ...faults,
    ...mailbag,
    addAd: partial => addAd(partial),
    addAds: (count, partialAt) => {
      const postedAt = now();
      return range(count).map(index => addAd(partialAt?.(index), postedAt));
    },
    addMalformedAd: partial =>
      board.change(addAd(partial).id, { title: null as never }),
    changeAd: (id, changes) =>
      board.change(id, { updatedAt: now(), ...given(changes) }),
    renewAd: id => {
      const postedAt = now();
      return board.change(id, { postedAt, updatedAt: postedAt });
    },
    removeAd: id => board.change(id, { removed: true }),
    restoreAd: id => board.change(id, { removed: false }),
    clearAds: board.clear,
    listings: regionId =>
      searchPage(board.listings(regionId), { limit: Infinity }).listings,
    setRelay: board.setRelay,
    expireSessions: sessions.expireAll,
    addMyAd: (email, partial = {}) => {
      const {
        id,
        requestId,
        state = 'active',
        expiresAt,
        renewableAt,
      } = partial;
      const ad = draft(partial);
      const start = partial.postedAt ?? usualStart(state);
      return ledger.save({
        id,
        requestId,
        email,
        state,
        posting: postingSchema.parse({
          ...ad,
          body: ad.body || PLAIN_BODY,
          locationText: ad.place.name,
          ...given(partial),
        }),
        ...(start ? runFrom(new Date(start)) : NOT_RUN),
        ...given({ expiresAt, renewableAt }),
      });
    },
    myAds: ledger.adsOf,
    setAdState: ledger.setState,
    rejectNextPost: desk.rejectNext,
  };
};
