/** Buttons side by side that stack when they no longer fit. */

import React, { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';

export const ButtonRow = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => (
  <View style={styles.row}>
    {Children.map(
      children,
      button => button && <View style={styles.share}>{button}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
