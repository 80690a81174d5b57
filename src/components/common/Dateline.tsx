/** The ruled line of small capitals under a page's head. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Rule } from './Rule';
import { Type } from './Type';

interface DatelineProps {
  left: string;
  right?: string;
}

export const Dateline = ({ left, right }: DatelineProps): ReactElement => (
  <View>
    <Rule weight="double" />
    <View style={styles.line}>
      <Type as="dateline">{left}</Type>
      <Type as="dateline">{right}</Type>
    </View>
    <Rule weight="single" />
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    minHeight: 32,
    paddingVertical: space.sm,
  },
});
