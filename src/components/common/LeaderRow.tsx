/** An index line: a label, a run of dots, and a value. */

import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { size, space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { Touchable } from './Touchable';
import { Type } from './Type';

interface LeaderRowProps {
  label: string;
  spoken?: string;
  onPress?(): void;
  children?: ReactNode;
}

export const LeaderRow = ({
  label,
  spoken,
  onPress,
  children,
}: LeaderRowProps): ReactElement => {
  const styles = useStyles();
  const line = (
    <>
      <Type style={styles.label}>{label}</Type>
      <View style={styles.leader}>
        <View style={styles.dots} />
      </View>
      <View style={styles.value}>{children}</View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={spoken} onPress={onPress} style={styles.row}>
      {line}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {line}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    minHeight: size.target,
    paddingVertical: space.xs,
  },
  label: { maxWidth: '80%' },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  leader: {
    flexGrow: 1,
    minWidth: space.md,
    height: 1,
    marginTop: 10,
    overflow: 'hidden',
  },
  // iOS dots only a border that runs all the way round, so three sides are clipped off.
  dots: {
    height: 4,
    borderWidth: 1,
    borderStyle: 'dotted',
    borderColor: colors.faded,
  },
}));
