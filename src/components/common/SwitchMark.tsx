/** The picture of a switch. The row or button around it takes the tap, so the target is large. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';

export const SwitchMark = ({ on }: { on: boolean }): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  track: {
    width: 48,
    padding: 3,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.outline,
    backgroundColor: colors.wash,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
