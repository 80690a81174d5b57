/** A phone with a wrong clock, whose app can be killed between any two writes. */

import { memorySecrets, memoryStorage } from '../../support/memoryStorage';
import { launchClient, type Client } from '../client';

const never = () => new Promise<never>(() => undefined);

export const createDevice = async (
  name: string,
  trueTime: () => number,
  skewMs: number,
) => {
  const storage = memoryStorage();
  const secrets = memorySecrets();
  let process = { writesLeft: Infinity };

  const device = {
    name,
    skewMs,
    url: `https://${name}.invalid`,
    app: undefined as Client,
    email: () => device.app.cloud.status.getState().email,
    /** The app will hang for good at the write after these. */
    killAfterWrites: (count: number) => {
      process.writesLeft = count;
    },
    restart: async () => {
      process.writesLeft = 0;
      const own = (process = { writesLeft: Infinity });
      const mortal =
        write =>
        (...args) =>
          own.writesLeft-- > 0 ? write(...args) : never();

      device.app = await launchClient(device.url, {
        now: () => trueTime() + device.skewMs,
        storage: {
          ...storage,
          setMany: mortal(storage.setMany),
          removeMany: mortal(storage.removeMany),
        },
        secrets: {
          ...secrets,
          set: mortal(secrets.set),
          remove: mortal(secrets.remove),
        },
      });
    },
  };
  await device.restart();
  return device;
};

export type Device = Awaited<ReturnType<typeof createDevice>>;
