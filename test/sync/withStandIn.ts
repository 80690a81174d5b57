/** A fresh stand-in cloud for each test of a file, and devices that talk to it over HTTP. */

import { retry } from 'es-toolkit';
import type { CloudOverrides } from '../../dev/cloud/serve';
import { startStandInCloud, type StandInCloud } from '../../dev/cloud/standIn';
import { memorySecrets, memoryStorage } from '../support/memoryStorage';
import { launchClient } from './client';
import { sampleAd } from './samples';

export const READER = { email: 'reader@example.com', password: 'blue pencil' };
export const OTHER = { email: 'other@example.com', password: 'green pencil' };

export const eventually = (check: () => void) =>
  retry(async () => check(), { retries: 1000, delay: 20 });

export const withStandIn = (overrides?: CloudOverrides) => {
  const stops: (() => void)[] = [];
  const world = {
    server: undefined as StandInCloud,
    /** Hand it an earlier device to play a restart. */
    device: async ({
      storage = memoryStorage(),
      secrets = memorySecrets(),
      now = Date.now,
    } = {}) => {
      const hardware = { storage, secrets, now };
      const client = await launchClient(world.server.url, hardware);
      const { cloud, marks } = client;
      return {
        ...client,
        ...hardware,
        account: cloud.account,
        sync: cloud.sync.now,
        status: cloud.status.getState,
        start: () => stops.push(cloud.start()),
        circle: (id: string) => marks.set(sampleAd(id), 'favorite'),
        marked: () => [...marks.store.getState().byId.keys()].sort(),
      };
    },
    signedIn: async (action: 'register' | 'signIn', hardware?) => {
      const device = await world.device(hardware);
      await device.account[action](READER);
      await device.sync();
      world.server.requests.length = 0;
      return device;
    },
  };

  beforeEach(async () => {
    world.server = await startStandInCloud(overrides);
  });
  afterEach(() => {
    stops.splice(0).forEach(stop => stop());
    return world.server.close();
  });
  return world;
};
