/** Refreshing the list of saved searches, which syncs it and checks each one. */

import { type Refresh, useRefresh } from '../useRefresh';
import { useServices } from '../useServices';

export const useCheckNow = (): Refresh => {
  const { alerts, prompts } = useServices();
  return useRefresh(async () => {
    if ((await alerts.checkNow()) === 'told-to-wait') {
      prompts.toast({
        message: 'The site is busy and has asked us to wait. Try again later.',
        tone: 'error',
      });
    }
  });
};
