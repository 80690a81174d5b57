/** Marks and saved searches behind one shape, so that sync treats both alike. */

import { z } from 'zod';
import { markSchema, savedSearchSchema } from '../../../contract';
import type { CollectionName, SyncedRecord } from '../../../contract/cloud';
import {
  markSighting,
  mergeMark,
  mergeSearch,
  noteTime,
  searchSighting,
} from '../../../contract/merge';

interface Collection {
  idField: string;
  read(sent: object): z.ZodSafeParseResult<SyncedRecord>;
  merge(server: SyncedRecord | undefined, device: SyncedRecord): SyncedRecord;
  sighting(record: SyncedRecord): number | null;
  noteTime(record: SyncedRecord): number | null;
}

const compiledMark = z.compile(markSchema);
const compiledSearch = z.compile(savedSearchSchema);

export const COLLECTIONS: Record<CollectionName, Collection> = {
  marks: {
    idField: 'listingId',
    // A tombstone's snapshot is not kept, so a missing or faulty one is no reason to refuse it.
    read: sent =>
      compiledMark.safeParse(
        'deleted' in sent && sent.deleted ? { ...sent, snapshot: null } : sent,
      ),
    merge: mergeMark,
    sighting: markSighting,
    noteTime,
  },
  searches: {
    idField: 'id',
    read: sent => compiledSearch.safeParse(sent),
    merge: mergeSearch,
    sighting: searchSighting,
    noteTime: () => null,
  },
};
