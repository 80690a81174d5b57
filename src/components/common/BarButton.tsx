/** An icon with its label, for a bar at the foot of the screen. */

import React, { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '../../config/theme';
import { useWindowShape } from '../../hooks/useWindowShape';
import { Glyph, type Icon } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { Type } from './Type';

/** In points at the reader's text size. */
const SIDE_BY_SIDE_WIDTH = 560;

interface BarButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: Icon;
  label: string;
  tone?: Tone;
  /** Drawn over the icon's corner. */
  children?: ReactNode;
}

export const BarButton = ({
  icon,
  label,
  tone = 'faded',
  children,
  ...touchable
}: BarButtonProps): ReactElement => {
  const { width, textScale, short, cramped } = useWindowShape();
  return (
    <Touchable
      aria-label={label}
      {...touchable}
      style={[
        styles.button,
        short && width / textScale >= SIDE_BY_SIDE_WIDTH && styles.sideBySide,
      ]}
    >
      {!cramped && (
        <Type
          as="caption"
          tone={tone}
          centered
          style={tone !== 'faded' && styles.strong}
        >
          {label}
        </Type>
      )}
      {/* After the label, so that a badge is read after it. */}
      <View>
        <Glyph icon={icon} tone={tone} size={cramped ? 32 : size.icon} />
        {children}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: size.control,
    minWidth: size.target,
  },
  sideBySide: { flexDirection: 'row-reverse', gap: space.sm },
  strong: { fontWeight: '600' },
});
