/** The map in its ruled box. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../config/theme';
import type { MapPage } from '../../hooks/map/useMapPage';
import { makeStyles } from '../../hooks/useEdition';
import { usePlatformViews } from '../../hooks/useServices';
import { Type } from '../common';

interface MapFigureProps extends ViewProps {
  map: MapPage;
}

export const MapFigure = ({
  map: { web, room, failed },
  style,
  ...view
}: MapFigureProps): ReactElement => {
  const styles = useStyles();
  const { WebPage } = usePlatformViews();
  return (
    <View {...view} style={[styles.box, style]}>
      {web && !failed && (
        <WebPage {...web} label="Map" style={StyleSheet.absoluteFill} />
      )}
      {!room && (
        <View style={styles.blank}>
          <Type as="aside" tone="faded" centered>
            {failed ? 'The map could not be drawn.' : 'Drawing the map…'}
          </Type>
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  box: { borderWidth: 1, borderColor: colors.reversed, overflow: 'hidden' },
  blank: {
    flex: 1,
    justifyContent: 'center',
    padding: space.md,
    backgroundColor: colors.paper,
  },
}));
