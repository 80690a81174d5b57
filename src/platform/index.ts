/** Everything that an entry point hands to the app. */

import type { AlertNotifier } from './alerts';
import type { Haptics, OtherApps, Pasteboard } from './handoff';
import type { MapTiles } from './mapTiles';
import type { PhotoFiles } from './photos';
import type { CrashReporter, Purchases } from './publisher';
import type { KeyValueStorage, SecretStorage } from './storage';
import type { Locator, Network, ReverseGeocoder } from './surroundings';

export * from './alerts';
export * from './handoff';
export * from './mapTiles';
export * from './photos';
export * from './publisher';
export * from './storage';
export * from './surroundings';
export * from './views';

export interface Device {
  /** Each name is a database of its own. */
  openStorage(name: 'records' | 'pages'): KeyValueStorage;
  secrets: SecretStorage;
  network: Network;
  locator: Locator;
  pasteboard: Pasteboard;
  haptics: Haptics;
  otherApps: OtherApps;
  notifier: AlertNotifier;
  photos: PhotoFiles;
  mapTiles: MapTiles;
  purchases?: Purchases;
  geocoder?: ReverseGeocoder;
  crashReporter?: CrashReporter;
}
