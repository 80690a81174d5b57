/** A page's scrolling content, in one column no wider than reads well. */

import React, { type ReactElement, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { size, space } from '../../config/theme';

interface PageBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export const PageBody = ({
  contentContainerStyle,
  ...scrollView
}: PageBodyProps): ReactElement => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    {...scrollView}
    contentContainerStyle={[styles.column, contentContainerStyle]}
  />
);

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: size.measure,
    paddingHorizontal: space.md,
    paddingBottom: space.xxl,
  },
});
