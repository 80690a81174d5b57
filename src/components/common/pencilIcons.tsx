/** The pencil's two marks, drawn to sit beside the Lucide icons. */

import React, { type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Icon } from './Glyph';

const iconOf = (path: string): Icon =>
  function PencilIcon({ size, color, strokeWidth }): ReactElement {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };

export const RingIcon = iconOf(
  'M15.5 5.2C9 3.6 2.5 6.8 2.5 12.3c0 4.3 4.3 6.9 9.3 6.9 5.4 0 9.7-2.9 9.7-7.2 0-4.2-5.6-5.6-12-3.5',
);

export const CrossOffIcon = iconOf('M4.5 6.5 19.5 6 4.5 18l15-.5');
