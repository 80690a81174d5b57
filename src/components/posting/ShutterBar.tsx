/** The camera's controls: the last photo with the count so far, the shutter, and the way out. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_PHOTOS } from '../../../contract/site';
import { radius, size, space } from '../../config/theme';
import type { TrackedPhoto } from '../../hooks/selling/useDraftPhotos';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { makeStyles } from '../../hooks/useEdition';
import { useGoBack } from '../../hooks/useGoBack';
import { Button, Touchable, Type } from '../common';
import { Thumbnail } from './Thumbnail';

interface ShutterBarProps {
  photos: TrackedPhoto[];
  /** Runs down the side of the picture. */
  upright: boolean;
  ready: boolean;
  onCapture(): void;
}

export const ShutterBar = ({
  photos,
  upright,
  ready,
  onCapture,
}: ShutterBarProps): ReactElement => {
  const styles = useStyles();
  const tally =
    photos.length < MAX_PHOTOS
      ? `${photos.length} of ${MAX_PHOTOS}`
      : `${MAX_PHOTOS} is the limit`;
  useAnnouncement(tally);
  return (
    <View style={[styles.bar, upright && styles.upright]}>
      <View style={styles.end}>
        <Thumbnail photo={photos[photos.length - 1]} edge={size.control} />
        <Type as="caption" centered>
          {tally}
        </Type>
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={!ready}
        onPress={onCapture}
        style={styles.ring}
      >
        <View style={styles.shutter} />
      </Touchable>
      <View style={styles.end}>
        <Button look="outlined" label="Done" onPress={useGoBack()} />
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
  },
  upright: {
    flexDirection: 'column',
    paddingHorizontal: space.md,
    paddingVertical: 0,
  },
  end: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  ring: {
    padding: space.xs,
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: colors.primary,
  },
  shutter: {
    width: 58,
    height: 58,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
