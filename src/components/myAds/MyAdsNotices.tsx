/** The banner lines above My Ads: accounts in trouble, and ads due for renewal. */

import React, { type ReactElement } from 'react';
import { useAccountActions } from '../../hooks/selling/useAccountActions';
import type { OwnAds } from '../../hooks/selling/useMyAds';
import { useSiteAccounts } from '../../hooks/selling/useSiteAccounts';
import { useOnline } from '../../hooks/useOnline';
import { countOf } from '../../rules/money';
import { isDue, type MyAd } from '../../rules/posting/standing';
import { Gutter, Notice, OfflineStamp } from '../common';

interface MyAdsNoticesProps {
  own: OwnAds;
  now: number;
  onRenewAll(ads: MyAd[]): void;
}

export const MyAdsNotices = ({
  own: { ads, drafts, troubles },
  now,
  onRenewAll,
}: MyAdsNoticesProps): ReactElement => {
  const online = useOnline();
  const signedOut = useSiteAccounts().length === 0;
  const { add } = useAccountActions();
  const due = ads.filter(ad => isDue(ad, now));
  return (
    <Gutter>
      {ads.length + drafts.length > 0 && <OfflineStamp />}
      {signedOut && drafts.length > 0 && (
        <Notice
          tone="primary"
          message="Sign in to the site to post your drafts."
          action={{ label: 'Sign in', run: add }}
        />
      )}
      {troubles.map(({ account: { id, email }, failure, mend }) => (
        <Notice
          key={id}
          message={
            failure
              ? `The ads of ${email} could not be refreshed. ${failure}`
              : `The session for ${email} has ended.`
          }
          action={{ label: failure ? 'Try again' : 'Sign in again', run: mend }}
        />
      ))}
      {online && due.length > 0 && (
        <Notice
          tone="primary"
          message={`${countOf(due.length, 'ad')} can be renewed.`}
          action={{ label: 'Renew all due', run: () => onRenewAll(due) }}
        />
      )}
    </Gutter>
  );
};
