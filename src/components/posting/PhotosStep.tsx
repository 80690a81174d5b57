/** The dashed photo well, and the photos so far in the order in which they will print. */

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_PHOTOS } from '../../../contract/site';
import { radius, size, space } from '../../config/theme';
import { useDraftPhotos } from '../../hooks/selling/useDraftPhotos';
import { makeStyles } from '../../hooks/useEdition';
import { useWindowShape } from '../../hooks/useWindowShape';
import { Button, ButtonRow, Type } from '../common';
import { PhotoTile } from './PhotoTile';
import { UploadNotice } from './UploadNotice';

const TILE_WIDTH = 110;

export const PhotosStep = ({ draftId }: { draftId: string }): ReactElement => {
  const styles = useStyles();
  const controls = useDraftPhotos(draftId);
  const { photos } = controls;
  const { width, textScale } = useWindowShape();
  const room = Math.min(width, size.measure) - space.lg;
  const across = Math.max(
    1,
    Math.floor(room / (TILE_WIDTH * Math.sqrt(textScale))),
  );

  return (
    <>
      <View style={styles.well}>
        <Type as="aside" tone="faded" centered>
          {photos.length === 0
            ? `Add up to ${MAX_PHOTOS} photos. The first is the cover.`
            : `${photos.length} of ${MAX_PHOTOS} photos`}
        </Type>
        <ButtonRow>
          <Button
            look="outlined"
            icon={Camera}
            label="Camera"
            onPress={controls.openCamera}
          />
          <Button
            look="outlined"
            icon={Images}
            label="Library"
            onPress={controls.openLibrary}
          />
        </ButtonRow>
      </View>
      <UploadNotice controls={controls} />
      <View style={styles.tiles}>
        {photos.map((photo, place) => (
          <View
            key={photo.id}
            style={[
              styles.cell,
              { width: `${Math.floor(1000 / across) / 10}%` },
            ]}
          >
            <PhotoTile photo={photo} place={place} controls={controls} />
          </View>
        ))}
      </View>
      <Type as="smallAside" tone="faded" centered>
        Photos are sent without the place where they were taken.
      </Type>
    </>
  );
};

const useStyles = makeStyles(colors => ({
  well: {
    justifyContent: 'center',
    gap: 12,
    minHeight: 120,
    padding: space.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.lg,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
}));
