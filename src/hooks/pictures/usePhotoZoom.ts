/** Zooms the photo in view by pinch, double tap or button, and lets a finger move it about. */

import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type PanGesture,
  type PinchGesture,
  type TapGesture,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  type Frame,
  keptInFrame,
  MOST_ZOOM,
  WHOLE,
  zoomedAbout,
} from '../../rules/photoZoom';
import { usePhotoAspect } from './usePhotoAspect';
import { GLIDE, type MovingStyle, type PhotoPaging } from './usePhotoPaging';

const STEP = 2;
/** Any less would look unzoomed, yet stop a swipe from turning the photo. */
const SLIGHTEST = 1.15;

export interface ZoomSteps {
  canZoomIn: boolean;
  canZoomOut: boolean;
  zoomIn(): void;
  zoomOut(): void;
}

export interface PhotoZoom {
  pinch: PinchGesture;
  drag: PanGesture;
  doubleTap: TapGesture;
  steps: ZoomSteps;
  style: MovingStyle;
  /** Looks a step to one side: each is -1, 0 or 1. */
  look(across: number, down: number): void;
}

export const usePhotoZoom = (
  { urls, index }: PhotoPaging,
  frame: Frame,
): PhotoZoom => {
  const aspect = usePhotoAspect(urls[index] ?? '');
  const view = useSharedValue(WHOLE);
  const [settledScale, settle] = useState(WHOLE.scale);

  useEffect(() => {
    view.set(WHOLE);
    settle(WHOLE.scale);
  }, [index, view]);

  const middle = { x: frame.width / 2, y: frame.height / 2 };
  const glideTo = (scale: number, focus: typeof middle): void => {
    'worklet';
    const next = zoomedAbout(view.get(), scale, focus, frame);
    view.set(withTiming(keptInFrame(next, frame, aspect), GLIDE));
    scheduleOnRN(settle, next.scale);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
      const now = view.get();
      const next = zoomedAbout(now, now.scale * scaleChange, { x, y }, frame);
      view.set(keptInFrame(next, frame, aspect));
    },
    onDeactivate: () => {
      const { scale } = view.get();
      glideTo(scale < SLIGHTEST ? 1 : scale, middle);
    },
  });
  const drag = usePanGesture({
    enabled: settledScale > 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      const next = { scale, x: x + changeX, y: y + changeY };
      view.set(keptInFrame(next, frame, aspect));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      glideTo(view.get().scale > 1 ? 1 : STEP, { x, y });
    },
  });

  return {
    pinch,
    drag,
    doubleTap,
    steps: {
      canZoomIn: settledScale < MOST_ZOOM,
      canZoomOut: settledScale > 1,
      zoomIn: () => glideTo(settledScale * STEP, middle),
      zoomOut: () => glideTo(settledScale / STEP, middle),
    },
    look: (across, down) => {
      const { x, y } = view.get();
      const next = {
        scale: settledScale,
        x: x - across * middle.x,
        y: y - down * middle.y,
      };
      view.set(withTiming(keptInFrame(next, frame, aspect), GLIDE));
    },
    style: useAnimatedStyle<ViewStyle>(() => {
      // Rotation changes the frame under a zoomed photo.
      const { scale, x, y } = keptInFrame(view.get(), frame, aspect);
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
};
