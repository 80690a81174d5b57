/** The upright rules between columns. They lie behind the list, so scrolling never redraws them. */

import { range } from 'es-toolkit';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { COLUMN_INSET } from './AdBlock';

export const ColumnRules = ({ columns }: { columns: number }): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.behind}>
      {range(1, columns).map(column => (
        <View key={column} style={styles.rule} />
      ))}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  behind: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: space.md - COLUMN_INSET,
    right: space.md - COLUMN_INSET,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
  rule: { width: 1, backgroundColor: colors.ink },
}));
