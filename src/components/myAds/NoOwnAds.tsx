/** What My Ads shows when it has no lines, and why. */

import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import React, { type ReactElement } from 'react';
import { useAccountActions } from '../../hooks/selling/useAccountActions';
import type { OwnAds } from '../../hooks/selling/useMyAds';
import { useSiteAccounts } from '../../hooks/selling/useSiteAccounts';
import type { AdState } from '../../rules/posting/standing';
import { EmptyState, FailureState, LoadingLines } from '../common';

interface NoOwnAdsProps {
  own: OwnAds;
  state: AdState | null;
  onShowAll(): void;
}

export const NoOwnAds = ({
  own,
  state,
  onShowAll,
}: NoOwnAdsProps): ReactElement | null => {
  const navigation = useNavigation();
  const { add } = useAccountActions();
  const accounts = useSiteAccounts();

  if (!own.complete && own.loading) {
    return <LoadingLines />;
  }
  if (!own.complete) {
    // A trouble's own banner says what to do.
    return own.troubles.length > 0 ? null : (
      <FailureState
        message="Your ads could not be fetched."
        onRetry={own.refresh}
      />
    );
  }
  if (state) {
    return (
      <EmptyState
        icon={Tag}
        title={`No ${state} ads`}
        message="None of your ads is in this state."
        action={{ label: 'Show all', run: onShowAll }}
      />
    );
  }
  return accounts.length === 0 ? (
    <EmptyState
      icon={UserRound}
      title="Have something to sell?"
      message="Sign in with your site account to post ads, and to edit and renew those you have."
      action={{ label: 'Sign in to the site', run: add }}
    />
  ) : (
    <EmptyState
      icon={Tag}
      title="No ads yet"
      message="Your ads and drafts will be listed here."
      action={{
        label: 'Write an ad',
        run: () => navigation.navigate('PostEditor'),
      }}
    />
  );
};
