/** What a screen shows until it has its ad, or when it cannot get it. */

import FileX from 'lucide-react-native/icons/file-x';
import React, { type ReactElement } from 'react';
import type { AdReading } from '../../hooks/useAd';
import { EmptyState, FailureState, LoadingLines } from '../common';

export const AdAbsent = ({ ad }: { ad: AdReading }): ReactElement => {
  if (ad.removed) {
    return (
      <EmptyState
        icon={FileX}
        title="This ad has been removed"
        message="It was sold, withdrawn or has run out. Go back to find others."
      />
    );
  }
  return ad.failure ? (
    <FailureState message={ad.failure} onRetry={ad.retry} />
  ) : (
    <LoadingLines />
  );
};
