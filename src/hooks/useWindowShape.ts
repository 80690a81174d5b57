/** The room on screen, following rotation and the reader's text size. */

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEdition } from './useEdition';

const SHORT_WINDOW = 480;
/** In points at the reader's text size. */
const CRAMPED_WIDTH = 300;

export interface WindowShape {
  /** Between the notches. */
  width: number;
  height: number;
  textScale: number;
  /** A phone on its side, where every row of chrome counts. */
  short: boolean;
  /** Large text on a phone, where full-length labels would be cut. */
  cramped: boolean;
}

export const useWindowShape = (): WindowShape => {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const textScale = fontScale * useEdition().typeScale;
  return {
    width: width - left - right,
    height,
    textScale,
    cramped: width / textScale < CRAMPED_WIDTH,
    short: height < SHORT_WINDOW && width > height,
  };
};
