/** Finds the device at the reader's request, and says why when it cannot. */

import type { Coordinates } from '../rules/distance';
import { useServices } from './useServices';

export const useLocateMe = (): (() => Promise<Coordinates | null>) => {
  const { whereabouts, prompts, device } = useServices();
  return async () => {
    const position = await whereabouts.locate();
    const { status } = whereabouts.store.getState();
    if (status === 'denied') {
      prompts.toast({
        message: 'Red Pencil is not allowed to use your location.',
        action: {
          label: 'Open settings',
          run: () => device.otherApps.openSettings(),
        },
      });
    } else if (status === 'unavailable') {
      prompts.toast({
        message:
          'Your location could not be found. Check that location is turned on.',
        tone: 'error',
      });
    }
    return position;
  };
};
