/** Reply, Forward, Favorite and Cross off, pinned under an ad. */

import Share from 'lucide-react-native/icons/share';
import React, { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing, MarkKind } from '../../../contract';
import { space } from '../../config/theme';
import { useStanding } from '../../hooks/hunting/useStanding';
import { useHandoff } from '../../hooks/useHandoff';
import { useMarking } from '../../hooks/useMarking';
import { useOnline } from '../../hooks/useOnline';
import {
  BarButton,
  Button,
  CrossOffIcon,
  type Icon,
  PinnedBar,
  RingIcon,
} from '../common';
import { ReplySheet } from './ReplySheet';

interface ContactBarProps {
  listing: Listing;
  removed: boolean;
}

export const ContactBar = ({
  listing,
  removed,
}: ContactBarProps): ReactElement => {
  const [replying, setReplying] = useState(false);
  const online = useOnline();
  const { forward } = useHandoff();
  const { toggle } = useMarking();
  const marked = useStanding(listing).kind;

  const markButton = (
    kind: MarkKind,
    label: string,
    icon: Icon,
  ): ReactElement => (
    <BarButton
      role="checkbox"
      aria-checked={marked === kind}
      icon={icon}
      label={label}
      tone={marked === kind ? 'pencil' : 'faded'}
      onPress={() => toggle({ ...listing, removed }, kind)}
    />
  );

  return (
    <PinnedBar>
      <View style={styles.row}>
        <Button
          label="Reply"
          disabled={!online || removed}
          onPress={() => setReplying(true)}
          style={styles.reply}
        />
        <BarButton
          icon={Share}
          label="Forward"
          onPress={() => forward(listing)}
        />
        {markButton('favorite', 'Favorite', RingIcon)}
        {markButton('crossed', 'Cross off', CrossOffIcon)}
      </View>
      <ReplySheet
        visible={replying}
        listing={listing}
        onClose={() => setReplying(false)}
      />
    </PinnedBar>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  reply: { minWidth: '38%', marginRight: space.xs },
});
