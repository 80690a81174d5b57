/** A time of day, with buttons that move it earlier and later. */

import { format } from 'date-fns';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { useWindowShape } from '../../hooks/useWindowShape';
import { IconButton, Labelled, Type } from '../common';

/** Room for the widest time, so that the buttons stay under the thumb as it changes. */
const TIME_WIDTH = 76;

interface TimeStepperProps {
  label: string;
  /** After midnight. */
  minutes: number;
  onStep(direction: 1 | -1): void;
}

export const TimeStepper = ({
  label,
  minutes,
  onStep,
}: TimeStepperProps): ReactElement => {
  const styles = useStyles();
  const flexBasis = 2 * size.target + TIME_WIDTH * useWindowShape().textScale;
  const time = format(new Date(2001, 0, 1, 0, minutes), 'p');
  return (
    <Labelled label={label} style={[styles.field, { flexBasis }]}>
      <View style={styles.box}>
        <IconButton
          icon={Minus}
          label={`${label} ${time}, earlier`}
          onPress={() => onStep(-1)}
        />
        <Type as="control">{time}</Type>
        <IconButton
          icon={Plus}
          label={`${label} ${time}, later`}
          onPress={() => onStep(1)}
        />
      </View>
    </Labelled>
  );
};

const useStyles = makeStyles(colors => ({
  field: { flexGrow: 1, flexShrink: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.control,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
