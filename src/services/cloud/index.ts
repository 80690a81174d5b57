/** The app's own backend: an account, sync of the library, and photo storage. */

import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SecretStorage } from '../../platform/storage';
import type { Unsubscribe } from '../../platform/surroundings';
import type { Library } from '../../stores/library';
import { createSync, type SyncActivity, type SyncNeeds } from '../sync';
import { createCloudAccount, type CloudAccount } from './account';
import { createCloudApi } from './api';
import { createCloudMedia, type CloudMedia } from './media';
import { createSession, type Authorized } from './session';

export type { CloudAccount } from './account';
export { cloudRefusalOf } from './refusal';

export interface CloudStatus extends SyncActivity {
  /** Whose library is open. Null when nobody is signed in. */
  email: string | null;
  /** The session is over. The library stays in use and its changes wait. */
  needsSignIn: boolean;
  lastSyncedAt: string | null;
  /** Records that the server does not have yet, refused ones included. */
  waiting: number;
}

export interface Cloud {
  /** Reads the tokens. It may run beside the library's own `load`. */
  load(): Promise<void>;
  /** Syncs now, after each change, on reconnecting, and again after a failure. */
  start(): Unsubscribe;
  status: StoreApi<CloudStatus>;
  /** The account that has a session here, as far as the device knows. */
  signedInId(): string | null;
  sync: {
    /** Resolves after one whole attempt begun no earlier than this call. Never rejects. */
    now(): Promise<void>;
  };
  account: CloudAccount;
  media: CloudMedia;
}

interface CloudNeeds extends Pick<SyncNeeds, 'disk' | 'connectivity'> {
  baseUrl: string;
  secrets: SecretStorage;
  library: Library;
}

export const createCloud = ({
  baseUrl,
  secrets,
  disk,
  library: { replica },
  connectivity,
}: CloudNeeds): Cloud => {
  const api = createCloudApi(baseUrl);
  const session = createSession(api, secrets, 'cloud/session');
  const guest = createSession(api, secrets, 'cloud/guest');
  const asOwner: Authorized = request =>
    session.as(replica.store.getState().owner?.id)(request);
  const sync = createSync({ api, session, replica, disk, connectivity });

  const describe = (): CloudStatus => {
    const { owner, lastSyncedAt, waiting } = replica.store.getState();
    const { tokens } = session.store.getState();
    return {
      ...sync.activity.getState(),
      email: owner?.email ?? null,
      needsSignIn:
        owner !== null &&
        tokens !== undefined &&
        tokens?.accountId !== owner.id,
      lastSyncedAt,
      waiting,
    };
  };
  const status = createStore(describe);
  for (const source of [replica.store, session.store, sync.activity]) {
    source.subscribe(() => status.setState(describe()));
  }

  return {
    load: () => session.read().then(noop, noop),
    start: sync.start,
    status,
    signedInId: () => session.store.getState().tokens?.accountId ?? null,
    sync: { now: sync.now },
    account: createCloudAccount({
      api,
      session,
      asOwner,
      replica,
      disk,
      onSignIn: sync.now,
    }),
    media: createCloudMedia(api, asOwner, guest),
  };
};
