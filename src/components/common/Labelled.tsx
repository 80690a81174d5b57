/** A form control with its label above, and its error or hint below. */

import React, { type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Type } from './Type';

export interface LabelledProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const Labelled = ({
  label,
  error,
  hint,
  style,
  children,
}: LabelledProps): ReactElement => {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Type as="label">{label}</Type>
      {children}
      {error ? (
        <Type as="hint" tone="pencil" role="alert">
          {error}
        </Type>
      ) : null}
      {hint && !error ? (
        <Type as="hint" tone="faded">
          {hint}
        </Type>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: space.xs } });
