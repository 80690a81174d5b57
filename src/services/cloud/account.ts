/** What a person does with their cloud account. Each action rejects with a RequestFailure. */

import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import type {
  AccountRecovery,
  CloudLogin,
  CloudSession,
  PasswordChange,
  PasswordProof,
  SessionWithCode,
} from '../../../contract/cloud';
import type { Disk } from '../../stores/disk';
import type { Replica } from '../../stores/library';
import type { CloudApi } from './api';
import type { Authorized, Session } from './session';

/** Those that resolve to a string give the new recovery code, which is kept nowhere. */
export interface CloudAccount {
  register(login: CloudLogin): Promise<string>;
  signIn(login: CloudLogin): Promise<void>;
  recover(recovery: AccountRecovery): Promise<string>;
  changePassword(change: PasswordChange): Promise<void>;
  replaceRecoveryCode(proof: PasswordProof): Promise<string>;
  /** Works offline. Unsent changes wait on the device for this account's next sign-in. */
  signOut(): Promise<void>;
  /** Deletes the account's data from the server and from this device. */
  erase(proof: PasswordProof): Promise<void>;
}

interface AccountNeeds {
  api: CloudApi;
  session: Session;
  asOwner: Authorized;
  replica: Replica;
  disk: Disk;
  onSignIn(): void;
}

export const createCloudAccount = ({
  api,
  session,
  asOwner,
  replica,
  disk,
  onSignIn,
}: AccountNeeds): CloudAccount => {
  const oneAtATime = pLimit(1);

  const changeOwner = (change: () => Promise<void>): Promise<void> =>
    oneAtATime(async () => {
      await change();
      // The disk reports a failed write itself, and tries it again.
      await disk.flush().catch(noop);
    });

  const enter = async (granted: CloudSession): Promise<void> => {
    const { accountId: id, email, serverTime } = granted;
    await changeOwner(async () => {
      await session.begin(granted);
      await replica.open({ id, email }, serverTime);
    });
    onSignIn();
  };

  const enterWithCode = async (granted: SessionWithCode): Promise<string> => {
    await enter(granted);
    return granted.recoveryCode;
  };

  const leave = async (closeLibrary: () => Promise<void>): Promise<void> =>
    changeOwner(async () => {
      await closeLibrary();
      await session.end();
    });

  return {
    register: login => api.register(login).then(enterWithCode),
    signIn: login => api.login(login).then(enter),
    recover: recovery => api.recover(recovery).then(enterWithCode),
    changePassword: change =>
      asOwner(token => api.changePassword(token, change)),
    replaceRecoveryCode: async proof =>
      (await asOwner(token => api.replaceRecoveryCode(token, proof)))
        .recoveryCode,
    signOut: () => leave(replica.close),
    erase: async proof => {
      await asOwner(token => api.deleteAccount(token, proof));
      await leave(replica.discard);
    },
  };
};
