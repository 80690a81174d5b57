/** Each account's ads as the site last listed them, kept for reading offline. */

import { z } from 'zod';
import { myAdSchema, type Receipt, type SiteAd } from '../../../contract/site';
import type { MyAd } from '../../rules/posting/standing';
import { type Collection, createCollection } from '../../stores/collection';
import type { Core } from '../core';
import type { SiteAccounts } from './accounts';

export const myAdsKey = (accountId: string): string[] => ['myAds', accountId];

export interface MyAds extends Pick<Collection<SiteAd[]>, 'store' | 'load'> {
  /** Resolves to the site's own answer, never to the saved copy. */
  fetch(accountId: string, manner: 'quietly' | 'asking'): Promise<SiteAd[]>;
  /** Makes a request that changes one ad, and enters the outcome in the list. */
  change(
    accountId: string,
    request: (session: string) => Promise<Receipt>,
  ): Promise<Receipt>;
  renew(ad: MyAd): Promise<Receipt>;
  takeDown(ad: MyAd): Promise<Receipt>;
  forget(accountId: string): void;
}

export const createMyAds = (
  { disk, site }: Core,
  accounts: SiteAccounts,
): MyAds => {
  const lists = createCollection(disk, 'myAds', z.array(myAdSchema));

  const keep = (accountId: string, ads: SiteAd[]): void => {
    if (accounts.find(accountId)) {
      lists.put(accountId, ads);
    }
  };

  const change: MyAds['change'] = async (accountId, request) => {
    const receipt = await accounts.asking(accountId, request);
    const { ad } = receipt;
    const listed = lists.get(accountId) ?? [];
    keep(
      accountId,
      listed.some(({ id }) => id === ad.id)
        ? listed.map(other => (other.id === ad.id ? ad : other))
        : [ad, ...listed],
    );
    return receipt;
  };

  return {
    store: lists.store,
    load: lists.load,
    forget: lists.remove,
    change,
    fetch: async (accountId, manner) => {
      const before = lists.get(accountId);
      const ads = await accounts[manner](accountId, site.myAds);
      // A slow list must not undo what was entered while it travelled.
      if (lists.get(accountId) === before) {
        keep(accountId, ads);
      }
      return ads;
    },
    renew: ({ accountId, id }) =>
      change(accountId, session => site.renew(session, id)),
    takeDown: ({ accountId, id }) =>
      change(accountId, session => site.remove(session, id)),
  };
};
