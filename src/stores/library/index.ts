/** The reader's marks and saved searches. */

import type { Disk } from '../disk';
import type { EntitlementStore } from '../entitlement';
import { createClock } from './clock';
import { createMarks, type Marks } from './marks';
import { createReplica, type Replica } from './replica';
import { createSearches, type Searches } from './searches';

export type { LiveMark, MarksState } from './markIndex';
export type { Marks } from './marks';
export type { Replica } from './replica';
export type { NewSearch, SearchesState } from './searches';

export interface Library {
  /** Must finish before anything is changed. */
  load(): Promise<void>;
  marks: Marks;
  searches: Searches;
  /** For the cloud client alone. */
  replica: Replica;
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
  const { replica, marks, searches, load } = createReplica(disk, clock, now);

  return {
    load: async () => {
      await Promise.all([clock.load(), load()]);
    },
    marks: createMarks(marks, entitlement, clock),
    searches: createSearches(searches, entitlement, clock),
    replica,
  };
};
