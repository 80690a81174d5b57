/** A refresh that can be pulled or pressed, and is off while offline. */

import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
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
  // `isPending` comes a timer later, by when a pulled control has already been put back.
  const [refreshing, setRefreshing] = useState(false);
  const { mutate } = useMutation({
    mutationFn: async () => {
      cloud.sync.now();
      await work();
    },
    onSettled: () => setRefreshing(false),
  });
  const start = useCallback(() => {
    setRefreshing(true);
    mutate();
  }, [mutate]);
  return { refreshing, onRefresh: useOnline() ? start : undefined };
};
