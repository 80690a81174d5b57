/** The browser's scroll view that reports strokes, by finger or by mouse. */

import React, { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import type { StrokeScrollViewProps } from '../../../src/platform';
import { gapBetween } from '../../../src/rules/strokes/geometry';
import './coveredScreens.css';
import { watchStrokes } from './watchStrokes';

const TAP_SLOP = 10;

export const StrokeScrollView = ({
  strokes,
  scrollEnabled = true,
  style,
  ...scrollView
}: StrokeScrollViewProps): ReactElement => {
  const frame = useRef<View & HTMLElement>(null);
  const moved = useRef(false);

  useEffect(() => {
    const element = frame.current!;
    let start = { x: 0, y: 0 };
    const stopWatching = watchStrokes(element, {
      ...strokes,
      begin: sample => {
        start = sample;
        moved.current = false;
        strokes.begin(sample);
      },
      move: sample => {
        moved.current ||= gapBetween(start, sample) > TAP_SLOP;
        strokes.move(sample);
      },
    });
    // A mouse clicks at the end of a circle. A keyboard's click has no detail.
    const dropClick = (click: MouseEvent): void => {
      if (moved.current && click.detail > 0) {
        click.stopPropagation();
      }
    };
    element.addEventListener('click', dropClick, true);
    return () => {
      stopWatching();
      element.removeEventListener('click', dropClick, true);
    };
  }, [strokes]);

  return (
    <View
      ref={frame}
      onMoveShouldSetResponderCapture={() => moved.current}
      style={styles.frame}
    >
      <ScrollView
        {...scrollView}
        // A scroll bar that came and went with the lock would reflow the columns.
        showsVerticalScrollIndicator={false}
        style={[style, !scrollEnabled && styles.locked]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, userSelect: 'none' },
  // react-native-web's own `scrollEnabled` would also silence onScroll.
  locked: { overflowY: 'hidden' } as ViewStyle,
});
