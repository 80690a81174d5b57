/** Signing in to the site, and making requests as one account and no other. */

import { noop, sortBy } from 'es-toolkit';
import { v5 as uuidFromName } from 'uuid';
import { SITE_REFUSAL_STATUS, type SiteLogin } from '../../../contract/site';
import {
  type AccountRoll,
  createAccountRoll,
  type SiteAccount,
} from '../../stores/selling/accounts';
import type { LoginPrompts } from '../../stores/selling/loginPrompts';
import type { Core } from '../core';
import { RequestFailure } from '../http';
import { isSessionExpired } from '../site';
import { halt } from './halt';

export type AsAccount = <T>(
  accountId: string,
  request: (session: string) => Promise<T>,
) => Promise<T>;

export interface SiteAccounts extends Pick<AccountRoll, 'store' | 'load'> {
  find(id: string | null): SiteAccount | undefined;
  signIn(login: SiteLogin): Promise<SiteAccount>;
  makeDefault(id: string): void;
  /** Rejects, and keeps the account, if its session could not be wiped. */
  remove(id: string): Promise<void>;
  /** Rejects when the session has ended. */
  quietly: AsAccount;
  /** Asks for that account's login when the session has ended, then carries on. */
  asking: AsAccount;
}

const secretKeyOf = (accountId: string): string => `site/${accountId}`;

/** The same on every sign-in, so an account that was removed finds its drafts again. */
const accountIdOf = (email: string): string =>
  uuidFromName(`mailto:${email}`, uuidFromName.URL);

/** A phone restored from a backup has the accounts without their sessions. */
const sessionMissing = (): RequestFailure =>
  new RequestFailure('refused', {
    status: SITE_REFUSAL_STATUS.session_expired,
    body: { error: { code: 'session_expired', message: '' } },
    retryAfterMs: null,
  });

export const createSiteAccounts = (
  { device: { secrets }, disk, site }: Core,
  logins: LoginPrompts,
): SiteAccounts => {
  const roll = createAccountRoll(disk);

  const find: SiteAccounts['find'] = id =>
    roll.get().accounts.find(account => account.id === id);

  /** Whichever comes first is the default. */
  const enrol = (accounts: SiteAccount[]): void =>
    roll.update({
      accounts: accounts.map((account, place) => ({
        ...account,
        isDefault: place === 0,
      })),
    });

  const quietly: AsAccount = async (accountId, request) => {
    const session = await secrets.get(secretKeyOf(accountId)).catch(noop);
    if (!session) {
      throw sessionMissing();
    }
    return request(session);
  };

  return {
    store: roll.store,
    load: roll.load,
    find,
    quietly,

    asking: async (accountId, request) => {
      const account = find(accountId);
      if (!account) {
        throw halt(
          'This ad belongs to an account that was removed. Add that account again to go on.',
        );
      }
      try {
        return await quietly(accountId, request);
      } catch (error) {
        if (!isSessionExpired(error)) {
          throw error;
        }
      }
      if (!(await logins.ask(account))) {
        throw halt(`Sign in as ${account.email} to go on.`);
      }
      return quietly(accountId, request);
    },

    signIn: async login => {
      const { token, email, displayName } = await site.logIn(login);
      const id = accountIdOf(email);
      await secrets.set(secretKeyOf(id), token).catch(() => {
        site.logOut(token).catch(noop);
        throw halt(
          'This device could not store the session securely, so you were not signed in.',
        );
      });
      const { accounts } = roll.get();
      const isDefault = (accounts[0]?.id ?? id) === id;
      const signedIn = { id, email, displayName, isDefault };
      enrol(
        find(id)
          ? accounts.map(account => (account.id === id ? signedIn : account))
          : [...accounts, signedIn],
      );
      return signedIn;
    },

    makeDefault: id =>
      enrol(sortBy(roll.get().accounts, [account => account.id !== id])),

    remove: async id => {
      const session = await secrets.get(secretKeyOf(id)).catch(noop);
      await secrets.remove(secretKeyOf(id));
      enrol(roll.get().accounts.filter(account => account.id !== id));
      if (session) {
        site.logOut(session).catch(noop);
      }
    },
  };
};
