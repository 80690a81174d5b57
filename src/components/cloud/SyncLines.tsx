/** When sync last finished, what is waiting and why, and a way to run it now. */

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import React, { type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSyncStatus } from '../../hooks/cloud/useCloud';
import { useEdition } from '../../hooks/useEdition';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { countOf } from '../../rules/money';
import { formatAgo } from '../../rules/times';
import type { CloudStatus } from '../../services/cloud';
import type { SyncFailure } from '../../services/sync';
import { LeaderRow, MenuRow, Notice, Type } from '../common';

const CAUSES: Record<SyncFailure, string> = {
  unreachable: 'The cloud could not be reached.',
  timeout: 'The cloud took too long to answer.',
  refused: 'The cloud is having trouble.',
  malformed: 'The cloud’s answer could not be read.',
  cancelled: 'Sync was interrupted.',
  device: 'Something went wrong on this device.',
};

const refusalLine = ([first, ...others]: CloudStatus['refused']):
  | string
  | null => {
  if (!first) {
    return null;
  }
  const subject =
    others.length > 0 ? `and ${countOf(others.length, 'other')} are` : 'is';
  return `“${first.title}” ${subject} on this device only. ${first.reason}`;
};

export const SyncLines = (): ReactElement => {
  const status = useSyncStatus();
  const { lastSyncedAt, waiting, failure } = status;
  const { colors } = useEdition();
  const online = useOnline();
  const now = useNow();
  const refusal = refusalLine(status.refused);

  return (
    <>
      <LeaderRow label="Last synced">
        <Type as="aside">
          {lastSyncedAt ? formatAgo(lastSyncedAt, now) : 'not yet'}
        </Type>
      </LeaderRow>
      <LeaderRow label="Waiting">
        <Type as="aside">
          {waiting > 0 ? countOf(waiting, 'change') : 'nothing'}
        </Type>
      </LeaderRow>
      {online && failure ? (
        <Notice
          tone="warning"
          message={`${CAUSES[failure]} Sync will try again by itself.`}
        />
      ) : null}
      {refusal ? <Notice message={refusal} /> : null}
      {!status.needsSignIn && (
        <MenuRow
          icon={RefreshCw}
          label="Sync now"
          detail={online ? undefined : 'Offline. It resumes when you connect.'}
          disabled={!online}
          aria-busy={status.syncing}
          onPress={status.syncNow}
        >
          {status.syncing && (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
        </MenuRow>
      )}
    </>
  );
};
