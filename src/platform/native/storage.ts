/** SQLite databases, through AsyncStorage. */

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';
import type { KeyValueStorage } from '../storage';

/** Before Android 12, SQLite takes 999 parameters in a statement. */
const KEYS_PER_STATEMENT = 900;

export const openStorage = (name: string): KeyValueStorage => {
  const database = createAsyncStorage(name);
  return {
    getAllKeys: () => database.getAllKeys(),
    getMany: async keys => {
      const rows: Record<string, string | null> = {};
      for (const batch of chunk(keys, KEYS_PER_STATEMENT)) {
        Object.assign(rows, await database.getMany(batch));
      }
      return rows;
    },
    setMany: entries => database.setMany(entries),
    removeMany: async keys => {
      for (const batch of chunk(keys, KEYS_PER_STATEMENT)) {
        await database.removeMany(batch);
      }
    },
  };
};
