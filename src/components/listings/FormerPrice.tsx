/** What a favorite cost before its price dropped, struck through in pencil. */

import React, { type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TypeStyle } from '../../config/theme';
import { Type } from '../common';

interface FormerPriceProps {
  price: string;
  as: TypeStyle;
}

export const FormerPrice = ({ price, as }: FormerPriceProps): ReactElement => (
  <Type as={as} tone="pencil">
    was <Text style={styles.struck}>{price}</Text>
  </Type>
);

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
