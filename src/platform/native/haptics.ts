/** A light tap, unless the reader has turned touch feedback off. */

import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../handoff';

export const haptics: Haptics = {
  tick: () => trigger('impactLight'),
};
