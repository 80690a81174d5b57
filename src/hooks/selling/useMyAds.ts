/** The ads and drafts of some site accounts. An account that fails costs the others nothing. */

import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { MyAd } from '../../rules/posting/standing';
import { describeFailure } from '../../services/http';
import { myAdsKey } from '../../services/posting/myAds';
import { isSessionExpired } from '../../services/site';
import { type DraftPost, isWorthKeeping } from '../../stores/selling/drafts';
import { useLastPresent } from '../useLastPresent';
import { useOnline } from '../useOnline';
import { useServices } from '../useServices';
import { type SiteAccount, useSiteAccounts } from './useSiteAccounts';

export interface AccountTrouble {
  account: SiteAccount;
  /** Null when the session has ended. */
  failure: string | null;
  mend(): void;
}

export interface OwnAds {
  ads: MyAd[];
  drafts: DraftPost[];
  /** Every account has a list, fresh or saved. */
  complete: boolean;
  loading: boolean;
  troubles: AccountTrouble[];
  refresh(): Promise<unknown>;
}

/** Null stands for all accounts, and takes in drafts that have none. */
export const useMyAds = (accountId: string | null): OwnAds => {
  const { myAds, drafts, logins } = useServices().selling;
  const everyAccount = useSiteAccounts();
  const accounts = useMemo(
    () => everyAccount.filter(({ id }) => id === (accountId ?? id)),
    [accountId, everyAccount],
  );
  const inFront = useIsFocused();
  const online = useOnline();

  const fetches = useQueries({
    queries: accounts.map(({ id }) => ({
      queryKey: myAdsKey(id),
      queryFn: () => myAds.fetch(id, 'quietly').then(ads => ads.length),
      enabled: online && inFront,
    })),
  });
  const lists = useStore(myAds.store).records;
  // Behind the editor the list stands still, or each keystroke would draw it again.
  const shelf = useLastPresent(
    useStore(drafts.store, ({ records }) => (inFront ? records : null)),
  );

  return {
    ads: useMemo(
      () =>
        accounts.flatMap(({ id }) =>
          (lists.get(id) ?? []).map(ad => ({ ...ad, accountId: id })),
        ),
      [accounts, lists],
    ),
    drafts: useMemo(
      () =>
        orderBy([...(shelf?.values() ?? [])], ['revisedAt'], ['desc']).filter(
          draft =>
            isWorthKeeping(draft) &&
            (accountId === null || draft.accountId === accountId),
        ),
      [accountId, shelf],
    ),
    complete: accounts.every(({ id }) => lists.has(id)),
    loading: fetches.some(({ isLoading }) => isLoading),
    troubles: accounts.flatMap((account, place) => {
      const fetch = fetches[place];
      if (!online || !fetch?.error) {
        return [];
      }
      return isSessionExpired(fetch.error)
        ? { account, failure: null, mend: () => logins.ask(account) }
        : {
            account,
            failure: describeFailure(fetch.error),
            mend: fetch.refetch,
          };
    }),
    refresh: () => Promise.all(fetches.map(({ refetch }) => refetch())),
  };
};
