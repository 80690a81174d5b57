/** A button that shows an icon and speaks a label. */

import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, type Tone } from '../../config/theme';
import { Glyph, type Icon } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  label: string;
  tone?: Tone;
  filled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  tone,
  filled,
  style,
  ...touchable
}: IconButtonProps): ReactElement => (
  <Touchable {...touchable} aria-label={label} style={[styles.button, style]}>
    <Glyph icon={icon} tone={tone} filled={filled} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
