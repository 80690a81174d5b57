/** Judges each record of a push on its own, so that a bad one holds up no other. */

import { idSchema } from '../../../contract';
import {
  MAX_RECORD_DEPTH,
  MAX_RECORD_LENGTH,
  MAX_RECORD_VALUES,
  MAX_STAMP_LEAD_YEARS,
  type CollectionName,
  type PushEnvelope,
  type RefusedRecord,
  type SyncedRecord,
} from '../../../contract/cloud';
import { firstFault } from '../refusal';
import { COLLECTIONS } from './collections';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
/** The stamps that decide a merge. */
const STAMPS = [
  'updatedAt',
  'observedAt',
  'notedAt',
  'lastSeenPostedAt',
] as const;

/** An acceptable record, in the form in which it is stored. */
export interface Change {
  collection: CollectionName;
  index: number;
  id: string;
  record: SyncedRecord;
  json: string;
}

type Fault = Pick<RefusedRecord, 'code' | 'field' | 'message'>;

const TOO_LARGE: Fault = {
  code: 'too_large',
  field: null,
  message: `A record holds at most ${MAX_RECORD_LENGTH} characters and ${MAX_RECORD_VALUES} values, nested ${MAX_RECORD_DEPTH} deep`,
};

/** Stops counting once a limit is passed. */
const countValues = (value: unknown, depth: number = 1): number => {
  if (typeof value !== 'object' || value === null) {
    return 1;
  }
  let count = depth > MAX_RECORD_DEPTH ? Infinity : 1;
  for (const child of Array.isArray(value) ? value : Object.values(value)) {
    if (count > MAX_RECORD_VALUES) {
      break;
    }
    count += countValues(child, depth + 1);
  }
  return count;
};

const judge = (
  collection: CollectionName,
  sent: object,
  now: number,
): Pick<Change, 'record' | 'json'> | Fault => {
  if (countValues(sent) > MAX_RECORD_VALUES) {
    return TOO_LARGE;
  }
  const { read, merge } = COLLECTIONS[collection];
  const parsed = read(sent);
  if (!parsed.success) {
    return { code: 'invalid', ...firstFault(parsed.error) };
  }
  const record = merge(undefined, parsed.data);
  const stamps: Partial<Record<(typeof STAMPS)[number], string | null>> =
    record;
  const latest = now + MAX_STAMP_LEAD_YEARS * YEAR_MS;
  const field = STAMPS.find(name => Date.parse(stamps[name] ?? '') > latest);
  if (field) {
    const message = `That is more than ${MAX_STAMP_LEAD_YEARS} years ahead`;
    return { code: 'invalid', field, message };
  }
  const json = JSON.stringify(record);
  return json.length > MAX_RECORD_LENGTH ? TOO_LARGE : { record, json };
};

export const withRecord = (change: Change, record: SyncedRecord): Change => ({
  ...change,
  record,
  json: JSON.stringify(record),
});

export const screenPush = (
  envelope: PushEnvelope,
  now: number,
): { changes: Change[]; refused: RefusedRecord[] } => {
  const changes: Change[] = [];
  const refused: RefusedRecord[] = [];
  for (const collection of ['marks', 'searches'] as const) {
    const { idField, merge } = COLLECTIONS[collection];
    const byId = new Map<string, Change>();
    envelope[collection].forEach((item, index) => {
      const sent = (typeof item === 'object' && item ? item : {}) as Record<
        string,
        unknown
      >;
      const verdict = judge(collection, sent, now);
      if ('code' in verdict) {
        const id = idSchema.safeParse(sent[idField]).data ?? null;
        refused.push({ collection, index, id, ...verdict });
        return;
      }
      const id = String(sent[idField]);
      const twin = byId.get(id);
      byId.set(
        id,
        twin
          ? withRecord(twin, merge(twin.record, verdict.record))
          : { collection, index, id, ...verdict },
      );
    });
    changes.push(...byId.values());
  }
  return { changes, refused };
};

export const refusedForRoom = (change: Change): RefusedRecord => ({
  collection: change.collection,
  index: change.index,
  id: change.id,
  code: 'storage_full',
  field: null,
  message: 'Your cloud account is full. Remove some favorites to make room.',
});
