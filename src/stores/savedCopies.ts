/** A bounded shelf of pages kept for reading offline. The oldest go first, and losing one is no fault. */

import { sumBy } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { KeyValueStorage } from '../platform/storage';
import { decodeRow, encodeRow } from './disk';

/** Android cannot read back a row of 2 MB, and a character may take three bytes. */
const MAX_ROW_LENGTH = 600_000;
const MAX_COPIES = 400;

const indexSchema = z.array(z.tuple([z.string(), z.number()]));

export interface SavedCopies {
  recall<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined>;
  keep(key: string, value: unknown): Promise<void>;
  forget(key: string): Promise<void>;
  clear(): Promise<void>;
}

export const createSavedCopies = (
  storage: KeyValueStorage,
  shelf: string,
  maxLength: number,
): SavedCopies => {
  const inTurn = pLimit(1);
  const quietly = <T>(work: () => Promise<T>): Promise<T | undefined> =>
    inTurn(work).catch(() => undefined);

  const read = async <T>(
    key: string,
    schema: z.ZodType<T>,
  ): Promise<T | undefined> =>
    decodeRow((await storage.getMany([key]))[key] ?? '', schema);

  let lengths: Map<string, number> | undefined;
  const index = async (): Promise<Map<string, number>> =>
    (lengths ??= new Map(await read(shelf, indexSchema)));

  return {
    recall: (key, schema) => quietly(() => read(`${shelf}/${key}`, schema)),

    keep: (key, value) =>
      quietly(async () => {
        const rowKey = `${shelf}/${key}`;
        const row = encodeRow(value);
        if (row.length > MAX_ROW_LENGTH) {
          return;
        }
        const kept = await index();
        kept.delete(rowKey);
        kept.set(rowKey, row.length);

        let total = sumBy([...kept.values()], length => length);
        for (const [oldest, length] of kept) {
          if (total <= maxLength && kept.size <= MAX_COPIES) {
            break;
          }
          await storage.removeMany([oldest]);
          kept.delete(oldest);
          total -= length;
        }
        await storage.setMany({ [rowKey]: row, [shelf]: encodeRow([...kept]) });
      }),

    // Its entry in the index ages out.
    forget: key => quietly(() => storage.removeMany([`${shelf}/${key}`])),

    clear: () =>
      quietly(async () => {
        const kept = await index();
        await storage.removeMany([shelf, ...kept.keys()]);
        kept.clear();
      }),
  };
};
