/** The cloud account and how its sync stands. */

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CloudAccount, CloudStatus } from '../../services/cloud';
import { useServices } from '../useServices';

export const useCloudAccount = (): CloudAccount => useServices().cloud.account;

/** Unlike the whole status, this does not change with each mark. */
export const useCloudIdentity = (): Pick<
  CloudStatus,
  'email' | 'needsSignIn'
> =>
  useStore(
    useServices().cloud.status,
    useShallow(({ email, needsSignIn }) => ({ email, needsSignIn })),
  );

export const useSyncStatus = (): CloudStatus & { syncNow(): void } => {
  const { status, sync } = useServices().cloud;
  return { ...useStore(status), syncNow: sync.now };
};
