/** The site accounts on this device, the default first. */

import { useStore } from 'zustand';
import type { SiteAccount } from '../../stores/selling/accounts';
import { useServices } from '../useServices';

export type { SiteAccount };

export const useSiteAccounts = (): SiteAccount[] =>
  useStore(useServices().selling.accounts.store, roll => roll.accounts);
