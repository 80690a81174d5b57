/** Reports strokes from a pan that runs beside the scroll view's own gesture. */

import React, { type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  RefreshControl,
  ScrollView,
  usePanGesture,
} from 'react-native-gesture-handler';
import type { StrokeScrollViewProps, TouchSample } from '../views';

/** Past this many points the pan begins, which cancels a tap or long press under it. */
const TAP_SLOP = 10;

const sampleOf = ({ x, y }: { x: number; y: number }): TouchSample => ({
  x,
  y,
  time: Date.now(),
});

export const StrokeScrollView = ({
  strokes,
  refreshControl,
  ...scrollView
}: StrokeScrollViewProps): ReactElement => {
  const pan = usePanGesture({
    testID: 'stroke',
    disableReanimated: true,
    minDistance: TAP_SLOP,
    onBegin: event => strokes.begin(sampleOf(event)),
    onActivate: event => strokes.move(sampleOf(event)),
    onUpdate: event =>
      event.numberOfPointers > 1
        ? strokes.cancel()
        : strokes.move(sampleOf(event)),
    onDeactivate: event => strokes.move(sampleOf(event)),
    onFinalize: event => (event.canceled ? strokes.cancel() : strokes.end()),
  });

  const pull = (
    <RefreshControl
      refreshing={false}
      {...refreshControl?.props}
      // On Android the downstroke of a drawing would pull it even while locked.
      enabled={Boolean(refreshControl) && scrollView.scrollEnabled}
      simultaneousWith={pan}
    />
  );

  return (
    <GestureDetector gesture={pan}>
      {/* The pan is measured against this view, which does not scroll. */}
      <View collapsable={false} style={styles.frame}>
        <ScrollView
          {...scrollView}
          simultaneousWith={pan}
          // Android's edge stretch would stay stretched if the lock came during it.
          overScrollMode="never"
          // Android mounts a scroll view afresh when its control comes or goes, as it does offline.
          refreshControl={
            refreshControl || Platform.OS === 'android' ? pull : undefined
          }
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1 } });
