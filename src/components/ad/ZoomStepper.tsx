/** Buttons that do what a pinch does. */

import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { ZOOM } from '../../hooks/reading/useTextZoom';
import { IconButton, Rule, Type } from '../common';

interface ZoomStepperProps {
  zoom: number;
  onZoom(zoom: number): void;
}

export const ZoomStepper = ({
  zoom,
  onZoom,
}: ZoomStepperProps): ReactElement => (
  <>
    <Rule weight="double" />
    <View style={styles.row}>
      <Type as="control" style={styles.label}>
        Text size {zoom}×
      </Type>
      <IconButton
        icon={ZoomOut}
        label="Smaller text"
        accessibilityHint={`Now ${zoom} times`}
        disabled={zoom <= ZOOM.least}
        onPress={() => onZoom(zoom - ZOOM.step)}
      />
      <IconButton
        icon={ZoomIn}
        label="Larger text"
        accessibilityHint={`Now ${zoom} times`}
        disabled={zoom >= ZOOM.most}
        onPress={() => onZoom(zoom + ZOOM.step)}
      />
    </View>
    <Rule />
  </>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
  },
  label: { flex: 1 },
});
