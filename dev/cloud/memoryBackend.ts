/** Everything that the cloud's routes store, held in memory. */

import { remove, sumBy } from 'es-toolkit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Caller } from '../../server/src/auth/tokens';
import type { Backend } from '../../server/src/http/app';
import type { Photo } from '../../server/src/media/photoStore';
import { sessionEnded } from '../../server/src/refusal';
import { createMemoryAccounts } from './memoryAccounts';
import type { MemorySync } from './memorySync';

export const createMemoryBackend = (sync: MemorySync): Backend => {
  const photos: Photo[] = [];
  const accounts = createMemoryAccounts(accountId => {
    sync.forget(accountId);
    remove(photos, photo => photo.accountId === accountId);
  });

  const confirmed = async (caller: Caller): Promise<string> => {
    if (!(await accounts.findBySession(caller.sessionId))) {
      throw sessionEnded();
    }
    return caller.accountId;
  };

  return {
    accounts,
    sync: {
      pull: async (caller, since) =>
        JSON.stringify(sync.pull(await confirmed(caller), since)),
      push: async (caller, batch) => sync.push(await confirmed(caller), batch),
    },
    photos: {
      add: async (photo, quotaBytes) => {
        const own = photos.filter(held => held.accountId === photo.accountId);
        if (sumBy([...own, photo], ({ jpeg }) => jpeg.length) > quotaBytes) {
          return false;
        }
        photos.push(photo);
        return true;
      },
      read: async id => photos.find(photo => photo.id === id)?.jpeg ?? null,
      remove: async (id, accountId) =>
        remove(
          photos,
          photo => photo.id === id && photo.accountId === accountId,
        ).length > 0,
    },
    createCounter: options => new RateLimiterMemory(options),
    ping: async () => {},
  };
};
