/** Records kept one to a row, so a change writes only itself. */

import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Disk } from './disk';

export interface Collection<T> {
  store: StoreApi<{ records: ReadonlyMap<string, T> }>;
  load(): Promise<void>;
  get(id: string): T | undefined;
  all(): T[];
  put(id: string, record: T): void;
  remove(...ids: string[]): void;
  removeUnless(isWanted: (id: string, record: T) => boolean): void;
}

export const createCollection = <T>(
  disk: Disk,
  name: string,
  schema: z.ZodType<T>,
): Collection<T> => {
  const prefix = `${name}/`;
  const store: Collection<T>['store'] = createStore(() => ({
    records: new Map<string, T>() as ReadonlyMap<string, T>,
  }));

  const removeAll = (ids: string[]): void => {
    if (ids.length === 0) {
      return;
    }
    const records = new Map(store.getState().records);
    for (const id of ids) {
      disk.erase(prefix + id);
      records.delete(id);
    }
    store.setState({ records });
  };

  return {
    store,
    load: async () => {
      const stored = await disk.readAll(prefix, schema);
      // What was put while loading is newer than what was stored.
      store.getState().records.forEach((record, id) => stored.set(id, record));
      store.setState({ records: stored });
    },
    get: id => store.getState().records.get(id),
    all: () => [...store.getState().records.values()],
    put: (id, record) => {
      disk.write(prefix + id, record);
      store.setState(({ records }) => ({
        records: new Map(records).set(id, record),
      }));
    },
    remove: (...ids) => removeAll(ids),
    removeUnless: isWanted =>
      removeAll(
        [...store.getState().records]
          .filter(([id, record]) => !isWanted(id, record))
          .map(([id]) => id),
      ),
  };
};
