/** The room on screen, following rotation and the reader's text size. */

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEdition } from './useEdition';

const SHORT_WINDOW = 480;

export interface WindowShape {
  /** Between the notches. */
  width: number;
  height: number;
  textScale: number;
  /** A phone on its side, where every row of chrome counts. */
  short: boolean;
}

export const useWindowShape = (): WindowShape => {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return {
    width: width - left - right,
    height,
    textScale: fontScale * useEdition().typeScale,
    short: height < SHORT_WINDOW && width > height,
  };
};
