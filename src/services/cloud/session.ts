/** One pair of tokens in encrypted storage, refreshed once when the server turns it down. */

import { noop } from 'es-toolkit';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { cloudTokensSchema } from '../../../contract/cloud';
import type { SecretStorage } from '../../platform/storage';
import { decodeRow, encodeRow } from '../../stores/disk';
import { RequestFailure } from '../http';
import type { CloudApi } from './api';
import { hasStatus } from './refusal';

const keptTokensSchema = cloudTokensSchema.pick({
  accountId: true,
  accessToken: true,
  refreshToken: true,
});
type Tokens = z.infer<typeof keptTokensSchema>;

/** Makes a request with an access token. Rejects with a 401 once the session is over. */
export type Authorized = <T>(
  request: (accessToken: string) => Promise<T>,
) => Promise<T>;

export interface Session {
  /** Undefined until storage has been read, which a locked phone may not allow. */
  store: StoreApi<{ tokens: Tokens | null | undefined }>;
  read(): Promise<Tokens | null>;
  begin(tokens: Tokens): Promise<void>;
  /** Forgets the tokens, and revokes them without waiting for the server. */
  end(): Promise<void>;
  /** Never uses another account's tokens, whoever signs in meanwhile. */
  as(accountId: string | undefined): Authorized;
}

const sessionOver = (): RequestFailure =>
  new RequestFailure(
    'refused',
    { status: 401, body: null, retryAfterMs: null },
    'Sign in again to continue.',
  );

export const createSession = (
  api: CloudApi,
  secrets: SecretStorage,
  key: string,
): Session => {
  const store: Session['store'] = createStore<{
    tokens: Tokens | null | undefined;
  }>(() => ({ tokens: undefined }));
  const renewals = new WeakMap<Tokens, Promise<Tokens>>();

  const read = async (): Promise<Tokens | null> => {
    if (store.getState().tokens === undefined) {
      const row = await secrets.get(key);
      const kept = (row && decodeRow(row, keptTokensSchema)) || null;
      store.setState(({ tokens = kept }) => ({ tokens }));
    }
    return store.getState().tokens ?? null;
  };

  /** If storage fails, the session lasts until the app closes and then asks for a sign-in. */
  const keep = async (fresh: Tokens | null): Promise<void> => {
    store.setState({ tokens: fresh });
    await (fresh
      ? secrets.set(key, encodeRow(fresh))
      : secrets.remove(key)
    ).catch(noop);
  };

  const replace = async (used: Tokens, fresh: Tokens | null): Promise<void> => {
    if (store.getState().tokens === used) {
      await keep(fresh);
    }
  };

  const lastChance = async <T>(used: Tokens, reply: Promise<T>): Promise<T> => {
    try {
      return await reply;
    } catch (error) {
      if (hasStatus(error, 401)) {
        await replace(used, null);
      }
      throw error;
    }
  };

  const refresh = async (expired: Tokens): Promise<Tokens> => {
    try {
      const fresh = keptTokensSchema.parse(
        await lastChance(expired, api.refresh(expired.refreshToken)),
      );
      await replace(expired, fresh);
      return fresh;
    } catch (error) {
      renewals.delete(expired);
      throw error;
    }
  };

  /** Every request that was turned down with the same tokens shares one refresh. */
  const renew = (expired: Tokens): Promise<Tokens> => {
    const renewal = renewals.get(expired) ?? refresh(expired);
    renewals.set(expired, renewal);
    return renewal;
  };

  return {
    store,
    read,
    begin: tokens => keep(keptTokensSchema.parse(tokens)),
    end: async () => {
      const { tokens } = store.getState();
      if (tokens) {
        api.revoke(tokens.refreshToken).catch(noop);
      }
      await keep(null);
    },
    as: accountId => async request => {
      const tokens = await read();
      if (!tokens || tokens.accountId !== accountId) {
        throw sessionOver();
      }
      try {
        return await request(tokens.accessToken);
      } catch (error) {
        if (!hasStatus(error, 401)) {
          throw error;
        }
      }
      const fresh = await renew(tokens);
      return lastChance(fresh, request(fresh.accessToken));
    },
  };
};
