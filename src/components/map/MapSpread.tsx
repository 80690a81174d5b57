/** The large map, with its caption beneath it or, on a wide window, beside it. */

import Signpost from 'lucide-react-native/icons/signpost';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '../../../contract';
import { space } from '../../config/theme';
import { useAddress } from '../../hooks/map/useAddress';
import { useDirections } from '../../hooks/map/useDirections';
import { useMapPage } from '../../hooks/map/useMapPage';
import { useWhereabouts } from '../../hooks/useWhereabouts';
import { useWindowShape } from '../../hooks/useWindowShape';
import type { Coordinates } from '../../rules/distance';
import { Button, Gutter } from '../common';
import { MapCaption } from './MapCaption';
import { MapControls } from './MapControls';
import { MapFigure } from './MapFigure';

interface MapSpreadProps {
  listing: Listing;
  pin: Coordinates;
}

export const MapSpread = ({ listing, pin }: MapSpreadProps): ReactElement => {
  const map = useMapPage(pin, useWhereabouts().position);
  const address = useAddress(listing);
  const askDirections = useDirections(pin, address);
  const { width, height } = useWindowShape();
  const wide = width > height;
  return (
    <Gutter style={[styles.spread, wide && styles.sideBySide]}>
      <View style={styles.filling}>
        <MapFigure map={map} style={styles.filling} />
        <MapControls map={map} />
      </View>
      <View style={[styles.legend, wide ? styles.beside : styles.beneath]}>
        <MapCaption listing={listing} address={address} />
        <Button label="Directions" icon={Signpost} onPress={askDirections} />
      </View>
    </Gutter>
  );
};

const styles = StyleSheet.create({
  spread: { flex: 1, gap: space.md, paddingBottom: space.md },
  sideBySide: { flexDirection: 'row' },
  filling: { flex: 1 },
  legend: { gap: space.xs },
  beside: { width: '34%' },
  beneath: { maxHeight: '50%' },
});
