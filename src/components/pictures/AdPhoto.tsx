/** One of an ad's photos, filling its parent, or a note in its place when it does not load. */

import ImageOff from 'lucide-react-native/icons/image-off';
import React, { type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { size, space } from '../../config/theme';
import { usePhotoLoad } from '../../hooks/pictures/usePhotoLoad';
import { useEdition } from '../../hooks/useEdition';
import { Button, Glyph, Type } from '../common';

export interface AdPhotoProps {
  url: string;
  shownIn: 'thumbnail' | 'pager' | 'gallery';
  label?: string;
}

export const AdPhoto = ({
  url,
  shownIn,
  label,
}: AdPhotoProps): ReactElement => {
  const { colors } = useEdition();
  const { image, loading, failure, retry } = usePhotoLoad(url);
  const small = shownIn === 'thumbnail';

  if (failure) {
    return (
      <View style={styles.middle}>
        <Glyph
          icon={ImageOff}
          tone="faded"
          size={small ? size.icon : size.control}
          strokeWidth={1}
        />
        {!small && (
          <Type as="aside" tone="faded" centered style={styles.note}>
            {failure}
          </Type>
        )}
        {shownIn === 'gallery' && label && (
          <Button look="plain" label="Try again" onPress={retry} />
        )}
      </View>
    );
  }
  return (
    <View style={styles.middle}>
      {loading && !small && (
        <ActivityIndicator aria-hidden color={colors.faded} />
      )}
      {image && (
        <Image
          {...image}
          accessible={Boolean(label)}
          aria-label={label}
          accessibilityIgnoresInvertColors
          resizeMode={small ? 'cover' : 'contain'}
          resizeMethod={shownIn === 'gallery' ? 'scale' : 'resize'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  middle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  note: { paddingHorizontal: space.lg },
});
