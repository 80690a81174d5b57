/** Pinch zoom that sets the text again at a new size, keeping the same passage under the fingers. */

import { clamp, round } from 'es-toolkit';
import { type RefObject, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  type PinchGesture,
  usePinchGesture,
} from 'react-native-gesture-handler';

export const ZOOM = { least: 1, most: 3, step: 0.5 } as const;

export interface TextZoom {
  zoom: number;
  zoomTo(zoom: number): void;
  pinch: PinchGesture;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

export const useTextZoom = (): TextZoom => {
  const [zoom, setZoom] = useState<number>(ZOOM.least);
  const scroller = useRef<ScrollView>(null);
  const page = useRef({ offset: 0, height: 1 });
  const grip = useRef<{ zoom: number; share: number; windowY: number } | null>(
    null,
  );

  // Tenths, so that the text is set at most twenty times in a pinch.
  const zoomTo = (wanted: number): void =>
    setZoom(round(clamp(wanted, ZOOM.least, ZOOM.most), 1));

  const pinch = usePinchGesture({
    runOnJS: true,
    onActivate: ({ focalY }) => {
      grip.current = {
        zoom,
        share: focalY / page.current.height,
        windowY: focalY - page.current.offset,
      };
    },
    onUpdate: ({ scale }) => zoomTo((grip.current?.zoom ?? zoom) * scale),
    onFinalize: () => {
      grip.current = null;
    },
  });

  return {
    zoom,
    zoomTo,
    pinch,
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        page.current.offset = nativeEvent.contentOffset.y;
      },
      onContentSizeChange: (_, height) => {
        page.current.height = height;
        if (grip.current && page.current.offset > 0) {
          const y = Math.max(
            0,
            grip.current.share * height - grip.current.windowY,
          );
          scroller.current?.scrollTo({ y, animated: false });
        }
      },
    },
  };
};
