/** Grey lines where type is about to be. */

import { range } from 'es-toolkit';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../config/theme';
import { useEdition } from '../../hooks/useEdition';
import { usePlatformViews } from '../../hooks/useServices';
import type { SkeletonProps } from '../../platform';

const PARAGRAPH: SkeletonProps['bars'] = [
  { width: '80%', height: 16, marginTop: space.lg },
  { width: '100%', height: 10, marginTop: space.sm },
  { width: '55%', height: 10, marginTop: space.sm },
];
const BARS = range(6).flatMap(() => PARAGRAPH);

export const LoadingLines = ({
  columns = 1,
}: {
  columns?: number;
}): ReactElement => {
  const { Skeleton } = usePlatformViews();
  const { colors } = useEdition();
  const animated = !useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.columns}
    >
      {range(columns).map(column => (
        <View key={column} style={styles.column}>
          <Skeleton
            bars={BARS}
            color={colors.wash}
            highlight={colors.surface}
            animated={animated}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.lg,
    paddingHorizontal: space.md,
    overflow: 'hidden',
  },
  column: { flex: 1 },
});
