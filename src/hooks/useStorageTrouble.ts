/** What went wrong with the device's storage, if anything, and what the reader can do. */

import { useStore } from 'zustand';
import { countOf } from '../rules/money';
import { useServices } from './useServices';
import { useSetting } from './useSettings';

interface StorageTrouble {
  message: string;
  action: { label: string; run(): void };
}

export const useStorageTrouble = (): StorageTrouble | null => {
  const { disk, settings } = useServices();
  const { writeFailed, unreadable } = useStore(disk.health);
  const acknowledged = useSetting('unreadableAcknowledged');

  if (writeFailed) {
    return {
      message:
        'Your latest changes could not be saved on this device. Free some space before you close the app.',
      action: { label: 'Try again', run: disk.flush },
    };
  }
  if (unreadable > acknowledged) {
    return {
      message: `${countOf(
        unreadable,
        'saved item',
      )} could not be read. Everything else is here.`,
      action: {
        label: 'OK',
        run: () => settings.update({ unreadableAcknowledged: unreadable }),
      },
    };
  }
  return null;
};
