/** One kind of record for the open account. A row holds a record with its queue flag, so neither is stored without the other. */

import { z } from 'zod';
import type { Disk } from '../disk';

interface Row<T> {
  record: T;
  /** The server has yet to acknowledge this version. */
  queued: boolean;
}

export interface RecordKind<T> {
  name: string;
  schema: z.ZodType<T>;
  idOf(record: T): string;
}

/** `whole` means that these records replace all earlier ones. */
type ChangeListener<T> = (records: T[], whole: boolean) => void;

export interface Ledger<T> {
  get(id: string): T | undefined;
  all(): T[];
  queued(): T[];
  /** Stores and queues a change. Throws on a record that could not be read back. */
  submit(...records: T[]): void;
  /** Stores a change that concerns this device alone. */
  annotate(record: T): void;
  onChange(listener: ChangeListener<T>): void;
  /** Reads an account's rows, and returns the step that switches to them at once. */
  prepare(accountId: string | null): Promise<() => void>;
}

export const shelfOf = (accountId: string | null): string =>
  accountId === null ? 'library/device' : `library/accounts/${accountId}`;

export const createLedger = <T>(
  disk: Disk,
  { name, schema, idOf }: RecordKind<T>,
): Ledger<T> => {
  const rowSchema = z.object({ record: schema, queued: z.boolean() });
  const prefixOf = (accountId: string | null): string =>
    `${shelfOf(accountId)}/${name}/`;
  const listeners: ChangeListener<T>[] = [];
  let prefix = prefixOf(null);
  let rows = new Map<string, Row<T>>();

  const all = (): T[] => Array.from(rows.values(), row => row.record);
  const announce: ChangeListener<T> = (records, whole) =>
    listeners.forEach(listener => listener(records, whole));
  const keep = (record: T, queued: boolean): void => {
    const row = { record, queued };
    rows.set(idOf(record), row);
    disk.write(prefix + idOf(record), row);
  };

  return {
    all,
    get: id => rows.get(id)?.record,
    queued: () => all().filter(record => rows.get(idOf(record))?.queued),
    submit: (...records) => {
      const valid = records.map(record => schema.parse(record));
      valid.forEach(record => keep(record, true));
      announce(valid, false);
    },
    annotate: record => {
      const valid = schema.parse(record);
      keep(valid, rows.get(idOf(valid))?.queued ?? false);
      announce([valid], false);
    },
    onChange: listener => listeners.push(listener),
    prepare: async accountId => {
      const stored = await disk.readAll(prefixOf(accountId), rowSchema);
      return () => {
        prefix = prefixOf(accountId);
        rows = stored;
        announce(all(), true);
      };
    },
  };
};
