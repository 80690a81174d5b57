/** What alerts keep on this device. None of it syncs. */

import { z } from 'zod';
import {
  type SearchTally,
  searchTallySchema,
} from '../../rules/alerts/searchTally';
import { type QuietHours, quietHoursSchema } from '../../rules/alerts/timing';
import { type Collection, createCollection } from '../collection';
import type { Disk } from '../disk';
import { createStoredValue, type StoredValue } from '../storedValue';

const paceSchema = z.object({
  favoritesCheckedAt: z.string().nullable().default(null),
  /** When the site last answered 429, and how long it asked to be left alone. */
  toldToWaitAt: z.string().nullable().default(null),
  waitMs: z.number().default(0),
});

export interface AlertStores {
  /** By the search's id. */
  tallies: Collection<SearchTally>;
  quietHours: StoredValue<QuietHours>;
  pace: StoredValue<z.infer<typeof paceSchema>>;
}

export const createAlertStores = (disk: Disk): AlertStores => ({
  tallies: createCollection(disk, 'alerts/tallies', searchTallySchema),
  quietHours: createStoredValue(disk, 'alerts/quiet-hours', quietHoursSchema),
  pace: createStoredValue(disk, 'alerts/pace', paceSchema),
});
