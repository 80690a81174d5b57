/** The scrolling page of an ad, whose text a pinch enlarges. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Listing } from '../../../contract';
import { useTextZoom } from '../../hooks/reading/useTextZoom';
import { OfflineStamp, PageBody } from '../common';
import { AdArticle } from './AdArticle';
import { AdDateline } from './AdDateline';
import { AdFoot } from './AdFoot';
import { ZoomStepper } from './ZoomStepper';

interface AdPageProps {
  listing: Listing;
  smart: boolean;
  removed: boolean;
  savedCopy: boolean;
}

export const AdPage = ({
  listing,
  smart,
  removed,
  savedCopy,
}: AdPageProps): ReactElement => {
  const { zoom, zoomTo, pinch, scrollProps } = useTextZoom();

  return (
    <PageBody
      key={listing.id}
      {...scrollProps}
      contentContainerStyle={styles.broadsheet}
    >
      <GestureDetector gesture={pinch} touchAction="pan-y" userSelect="text">
        <View collapsable={false}>
          <AdDateline listing={listing} />
          <OfflineStamp savedCopy={savedCopy} />
          <AdArticle
            listing={listing}
            smart={smart}
            removed={removed}
            zoom={zoom}
          />
        </View>
      </GestureDetector>
      <View>
        <ZoomStepper zoom={zoom} onZoom={zoomTo} />
        <AdFoot listing={listing} removed={removed} />
      </View>
    </PageBody>
  );
};

const styles = StyleSheet.create({ broadsheet: { maxWidth: 1080 } });
