/** A filled, outlined or plain-text button. */

import React, { type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space } from '../../config/theme';
import { useEdition } from '../../hooks/useEdition';
import { Glyph, type Icon } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { Type } from './Type';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: 'filled' | 'outlined' | 'plain';
  destructive?: boolean;
  busy?: boolean;
  icon?: Icon;
}

export const Button = ({
  label,
  look = 'filled',
  destructive = false,
  busy = false,
  icon,
  disabled,
  style,
  ...touchable
}: ButtonProps): ReactElement => {
  const { colors } = useEdition();
  const accent = destructive ? 'pencil' : 'primary';
  const tone = look === 'filled' ? 'onPrimary' : accent;
  return (
    <Touchable
      {...touchable}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        look !== 'plain' && [styles.boxed, { borderColor: colors[accent] }],
        look === 'filled' && { backgroundColor: colors[accent] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Glyph icon={icon} tone={tone} size={size.smallIcon} />}
      <Type
        as={look === 'plain' ? 'label' : 'button'}
        tone={tone}
        centered
        style={styles.label}
      >
        {label}
      </Type>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.target,
    minWidth: size.target,
    paddingHorizontal: space.sm,
  },
  boxed: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
