/** A small square photograph, over an empty frame that shows until it loads. */

import ImageIcon from 'lucide-react-native/icons/image';
import React, { type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  type PhotoSource,
  useDraftPhotoAddress,
} from '../../hooks/selling/useDraftPhotoAddress';
import { makeStyles } from '../../hooks/useEdition';
import { Glyph } from '../common';

interface ThumbnailProps {
  photo: PhotoSource | undefined;
  /** Absent, it is as wide as its parent. */
  edge?: number;
}

const NO_PHOTO: PhotoSource = { file: null, url: null };

export const Thumbnail = ({
  photo = NO_PHOTO,
  edge,
}: ThumbnailProps): ReactElement => {
  const uri = useDraftPhotoAddress(photo);
  return (
    <View aria-hidden style={[useStyles().frame, { width: edge }]}>
      <Glyph icon={ImageIcon} tone="outline" strokeWidth={1} />
      {uri && (
        <Image
          key={uri}
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.wash,
  },
}));
