/** A line between a double and a single rule, its ends set against the two margins. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../config/theme';
import { Rule } from './Rule';

export const RuledLine = ({ style, children }: ViewProps): ReactElement => (
  <View>
    <Rule weight="double" />
    <View style={[styles.line, style]}>{children}</View>
    <Rule weight="single" />
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
