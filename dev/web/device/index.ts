/** The browser playing the part of a phone. */

import type { Device } from '../../../src/platform';
import { localGeocoder } from '../../standIns/localGeocoder';
import { createLocalPurchases } from '../../standIns/localPurchases';
import { createRecordingCrashReporter } from '../../standIns/recordingCrashReporter';
import { browserHaptics, browserOtherApps, browserPasteboard } from './handoff';
import { browserMapTiles } from './mapTiles';
import { createBrowserNotifier } from './notifier';
import { browserPhotos } from './photos';
import { browserSecrets } from './secrets';
import { openBrowserStorage } from './storage';
import { browserLocator, browserNetwork } from './surroundings';
import { showSystemDialog } from './systemDialog';

export const createBrowserDevice = (): Device => ({
  openStorage: openBrowserStorage,
  secrets: browserSecrets,
  network: browserNetwork,
  locator: browserLocator,
  pasteboard: browserPasteboard,
  haptics: browserHaptics,
  otherApps: browserOtherApps,
  notifier: createBrowserNotifier(),
  photos: browserPhotos,
  mapTiles: browserMapTiles,
  purchases: createLocalPurchases(
    openBrowserStorage('app-store'),
    showSystemDialog,
  ),
  geocoder: localGeocoder,
  crashReporter: createRecordingCrashReporter(),
});
