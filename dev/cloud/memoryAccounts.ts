/** The stand-in's accounts and sessions. */

import { randomUUID } from 'node:crypto';
import { remove } from 'es-toolkit';
import type { Account, AccountStore } from '../../server/src/auth/accountStore';

interface Session {
  id: string;
  accountId: string;
  hashes: string[];
}

export const createMemoryAccounts = (
  onRemove: (accountId: string) => void,
): AccountStore => {
  const accounts = new Map<string, Account>();
  const sessions: Session[] = [];

  const withEmail = (email: string): Account | null =>
    [...accounts.values()].find(account => account.email === email) ?? null;
  const ownerOf = (session: Session | undefined): Account | null =>
    (session && accounts.get(session.accountId)) ?? null;

  return {
    create: async fields => {
      if (fields.email !== null && withEmail(fields.email)) {
        return null;
      }
      const account = { ...fields, id: randomUUID() };
      accounts.set(account.id, account);
      return account;
    },
    findByEmail: async email => withEmail(email),
    findBySession: async sessionId =>
      ownerOf(sessions.find(({ id }) => id === sessionId)),
    replaceSecrets: async (account, secrets, keptSessionId) => {
      if (accounts.get(account.id) !== account) {
        return false;
      }
      accounts.set(account.id, { ...account, ...secrets });
      if (secrets.passwordHash) {
        remove(
          sessions,
          ({ id, accountId }) =>
            accountId === account.id && id !== keptSessionId,
        );
      }
      return true;
    },
    remove: async accountId => {
      accounts.delete(accountId);
      remove(sessions, session => session.accountId === accountId);
      onRemove(accountId);
    },
    openSession: async (account, tokenHash) => {
      if (accounts.get(account.id)?.passwordHash !== account.passwordHash) {
        return null;
      }
      const id = randomUUID();
      sessions.push({ id, accountId: account.id, hashes: [tokenHash] });
      return { sessionId: id, account };
    },
    rotateSession: async (usedHash, nextHash) => {
      const session = sessions.find(({ hashes }) => hashes.includes(usedHash));
      const account = ownerOf(session);
      if (!session || !account) {
        return null;
      }
      session.hashes = [usedHash, nextHash];
      return { sessionId: session.id, account };
    },
    closeSession: async tokenHash => {
      remove(sessions, ({ hashes }) => hashes.includes(tokenHash));
    },
  };
};
