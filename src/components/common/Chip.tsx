/** A pill that acts, toggles (role "checkbox") or picks one of several (role "radio"). */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { Glyph, type Icon } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { Type } from './Type';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  role?: 'button' | 'checkbox' | 'radio';
  active?: boolean;
  icon?: Icon;
}

export const Chip = ({
  label,
  role = 'button',
  active = false,
  icon,
  ...touchable
}: ChipProps): ReactElement => {
  const styles = useStyles();
  const tone = active ? 'onPrimary' : 'primary';
  return (
    <Touchable
      {...touchable}
      role={role}
      aria-checked={role === 'button' ? undefined : active}
      style={styles.target}
    >
      <View style={[styles.pill, active && styles.active]}>
        {icon && <Glyph icon={icon} tone={tone} size={16} />}
        <Type as="label" tone={tone} style={styles.label}>
          {label}
        </Type>
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  target: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    minWidth: size.target,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 13 },
}));
