/** A spinner that a screen reader can name. */

import React, { type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Tone } from '../../config/theme';
import { useEdition } from '../../hooks/useEdition';

interface SpinnerProps {
  label: string;
  tone?: Tone;
}

export const Spinner = ({
  label,
  tone = 'faded',
}: SpinnerProps): ReactElement => (
  <View accessible role="progressbar" aria-label={label}>
    <ActivityIndicator aria-hidden color={useEdition().colors[tone]} />
  </View>
);
