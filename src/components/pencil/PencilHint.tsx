/** One line above the columns that introduces the pencil. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { size, space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { CrossOffIcon, Glyph, RingIcon, Type } from '../common';

const TIPS = [
  { icon: RingIcon, words: 'Circle an ad to keep it' },
  { icon: CrossOffIcon, words: 'Draw a Z to cross it off' },
];

export const PencilHint = (): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {TIPS.map(({ icon, words }) => (
        <View key={words} style={styles.tip}>
          <Glyph icon={icon} tone="pencil" size={size.smallIcon} />
          <Type as="smallAside" tone="pencil">
            {words}
          </Type>
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.ink,
    backgroundColor: colors.paper,
  },
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    flexShrink: 1,
  },
}));
