/** The stores and clients that every feature builds on. */

import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Listing } from '../../contract';
import type { Environment } from '../config/environment';
import type { Device, Unsubscribe } from '../platform';
import { createDisk, type Disk } from '../stores/disk';
import {
  createEntitlement,
  type EntitlementStore,
} from '../stores/entitlement';
import { createLibrary, type Library } from '../stores/library';
import { createPrompts, type Prompts } from '../stores/prompts';
import { createSettings, type SettingsStore } from '../stores/settings';
import { type Catalog, createCatalog } from './catalog';
import { type Cloud, createCloud } from './cloud';
import { createQueryClient } from './queries';
import { createSiteClient, type Site } from './site';
import { createUnlock, type Unlock } from './unlock';
import { createWhereabouts, type Whereabouts } from './whereabouts';

/** The list from which an ad was last opened, in its order. */
export interface ReadingList {
  listings: readonly Listing[];
  /** One item's ads in several regions. Only the first is in `listings`. */
  groupOf?(listingId: string): readonly Listing[];
}

export interface Core {
  device: Device;
  environment: Environment;
  disk: Disk;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  /** Null where the publisher has handed in no Purchases. */
  unlock: Unlock | null;
  library: Library;
  connectivity: StoreApi<{ online: boolean }>;
  whereabouts: Whereabouts;
  prompts: Prompts;
  readingList: StoreApi<ReadingList>;
  site: Site;
  catalog: Catalog;
  queries: QueryClient;
  cloud: Cloud;
}

/** A part of the app with stored records of its own. */
export interface Feature {
  load(): Promise<void>;
  /** Runs while the app is mounted, once everything has loaded. */
  start?(): Unsubscribe;
  /** Runs at launch and each time the app returns to the front. */
  onForeground?(): void;
}

export const createCore = (device: Device, environment: Environment): Core => {
  const disk = createDisk(device.openStorage('records'));
  const settings = createSettings(disk);
  const entitlement = createEntitlement(disk);
  const library = createLibrary({ disk, entitlement });
  const site = createSiteClient(environment.siteUrl);
  const connectivity = createStore(() => ({ online: true }));
  device.network.watch(online => {
    if (online !== connectivity.getState().online) {
      connectivity.setState({ online });
    }
  });

  return {
    device,
    environment,
    disk,
    settings,
    entitlement,
    unlock: device.purchases
      ? createUnlock(device.purchases, entitlement)
      : null,
    library,
    connectivity,
    whereabouts: createWhereabouts(device.locator, settings),
    prompts: createPrompts(),
    readingList: createStore<ReadingList>(() => ({
      listings: [],
    })),
    site,
    catalog: createCatalog(site, device.openStorage('pages'), connectivity),
    queries: createQueryClient(),
    cloud: createCloud({
      baseUrl: environment.cloudUrl,
      secrets: device.secrets,
      disk,
      library,
      connectivity,
    }),
  };
};
