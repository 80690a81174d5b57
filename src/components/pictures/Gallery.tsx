/** An ad's photos at full size, to swipe through and zoom. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Listing } from '../../../contract';
import { useFrame } from '../../hooks/pictures/useFrame';
import { usePhotoPaging } from '../../hooks/pictures/usePhotoPaging';
import { usePhotoSwipe } from '../../hooks/pictures/usePhotoSwipe';
import { usePhotoZoom } from '../../hooks/pictures/usePhotoZoom';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowShape } from '../../hooks/useWindowShape';
import { Gutter, PageHead } from '../common';
import { Filmstrip } from './Filmstrip';
import { GalleryCaption } from './GalleryCaption';
import { LookButtons } from './LookButtons';
import { Thumbnails } from './Thumbnails';
import { ZoomButtons } from './ZoomButtons';

interface GalleryProps {
  listing: Listing;
  firstIndex: number;
}

export const Gallery = ({
  listing,
  firstIndex,
}: GalleryProps): ReactElement => {
  const { short } = useWindowShape();
  const { frame, onLayout } = useFrame();
  const paging = usePhotoPaging(listing.imageUrls, firstIndex);
  const zoom = usePhotoZoom(paging, frame);
  const swipe = usePhotoSwipe(paging, frame, !zoom.steps.canZoomOut);
  // Competing, or two quick pinches would count as a double tap.
  const gestures = useCompetingGestures(
    useSimultaneousGestures(swipe, zoom.pinch, zoom.drag),
    zoom.doubleTap,
  );
  useAnnouncement(`Photo ${paging.counter}`);

  return (
    <>
      <PageHead title={paging.counter}>
        <ZoomButtons {...zoom.steps} />
      </PageHead>
      <View style={styles.stage}>
        <GestureDetector gesture={gestures}>
          <View collapsable={false} onLayout={onLayout} style={styles.stage}>
            <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>
              <Filmstrip paging={paging} shownIn="gallery" />
            </Animated.View>
          </View>
        </GestureDetector>
        {zoom.steps.canZoomOut && <LookButtons look={zoom.look} />}
      </View>
      {!short && (
        <Gutter style={styles.thumbnails}>
          <Thumbnails paging={paging} />
        </Gutter>
      )}
      <GalleryCaption listing={listing} paging={paging} />
    </>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  thumbnails: { alignItems: 'center' },
});
