/** What sync needs from storage. Both calls throw `unauthorized` once the session has ended. */

import type { PushEnvelope, PushReply } from '../../../contract/cloud';
import type { Caller } from '../auth/tokens';

export interface SyncStore {
  /** A PullReply as JSON text, so that stored records need no parsing. */
  pull(caller: Caller, since: string | undefined): Promise<string>;
  push(caller: Caller, envelope: PushEnvelope): Promise<PushReply>;
}
