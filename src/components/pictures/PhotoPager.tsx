/** The ad screen's photos: one to swipe or tap open, and thumbnails beneath. */

import { useNavigation } from '@react-navigation/native';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Listing } from '../../../contract';
import { space } from '../../config/theme';
import { useFrame } from '../../hooks/pictures/useFrame';
import { usePhotoPaging } from '../../hooks/pictures/usePhotoPaging';
import { usePhotoSwipe } from '../../hooks/pictures/usePhotoSwipe';
import { makeStyles } from '../../hooks/useEdition';
import { useWindowShape } from '../../hooks/useWindowShape';
import { Touchable, Type } from '../common';
import { Filmstrip } from './Filmstrip';
import { Thumbnails } from './Thumbnails';

export const PhotoPager = ({
  listing,
}: {
  listing: Listing;
}): ReactElement | null => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { short } = useWindowShape();
  const { frame, onLayout } = useFrame();
  const paging = usePhotoPaging(listing.imageUrls, 0);
  const swipe = usePhotoSwipe(paging, frame, true);
  const enlarge = (): void => {
    if (paging.isAtRest()) {
      const photo = paging.index + 1;
      navigation.navigate('Gallery', { listingId: listing.id, photo });
    }
  };

  return listing.imageUrls.length === 0 ? null : (
    <View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={onLayout}
          style={[styles.plate, short && styles.low]}
        >
          <Touchable
            aria-label={`Enlarge photo ${paging.counter}`}
            onPress={enlarge}
            style={StyleSheet.absoluteFill}
          >
            <Filmstrip paging={paging} shownIn="pager" />
            {listing.imageUrls.length > 1 && (
              <Type as="dateline" tone="onReversed" style={styles.counter}>
                {paging.counter}
              </Type>
            )}
          </Touchable>
        </View>
      </GestureDetector>
      <Thumbnails paging={paging} />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  plate: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.reversed,
    backgroundColor: colors.wash,
  },
  low: { aspectRatio: 2 },
  counter: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.reversed,
  },
}));
