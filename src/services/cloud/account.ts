/** What a person does with their cloud account. Each action rejects with a RequestFailure. */

import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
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

export interface CloudAccount {
  /** A new recovery code, from its arrival until the reader has kept it. It is never stored. */
  freshCode: StoreApi<{ recoveryCode: string | null }>;
  register(login: CloudLogin): Promise<void>;
  signIn(login: CloudLogin): Promise<void>;
  recover(recovery: AccountRecovery): Promise<void>;
  changePassword(change: PasswordChange): Promise<void>;
  replaceRecoveryCode(proof: PasswordProof): Promise<void>;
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
  const freshCode = createStore<{ recoveryCode: string | null }>(() => ({
    recoveryCode: null,
  }));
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

  const enterWithCode = async (granted: SessionWithCode): Promise<void> => {
    freshCode.setState({ recoveryCode: granted.recoveryCode });
    await enter(granted);
  };

  const leave = (closeLibrary: () => Promise<void>): Promise<void> =>
    changeOwner(async () => {
      await closeLibrary();
      await session.end();
    });

  return {
    freshCode,
    register: login => api.register(login).then(enterWithCode),
    signIn: login => api.login(login).then(enter),
    recover: recovery => api.recover(recovery).then(enterWithCode),
    changePassword: change =>
      asOwner(token => api.changePassword(token, change)),
    replaceRecoveryCode: async proof =>
      freshCode.setState(
        await asOwner(token => api.replaceRecoveryCode(token, proof)),
      ),
    signOut: () => leave(replica.close),
    erase: async proof => {
      await asOwner(token => api.deleteAccount(token, proof));
      await leave(replica.discard);
    },
  };
};
