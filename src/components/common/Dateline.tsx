/** The ruled line of small capitals under a page's head. */

import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { RuledLine } from './RuledLine';
import { Type } from './Type';

interface DatelineProps {
  left: string;
  right?: string;
}

export const Dateline = ({ left, right }: DatelineProps): ReactElement => (
  <RuledLine style={styles.line}>
    <Type as="dateline">{left}</Type>
    <Type as="dateline">{right}</Type>
  </RuledLine>
);

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm },
});
