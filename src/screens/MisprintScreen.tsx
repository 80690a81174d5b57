/** Shown in place of the app after a screen has thrown. */

import Newspaper from 'lucide-react-native/icons/newspaper';
import React, { type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState, Page } from '../components/common';

export const MisprintScreen = ({
  resetErrorBoundary,
}: FallbackProps): ReactElement => (
  <Page>
    <EmptyState
      icon={Newspaper}
      title="Stop the presses"
      message="That page could not be printed. Your favorites, searches and drafts are safe."
      action={{ label: 'Back to the Front Page', run: resetErrorBoundary }}
    />
  </Page>
);
