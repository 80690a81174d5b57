/** A bar of controls along the foot of the screen. */

import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';

export const PinnedBar = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View style={styles.controls}>{children}</View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  controls: {
    width: '100%',
    maxWidth: size.measure,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));
