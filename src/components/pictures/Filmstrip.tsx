/** Photos side by side, each as wide as the parent. Only the one in view and its neighbours load. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { PhotoPaging } from '../../hooks/pictures/usePhotoPaging';
import { AdPhoto, type AdPhotoProps } from './AdPhoto';

interface FilmstripProps extends Pick<AdPhotoProps, 'shownIn'> {
  paging: PhotoPaging;
}

export const Filmstrip = ({
  paging: { urls, index, counter, stripStyle },
  shownIn,
}: FilmstripProps): ReactElement => (
  <Animated.View style={[StyleSheet.absoluteFill, stripStyle]}>
    {urls.map(
      (url, place) =>
        Math.abs(place - index) <= 1 && (
          <View
            key={place}
            aria-hidden={place !== index}
            style={[styles.frame, { left: `${100 * place}%` }]}
          >
            <AdPhoto
              url={url}
              shownIn={shownIn}
              label={place === index ? `Photo ${counter}` : undefined}
            />
          </View>
        ),
    )}
  </Animated.View>
);

const styles = StyleSheet.create({
  frame: { position: 'absolute', width: '100%', height: '100%' },
});
