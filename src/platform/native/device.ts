/** Everything a phone offers except its views, so that the headless task loads none of them. */

import { bugsnagApiKey } from '../../../app.json';
import type { Device } from '..';
import { startCrashReporter } from './crashReporter';
import { haptics } from './haptics';
import { locator } from './locator';
import { mapTiles } from './mapTiles';
import { network } from './network';
import { notifier } from './notifier';
import { otherApps } from './otherApps';
import { pasteboard } from './pasteboard';
import { photos } from './photos';
import { secrets } from './secrets';
import { openStorage } from './storage';

export const createNativeDevice = (): Device => ({
  crashReporter: bugsnagApiKey ? startCrashReporter() : undefined,
  openStorage,
  secrets,
  network,
  locator,
  pasteboard,
  haptics,
  otherApps,
  notifier,
  photos,
  mapTiles,
});
