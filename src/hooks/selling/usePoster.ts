/** Whom a draft is posted as. */

import { useState } from 'react';
import { useServices } from '../useServices';
import type { DraftOutline } from './useOpenDraft';
import { type SiteAccount, useSiteAccounts } from './useSiteAccounts';

export interface Poster {
  /** Absent before any sign-in, and once the draft's account has been removed. */
  account: SiteAccount | undefined;
  /** An ad that is being edited stays with its account. */
  fixed: boolean;
  /** What `change` asks for. */
  invitation: string;
  choosing: boolean;
  change(): void;
  choose(accountId: string): void;
  add(): void;
  cancel(): void;
}

export const usePoster = (draft: DraftOutline): Poster => {
  const { drafts, logins } = useServices().selling;
  const accounts = useSiteAccounts();
  const [choosing, setChoosing] = useState(false);
  const account = accounts.find(({ id }) => id === draft.accountId);

  const choose: Poster['choose'] = accountId => {
    setChoosing(false);
    if (accountId !== draft.accountId) {
      // One account cannot edit another's ad, so the draft becomes a new one.
      drafts.revise(draft.id, { accountId, adId: null });
    }
  };
  const add = async (): Promise<void> => {
    setChoosing(false);
    const added = await logins.ask(null);
    if (added) {
      choose(added.id);
    }
  };

  return {
    account,
    fixed: account !== undefined && draft.adId !== null,
    invitation: accounts.length > 0 ? 'Choose an account' : 'Sign in to post',
    choosing,
    change: accounts.length > 0 ? () => setChoosing(true) : add,
    choose,
    add,
    cancel: () => setChoosing(false),
  };
};
