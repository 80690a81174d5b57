/** A row that a swipe to the left removes. Its content must offer a control that does the same. */

import React, { type ReactElement, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { Type } from './Type';

const COMMIT_DISTANCE = 96;

interface SwipeRowProps {
  label: string;
  onSwipe(): void;
  children: ReactNode;
}

/** In a recycling list, give it the record's id as its key, or the next record arrives swiped. */
export const SwipeRow = ({
  label,
  onSwipe,
  children,
}: SwipeRowProps): ReactElement => {
  const styles = useStyles();
  const renderUnderside = useCallback(
    () => (
      <View aria-hidden style={styles.underside}>
        <Type as="label" tone="onPrimary">
          {label}
        </Type>
      </View>
    ),
    [label, styles],
  );
  return (
    <Swipeable
      renderRightActions={renderUnderside}
      rightThreshold={COMMIT_DISTANCE}
      onSwipeableOpen={onSwipe}
      childrenContainerStyle={styles.face}
    >
      {children}
    </Swipeable>
  );
};

const useStyles = makeStyles(colors => ({
  face: { backgroundColor: colors.paper },
  underside: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.pencil,
  },
}));
