/** The layout of one line in My Ads: photo, headline and stamp above, controls below. */

import { compact } from 'es-toolkit';
import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import type { AdState } from '../../rules/posting/standing';
import { Touchable, Type } from '../common';
import { type PhotoSource, Thumbnail } from '../posting/Thumbnail';
import { StateStamp } from './StateStamp';

const PHOTO_EDGE = 97;

interface EntryProps {
  title: string;
  price: string | null;
  photo: PhotoSource | undefined;
  state: AdState;
  standing: string;
  /** Given where several accounts are listed together. */
  owner: string | undefined;
  busy?: boolean;
  onOpen(): void;
  children: ReactNode;
}

export const Entry = ({
  title,
  price,
  photo,
  state,
  standing,
  owner,
  busy = false,
  onOpen,
  children,
}: EntryProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      <Touchable
        aria-label={compact([title, price, state, owner, standing]).join(', ')}
        aria-busy={busy}
        disabled={busy}
        onPress={onOpen}
        style={styles.face}
      >
        <Thumbnail photo={photo} edge={PHOTO_EDGE} />
        <View style={styles.words}>
          <Type as="adTitle">{title}</Type>
          <View style={styles.line}>
            <Type as="adTitle">{price}</Type>
            <StateStamp state={state} />
          </View>
          {owner ? (
            <Type as="smallAside" tone="faded">
              {owner}
            </Type>
          ) : null}
        </View>
      </Touchable>
      <View style={styles.line}>
        <Type as="aside" tone="faded" aria-hidden>
          {standing}
        </Type>
        <View style={styles.controls}>{children}</View>
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  entry: {
    flexGrow: 1,
    justifyContent: 'space-between',
    marginHorizontal: space.md,
    paddingTop: 12,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  face: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  words: { flex: 1, gap: 6, paddingTop: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    marginLeft: 'auto',
    marginRight: -space.sm,
  },
}));
