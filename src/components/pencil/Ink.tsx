/** The line under the finger, which fades once the finger lifts. */

import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePencilState } from '../../hooks/pencil/usePencil';
import { useEdition } from '../../hooks/useEdition';
import { curveThrough } from '../../rules/strokes/handDrawn';
import type { Pencil } from '../../services/pencil/createPencil';

const FADE = {
  transitionProperty: 'opacity',
  transitionDuration: 160,
} as const;

export const Ink = ({ pencil }: { pencil: Pencil }): ReactElement | null => {
  const { colors } = useEdition();
  const ink = usePencilState(pencil, 'ink');
  const lifted = usePencilState(pencil, 'lifted');
  return (
    ink && (
      <Animated.View
        aria-hidden
        testID="ink"
        style={[
          StyleSheet.absoluteFill,
          styles.wet,
          lifted && styles.gone,
          FADE,
        ]}
      >
        <Svg width="100%" height="100%">
          <Path
            d={curveThrough(ink)}
            fill="none"
            stroke={colors.pencil}
            strokeWidth={2.75}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    )
  );
};

const styles = StyleSheet.create({
  wet: { opacity: 0.9, pointerEvents: 'none' },
  gone: { opacity: 0 },
});
