/** The button that does what pulling a list down does. */

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import React, { type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Refresh } from '../../hooks/useRefresh';
import type { Icon } from './Glyph';
import { IconButton } from './IconButton';

const Spinner: Icon = ({ color }) => <ActivityIndicator color={color} />;

export const RefreshButton = ({
  refreshing,
  onRefresh,
}: Refresh): ReactElement => (
  <IconButton
    icon={refreshing ? Spinner : RefreshCw}
    label="Refresh"
    aria-busy={refreshing}
    disabled={!onRefresh}
    onPress={() => onRefresh?.()}
  />
);
