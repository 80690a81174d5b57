/** Versioned rows over key-value storage. Writes land in order, a slice at a time, and a failed one is kept for another try. */

import { chunk, mapValues, partition } from 'es-toolkit';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/storage';

const FORMAT_VERSION = 1;

/** Few enough that encoding or decoding them does not hold up a frame for long. */
const ROWS_PER_SLICE = 250;

export interface DiskHealth {
  writeFailed: boolean;
  /** Rows that could not be read. They stay in storage untouched. */
  unreadable: number;
}

export interface Disk {
  health: StoreApi<DiskHealth>;
  read<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined>;
  /** The rows under a prefix, by the rest of their key. */
  readAll<T>(prefix: string, schema: z.ZodType<T>): Promise<Map<string, T>>;
  write(key: string, value: unknown): void;
  erase(key: string): void;
  /** Resolves once everything written so far is stored, and rejects if it could not be. */
  flush(): Promise<void>;
}

const ERASED = Symbol('erased');

export const encodeRow = (value: unknown): string =>
  JSON.stringify({ format: FORMAT_VERSION, value });

export const decodeRow = <T>(
  row: string,
  schema: z.ZodType<T>,
): T | undefined => {
  try {
    const { format, value } = JSON.parse(row) as Record<string, unknown>;
    return format === FORMAT_VERSION ? schema.parse(value) : undefined;
  } catch {
    return undefined;
  }
};

export const createDisk = (storage: KeyValueStorage): Disk => {
  const health = createStore<DiskHealth>(() => ({
    writeFailed: false,
    unreadable: 0,
  }));
  const unsaved = new Map<string, unknown>();
  const unreadable = new Set<string>();
  let lastSave: Promise<unknown> = Promise.resolve();
  let nextSave: Promise<void> | null = null;

  const noteSaved = (slice: [string, unknown][]): void =>
    slice
      .filter(([key, value]) => unsaved.get(key) === value)
      .forEach(([key]) => unsaved.delete(key));

  const save = async (): Promise<void> => {
    nextSave = null;
    const [erased, written] = partition(
      [...unsaved],
      ([, value]) => value === ERASED,
    );
    try {
      // Writing first means that a row moved to another key is never missing from both.
      for (const slice of chunk(written, ROWS_PER_SLICE)) {
        await storage.setMany(mapValues(Object.fromEntries(slice), encodeRow));
        noteSaved(slice);
      }
      for (const slice of chunk(erased, ROWS_PER_SLICE)) {
        await storage.removeMany(slice.map(([key]) => key));
        noteSaved(slice);
      }
    } catch (error) {
      health.setState({ writeFailed: true });
      throw error;
    }
    if (health.getState().writeFailed) {
      health.setState({ writeFailed: false });
    }
  };

  const flush = (): Promise<void> => {
    if (!nextSave) {
      nextSave = lastSave.then(save);
      lastSave = nextSave.catch(() => undefined);
    }
    return nextSave;
  };

  const write = (key: string, value: unknown): void => {
    unsaved.set(key, value);
    flush();
  };

  const skip = (key: string): void =>
    health.setState({ unreadable: unreadable.add(key).size });

  /** One bad row fails its whole batch, so a failed batch is read again row by row. */
  const fetchRows = async (
    keys: string[],
  ): Promise<Record<string, string | null>> => {
    try {
      return await storage.getMany(keys);
    } catch {
      if (keys.length === 1) {
        keys.forEach(skip);
        return {};
      }
      const rows = await Promise.all(keys.map(key => fetchRows([key])));
      return Object.fromEntries(rows.flatMap(row => Object.entries(row)));
    }
  };

  const readKeys = async <T>(
    keys: string[],
    schema: z.ZodType<T>,
    prefixLength: number,
  ): Promise<Map<string, T>> => {
    const found = new Map<string, T>();
    for (const batch of chunk(keys, ROWS_PER_SLICE)) {
      const newer = new Map(unsaved);
      const rows = await fetchRows(batch);
      for (const key of batch) {
        const row = newer.has(key) ? encodeRow(newer.get(key)) : rows[key];
        if (typeof row !== 'string' || newer.get(key) === ERASED) {
          continue;
        }
        const value = decodeRow(row, schema);
        if (value === undefined) {
          skip(key);
        } else {
          found.set(key.slice(prefixLength), value);
        }
      }
    }
    return found;
  };

  return {
    health,
    flush,
    write,
    erase: key => write(key, ERASED),
    read: async (key, schema) => (await readKeys([key], schema, 0)).get(key),
    readAll: async (prefix, schema) => {
      const keys = new Set([
        ...unsaved.keys(),
        ...(await storage.getAllKeys()),
      ]);
      const wanted = [...keys].filter(key => key.startsWith(prefix));
      return readKeys(wanted, schema, prefix.length);
    },
  };
};
