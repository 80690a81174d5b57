/** A row of a menu or of Settings: icon, label, a line of detail and whatever ends it. */

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { size, space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { Glyph, type Icon } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { Type } from './Type';

export interface MenuRowProps
  extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  detail?: string;
  icon?: Icon;
  destructive?: boolean;
  /** Leads to another screen. */
  onward?: boolean;
  children?: ReactNode;
}

export const MenuRow = ({
  label,
  detail,
  icon,
  destructive = false,
  onward = false,
  children,
  ...touchable
}: MenuRowProps): ReactElement => {
  const styles = useStyles();
  return (
    <Touchable {...touchable} style={styles.row}>
      {icon && <Glyph icon={icon} tone={destructive ? 'pencil' : 'primary'} />}
      <View style={styles.words}>
        <Type as="control" tone={destructive ? 'pencil' : 'ink'}>
          {label}
        </Type>
        {detail ? (
          <Type as="hint" tone="faded">
            {detail}
          </Type>
        ) : null}
      </View>
      {children}
      {onward && (
        <Glyph icon={ChevronRight} tone="faded" size={size.smallIcon} />
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flex: 1 },
}));
