/** Buttons for what a pinch or a drag does to the map. */

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { MapPage } from '../../hooks/map/useMapPage';
import { makeStyles } from '../../hooks/useEdition';
import { useLocateMe } from '../../hooks/useLocateMe';
import { useWhereabouts } from '../../hooks/useWhereabouts';
import { Button, IconButton } from '../common';
import { ZoomButtons } from '../pictures/ZoomButtons';

export const MapControls = ({
  map: { room, failed, move, retry },
}: {
  map: MapPage;
}): ReactElement => {
  const styles = useStyles();
  const { position } = useWhereabouts();
  const locateMe = useLocateMe();
  const showBoth = async (): Promise<void> => {
    if (position ?? (await locateMe())) {
      move('showBoth');
    }
  };

  return (
    <View role="toolbar" style={styles.bar}>
      {failed ? (
        <Button look="plain" label="Try again" onPress={retry} />
      ) : (
        <>
          <ZoomButtons
            canZoomIn={room?.canZoomIn ?? false}
            canZoomOut={room?.canZoomOut ?? false}
            zoomIn={() => move('zoomIn')}
            zoomOut={() => move('zoomOut')}
          />
          <IconButton
            icon={MapPin}
            label="Center on the ad"
            disabled={!room}
            onPress={() => move('showPin')}
          />
          <IconButton
            icon={LocateFixed}
            label="Show my position"
            disabled={!room}
            onPress={showBoth}
          />
        </>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.reversed,
    backgroundColor: colors.surface,
  },
}));
