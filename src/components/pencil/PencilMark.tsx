/** The red ring or Z on an ad. It lies over its parent, and the ring reaches a little past it. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MarkKind } from '../../../contract';
import { useEdition } from '../../hooks/useEdition';
import { MARK_SIZE, markPath } from '../../rules/strokes/handDrawn';

const TEST_IDS = { favorite: 'ring', crossed: 'strike' };

interface PencilMarkProps {
  kind: MarkKind;
  listingId: string;
}

export const PencilMark = ({
  kind,
  listingId,
}: PencilMarkProps): ReactElement => {
  const { pencil } = useEdition().colors;
  return (
    <View aria-hidden testID={TEST_IDS[kind]} style={styles.over}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${MARK_SIZE.width} ${MARK_SIZE.height}`}
        preserveAspectRatio="none"
      >
        <Path
          d={markPath(kind, listingId)}
          fill={pencil}
          stroke={pencil}
          strokeWidth={1.1}
          strokeLinejoin="round"
          opacity={0.9}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  over: {
    position: 'absolute',
    top: -3,
    bottom: -6,
    left: -16,
    right: -16,
    pointerEvents: 'none',
  },
});
