/** A printer's rule across the page. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useEdition';

interface RuleProps {
  weight?: 'hairline' | 'single' | 'double';
}

export const Rule = ({ weight = 'hairline' }: RuleProps): ReactElement => (
  <View style={useStyles()[weight]} />
);

const useStyles = makeStyles(colors => ({
  hairline: { height: 1, backgroundColor: colors.hairline },
  single: { height: 1, backgroundColor: colors.ink },
  double: {
    height: 4,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.ink,
  },
}));
