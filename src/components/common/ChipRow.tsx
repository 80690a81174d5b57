/** One line of chips that scrolls sideways, from edge to edge of the page. */

import React, { type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../config/theme';

export const ChipRow = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
