/** The paper's name, sized to the page, with the round Settings button. */

import { clamp } from 'es-toolkit';
import User from 'lucide-react-native/icons/user';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { faces, radius, size, space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { useWindowShape } from '../../hooks/useWindowShape';
import { IconButton, Type } from '../common';

const NAME_WIDTH_IN_EMS = 6.7;
const WIDE_PAGE = 600;

export const Masthead = ({
  onSettings,
}: {
  onSettings?(): void;
}): ReactElement => {
  const styles = useStyles();
  const { width, short } = useWindowShape();
  const room = width - 2 * space.md - size.target - space.sm;
  const fontSize = clamp(room / NAME_WIDTH_IN_EMS, 24, short ? 40 : 76);

  return (
    <View style={styles.masthead}>
      <Type
        role="heading"
        allowFontScaling={false}
        centered={!onSettings || width >= WIDE_PAGE}
        style={[
          styles.name,
          { fontSize, lineHeight: Math.round(fontSize * 1.3) },
        ]}
      >
        The Red Pencil
      </Type>
      {onSettings && (
        <IconButton
          icon={User}
          label="Settings"
          onPress={onSettings}
          style={styles.settings}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  masthead: {
    justifyContent: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  name: { fontFamily: faces.masthead },
  settings: {
    position: 'absolute',
    right: 0,
    borderWidth: 1.5,
    borderRadius: radius.pill,
    borderColor: colors.primary,
  },
}));
