/** Marks a page as a saved copy while there is no connection. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOnline } from '../../hooks/useOnline';
import { Stamp } from './Stamp';

const WORDING = 'Offline – showing saved copy';

interface OfflineStampProps {
  /** The page came from storage, whatever the device says of its connection. */
  savedCopy?: boolean;
}

export const OfflineStamp = ({
  savedCopy = false,
}: OfflineStampProps): ReactElement | null => {
  const shown = !useOnline() || savedCopy;
  useAnnouncement(shown ? WORDING : null);
  return shown ? (
    <View role="alert" style={styles.line}>
      <Stamp label={WORDING} tone="warning" />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center', padding: space.sm },
});
