/** A list's `refreshControl`. Offline it is disabled and not removed, which on Android would mount the list again. */

import React, { type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { Refresh } from '../../hooks/useRefresh';

export const pullToRefresh = (
  refresh: Refresh,
): ReactElement<RefreshControlProps> => (
  <RefreshControl {...refresh} enabled={Boolean(refresh.onRefresh)} />
);
