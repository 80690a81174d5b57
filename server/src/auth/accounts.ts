/** The life of an account, from registration to deletion. */

import type {
  AccountRecovery,
  CloudLogin,
  CloudTokens,
} from '../../../contract/cloud';
import type { Rates } from '../rates/rates';
import { Refusal, sessionEnded } from '../refusal';
import type { Account, AccountStore, Secrets } from './accountStore';
import {
  fingerprint,
  hashPassword,
  newRecoveryCode,
  passwordMatches,
} from './secrets';
import type { Caller, Tokens } from './tokens';

type TokensWithCode = CloudTokens & { recoveryCode: string };

/** Someone signed in, giving their password again in the named field. */
export interface Proof {
  caller: Caller;
  password: string;
  field: string;
  address: string;
}

export interface Accounts {
  register(login: CloudLogin, address: string): Promise<TokensWithCode>;
  admitGuest(address: string): Promise<CloudTokens>;
  signIn(login: CloudLogin, address: string): Promise<CloudTokens>;
  refresh(refreshToken: string): Promise<CloudTokens>;
  signOut(refreshToken: string): Promise<void>;
  recover(recovery: AccountRecovery, address: string): Promise<TokensWithCode>;
  changePassword(proof: Proof, newPassword: string): Promise<void>;
  replaceRecoveryCode(proof: Proof): Promise<string>;
  removeOwn(proof: Proof): Promise<void>;
  removeByLogin(login: CloudLogin, address: string): Promise<void>;
}

const badLogin = (): Refusal =>
  new Refusal(
    'bad_login',
    'That e-mail address and password do not match',
    'password',
  );

export const createAccounts = (
  store: AccountStore,
  tokens: Tokens,
  rates: Rates,
): Accounts => {
  /** A guess is paid for first, so that parallel ones count, and refunded if it is right. */
  const tryPassword = async (
    account: Account | null,
    { email, password }: CloudLogin,
    address: string,
  ): Promise<boolean> => {
    const guesser = `${email} ${address}`;
    await rates.passwordsByAddress.spend(address);
    await rates.guessesByEmailAndAddress.spend(guesser);
    await rates.guessesByEmail.spend(email);
    const isRight = await passwordMatches(account?.passwordHash, password);
    if (isRight) {
      await rates.guessesByEmailAndAddress.refund(guesser);
      await rates.guessesByEmail.refund(email);
    }
    return isRight;
  };

  const byLogin = async (
    login: CloudLogin,
    address: string,
  ): Promise<Account> => {
    const account = await store.findByEmail(login.email);
    if (!(await tryPassword(account, login, address)) || !account) {
      throw badLogin();
    }
    return account;
  };

  const byProof = async (proof: Proof): Promise<Account> => {
    const account = await store.findBySession(proof.caller.sessionId);
    if (!account) {
      throw sessionEnded();
    }
    if (account.email === null) {
      throw new Refusal('account_needed', 'Sign in to do that');
    }
    const login = { email: account.email, password: proof.password };
    if (!(await tryPassword(account, login, proof.address))) {
      throw new Refusal(
        'wrong_password',
        'That is not your password',
        proof.field,
      );
    }
    return account;
  };

  const openSession = async (account: Account): Promise<CloudTokens> => {
    const refreshToken = tokens.firstRefreshToken();
    const session = await store.openSession(account, fingerprint(refreshToken));
    if (!session) {
      throw badLogin();
    }
    return tokens.issue(session, refreshToken);
  };

  const enrol = async (fields: Omit<Account, 'id'>): Promise<CloudTokens> => {
    const account = await store.create(fields);
    if (!account) {
      throw new Refusal(
        'email_taken',
        'That e-mail address already has an account. Sign in instead.',
        'email',
      );
    }
    return openSession(account);
  };

  const replaceSecrets = async (
    account: Account,
    secrets: Partial<Secrets>,
    keptSessionId?: string,
  ): Promise<Account> => {
    if (!(await store.replaceSecrets(account, secrets, keptSessionId))) {
      throw sessionEnded();
    }
    return { ...account, ...secrets };
  };

  return {
    register: async ({ email, password }, address) => {
      await rates.newAccountsByAddress.spend(address);
      const { recoveryCode, recoveryHash } = newRecoveryCode();
      const passwordHash = await hashPassword(password);
      const session = await enrol({ email, passwordHash, recoveryHash });
      return { ...session, recoveryCode };
    },

    admitGuest: async address => {
      await rates.guestsByAddress.spend(address);
      return enrol({ email: null, passwordHash: null, recoveryHash: null });
    },

    signIn: async (login, address) =>
      openSession(await byLogin(login, address)),

    refresh: async refreshToken => {
      const successor = tokens.successorOf(refreshToken);
      const session = await store.rotateSession(
        fingerprint(refreshToken),
        fingerprint(successor),
      );
      if (!session) {
        throw sessionEnded();
      }
      return tokens.issue(session, successor);
    },

    signOut: refreshToken => store.closeSession(fingerprint(refreshToken)),

    recover: async (recovery, address) => {
      await rates.passwordsByAddress.spend(address);
      const account = await store.findByEmail(recovery.email);
      if (account?.recoveryHash !== fingerprint(recovery.recoveryCode)) {
        throw new Refusal(
          'bad_login',
          'That e-mail address and recovery code do not match',
          'recoveryCode',
        );
      }
      const { recoveryCode, recoveryHash } = newRecoveryCode();
      const passwordHash = await hashPassword(recovery.newPassword);
      const session = await openSession(
        await replaceSecrets(account, { passwordHash, recoveryHash }),
      );
      return { ...session, recoveryCode };
    },

    changePassword: async (proof, newPassword) => {
      const account = await byProof(proof);
      const passwordHash = await hashPassword(newPassword);
      await replaceSecrets(account, { passwordHash }, proof.caller.sessionId);
    },

    replaceRecoveryCode: async proof => {
      const { recoveryCode, recoveryHash } = newRecoveryCode();
      await replaceSecrets(await byProof(proof), { recoveryHash });
      return recoveryCode;
    },

    removeOwn: async proof => store.remove((await byProof(proof)).id),

    removeByLogin: async (login, address) =>
      store.remove((await byLogin(login, address)).id),
  };
};
