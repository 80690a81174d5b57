/** The size of the view that a photo is shown in, following rotation. */

import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Frame } from '../../rules/photoZoom';

export const useFrame = (): {
  frame: Frame;
  onLayout(event: LayoutChangeEvent): void;
} => {
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  return {
    frame,
    onLayout: ({ nativeEvent: { layout } }) =>
      setFrame({ width: layout.width, height: layout.height }),
  };
};
