/** The reader's choices on this device. */

import { z } from 'zod';
import type { Disk } from './disk';
import { createStoredValue, type StoredValue } from './storedValue';

const settingsSchema = z.object({
  /** Null follows the current region's country. */
  units: z.enum(['km', 'mi']).nullable().default(null),
  smartDisplay: z.boolean().default(true),
  hideCrossed: z.boolean().default(false),
  /** A wish: the tier's shortest interval still applies. */
  alertIntervalHours: z.int().positive().default(1),
  currentRegionId: z.string().nullable().default(null),
  /** Searched together with the current region. */
  extraRegionIds: z.array(z.string()).default([]),
  savedRegionIds: z.array(z.string()).default([]),
  recentRegionIds: z.array(z.string()).default([]),
  locationAllowed: z.boolean().default(false),
  crashReports: z.boolean().default(true),
  termsAcceptedAt: z.string().nullable().default(null),
  pencilHintSeen: z.boolean().default(false),
  unreadableAcknowledged: z.int().default(0),
});
export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = StoredValue<Settings>;

export const createSettings = (disk: Disk): SettingsStore =>
  createStoredValue(disk, 'settings', settingsSchema);
