/** The reader's marks and saved searches. */

import { markSchema, savedSearchSchema } from '../../../contract';
import type { Disk } from '../disk';
import type { EntitlementStore } from '../entitlement';
import { createClock } from './clock';
import { createLedger } from './ledger';
import { createMarks, type Marks } from './marks';
import { createSearches, type Searches } from './searches';

export type { LiveMark, MarksState } from './markIndex';
export type { Marks } from './marks';
export type {
  NewSearch,
  SearchCheck,
  Searches,
  SearchesState,
} from './searches';

export interface Library {
  /** Must finish before anything is changed. */
  load(): Promise<void>;
  marks: Marks;
  searches: Searches;
}

interface LibraryNeeds {
  disk: Disk;
  entitlement: EntitlementStore;
  /** The device's clock, in milliseconds. */
  now?: () => number;
}

export const createLibrary = ({
  disk,
  entitlement,
  now = Date.now,
}: LibraryNeeds): Library => {
  const clock = createClock(disk, now);
  const marks = createLedger(disk, {
    name: 'marks',
    schema: markSchema,
    idOf: mark => mark.listingId,
  });
  const searches = createLedger(disk, {
    name: 'searches',
    schema: savedSearchSchema,
    idOf: search => search.id,
  });

  return {
    load: async () => {
      const [showMarks, showSearches] = await Promise.all([
        marks.prepare(null),
        searches.prepare(null),
        clock.load(),
      ]);
      showMarks();
      showSearches();
    },
    marks: createMarks(marks, entitlement, clock),
    searches: createSearches(searches, entitlement, clock),
  };
};
