/** Shimmering bars that stand for lines of type. */

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import type { SkeletonProps } from '../views';

const SWEEP_MS = 1200;

export const Skeleton = ({
  bars,
  color,
  highlight,
  animated,
}: SkeletonProps): ReactElement => {
  // The library measures itself once, so a new width needs a new instance.
  const [width, setWidth] = useState(0);

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <SkeletonPlaceholder
        key={Math.round(width)}
        backgroundColor={color}
        highlightColor={highlight}
        speed={animated ? SWEEP_MS : 0}
      >
        <View>
          {bars.map((bar, line) => (
            <SkeletonPlaceholder.Item key={line} {...bar} />
          ))}
        </View>
      </SkeletonPlaceholder>
    </View>
  );
};
