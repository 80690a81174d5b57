/** What can be done with the cloud account that is signed in. */

import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { AccountPage } from '../components/cloud/AccountPage';
import { MenuRow, Type } from '../components/common';
import { useCloudIdentity } from '../hooks/cloud/useCloud';
import { useSignOut } from '../hooks/cloud/useSignOut';
import { useLastPresent } from '../hooks/useLastPresent';

export const CloudAccountScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { email, needsSignIn } = useCloudIdentity();
  const shownEmail = useLastPresent(email);
  const signOut = useSignOut();
  const opening =
    (screen: 'CloudPassword' | 'CloudRecoveryCode' | 'CloudDeletion') =>
    (): void =>
      navigation.navigate(needsSignIn ? 'CloudSignIn' : screen);

  return (
    <AccountPage title="Cloud account">
      <View accessible>
        <Type as="aside" tone="faded">
          {needsSignIn ? 'Sync is paused for' : 'Signed in as'}
        </Type>
        <Type as="title">{shownEmail}</Type>
      </View>
      <View>
        <MenuRow
          onward
          icon={KeyRound}
          label="Change password"
          onPress={opening('CloudPassword')}
        />
        <MenuRow
          onward
          icon={LifeBuoy}
          label="New recovery code"
          onPress={opening('CloudRecoveryCode')}
        />
        <MenuRow icon={LogOut} label="Sign out" onPress={signOut} />
        <MenuRow
          onward
          destructive
          icon={Trash2}
          label="Delete account"
          onPress={opening('CloudDeletion')}
        />
      </View>
    </AccountPage>
  );
};
