/** Loading bars that pulse with a CSS animation. */

import React, { type ReactElement } from 'react';
import type { SkeletonProps } from '../../../src/platform';

export const Skeleton = ({
  bars,
  color,
  animated,
}: SkeletonProps): ReactElement => (
  <div className={animated ? 'pulsing' : undefined}>
    {bars.map((bar, index) => (
      <div key={index} style={{ ...bar, backgroundColor: color }} />
    ))}
  </div>
);
