/** A small square photograph: from the device if it is kept there, or else from the web. */

import ImageIcon from 'lucide-react-native/icons/image';
import React, { type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useKeptPhotoAddress } from '../../hooks/selling/useKeptPhotoAddress';
import { makeStyles } from '../../hooks/useEdition';
import type { DraftPhoto } from '../../stores/selling/drafts';
import { Glyph } from '../common';
import { AdPhoto } from '../pictures/AdPhoto';

export type PhotoSource = Pick<DraftPhoto, 'file' | 'url'>;

interface ThumbnailProps {
  photo: PhotoSource | undefined;
  /** Absent, it is as wide as its parent. */
  edge?: number;
}

const KeptImage = ({ name }: { name: string }): ReactElement | null => {
  const uri = useKeptPhotoAddress(name);
  return uri ? (
    <Image
      source={{ uri }}
      accessibilityIgnoresInvertColors
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  ) : null;
};

export const Thumbnail = ({ photo, edge }: ThumbnailProps): ReactElement => {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: edge }]}>
      {photo?.url && !photo.file ? (
        <AdPhoto key={photo.url} url={photo.url} shownIn="thumbnail" />
      ) : (
        <View style={styles.middle}>
          <Glyph icon={ImageIcon} tone="outline" strokeWidth={1} />
          {photo?.file && <KeptImage name={photo.file.uri} />}
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  frame: {
    aspectRatio: 1,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.wash,
  },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
