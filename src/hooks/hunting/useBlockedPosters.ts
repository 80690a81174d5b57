/** The posters whose ads the reader has asked never to see. */

import { useStore } from 'zustand';
import type { BlockedPoster } from '../../services/hunting';
import { useServices } from '../useServices';

interface BlockedPosters {
  posters: ReadonlyMap<string, BlockedPoster>;
  block(posterKey: string, adTitle: string): void;
  unblock(posterKey: string): void;
}

export const useBlockedPosters = (): BlockedPosters => {
  const {
    hunting: { blocked },
    prompts,
  } = useServices();
  return {
    posters: useStore(blocked.store).records,
    unblock: posterKey => blocked.remove(posterKey),
    block: (posterKey, adTitle) => {
      blocked.put(posterKey, { adTitle, blockedAt: new Date().toISOString() });
      prompts.toast({
        message: 'This poster’s ads will be left out',
        action: { label: 'Undo', run: () => blocked.remove(posterKey) },
      });
    },
  };
};
