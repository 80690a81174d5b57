/** A red count of things that are new. Its control speaks the number. */

import React, { type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { Type } from './Type';

interface CountBadgeProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export const CountBadge = ({ label, style }: CountBadgeProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Type
        as="caption"
        tone="onPrimary"
        numberOfLines={1}
        centered
        style={styles.figure}
      >
        {label}
      </Type>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.pencil,
  },
  figure: { fontWeight: '600' },
}));
