/** The camera's live picture, from VisionCamera. */

import {
  useEffect,
  useImperativeHandle,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { Unsubscribe } from '../surroundings';
import type { ViewfinderProps, ViewfinderStatus } from '../views';

const watchAppState = (onChange: () => void): Unsubscribe => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};
const isAppInFront = (): boolean => AppState.currentState === 'active';

export const Viewfinder = ({
  ref,
  facing,
  onStatus,
  style,
}: ViewfinderProps): ReactElement => {
  const { hasPermission, requestPermission } = useCameraPermission();
  const [asked, setAsked] = useState(hasPermission);
  const [session, setSession] = useState<ViewfinderStatus>('starting');
  const inFront = useSyncExternalStore(watchAppState, isAppInFront);
  // Five megapixels: enough for the kept copy, and quicker to resize than twelve.
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useEffect(() => {
    if (!asked) {
      const answered = (): void => setAsked(true);
      requestPermission().then(answered, answered);
    }
  }, [asked, requestPermission]);

  const status = asked && !hasPermission ? 'denied' : session;
  useEffect(() => {
    onStatus(status);
  }, [onStatus, status]);

  useImperativeHandle(
    ref,
    () => ({
      capture: async () => {
        const { filePath } = await output.capturePhotoToFile({}, {});
        return { uri: `file://${filePath}` };
      },
    }),
    [output],
  );

  return (
    <View style={style}>
      {hasPermission && (
        <Camera
          device={facing}
          outputs={[output]}
          isActive={inFront}
          resizeMode="contain"
          enableNativeZoomGesture
          enableNativeTapToFocusGesture
          onStarted={() => setSession('ready')}
          onPreviewStarted={() => setSession('ready')}
          onError={() => setSession('unavailable')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};
