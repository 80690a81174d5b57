/** A whole device in memory, and the app's services started on it with no screen. */

import { memoize } from 'es-toolkit';
import { createRecordingNotifier } from '../../dev/standIns/recordingNotifier';
import { createServices } from '../../src/services/createServices';
import { memorySecrets, memoryStorage } from './memoryStorage';

export const memoryDevice = (parts = {}) => ({
  openStorage: memoize((_name: string) => memoryStorage()),
  secrets: memorySecrets(),
  network: { watch: () => () => {} },
  locator: { locate: async () => ({ status: 'denied' }) },
  haptics: { tick: () => {} },
  notifier: createRecordingNotifier(),
  ...parts,
});

/** Call it again with the same device to play a restart. */
export const loadServices = async (
  device,
  siteUrl: string,
  cloudUrl = siteUrl,
) => {
  const services = createServices(device, {
    siteUrl,
    cloudUrl,
    appVersion: '1.0.0',
    publisher: {},
  });
  // A cache that expires entries would hold the process open.
  services.queries.setQueryDefaults([], { gcTime: Infinity });
  await services.load();
  return services;
};
