/** Keeps its content inside the page's margins. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../config/theme';

export const Gutter = ({ style, ...view }: ViewProps): ReactElement => (
  <View {...view} style={[styles.margins, style]} />
);

const styles = StyleSheet.create({ margins: { paddingHorizontal: space.md } });
