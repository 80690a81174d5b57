/** An icon in one of the paper's tones. Its control carries the label. */

import React, { type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { size as sizes, type Tone } from '../../config/theme';
import { useEdition } from '../../hooks/useEdition';

export type Icon = ComponentType<{
  size?: number;
  color?: string;
  fill?: string;
  strokeWidth?: number;
}>;

interface GlyphProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
  filled?: boolean;
  strokeWidth?: number;
}

export const Glyph = ({
  icon: Drawing,
  tone = 'primary',
  size = sizes.icon,
  filled = false,
  strokeWidth = 1.8,
}: GlyphProps): ReactElement => {
  const color = useEdition().colors[tone];
  return (
    <View aria-hidden>
      <Drawing
        size={size}
        color={color}
        fill={filled ? color : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
};
