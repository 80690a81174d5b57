/** The camera's live picture, from getUserMedia. */

import React, {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { View } from 'react-native';
import type { RawPhoto, ViewfinderProps } from '../../../src/platform';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

const takeFrame = async (video: HTMLVideoElement): Promise<RawPhoto> => {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const frame = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(frame) };
};

export const Viewfinder = ({
  ref,
  facing,
  onStatus,
  style,
}: ViewfinderProps): ReactElement => {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    let wanted = true;
    onStatus('starting');
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: facing, width: { ideal: 1920 } } })
      .catch((error: Error) => {
        if (wanted) {
          onStatus(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
        }
        return null;
      });
    opening.then(stream => {
      if (wanted && video.current) {
        video.current.srcObject = stream;
      }
    });
    return () => {
      wanted = false;
      opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [facing, onStatus]);

  useImperativeHandle(
    ref,
    () => ({ capture: () => takeFrame(video.current as HTMLVideoElement) }),
    [],
  );

  return (
    <View style={style}>
      <video
        ref={video}
        aria-hidden
        autoPlay
        muted
        playsInline
        onPlaying={() => onStatus('ready')}
        style={FILL}
      />
    </View>
  );
};
