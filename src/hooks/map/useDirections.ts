/** Hands an ad's position to the device's own maps app. */

import type { Coordinates } from '../../rules/distance';
import { useServices } from '../useServices';

export const useDirections = (to: Coordinates, label: string): (() => void) => {
  const { device, prompts } = useServices();
  return () =>
    device.otherApps.directions({ ...to, label }).catch(() =>
      prompts.toast({
        message: 'No maps app could be opened.',
        tone: 'error',
      }),
    );
};
