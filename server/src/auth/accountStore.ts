/** What accounts and sessions need from storage. */

/** A session ends when it goes this long without a refresh. */
export const SESSION_IDLE_DAYS = 180;

export interface Secrets {
  passwordHash: string | null;
  recoveryHash: string | null;
}

/** A guest is an account with no e-mail address and no secrets. */
export interface Account extends Secrets {
  id: string;
  email: string | null;
}

export interface OpenSession {
  sessionId: string;
  account: Account;
}

export interface AccountStore {
  /** Null when the e-mail address is taken. */
  create(account: Omit<Account, 'id'>): Promise<Account | null>;
  findByEmail(email: string): Promise<Account | null>;
  findBySession(sessionId: string): Promise<Account | null>;
  /**
   * False when the account's secrets have changed since it was read.
   * A new password ends every session but the one to keep.
   */
  replaceSecrets(
    account: Account,
    secrets: Partial<Secrets>,
    keptSessionId?: string,
  ): Promise<boolean>;
  /** Takes its sessions, records and photos with it. */
  remove(accountId: string): Promise<void>;

  /** Null when the account's password has changed since it was read. */
  openSession(account: Account, tokenHash: string): Promise<OpenSession | null>;
  /** Finds the session by its current or previous token, and leaves it with just these two. */
  rotateSession(
    usedHash: string,
    nextHash: string,
  ): Promise<OpenSession | null>;
  closeSession(tokenHash: string): Promise<void>;
}
