/** A still map around a pin, which leaves touches to the page that it lies on. */

import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMapPage } from '../../hooks/map/useMapPage';
import type { Coordinates } from '../../rules/distance';
import { MapFigure } from './MapFigure';

export const MapPreview = ({ pin }: { pin: Coordinates }): ReactElement => (
  <MapFigure aria-hidden map={useMapPage(pin, null)} style={styles.still} />
);

const styles = StyleSheet.create({
  still: { height: 200, pointerEvents: 'none' },
});
