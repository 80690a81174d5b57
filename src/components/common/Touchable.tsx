/** Anything that can be tapped: it dims when pressed and fades when disabled. */

import React, { type ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { opacity } from '../../config/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export const Touchable = ({
  role = 'button',
  style,
  ...pressable
}: TouchableProps): ReactElement => (
  <Pressable
    {...pressable}
    role={role}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      pressable.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
