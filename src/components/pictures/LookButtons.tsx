/** Buttons that do what dragging a zoomed photo does. */

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../config/theme';
import type { PhotoZoom } from '../../hooks/pictures/usePhotoZoom';
import { makeStyles } from '../../hooks/useEdition';
import { IconButton } from '../common';

const WAYS = [
  { label: 'Look left', icon: ChevronLeft, across: -1, down: 0 },
  { label: 'Look up', icon: ChevronUp, across: 0, down: -1 },
  { label: 'Look down', icon: ChevronDown, across: 0, down: 1 },
  { label: 'Look right', icon: ChevronRight, across: 1, down: 0 },
];

export const LookButtons = ({
  look,
}: Pick<PhotoZoom, 'look'>): ReactElement => (
  <View role="toolbar" style={useStyles().pill}>
    {WAYS.map(({ across, down, ...way }) => (
      <IconButton key={way.label} {...way} onPress={() => look(across, down)} />
    ))}
  </View>
);

const useStyles = makeStyles(colors => ({
  pill: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
