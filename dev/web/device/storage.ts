/** Key-value storage in IndexedDB. */

import { zipObject } from 'es-toolkit';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/platform';

export const openBrowserStorage = (name: string): KeyValueStorage => {
  const rows = createStore(name, 'rows');
  return {
    getAllKeys: () => keys<string>(rows),
    getMany: async wanted => {
      const found = await getMany<string | undefined>(wanted, rows);
      return zipObject(
        wanted,
        found.map(row => row ?? null),
      );
    },
    setMany: entries => setMany(Object.entries(entries), rows),
    removeMany: unwanted => delMany(unwanted, rows),
  };
};
