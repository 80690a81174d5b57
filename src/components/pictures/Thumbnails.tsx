/** A row of small photos that turns to the one tapped, and follows the one in view. */

import React, { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../config/theme';
import type { PhotoPaging } from '../../hooks/pictures/usePhotoPaging';
import { makeStyles } from '../../hooks/useEdition';
import { Touchable } from '../common';
import { AdPhoto } from './AdPhoto';

const SIDE = 56;
const PITCH = SIDE + space.sm;

export const Thumbnails = ({
  paging: { urls, index, turnTo },
}: {
  paging: PhotoPaging;
}): ReactElement | null => {
  const styles = useStyles();
  const row = useRef<FlatList<string>>(null);
  const animated = !useReducedMotion();
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (width > 0) {
      const offset = Math.max(0, PITCH * index - (width - SIDE) / 2);
      row.current?.scrollToOffset({ offset, animated });
    }
  }, [animated, index, width]);

  return urls.length < 2 ? null : (
    <FlatList
      ref={row}
      horizontal
      data={urls}
      extraData={index}
      showsHorizontalScrollIndicator={false}
      windowSize={3}
      getItemLayout={(_, place) => ({
        index: place,
        length: PITCH,
        offset: PITCH * place,
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.row}
      renderItem={({ item, index: place }) => (
        <Touchable
          aria-label={`Show photo ${place + 1}`}
          onPress={() => turnTo(place)}
          style={styles.thumbnail}
        >
          <AdPhoto url={item} shownIn="thumbnail" />
          <View style={[styles.edge, place === index && styles.current]} />
        </Touchable>
      )}
    />
  );
};

const useStyles = makeStyles(colors => ({
  row: { flexGrow: 0, maxWidth: '100%', marginTop: space.sm },
  thumbnail: {
    width: SIDE,
    height: SIDE,
    marginRight: PITCH - SIDE,
    backgroundColor: colors.wash,
  },
  edge: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  current: { borderWidth: 3, borderColor: colors.primary },
}));
