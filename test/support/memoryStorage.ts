/** Device storage held in memory. Hand the same one to new services to play a restart. */

export const memoryStorage = (rows = new Map<string, string>()) => {
  const storage = {
    rows,
    full: false,
    getAllKeys: async () => [...rows.keys()],
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    setMany: async (entries: Record<string, string>) => {
      if (storage.full) {
        throw new Error('database or disk is full');
      }
      Object.entries(entries).forEach(([key, row]) => rows.set(key, row));
    },
    removeMany: async (keys: string[]) => keys.forEach(key => rows.delete(key)),
  };
  return storage;
};

export const memorySecrets = (secrets = new Map<string, string>()) => ({
  secrets,
  get: async (key: string) => secrets.get(key) ?? null,
  set: async (key: string, value: string) => {
    secrets.set(key, value);
  },
  remove: async (key: string) => {
    secrets.delete(key);
  },
});
