/** The last word from the app store on the unlock, kept so that it holds offline. */

import { z } from 'zod';
import type { Disk } from './disk';
import { createStoredValue, type StoredValue } from './storedValue';

const entitlementSchema = z.object({
  unlocked: z.boolean().default(false),
  source: z.enum(['purchase', 'restore']).nullable().default(null),
  verifiedAt: z.string().nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementStore = StoredValue<Entitlement>;

export const createEntitlement = (disk: Disk): EntitlementStore =>
  createStoredValue(disk, 'entitlement', entitlementSchema);
