/** The part of Settings about the cloud account and sync. */

import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import React, { type ReactElement } from 'react';
import { useCloudIdentity } from '../../hooks/cloud/useCloud';
import { MenuRow, Notice, Section } from '../common';
import { SyncLines } from './SyncLines';

export const CloudSection = (): ReactElement => {
  const navigation = useNavigation();
  const { email, needsSignIn } = useCloudIdentity();
  const signIn = (): void => navigation.navigate('CloudSignIn');

  return (
    <Section title="Sync">
      {needsSignIn && (
        <Notice
          message="Sync is paused until you sign in again."
          action={{ label: 'Sign in again', run: signIn }}
        />
      )}
      {email ? (
        <>
          <SyncLines />
          <MenuRow
            onward
            icon={Cloud}
            label="Cloud account"
            detail={email}
            onPress={() => navigation.navigate('CloudAccount')}
          />
        </>
      ) : (
        <MenuRow
          onward
          icon={Cloud}
          label="Sign in to sync"
          detail="Have your favorites and saved searches on all your devices."
          onPress={signIn}
        />
      )}
    </Section>
  );
};
