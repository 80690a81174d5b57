/** A refresh that can be pulled or pressed, and is off while offline. */

import { useMutation } from '@tanstack/react-query';
import { useOnline } from './useOnline';
import { useServices } from './useServices';

export interface Refresh {
  refreshing: boolean;
  /** Undefined while offline. */
  onRefresh: (() => void) | undefined;
}

/** Every refresh also starts a sync, and does not wait for it. */
export const useRefresh = (work: () => Promise<unknown> | void): Refresh => {
  const { cloud } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      cloud.sync.now();
      await work();
    },
  });
  return { refreshing: isPending, onRefresh: useOnline() ? mutate : undefined };
};
