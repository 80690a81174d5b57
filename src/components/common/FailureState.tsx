/** What a page shows when it could not be loaded and no copy is saved. */

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import React, { type ReactElement } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { EmptyState } from './EmptyState';

interface FailureStateProps {
  message: string;
  onRetry(): void;
}

export const FailureState = ({
  message,
  onRetry,
}: FailureStateProps): ReactElement =>
  useOnline() ? (
    <EmptyState
      icon={CloudAlert}
      title="This page did not arrive"
      message={message}
      action={{ label: 'Try again', run: onRetry }}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      title="You are offline"
      message="There is no saved copy of this page. It will load when you are back online."
    />
  );
