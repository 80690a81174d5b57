/** One of a draft's photos: how far its upload has come, and controls to move or remove it. */

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../../config/theme';
import type {
  DraftPhotoControls,
  PhotoProgress,
  TrackedPhoto,
} from '../../hooks/selling/useDraftPhotos';
import { makeStyles } from '../../hooks/useEdition';
import { Button, Glyph, IconButton, Touchable, Type } from '../common';
import { Thumbnail } from './Thumbnail';

const STAGES = {
  resizing: { label: 'Preparing', tone: 'faded' },
  uploading: { label: 'Uploading', tone: 'faded' },
  uploaded: { label: 'Uploaded', tone: 'success' },
  notUploaded: { label: 'Not uploaded', tone: 'pencil' },
} as const;

const percentOf = (progress: PhotoProgress): number =>
  progress.stage === 'uploading'
    ? Math.round(progress.share * 100)
    : 100 * Number(progress.stage === 'uploaded');

interface PhotoTileProps {
  photo: TrackedPhoto;
  place: number;
  controls: DraftPhotoControls;
}

export const PhotoTile = ({
  photo,
  place,
  controls,
}: PhotoTileProps): ReactElement => {
  const styles = useStyles();
  const { id, progress } = photo;
  const { label, tone } = STAGES[progress.stage];
  const percent = percentOf(progress);
  const name = `photo ${place + 1}`;

  return (
    <View>
      <View>
        <Thumbnail photo={photo} />
        {place === 0 && (
          <Type as="dateline" tone="onReversed" style={styles.cover}>
            Cover
          </Type>
        )}
        {progress.stage === 'notUploaded' && (
          <Button
            label="Retry"
            aria-label={`Retry ${name}`}
            onPress={() => controls.retry(id)}
            style={styles.retry}
          />
        )}
        <Touchable
          aria-label={`Remove ${name}`}
          onPress={() => controls.remove(id)}
          style={styles.remove}
        >
          <View style={styles.disc}>
            <Glyph icon={X} tone="onReversed" size={16} />
          </View>
        </Touchable>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={`Photo ${place + 1}: ${label}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <View style={styles.gauge}>
          <View style={[styles.sent, { width: `${percent}%` }]} />
        </View>
        <Type as="caption" tone={tone} centered>
          {label}
        </Type>
      </View>
      <View style={styles.arrows}>
        <IconButton
          icon={ArrowLeft}
          label={`Move ${name} earlier`}
          disabled={place === 0}
          onPress={() => controls.move(id, place - 1)}
        />
        <IconButton
          icon={ArrowRight}
          label={`Move ${name} later`}
          disabled={place === controls.photos.length - 1}
          onPress={() => controls.move(id, place + 1)}
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  cover: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: colors.reversed,
  },
  retry: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  disc: {
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.reversed,
  },
  gauge: { marginBottom: space.xs, backgroundColor: colors.hairline },
  sent: { height: 3, backgroundColor: colors.primary },
  arrows: { flexDirection: 'row', justifyContent: 'center' },
}));
