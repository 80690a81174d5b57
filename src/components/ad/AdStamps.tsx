/** The stamps on an ad, side by side. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Stamp } from '../common';

interface AdStampsProps {
  removed?: boolean;
  repost?: boolean;
  replied?: string;
}

export const AdStamps = ({
  removed = false,
  repost = false,
  replied,
}: AdStampsProps): ReactElement | null =>
  removed || repost || replied ? (
    <View style={styles.stamps}>
      {removed && <Stamp label="Removed" />}
      {repost && <Stamp label="Repost" />}
      {replied && <Stamp label={replied} tone="primary" />}
    </View>
  ) : null;

const styles = StyleSheet.create({
  stamps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingVertical: space.xs,
  },
});
