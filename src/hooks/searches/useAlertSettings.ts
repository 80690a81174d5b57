/** How often alerts are checked, when they keep quiet, and whether the system lets them through. */

import { useStore } from 'zustand';
import { intervalFor, type QuietHours } from '../../rules/alerts/timing';
import { useServices } from '../useServices';
import { useSetting } from '../useSettings';
import { useUnlocked } from '../useUnlock';

export const useAlertInterval = (): {
  hours: number;
  choose(hours: number): Promise<void>;
} => {
  const { prompts, settings } = useServices();
  const unlocked = useUnlocked();
  return {
    hours: intervalFor(useSetting('alertIntervalHours'), unlocked),
    choose: async hours => {
      const allowed = intervalFor(hours, unlocked) === hours;
      if (allowed || (await prompts.offerUpgrade('alerts'))) {
        settings.update({ alertIntervalHours: hours });
      }
    },
  };
};

export const useQuietHours = (): [
  QuietHours,
  (change: Partial<QuietHours>) => void,
] => {
  const { quietHours } = useServices().alerts;
  return [useStore(quietHours.store), quietHours.update];
};

const OBSTACLES = {
  'not-asked': {
    title: 'Notifications are not allowed yet',
    advice: 'Until they are, new matches show as badges only.',
  },
  'notifications-denied': {
    title: 'Notifications are off',
    advice:
      'New matches show as badges only. Allow notifications in the device’s settings.',
  },
  'background-denied': {
    title: 'Background refresh is off',
    advice:
      'Searches are checked only while the app is open, and new matches show as badges only. Allow it in the device’s settings.',
  },
};

export interface AlertObstacle {
  title: string;
  advice: string;
  /** The reader has said no, and is not merely yet to be asked. */
  refused: boolean;
  lift(): void;
}

/** Null while notifications get through. */
export const useAlertObstacle = (): AlertObstacle | null => {
  const { alerts, device, prompts } = useServices();
  const { state } = useStore(alerts.permission);
  if (state === null || state === 'granted') {
    return null;
  }
  const openSettings = (): Promise<void> =>
    device.otherApps.openSettings().catch(() =>
      prompts.toast({
        message: 'The device’s settings could not be opened.',
        tone: 'error',
      }),
    );
  const refused = state !== 'not-asked';
  return {
    ...OBSTACLES[state],
    refused,
    lift: refused ? openSettings : alerts.askPermission,
  };
};
