/** The posters whose ads are left out, each with the way back. */

import UserX from 'lucide-react-native/icons/user-x';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Dateline,
  EmptyState,
  MenuRow,
  Page,
  PageBody,
  PageHead,
  Type,
} from '../components/common';
import { useBlockedPosters } from '../hooks/hunting/useBlockedPosters';
import { useNow } from '../hooks/useNow';
import { countOf } from '../rules/money';
import { formatDay } from '../rules/times';

export const BlockedPostersScreen = (): ReactElement => {
  const { posters, unblock } = useBlockedPosters();
  const now = useNow();
  return (
    <Page>
      <PageHead title="Blocked posters" />
      {posters.size === 0 ? (
        <EmptyState
          icon={UserX}
          title="Nobody is blocked"
          message="Choose “Block this poster” at the foot of an ad, and their ads are left out of pages and alerts."
        />
      ) : (
        <PageBody>
          <View>
            <Dateline
              left="On this device"
              right={countOf(posters.size, 'poster')}
            />
            {[...posters].map(([posterKey, { adTitle, blockedAt }]) => (
              <MenuRow
                key={posterKey}
                label={`Poster of “${adTitle}”`}
                detail={`Blocked ${formatDay(blockedAt, now)}`}
                onPress={() => unblock(posterKey)}
              >
                <Type as="label" tone="primary">
                  Unblock
                </Type>
              </MenuRow>
            ))}
          </View>
        </PageBody>
      )}
    </Page>
  );
};
