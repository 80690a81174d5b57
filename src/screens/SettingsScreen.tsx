/** Settings. */

import { useNavigation } from '@react-navigation/native';
import Bug from 'lucide-react-native/icons/bug';
import Info from 'lucide-react-native/icons/info';
import LockOpen from 'lucide-react-native/icons/lock-open';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import React, { type ReactElement } from 'react';
import { CloudSection } from '../components/cloud/CloudSection';
import {
  MenuRow,
  Page,
  PageBody,
  PageHead,
  Section,
  SwitchRow,
} from '../components/common';
import { AlertsSection } from '../components/searches/AlertsSection';
import { ReadingSection } from '../components/settings/ReadingSection';
import { UsageLines } from '../components/upgrade/UsageLines';
import { useCrashReports } from '../hooks/useCrashReports';
import { useUnlocked } from '../hooks/useUnlock';

export const SettingsScreen = (): ReactElement => {
  const navigation = useNavigation();
  const unlocked = useUnlocked();
  const crashReports = useCrashReports();

  return (
    <Page>
      <PageHead title="Settings" />
      <PageBody>
        <Section title="Subscription">
          <UsageLines />
          <MenuRow
            onward
            icon={LockOpen}
            label={unlocked ? 'Unlocked' : 'Upgrade'}
            detail={
              unlocked
                ? 'No limits, and hourly alerts.'
                : 'Lift the limits, or restore a purchase.'
            }
            onPress={() => navigation.navigate('Upgrade')}
          />
        </Section>
        <CloudSection />
        <AlertsSection />
        <ReadingSection />
        <Section title="More">
          <MenuRow
            onward
            icon={Users}
            label="Site accounts"
            onPress={() => navigation.navigate('Accounts')}
          />
          <MenuRow
            onward
            icon={UserX}
            label="Blocked posters"
            onPress={() => navigation.navigate('BlockedPosters')}
          />
          {crashReports && (
            <SwitchRow
              icon={Bug}
              label="Send crash reports"
              detail="They hold no addresses, searches or ads."
              {...crashReports}
            />
          )}
          <MenuRow
            onward
            icon={Info}
            label="About Red Pencil"
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </PageBody>
    </Page>
  );
};
