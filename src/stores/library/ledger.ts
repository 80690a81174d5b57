/** One kind of record for the open account. A row holds a record with its queue flag, so neither is stored without the other. */

import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import type { Disk } from '../disk';
import type { RecordKind, Retime } from './recordKinds';

/** `whole` means that these records replace all earlier ones. */
type ChangeListener<T> = (records: T[], whole: boolean) => void;

export interface Ledger<T> {
  get(id: string): T | undefined;
  all(): T[];
  /** The versions that the server has yet to acknowledge. */
  queued(): T[];
  queueLength(): number;
  /** Stores and queues a change. Throws on a record that could not be read back. */
  submit(records: T[]): void;
  /** Stores a change that concerns this device alone. */
  annotate(record: T): void;
  /** Takes off the queue those of `sent` that have not changed since. */
  acknowledge(sent: T[]): void;
  /** Merges in the server's copies. */
  absorb(copies: T[]): void;
  onChange(listener: ChangeListener<T>): void;
  /** Reads an account's rows, and returns the step that switches to them in one tick. */
  prepare(accountId: string | null): Promise<(retime: Retime) => void>;
  /** Deletes the open account's rows from the device. */
  erase(): void;
}

/** Null is the device's own shelf, in use while nobody is signed in. */
export const shelfOf = (accountId: string | null): string =>
  accountId === null ? 'library/device' : `library/accounts/${accountId}`;

export const createLedger = <T extends { deleted: boolean }>(
  disk: Disk,
  kind: RecordKind<T>,
  onSubmit: () => void,
): Ledger<T> => {
  const { schema, idOf } = kind;
  const rowSchema = z.object({ record: schema, queued: z.boolean() });
  const listeners: ChangeListener<T>[] = [];
  const records = new Map<string, T>();
  const queue = new Map<string, T>();
  let owner: string | null = null;

  const prefixOf = (accountId: string | null): string =>
    `${shelfOf(accountId)}/${kind.name}/`;

  const announce = (changed: T[], whole: boolean = false): void => {
    if (whole || changed.length > 0) {
      listeners.forEach(listener => listener(changed, whole));
    }
  };

  const remember = (record: T, queued: boolean): void => {
    records.set(idOf(record), record);
    if (queued) {
      queue.set(idOf(record), record);
    } else {
      queue.delete(idOf(record));
    }
  };

  const keep = (record: T, queued: boolean): void => {
    remember(record, queued);
    disk.write(prefixOf(owner) + idOf(record), { record, queued });
  };

  /** Returns the record if it changed. */
  const absorbOne = (copy: T): T[] => {
    const own = records.get(idOf(copy));
    const merged = own ? kind.merge(copy, own) : copy;
    const record = kind.localize(merged, own);
    const queued = merged !== copy;
    if (!own || !isEqual(record, own)) {
      keep(record, queued);
      return [record];
    }
    if (queued !== queue.has(idOf(own))) {
      keep(own, queued);
    }
    return [];
  };

  const prepare: Ledger<T>['prepare'] = async accountId => {
    // Joined rows are erased after their copies are written, so a launch may find some left.
    const mayFindStrays = accountId !== null && records.size === 0;
    const [rows, strays] = await Promise.all([
      disk.readAll(prefixOf(accountId), rowSchema),
      mayFindStrays ? disk.readAll(prefixOf(null), rowSchema) : null,
    ]);
    return retime => {
      const isSignIn = owner === null && accountId !== null;
      const joining = isSignIn ? [...records.values()] : [];
      owner = accountId;
      records.clear();
      queue.clear();
      rows.forEach(({ record, queued }) => remember(record, queued));

      // A deletion made while signed out was never about the account's own record.
      for (const record of joining.filter(({ deleted }) => !deleted)) {
        const own = records.get(idOf(record));
        keep(kind.merge(own, kind.retimed(record, retime)), true);
      }
      for (const id of [...joining.map(idOf), ...(strays?.keys() ?? [])]) {
        disk.erase(prefixOf(null) + id);
      }
      announce([...records.values()], true);
    };
  };

  return {
    prepare,
    get: id => records.get(id),
    all: () => [...records.values()],
    queued: () => [...queue.values()],
    queueLength: () => queue.size,
    submit: changes => {
      const valid = changes.map(record => schema.parse(record));
      valid.forEach(record => keep(record, true));
      announce(valid);
      onSubmit();
    },
    annotate: record => {
      const valid = schema.parse(record);
      keep(valid, queue.has(idOf(valid)));
      announce([valid]);
    },
    acknowledge: sent =>
      sent
        .filter(record => queue.get(idOf(record)) === record)
        .forEach(record => keep(record, false)),
    absorb: copies => announce(copies.flatMap(absorbOne)),
    onChange: listener => listeners.push(listener),
    erase: () => records.forEach((_, id) => disk.erase(prefixOf(owner) + id)),
  };
};
