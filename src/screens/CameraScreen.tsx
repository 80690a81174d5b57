/** Takes photos for a draft, one after another. */

import type { StaticScreenProps } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PHOTOS } from '../../contract/site';
import {
  EmptyState,
  IconButton,
  Page,
  PageHead,
  Spinner,
} from '../components/common';
import { ShutterBar } from '../components/posting/ShutterBar';
import { useCamera } from '../hooks/selling/useCamera';
import { useDraftPhotos } from '../hooks/selling/useDraftPhotos';
import { makeStyles } from '../hooks/useEdition';
import { usePlatformViews } from '../hooks/useServices';
import { useWindowShape } from '../hooks/useWindowShape';

export const CameraScreen = ({
  route,
}: StaticScreenProps<{ draftId: string }>): ReactElement => {
  const styles = useStyles();
  const { Viewfinder } = usePlatformViews();
  const { width, height } = useWindowShape();
  const { photos, add, openLibrary } = useDraftPhotos(route.params.draftId);
  const camera = useCamera(photo => add([photo]));
  const { status } = camera;

  const obstacle = {
    starting: null,
    ready: null,
    denied: {
      title: 'The camera is not allowed',
      message:
        'Allow it in your device’s settings, or go back and choose photos from your library.',
      action: { label: 'Open settings', run: camera.openSettings },
    },
    unavailable: {
      title: 'This camera is not available',
      message:
        'Another app may be using it. You can choose photos from your library instead.',
      action: { label: 'Open library', run: openLibrary },
    },
  }[status];

  return (
    <Page>
      <PageHead title="Camera">
        <IconButton
          icon={SwitchCamera}
          label="Switch camera"
          disabled={status === 'denied'}
          onPress={camera.turnAround}
        />
      </PageHead>
      <View style={[styles.body, width > height && styles.sideways]}>
        <View style={styles.plate}>
          <Viewfinder {...camera.viewfinder} style={StyleSheet.absoluteFill} />
          {status === 'starting' && (
            <Spinner label="Starting the camera" tone="onReversed" />
          )}
          {obstacle && (
            <View style={[StyleSheet.absoluteFill, styles.cap]}>
              <EmptyState icon={CameraOff} {...obstacle} />
            </View>
          )}
        </View>
        <ShutterBar
          photos={photos}
          upright={width > height}
          ready={
            status === 'ready' &&
            !camera.capturing &&
            photos.length < MAX_PHOTOS
          }
          onCapture={camera.capture}
        />
      </View>
    </Page>
  );
};

const useStyles = makeStyles(colors => ({
  body: { flex: 1 },
  sideways: { flexDirection: 'row' },
  plate: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.reversed,
  },
  cap: { backgroundColor: colors.paper },
}));
