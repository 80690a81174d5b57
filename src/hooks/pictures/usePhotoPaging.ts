/** Which photo is in view. Its position counts photos, not points, so rotation cannot lose it. */

import { clamp } from 'es-toolkit';
import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export const GLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };

export type MovingStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

export interface PhotoPaging {
  urls: string[];
  index: number;
  /** "2 of 5" */
  counter: string;
  position: SharedValue<number>;
  stripStyle: MovingStyle;
  turnTo(index: number): void;
  isAtRest(): boolean;
}

export const usePhotoPaging = (
  urls: string[],
  firstIndex: number,
): PhotoPaging => {
  const last = Math.max(0, urls.length - 1);
  const [chosen, choose] = useState(firstIndex);
  // The advertiser may remove photos while the ad is open.
  const index = clamp(chosen, 0, last);
  const position = useSharedValue(index);

  return {
    urls,
    index,
    counter: `${index + 1} of ${urls.length}`,
    position,
    stripStyle: useAnimatedStyle<ViewStyle>(() => ({
      transform: [{ translateX: `${-100 * Math.min(position.get(), last)}%` }],
    })),
    turnTo: wanted => {
      const next = clamp(wanted, 0, last);
      choose(next);
      // The photos between two far apart are not loaded, so there is nothing to glide past.
      position.set(Math.abs(next - index) > 1 ? next : withTiming(next, GLIDE));
    },
    isAtRest: () => Math.abs(position.get() - chosen) < 0.02,
  };
};
