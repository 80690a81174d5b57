/** The sideways swipe that turns to the next or previous photo. */

import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Frame } from '../../rules/photoZoom';
import type { PhotoPaging } from './usePhotoPaging';

const SLOP = 10;
/** How long a flick is taken to carry on for. */
const COAST_SECONDS = 0.2;
/** The part of the frame's width that turns the photo. */
const ENOUGH = 0.3;

export const usePhotoSwipe = (
  { urls, index, position, turnTo }: PhotoPaging,
  { width }: Frame,
  enabled: boolean,
): PanGesture => {
  const last = urls.length - 1;
  return usePanGesture({
    enabled: enabled && last > 0,
    maxPointers: 1,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-2 * SLOP, 2 * SLOP],
    onUpdate: ({ translationX }) => {
      position.set(clamp(index - translationX / width, 0, last));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const way = Math.sign(translationX);
      const coast = Math.max(0, way * velocityX) * COAST_SECONDS;
      const turns = !canceled && way * translationX + coast > ENOUGH * width;
      scheduleOnRN(turnTo, turns ? index - way : index);
    },
  });
};
