/** The iOS keychain outlives an uninstall, so a new installation empties it before its first use. */

import type { SecretStorage } from '../storage';
import type { Marker } from './markers';

interface Keychain {
  getItem(key: string): Promise<string | null | undefined>;
  setItem(key: string, value: string): Promise<unknown>;
  removeItem(key: string): Promise<unknown>;
  clear(): Promise<unknown>;
}

export const forThisInstallation = (
  keychain: Keychain,
  claimed: Marker,
): SecretStorage => {
  let claiming: Promise<void> | null = null;

  const claim = async (): Promise<void> => {
    if (!(await claimed.isSet())) {
      await keychain.clear();
      await claimed.set();
    }
  };
  const ready = (): Promise<void> =>
    (claiming ??= claim().catch((error: unknown) => {
      claiming = null;
      throw error;
    }));

  return {
    get: async key => {
      await ready();
      return (await keychain.getItem(key)) ?? null;
    },
    set: async (key, value) => {
      await ready();
      await keychain.setItem(key, value);
    },
    remove: async key => {
      await ready();
      await keychain.removeItem(key);
    },
  };
};
