/** The real library and cloud client, put together as at a launch of the app. */

import { createStore } from 'zustand/vanilla';
import type {
  KeyValueStorage,
  SecretStorage,
} from '../../src/platform/storage';
import { createCloud } from '../../src/services/cloud';
import { createDisk } from '../../src/stores/disk';
import { createEntitlement } from '../../src/stores/entitlement';
import { createLibrary } from '../../src/stores/library';

interface Hardware {
  storage: KeyValueStorage;
  now?: () => number;
}

export const launchLibrary = async ({ storage, now }: Hardware) => {
  const disk = createDisk(storage);
  const entitlement = createEntitlement(disk);
  const library = createLibrary({ disk, entitlement, now });
  await Promise.all([entitlement.load(), library.load()]);
  const { marks, searches } = library;
  return { disk, entitlement, library, marks, searches };
};

export const launchClient = async (
  baseUrl: string,
  { secrets, ...hardware }: Hardware & { secrets: SecretStorage },
) => {
  const parts = await launchLibrary(hardware);
  const connectivity = createStore(() => ({ online: true }));
  const cloud = createCloud({ ...parts, baseUrl, secrets, connectivity });
  await cloud.load();
  return { ...parts, cloud, connectivity };
};

export type Client = Awaited<ReturnType<typeof launchClient>>;
