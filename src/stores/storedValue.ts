/** One small object kept in one row. */

import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Disk } from './disk';

export interface StoredValue<T> {
  store: StoreApi<T>;
  load(): Promise<void>;
  get(): T;
  update(change: Partial<T>): void;
}

/** Every field of the schema has a default, so a field added later needs no migration. */
export const createStoredValue = <T extends object>(
  disk: Disk,
  key: string,
  schema: z.ZodType<T>,
): StoredValue<T> => {
  const store = createStore<T>(() => schema.parse({}));
  return {
    store,
    get: store.getState,
    load: async () => store.setState((await disk.read(key, schema)) ?? {}),
    update: change => {
      store.setState(change);
      disk.write(key, store.getState());
    },
  };
};
