/** The site accounts on this device. Their sessions are kept apart, in encrypted storage. */

import { z } from 'zod';
import type { Disk } from '../disk';
import { createStoredValue, type StoredValue } from '../storedValue';

const siteAccountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  isDefault: z.boolean(),
});
export type SiteAccount = z.infer<typeof siteAccountSchema>;

const rollSchema = z.object({
  /** The default comes first. */
  accounts: z.array(siteAccountSchema).default([]),
});
export type AccountRoll = StoredValue<z.infer<typeof rollSchema>>;

export const createAccountRoll = (disk: Disk): AccountRoll =>
  createStoredValue(disk, 'siteAccounts', rollSchema);
